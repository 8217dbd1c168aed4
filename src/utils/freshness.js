import { CLOCK_SLACK_MS, DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from './time';

/** Frequency's limit is a product rule. The others exceed a healthy feed's age on the slowest auto-refresh. */
const FRESH_FOR_MS = {
  frequency: 5 * MINUTE_MS,
  demand: 2 * HOUR_MS,
  carbon: 65 * MINUTE_MS,
  generation: 45 * MINUTE_MS,
  interconnectors: 45 * MINUTE_MS,
  price: 2 * HOUR_MS,
  gas: 2 * DAY_MS,
};

export const ageSeconds = (timeMs, nowMs) => Math.max(0, Math.floor((nowMs - timeMs) / SECOND_MS));

/** No request reaches this far ahead, so the clock has been set back and the value's age is unknown. */
const isBeyondClock = (timeMs, nowMs) => timeMs - nowMs > CLOCK_SLACK_MS;

export const isStale = (feedId, timeMs, nowMs) =>
  ageSeconds(timeMs, nowMs) * SECOND_MS > FRESH_FOR_MS[feedId] || isBeyondClock(timeMs, nowMs);

/** Why a stale frequency reading is stale, as a sentence. */
export function staleReason({ timeMs, nowMs, offline, error, loading, lastSuccessMs, refreshMinutes }) {
  if (isBeyondClock(timeMs, nowMs))
    return 'This phone’s clock is behind this reading. Check its date and time.';
  if (offline) return 'You are offline, so this is the last reading received.';
  if (error) return 'The feed is failing, so this is the last reading received.';
  if (loading) return 'Fetching a newer reading.';
  if (refreshMinutes === 5 || isStale('frequency', timeMs, lastSuccessMs ?? timeMs)) {
    return 'The source is late: it has published nothing newer. If this lasts, check this phone’s clock.';
  }
  return refreshMinutes === 0
    ? 'Auto-refresh is off. Refresh for a newer reading.'
    : `Auto-refresh is set to every ${refreshMinutes} minutes. Refresh for a newer reading.`;
}
