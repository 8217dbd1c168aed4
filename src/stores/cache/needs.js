import { clipSpans, mergeSpans, slotSpan, subtractSpans } from '../../utils/spans';
import { MINUTE_MS } from '../../utils/time';
import { chunksIn, emptySpans } from './chunks';

// A slot is empty, provisional or final. What a range needs follows from that alone: having asked only delays it.

export const ASK_AGAIN_MS = 15 * MINUTE_MS;

const noted = (feed, chunks, range, field) => chunksIn(feed, chunks, range).flatMap(chunk => chunk[field]);

/** The slots of a range that the source could have published by `nowMs`. */
export const dueSpan = (feed, { fromMs, toMs }, nowMs) =>
  slotSpan({ fromMs, toMs: Math.min(toMs, nowMs - feed.lagMs) }, feed.stepMs);

/** The spans of a range that are due, and empty or provisional. */
export const notFinal = (feed, chunks, range, nowMs) =>
  subtractSpans([dueSpan(feed, range, nowMs)], mergeSpans(noted(feed, chunks, range, 'final')));

/**
 * The spans of a range to ask for: those that are not final, or start from `redoFromMs`, unless they have been
 * answered for since `askedSinceMs`.
 */
export function spansNeeded(feed, chunks, range, nowMs, options = {}) {
  const { askedSinceMs = nowMs - ASK_AGAIN_MS + 1, redoFromMs = Infinity } = options;
  const redone = dueSpan(feed, { ...range, fromMs: Math.max(range.fromMs, redoFromMs) }, nowMs);
  const asks = noted(feed, chunks, range, 'asks').filter(
    ([, , atMs]) => atMs >= askedSinceMs && atMs <= nowMs,
  );
  return subtractSpans(mergeSpans([...notFinal(feed, chunks, range, nowMs), redone]), mergeSpans(asks));
}

/** The spans of a range that are empty because the source has never answered for them, as against its gaps. */
export function unansweredSpans(feed, chunks, range, nowMs) {
  const answered = mergeSpans(noted(feed, chunks, range, 'fetched'));
  return clipSpans(subtractSpans(emptySpans(feed, chunks, range), answered), dueSpan(feed, range, nowMs));
}

/** The same for a range that rolls, where the time since the last refresh counts only once it would make a value stale. */
export const unloadedSpans = (feed, chunks, range, nowMs) =>
  unansweredSpans(feed, chunks, range, nowMs).filter(([startMs]) => nowMs - startMs > feed.freshMs);
