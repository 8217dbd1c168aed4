import { throwIfAborted } from '../utils/cancel';
import { MINUTE_MS } from '../utils/time';
import { isForecastOverActual } from './cache/chunks';
import { spansNeeded } from './cache/needs';
import { joinRows } from './cache/partners';
import { refreshReachMs } from './feeds';

/** The headline after a reply: its newest row that lacks nothing, else its newest, unless a newer one is held. */
function nextLatest(feed, latest, rows, nowMs) {
  const row = rows.findLast(({ values }) => !feed.shortfall(values)) ?? rows[rows.length - 1];
  if (!row) return latest;
  // One from the future would otherwise pin the headline.
  if (!latest || row.timeMs > latest.timeMs || latest.timeMs > Math.max(row.timeMs, nowMs + MINUTE_MS))
    return row;
  if (row.timeMs < latest.timeMs || isForecastOverActual(row.values, latest.values.estimated)) return latest;
  return { timeMs: row.timeMs, values: { ...latest.values, ...row.values } };
}

/** One feed's refresh: the only request that reaches now, and so the only one that moves the headline. */
export function createFetchNewest({ cache, request }) {
  async function firstNeededMs(feed, nowMs) {
    const recentFromMs = nowMs - feed.recentMs;
    const range = { fromMs: refreshReachMs(feed, nowMs), toMs: recentFromMs };
    if (range.fromMs === recentFromMs) return recentFromMs;
    await cache.read(feed.id, range);
    const [span] = spansNeeded(feed, cache.chunksOf(feed.id), range, nowMs);
    const { latest, lastSuccessMs } = cache.statusOf(feed.id);
    // However recently they were asked for: what a late source has yet to publish, and what had yet to settle.
    const lateMs = Math.max(range.fromMs, latest?.timeMs ?? Infinity);
    const unsettledMs = lastSuccessMs >= range.fromMs ? lastSuccessMs - feed.settleMs : Infinity;
    return Math.min(recentFromMs, span?.[0] ?? Infinity, lateMs, unsettledMs);
  }

  /** What the partner already holds serves if its refresh has failed, or is waiting its turn. */
  async function complete(feed, rows, range, partner) {
    const join = () => joinRows(feed, rows, cache.chunksOf(feed.partnerId));
    const holdsNewest = () => join().pop()?.timeMs === rows[rows.length - 1]?.timeMs;
    await cache.read(feed.partnerId, range);
    if (partner.isWaiting() && holdsNewest()) return join();
    const { error } = await partner.outcome;
    if (error && !holdsNewest()) throw error;
    return join();
  }

  /** `whole` asks for all that a refresh can reach. `partner` is the partner's refresh, `{outcome, isWaiting}`. */
  return async (feed, { nowMs, whole, partner, signal, onWait }) => {
    const fetchRows = range => request(feed, range, { spot: feed.spot, signal, onWait });
    const fromMs = whole ? refreshReachMs(feed, nowMs) : await firstNeededMs(feed, nowMs);
    let range = { fromMs, toMs: nowMs + feed.aheadMs };
    let rows = await fetchRows(range);

    const widenedFromMs = Math.max(nowMs - feed.widenedMs, cache.statusOf(feed.id).latest?.timeMs ?? 0);
    if (rows.length === 0 && widenedFromMs < fromMs) {
      range = { ...range, fromMs: widenedFromMs };
      rows = await fetchRows(range);
    }

    const shown = partner ? await complete(feed, rows, range, partner) : rows;
    throwIfAborted(signal);
    const status = {
      latest: nextLatest(feed, cache.statusOf(feed.id).latest, shown, nowMs),
      lastSuccessMs: nowMs,
      lastError: null,
      retryAtMs: null,
    };
    if (feed.spot) cache.setStatus(feed.id, status);
    else await cache.put(feed.id, { rows, range, askedAtMs: nowMs, status }, signal);
  };
}
