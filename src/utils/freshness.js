import { CLOCK_SLACK_MS, SECOND_MS } from './time';

export const ageSeconds = (timeMs, nowMs) => Math.max(0, Math.floor((nowMs - timeMs) / SECOND_MS));

/** The clock has been set back since the value came, so its age is unknown until a reply corrects that. */
const isBeyondClock = (timeMs, nowMs) => timeMs - nowMs > CLOCK_SLACK_MS;

export const isStale = ({ freshMs }, timeMs, nowMs) =>
  ageSeconds(timeMs, nowMs) * SECOND_MS > freshMs || isBeyondClock(timeMs, nowMs);

/** Whether the newest value was already stale when the source last answered. */
const isSourceLate = (feed, timeMs, lastSuccessMs) =>
  lastSuccessMs !== null && lastSuccessMs - timeMs > feed.freshMs;

export const describeAutoRefresh = refreshMinutes =>
  refreshMinutes === 0 ? 'Auto-refresh is off' : `Auto-refresh is set to every ${refreshMinutes} minutes`;

/** Why a stale reading is stale, as a sentence. `toppedUp` is true where the app asks often enough to stay fresh. */
export function staleReason(
  feed,
  { latest, offline, error, loading, lastSuccessMs, refreshMinutes, toppedUp },
) {
  if (offline) return 'You are offline, so this is the last reading received.';
  if (error) return 'The feed is failing, so this is the last reading received.';
  if (loading) return 'Fetching a newer reading.';
  if (toppedUp || isSourceLate(feed, latest.timeMs, lastSuccessMs))
    return 'The source is late: it has no newer usable reading.';
  return `${describeAutoRefresh(refreshMinutes)}. Refresh for a newer reading.`;
}
