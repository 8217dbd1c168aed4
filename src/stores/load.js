import { createStore } from 'zustand/vanilla';
import { throwIfAborted } from '../utils/cancel';
import { rangeOf } from '../utils/spans';
import { DAY_MS } from '../utils/time';
import { spansNeeded } from './cache/needs';
import { byFeed, FEEDS, withPartner } from './feeds';
import { drainQueue, planRequests, withFailed } from './loadQueue';
import { isByUser, isLimited } from './refresh';
import { toFailure } from './request';

/** How much of a range a manual refresh asks for again, final or not. */
const REDO_MS = DAY_MS;

const STARTING = { loading: true, error: null, waiting: null };

/**
 * A load's next state, by its state and the event. Entering `loading` starts a pass, which fetches what the range needs.
 * `outdated` is a pass that a refresh has overtaken, so another follows, unless this one fails.
 */
const NEXT_STATE = {
  loading: { restart: 'loading', refreshed: 'outdated', finish: 'loaded', fail: 'failed' },
  outdated: { restart: 'loading', refreshed: 'outdated', finish: 'loading', fail: 'failed' },
  loaded: { restart: 'loading', refreshed: 'loading' },
  failed: { restart: 'loading', refreshed: 'loading' },
};

/** Returns `(feed, range, {options, signal, report}) => error`, which fetches what the range needs. Null is success. */
function createPass({ cache, connection, refresh, request, now }) {
  /** Kept between loads, so that opening a screen again does not start with what failed. */
  const failedSpans = byFeed(() => []);

  async function send(feed, { kind, span }, { signal, report }) {
    try {
      throwIfAborted(signal);
      if (kind === 'refresh') return (await refresh.one(feed.id, 'load')).error;
      const answer = await request(feed, rangeOf(span), { signal, onWait: waiting => report({ waiting }) });
      return await cache.put(feed.id, answer, { signal });
    } catch (error) {
      throwIfAborted(signal);
      failedSpans[feed.id] = withFailed(failedSpans[feed.id], span);
      return toFailure(error);
    }
  }

  return async (feed, range, run) => {
    await cache.read(feed.id, range);
    const needed = spansNeeded(feed, cache.chunksOf(feed.id), range, now(), run.options);
    if (needed.length === 0 || !connection.mayAsk()) return null;
    run.report(STARTING);
    const requests = planRequests(feed, needed, failedSpans[feed.id], now());
    return drainQueue(feed, requests, each => send(feed, each, run), run.signal);
  };
}

/** Keeps one cached feed's part of a load going until the returned function is called. */
function follow({ connection, refresh, pass, now }, feed, rangeAt, report) {
  let state = 'loaded';
  let controller = null;
  let failure = null;
  /** Passes cover the range as it stood at the last refresh, so that none chases the clock. */
  let upToMs = null;

  async function startPass(options) {
    controller?.abort();
    controller = new AbortController();
    const { signal } = controller;
    const { fromMs, toMs } = rangeAt(upToMs);
    const run = { options, signal, report: fields => signal.aborted || report(fields) };
    const error = await pass(feed, { fromMs, toMs: Math.min(toMs, upToMs) }, run).catch(
      thrown => signal.aborted || toFailure(thrown),
    );
    if (!signal.aborted) dispatch(error ? 'fail' : 'finish', { error });
  }

  function dispatch(event, { atMs = upToMs, options, error = null }) {
    if (event === 'refreshed' && failure && isLimited(failure, now())) return;
    state = NEXT_STATE[state][event];
    upToMs = atMs;
    failure = error;
    if (event === 'restart') report(STARTING);
    if (state === 'loading') startPass(options);
    else if (state !== 'outdated') report({ loading: false, error: error?.message ?? null, waiting: null });
  }

  function onRefreshEnded({ cause, startedMs: atMs, error }) {
    const redoFromMs = cause === 'manual' ? atMs - REDO_MS : undefined;
    if (isByUser(cause)) dispatch('restart', { atMs, options: { askedSinceMs: atMs, redoFromMs } });
    else if (!error) dispatch('refreshed', { atMs });
  }

  const endedOf = ({ feeds }) => feeds[feed.id].ended;
  const unsubscribes = [
    connection.store.subscribe(
      ({ signal }, before) => signal !== before.signal && dispatch('restart', { atMs: now() }),
    ),
    refresh.store.subscribe(
      (after, before) => endedOf(after) !== endedOf(before) && onRefreshEnded(endedOf(after)),
    ),
  ];
  dispatch('restart', { atMs: now() });

  return () => {
    for (const unsubscribe of unsubscribes) unsubscribe();
    controller.abort();
  };
}

/**
 * Returns `(feedId, rangeAt) => {store, start}`: one screen's hold on a range, `rangeAt(nowMs)`. From `start`, which
 * returns the function that stops it, it keeps the range loaded. `store` holds its own `{loading, error, waiting}`.
 */
export function createLoads(stores) {
  const services = { ...stores, pass: createPass(stores) };
  return (feedId, rangeAt) => {
    const store = createStore(() => STARTING);

    function start() {
      const ids = withPartner(feedId);
      const parts = ids.map(() => STARTING);
      const first = field => parts.find(part => part[field])?.[field] ?? null;
      const stops = ids.map((id, i) =>
        follow(services, FEEDS[id], rangeAt, fields => {
          parts[i] = { ...parts[i], ...fields };
          store.setState({
            loading: first('loading') !== null,
            error: first('error'),
            waiting: first('waiting'),
          });
        }),
      );
      return () => stops.forEach(stop => stop());
    }

    return { store, start };
  };
}
