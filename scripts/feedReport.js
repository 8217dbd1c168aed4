import { createLiveFeed } from '../src/api/liveFeed';
import { joinRows } from '../src/stores/cache/partners';
import { blankChunk, chunkStartsIn, withRows } from '../src/stores/cache/chunks';
import { rowValue } from '../src/stores/conditions';
import { FEED_IDS, FEEDS } from '../src/stores/feeds';
import { formatAge, formatDuration } from '../src/utils/formatTime';
import { ageSeconds, isStale } from '../src/utils/freshness';
import { present, toPhrase } from '../src/utils/metricWords';
import { SPOT_STEP_MS } from '../src/utils/impossible';
import { CLOCK_SLACK_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../src/utils/time';
import { contradictionsOf, describeReply, logReplies } from './replyLog';

/** The oldest that the newest reading of a source that is on time can be: a slot, and the delay in publishing the next. */
const ON_TIME_MS = {
  demand: 75 * MINUTE_MS,
  frequency: 142 * SECOND_MS,
  carbon: 30 * MINUTE_MS,
  generation: 11 * MINUTE_MS,
  interconnectors: 11 * MINUTE_MS,
  gas: 41 * HOUR_MS,
};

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

/** Each as `[subject, assumption, how]`. */
function contradictionsOfRows(feed, rows, nowMs) {
  const ageMs = nowMs - rows.at(-1).timeMs;
  const stepMs = feed.spot ? SPOT_STEP_MS : feed.stepMs;
  const offStep = rows.find(({ timeMs }) => timeMs % stepMs !== 0);
  const duration = ms => formatDuration(Math.floor(ms / SECOND_MS), 2);
  const aged = `the newest is ${duration(ageMs)} old`;
  return [
    ageMs > ON_TIME_MS[feed.id] && [
      `its newest reading is at most ${duration(ON_TIME_MS[feed.id])} old`,
      aged,
    ],
    !feed.spot &&
      ageMs < feed.lagMs && [`no reading is published within ${duration(feed.lagMs)} of its time`, aged],
    offStep && [
      `readings fall on the clock, every ${duration(stepMs)}`,
      `one is at ${new Date(offStep.timeMs).toISOString()}`,
    ],
  ]
    .filter(Boolean)
    .map(found => [feed.id, ...found]);
}

/** Resolves to `{ok, text, contradictions}`. */
async function checkFeed(gridFeed, feed, nowMs) {
  const rows = await recentRows(gridFeed, feed, nowMs);
  const newest = rows.at(-1);
  if (!newest) throw new Error('The reply held no recent usable value.');
  const phrase = toPhrase(present(feed, rowValue(feed, newest).stored, 'MW'));
  const ok = !isStale(feed, newest.timeMs, nowMs);
  const text = `${phrase}, ${formatAge(ageSeconds(newest.timeMs, nowMs))}${ok ? '' : ', which is stale.'}`;
  return { ok, text, contradictions: contradictionsOfRows(feed, rows, nowMs) };
}

/** Calls each GridFeed method once. Resolves to the lines of each section of the report, and the exit code. */
export async function feedReport({ fetch, now }) {
  const log = logReplies(fetch, now);
  const gridFeed = createLiveFeed({ fetch: log.fetch, now });
  const checks = await Promise.all(
    FEED_IDS.map(id =>
      checkFeed(gridFeed, FEEDS[id], now()).catch(({ message }) => ({
        ok: false,
        text: message,
        contradictions: [],
      })),
    ),
  );
  const replies = log.replies.sort((a, b) => a.name.localeCompare(b.name));
  return {
    feeds: checks.map(({ ok, text }, i) => `${ok ? 'ok  ' : 'FAIL'}  ${FEED_IDS[i].padEnd(15)}  ${text}`),
    replies: replies.flatMap(describeReply),
    contradictions: [
      ...checks.flatMap(check => check.contradictions),
      ...replies.flatMap(contradictionsOf),
    ].map(([subject, assumption, how]) => `${subject}: the app assumes that ${assumption}, but ${how}.`),
    exitCode: checks.every(({ ok }) => ok) ? 0 : 1,
  };
}

export const printReport = ({ feeds, replies, contradictions }) =>
  [
    ['Newest readings', ...feeds],
    ['Replies', ...replies],
    ['Assumptions contradicted', ...(contradictions.length > 0 ? contradictions : ['None'])],
  ]
    .map(lines => lines.join('\n'))
    .join('\n\n');
