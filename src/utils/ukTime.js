import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';
import { isoDate, parseDate } from './isoTime';
import { DAY_MS, HOUR_MS } from './time';

dayjs.extend(utc);

function clockChangeMs(year, monthIndex) {
  const lastDay = new Date(Date.UTC(year, monthIndex + 1, 0, 1));
  return lastDay.getTime() - lastDay.getUTCDay() * DAY_MS;
}

/** Summer time runs from 01:00 UTC on March's last Sunday to October's. dayjs `.tz()` gets it wrong on Hermes. */
export function ukOffsetMs(timeMs) {
  const year = new Date(timeMs).getUTCFullYear();
  return timeMs >= clockChangeMs(year, 2) && timeMs < clockChangeMs(year, 9) ? HOUR_MS : 0;
}

/** A dayjs whose fields read as a UK wall clock. */
export const ukClock = timeMs => dayjs.utc(timeMs + ukOffsetMs(timeMs));

export const ukDate = timeMs => isoDate(timeMs + ukOffsetMs(timeMs));

export const addDays = (date, days) => isoDate(parseDate(date) + days * DAY_MS);

export function ukMidnightMs(date) {
  const utcMidnightMs = parseDate(date);
  return utcMidnightMs - ukOffsetMs(utcMidnightMs);
}

/** The 23, 24 or 25 hours of a UK date, both ends included. */
export const ukDayRange = date => ({ fromMs: ukMidnightMs(date), toMs: ukMidnightMs(addDays(date, 1)) - 1 });

export function ukDatesIn({ fromMs, toMs }) {
  const dates = [];
  for (let date = ukDate(fromMs); date <= ukDate(toMs); date = addDays(date, 1)) dates.push(date);
  return dates;
}

/** Today's UK date and the `days` before it, as a range of those dates' UTC midnights. */
export function lastUkDates(days, nowMs) {
  const toMs = parseDate(ukDate(nowMs));
  return { fromMs: toMs - days * DAY_MS, toMs };
}
