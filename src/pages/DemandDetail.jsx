import { useMemo } from 'react';
import { Text } from '../components/Text';
import { useSettings } from '../stores/hooks';
import { DEMAND_UNITS } from '../utils/units';
import { DetailScreen } from './parts/DetailScreen';
import { RangePanel, useRangeView } from './parts/RangePanel';

export function DemandDetail() {
  const view = useRangeView('demand', 'mw');
  const demandUnit = useSettings(state => state.demandUnit);
  const measure = useMemo(() => ({ name: 'Demand', unit: DEMAND_UNITS[demandUnit] }), [demandUnit]);
  return (
    <DetailScreen feedId="demand">
      <RangePanel view={view} measure={measure} />
      <Text variant="small" tone="muted">
        National demand for each half hour. It is net of small solar and wind, so it will not match total
        generation.
      </Text>
    </DetailScreen>
  );
}
