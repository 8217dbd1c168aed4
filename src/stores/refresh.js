import { createStore } from 'zustand/vanilla';
import { CLOCK_SLACK_MS, isWithin, SECOND_MS } from '../utils/time';
import { unsettledSpans } from './cache/coverage';
import { FEED_IDS, FEEDS } from './feeds';

const MANUAL_LIMIT_MS = 30 * SECOND_MS;

/** Fetches each feed's newest data, and works out whether the app is offline. */
export function createRefresh({ cache, now }) {
  const store = createStore(() => ({
    offline: false,
    /** The device's own word; null until it gives one. */
    connected: null,
    /** True until the first refresh lands. */
    opening: true,
    /** True while a full refresh is due whatever the interval. */
    owed: true,
    cleared: false,
    lastFullMs: null,
    loadingIds: [],
  }));
  let inFlight = new Map();
  let interruptions = 0;
  let lastManualMs = null;

  async function fetchNewest(feed, nowMs, force) {
    const fillFrom = fromMs =>
      cache.fill(feed.id, { fromMs, toMs: nowMs + CLOCK_SLACK_MS }, { refresh: true, force });
    let fromMs = nowMs - feed.recentMs;
    if (feed.traceMs > 0) {
      const trace = { fromMs: nowMs - feed.traceMs, toMs: fromMs };
      await cache.load(feed.id, trace);
      fromMs = unsettledSpans(feed, cache.pagesOf(feed.id), trace)[0]?.[0] ?? fromMs;
      fromMs = Math.min(fromMs, trace.toMs);
    }
    const rowCount = await fillFrom(fromMs);
    const widenedFromMs = nowMs - feed.widenedMs;
    const nothingAsNew = (cache.statusOf(feed.id).latest?.timeMs ?? -Infinity) < widenedFromMs;
    if (rowCount === 0 && feed.widenedMs > 0 && nothingAsNew) await fillFrom(widenedFromMs);
  }

  /** Resolves to `{error, interrupted}`, joining the feed's refresh if one is in flight. */
  function attempt(feedId, nowMs, force) {
    const attempts = inFlight;
    if (!attempts.has(feedId)) {
      const interruptionsBefore = interruptions;
      const finish = error => {
        attempts.delete(feedId);
        store.setState({ loadingIds: [...inFlight.keys()] });
        return { error, interrupted: interruptions !== interruptionsBefore };
      };
      attempts.set(
        feedId,
        fetchNewest(FEEDS[feedId], nowMs, force).then(() => finish(null), finish),
      );
    }
    return attempts.get(feedId);
  }

  async function run(feedIds, { full = false, force = false }) {
    const attempts = inFlight;
    const nowMs = now();
    // Failures with no reply wait here until some feed answers: if none does, the app is offline instead.
    const unanswered = [];
    let reachable = !full;
    let inconclusive = false;
    const outcomes = feedIds.map(async feedId => {
      const { error, interrupted } = await attempt(feedId, nowMs, force);
      if (attempts !== inFlight) return;
      if (interrupted && (error?.kind === 'network' || error?.kind === 'timeout')) {
        // Cut off by the phone and not by the provider.
        inconclusive = true;
        store.setState({ owed: true });
        return;
      }
      if (error) unanswered.push([feedId, error.message]);
      else store.setState({ opening: false });
      if (error?.replied !== false) {
        reachable = true;
        if (!interrupted || store.getState().connected) store.setState({ offline: false });
      }
      if (reachable) for (const failure of unanswered.splice(0)) cache.fail(...failure);
    });
    store.setState({
      loadingIds: [...inFlight.keys()],
      ...(full && { owed: false, cleared: false, lastFullMs: nowMs }),
    });
    await Promise.all(outcomes);
    if (full && !inconclusive && attempts === inFlight) {
      store.setState(reachable ? { opening: false } : { opening: false, offline: true });
    }
  }

  function isResting(feedId) {
    const { lastSuccessMs, lastError } = cache.statusOf(feedId);
    return !lastError && isWithin(FEEDS[feedId].restMs, lastSuccessMs, now());
  }

  return {
    store,
    everything: () => run(FEED_IDS, { full: true, force: true }),
    automatic: () =>
      run(
        FEED_IDS.filter(id => !isResting(id)),
        { full: true },
      ),
    one: feedId => run([feedId], { force: true }),

    /** Takes the turn for a manual refresh and returns 0, or returns the seconds left to wait. */
    claimManual() {
      if (isWithin(MANUAL_LIMIT_MS, lastManualMs, now())) {
        return Math.ceil((lastManualMs + MANUAL_LIMIT_MS - now()) / SECOND_MS);
      }
      lastManualMs = now();
      return 0;
    },

    setConnected(connected) {
      const before = store.getState().connected;
      if (connected === before) return;
      if (before !== null) interruptions++;
      store.setState(
        connected ? { connected, ...(before === false && { owed: true }) } : { connected, offline: true },
      );
    },

    setForeground(foreground) {
      if (!foreground) interruptions++;
      else if (store.getState().offline) store.setState({ owed: true });
    },

    /** Disowns whatever is in flight, for when the cache is cleared. */
    forget() {
      inFlight = new Map();
      store.setState({ loadingIds: [], cleared: true });
    },

    /** For when the tiles come back into view, so that they do not sit empty until the next interval. */
    refillIfCleared() {
      const { cleared, offline } = store.getState();
      if (cleared && !offline) run(FEED_IDS, { full: true });
    },
  };
}
