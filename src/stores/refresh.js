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
 * A refresh's cause is 'schedule', 'load' (a screen lacks recent readings), 'retry' or 'manual'. The user's own asks for
 * all it can, whatever a 429 or the device has said. The schedule's skips a feed that is resting.
 *
 * Its outcome is `{result, error?}`, where the result is 'fetched', 'failed', 'resting', 'limited' or 'cancelled'.
 */
export const isByUser = cause => cause === 'retry' || cause === 'manual';

export const gotReply = ({ result, error }) => result === 'fetched' || (result === 'failed' && error.replied);

/** Whether a 429 still asks for quiet. */
export const isLimited = ({ retryAtMs }, nowMs) => retryAtMs > nowMs && retryAtMs <= nowMs + MAX_RETRY_MS;

/** A feed with nothing current to show rests no longer than any other empty stretch. */
function isResting(feed, { latest, lastSuccessMs, lastError }, nowMs) {
  const isCurrent = latest !== null && nowMs - latest.timeMs <= feed.freshMs;
  return (
    !lastError && isWithin(Math.min(feed.restMs, isCurrent ? Infinity : ASK_AGAIN_MS), lastSuccessMs, nowMs)
  );
}

const isProviderFailure = ({ result, error }) => result === 'failed' && error.kind !== 'bug';

const IDLE = { loading: false, waiting: null };

/** Runs refreshes, one for each feed at a time, and works out whether the app is offline. */
export function createRefresh({ cache, connection, request, now }) {
  const store = createStore(() => ({
    /** True until the first refresh lands. */
    opening: true,
    /**
     * For each feed: `waiting` says why a request is held back, `fault` is the message of a bug, and
     * `ended` is its last refresh: the outcome, with its `cause` and when it `startedMs`.
     */
    feeds: byFeed(() => ({ ...IDLE, fault: null, ended: null })),
  }));
  const share = createSharing();
  const fetchNewest = createFetchNewest({ cache, request });

  const mark = (feedId, fields) =>
    store.setState(({ feeds }) => ({ feeds: { ...feeds, [feedId]: { ...feeds[feedId], ...fields } } }));

  const recordFailure = (feedId, { message, retryAtMs }) =>
    cache.setStatus(feedId, { lastError: message, retryAtMs });

  async function fetchFeed(feed, { cause, nowMs, signal }) {
    const { id, partnerId } = feed;
    const markLive = fields => signal.aborted || mark(id, fields);
    markLive({ loading: true });
    const partner = partnerId && {
      outcome: one(partnerId, cause),
      isWaiting: () => store.getState().feeds[partnerId].waiting !== null,
    };
    try {
      const onWait = waiting => markLive({ waiting });
      await fetchNewest(feed, { nowMs, fullReach: isByUser(cause), partner, signal, onWait });
      store.setState({ opening: false });
      markLive({ ...IDLE, fault: null });
      return { result: 'fetched' };
    } catch (thrown) {
      if (signal.aborted) return { result: 'cancelled' };
      const error = toFailure(thrown);
      mark(id, { ...IDLE, fault: error.kind === 'bug' ? error.message : null });
      return { result: 'failed', error };
    }
  }

  function fetchUnlessHeldBack(feed, run) {
    const status = cache.statusOf(feed.id);
    if (!isByUser(run.cause) && isLimited(status, run.nowMs))
      return {
        result: 'limited',
        error: new FeedError('http', status.lastError, { status: 429, retryAtMs: status.retryAtMs }),
      };
    if (run.cause === 'schedule' && isResting(feed, status, run.nowMs)) return { result: 'resting' };
    return share(feed.id, run.signal, () => fetchFeed(feed, run));
  }

  async function attempt(feedId, cause) {
    const { signal } = connection.store.getState();
    if (!signal || !(isByUser(cause) || connection.mayAsk())) return { result: 'cancelled' };
    const nowMs = now();
    const outcome = await fetchUnlessHeldBack(FEEDS[feedId], { cause, nowMs, signal });
    if (signal.aborted) return { result: 'cancelled' };
    mark(feedId, { ended: { ...outcome, cause, startedMs: nowMs } });
    return outcome;
  }

  /** Refreshes one feed. Its failure is no news while the app is offline. */
  async function one(feedId, cause) {
    const outcome = await attempt(feedId, cause);
    if (isProviderFailure(outcome) && !connection.store.getState().offline)
      recordFailure(feedId, outcome.error);
    return outcome;
  }

  /** Refreshes every feed. A failure with no reply waits for another feed's reply; with none, the app is offline instead. */
  async function all(cause) {
    const unrecorded = [];
    let replied = false;
    const outcomes = await Promise.all(
      FEED_IDS.map(async feedId => {
        const outcome = await attempt(feedId, cause);
        if (isProviderFailure(outcome)) unrecorded.push([feedId, outcome.error]);
        replied ||= gotReply(outcome);
        if (replied) for (const failure of unrecorded.splice(0)) recordFailure(...failure);
        return outcome;
      }),
    );
    if (outcomes.some(({ result }) => result === 'cancelled')) return outcomes;
    if (unrecorded.length > 0) connection.noteSilence();
    store.setState({ opening: false });
    return outcomes;
  }

  return {
    store,
    one,
    all,
    isLoading: () => FEED_IDS.some(id => store.getState().feeds[id].loading),

    /** For when the connection's signal has been aborted. */
    forgetInFlight: () =>
      store.setState(({ feeds }) => ({ feeds: byFeed(id => ({ ...feeds[id], ...IDLE })) })),
  };
}
