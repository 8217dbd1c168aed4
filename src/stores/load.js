import { createStore } from 'zustand/vanilla';
import { throwIfAborted } from '../utils/cancel';
import { DAY_MS } from '../utils/time';
import { spansNeeded } from './cache/needs';
import { FEEDS, withPartner } from './feeds';
import { drainQueue, planRequests } from './loadQueue';
import { isLimited, NEEDED } from './refresh';
import { toFailure } from './request';

/** How much of a range Refresh asks for again, final or not. */
const REDO_MS = DAY_MS;

const STARTING = { loading: true, error: null, waiting: null };

/** Keeps one cached feed's part of a load going until the returned function is called. */
function follow({ cache, connection, refresh, request, now }, feed, rangeAt, report) {
  let controller = null;
  /** The passes so far, resolving to the error that ended the last. */
  let passes = null;
  let busy = false;

  async function send({ span }, signal, onWait) {
    try {
      throwIfAborted(signal);
      if (!span) return (await refresh.run([feed.id], NEEDED))[0]?.error;
      const range = { fromMs: span[0], toMs: span[1] - 1 };
      const askedAtMs = now();
      const rows = await request(feed, range, { signal, onWait });
      return await cache.put(feed.id, { rows, range, askedAtMs }, signal);
    } catch (error) {
      throwIfAborted(signal);
      return toFailure(error);
    }
  }

  /** Fetches what the range, as it stood at `atMs`, needs. */
  async function pass(signal, atMs, options) {
    const set = fields => signal.aborted || report(fields);
    let error = null;
    try {
      throwIfAborted(signal);
      busy = true;
      const range = rangeAt(atMs);
      await cache.read(feed.id, range);
      const needed = spansNeeded(feed, cache.chunksOf(feed.id), range, now(), options);
      if (needed.length > 0 && connection.store.getState().signal) {
        set(STARTING);
        const sendOne = each => send(each, signal, waiting => set({ waiting }));
        error = await drainQueue(feed, planRequests(feed, needed, now()), sendOne, signal);
      }
    } catch (thrown) {
      if (!signal.aborted) error = toFailure(thrown);
    }
    if (!signal.aborted) busy = false;
    set({ loading: false, error: error?.message ?? null, waiting: null });
    return error;
  }

  function restart(atMs, options) {
    controller?.abort();
    controller = new AbortController();
    report(STARTING);
    passes = pass(controller.signal, atMs, options);
  }

  /** A load that has failed waits for a success that comes after that, and sits out a 429. */
  function resume(atMs) {
    const { signal } = controller;
    const wasBusy = busy;
    passes = passes.then(error =>
      error && (wasBusy || isLimited(error, now())) ? error : pass(signal, atMs),
    );
  }

  const unsubscribes = [
    connection.store.subscribe((state, before) => state.signal !== before.signal && restart(now())),
    refresh.store.subscribe((state, before) => {
      const { ended } = state.feeds[feed.id];
      if (ended === before.feeds[feed.id].ended) return;
      const { atMs, cause, succeeded } = ended;
      if (cause.byUser)
        restart(atMs, { askedSinceMs: atMs, redoFromMs: cause.redo ? atMs - REDO_MS : undefined });
      else if (succeeded) resume(atMs);
    }),
  ];
  restart(now());

  return () => {
    for (const unsubscribe of unsubscribes) unsubscribe();
    controller.abort();
  };
}

/**
 * One screen's hold on a range, `rangeAt(nowMs)`. While started it reads the range from storage, fetches what that
 * lacks, and looks again after each of the feed's refreshes. `store` holds its own `{loading, error, waiting}`.
 */
export function createLoad(services, feedId, rangeAt) {
  const store = createStore(() => STARTING);
  return {
    store,

    /** Returns the function that stops it. */
    start() {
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
    },
  };
}
