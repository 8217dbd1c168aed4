import { isStale } from '../utils/freshness';
import { isWithin, MINUTE_MS } from '../utils/time';
import { isTopUpDue, TOP_UP_SPREAD_MS } from '../utils/topUp';
import { FEEDS } from './feeds';

/** On this setting, frequency is also fetched in step with its publication. */
export const TOP_UP_SETTING_MINUTES = 5;
/** A detail that opens on a value fetched longer ago than this fetches it again. */
const RECENT_MS = 5 * MINUTE_MS;

/** Starts each automatic refresh when it is due. */
export function createSchedule({ cache, clock, connection, refresh, settings }) {
  /** True while a full refresh is due whatever the interval. */
  let owed = true;
  /** An emptied cache waits for the interval, or for a screen that shows current values. */
  let cleared = false;
  let lastFullMs = null;
  let fullsInFlight = 0;
  const spreadMs = Math.random() * TOP_UP_SPREAD_MS;

  /** Every full refresh goes through here, so that the interval runs from the last one. */
  async function refreshAll(cause) {
    owed = cleared = false;
    lastFullMs = clock.now();
    fullsInFlight++;
    const outcomes = await refresh.all(cause);
    fullsInFlight--;
    return outcomes;
  }

  function needsTopUp(nowMs) {
    const { loading, ended } = refresh.store.getState().feeds.frequency;
    const newestMs = cache.statusOf('frequency').latest?.timeMs ?? null;
    const stale = isStale(FEEDS.frequency, newestMs, nowMs);
    return !loading && isTopUpDue({ newestMs, stale, askedMs: ended?.startedMs ?? null, spreadMs }, nowMs);
  }

  function check() {
    if (!connection.mayAsk()) return;
    const { refreshMinutes } = settings.store.getState();
    const nowMs = clock.now();
    if (
      (owed && !cleared) ||
      (refreshMinutes > 0 && !isWithin(refreshMinutes * MINUTE_MS, lastFullMs, nowMs))
    ) {
      refreshAll('schedule');
    } else if (refreshMinutes === TOP_UP_SETTING_MINUTES && !cleared && needsTopUp(nowMs)) {
      refresh.one('frequency', 'schedule');
    }
  }

  connection.store.subscribe((state, before) => {
    if (state.signal !== before.signal) {
      // A refresh that is cut off is made again, and so is one that found no connection.
      owed ||= refresh.isLoading() || state.offline || state.network !== before.network;
      refresh.forgetInFlight();
    } else if (before.offline && !state.offline) {
      // The reply that ended it may have been for one feed only.
      owed ||= fullsInFlight === 0;
    }
    check();
  });
  clock.store.subscribe((state, before) => {
    if (state.correctionMs !== before.correctionMs) {
      // Whatever is in flight was asked for by the wrong time.
      owed = true;
      connection.cancelRequests();
    }
    check();
  });
  settings.store.subscribe(check);

  return {
    refreshAll,

    noteCleared() {
      cleared = true;
    },

    /** For a screen that shows every feed's current value. */
    refillIfCleared() {
      owed ||= cleared;
      cleared = false;
      check();
    },

    /** For a screen that is about one feed, whatever the auto-refresh setting. */
    catchUp(feedId) {
      if (!isWithin(RECENT_MS, cache.statusOf(feedId).lastSuccessMs, clock.now()))
        refresh.one(feedId, 'schedule');
    },
  };
}
