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

export const isoInstant = timeMs => `${new Date(timeMs).toISOString().slice(0, 19)}Z`;
export const isoDate = timeMs => new Date(timeMs).toISOString().slice(0, 10);
