import { createLifelikeGrid } from '../src/api/standIn/lifelikeGrid';
import { providerReply } from './providerReplies';

export const NEVER = new Promise(() => {});

/**
 * A `fetch` that answers as the providers do, and logs `requests`. `alter(reply)` may be async, and may change
 * `json` or set `status`, `text`, `headers`, `unreachable` or `stallsInBody`. `skewMs` puts the providers' clock ahead,
 * and `bytesPerSecond` is a link that every download shares.
 *
 * As on a phone, it resolves only once the whole body is in. With `headersFirst` it behaves as a browser's.
 */
export function createFakeProviders({
  now = () => Date.now(),
  grid = createLifelikeGrid(),
  headersFirst = false,
} = {}) {
  let downloads = 0;

  async function download(text, { stallsInBody }, signal) {
    if (stallsInBody) await NEVER;
    downloads++;
    let left = text.length;
    while (providers.bytesPerSecond < Infinity && left > 0 && !signal.aborted) {
      await new Promise(resolve => setTimeout(resolve, 100));
      left -= providers.bytesPerSecond / 10 / downloads;
    }
    downloads--;
    return text;
  }

  const providers = {
    grid: { ...grid },
    requests: [],
    skewMs: 0,
    bytesPerSecond: Infinity,
    alter: () => {},
    /** Applies `change` (fields, or a function of the reply) to one route, or to all with '*'. */
    on(route, change) {
      providers.alter = reply => {
        if (route !== '*' && reply.route !== route) return undefined;
        return typeof change === 'function' ? change(reply) : void Object.assign(reply, change);
      };
    },
    heal: () => providers.on('*', {}),
    bytesSince: count => providers.requests.slice(count).reduce((sum, { bytes }) => sum + bytes, 0),
    to: route => providers.requests.filter(request => request.route === route),

    async fetch(url, options) {
      const nowMs = now() + providers.skewMs;
      const reply = {
        url,
        status: 200,
        headers: { date: new Date(nowMs).toUTCString() },
        ...providerReply(url, options.body, providers.grid, nowMs),
      };
      const request = { route: reply.route, url, options, bytes: 0 };
      providers.requests.push(request);
      await providers.alter(reply);
      if (reply.unreachable) throw new TypeError('Network request failed');
      const text = reply.text ?? JSON.stringify(reply.json);
      request.bytes = text.length;
      const body = download(text, reply, options.signal);
      if (!headersFirst) await body;
      return {
        ok: reply.status < 300,
        status: reply.status,
        headers: { get: name => reply.headers[name] ?? null },
        text: () => body,
      };
    },
  };
  return providers;
}

/** Holds each reply on a route until its `release()` is called. Returns the list of those held. */
export function holdReplies(providers, route) {
  const held = [];
  providers.on(route, reply => new Promise(release => held.push({ reply, release })));
  return held;
}
