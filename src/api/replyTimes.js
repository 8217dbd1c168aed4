import { parseDate } from '../utils/isoTime';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../utils/time';

const HTTP_DATE = /^\w{3}, (\d\d) (\w{3}) (\d{4}) (\d\d):(\d\d):(\d\d) GMT$/;
const DEFAULT_RETRY_MS = 15 * MINUTE_MS;
export const MAX_RETRY_MS = DAY_MS;

function parseHttpDate(text) {
  const parts = HTTP_DATE.exec(text ?? '');
  if (!parts) return NaN;
  const [, day, month, year, hours, minutes, seconds] = parts;
  return parseDate(`${day}-${month}-${year}`) + hours * HOUR_MS + minutes * MINUTE_MS + seconds * SECOND_MS;
}

const parseSecondsAsMs = text => (/^\d+$/.test(text ?? '') ? text * SECOND_MS : NaN);

/** The range in which a reply was sent, from its `Date` to that plus its `Age`, or null if it does not say. */
export function sentWithin(headers) {
  const fromMs = parseHttpDate(headers.get('date'));
  return Number.isNaN(fromMs) ? null : { fromMs, toMs: fromMs + (parseSecondsAsMs(headers.get('age')) || 0) };
}

/**
 * When a 429 allows the next request. `Retry-After` is seconds or a date. It runs from the reply's own time where
 * that is given, since the app's may yet be corrected.
 */
export function retryAtMs(headers, nowMs) {
  const text = headers.get('retry-after');
  const sentMs = sentWithin(headers)?.toMs ?? nowMs;
  const waitMs =
    [parseSecondsAsMs(text), parseHttpDate(text) - sentMs].find(ms => ms >= 0) ?? DEFAULT_RETRY_MS;
  return sentMs + Math.min(waitMs, MAX_RETRY_MS);
}
