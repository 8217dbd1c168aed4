import { createStore } from 'zustand/vanilla';
import { slotSpan, subtractSpans } from '../utils/spans';
import { missingSpans, planRequests, unsettledSpans } from './cache/coverage';
import { byFeed, FEEDS } from './feeds';

const REQUESTS_AT_ONCE = 2;

/** Fills the cache for a range that a screen shows: newest first, two requests at a time, stopping at a failure. */
export function createHistory({ cache }) {
  const store = createStore(() => byFeed(() => ({ loading: false, error: null })));
  const jobs = byFeed(() => ({
    turn: 0,
    reading: false,
    queue: [],
    inFlight: new Set(),
    error: null,
    waiting: [],
  }));

  function pump(feedId) {
    const job = jobs[feedId];
    while (job.queue.length > 0 && job.inFlight.size < REQUESTS_AT_ONCE) request(feedId, job.queue.shift());
    const loading = job.reading || job.inFlight.size > 0;
    const shown = store.getState()[feedId];
    if (shown.loading !== loading || shown.error !== job.error)
      store.setState({ [feedId]: { loading, error: job.error } });
    if (!loading) for (const resolve of job.waiting.splice(0)) resolve();
  }

  async function request(feedId, span) {
    const job = jobs[feedId];
    job.inFlight.add(span);
    try {
      await cache.fill(feedId, { fromMs: span[0], toMs: span[1] - 1 });
    } catch (error) {
      job.error = error.message;
      job.queue = [];
    }
    job.inFlight.delete(span);
    pump(feedId);
  }

  function spansToFetch(feed, range, refetch) {
    if (refetch) return [slotSpan(range, feed.stepMs)];
    const pages = cache.pagesOf(feed.id);
    const whole = missingSpans(feed, pages, cache.statusOf(feed.id), range).length === 0;
    return whole ? [] : unsettledSpans(feed, pages, range);
  }

  /** Asks for no more. What is in flight still lands. */
  function stop(feedId) {
    const job = jobs[feedId];
    Object.assign(job, { turn: job.turn + 1, reading: false, queue: [] });
    pump(feedId);
  }

  return {
    store,
    stop,

    /** Replaces the feed's current load, and resolves when it ends. `cachedOnly` makes no request. */
    async load(feedId, range, { cachedOnly = false, refetch = false } = {}) {
      const feed = FEEDS[feedId];
      const job = jobs[feedId];
      const turn = job.turn + 1;
      Object.assign(job, { turn, reading: true, queue: [], error: null });
      const ended = new Promise(resolve => job.waiting.push(resolve));
      pump(feedId);
      await cache.load(feedId, range);
      if (job.turn === turn) {
        const spans = cachedOnly ? [] : subtractSpans(spansToFetch(feed, range, refetch), [...job.inFlight]);
        Object.assign(job, { reading: false, queue: planRequests(feed, spans) });
        pump(feedId);
      }
      return ended;
    },
  };
}
