import { formatNumber } from './formatNumber';
import { formatDuration } from './formatTime';
import { clipSpans, lengthMs, slotSpan, totalMs } from './spans';
import { DAY_MS, floorTo, HALF_HOUR_MS, MINUTE_MS, SECOND_MS } from './time';

/** With less than this share of a range's slots filled, its figures say so. */
const ENOUGH_SHARE = 0.95;
const SLOT_NAMES = { [HALF_HOUR_MS]: 'half hours', [DAY_MS]: 'days' };

/** Rounded down, so that a part never reads as the whole. */
export const formatCovered = ms => formatDuration(Math.floor((floorTo(ms, MINUTE_MS) || ms) / SECOND_MS), 2);

/** The span of a range's slots up to `dueMs`, after which nothing is published yet. */
const dueSlots = (range, stepMs, dueMs) => slotSpan({ ...range, toMs: Math.min(range.toMs, dueMs) }, stepMs);

/** Whether `count` readings are too few to speak for the range. */
export const isSparse = ({ range, stepMs }, { count, dueMs }) =>
  count * stepMs < ENOUGH_SHARE * lengthMs(dueSlots(range, stepMs, dueMs));

/**
 * What a range's figures rest on, given the `count` of its readings, its `unloaded` spans and `dueMs`.
 * `loaded` ("2 d 5 h of 7 days") is null when all of it is; `gaps` is null when the loaded part is nearly full.
 */
export function describeCoverage(
  { range, name, stepMs, noun = 'reading' },
  { count, unloaded, nowMs, dueMs },
) {
  const rangeMs = Math.min(range.toMs, nowMs) - range.fromMs;
  const rangeName = name ?? formatCovered(rangeMs);
  const loadedMs = Math.max(0, rangeMs - totalMs(unloaded));
  const due = dueSlots(range, stepMs, dueMs);
  const slots = (lengthMs(due) - totalMs(clipSpans(unloaded, due))) / stepMs;
  const ofLoaded = unloaded.length > 0 ? ' loaded' : '';
  const gaps = SLOT_NAMES[stepMs]
    ? `${formatNumber(count)} of ${formatNumber(slots)} ${SLOT_NAMES[stepMs]}${ofLoaded} ${count === 1 ? 'has' : 'have'} a ${noun}.`
    : `The source has readings for ${formatCovered(count * stepMs)} of ${ofLoaded ? 'the part loaded' : rangeName}.`;
  return {
    loadedShare: rangeMs > 0 ? loadedMs / rangeMs : 0,
    loaded: unloaded.length > 0 ? `${formatCovered(loadedMs)} of ${rangeName}` : null,
    gaps: count > 0 && count < ENOUGH_SHARE * slots ? gaps : null,
  };
}
