import { isoDate, parseDate } from '../utils/isoTime';
import { EMBEDDED_MW } from '../utils/limits';
import { HALF_HOUR_MS, MINUTE_MS } from '../utils/time';
import { addDays, ukDate, ukDayRange } from '../utils/ukTime';
import { malformedError } from './FeedError';
import { numberIn, readPoints } from './rows';

export const NESO = 'NESO';

export const NESO_LIMIT = {
  calls: 2,
  periodMs: MINUTE_MS,
  reason: 'Waiting for NESO, which allows two requests a minute.',
};

/** Asks for every UK date that the range touches. */
export function embeddedUrl({ fromMs, toMs }) {
  const sql =
    'SELECT "SETTLEMENT_DATE", "SETTLEMENT_PERIOD", "EMBEDDED_WIND_GENERATION", "EMBEDDED_SOLAR_GENERATION" ' +
    'FROM "177f6fa4-ae49-4182-81ea-0c6b35f26ca6" ' +
    `WHERE "SETTLEMENT_DATE" >= '${ukDate(fromMs)}' AND "SETTLEMENT_DATE" < '${addDays(ukDate(toMs), 1)}'`;
  return `https://api.neso.energy/api/3/action/datastore_search_sql?sql=${encodeURIComponent(sql)}`;
}

function dayRangeOf(dateText) {
  const dateMs = parseDate(dateText);
  return Number.isNaN(dateMs) ? null : ukDayRange(isoDate(dateMs));
}

/** Points of `{timeMs, period, windMW, solarMW}`. */
export function parseEmbedded(json, range) {
  if (json?.success === false) throw malformedError(NESO, 'an error instead of data');
  const days = new Map();
  const dayOf = date => {
    if (!days.has(date)) days.set(date, dayRangeOf(date));
    return days.get(date);
  };
  return readPoints(json?.result?.records, {
    provider: NESO,
    range,
    field: 'EMBEDDED_SOLAR_GENERATION',
    read: row => {
      const day = dayOf(row.SETTLEMENT_DATE);
      const period = numberIn(row.SETTLEMENT_PERIOD, [1, 50]);
      // Periods count elapsed time from UK midnight, so a day has 46, 48 or 50.
      const timeMs = day && Number.isInteger(period) ? day.fromMs + (period - 1) * HALF_HOUR_MS : NaN;
      const windMW = numberIn(row.EMBEDDED_WIND_GENERATION, EMBEDDED_MW);
      const solarMW = numberIn(row.EMBEDDED_SOLAR_GENERATION, EMBEDDED_MW);
      const usable = windMW !== null && solarMW !== null && timeMs <= day?.toMs;
      return { timeMs, value: usable ? windMW + solarMW : null, period, windMW, solarMW };
    },
  });
}
