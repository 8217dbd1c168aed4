import { DAY_MS, stepsIn } from './time';

// Days here are `{timeMs, value}`: the date's UTC midnight and the stock in GWh, oldest first.

/** Nearest first; the earlier day wins a tie. */
const FALLBACK_DAYS = [0, -1, 1, -2, 2, -3, 3];

export function yearEarlierMs(timeMs) {
  const date = new Date(timeMs);
  const isLeapDay = date.getUTCMonth() === 1 && date.getUTCDate() === 29;
  return Date.UTC(date.getUTCFullYear() - 1, date.getUTCMonth(), isLeapDay ? 28 : date.getUTCDate());
}

/** The day to compare with and the change since, or null when none is within three days. */
export function yearOnYear(days, newest) {
  const targetMs = yearEarlierMs(newest.timeMs);
  const then = FALLBACK_DAYS.map(offset => days.find(day => day.timeMs === targetMs + offset * DAY_MS)).find(
    Boolean,
  );
  if (!then) return null;
  const changeGWh = newest.value - then.value;
  return { then, changeGWh, changePct: (100 * changeGWh) / then.value };
}

/** The 90 days up to `newestMs`, each with its stock and the same date's a year before, or null. */
export function ninetyDays(days, newestMs) {
  const stocks = new Map(days.map(day => [day.timeMs, day.value]));
  const range = { fromMs: newestMs - 89 * DAY_MS, toMs: newestMs };
  const dates = stepsIn(range, DAY_MS);
  return {
    range,
    thisYear: dates.map(timeMs => stocks.get(timeMs) ?? null),
    lastYear: dates.map(timeMs => stocks.get(yearEarlierMs(timeMs)) ?? null),
  };
}
