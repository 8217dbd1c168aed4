import { isoDate, parseDate } from '../../utils/isoTime';
import { isRecord } from '../../utils/json';
import { isSpanList } from '../../utils/spans';
import { summarise } from '../../utils/statistics';
import { createStoredFormat } from '../../utils/storedFormat';
import { blankChunk, isRow } from './chunks';
import { inferFinal, MIGRATIONS } from './migrations';

// The cache's keys and values (docs/storage.md). A value that fails any check decodes as null and is fetched again.

const FORMAT = createStoredFormat(MIGRATIONS);
const MAX_TIME_MS = Date.UTC(9999, 0, 1);

export const CACHE_PREFIX = 'cache/';
export const statusKey = feedId => `${CACHE_PREFIX}${feedId}`;
export const chunkKey = (feedId, startMs) => `${CACHE_PREFIX}${feedId}/${isoDate(startMs)}`;

/** `{feedId, startMs}` of a cache key. A status has a `startMs` of NaN. */
export function parseKey(key) {
  const [, feedId, date] = key.split('/');
  return { feedId, startMs: parseDate(date) };
}

export const { encode } = FORMAT;

/** All that the dashboard needs of a feed, so that it starts without reading history. `latest` is the newest row. */
export const BLANK_STATUS = { latest: null, lastSuccessMs: null, lastError: null, retryAtMs: null };

const fits = (value, [min, max]) => Number.isInteger(value) && value >= min && value <= max;

const isTime = value => fits(value, [0, MAX_TIME_MS]);

/**
 * Checks a column through its statistics, which are remembered for the screen that asked for it.
 * Text or an object among the values spoils the sum, and a number out of limits is an extreme.
 */
function isColumn({ stepMs, chunkMs, usual }, values, limits) {
  if (!Array.isArray(values) || values.length !== chunkMs / stepMs) return false;
  const summary = summarise(
    { stepMs, usual, chunks: [{ startMs: 0, values }] },
    { fromMs: 0, toMs: chunkMs },
  );
  return (
    !summary ||
    (Number.isInteger(summary.sum) && fits(summary.min.value, limits) && fits(summary.max.value, limits))
  );
}

const areColumns = (feed, columns, isValid) =>
  isRecord(columns) &&
  Object.entries(columns).every(([name, content]) => {
    const limits = Object.hasOwn(feed.columns, name) ? feed.columns[name] : feed.otherColumns;
    return limits !== null && isValid(content, limits);
  });

const isAsk = ask => Array.isArray(ask) && ask.length === 3 && ask.every(isTime);

export function decodeChunk(feed, startMs, text) {
  const { startMs: storedMs, fetched, final, asks, columns } = FORMAT.decode(text).value ?? {};
  const valid =
    storedMs === startMs &&
    isSpanList(fetched) &&
    isSpanList(final === null ? [] : final) &&
    Array.isArray(asks) &&
    asks.every(isAsk) &&
    areColumns(feed, columns, (values, limits) => isColumn(feed, values, limits));
  if (!valid) return null;
  const chunk = { ...blankChunk(feed, startMs, columns), fetched, asks };
  return { ...chunk, final: final ?? inferFinal(feed, chunk) };
}

export function decodeStatus(feed, text) {
  const { latest, lastSuccessMs, lastError, retryAtMs } = FORMAT.decode(text).value ?? {};
  const valid =
    (latest === null ||
      (isTime(latest?.timeMs) && areColumns(feed, latest.values, fits) && isRow(feed, latest.values))) &&
    [lastSuccessMs, retryAtMs].every(value => value === null || isTime(value)) &&
    (lastError === null || typeof lastError === 'string');
  return valid ? { latest, lastSuccessMs, lastError, retryAtMs } : null;
}
