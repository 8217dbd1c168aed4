import { useIsFocused } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { RangeChart } from '../../components/charts/RangeChart';
import { Choice } from '../../components/Choice';
import { Panel } from '../../components/layout';
import { LoadProgress } from '../../components/LoadProgress';
import { Statistics } from '../../components/Statistics';
import { useToday } from '../../stores/hooks';
import { useRangeHistory, useSeries } from '../../stores/rangeHooks';
import { RANGES } from '../../utils/ranges';
import { summarise } from '../../utils/statistics';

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
  const period = RANGES.find(({ id }) => id === periodId);
  const history = useRangeHistory(feedId, period.lengthMs, useIsFocused());
  const series = useSeries(feedId, column, history.range);
  const summary = useMemo(() => summarise(series, history.range), [series, history.range]);
  return { ...history, period, setPeriodId, series, summary };
}

export function whyNoReadings({ loading, missingMs }) {
  if (loading) return 'Loading…';
  return missingMs > 0 ? 'Not loaded yet' : 'No readings in this period';
}

/** The range selector, chart and statistics for a `useRangeView`. `children` go under the chart. */
export function RangePanel({ view, measure, title, chartTestID, children }) {
  const todayMs = useToday();
  const { period, series, range, summary } = view;
  return (
    <Panel title={title}>
      <Choice label="Range" options={OPTIONS} value={period.id} onChange={view.setPeriodId} />
      <RangeChart
        testID={chartTestID}
        measure={measure}
        period={period}
        series={series}
        range={range}
        summary={summary}
        todayMs={todayMs}
        emptyText={summary ? null : whyNoReadings(view)}
      />
      {children}
      <LoadProgress {...view} />
      <Statistics
        summary={summary}
        unit={measure.unit}
        names={measure.statisticNames ?? STATISTIC_NAMES}
        todayMs={todayMs}
        seconds={measure.seconds}
      />
    </Panel>
  );
}
