import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { columnWidthMs, foldColumns } from '../../utils/chart/columns';
import { clamp, linearScale } from '../../utils/chart/scale';
import { frequencyDomain } from '../../utils/chart/valueAxis';
import { formatClock } from '../../utils/formatTime';
import { NOMINAL_MILLIHZ, NORMAL_MILLIHZ } from '../../utils/frequency';
import { useColors } from '../theme';
import { BandedTrace, BandShading } from './FrequencyMarks';
import { Hatching } from './Hatching';
import { AxisLabel, useAxisMetrics, useChartWidth } from './Plot';
import { EdgeLabels, EdgeLines } from './StatutoryEdges';
import { Trace } from './Trace';

const PAD_PX = 6;

/** The last hour against the Normal band, so that a dip which has ended is still seen. */
export const HourTrace = memo(function HourTrace({ series, range, summary, unloaded, heightPx, muted }) {
  const colors = useColors();
  const [widthPx, onLayout] = useChartWidth();
  const { characterPx, linePx } = useAxisMetrics();
  const left = Math.ceil(4 * characterPx) + 6;
  const bottom = heightPx - linePx;
  const x = linearScale([range.fromMs, range.toMs], [left, widthPx - 2]);
  const y = linearScale(frequencyDomain(summary?.min.value, summary?.max.value), [bottom - PAD_PX, PAD_PX]);
  const plot = { left, right: widthPx, bottom, padPx: 0, linePx, x, y };
  const columns = foldColumns(
    series,
    range,
    columnWidthMs(range.toMs - range.fromMs, widthPx - left, series.stepMs),
  );
  const nominalY = y.at(NOMINAL_MILLIHZ);
  // A deep excursion squeezes the band, and its three labels then keep their order around it.
  const pitchPx = Math.max(y.at(NORMAL_MILLIHZ[0]) - nominalY, linePx - 3);
  const middleY = clamp(nominalY, pitchPx + PAD_PX, bottom - pitchPx - PAD_PX);
  const edgeTone = muted ? 'muted' : 'abnormal';
  const labels = [
    ...['50.2', '50.0', '49.8'].map((label, i) => [
      label,
      0,
      middleY + (i - 1) * pitchPx - linePx / 2,
      'left',
    ]),
    [formatClock(range.fromMs), left, bottom, 'left'],
    [formatClock(range.toMs), widthPx / 2, bottom, 'right'],
  ];
  return (
    <View style={{ height: heightPx }} onLayout={onLayout}>
      <Svg width={widthPx} height={bottom} style={styles.svg}>
        <BandShading plot={plot} fills={{ normal: muted ? colors.grid : colors.normalWash }} />
        {unloaded.length > 0 && <Hatching plot={plot} spans={unloaded} />}
        <Line x1={left} x2={widthPx} y1={nominalY} y2={nominalY} stroke={colors.rule} />
        <EdgeLines plot={plot} tone={edgeTone} />
        {muted ? (
          <Trace columns={columns} x={x} y={y} color={colors.muted} widthPx={1.5} />
        ) : (
          <BandedTrace plot={plot} columns={columns} inks={colors.trace} widthPx={1.5} />
        )}
      </Svg>
      {summary && <EdgeLabels plot={plot} summary={summary} tone={edgeTone} />}
      {labels.map(([label, leftPx, topPx, align], i) => (
        <AxisLabel key={i} leftPx={leftPx} topPx={topPx} widthPx={widthPx / 2} align={align}>
          {label}
        </AxisLabel>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({ svg: { position: 'absolute' } });
