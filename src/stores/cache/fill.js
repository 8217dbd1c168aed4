import { FEEDS } from '../feeds';
import { blankPage, pageStartsIn, upsertPage } from './pages';
import { newerLatest, recordAsked } from './status';

/** Takes replies into the cache, whatever order they come in. `disown` drops those still on their way. */
export function createFill({ gridFeed, now, load, statusOf, pagesOf, save, prune }) {
  /** Requests in flight, oldest first. */
  const requests = new Set();

  /**
   * Fetches a range and upserts the reply. Resolves to its number of rows, or null if the cache was cleared
   * meanwhile. `refresh` marks the request as the feed's refresh rather than history.
   */
  async function fill(feedId, range, { refresh = false, force = false } = {}) {
    const feed = FEEDS[feedId];
    const spot = refresh && feed.spot;
    const askedAtMs = now();
    const request = { feedId, spot, overtaken: [] };
    requests.add(request);
    try {
      const rows = feed.toRows(await feed.fetch(gridFeed, range, { spot, force }));
      const newestRow = rows[rows.length - 1];
      const touched = {
        fromMs: Math.min(range.fromMs, rows[0]?.timeMs ?? Infinity),
        toMs: Math.max(Math.min(range.toMs, askedAtMs), newestRow?.timeMs ?? 0),
      };
      if (!spot) await load(feedId, touched);
      if (!requests.has(request)) return null;

      for (const earlier of requests) {
        if (earlier === request) break;
        if (newestRow && earlier.feedId === feedId && earlier.spot === spot) {
          earlier.overtaken.push([rows[0].timeMs, newestRow.timeMs + 1]);
        }
      }
      const status = statusOf(feedId);
      const fields = refresh ? { lastSuccessMs: now(), lastError: null } : {};
      if (refresh || !feed.spot)
        fields.latest = newerLatest(status.latest, newestRow, request.overtaken, askedAtMs);
      if (spot) {
        save(feedId, fields);
      } else {
        const asked = recordAsked(feed, status, { range, newestRow, askedAtMs });
        const pages = pagesOf(feedId);
        const changed = pageStartsIn(feed, touched)
          .map(startMs =>
            upsertPage(
              feed,
              pages[startMs] ?? blankPage(feed, startMs),
              rows,
              asked.settled,
              request.overtaken,
            ),
          )
          .filter(page => page !== pages[page.startMs]);
        save(feedId, { ...fields, ...asked.fields }, changed);
      }
      prune();
      return rows.length;
    } finally {
      requests.delete(request);
    }
  }

  return { fill, disown: () => requests.clear() };
}
