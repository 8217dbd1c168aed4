import { isStale } from '../utils/freshness';
import { isoInstant, parseInstant } from '../utils/isoTime';
import { bySource } from '../utils/mix';
import { FEED_IDS, FEEDS } from './feeds';

/**
 * A value is a feed's one number at a time: `{stored, timeMs, estimated}`.
 * Conditions are every feed's value, as a snapshot keeps them: a number or null under each metric's `field`,
 * `mix` (source → MW, or null), `asOf` (field → ISO time) and `estimated` (a list of fields).
 */
export const rowValue = (feed, { timeMs, values }) => ({
  stored: feed.metric.read(values),
  timeMs,
  estimated: feed.metric.isEstimated?.(values) ?? false,
});

/** Null unless there is a row and it lacks nothing. */
export const comparableValue = (feed, row) =>
  row && !feed.shortfall(row.values) ? rowValue(feed, row) : null;

/** `rowOf(feedId)` gives that feed's `{timeMs, values}` or null. */
export function toConditions(rowOf) {
  const mixRow = rowOf('generation');
  const conditions = { mix: mixRow && bySource(id => mixRow.values[id]), asOf: {}, estimated: [] };
  for (const id of FEED_IDS) {
    const { field, per } = FEEDS[id].metric;
    const value = comparableValue(FEEDS[id], rowOf(id));
    conditions[field] = value && value.stored / per;
    if (value) conditions.asOf[field] = isoInstant(value.timeMs);
    if (value?.estimated) conditions.estimated.push(field);
  }
  return conditions;
}

/** With whether it was already `stale` when saved. Null where the snapshot has no value, or predates the metric. */
export function valueIn(feed, snapshot) {
  const { field, per } = feed.metric;
  if (!Number.isFinite(snapshot[field])) return null;
  const timeMs = parseInstant(snapshot.asOf[field]);
  return {
    stored: snapshot[field] * per,
    timeMs,
    estimated: snapshot.estimated.includes(field),
    stale: isStale(feed, timeMs, parseInstant(snapshot.createdAt)),
  };
}
