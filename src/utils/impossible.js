import { LINKS } from './links';
import { SOURCES, totalMW } from './mix';
import { DAY_MS, HALF_HOUR_MS, HOUR_MS, MINUTE_MS } from './time';

// Values that the providers have published but that cannot be true (docs/data-sources.md). Each counts as missing.
// A rule looks no further than its neighbours, or allows more as time passes, so a true change of level gets through.
// Frequency and price have no rule: their extremes are the news.

export const SPOT_STEP_MS = 5 * MINUTE_MS;
/** How many neighbours the fuel rules compare with, so how far past its range a request must reach. */
export const FUEL_NEIGHBOURS = 3;
export const CARBON_LOOK_BACK_MS = 2 * HOUR_MS;

const median = values => [...values].sort((a, b) => a - b)[values.length >> 1];
const sum = numbers => numbers.reduce((total, number) => total + number, 0);

/** The others that start from `fromMs` to `toMs` after this one. */
const around = (all, i, fromMs, toMs) =>
  all
    .slice(Math.max(0, i - FUEL_NEIGHBOURS), i + FUEL_NEIGHBOURS + 1)
    .filter(({ timeMs }) => timeMs !== all[i].timeMs)
    .filter(({ timeMs }) => timeMs - all[i].timeMs >= fromMs && timeMs - all[i].timeMs <= toMs);

const supplyMW = ({ mix, flows }) => totalMW(mix) + sum(Object.values(flows).filter(flowMW => flowMW > 0));
const hasMix = moment => moment.mix !== null;
const isNearlyZero = moment => supplyMW(moment) < 10_000 || moment.mix.wind === 0;
const lacksGasAndNuclear = ({ mix }) => mix.gas === 0 && mix.nuclear === 0;
const isSound = moment => hasMix(moment) && !isNearlyZero(moment) && !lacksGasAndNuclear(moment);

/**
 * Each rule is `(item, index, all) => impossible`, on one reply's items in time order.
 * A fuel moment is `{timeMs, mix, flows}`: metered MW by source (null if a main fuel is absent), and MW by link code.
 * A carbon period is `{timeMs, actual, forecast}`, either null if absent. A gas day or a demand is `{timeMs, value}`.
 * The gas and carbon rules take the last believed day or actual in place of `index` and `all`.
 */
export const IMPOSSIBLE = {
  fuelsMissing: moment => !isSound(moment),

  fuelsScrambled(moment, i, all) {
    const before = around(all, i, -FUEL_NEIGHBOURS * SPOT_STEP_MS, 0).filter(isSound);
    const jumps = before.filter(
      earlier =>
        sum(SOURCES.map(({ id }) => Math.abs(moment.mix[id] - earlier.mix[id]))) >
        3000 + (1000 * (moment.timeMs - earlier.timeMs)) / SPOT_STEP_MS,
    );
    return jumps.length > before.length / 2;
  },

  dropoutAveragedIn(moment, i, all) {
    // No further back than the reply goes forward, or an ordinary evening's fall would refuse the newest.
    const reachMs = Math.max(1, Math.min(FUEL_NEIGHBOURS, all.length - 1 - i)) * HALF_HOUR_MS;
    const isAllZero = other => hasMix(other) && totalMW(other.mix) === 0;
    const usualMW = median([moment, ...around(all, i, -reachMs, reachMs)].filter(isSound).map(supplyMW));
    return (
      around(all, i, -HALF_HOUR_MS, HALF_HOUR_MS).some(isAllZero) ||
      (hasMix(moment) && supplyMW(moment) < 0.88 * usualMW)
    );
  },

  everyLinkZero: ({ flows }) => Object.values(flows).every(flowMW => flowMW === 0),

  linkAboveRating: ([code, flowMW]) => Math.abs(flowMW) > 1.15 * (LINKS[code]?.ratingMW ?? Infinity),

  gasJump: (day, believed) =>
    Math.abs(day.value - believed.value) > (1500 * Math.abs(day.timeMs - believed.timeMs)) / DAY_MS,

  falseCarbonActual: ({ actual, forecast }, believed) =>
    [forecast, believed.actual].every(other => actual < 0.6 * other && actual <= other - 50),

  wildCarbonForecast: ({ forecast }, believed) => Math.abs(forecast - believed.actual) > 100,

  demandOutOfBounds: ({ value }) => value < 5000 || value > 70_000,

  /** Settlement periods 21 to 28 run from 10:00 to 14:00. */
  noSolarAtMidday: ({ period, solarMW }) => solarMW === 0 && period >= 21 && period <= 28,
};

// Each function below returns an item that it believes in full as the same object, so that a caller can tell the rest.

const without = (items, rules) => items.filter((item, i) => !rules.some(rule => rule(item, i, items)));

/** The moments whose mix can be believed. `spot` is true for 5-minute readings, and false for half hours. */
export const believedMixes = (moments, spot) =>
  without(moments, [
    IMPOSSIBLE.fuelsMissing,
    spot ? IMPOSSIBLE.fuelsScrambled : IMPOSSIBLE.dropoutAveragedIn,
  ]);

function withBelievedLinks(moment) {
  const links = Object.entries(moment.flows);
  const believed = without(links, [IMPOSSIBLE.linkAboveRating]);
  return believed.length === links.length ? moment : { ...moment, flows: Object.fromEntries(believed) };
}

/** The moments with only the flows that can be believed. */
export const believedFlows = (moments, spot) =>
  without(moments, [IMPOSSIBLE.everyLinkZero, ...(spot ? [] : [IMPOSSIBLE.dropoutAveragedIn])]).map(
    withBelievedLinks,
  );

export const believedDemand = points => without(points, [IMPOSSIBLE.demandOutOfBounds]);

export const believedEstimates = points => without(points, [IMPOSSIBLE.noSolarAtMidday]);

/** Each period is judged by the last believed actual, so that one false actual cannot vouch for the next. */
export function believedCarbon(periods) {
  let believed = null;
  return periods.map(period => {
    const isJudged = believed !== null && period.timeMs - believed.timeMs <= CARBON_LOOK_BACK_MS;
    if (period.actual !== null && !(isJudged && IMPOSSIBLE.falseCarbonActual(period, believed))) {
      believed = period;
      return period;
    }
    const isWild = isJudged && IMPOSSIBLE.wildCarbonForecast(period, believed);
    return period.actual === null && !isWild
      ? period
      : { ...period, actual: null, forecast: isWild ? null : period.forecast };
  });
}

/** Starts from the middle value of the first fortnight, since the first day may itself be false. */
export function believedGas(days) {
  const first = days.slice(0, 15);
  const startGWh = median(first.map(day => day.value));
  let believed = first.find(day => day.value === startGWh);
  return days.filter(day => {
    if (IMPOSSIBLE.gasJump(day, believed)) return false;
    believed = day;
    return true;
  });
}
