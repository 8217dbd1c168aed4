import { useMemo } from 'react';
import { PriceChart } from '../components/charts/PriceChart';
import { Panel } from '../components/layout';
import { Statistics } from '../components/Statistics';
import { Text } from '../components/Text';
import { useFeed, useToday } from '../stores/hooks';
import { useSeries, useStoredRange } from '../stores/rangeHooks';
import { pointsIn } from '../utils/series';
import { summarise } from '../utils/statistics';
import { ukDate, ukDayRange } from '../utils/ukTime';
import { POUNDS_PER_MWH } from '../utils/units';
import { DetailScreen } from './parts/DetailScreen';

export function PriceDetail() {
  const todayMs = useToday();
  const range = useMemo(() => ukDayRange(ukDate(todayMs)), [todayMs]);
  const read = useStoredRange('price', range);
  const series = useSeries('price', 'pence', range);
  const summary = summarise(series, range);
  const { loading } = useFeed('price');
  return (
    <DetailScreen feedId="price">
      <Panel title="Today so far, £/MWh">
        {summary ? (
          <>
            <PriceChart points={pointsIn(series, range)} range={range} summary={summary} />
            <Statistics
              summary={summary}
              unit={POUNDS_PER_MWH}
              names={['Low', 'High', 'Average']}
              todayMs={todayMs}
            />
          </>
        ) : (
          <Text tone="muted">{loading || !read ? 'Loading…' : 'No prices for today yet'}</Text>
        )}
      </Panel>
      <Text variant="small" tone="muted">
        An index of short-term trades for each half hour, so the chart fills in as the day passes.
      </Text>
    </DetailScreen>
  );
}
