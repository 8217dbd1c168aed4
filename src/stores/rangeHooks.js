import { useCallback, useEffect, useLayoutEffect, useMemo, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { totalMs } from '../utils/spans';
import { CLOCK_SLACK_MS, MINUTE_MS } from '../utils/time';
import { missingSpans } from './cache/coverage';
import { pagesIn, rowsIn, seriesOf } from './cache/pages';
import { FEEDS } from './feeds';
import { useCache, useClock, useHistory, useNow, useRefresh, useServices } from './hooks';

/** About a pixel of the 24 h chart. */
const ROLL_MS = 5 * MINUTE_MS;

/** The last `lengthMs`. It moves on when data arrives and every five minutes, never on a clock tick. */
export function useRollingRange(feedId, lengthMs) {
  const { clock } = useServices();
  const [openedMs] = useState(clock.now);
  const rolledMs = useNow(ROLL_MS);
  const askedToMs = useCache(state => state.status[feedId].askedToMs);
  const newestSlotMs = useCache(state => state.status[feedId].newestSlotMs);
  // A slow clock puts the newest reading a little ahead; anything further is from before the clock was set back.
  const known = [openedMs, askedToMs, newestSlotMs].filter(
    timeMs => timeMs < rolledMs + ROLL_MS + CLOCK_SLACK_MS,
  );
  const toMs = known.reduce((last, timeMs) => Math.max(last, timeMs), rolledMs);
  return useMemo(() => ({ fromMs: toMs - lengthMs, toMs }), [toMs, lengthMs]);
}

/** Only the range's pages, so that history landing for another screen redraws nothing here. */
const usePages = (feedId, range) =>
  useCache(
    useShallow(state =>
      Object.fromEntries(
        pagesIn(FEEDS[feedId], state.pages[feedId], range).map(page => [page.startMs, page]),
      ),
    ),
  );

export function useSeries(feedId, column, range) {
  const pages = usePages(feedId, range);
  return useMemo(() => seriesOf(FEEDS[feedId], pages, range, column), [feedId, pages, range, column]);
}

export function useRows(feedId, range) {
  const pages = usePages(feedId, range);
  return useMemo(() => rowsIn(FEEDS[feedId], pages, range), [feedId, pages, range]);
}

/** Reads a range from storage, with no request. True once that has been tried. */
export function useStoredRange(feedId, range) {
  const { cache } = useServices();
  const [read, setRead] = useState(false);
  useEffect(() => {
    cache.load(feedId, range).then(() => setRead(true));
  }, [cache, feedId, range]);
  return read;
}

/** Keeps the last `lengthMs` loaded while the screen is `focused` and the app in the foreground. */
export function useRangeHistory(feedId, lengthMs, focused) {
  const { cache, clock, history, refresh } = useServices();
  const range = useRollingRange(feedId, lengthMs);
  const active = useClock(state => state.foreground) && focused;
  const offline = useRefresh(state => state.offline);
  const { loading, error } = useHistory(state => state[feedId]);
  const pages = usePages(feedId, range);
  const status = useCache(state => state.status[feedId]);

  const load = useCallback(
    options => history.load(feedId, { fromMs: clock.now() - lengthMs, toMs: clock.now() }, options),
    [history, clock, feedId, lengthMs],
  );

  // Before paint, or the first frame would call the range partly loaded.
  useLayoutEffect(() => {
    if (!active) return undefined;
    load({ cachedOnly: offline });
    // A refresh after a pause leaves a hole behind it. After a failure, only Retry asks again.
    const stopWatching = cache.store.subscribe((state, before) => {
      const job = history.store.getState()[feedId];
      const refreshed = state.status[feedId].lastSuccessMs > before.status[feedId].lastSuccessMs;
      if (refreshed && !job.loading && !job.error) load();
    });
    return () => {
      stopWatching();
      history.stop(feedId);
    };
  }, [active, offline, load, cache, history, feedId]);

  const missingMs = useMemo(
    () => totalMs(missingSpans(FEEDS[feedId], pages, status, range)),
    [feedId, pages, status, range],
  );

  return {
    range,
    loading,
    error,
    offline,
    missingMs,
    retry: () => (offline ? refresh.everything() : load()),
    refetch: () => load({ refetch: true }),
  };
}
