import { mapChunks } from './series';

const ANY_VALUE = [-Infinity, Infinity];

function summariseSlots(values, start, end, [usualLow, usualHigh]) {
  let min = Infinity;
  let max = -Infinity;
  // Most readings are neither a new extreme nor unusual, and these two bounds rule out both at once.
  let low = min;
  let high = max;
  let sum = 0;
  let count = end - start;
  const unusual = [];
  for (let i = start; i < end; i++) {
    const value = values[i];
    if (value === null) {
      count--;
      continue;
    }
    sum += value;
    if (value < low || value > high) {
      if (value < usualLow || value > usualHigh) unusual.push(i);
      if (value < min) min = value;
      if (value > max) max = value;
      low = min > usualLow ? min : usualLow;
      high = max < usualHigh ? max : usualHigh;
    }
  }
  return {
    min,
    max,
    sum,
    count,
    unusual,
    minSlot: values.indexOf(min, start),
    maxSlot: values.indexOf(max, start),
  };
}

/**
 * `{min, max, sum, mean, count, unusual}` over every reading, or null with none. Extremes are `{value, timeMs}`, the
 * earliest on a tie. `unusual` lists the readings outside the series' `usual` band, if it has one, as
 * `{startMs, values, slots}` for each chunk.
 */
export function summarise(series, range) {
  const { stepMs, usual = ANY_VALUE } = series;
  const parts = mapChunks(series, range, `summary ${usual}`, (values, start, end) =>
    summariseSlots(values, start, end, usual),
  );
  let min = null;
  let max = null;
  let sum = 0;
  let count = 0;
  const unusual = [];
  for (const { startMs, values, result } of parts) {
    if (result.count === 0) continue;
    if (!min || result.min < min.value)
      min = { value: result.min, timeMs: startMs + result.minSlot * stepMs };
    if (!max || result.max > max.value)
      max = { value: result.max, timeMs: startMs + result.maxSlot * stepMs };
    sum += result.sum;
    count += result.count;
    if (result.unusual.length > 0) unusual.push({ startMs, values, slots: result.unusual });
  }
  return count === 0 ? null : { min, max, sum, mean: sum / count, count, unusual };
}

/** The `{value, timeMs}` at exactly that time, or null. */
export const readingAt = (series, timeMs) => summarise(series, { fromMs: timeMs, toMs: timeMs })?.min ?? null;
