import Svg, { Line } from 'react-native-svg';
import { roundAxis } from '../../utils/chart/valueAxis';
import { DAY_MS } from '../../utils/time';
import { formatQuantity, GIGAWATT_HOURS } from '../../utils/units';
import { Legend } from '../Legend';
import { useColors } from '../theme';
import { ChartView, Plot, useChartWidth, usePlot } from './Plot';
import { DASH_PX, Trace } from './Trace';

function extent(stocks) {
  const known = stocks.filter(stock => stock !== null).sort((a, b) => a - b);
  return known.length > 0 ? [known[0], known[known.length - 1]] : null;
}

function Sample({ color, widthPx, dashed }) {
  return (
    <Svg width={24} height={6}>
      <Line
        x1={0}
        x2={24}
        y1={3}
        y2={3}
        stroke={color}
        strokeWidth={widthPx}
        strokeDasharray={dashed ? DASH_PX : undefined}
      />
    </Svg>
  );
}

/** `thisYear` and `lastYear` hold a stock or null for each day of the range. */
export function GasChart({ range, thisYear, lastYear }) {
  const colors = useColors();
  const [widthPx, onLayout] = useChartWidth();
  const [low, high] = extent([...thisYear, ...lastYear]) ?? [0, 0];
  const plot = usePlot({
    range,
    axis: roundAxis(low, high, GIGAWATT_HOURS),
    widthPx,
    heightPx: 220,
    padPx: 12,
  });
  const lines = [
    { name: 'Last year', stocks: lastYear, color: colors.muted, widthPx: 1.5, dashed: true },
    { name: 'This year', stocks: thisYear, color: colors.pen, widthPx: 2.5 },
  ];
  const spoken = lines.map(({ name, stocks }) => {
    const ends = extent(stocks)?.map(stock => formatQuantity(stock, GIGAWATT_HOURS));
    return `${name}: ${ends ? `between ${ends.join(' and ')}` : 'no figures'}.`;
  });
  return (
    <>
      <ChartView
        summary={`Gas storage over ${thisYear.length} days. ${spoken.join(' ')}`}
        onLayout={onLayout}
      >
        <Plot plot={plot}>
          {lines.map(({ name, stocks, color, widthPx: penPx, dashed }) => (
            <Trace
              key={name}
              columns={{
                startMs: range.fromMs,
                columnMs: DAY_MS,
                stepMs: DAY_MS,
                lows: stocks,
                highs: stocks,
              }}
              x={plot.x}
              y={plot.y}
              color={color}
              widthPx={penPx}
              dashed={dashed}
            />
          ))}
        </Plot>
      </ChartView>
      <Legend entries={lines.map(line => ({ name: line.name, mark: <Sample {...line} /> }))} />
    </>
  );
}
