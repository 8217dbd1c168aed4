import { sleep } from '../utils/cancel';
import { clipSpans, lengthMs, mergeSpans, splitSpan } from '../utils/spans';
import { ceilTo, SECOND_MS } from '../utils/time';
import { reachFromMs } from './feeds';

// A load's request is `{kind, span}`. Its kind is 'history', or 'refresh' where the feed's refresh is to cover the span.

const REQUESTS_AT_ONCE = 2;
const FAILURES_IN_A_ROW = 3;
const PAUSE_MS = 2 * SECOND_MS;
/** Stretches this many slots apart are one request: the slots between cost less than another would. */
const JOIN_SLOTS = 12;
/** Where that leaves more stretches than this, as on a day of short gaps, those this far apart are joined too. */
const MANY = { stretches: 25, joinSlots: 240 };
/** A timeout cuts requests to a quarter, down to this share of the feed's largest. */
const SMALLEST_SHARE = 1 / 16;

const toHistory = (span, maxMs) => splitSpan(span, maxMs).map(piece => ({ kind: 'history', span: piece }));

const overlap = (span, other) => clipSpans([span], other).length > 0;

/** The spans that have failed, the longest ago first, now that `span` has. */
export const withFailed = (failed, span) => [...failed.filter(other => !overlap(span, other)), span];

/** Newest first, but whatever has `failed` goes last. Whatever the feed's refresh can reach is left to it. */
export function planRequests(feed, spans, failed, nowMs) {
  const reachMs = feed.spot ? Infinity : ceilTo(reachFromMs(feed, nowMs), feed.stepMs);
  const recent = mergeSpans(clipSpans(spans, [reachMs, Infinity]), Infinity);
  const older = mergeSpans(clipSpans(spans, [0, reachMs]), JOIN_SLOTS * feed.stepMs);
  const history = older.length > MANY.stretches ? mergeSpans(older, MANY.joinSlots * feed.stepMs) : older;
  const place = ({ span }) => failed.findLastIndex(other => overlap(span, other));
  return [
    ...recent.map(span => ({ kind: 'refresh', span })),
    ...history.flatMap(span => toHistory(span, feed.requestMs)),
  ].sort((a, b) => place(a) - place(b) || b.span[0] - a.span[0]);
}

const isRefusal = ({ kind, status }) => (status >= 400 && status < 500) || ['tooLarge', 'bug'].includes(kind);

/**
 * Works through the requests, where `send(request)` resolves to its error, if any. One that fails goes to the back,
 * so that it holds up no other. Resolves to the error that ended the load, or null.
 */
export async function drainQueue(feed, requests, send, signal) {
  const smallestMs = ceilTo(feed.requestMs * SMALLEST_SHARE, feed.stepMs);
  let queue = [...requests];
  let failures = 0;
  let ending = null;

  function shrink(request) {
    const maxMs = Math.max(smallestMs, ceilTo(lengthMs(request.span) / 4, feed.stepMs));
    queue = [request, ...queue].flatMap(each =>
      each.kind === 'history' ? toHistory(each.span, maxMs) : each,
    );
  }

  async function work() {
    while (queue.length > 0 && !ending) {
      const request = queue.shift();
      if (request.isRetry) await sleep(PAUSE_MS, signal);
      const error = await send(request);
      if (!error) failures = 0;
      else if (error.kind === 'timeout' && request.kind === 'history' && lengthMs(request.span) > smallestMs)
        shrink(request);
      else if (isRefusal(error) || ++failures >= FAILURES_IN_A_ROW) ending ??= error;
      else queue.push({ ...request, isRetry: true });
    }
  }

  await Promise.all(Array.from({ length: REQUESTS_AT_ONCE }, work));
  return ending;
}
