import { useMemo } from 'react';
import { GasChart } from '../components/charts/GasChart';
import { Panel, TableRow } from '../components/layout';
import { Text } from '../components/Text';
import { FEEDS } from '../stores/feeds';
import { useFeed } from '../stores/hooks';
import { useSeries, useStoredRange } from '../stores/rangeHooks';
import { formatSigned } from '../utils/formatNumber';
import { formatDate } from '../utils/formatTime';
import { ninetyDays, withoutSpikes, yearOnYear } from '../utils/gas';
import { pointsIn } from '../utils/series';
import { formatQuantity, GIGAWATT_HOURS } from '../utils/units';
import { DetailScreen } from './parts/DetailScreen';

function Line({ name, children }) {
  return (
    <TableRow>
      <Text>{name}</Text>
      <Text variant="strong">{children}</Text>
    </TableRow>
  );
}

function Stock({ latest }) {
  const range = useMemo(
    () => ({ fromMs: latest.timeMs - FEEDS.gas.keepMs, toMs: latest.timeMs }),
    [latest.timeMs],
  );
  const read = useStoredRange('gas', range);
  const series = useSeries('gas', 'gwh', range);
  // A spike cached while it was among the newest days is left out of later replies, but that erases nothing.
  const days = useMemo(() => withoutSpikes(pointsIn(series, range)), [series, range]);
  const newest = { timeMs: latest.timeMs, value: latest.values.gwh };
  const change = yearOnYear(days, newest);
  if (!read) return <Text tone="muted">Loading…</Text>;
  return (
    <>
      <Panel title="Against last year" testID="year-on-year">
        {[newest, change?.then].filter(Boolean).map(({ timeMs, value }) => (
          <Line key={timeMs} name={formatDate(timeMs)}>
            {formatQuantity(value, GIGAWATT_HOURS)}
          </Line>
        ))}
        {change ? (
          <Line name="Difference">
            {formatSigned(change.changeGWh)} GWh ({formatSigned(change.changePct, 1)}%)
          </Line>
        ) : (
          <Text tone="muted">No comparison</Text>
        )}
      </Panel>
      <Panel title="Last 90 days, GWh">
        <GasChart {...ninetyDays(days, latest.timeMs)} />
      </Panel>
    </>
  );
}

export function GasDetail() {
  const { latest } = useFeed('gas');
  return (
    <DetailScreen feedId="gas">
      {latest && <Stock latest={latest} />}
      <Text variant="small" tone="muted">
        Each day’s opening stock in medium- and long-range storage, without LNG. It is published at about
        16:00.
      </Text>
    </DetailScreen>
  );
}
