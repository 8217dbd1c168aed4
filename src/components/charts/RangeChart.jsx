import { memo, useMemo } from 'react';
import { columnWidthMs, foldColumns } from '../../utils/chart/columns';
import { describeColumn, describeExtreme, describeRange } from '../../utils/chart/describe';
import { roundAxis } from '../../utils/chart/valueAxis';
import { useColors } from '../theme';
import { Extremes } from './Extremes';
import { AxisLabel, ChartView, Plot, useAxisMetrics, useChartWidth, usePlot } from './Plot';
import { Scrubber } from './Scrubber';
import { Trace } from './Trace';

function PlainMarks({ plot, columns }) {
  return <Trace columns={columns} x={plot.x} y={plot.y} color={useColors().pen} widthPx={1.5} />;
}

/**
 * A series over a range, with its extremes marked and a readout under the finger. `measure` says what is drawn:
 * `{name, unit, seconds?, bandName?(value), axis?(low, high), heightPx?, Backdrop?, Marks?}`.
 */
export const RangeChart = memo(function RangeChart({
  measure,
  period,
  series,
  range,
  summary,
  unloaded,
  todayMs,
  emptyText,
  testID,
}) {
  const { unit, heightPx = 220, Backdrop, Marks = PlainMarks } = measure;
  const [widthPx, onLayout] = useChartWidth();
  const low = summary?.min.value;
  const high = summary?.max.value;
  const axis = useMemo(
    () =>
      measure.axis?.(low, high) ??
      (low === undefined ? { domain: [0, 1], ticks: [] } : roundAxis(low, high, unit)),
    [measure, low, high, unit],
  );
  const plot = usePlot({ range, axis, widthPx, heightPx, padPx: useAxisMetrics().linePx + 12 });
  const columnMs = columnWidthMs(period.lengthMs, period.lengthMs * plot.x.slope, series.stepMs);
  const columns = useMemo(() => foldColumns(series, range, columnMs), [series, range, columnMs]);

  return (
    <ChartView testID={testID} summary={describeRange(measure, period, summary, todayMs)} onLayout={onLayout}>
      <Scrubber
        plot={plot}
        columns={columns}
        caption={`${unit.symbol}, UK time`}
        readColumn={index => describeColumn(measure, series, range, columns, index, todayMs)}
      >
        <Plot plot={plot} unloaded={unloaded} backdrop={Backdrop && <Backdrop plot={plot} />}>
          <Marks plot={plot} columns={columns} />
        </Plot>
        {summary ? (
          <Extremes
            plot={plot}
            columns={columns}
            summary={summary}
            describe={extreme => describeExtreme(measure, extreme, todayMs)}
          />
        ) : (
          <AxisLabel leftPx={plot.left} topPx={heightPx / 3} widthPx={plot.right - plot.left} tone="ink">
            {emptyText}
          </AxisLabel>
        )}
      </Scrubber>
    </ChartView>
  );
});
