import { isoInstant, parseInstant } from '../utils/isoTime';
import { CARBON_GRAMS } from '../utils/limits';
import { ceilTo, DAY_MS, floorTo, HALF_HOUR_MS } from '../utils/time';
import { malformedError } from './FeedError';
import { numberIn, readPoints } from './rows';

export const CARBON_INTENSITY = 'The Carbon Intensity API';
const MAX_REQUEST_MS = 13 * DAY_MS;

const toMinute = timeMs => `${isoInstant(timeMs).slice(0, 16)}Z`;

/** The API picks periods by their end. Requests stay under its 14 days and stop at New Year, where it can truncate. */
export function carbonUrls(range) {
  const lastEndMs = floorTo(range.toMs, HALF_HOUR_MS) + HALF_HOUR_MS;
  const urls = [];
  for (let fromMs = ceilTo(range.fromMs, HALF_HOUR_MS); fromMs < lastEndMs;) {
    const newYearMs = Date.UTC(new Date(fromMs).getUTCFullYear() + 1, 0, 1);
    const toMs = Math.min(lastEndMs, fromMs + MAX_REQUEST_MS, newYearMs);
    urls.push(`https://api.carbonintensity.org.uk/intensity/${toMinute(fromMs)}/${toMinute(toMs)}`);
    fromMs = toMs;
  }
  return urls;
}

function rowsOf(json) {
  if (json === null) return [];
  if (json.error) throw malformedError(CARBON_INTENSITY, 'an error instead of data');
  if (!Array.isArray(json.data)) throw malformedError(CARBON_INTENSITY);
  return json.data;
}

/** Periods of `{timeMs, actual, forecast}`. An actual of 0 is a placeholder. */
export function parseCarbon(replies, range) {
  return readPoints(replies.flatMap(rowsOf), {
    provider: CARBON_INTENSITY,
    range,
    field: 'intensity',
    read: ({ from, intensity }) => {
      const actual = numberIn(intensity?.actual, CARBON_GRAMS);
      const forecast = numberIn(intensity?.forecast, CARBON_GRAMS);
      return {
        timeMs: parseInstant(from),
        value: actual ?? forecast,
        rank: actual === null ? 0 : 1,
        actual,
        forecast,
      };
    },
  });
}

/** The actual where there is one, else the forecast. */
export const toCarbonPoints = periods =>
  periods
    .map(({ timeMs, actual, forecast }) => ({
      timeMs,
      value: actual ?? forecast,
      estimated: actual === null,
    }))
    .filter(({ value }) => value !== null);
