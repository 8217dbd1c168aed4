import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { columnWidthMs, foldColumns } from '../../utils/chart/columns';
import { linearScale } from '../../utils/chart/scale';
import { frequencyAxis } from '../../utils/chart/valueAxis';
import { formatClock } from '../../utils/formatTime';
import { NOMINAL_MILLIHZ, NORMAL_MILLIHZ } from '../../utils/frequency';
import { formatQuantity, HERTZ } from '../../utils/units';
import { Row } from '../layout';
import { Text } from '../Text';
import { SPACE, useColors } from '../theme';
import { BandedTrace, BandShading } from './FrequencyMarks';
import { AxisLabel, useAxisMetrics, useChartWidth } from './Plot';
import { Trace } from './Trace';

const HEIGHT_PX = 72;
const PAD_PX = 8;

/** Gives the depth of any excursion, since the trace has no scale beyond the band. */
function caption({ min, max }) {
  if (min.value < NORMAL_MILLIHZ[0]) return `Low ${formatQuantity(min.value, HERTZ)}`;
  return max.value > NORMAL_MILLIHZ[1] ? `High ${formatQuantity(max.value, HERTZ)}` : 'Last hour';
}

/** The last hour against the Normal band, so that a dip which has ended is still seen. */
export const HourTrace = memo(function HourTrace({ series, range, summary, muted }) {
  const colors = useColors();
  const [widthPx, onLayout] = useChartWidth();
  const { characterPx, linePx } = useAxisMetrics();
  const left = Math.ceil(4 * characterPx) + 6;
  const x = linearScale([range.fromMs, range.toMs], [left, widthPx - 2]);
  const y = linearScale(frequencyAxis(summary.min.value, summary.max.value).domain, [
    HEIGHT_PX - PAD_PX,
    PAD_PX,
  ]);
  const plot = { left, right: widthPx, bottom: HEIGHT_PX, x, y };
  const columns = foldColumns(
    series,
    range,
    columnWidthMs(range.toMs - range.fromMs, widthPx - left, series.stepMs),
  );
  const nominalY = y.at(NOMINAL_MILLIHZ);
  const labelOffsetPx = Math.max(y.at(NORMAL_MILLIHZ[0]) - nominalY, linePx / 2);
  return (
    <View onLayout={onLayout}>
      <View style={styles.paper}>
        <Svg width={widthPx} height={HEIGHT_PX} style={styles.svg}>
          <BandShading plot={plot} statuses={['normal']} color={muted ? colors.grid : undefined} />
          <Line x1={left} x2={widthPx} y1={nominalY} y2={nominalY} stroke={colors.rule} />
          {muted ? (
            <Trace columns={columns} x={x} y={y} color={colors.muted} widthPx={1.5} />
          ) : (
            <BandedTrace plot={plot} columns={columns} widthPx={1.5} />
          )}
        </Svg>
        <AxisLabel leftPx={0} topPx={nominalY - labelOffsetPx - linePx / 2} widthPx={left} align="left">
          50.2
        </AxisLabel>
        <AxisLabel leftPx={0} topPx={nominalY + labelOffsetPx - linePx / 2} widthPx={left} align="left">
          49.8
        </AxisLabel>
      </View>
      <Row spread style={{ paddingLeft: left }}>
        {[formatClock(range.fromMs), caption(summary), formatClock(range.toMs)].map(label => (
          <Text key={label} variant="axis" tone="muted">
            {label}
          </Text>
        ))}
      </Row>
    </View>
  );
});

const styles = StyleSheet.create({
  paper: { height: HEIGHT_PX, marginTop: SPACE.xs },
  svg: { position: 'absolute' },
});
