import { NEVER_ABORTED, sleep, throwIfAborted, untilAborted } from '../utils/cancel';
import { parseJson } from '../utils/json';
import { createSharing } from '../utils/sharing';
import { FeedError, httpError, malformedError, networkError, TIMEOUT_MS, timeoutError } from './FeedError';
import { retryAtMs, sentWithin } from './replyTimes';

export const USER_AGENT = 'GridTrace/1.2';
const MAX_REPLY_BYTES = 10_000_000;

/** Both platforms keep an HTTP cache, which would otherwise answer a refresh. */
const HEADERS = { Accept: 'application/json', 'Cache-Control': 'no-cache', 'User-Agent': USER_AGENT };

function refuseIfTooLarge(provider, size) {
  if (size > MAX_REPLY_BYTES) throw new FeedError('tooLarge', `${provider} sent a reply larger than 10 MB.`);
}

/**
 * Returns `(provider, url, {body?, signal?}) => {provider, json, sent}`. A body makes it a POST.
 * Identical requests in flight share a reply.
 */
export function createHttp({ fetch, now }) {
  const share = createSharing();

  async function send(provider, url, body, signal) {
    throwIfAborted(signal);
    const transfer = new AbortController();
    let replied = false;
    const lost = () => Promise.reject(networkError(provider, replied));

    async function read() {
      const response = await fetch(url, {
        method: body ? 'POST' : 'GET',
        headers: body ? { ...HEADERS, 'Content-Type': 'application/json' } : HEADERS,
        body,
        credentials: 'omit',
        signal: transfer.signal,
      }).catch(lost);
      const { ok, status, headers } = response;
      replied = true;
      if (!ok) throw httpError(provider, status, status === 429 ? retryAtMs(headers, now()) : null);
      refuseIfTooLarge(provider, Number(headers.get('content-length')));
      const text = await response.text().catch(lost);
      refuseIfTooLarge(provider, text.length);
      const json = parseJson(text);
      if (json === undefined) throw malformedError(provider, 'a reply that is cut off or is not data');
      return { provider, json, sent: sentWithin(headers) };
    }

    const deadline = sleep(TIMEOUT_MS, transfer.signal).then(() => {
      throw timeoutError(provider, replied);
    });
    try {
      return await untilAborted(Promise.race([read(), deadline]), signal);
    } finally {
      transfer.abort();
    }
  }

  return (provider, url, { body, signal = NEVER_ABORTED }) =>
    share(url + (body ?? ''), signal, () => send(provider, url, body, signal));
}
