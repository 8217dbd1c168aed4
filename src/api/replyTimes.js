import { parseDate } from '../utils/isoTime';
import { CLOCK_SLACK_MS, DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../utils/time';
import { FeedError, WRONG_CLOCK } from './FeedError';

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

/**
 * When the reply was sent, by the provider's clock if it says. Throws if that shows the phone's clock to be wrong,
 * because requests are built from it. A reply that a cache has held is no evidence.
 */
export function repliedAtMs(headers, nowMs) {
  const datedMs = parseHttpDate(headers.get('date'));
  const cachedForMs = parseSecondsAsMs(headers.get('age'));
  if (Number.isNaN(datedMs)) return nowMs;
  if (cachedForMs > 0) return datedMs + cachedForMs;
  if (Math.abs(datedMs - nowMs) > CLOCK_SLACK_MS) throw new FeedError('clock', WRONG_CLOCK);
  return datedMs;
}

/** When a 429 allows the next request. `Retry-After` is seconds or a date. */
export function retryAtMs(headers, nowMs) {
  const text = headers.get('retry-after');
  const waitMs =
    [parseSecondsAsMs(text), parseHttpDate(text) - nowMs].find(ms => ms >= 0) ?? DEFAULT_RETRY_MS;
  return nowMs + Math.min(waitMs, MAX_RETRY_MS);
}
