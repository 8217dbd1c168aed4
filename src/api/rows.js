import { isRecord } from '../utils/json';
import { malformedError } from './FeedError';

const DECIMAL = /^\s*-?\d+(\.\d+)?\s*$/;

/** A number, or its decimal text, within the limits; otherwise null. A blank is not zero. */
export function numberIn(raw, limits) {
  const value = typeof raw === 'string' && DECIMAL.test(raw) ? Number(raw) : raw;
  return typeof value === 'number' && value >= limits[0] && value <= limits[1] ? value : null;
}

/** A later revision wins. Between equals the choice is arbitrary, but never depends on the rows' order. */
const outranks = (point, other) => ((point.rank || 0) - (other.rank || 0) || point.value - other.value) > 0;

/**
 * Turns a provider's rows into points `{timeMs, value, key?, rank?}` within the range, sorted, one for each
 * time and key. `read(row)` gives a point whose `value` is null when missing. Bad rows are skipped, but a
 * reply in which no row has a time and `field` is in some other format, and is refused.
 */
export function readPoints(rows, { provider, range, field, read }) {
  if (!Array.isArray(rows)) throw malformedError(provider);
  const points = [];
  let recognised = rows.length === 0;
  for (const row of rows) {
    if (!isRecord(row) || row[field] === undefined) continue;
    const point = read(row);
    if (Number.isNaN(point.timeMs)) continue;
    recognised = true;
    if (point.value !== null && point.timeMs >= range.fromMs && point.timeMs <= range.toMs)
      points.push(point);
  }
  if (!recognised) throw malformedError(provider);

  points.sort((a, b) => a.timeMs - b.timeMs || (a.key > b.key) - (a.key < b.key));
  const unique = [];
  for (const point of points) {
    const last = unique[unique.length - 1];
    if (!last || last.timeMs !== point.timeMs || last.key !== point.key) unique.push(point);
    else if (outranks(point, last)) unique[unique.length - 1] = point;
  }
  return unique;
}
