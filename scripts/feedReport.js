import { FEED_IDS, FEEDS } from '../src/stores/feeds';
import { METRICS, readMetric, toConditions } from '../src/utils/conditions';
import { formatAge } from '../src/utils/formatTime';
import { ageSeconds, isStale } from '../src/utils/freshness';
import { CLOCK_SLACK_MS, HOUR_MS } from '../src/utils/time';
import { formatQuantity } from '../src/utils/units';

async function checkFeed(gridFeed, feed, nowMs) {
  // One call for prices means one UK day: the one that must have a price by now.
  const range =
    feed.id === 'price'
      ? { fromMs: nowMs - HOUR_MS, toMs: nowMs - HOUR_MS }
      : { fromMs: nowMs - feed.recentMs, toMs: nowMs + CLOCK_SLACK_MS };
  const newest = feed.toRows(await feed.fetch(gridFeed, range, { spot: feed.spot })).at(-1);
  if (!newest) throw new Error('The reply held no recent value.');
  const conditions = toConditions(id => (id === feed.id ? newest : null));
  const { stored, unit } = readMetric(
    conditions,
    METRICS.find(metric => metric.feedId === feed.id),
    'MW',
  );
  const text = `${formatQuantity(stored, unit)}, ${formatAge(ageSeconds(newest.timeMs, nowMs))}`;
  if (isStale(feed.id, newest.timeMs, nowMs)) throw new Error(`${text}, which is stale.`);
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
