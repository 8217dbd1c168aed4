import { isoDate, parseDate } from '../../utils/isoTime';
import { isRecord, parseJson } from '../../utils/json';
import { isSpanList } from '../../utils/spans';
import { summarise } from '../../utils/statistics';

// The cache's keys and values (docs/storage.md). A value that fails any check decodes as null and is fetched again.

const VERSION = 1;
const MAX_TIME_MS = Date.UTC(9999, 0, 1);

export const CACHE_PREFIX = 'cache/';
export const statusKey = feedId => `${CACHE_PREFIX}${feedId}`;
export const pageKey = (feedId, startMs) => `${CACHE_PREFIX}${feedId}/${isoDate(startMs)}`;
export const noteKey = name => `${CACHE_PREFIX}notes/${name}`;

/** NaN unless the key is one of the feed's pages. */
export function pageStartMs(feedId, key) {
  const prefix = `${statusKey(feedId)}/`;
  return key.startsWith(prefix) ? parseDate(key.slice(prefix.length)) : NaN;
}

export const encode = value => JSON.stringify({ version: VERSION, ...value });

export function decode(text) {
  const stored = parseJson(text);
  return stored?.version === VERSION ? stored : null;
}

const fits = (value, [min, max]) => Number.isInteger(value) && value >= min && value <= max;

/**
 * Checks a column through its statistics, which are remembered for the screen that asked for it.
 * Text or an object among the values spoils the sum, and a number out of limits is an extreme.
 */
function isColumn({ stepMs, pageMs, usual }, values, limits) {
  if (!Array.isArray(values) || values.length !== pageMs / stepMs) return false;
  const summary = summarise({ stepMs, usual, pages: [{ startMs: 0, values }] }, { fromMs: 0, toMs: pageMs });
  return (
    !summary ||
    (Number.isInteger(summary.sum) && fits(summary.min.value, limits) && fits(summary.max.value, limits))
  );
}

function hasColumns(feed, columns, isValid) {
  if (!isRecord(columns) || !Object.keys(feed.columns).every(name => name in columns)) return false;
  return Object.entries(columns).every(([name, content]) => {
    const limits = Object.hasOwn(feed.columns, name) ? feed.columns[name] : feed.otherColumns;
    return limits !== null && isValid(content, limits);
  });
}

export function decodePage(feed, startMs, text) {
  const stored = decode(text);
  const valid =
    stored?.startMs === startMs &&
    isSpanList(stored.fetched) &&
    hasColumns(feed, stored.columns, (values, limits) => isColumn(feed, values, limits));
  return valid ? { startMs, fetched: stored.fetched, columns: stored.columns } : null;
}

const isTime = value => Number.isInteger(value) && value >= 0 && value < MAX_TIME_MS;

export function decodeStatus(feed, text) {
  const stored = decode(text);
  if (!stored) return null;
  const { latest, lastSuccessMs, lastError, newestSlotMs, askedToMs, tail } = stored;
  const valid =
    (latest === null || (isTime(latest?.timeMs) && hasColumns(feed, latest.values, fits))) &&
    [lastSuccessMs, newestSlotMs, askedToMs].every(value => value === null || isTime(value)) &&
    (lastError === null || typeof lastError === 'string') &&
    isSpanList(tail);
  return valid ? { latest, lastSuccessMs, lastError, newestSlotMs, askedToMs, tail } : null;
}
