import { useCallback, useEffect, useLayoutEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { summarise } from '../utils/statistics';
import { CLOCK_SLACK_MS, MINUTE_MS } from '../utils/time';
import { rowsIn, seriesOf } from './cache/chunks';
import { unloadedSpans } from './cache/needs';
import { shownChunks } from './cache/partners';
import { FEEDS } from './feeds';
import { useCache, useNow, useServices } from './hooks';

/** About a pixel of the 24 h chart. */
const ROLL_MS = 5 * MINUTE_MS;

/** Where the feed's ranges end. It moves on when data arrives and every five minutes, never on a clock tick. */
export function useRangeEnd(feedId) {
  const { clock } = useServices();
  const [openedMs] = useState(clock.now);
  const rolledMs = useNow(ROLL_MS);
  const { lastSuccessMs, latest } = useCache(state => state.status[feedId]);
  // Anything further ahead is from before the clock moved back.
  return [openedMs, lastSuccessMs, latest?.timeMs]
    .filter(timeMs => timeMs < rolledMs + ROLL_MS + CLOCK_SLACK_MS)
    .reduce((last, timeMs) => Math.max(last, timeMs), rolledMs);
}

/** The same object while its ends stay the same, so that nothing is worked out from it again. */
export const useSteadyRange = ({ fromMs, toMs }) => useMemo(() => ({ fromMs, toMs }), [fromMs, toMs]);

export function useRollingRange(feedId, lengthMs) {
  const toMs = useRangeEnd(feedId);
  return useSteadyRange({ fromMs: toMs - lengthMs, toMs });
}

/** Only the range's chunks, so that history landing for another screen redraws nothing here. */
export const useChunks = (feedId, range) =>
  useCache(useShallow(state => shownChunks(FEEDS[feedId], state.chunks, range)));

function useSeries(feedId, column, range) {
  const chunks = useChunks(feedId, range);
  return useMemo(() => seriesOf(FEEDS[feedId], chunks, range, column), [feedId, chunks, range, column]);
}

export function useRows(feedId, range) {
  const chunks = useChunks(feedId, range);
  return useMemo(() => rowsIn(FEEDS[feedId], chunks, range), [feedId, chunks, range]);
}

/** The spans of the range that are not loaded. */
export function useUnloaded(feedId, range) {
  const chunks = useChunks(feedId, range);
  const nowMs = useRangeEnd(feedId);
  return useMemo(() => unloadedSpans(FEEDS[feedId], chunks, range, nowMs), [feedId, chunks, range, nowMs]);
}

/** One column over a range: its series, its statistics and what is not loaded. */
export function useReadings(feedId, column, range) {
  const series = useSeries(feedId, column, range);
  const summary = useMemo(() => summarise(series, range), [series, range]);
  return { feedId, range, series, summary, unloaded: useUnloaded(feedId, range) };
}

/** Reads a range from storage, with no request. */
export function useStoredRange(feedId, range) {
  const { cache } = useServices();
  useEffect(() => {
    cache.read(feedId, range);
  }, [cache, feedId, range]);
}

/** Keeps `rangeAt(nowMs)` loaded while the screen is `focused`, and returns that load's `{loading, error, waiting}`. */
export function useLoad(feedId, rangeAt, focused) {
  const { createLoad } = useServices();
  const load = useMemo(() => createLoad(feedId, rangeAt), [createLoad, feedId, rangeAt]);
  useLayoutEffect(() => (focused ? load.start() : undefined), [load, focused]);
  return useStore(
    load.store,
    useShallow(state => state),
  );
}

export function useFixedLoad(feedId, { fromMs, toMs }, focused) {
  const rangeAt = useCallback(() => ({ fromMs, toMs }), [fromMs, toMs]);
  return useLoad(feedId, rangeAt, focused);
}

/** The range on screen can be up to one roll behind the clock. */
export const rollingRangeAt = lengthMs => nowMs => ({ fromMs: nowMs - lengthMs - ROLL_MS, toMs: nowMs });

export function useRollingLoad(feedId, lengthMs, focused) {
  const rangeAt = useMemo(() => rollingRangeAt(lengthMs), [lengthMs]);
  return useLoad(feedId, rangeAt, focused);
}
