import { isWithin, MINUTE_MS } from '../utils/time';

/** A reading is up to 142 s old on arrival, so a healthy feed would go stale between 5-minute refreshes. */
const TOP_UP_MS = 2 * MINUTE_MS;
const TOP_UP_SETTING_MINUTES = 5;

/** Starts whatever automatic refresh is due. Safe to call at any time. */
export function refreshIfDue({ clock, settings, refresh, cache }) {
  const { disclaimerAccepted, refreshMinutes } = settings.store.getState();
  const { connected, offline, owed, lastFullMs, loadingIds } = refresh.store.getState();
  if (!disclaimerAccepted || !connected || !clock.store.getState().foreground) return;
  if (offline && !owed) return;

  const nowMs = clock.now();
  if (owed || (refreshMinutes > 0 && !isWithin(refreshMinutes * MINUTE_MS, lastFullMs, nowMs))) {
    refresh.automatic();
    return;
  }
  const { lastSuccessMs, lastError } = cache.statusOf('frequency');
  const topUpDue =
    refreshMinutes === TOP_UP_SETTING_MINUTES &&
    lastSuccessMs !== null &&
    lastError === null &&
    !isWithin(TOP_UP_MS, lastSuccessMs, nowMs) &&
    // Waits out a full refresh, which may be holding back frequency's failure.
    loadingIds.length === 0;
  if (topUpDue) refresh.one('frequency');
}
