import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { RangeChart } from '../../components/charts/RangeChart';
import { Choice } from '../../components/Choice';
import { Panel } from '../../components/layout';
import { Statistics } from '../../components/Statistics';
import { useToday } from '../../stores/hooks';
import { useReadings, useRollingLoad, useRollingRange } from '../../stores/rangeHooks';
import { rangeById, RANGES } from '../../utils/ranges';
import { Coverage, whyEmpty } from './Coverage';

const OPTIONS = RANGES.map(({ id, label, name }) => ({
  value: id,
  label,
  spoken: name,
  testID: `range-${id}`,
}));
const STATISTIC_NAMES = ['Minimum', 'Maximum', 'Mean'];

/** The chosen period, its history as it loads, and one column's series and statistics over it. */
export function useRangeView(feedId, column) {
  const [periodId, setPeriodId] = useState(RANGES[0].id);
  const period = rangeById(periodId);
  const load = useRollingLoad(feedId, period.lengthMs, useIsFocused());
  const range = useRollingRange(feedId, period.lengthMs);
  return { ...useReadings(feedId, column, range), load, period, setPeriodId };
}

/**
 * The range selector, chart and statistics for a `useRangeView`. `children` go under the chart.
 * `onOpenReadings` is for the readout, and `onOpenMoment` for the low and the high.
 */
export function RangePanel({
  view,
  measure,
  title,
  chartTestID,
  peaks,
  onOpenReadings,
  onOpenMoment,
  estimatedCount,
  children,
}) {
  const todayMs = useToday();
  const { period, series, range, summary } = view;
  return (
    <Panel title={title}>
      <Choice label="Range" options={OPTIONS} value={period.id} onChange={view.setPeriodId} />
      <RangeChart
        testID={chartTestID}
        measure={measure}
        when={`over the last ${period.name}`}
        peaks={peaks}
        onOpen={onOpenReadings}
        series={series}
        range={range}
        summary={summary}
        unloaded={view.unloaded}
        todayMs={todayMs}
        emptyText={summary ? null : whyEmpty(view)}
      />
      {children}
      <Coverage {...view} name={period.name} />
      <Statistics
        summary={summary}
        unit={measure.unit}
        names={measure.statisticNames ?? STATISTIC_NAMES}
        todayMs={todayMs}
        seconds={measure.seconds}
        isEstimated={measure.isEstimated}
        estimatedCount={estimatedCount}
        onOpen={onOpenMoment}
      />
    </Panel>
  );
}
