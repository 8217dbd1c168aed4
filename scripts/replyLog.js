import { sentWithin } from '../src/api/replyTimes';
import { IGNORED_MS } from '../src/utils/clockCheck';
import { formatNumber } from '../src/utils/formatNumber';
import { SECOND_MS } from '../src/utils/time';

const HEADERS = ['Date', 'Age', 'Cache-Control', 'Content-Encoding'];

/** A `fetch` that notes each of its `replies` as `{name, status, headers, bytes, receivedMs}`. */
export function logReplies(fetch, now) {
  const replies = [];
  async function loggingFetch(url, options) {
    const response = await fetch(url, options);
    const { ok, status, headers } = response;
    const text = await response.text();
    const { host, pathname } = new URL(url);
    const name = host + pathname.replace(/\/\d{4}-.*/, '');
    replies.push({ name, status, headers, bytes: Buffer.byteLength(text), receivedMs: now() });
    return { ok, status, headers, text: async () => text };
  }
  return { replies, fetch: loggingFetch };
}

export function describeReply({ name, status, headers, bytes }) {
  const sentBytes = headers.get('content-encoding') && headers.get('content-length');
  return [
    `${name}: HTTP ${status}, ${formatNumber(bytes)} bytes${sentBytes ? ` (${formatNumber(Number(sentBytes))} as sent)` : ''}`,
    `  ${HEADERS.map(header => `${header}: ${headers.get(header.toLowerCase()) ?? 'none'}`).join(' | ')}`,
  ];
}

/** What the app assumes of every reply, each as `[assumption, reply => how it is contradicted, if it is]`. */
const ASSUMPTIONS = [
  [
    'a reply has a Date to keep time by',
    ({ headers }) => !sentWithin(headers) && 'it has none that can be read',
  ],
  [
    'Date and Age give the true time',
    ({ headers, receivedMs }) => {
      const sent = sentWithin(headers);
      const offMs = sent && Math.max(sent.fromMs - receivedMs, receivedMs - sent.toMs);
      return offMs >= IGNORED_MS && `they are ${Math.round(offMs / SECOND_MS)} s from this computer’s clock`;
    },
  ],
  [
    'a request marked no-cache gets a fresh reply',
    ({ headers }) => headers.get('age') > 0 && `a cache held it for ${headers.get('age')} s`,
  ],
  [
    'replies are not compressed, so cost what the manual says',
    ({ headers }) =>
      !['identity', null].includes(headers.get('content-encoding')) &&
      `it came as ${headers.get('content-encoding')}`,
  ],
];

/** Each as `[subject, assumption, how]`. */
export const contradictionsOf = reply =>
  ASSUMPTIONS.map(([assumption, check]) => [reply.name, assumption, check(reply)]).filter(([, , how]) => how);
