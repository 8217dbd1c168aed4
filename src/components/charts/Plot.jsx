import { useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { linearScale } from '../../utils/chart/scale';
import { timeTicks } from '../../utils/chart/timeTicks';
import { placeValueTicks } from '../../utils/chart/valueAxis';
import { DAY_MS } from '../../utils/time';
import { Text, useTypeStyle } from '../Text';
import { SPACE, useColors } from '../theme';
import { Hatching } from './Hatching';

/** "16:40" on a range of a day or two, else "19 Sep". */
const timeLabelCharacters = ({ fromMs, toMs }) => (toMs - fromMs <= 2 * DAY_MS ? 5 : 6);
/** Keeps a dip that has only just happened off the frame. */
const EDGE_PX = 6;
const PANEL_INSETS_PX = 4 * SPACE.m + 2;

/** The width to draw at, first guessed from the window so that the first frame has a chart. */
export function useChartWidth() {
  const windowPx = useWindowDimensions().width;
  const [measuredPx, setMeasuredPx] = useState(0);
  const onLayout = ({ nativeEvent }) => {
    // A screen that is covered can report no width.
    if (nativeEvent.layout.width > 0) setMeasuredPx(Math.floor(nativeEvent.layout.width));
  };
  return [measuredPx || windowPx - PANEL_INSETS_PX, onLayout];
}

/** Axis labels are monospaced, so their size is known without measuring. */
export function useAxisMetrics() {
  const { fontSize, lineHeight } = useTypeStyle('axis');
  return { characterPx: fontSize * 0.61, linePx: lineHeight };
}

/**
 * Lays out a chart: value labels on the left, time labels below, and `padPx` kept free above and below the domain.
 * Returns the plot area's edges and its scales.
 */
export function usePlot({ range, axis, widthPx, heightPx, padPx }) {
  const { characterPx, linePx } = useAxisMetrics();
  return useMemo(() => {
    const left =
      Math.ceil(characterPx * axis.ticks.reduce((most, tick) => Math.max(most, tick.label.length), 0)) + 6;
    const right = widthPx - 1;
    const x = linearScale([range.fromMs, range.toMs], [left + EDGE_PX, right - EDGE_PX]);
    const y = linearScale(axis.domain, [heightPx - padPx, padPx]);
    const timeLabelPx = timeLabelCharacters(range) * characterPx;
    return {
      widthPx,
      left,
      right,
      bottom: heightPx,
      padPx,
      x,
      y,
      linePx,
      characterPx,
      timeLabelPx,
      valueTicks: placeValueTicks(axis.ticks, y, linePx),
      timeTicks: timeTicks(range, right - left - 2 * EDGE_PX, timeLabelPx + SPACE.m),
    };
  }, [range, axis, widthPx, heightPx, padPx, characterPx, linePx]);
}

export function AxisLabel({ leftPx, topPx, widthPx, align = 'center', tone = 'muted', children }) {
  return (
    <Text
      variant="axis"
      tone={tone}
      style={[styles.label, { left: leftPx, top: topPx, width: widthPx, textAlign: align }]}
    >
      {children}
    </Text>
  );
}

const gridPath = ({ left, right, bottom, x, y, timeTicks: times, valueTicks }) =>
  [
    ...times.map(({ timeMs }) => `M${x.at(timeMs).toFixed(1)} 0V${bottom}`),
    ...valueTicks.map(({ value }) => `M${left} ${y.at(value).toFixed(1)}H${right}`),
  ].join('');

/** Graph paper with its labels. `backdrop` is drawn under the grid and `children` over it; `unloaded` spans are hatched. */
export function Plot({ plot, backdrop, unloaded = [], children }) {
  const colors = useColors();
  const { widthPx, left, right, bottom, x, linePx, timeLabelPx } = plot;
  return (
    <View style={{ height: bottom + linePx + SPACE.xs }}>
      <Svg width={widthPx} height={bottom + 1} style={styles.svg}>
        {backdrop}
        {unloaded.length > 0 && <Hatching plot={plot} spans={unloaded} />}
        <Path d={gridPath(plot)} stroke={colors.rule} strokeOpacity={0.5} />
        <Rect x={left} y={0.5} width={right - left} height={bottom} fill="none" stroke={colors.rule} />
        {children}
      </Svg>
      {plot.valueTicks.map(({ value, label, labelY, reference }) => (
        <AxisLabel
          key={value}
          leftPx={0}
          topPx={labelY - linePx / 2}
          widthPx={left - 4}
          align="right"
          tone={reference ? 'ink' : 'muted'}
        >
          {label}
        </AxisLabel>
      ))}
      {plot.timeTicks
        .filter(({ timeMs }) => x.at(timeMs) + timeLabelPx / 2 <= widthPx + SPACE.s)
        .map(({ timeMs, label }) => (
          <AxisLabel
            key={timeMs}
            leftPx={x.at(timeMs) - timeLabelPx / 2 - 1}
            topPx={bottom + SPACE.xs}
            widthPx={timeLabelPx + 2}
          >
            {label}
          </AxisLabel>
        ))}
    </View>
  );
}

/** The view around a chart, which a screen reader takes as one picture described by `summary`. */
export function ChartView({ summary, testID = 'chart', ...props }) {
  return <View accessible role="img" aria-label={summary} testID={testID} {...props} />;
}

const styles = StyleSheet.create({
  svg: { position: 'absolute' },
  label: { position: 'absolute', userSelect: 'none' },
});
