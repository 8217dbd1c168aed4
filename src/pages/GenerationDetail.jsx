import { Donut } from '../components/charts/Donut';
import { MixChart } from '../components/charts/MixChart';
import { Badge } from '../components/Badge';
import { Panel, Row } from '../components/layout';
import { MixTable } from '../components/MixTable';
import { Text } from '../components/Text';
import { useFeed } from '../stores/hooks';
import { useRows, useSteadyRange, useUnloaded } from '../stores/rangeHooks';
import { describeLead, lowCarbonPct, renewablesBeatGas } from '../utils/mix';
import { DAY_MS } from '../utils/time';
import { PERCENT } from '../utils/units';
import { whyEmpty } from './parts/Coverage';
import { DetailScreen } from './parts/DetailScreen';
import { RangePanel, useRangeView } from './parts/RangePanel';

const MEASURE = { name: 'Low-carbon share', unit: PERCENT };

function MixNow({ mix, muted }) {
  return (
    <>
      <Donut mix={mix} muted={muted} />
      <Row>
        {renewablesBeatGas(mix) && <Badge label="Renewables leading" tone={muted ? 'muted' : 'normal'} />}
        <Text variant="small" tone={muted ? 'muted' : 'ink'}>
          {describeLead(mix)}
        </Text>
      </Row>
    </>
  );
}

export function GenerationDetail() {
  const view = useRangeView('generation', lowCarbonPct);
  const { latest, muted } = useFeed('generation');
  const mix = latest?.values;
  const { toMs } = view.range;
  const lastDay = useSteadyRange({ fromMs: toMs - DAY_MS, toMs });
  const rows = useRows('generation', lastDay);
  const unloaded = useUnloaded('generation', lastDay);
  return (
    <DetailScreen feedId="generation" aside={mix && <MixNow mix={mix} muted={muted} />}>
      <Panel title="Last 24 hours, GW">
        {rows.length > 0 ? (
          <MixChart rows={rows} range={lastDay} unloaded={unloaded} />
        ) : (
          <Text tone="muted">{whyEmpty({ ...view, unloaded })}</Text>
        )}
      </Panel>
      {mix && (
        <Panel title="Latest output by source" testID="mix-table">
          <MixTable mix={mix} />
        </Panel>
      )}
      <RangePanel title="Low-carbon share" view={view} measure={MEASURE} chartTestID="low-carbon-chart" />
      <Text variant="small" tone="muted">
        Generation in Great Britain, without imports. Solar and small wind are estimates. Low-carbon is wind,
        solar, nuclear, biomass and hydro.
      </Text>
    </DetailScreen>
  );
}
