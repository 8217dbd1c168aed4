import { joinRows } from '../src/stores/cache/partners';
import { blankChunk, chunkStartsIn, withRows } from '../src/stores/cache/chunks';
import { rowValue } from '../src/stores/conditions';
import { FEED_IDS, FEEDS } from '../src/stores/feeds';
import { formatAge } from '../src/utils/formatTime';
import { ageSeconds, isStale } from '../src/utils/freshness';
import { present, toPhrase } from '../src/utils/metricWords';
import { CLOCK_SLACK_MS, HOUR_MS } from '../src/utils/time';

async function recentRows(gridFeed, feed, nowMs) {
  // One call for prices means one UK day: the one that must have a price by now.
  const range =
    feed.id === 'price'
      ? { fromMs: nowMs - HOUR_MS, toMs: nowMs - HOUR_MS }
      : { fromMs: nowMs - feed.recentMs, toMs: nowMs + CLOCK_SLACK_MS };
  const rowsOf = async ({ fetch, toRows, spot }) => toRows(await fetch(gridFeed, range, { spot }));
  if (!feed.partnerId) return rowsOf(feed);
  const partner = FEEDS[feed.partnerId];
  const [rows, partnerRows] = await Promise.all([rowsOf(feed), recentRows(gridFeed, partner, nowMs)]);
  const chunks = chunkStartsIn(partner, range).map(startMs => [
    startMs,
    withRows(partner, blankChunk(partner, startMs), partnerRows),
  ]);
  return joinRows(feed, rows, Object.fromEntries(chunks));
}

async function checkFeed(gridFeed, feed, nowMs) {
  const newest = (await recentRows(gridFeed, feed, nowMs)).at(-1);
  if (!newest) throw new Error('The reply held no recent value.');
  const phrase = toPhrase(present(feed, rowValue(feed, newest).stored, 'MW'));
  const text = `${phrase}, ${formatAge(ageSeconds(newest.timeMs, nowMs))}`;
  if (isStale(feed, newest.timeMs, nowMs)) throw new Error(`${text}, which is stale.`);
  return text;
}

/** Calls each GridFeed method once. Resolves to a line for each, and the exit code. */
export async function feedReport(gridFeed, nowMs) {
  const results = await Promise.allSettled(FEED_IDS.map(id => checkFeed(gridFeed, FEEDS[id], nowMs)));
  return {
    lines: results.map(
      ({ value, reason }, i) =>
        `${reason ? 'FAIL' : 'ok  '}  ${FEED_IDS[i].padEnd(15)}  ${value ?? reason.message}`,
    ),
    exitCode: results.some(result => result.reason) ? 1 : 0,
  };
}
