import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { RangeChart } from '../components/charts/RangeChart';
import { Headline } from '../components/Headline';
import { Panel } from '../components/layout';
import { Screen } from '../components/Screen';
import { Stepper } from '../components/Stepper';
import { SPACE } from '../components/theme';
import { useToday } from '../stores/hooks';
import { useFixedLoad, useReadings, useRollingRange } from '../stores/rangeHooks';
import { closeUpRange, excursionAt } from '../utils/excursions';
import { formatNumber } from '../utils/formatNumber';
import { formatClock, formatDate } from '../utils/formatTime';
import { rangeById } from '../utils/ranges';
import { readingAt } from '../utils/statistics';
import { DAY_MS } from '../utils/time';
import { formatFigure, HERTZ } from '../utils/units';
import { ExcursionFigures } from './frequency/ExcursionFigures';
import { useExcursions } from './frequency/excursionHooks';
import { FREQUENCY_MEASURE } from './frequency/measure';
import { Coverage, whyEmpty } from './parts/Coverage';
import { DataStatus } from './parts/DataStatus';
import { TILES } from './tiles';

/** An excursion that began before the period is still shown whole. */
const LOOK_BACK_MS = DAY_MS;

/** The reading at a moment, its excursion if it has one, and the period's excursions either side of it. */
function useMoment({ periodId, timeMs }) {
  const period = rangeById(periodId);
  const periodRange = useRollingRange('frequency', period.lengthMs);
  // The period rolls on, and can leave behind the moment that is still on screen.
  const range = useMemo(
    () => ({ ...periodRange, fromMs: Math.min(periodRange.fromMs, timeMs) - LOOK_BACK_MS }),
    [periodRange, timeMs],
  );
  const { series, summary } = useReadings('frequency', 'milliHz', range);
  const { excursions, peaks } = useExcursions(summary);
  const value = readingAt(series, timeMs)?.value;
  const excursion = excursionAt(excursions, { timeMs, value });
  const inPeriod = excursions.filter(({ lastMs }) => lastMs >= periodRange.fromMs);
  const startMs = excursion?.firstMs ?? timeMs;
  const place = inPeriod.indexOf(excursion) + 1;
  // No-break spaces, so that large text wraps before "in" and not inside "24 h".
  const within = `in ${period.label}`.replace(/ /g, '\u00A0');
  return {
    value,
    excursion,
    peaks,
    endMs: range.toMs,
    position: place > 0 ? `${formatNumber(place)} of ${formatNumber(inPeriod.length)} ${within}` : null,
    previous: inPeriod.findLast(({ firstMs }) => firstMs < startMs),
    next: inPeriod.find(({ firstMs }) => firstMs > startMs),
  };
}

export function CloseUp({ navigation, route }) {
  const { timeMs } = route.params;
  const todayMs = useToday();
  const { value, excursion, peaks, endMs, position, previous, next } = useMoment(route.params);
  const { fromMs, toMs } = closeUpRange(timeMs, excursion, endMs);
  const range = useMemo(() => ({ fromMs, toMs }), [fromMs, toMs]);
  const load = useFixedLoad('frequency', range, useIsFocused());
  const readings = useReadings('frequency', 'milliHz', range);
  const moment = `${formatDate(timeMs)}, ${formatClock(timeMs, { seconds: true })}`;
  const stepTo = target => target && (() => navigation.setParams({ timeMs: target.extreme.timeMs }));

  const headline = {
    shown: value === undefined ? null : { figure: formatFigure(value, HERTZ), unit: HERTZ.symbol },
    meaning: value === undefined ? null : TILES.frequency.meaning(value),
    note: moment,
    past: true,
  };
  return (
    <Screen
      title="Close-up"
      status={<DataStatus feedIds={['frequency']} />}
      onBack={() => navigation.goBack()}
    >
      <View testID="close-up" style={styles.panels}>
        <Panel>
          <View accessible>
            <Headline headline={headline} variant="figure" />
          </View>
          <RangeChart
            {...readings}
            measure={FREQUENCY_MEASURE}
            when={`around ${moment}`}
            todayMs={todayMs}
            emptyText={whyEmpty({ ...readings, load })}
            peaks={peaks}
            highlight={excursion}
          />
          <Stepper what="excursion" position={position} onPrevious={stepTo(previous)} onNext={stepTo(next)} />
          <Coverage {...readings} load={load} />
        </Panel>
        {value !== undefined && <ExcursionFigures excursion={excursion} todayMs={todayMs} />}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ panels: { gap: SPACE.s } });
