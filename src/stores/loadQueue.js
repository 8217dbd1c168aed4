import { sleep } from '../utils/cancel';
import { lengthMs, mergeSpans, splitSpan } from '../utils/spans';
import { ceilTo, SECOND_MS } from '../utils/time';
import { refreshReachMs } from './feeds';

// A load's requests are `{span}` for history, and `{}` for the feed's refresh.

const REQUESTS_AT_ONCE = 2;
const FAILURES_IN_A_ROW = 3;
const PAUSE_MS = 2 * SECOND_MS;
/** Stretches this many slots apart are one request: the slots between cost less than another would. */
const JOIN_SLOTS = 12;
/** A timeout cuts requests to a quarter, down to this share of the feed's largest. */
const SMALLEST_SHARE = 1 / 16;

const toRequests = (span, maxMs) => splitSpan(span, maxMs).map(piece => ({ span: piece }));

/** Newest first. Whatever the feed's refresh can reach is left to it. */
export function planRequests(feed, spans, nowMs) {
  const reachMs = feed.spot ? Infinity : ceilTo(refreshReachMs(feed, nowMs), feed.stepMs);
  const history = mergeSpans(
    spans.map(([fromMs, toMs]) => [fromMs, Math.min(toMs, reachMs)]),
    JOIN_SLOTS * feed.stepMs,
  );
  return [
    ...(spans.some(([, toMs]) => toMs > reachMs) ? [{}] : []),
    ...history.reverse().flatMap(span => toRequests(span, feed.requestMs)),
  ];
}

const isRefusal = ({ kind, status }) =>
  (status >= 400 && status < 500) || ['clock', 'tooLarge', 'bug'].includes(kind);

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
    queue = [request, ...queue].flatMap(each => (each.span ? toRequests(each.span, maxMs) : each));
  }

  async function work() {
    while (queue.length > 0 && !ending) {
      const request = queue.shift();
      if (request.failed) await sleep(PAUSE_MS, signal);
      const error = await send(request);
      if (!error) failures = 0;
      else if (error.kind === 'timeout' && request.span && lengthMs(request.span) > smallestMs)
        shrink(request);
      else if (isRefusal(error) || ++failures >= FAILURES_IN_A_ROW) ending ??= error;
      else queue.push({ ...request, failed: true });
    }
  }

  await Promise.all(Array.from({ length: REQUESTS_AT_ONCE }, work));
  return ending;
}
