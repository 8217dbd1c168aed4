import { memo, useMemo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StatusBadge } from '../../components/Badge';
import { HourTrace } from '../../components/charts/HourTrace';
import { Later } from '../../components/Later';
import { Row } from '../../components/layout';
import { Text } from '../../components/Text';
import { HeroTile } from '../../components/Tile';
import { useToday } from '../../stores/hooks';
import { useReadings, useRollingRange, useSteadyRange, useStoredRange } from '../../stores/rangeHooks';
import { clamp } from '../../utils/chart/scale';
import { formatCovered, isSparse } from '../../utils/coverage';
import { findExcursions, isStartSeen, SIDE_WORDS, sortExcursions, worstStatus } from '../../utils/excursions';
import { formatMoment } from '../../utils/formatTime';
import { STATUS_NAMES } from '../../utils/frequency';
import { DAY_MS, floorTo, HOUR_MS } from '../../utils/time';
import { formatFigure, formatQuantity, HERTZ } from '../../utils/units';
import { TickingAge } from '../parts/TickingAge';
import { useTile } from '../parts/useTile';
import { useExcursions } from './excursionHooks';

/** The header, the tab bar and all else on the dashboard. The trace takes what is left of the first screen. */
const OTHER_CONTENT_PX = 702;
const TRACE_PX = [60, 116];

/** The hour's worst excursion, else its lowest and highest readings. */
function describeHour({ summary, unloaded }, worst, todayMs) {
  if (worst) {
    const { value, timeMs } = worst.extreme;
    const time = formatMoment(timeMs, todayMs, { seconds: true });
    return `${STATUS_NAMES[worstStatus(worst)]} ${formatQuantity(value, HERTZ)} at ${time}`;
  }
  if (!summary) return unloaded.length > 0 ? 'not loaded' : 'no readings';
  return `${formatFigure(summary.min.value, HERTZ)} to ${formatQuantity(summary.max.value, HERTZ)}`;
}

/** What the caption speaks for: an hour that was barely seen gets no all-clear. */
function nameOfHour({ summary, range, series: { stepMs } }, dueMs) {
  const count = summary?.count ?? 0;
  return count > 0 && isSparse({ range, stepMs }, { count, dueMs })
    ? `Only ${formatCovered(count * stepMs)} of readings`
    : 'Last hour';
}

/** Since when an ongoing excursion has run, or null. It looks through the days that the hour has brought into memory. */
function useSince({ fromMs, toMs }, todayMs) {
  const range = useSteadyRange({ fromMs: floorTo(fromMs, DAY_MS), toMs });
  const readings = useReadings('frequency', 'milliHz', range);
  const { excursions, kindOf } = useExcursions(readings);
  const [last] = sortExcursions(excursions, 'latest');
  if (!last || kindOf(last) !== 'ongoing') return null;
  const orEarlier = isStartSeen(last, readings) ? '' : ' or earlier';
  return `${SIDE_WORDS[last.side]} since ${formatMoment(last.firstMs, todayMs)}${orEarlier}`;
}

export const FrequencyTile = memo(function FrequencyTile() {
  const { props, sentence, latest } = useTile('frequency');
  const { muted, stale, meaning } = props.headline;
  const todayMs = useToday();
  const range = useRollingRange('frequency', HOUR_MS);
  useStoredRange('frequency', range);
  const hour = useReadings('frequency', 'milliHz', range);
  const [worst] = useMemo(() => sortExcursions(findExcursions(hour.summary), 'worst'), [hour.summary]);
  const name = nameOfHour(hour, latest && !stale ? latest.timeMs : range.toMs);
  const words = describeHour(hour, worst, todayMs);
  const since = useSince(range, todayMs);
  const { top, bottom } = useSafeAreaInsets();
  const heightPx = clamp(useWindowDimensions().height - top - bottom - OTHER_CONTENT_PX, ...TRACE_PX);

  const remark = since && (
    <Text testID="since" variant="badge" tone={muted ? 'muted' : meaning.status}>
      {since}
    </Text>
  );
  const caption = (
    <Row testID="last-hour">
      <Text variant="note" tone="muted">
        {worst ? `${name}:` : `${name}: ${words}`}
      </Text>
      {worst && <StatusBadge status={worstStatus(worst)} label={words} muted={muted} />}
    </Row>
  );
  return (
    <HeroTile
      {...props}
      age={latest && <TickingAge timeMs={latest.timeMs} />}
      sentence={`${[sentence, since].filter(Boolean).join(', ')}; ${name.toLowerCase()}: ${words}.`}
      remark={remark}
      caption={caption}
      pictureHeightPx={heightPx}
    >
      <View style={{ height: heightPx }}>
        <Later>
          <HourTrace {...hour} heightPx={heightPx} muted={muted} />
        </Later>
      </View>
    </HeroTile>
  );
});
