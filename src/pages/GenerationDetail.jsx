import { useMemo } from 'react';
import { Donut } from '../components/charts/Donut';
import { MixChart } from '../components/charts/MixChart';
import { Chip } from '../components/Chip';
import { Panel, Row } from '../components/layout';
import { MixLine, MixTable } from '../components/MixTable';
import { Text } from '../components/Text';
import { useFeed } from '../stores/hooks';
import { useRows } from '../stores/rangeHooks';
import { lowCarbonPct, renewablesBeatGas, windAndSolarLead } from '../utils/mix';
import { DAY_MS } from '../utils/time';
import { PERCENT } from '../utils/units';
import { DetailScreen } from './parts/DetailScreen';
import { RangePanel, useRangeView, whyNoReadings } from './parts/RangePanel';

const MEASURE = { name: 'Low-carbon share', unit: PERCENT };

function MixNow({ mix, muted }) {
  const tone = muted ? 'muted' : 'normal';
  return (
    <>
      <Donut mix={mix} muted={muted} />
      <Row>
        {windAndSolarLead(mix) ? (
          <Chip label="Wind and solar lead" tone={tone} />
        ) : (
          <Chip label="Wind and solar do not lead" />
        )}
        {renewablesBeatGas(mix) && <Chip label="Renewables leading" tone={tone} />}
      </Row>
    </>
  );
}

export function GenerationDetail() {
  const view = useRangeView('generation', lowCarbonPct);
  const { latest, muted } = useFeed('generation');
  const mix = latest?.values;
  const { toMs } = view.range;
  const lastDay = useMemo(() => ({ fromMs: toMs - DAY_MS, toMs }), [toMs]);
  const rows = useRows('generation', lastDay);
  return (
    <DetailScreen
      feedId="generation"
      aside={mix && <MixNow mix={mix} muted={muted} />}
      refetchHistory={view.refetch}
    >
      <Panel title="Last 24 hours, GW">
        {rows.length > 0 ? (
          <MixChart rows={rows} range={lastDay} />
        ) : (
          <Text tone="muted">{whyNoReadings(view)}</Text>
        )}
      </Panel>
      {mix && (
        <Panel title="Latest output by source" testID="mix-table">
          <MixTable mix={mix} />
          <MixLine name="Low-carbon" percent={lowCarbonPct(mix)} variant="strong" />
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
