import { useMemo } from 'react';
import { CarbonMarks } from '../components/charts/CarbonMarks';
import { Legend } from '../components/Legend';
import { Text } from '../components/Text';
import { useColors } from '../components/theme';
import { useReadings } from '../stores/rangeHooks';
import { CARBON_BANDS, carbonBand, describeBandLimits } from '../utils/carbon';
import { readingAt } from '../utils/statistics';
import { GRAMS_PER_KWH } from '../utils/units';
import { DetailScreen } from './parts/DetailScreen';
import { RangePanel, useRangeView } from './parts/RangePanel';

const MEASURE = {
  name: 'Carbon intensity',
  unit: GRAMS_PER_KWH,
  bandName: grams => carbonBand(grams).name,
  Marks: CarbonMarks,
};

export function CarbonDetail() {
  const view = useRangeView('carbon', 'grams');
  const { series: forecasts, summary } = useReadings('carbon', 'forecast', view.range);
  const measure = useMemo(
    () => ({ ...MEASURE, isEstimated: timeMs => readingAt(forecasts, timeMs)?.value === 1 }),
    [forecasts],
  );
  const colors = useColors();
  return (
    <DetailScreen feedId="carbon">
      <RangePanel view={view} measure={measure} estimatedCount={summary?.sum}>
        <Legend
          entries={CARBON_BANDS.map(band => ({
            name: `${band.name} ${describeBandLimits(band)}`,
            color: colors.carbon[band.id],
          }))}
        />
      </RangePanel>
      <Text variant="small" tone="muted">
        Each half hour is a forecast until its actual figure is published, shortly after it ends.
      </Text>
    </DetailScreen>
  );
}
