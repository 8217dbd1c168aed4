import { PLAUSIBLE_MILLIHZ } from '../utils/frequency';
import { isoInstant, parseInstant } from '../utils/isoTime';
import { DEMAND_MW, FLOW_MW, PRICE_GBP } from '../utils/limits';
import { HALF_HOUR_MS, HOUR_MS } from '../utils/time';
import { ukDate } from '../utils/ukTime';
import { numberIn, readPoints } from './rows';

export const ELEXON = 'Elexon';
const BASE = 'https://data.elexon.co.uk/bmrs/api/v1';
const PRICE_INDEX = 'APXMIDP';
const PLAUSIBLE_HZ = PLAUSIBLE_MILLIHZ.map(milliHz => milliHz / 1000);
const TRADED_VOLUME = [Number.MIN_VALUE, Infinity];

// Elexon answers a misspelt parameter with a default window, so every parser also checks the range.
const fromTo = ({ fromMs, toMs }) => `from=${isoInstant(fromMs)}&to=${isoInstant(toMs)}`;
const parser = (field, read) => (json, range) => readPoints(json, { provider: ELEXON, range, field, read });

export const frequencyUrl = range => `${BASE}/system/frequency/stream?${fromTo(range)}`;

export const parseFrequency = parser('frequency', row => ({
  timeMs: parseInstant(row.measurementTime),
  value: numberIn(row.frequency, PLAUSIBLE_HZ),
}));

export const demandUrl = ({ fromMs, toMs }) =>
  `${BASE}/demand/outturn/stream?settlementDateFrom=${ukDate(fromMs)}&settlementDateTo=${ukDate(toMs)}`;

export const parseDemand = parser('initialDemandOutturn', row => ({
  timeMs: parseInstant(row.startTime),
  value: numberIn(row.initialDemandOutturn, DEMAND_MW),
  rank: parseInstant(row.publishTime),
}));

export const priceUrl = range => `${BASE}/datasets/MID/stream?${fromTo(range)}&dataProviders=${PRICE_INDEX}`;

/** With no volume there is no price, whereas a traded £0.00 is real. */
export const parsePrices = parser('price', row => ({
  timeMs: parseInstant(row.startTime),
  value:
    row.dataProvider === PRICE_INDEX && numberIn(row.volume, TRADED_VOLUME)
      ? numberIn(row.price, PRICE_GBP)
      : null,
}));

/** These datasets filter on publication, which follows a period's end and can be late. */
export const fuelsUrl = ({ fromMs, toMs }, stepMs) =>
  `${BASE}/datasets/${stepMs === HALF_HOUR_MS ? 'FUELHH' : 'FUELINST'}/stream` +
  `?publishDateTimeFrom=${isoInstant(fromMs + stepMs)}&publishDateTimeTo=${isoInstant(toMs + HOUR_MS)}`;

/** Points keyed by fuel code. */
export const parseFuels = parser('generation', row => {
  const code = typeof row.fuelType === 'string' ? row.fuelType.trim().toUpperCase() : '';
  return {
    timeMs: code ? parseInstant(row.startTime) : NaN,
    key: code,
    value: numberIn(row.generation, FLOW_MW),
    rank: parseInstant(row.publishTime),
  };
});
