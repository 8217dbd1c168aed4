import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import { isStale } from '../utils/freshness';
import { floorTo, HOUR_MS } from '../utils/time';
import { FEEDS } from './feeds';

export const ServicesContext = createContext(null);

export const useServices = () => useContext(ServicesContext);

const storeHook = name =>
  function useSlice(selector) {
    return useStore(useServices()[name].store, selector);
  };

export const useCache = storeHook('cache');
export const useClock = storeHook('clock');
export const useRefresh = storeHook('refresh');
export const useSettings = storeHook('settings');
export const useSnapshots = storeHook('snapshots');
export const useToast = storeHook('toast');

export const useOffline = () => useStore(useServices().connection.store, state => state.offline);

/** The time, rounded down so that the component draws again only once each `stepMs`. */
export const useNow = stepMs => useClock(state => floorTo(state.nowMs, stepMs));

/** A time within today, for deciding whether a label needs its date. UK days begin on the hour. */
export const useToday = () => useNow(HOUR_MS);

/** Why a feed's refresh is failing, or null. Offline is one banner, so it hides the feed's own error. */
export function useFeedError(feedId) {
  const lastError = useCache(state => state.status[feedId].lastError);
  const fault = useRefresh(state => state.feeds[feedId].fault);
  return useOffline() ? null : (fault ?? lastError);
}

/** The time of a feed's newest row, or null. */
export const useNewestMs = feedId => useCache(state => state.status[feedId].latest?.timeMs ?? null);

export function useStale(feedId) {
  const newestMs = useNewestMs(feedId);
  return useClock(state => newestMs !== null && isStale(FEEDS[feedId], newestMs, state.nowMs));
}

export const useLoading = feedId => useRefresh(({ feeds }) => feeds[feedId].loading);

/** A feed's newest row and how far to trust it. `loading` is only for want of a current row, so a top-up redraws little. */
export function useFeed(feedId) {
  const { latest, lastSuccessMs } = useCache(state => state.status[feedId]);
  const stale = useStale(feedId);
  const loading = useRefresh(({ feeds }) => (latest === null || stale) && feeds[feedId].loading);
  const waiting = useRefresh(({ feeds }) => feeds[FEEDS[feedId].partnerId ?? feedId].waiting);
  const offline = useOffline();
  const error = useFeedError(feedId);
  return { latest, lastSuccessMs, error, offline, loading, waiting, stale, muted: stale || error !== null };
}
