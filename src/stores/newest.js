import { throwIfAborted } from '../utils/cancel';
import { CLOCK_SLACK_MS } from '../utils/time';
import { isForecastOverActual } from './cache/chunks';
import { notFinal, spansNeeded } from './cache/needs';
import { joinRows } from './cache/partners';
import { reachFromMs, recentFromMs } from './feeds';

/** The headline after a reply: its newest row that lacks nothing, else its newest, unless a newer one is held. */
function nextLatest(feed, held, rows) {
  const row = rows.findLast(({ values }) => !feed.shortfall(values)) ?? rows.at(-1);
  if (!row || !held || row.timeMs > held.timeMs) return row ?? held;
  if (row.timeMs < held.timeMs || isForecastOverActual(row.values, held.values.forecast)) return held;
  return { timeMs: row.timeMs, values: { ...held.values, ...row.values } };
}

/** One feed's refresh: the only request that reaches now, and so the only one that moves the headline. */
export function createFetchNewest({ cache, request }) {
  /** The stretch that runs up to now is asked for every time, so that watching settles it. */
  async function firstNeededMs(feed, nowMs) {
    const recentMs = recentFromMs(feed, nowMs);
    if (feed.reachMs === 0) return recentMs;
    const reach = { fromMs: reachFromMs(feed, nowMs), toMs: nowMs };
    await cache.read(feed.id, reach);
    const slots = [feed, cache.chunksOf(feed.id), reach, nowMs];
    const spans = [...notFinal(...slots).slice(-1), ...spansNeeded(...slots)];
    return spans.reduce((firstMs, [startMs]) => Math.min(firstMs, startMs), recentMs);
  }

  /** What the partner already holds serves if its refresh has failed, or is waiting its turn. */
  async function withPartnerValues(feed, { rows, range }, partner) {
    const join = () => joinRows(feed, rows, cache.chunksOf(feed.partnerId));
    const holdsNewest = () => join().at(-1)?.timeMs === rows.at(-1)?.timeMs;
    await cache.read(feed.partnerId, range);
    if (partner.isWaiting() && holdsNewest()) return join();
    const { error } = await partner.outcome;
    if (error && !holdsNewest()) throw error;
    return join();
  }

  /** The headline that is held, unless the answer shows it to be impossible, or it is from before the clock moved back. */
  function stillHeld(feed, { refusedMs }, nowMs) {
    const { latest } = cache.statusOf(feed.id);
    return latest && !refusedMs.includes(latest.timeMs) && latest.timeMs <= nowMs + CLOCK_SLACK_MS
      ? latest
      : null;
  }

  /** `fullReach` asks for all that a refresh can cover. `partner` is the partner's refresh, `{outcome, isWaiting}`. */
  return async (feed, { nowMs, fullReach, partner, signal, onWait }) => {
    async function askFrom(fromMs) {
      const answer = await request(
        feed,
        { fromMs, toMs: nowMs + feed.aheadMs },
        { spot: feed.spot, signal, onWait },
      );
      return { ...answer, shown: partner ? await withPartnerValues(feed, answer, partner) : answer.rows };
    }

    let answer = await askFrom(fullReach ? reachFromMs(feed, nowMs) : await firstNeededMs(feed, nowMs));
    const widenedMs = Math.max(nowMs - feed.widenedMs, stillHeld(feed, answer, nowMs)?.timeMs ?? 0);
    if (answer.shown.length === 0 && widenedMs < answer.range.fromMs) answer = await askFrom(widenedMs);

    throwIfAborted(signal);
    const status = {
      latest: nextLatest(feed, stillHeld(feed, answer, nowMs), answer.shown),
      lastSuccessMs: nowMs,
      lastError: null,
      retryAtMs: null,
    };
    if (feed.spot) cache.setStatus(feed.id, status);
    else await cache.put(feed.id, answer, { status, signal });
  };
}
