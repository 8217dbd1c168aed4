import { memo } from 'react';
import { Path, Rect } from 'react-native-svg';
import { stackedAreas, unbrokenRuns } from '../../utils/chart/stackedAreas';
import { roundAxis } from '../../utils/chart/valueAxis';
import { renewablesBeatGas, SOURCES, totalMW } from '../../utils/mix';
import { HALF_HOUR_MS } from '../../utils/time';
import { GIGAWATTS } from '../../utils/units';
import { Legend } from '../Legend';
import { useColors } from '../theme';
import { ChartView, Plot, useChartWidth, usePlot } from './Plot';

const SOURCE_IDS = SOURCES.map(source => source.id);
const BAND_PX = 8;

/** Half-hourly `rows` stacked by source, under a band where wind and solar exceed gas. */
export const MixChart = memo(function MixChart({ rows, range, unloaded }) {
  const colors = useColors();
  const [widthPx, onLayout] = useChartWidth();
  const peakMW = rows.reduce((peak, row) => Math.max(peak, totalMW(row.values)), 0);
  const plot = usePlot({
    range: { ...range, toMs: Math.max(range.toMs, rows[rows.length - 1].timeMs + HALF_HOUR_MS) },
    axis: roundAxis(0, peakMW, GIGAWATTS),
    widthPx,
    heightPx: 220,
    padPx: BAND_PX + 4,
  });
  const leading = rows.filter(row => renewablesBeatGas(row.values));
  const summary = `Generation by source over the last 24 hours. Renewables leading in ${leading.length} of ${rows.length} half hours.`;
  return (
    <>
      <ChartView summary={summary} onLayout={onLayout}>
        <Plot plot={plot} unloaded={unloaded}>
          {stackedAreas(rows, SOURCE_IDS, HALF_HOUR_MS, plot.x, plot.y).map(({ key, path }) => (
            <Path key={key} d={path} fill={colors.sources[key]} />
          ))}
          {unbrokenRuns(leading, HALF_HOUR_MS).map(run => (
            <Rect
              key={run[0].timeMs}
              testID="renewables-leading"
              x={plot.x.at(run[0].timeMs)}
              y={1}
              width={run.length * HALF_HOUR_MS * plot.x.slope}
              height={BAND_PX}
              fill={colors.ink}
            />
          ))}
        </Plot>
      </ChartView>
      <Legend
        entries={[
          ...SOURCES.map(({ id, name }) => ({ name, color: colors.sources[id] })),
          { name: 'Renewables leading (top band): wind and solar exceed gas', color: colors.ink },
        ]}
      />
    </>
  );
});
