import { slotSpan, subtractSpans } from '../../utils/spans';
import { floorTo, isWithin, MINUTE_MS } from '../../utils/time';
import { pagesIn } from './pages';

/** The time since the last request is the next refresh's to fill, up to the slowest auto-refresh. */
const BETWEEN_REFRESHES_MS = 35 * MINUTE_MS;

/** The spans of a range that are not fetched for good. */
export const unsettledSpans = (feed, pages, range) =>
  subtractSpans(
    [slotSpan(range, feed.stepMs)],
    pagesIn(feed, pages, range).flatMap(page => page.fetched),
  );

/** The spans of a range ending now that have not been asked for. A gap at the source is not missing. */
export function missingSpans(feed, pages, { askedToMs, tail }, range) {
  const toMs = isWithin(BETWEEN_REFRESHES_MS, askedToMs, range.toMs) ? askedToMs : range.toMs;
  return subtractSpans(unsettledSpans(feed, pages, { fromMs: range.fromMs, toMs }), tail);
}

/** Groups spans into one span for each request, newest first. */
export function planRequests(feed, spans) {
  const requests = new Map();
  for (const [fromMs, toMs] of spans) {
    for (let startMs = floorTo(fromMs, feed.requestMs); startMs < toMs; startMs += feed.requestMs) {
      const firstMs = requests.get(startMs)?.[0] ?? Math.max(fromMs, startMs);
      requests.set(startMs, [firstMs, Math.min(toMs, startMs + feed.requestMs)]);
    }
  }
  return [...requests.values()].reverse();
}
