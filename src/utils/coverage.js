import { formatNumber } from './formatNumber';
import { formatDuration } from './formatTime';
import { slotSpan, totalMs } from './spans';
import { DAY_MS, HALF_HOUR_MS, MINUTE_MS, SECOND_MS } from './time';

/** With less than this share of a range's slots filled, its statistics say so. */
const WHOLE_SHARE = 0.95;
const SLOT_NAMES = { [HALF_HOUR_MS]: 'half hours', [DAY_MS]: 'days' };

/** Rounded down, so that a part never reads as the whole. */
const duration = ms => formatDuration(Math.floor(ms / MINUTE_MS) * (MINUTE_MS / SECOND_MS), 2);

/**
 * What a range's figures rest on, given the `count` of its readings and its `unloaded` spans.
 * `loaded` ("2 d 5 h of 7 days") is null when all of it is; `gaps` is null when the loaded part is nearly full.
 */
export function describeCoverage({ range, name, stepMs, noun = 'reading' }, { count, unloaded, nowMs }) {
  const rangeMs = Math.min(range.toMs, nowMs) - range.fromMs;
  const loadedMs = Math.max(0, rangeMs - totalMs(unloaded));
  const ended = slotSpan({ ...range, toMs: Math.min(range.toMs, nowMs - stepMs) }, stepMs);
  const slots = (totalMs([ended]) - totalMs(unloaded)) / stepMs;
  const ofLoaded = unloaded.length > 0 ? ' loaded' : '';
  const gaps = SLOT_NAMES[stepMs]
    ? `${formatNumber(count)} of ${formatNumber(slots)} ${SLOT_NAMES[stepMs]}${ofLoaded} ${count === 1 ? 'has' : 'have'} a ${noun}.`
    : `The source has readings for ${formatDuration((count * stepMs) / SECOND_MS, 2)} of ${ofLoaded ? 'the part loaded' : name}.`;
  return {
    loadedShare: rangeMs > 0 ? loadedMs / rangeMs : 0,
    loaded: unloaded.length > 0 ? `${duration(loadedMs)} of ${name ?? duration(rangeMs)}` : null,
    gaps: count > 0 && count < WHOLE_SHARE * slots ? gaps : null,
  };
}
