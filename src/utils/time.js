export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HALF_HOUR_MS = 30 * MINUTE_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** A reading dated further ahead of the clock than this is false. */
export const CLOCK_SLACK_MS = MINUTE_MS;

export const floorTo = (value, step) => Math.floor(value / step) * step;
export const ceilTo = (value, step) => Math.ceil(value / step) * step;

/** Every multiple of `step` from `low` to `high`, both included. */
export function multiplesBetween(low, high, step) {
  const multiples = [];
  for (let value = ceilTo(low, step); value <= high; value += step) multiples.push(value);
  return multiples;
}

/** False once the period is over, and also when the clock has been set back past `sinceMs`. */
export const isWithin = (periodMs, sinceMs, nowMs) =>
  sinceMs !== null && nowMs >= sinceMs && nowMs - sinceMs < periodMs;

export const isInRange = ({ fromMs, toMs }, timeMs) => timeMs >= fromMs && timeMs <= toMs;

/** The start of every slot of `stepMs` in the range. */
export const stepsIn = ({ fromMs, toMs }, stepMs) => multiplesBetween(fromMs, toMs, stepMs);
