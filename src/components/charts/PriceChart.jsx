import { Line, Rect } from 'react-native-svg';
import { roundAxis } from '../../utils/chart/valueAxis';
import { HALF_HOUR_MS } from '../../utils/time';
import { POUNDS_PER_MWH } from '../../utils/units';
import { useColors } from '../theme';
import { ChartView, Plot, useChartWidth, usePlot } from './Plot';

/** A bar for each half hour of the UK day, up or down from zero. */
export function PriceChart({ points, range, summary, unloaded }) {
  const colors = useColors();
  const [widthPx, onLayout] = useChartWidth();
  const axis = roundAxis(Math.min(0, summary.min.value), Math.max(0, summary.max.value), POUNDS_PER_MWH);
  const plot = usePlot({ range, axis, widthPx, heightPx: 220, padPx: 12 });
  const { x, y } = plot;
  return (
    <ChartView
      summary={`Today’s prices for ${points.length} half hours. The low, high and average follow.`}
      onLayout={onLayout}
    >
      <Plot plot={plot} unloaded={unloaded}>
        {points.map(({ timeMs, value }) => (
          <Rect
            key={timeMs}
            testID="price-bar"
            x={x.at(timeMs) + 0.5}
            y={y.at(Math.max(0, value))}
            width={HALF_HOUR_MS * x.slope - 1}
            height={Math.max(1, Math.abs(value * y.slope))}
            fill={value < 0 ? colors.normal : colors.pen}
          />
        ))}
        <Line
          testID="zero-line"
          x1={plot.left}
          x2={plot.right}
          y1={y.at(0)}
          y2={y.at(0)}
          stroke={colors.ink}
        />
      </Plot>
    </ChartView>
  );
}
