import { parseDate } from '../utils/isoTime';
import { HALF_HOUR_MS } from '../utils/time';
import { addDays, ukDayRange, ukMidnightMs } from '../utils/ukTime';
import { malformedError } from './FeedError';
import { numberIn, readPoints } from './rows';

export const NESO = 'NESO';
export const EMBEDDED_MW = [0, 100_000];

/** UK dates, both included. */
export function embeddedUrl({ firstDate, lastDate }) {
  const sql =
    'SELECT "SETTLEMENT_DATE", "SETTLEMENT_PERIOD", "EMBEDDED_WIND_GENERATION", "EMBEDDED_SOLAR_GENERATION" ' +
    'FROM "177f6fa4-ae49-4182-81ea-0c6b35f26ca6" ' +
    `WHERE "SETTLEMENT_DATE" >= '${firstDate}' AND "SETTLEMENT_DATE" < '${addDays(lastDate, 1)}'`;
  return `https://api.neso.energy/api/3/action/datastore_search_sql?sql=${encodeURIComponent(sql)}`;
}

/** Points of `{timeMs, windMW, solarMW}`. */
export function parseEmbedded(json, { firstDate, lastDate }) {
  if (json?.success === false) throw malformedError(NESO, 'an error instead of data');
  const days = new Map();
  const dayOf = date => {
    if (!days.has(date)) days.set(date, Number.isNaN(parseDate(date)) ? null : ukDayRange(date));
    return days.get(date);
  };
  return readPoints(json?.result?.records, {
    provider: NESO,
    range: { fromMs: ukMidnightMs(firstDate), toMs: ukDayRange(lastDate).toMs },
    field: 'EMBEDDED_SOLAR_GENERATION',
    read: row => {
      const day = dayOf(row.SETTLEMENT_DATE);
      const period = numberIn(row.SETTLEMENT_PERIOD, [1, 50]);
      // Periods count elapsed time from UK midnight, so a day has 46, 48 or 50.
      const timeMs = day && Number.isInteger(period) ? day.fromMs + (period - 1) * HALF_HOUR_MS : NaN;
      const windMW = numberIn(row.EMBEDDED_WIND_GENERATION, EMBEDDED_MW);
      const solarMW = numberIn(row.EMBEDDED_SOLAR_GENERATION, EMBEDDED_MW);
      const usable = windMW !== null && solarMW !== null && timeMs <= day?.toMs;
      return { timeMs, value: usable ? windMW + solarMW : null, windMW, solarMW };
    },
  });
}
