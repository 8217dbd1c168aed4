import { DAY_MS, floorTo, SECOND_MS } from './time';

const USUAL = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\dZ$/;
const ANY = /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d)(:\d\d)?(?:[.,](\d+))?(?:Z|([+-]\d\d):?(\d\d)?)?$/i;

/**
 * Milliseconds for an ISO date and time, or NaN. Other spellings are rewritten first, because Hermes
 * reads fewer than V8 and both would take a time with no zone as the phone's; providers mean UTC.
 */
export function parseInstant(text) {
  if (typeof text !== 'string') return NaN;
  if (USUAL.test(text)) return Date.parse(text);
  const parts = ANY.exec(text.trim());
  if (!parts) return NaN;
  const [, date, minute, seconds = ':00', fraction = '', zoneHours = '+00', zoneMinutes = '00'] = parts;
  return Date.parse(
    `${date}T${minute}${seconds}.${fraction.padEnd(3, '0').slice(0, 3)}${zoneHours}:${zoneMinutes}`,
  );
}

/** UTC midnight of the `YYYY-MM-DD` that the text starts with, or NaN. */
export function parseDate(text) {
  if (typeof text !== 'string') return NaN;
  const date = text.trim().slice(0, 10);
  const timeMs = parseInstant(`${date}T00:00:00Z`);
  return !Number.isNaN(timeMs) && isoDate(timeMs) === date ? timeMs : NaN;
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
