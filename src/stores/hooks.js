import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { isStale } from '../utils/freshness';
import { floorTo, HOUR_MS } from '../utils/time';

export const ServicesContext = createContext(null);

export const useServices = () => useContext(ServicesContext);

const storeHook = name =>
  function useSlice(selector) {
    return useStore(useServices()[name].store, selector);
  };

export const useCache = storeHook('cache');
export const useClock = storeHook('clock');
export const useHistory = storeHook('history');
export const useRefresh = storeHook('refresh');
export const useSettings = storeHook('settings');
export const useSnapshots = storeHook('snapshots');
export const useToast = storeHook('toast');

/** The time, rounded down so that the component draws again only once each `stepMs`. */
export const useNow = stepMs => useClock(state => floorTo(state.nowMs, stepMs));

/** A time within today, for deciding whether a label needs its date. UK days begin on the hour. */
export const useToday = () => useNow(HOUR_MS);

/** A feed's newest row and how far to trust it. Offline is one banner, so it hides the feed's own error. */
export function useFeed(feedId) {
  const [latest, lastSuccessMs, lastError] = useCache(
    useShallow(({ status: { [feedId]: feed } }) => [feed.latest, feed.lastSuccessMs, feed.lastError]),
  );
  const offline = useRefresh(state => state.offline);
  const loading = useRefresh(state => state.loadingIds.includes(feedId));
  const stale = useClock(state => latest !== null && isStale(feedId, latest.timeMs, state.nowMs));
  const error = offline ? null : lastError;
  return { latest, lastSuccessMs, error, offline, loading, stale, muted: stale || error !== null };
}
