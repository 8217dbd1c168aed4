import { createStore } from 'zustand/vanilla';
import { FeedError } from '../api/FeedError';
import { MAX_RETRY_MS } from '../api/replyTimes';
import { createSharing } from '../utils/sharing';
import { isWithin } from '../utils/time';
import { ASK_AGAIN_MS } from './cache/needs';
import { byFeed, FEED_IDS, FEEDS } from './feeds';
import { createFetchNewest } from './newest';
import { toFailure } from './request';

/**
 * Who wants a refresh. The user's own (`byUser`) asks for everything it can, and `redo` has open ranges asked for again.
 * The others obey a 429, and an automatic one also skips a feed that is resting.
 */
export const AUTOMATIC = { rests: true };
export const NEEDED = {};
export const RETRY = { byUser: true };
export const MANUAL = { byUser: true, redo: true };

/** Whether a 429 still asks for quiet. */
export const isLimited = ({ retryAtMs }, nowMs) => retryAtMs > nowMs && retryAtMs <= nowMs + MAX_RETRY_MS;

/** A feed with nothing current to show rests no longer than any other empty stretch. */
function isResting(feed, { latest, lastSuccessMs, lastError }, nowMs) {
  const isCurrent = latest !== null && nowMs - latest.timeMs <= feed.freshMs;
  return (
    !lastError && isWithin(Math.min(feed.restMs, isCurrent ? Infinity : ASK_AGAIN_MS), lastSuccessMs, nowMs)
  );
}

const IDLE = { loading: false, waiting: null };

/** Runs refreshes, one for each feed at a time, and works out whether the app is offline. */
export function createRefresh({ cache, connection, request, now }) {
  const store = createStore(() => ({
    /** True until the first refresh lands. */
    opening: true,
    /**
     * For each feed: `waiting` says why a request is held back, `fault` is the message of a bug, and
     * `ended` is its last refresh, `{atMs, cause, succeeded}`.
     */
    feeds: byFeed(() => ({ ...IDLE, fault: null, ended: null })),
  }));
  const share = createSharing();
  const fetchNewest = createFetchNewest({ cache, request });

  const mark = (feedId, fields) =>
    store.setState(({ feeds }) => ({ feeds: { ...feeds, [feedId]: { ...feeds[feedId], ...fields } } }));

  async function fetchOne(feed, { nowMs, cause, signal }) {
    const { partnerId } = feed;
    const markLive = fields => signal.aborted || mark(feed.id, fields);
    markLive({ loading: true });
    const partner = partnerId && {
      outcome: run([partnerId], cause).then(([outcome]) => outcome ?? {}),
      isWaiting: () => store.getState().feeds[partnerId].waiting !== null,
    };
    try {
      const onWait = waiting => markLive({ waiting });
      await fetchNewest(feed, { nowMs, whole: cause.byUser, partner, signal, onWait });
      store.setState({ opening: false });
      markLive({ ...IDLE, fault: null });
      return { asked: true, replied: true };
    } catch (thrown) {
      if (signal.aborted) return {};
      const error = toFailure(thrown);
      mark(feed.id, { ...IDLE, fault: error.kind === 'bug' ? error.message : null });
      return { asked: true, replied: error.replied, error };
    }
  }

  /** Resolves to an outcome, `{asked?, replied?, error?}`. */
  async function attempt(feed, { nowMs, cause, signal }) {
    const status = cache.statusOf(feed.id);
    if (!cause.byUser && isLimited(status, nowMs))
      return { error: new FeedError('http', status.lastError, { status: 429, retryAtMs: status.retryAtMs }) };
    if (cause.rests && isResting(feed, status, nowMs)) return {};
    return share(feed.id, signal, () => fetchOne(feed, { nowMs, cause, signal }));
  }

  /** Refreshes the feeds and resolves to their outcomes, or to none if it was not allowed or was cut off. */
  async function run(feedIds, cause) {
    const { signal } = connection.store.getState();
    if (!signal) return [];
    const nowMs = now();
    const isFull = feedIds === FEED_IDS;
    // A failure with no reply waits here for another feed's reply. With none, the app is offline instead.
    const failures = [];
    let reached = !isFull && !connection.store.getState().offline;

    async function refreshOne(feedId) {
      const outcome = await attempt(FEEDS[feedId], { nowMs, cause, signal });
      if (signal.aborted) return outcome;
      const { asked, replied, error } = outcome;
      if (asked && error && error.kind !== 'bug')
        failures.push([feedId, { lastError: error.message, retryAtMs: error.retryAtMs }]);
      reached ||= replied;
      if (reached) for (const failure of failures.splice(0)) cache.setStatus(...failure);
      mark(feedId, { ended: { atMs: nowMs, cause, succeeded: !error } });
      return outcome;
    }

    const outcomes = await Promise.all(feedIds.map(refreshOne));
    if (signal.aborted) return [];
    if (isFull && failures.length > 0) connection.setOffline(true);
    if (isFull) store.setState({ opening: false });
    return outcomes;
  }

  const isLoading = () => FEED_IDS.some(id => store.getState().feeds[id].loading);

  return {
    store,
    run,
    isLoading,

    /** For when the connection's signal has been aborted. */
    forgetInFlight: () =>
      store.setState(({ feeds }) => ({ feeds: byFeed(id => ({ ...feeds[id], ...IDLE })) })),

    /** Resolves once no refresh is in flight. */
    async settled() {
      while (isLoading()) {
        let unsubscribe;
        await new Promise(resolve => {
          unsubscribe = store.subscribe(resolve);
        });
        unsubscribe();
      }
    },
  };
}
