import { formatSigned, roundTo, withUnit } from '../utils/formatNumber';
import { formatDate, formatMoment } from '../utils/formatTime';
import { isoInstant } from '../utils/isoTime';
import { bySource } from '../utils/mix';
import { DAY_MS, MINUTE_MS } from '../utils/time';
import { formatFigure, PERCENT } from '../utils/units';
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

/** Null where the conditions have no value, or predate the metric. */
export function savedValue({ metric: { field, per } }, conditions) {
  if (!Number.isFinite(conditions[field])) return null;
  return {
    stored: conditions[field] * per,
    timeMs: Date.parse(conditions.asOf[field]),
    estimated: conditions.estimated.includes(field),
  };
}

/** `{figure, unit, words?}`, as every screen shows the number. */
export function present({ metric }, stored, demandUnit) {
  const unit = metric.unit(stored, demandUnit);
  const words = metric.signWords?.(stored);
  return { figure: formatFigure(words ? Math.abs(stored) : stored, unit), unit: unit.symbol, words };
}

export const toPhrase = ({ figure, unit, words }) =>
  [withUnit(figure, unit), words].filter(Boolean).join(' ');

/**
 * Now minus then, taken from the figures as shown so that the row adds up. Where words stand in for a sign, it is in
 * the words of "now". A stale "now" gets no verdict.
 */
export function changeBetween({ metric }, then, now, { demandUnit, stale }) {
  if (!then || !now) return null;
  const unit = metric.unit(Math.max(Math.abs(then.stored), Math.abs(now.stored)), demandUnit);
  const shown = ({ stored }) => roundTo(stored / unit.per, unit.decimals);
  const direction = metric.signWords && now.stored < 0 ? -1 : 1;
  const delta = roundTo(direction * (shown(now) - shown(then)), unit.decimals);
  const sign = Math.sign(delta);
  const amount = withUnit(formatSigned(delta, unit.decimals), unit === PERCENT ? 'points' : unit.symbol);
  const verdict = sign === metric.better ? 'better' : 'worse';
  return {
    sign,
    text: metric.signWords && sign ? `${amount} ${metric.signWords(direction)}` : amount,
    verdict: metric.better && sign && !stale ? verdict : null,
  };
}

/** As exact as the feed's slots: a date, a minute or a second. */
export const formatAsOf = ({ stepMs }, timeMs, nowMs) =>
  `as of ${stepMs === DAY_MS ? formatDate(timeMs) : formatMoment(timeMs, nowMs, { seconds: stepMs < MINUTE_MS })}`;
