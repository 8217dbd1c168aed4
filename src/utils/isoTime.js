import { DAY_MS, floorTo, HOUR_MS, MINUTE_MS, SECOND_MS } from './time';

/** The form that nearly every reading has, on the days that every month has. */
const USUAL = /^\d{4}-(?:0[1-9]|1[0-2])-(?:0[1-9]|1\d|2[0-8])T(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\dZ$/;
const ANY =
  /^(\d{4})-(\d\d)-(\d\d)[T ]([01]\d|2[0-4]):([0-5]\d)(?::([0-5]\d))?(?:[.,](\d+))?(?:Z|([+-])([01]\d):?([0-5]\d)?)?$/i;
const MONTHS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');

/** 1 to 12 for "Jan" to "DEC", else 0. */
const monthNumber = name => MONTHS.indexOf(name.toLowerCase()) + 1;

/** UTC midnight, or NaN for a day that the calendar lacks. */
function calendarDayMs(year, month, day) {
  const date = new Date(Date.UTC(year, month - 1, day));
  return date.getUTCMonth() === month - 1 && date.getUTCDate() === day ? date.getTime() : NaN;
}

/**
 * Milliseconds for an ISO date and time, or NaN. Only the usual form is left to the engine: Hermes reads fewer
 * spellings than V8, rolls impossible fields over, and takes a time with no zone as the phone's, not as UTC.
 */
export function parseInstant(text) {
  if (typeof text !== 'string') return NaN;
  if (USUAL.test(text)) return Date.parse(text);
  const parts = ANY.exec(text.trim());
  if (!parts) return NaN;
  const [
    ,
    year,
    month,
    day,
    hours,
    minutes,
    seconds = 0,
    fraction = '',
    sign,
    zoneHours = 0,
    zoneMinutes = 0,
  ] = parts;
  const intoDayMs =
    hours * HOUR_MS + minutes * MINUTE_MS + seconds * SECOND_MS + Number(fraction.padEnd(3, '0').slice(0, 3));
  const zoneMs = (sign === '-' ? -1 : 1) * (zoneHours * HOUR_MS + zoneMinutes * MINUTE_MS);
  return intoDayMs > DAY_MS
    ? NaN
    : calendarDayMs(Number(year), Number(month), Number(day)) + intoDayMs - zoneMs;
}

/** UTC midnight of the `YYYY-MM-DD` or `DD-MON-YYYY` that the text starts with, or NaN. */
export function parseDate(text) {
  if (typeof text !== 'string') return NaN;
  const iso = /^\s*(\d{4})-(\d\d)-(\d\d)(?!\d)/.exec(text);
  if (iso) return calendarDayMs(Number(iso[1]), Number(iso[2]), Number(iso[3]));
  const named = /^\s*(\d\d?)-([a-z]{3})-(\d{4})(?!\d)/i.exec(text);
  return named ? calendarDayMs(Number(named[3]), monthNumber(named[2]), Number(named[1])) : NaN;
}

export const isoDate = timeMs => new Date(timeMs).toISOString().slice(0, 10);

const TWO_DIGITS = Array.from({ length: 60 }, (_, n) => String(n).padStart(2, '0'));
let lastDay = { startMs: NaN, date: '' };

/** To the second. The date is reused, because `toISOString` for every reading was the largest cost of loading a day. */
export function isoInstant(timeMs) {
  const startMs = floorTo(timeMs, DAY_MS);
  if (startMs !== lastDay.startMs) lastDay = { startMs, date: isoDate(startMs) };
  const seconds = Math.floor((timeMs - startMs) / SECOND_MS);
  const minutes = Math.floor(seconds / 60);
  return `${lastDay.date}T${TWO_DIGITS[Math.floor(minutes / 60)]}:${TWO_DIGITS[minutes % 60]}:${TWO_DIGITS[seconds % 60]}Z`;
}
