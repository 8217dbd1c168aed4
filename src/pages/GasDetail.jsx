import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';
import { GasChart } from '../components/charts/GasChart';
import { Panel, TableLine } from '../components/layout';
import { Text } from '../components/Text';
import { FEEDS } from '../stores/feeds';
import { useFeed } from '../stores/hooks';
import { useReadings, useRollingLoad, useRollingRange } from '../stores/rangeHooks';
import { formatSigned } from '../utils/formatNumber';
import { formatDate } from '../utils/formatTime';
import { ninetyDays, yearOnYear } from '../utils/gas';
import { pointsIn } from '../utils/series';
import { clipSpans, slotSpan } from '../utils/spans';
import { DAY_MS } from '../utils/time';
import { formatQuantity, GIGAWATT_HOURS } from '../utils/units';
import { Coverage } from './parts/Coverage';
import { DetailScreen } from './parts/DetailScreen';

/** Within what a refresh asks for, so that one request serves the screen. */
const HISTORY_MS = FEEDS.gas.recentMs - DAY_MS;

function Stock({ latest, load }) {
  const { series, range, unloaded } = useReadings('gas', 'gwh', useRollingRange('gas', HISTORY_MS));
  const days = useMemo(() => pointsIn(series, range), [series, range]);
  const newest = { timeMs: latest.timeMs, value: latest.values.gwh };
  const change = yearOnYear(days, newest);
  const chart = ninetyDays(days, latest.timeMs);
  if (days.length === 0 && load.loading) return <Text tone="muted">Loading…</Text>;
  return (
    <>
      <Panel title="Against last year" testID="year-on-year">
        {[newest, change?.then].filter(Boolean).map(({ timeMs, value }) => (
          <TableLine key={timeMs} name={formatDate(timeMs)}>
            {formatQuantity(value, GIGAWATT_HOURS)}
          </TableLine>
        ))}
        {change ? (
          <TableLine name="Difference">
            {formatSigned(change.changeGWh)} GWh ({formatSigned(change.changePct, 1)}%)
          </TableLine>
        ) : (
          <Text tone="muted">No comparison</Text>
        )}
      </Panel>
      <Panel title="Last 90 days, GWh">
        <GasChart {...chart} />
        <Coverage
          feedId="gas"
          name="90 days"
          noun="figure"
          range={chart.range}
          summary={{ count: chart.thisYear.filter(stock => stock !== null).length }}
          unloaded={clipSpans(unloaded, slotSpan(chart.range, FEEDS.gas.stepMs))}
          load={load}
        />
      </Panel>
    </>
  );
}

export function GasDetail() {
  const { latest } = useFeed('gas');
  const load = useRollingLoad('gas', HISTORY_MS, useIsFocused());
  return (
    <DetailScreen feedId="gas">
      {latest && <Stock latest={latest} load={load} />}
      <Text variant="small" tone="muted">
        Each day’s opening stock in medium- and long-range storage, without LNG. It is published at about
        16:00.
      </Text>
    </DetailScreen>
  );
}
