import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';
import { PriceChart } from '../components/charts/PriceChart';
import { Panel } from '../components/layout';
import { Statistics } from '../components/Statistics';
import { Text } from '../components/Text';
import { useFeed, useToday } from '../stores/hooks';
import { useFixedLoad, useReadings } from '../stores/rangeHooks';
import { pointsIn } from '../utils/series';
import { ukDate, ukDayRange } from '../utils/ukTime';
import { POUNDS_PER_MWH } from '../utils/units';
import { Coverage, whyEmpty } from './parts/Coverage';
import { DetailScreen } from './parts/DetailScreen';

export function PriceDetail() {
  const todayMs = useToday();
  const range = useMemo(() => ukDayRange(ukDate(todayMs)), [todayMs]);
  const load = useFixedLoad('price', range, useIsFocused());
  const readings = useReadings('price', 'pence', range);
  const { series, summary, unloaded } = readings;
  // Before 02:00 all of today is too recent to count as not loaded, though nothing may have asked for it.
  const asked = useFeed('price').lastSuccessMs >= range.fromMs;
  return (
    <DetailScreen feedId="price">
      <Panel title="Today so far, £/MWh">
        {summary ? (
          <>
            <PriceChart
              points={pointsIn(series, range)}
              range={range}
              summary={summary}
              unloaded={unloaded}
            />
            <Statistics
              summary={summary}
              unit={POUNDS_PER_MWH}
              names={['Low', 'High', 'Average']}
              todayMs={todayMs}
            />
          </>
        ) : (
          <Text tone="muted">
            {whyEmpty({ load, unloaded: asked ? unloaded : [range] }, 'No prices for today yet')}
          </Text>
        )}
        <Coverage {...readings} noun="price" load={load} />
      </Panel>
      <Text variant="small" tone="muted">
        An index of short-term trades for each half hour, so the chart fills in as the day passes.
      </Text>
    </DetailScreen>
  );
}
