import { mapPages } from './series';

function summariseSlots(values, start, end) {
  let first = start;
  while (first < end && values[first] === null) first++;
  if (first === end) return null;
  let min = values[first];
  let max = min;
  let sum = 0;
  let blanks = 0;
  for (let i = first; i < end; i++) {
    const value = values[i];
    if (value === null) {
      blanks++;
      continue;
    }
    sum += value;
    if (value < min) min = value;
    else if (value > max) max = value;
  }
  const count = end - first - blanks;
  return { min, max, sum, count, minSlot: values.indexOf(min, first), maxSlot: values.indexOf(max, first) };
}

/** `{min, max, mean, count}` over every reading, or null with none. Extremes are `{value, timeMs}`, the earliest on a tie. */
export function summarise(series, range) {
  let min = null;
  let max = null;
  let sum = 0;
  let count = 0;
  for (const { startMs, result } of mapPages(series, range, 'summary', summariseSlots)) {
    if (!result) continue;
    if (!min || result.min < min.value)
      min = { value: result.min, timeMs: startMs + result.minSlot * series.stepMs };
    if (!max || result.max > max.value)
      max = { value: result.max, timeMs: startMs + result.maxSlot * series.stepMs };
    sum += result.sum;
    count += result.count;
  }
  return count === 0 ? null : { min, max, mean: sum / count, count };
}
