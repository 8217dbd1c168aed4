import { useMemo } from 'react';
import { nearest } from '../utils/nearest';
import { floorTo, HALF_HOUR_MS } from '../utils/time';
import { rowsIn } from './cache/chunks';
import { unansweredSpans } from './cache/needs';
import { FEEDS } from './feeds';
import { useNewestMs } from './hooks';
import { useChunks, useFixedLoad, useRangeEnd } from './rangeHooks';

/** The slots that may speak for a moment. */
export function rangeAround({ nearMs, stepMs }, timeMs) {
  const startMs = floorTo(timeMs, stepMs);
  return nearMs > 0 ? { fromMs: timeMs - nearMs, toMs: timeMs + nearMs } : { fromMs: startMs, toMs: startMs };
}

/** With a little more, so that the moment is already there when the next refresh moves it on. */
export const rangeToLoad = ({ fromMs, toMs }) => ({ fromMs, toMs: toMs + HALF_HOUR_MS });

/** The earlier on a tie, or null with none. */
export const nearestRow = (feed, chunks, timeMs) =>
  nearest(rowsIn(feed, chunks, rangeAround(feed, timeMs)), row => Math.abs(row.timeMs - timeMs));

/** A feed's `row` from `agoMs` before its current one, or before now if it has none, and the `load` that fetches it. */
export function useEarlierRow(feedId, agoMs, focused) {
  const feed = FEEDS[feedId];
  const nowMs = useRangeEnd(feedId);
  const timeMs = (useNewestMs(feedId) ?? nowMs) - agoMs;
  const range = useMemo(() => rangeAround(feed, timeMs), [feed, timeMs]);
  const load = useFixedLoad(feedId, rangeToLoad(range), focused);
  const chunks = useChunks(feedId, range);
  const isLoaded = unansweredSpans(feed, chunks, range, nowMs).length === 0;
  return { row: nearestRow(feed, chunks, timeMs), load, isLoaded };
}
