import { JOIN_MS, sideOf } from './excursions';
import { frequencyStatus } from './frequency';
import { nearest } from './nearest';
import { readingAt } from './statistics';
import { DAY_MS, HALF_HOUR_MS, HOUR_MS, MINUTE_MS } from './time';

export const WIDTHS = [
  { id: '30m', label: '30 min', name: '30 minutes', lengthMs: HALF_HOUR_MS },
  { id: '3h', label: '3 h', name: '3 hours', lengthMs: 3 * HOUR_MS },
];

/** The furthest that a close-up follows its excursion, either way. */
export const LONGEST_REACH_MS = DAY_MS;
/** Shows how a long excursion began and ended. */
const MARGIN_MS = 2 * MINUTE_MS;

const isOutside = reading => reading && frequencyStatus(reading.value) !== 'normal';

/** The excursion that a picked reading belongs to, or did before a revision. */
function excursionOf(picked, excursions, series) {
  const outside = [readingAt(series, picked.timeMs), picked].find(isOutside);
  if (!outside) return null;
  const { timeMs, value } = outside;
  const awayMs = ({ firstMs, lastMs }) => Math.max(firstMs - timeMs, timeMs - lastMs);
  const inReach = excursions.filter(
    excursion => excursion.side === sideOf(value) && awayMs(excursion) <= JOIN_MS,
  );
  return nearest(inReach, awayMs);
}

const latestSince = (fromMs, excursions) =>
  excursions.reduce((last, each) => (each.lastMs >= (last?.lastMs ?? fromMs) ? each : last), null);

/**
 * What a close-up shows: its `excursion` or null, the `reading` that it leads with or null, its `range`, and whether
 * that `reachesNow`. It is around the `picked` reading, `{timeMs, value}`; with none, it is the close-up of now.
 */
export function frameCloseUp({ picked, widthMs, excursions, series, newestMs, nowMs }) {
  const excursion = picked
    ? excursionOf(picked, excursions, series)
    : latestSince(nowMs - widthMs, excursions);
  const subjectMs = excursion?.extreme.timeMs ?? picked?.timeMs ?? newestMs ?? nowMs;
  const wantedToMs = picked
    ? Math.max(subjectMs + widthMs / 2, (excursion?.lastMs ?? subjectMs) + MARGIN_MS)
    : Infinity;
  const toMs = Math.min(wantedToMs, Math.max(nowMs, subjectMs));
  const aroundFromMs = Math.min(toMs - widthMs, picked ? subjectMs - widthMs / 2 : Infinity);
  return {
    excursion,
    reading: readingAt(series, subjectMs),
    range: { fromMs: Math.min(aroundFromMs, (excursion?.firstMs ?? Infinity) - MARGIN_MS), toMs },
    // By the newest reading and not the clock, so that a source which stalls in view keeps saying so.
    reachesNow: wantedToMs >= (newestMs ?? nowMs),
  };
}

/**
 * How far to load before and after `anchorMs`, the picked moment or now. An excursion that may run past the usual
 * reach gets the longest at once, and neither changes as readings land, which would restart the load.
 */
export function closeUpReach(range, anchorMs, widthMs) {
  const usualMs = widthMs + HALF_HOUR_MS;
  const reach = neededMs => (neededMs + JOIN_MS > usualMs ? LONGEST_REACH_MS : usualMs);
  return { beforeMs: reach(anchorMs - range.fromMs), afterMs: reach(range.toMs - anchorMs) };
}
