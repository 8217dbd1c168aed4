import { isWithin, MINUTE_MS, SECOND_MS } from './time';

/** Frequency comes in 2-minute batches, and the next is out by the time the newest reading is this old. */
const NEXT_BATCH_AGE_MS = 145 * SECOND_MS;
/** The most that a phone adds at random, so that they do not all ask at once. The clock's tick adds up to a second. */
export const TOP_UP_SPREAD_MS = 4 * SECOND_MS;
const WHILE_LATE_MS = 30 * SECOND_MS;
const WHILE_STALE_MS = 2 * MINUTE_MS;

/** Whether to fetch frequency alone. `newestMs` is null with no reading, and `askedMs` if it was never asked for. */
export function isTopUpDue({ newestMs, stale, askedMs, spreadMs }, nowMs) {
  if (newestMs === null || stale) return !isWithin(WHILE_STALE_MS, askedMs, nowMs);
  const expectedMs = newestMs + NEXT_BATCH_AGE_MS + spreadMs;
  return nowMs >= expectedMs && (askedMs < expectedMs || !isWithin(WHILE_LATE_MS, askedMs, nowMs));
}
