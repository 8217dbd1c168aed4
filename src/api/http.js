import { parseJson } from '../utils/json';
import { CLOCK_SLACK_MS, DAY_MS } from '../utils/time';
import { FeedError, httpError, malformedError, networkError, TIMEOUT_MS, timeoutError } from './FeedError';
import { createSharing } from './sharing';

export const USER_AGENT = 'GridTrace/1.0';
const MAX_REPLY_BYTES = 10_000_000;
const HTTP_DATE = /^\w{3}, (\d\d) (\w{3}) (\d{4}) (\d\d):(\d\d):(\d\d) GMT$/;
const MONTHS = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');

function refuseIfTooLarge(provider, size) {
  if (size > MAX_REPLY_BYTES) throw new FeedError('tooLarge', `${provider} sent a reply larger than 10 MB.`);
}

/**
 * Requests are built from the phone's clock, so a slow one would fetch old data and show it as current.
 * A fast clock only makes data look old, and a cached reply looks the same, so it gets far more room.
 */
function refuseIfClockWrong(dateHeader, nowMs) {
  const parts = HTTP_DATE.exec(dateHeader ?? '');
  if (!parts) return;
  const [, day, month, year, hours, minutes, seconds] = parts;
  const slowByMs = Date.UTC(year, MONTHS.indexOf(month), day, hours, minutes, seconds) - nowMs;
  if (slowByMs > CLOCK_SLACK_MS || slowByMs < -DAY_MS) {
    throw new FeedError('clock', 'This phone’s clock is wrong. Set its date and time automatically.');
  }
}

/** Returns `(provider, url, body?) => parsed JSON`. A body makes it a POST. Identical requests in flight share a reply. */
export function createHttp({ fetch, now }) {
  const share = createSharing();

  async function send(provider, url, body) {
    const controller = new AbortController();
    let replied = false;
    let timer;
    const deadline = new Promise((_, reject) => {
      timer = setTimeout(() => reject(timeoutError(provider, replied)), TIMEOUT_MS);
    });
    const read = async () => {
      const response = await fetch(url, {
        method: body ? 'POST' : 'GET',
        headers: {
          Accept: 'application/json',
          'User-Agent': USER_AGENT,
          ...(body && { 'Content-Type': 'application/json' }),
        },
        body,
        credentials: 'omit',
        signal: controller.signal,
      });
      replied = true;
      if (!response.ok) throw httpError(provider, response.status);
      refuseIfClockWrong(response.headers.get('date'), now());
      refuseIfTooLarge(provider, Number(response.headers.get('content-length')));
      return response.text();
    };
    try {
      const text = await Promise.race([read(), deadline]);
      refuseIfTooLarge(provider, text.length);
      const json = parseJson(text);
      if (json === undefined) throw malformedError(provider, 'a reply that is cut off or is not data');
      return json;
    } catch (error) {
      controller.abort();
      throw error instanceof FeedError ? error : networkError(provider, replied);
    } finally {
      clearTimeout(timer);
    }
  }

  return (provider, url, body) => share(url + (body ?? ''), () => send(provider, url, body));
}
