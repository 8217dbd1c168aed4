import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { columnWidthMs, foldColumns } from '../../utils/chart/columns';
import { describeExtreme, describeRange } from '../../utils/chart/describe';
import { clamp } from '../../utils/chart/scale';
import { roundAxis } from '../../utils/chart/valueAxis';
import { readingAt } from '../../utils/statistics';
import { isInRange } from '../../utils/time';
import { Row } from '../layout';
import { useChartRoomPx } from '../LeadAndRest';
import { Text } from '../Text';
import { SPACE, useColors } from '../theme';
import { Extremes, SubjectMark } from './Extremes';
import { AxisLabel, ChartView, Plot, useAxisMetrics, useChartWidth, usePlot } from './Plot';
import { Scrubber } from './Scrubber';
import { Trace } from './Trace';

const MIN_HEIGHT_PX = 130;

function PlainMarks({ plot, columns }) {
  return <Trace columns={columns} x={plot.x} y={plot.y} color={useColors().pen} widthPx={1.5} />;
}

/**
 * A series over a range, with its extremes marked and a readout for a touch. `measure` says what is drawn:
 * `{name, unit, seconds?, bandName?(value), isEstimated?(timeMs), axis?(low, high), maxHeightPx?, maxColumns?,
 * Backdrop?, Marks?, Labels?}`.
 * Columns are a pixel wide unless `maxColumns` allows more. `subjectMs` is a reading to point out.
 * `when` names the range, and a change of it clears the readout. For `peaks` and `onOpen`, see Scrubber.
 */
export const RangeChart = memo(function RangeChart(props) {
  const { measure, when, series, range, summary, unloaded, todayMs, emptyText, peaks, onOpen, highlight } =
    props;
  const { unit, maxHeightPx = 220, Backdrop, Marks = PlainMarks, Labels } = measure;
  const heightPx = clamp(useChartRoomPx(), MIN_HEIGHT_PX, maxHeightPx);
  const [widthPx, onLayout] = useChartWidth();
  const low = summary?.min.value;
  const high = summary?.max.value;
  const axis = useMemo(
    () =>
      measure.axis?.(low, high) ??
      (low === undefined ? { domain: [0, 1], ticks: [] } : roundAxis(low, high, unit)),
    [measure, low, high, unit],
  );
  const plot = usePlot({ range, axis, widthPx, heightPx, padPx: useAxisMetrics().linePx + 10 });
  const lengthMs = range.toMs - range.fromMs;
  const columnMs = columnWidthMs(lengthMs, measure.maxColumns ?? lengthMs * plot.x.slope, series.stepMs);
  const columns = useMemo(() => foldColumns(series, range, columnMs), [series, range, columnMs]);
  const subject = props.subjectMs && readingAt(series, props.subjectMs);

  return (
    <ChartView
      testID={props.testID}
      summary={describeRange(measure, when, props, todayMs)}
      onLayout={onLayout}
    >
      <Row spread style={styles.caption}>
        {[`${unit.symbol}, UK time`, unloaded.length > 0 ? 'Hatched: not loaded' : 'Touch to read'].map(
          words => (
            <Text key={words} variant="status" tone="muted">
              {words}
            </Text>
          ),
        )}
      </Row>
      <View>
        <Plot
          plot={plot}
          unloaded={unloaded}
          backdrop={Backdrop && <Backdrop plot={plot} highlight={highlight} />}
        >
          <Marks plot={plot} columns={columns} />
        </Plot>
        {Labels && summary && <Labels plot={plot} summary={summary} />}
        {subject && isInRange(range, subject.timeMs) && (
          <SubjectMark plot={plot} columns={columns} reading={subject} />
        )}
        {summary ? (
          <Extremes
            plot={plot}
            columns={columns}
            summary={summary}
            describe={extreme => describeExtreme(measure, extreme, todayMs)}
          />
        ) : (
          <AxisLabel leftPx={plot.left} topPx={heightPx / 3.5} widthPx={plot.right - plot.left} tone="ink">
            {emptyText}
          </AxisLabel>
        )}
        <Scrubber
          key={when}
          plot={plot}
          chart={{ measure, series, range, columns, unloaded, todayMs }}
          peaks={peaks}
          onOpen={onOpen}
        />
      </View>
    </ChartView>
  );
});

const styles = StyleSheet.create({ caption: { marginBottom: SPACE.xs } });
