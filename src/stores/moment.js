import { useCallback, useEffect, useMemo, useState } from 'react';
import { toConditions } from '../utils/conditions';
import { floorTo, HALF_HOUR_MS, MINUTE_MS } from '../utils/time';
import { lastUkDates } from '../utils/ukTime';
import { rowsIn } from './cache/pages';
import { FEED_IDS, FEEDS } from './feeds';
import { useCache, useClock, useHistory, useRefresh, useServices } from './hooks';

/** What may speak for a moment: a reading within a minute, that day's gas, or the containing half hour. */
function rangeAround(feedId, timeMs) {
  if (feedId === 'frequency') return { fromMs: timeMs - MINUTE_MS, toMs: timeMs + MINUTE_MS };
  if (feedId === 'gas') return lastUkDates(0, timeMs);
  const startMs = floorTo(timeMs, HALF_HOUR_MS);
  return { fromMs: startMs, toMs: startMs };
}

const conditionsAt = (pages, timeMs) =>
  toConditions(feedId =>
    rowsIn(FEEDS[feedId], pages[feedId], rangeAround(feedId, timeMs)).reduce(
      (best, row) => (best && Math.abs(best.timeMs - timeMs) <= Math.abs(row.timeMs - timeMs) ? best : row),
      null,
    ),
  );

export function useCurrentConditions() {
  const status = useCache(state => state.status);
  return useMemo(() => toConditions(feedId => status[feedId].latest), [status]);
}

/** The conditions `agoMs` back, fetched if they are not cached. The moment moves on with each refresh. */
export function useEarlierConditions(agoMs, focused) {
  const { clock, history, refresh } = useServices();
  const active = useClock(state => state.foreground) && focused;
  const offline = useRefresh(state => state.offline);
  const lastFullMs = useRefresh(state => state.lastFullMs);
  const [shownMs, setShownMs] = useState(clock.now);
  const [wasActive, setWasActive] = useState(active);
  if (active !== wasActive) {
    setWasActive(active);
    if (active) setShownMs(clock.now());
  }
  const timeMs = Math.max(shownMs, lastFullMs) - agoMs;

  const load = useCallback(
    () => FEED_IDS.forEach(id => history.load(id, rangeAround(id, timeMs), { cachedOnly: offline })),
    [history, timeMs, offline],
  );
  useEffect(() => {
    if (active) load();
  }, [active, load]);

  const pages = useCache(state => state.pages);
  return {
    timeMs,
    conditions: useMemo(() => conditionsAt(pages, timeMs), [pages, timeMs]),
    loading: useHistory(jobs => FEED_IDS.some(id => jobs[id].loading)),
    error: useHistory(jobs => FEED_IDS.map(id => jobs[id].error).find(Boolean)),
    retry: offline ? refresh.everything : load,
  };
}
