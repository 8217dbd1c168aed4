import { FREQUENCY_STEP_MS, NORMAL_MILLIHZ, PLAUSIBLE_MILLIHZ, toMilliHz } from '../utils/frequency';
import { parseDate } from '../utils/isoTime';
import {
  CARBON_GRAMS,
  DEMAND_MW,
  EMBEDDED_MW,
  FLOW_MW,
  GAS_GWH,
  OUTPUT_MW,
  PRICE_GBP,
} from '../utils/limits';
import {
  describeLinkCount,
  KNOWN_LINK_KEYS,
  linkKey,
  netFlowUnit,
  netFlowWords,
  netImportMW,
} from '../utils/links';
import { bySource, lowCarbonPct } from '../utils/mix';
import { CLOCK_SLACK_MS, DAY_MS, HALF_HOUR_MS, HOUR_MS, MINUTE_MS } from '../utils/time';
import { ukDate, ukDatesIn, ukMidnightMs } from '../utils/ukTime';
import { DEMAND_UNITS, GIGAWATT_HOURS, GRAMS_PER_KWH, HERTZ, PERCENT, POUNDS_PER_MWH } from '../utils/units';

/** A year, the 90-day chart and the three-day fallback. */
const GAS_DAYS = 460;
const FLAG = [0, 1];

const after = settleMs => nowMs => nowMs - settleMs;

const rowsOf = valuesOf => records =>
  records.map(record => ({ timeMs: Date.parse(record.timestamp), values: valuesOf(record) }));

function linkRows(flows) {
  const rows = new Map();
  for (const flow of flows) {
    const timeMs = Date.parse(flow.timestamp);
    if (!rows.has(timeMs)) rows.set(timeMs, { timeMs, values: {} });
    rows.get(timeMs).values[linkKey(flow)] = Math.round(flow.flowMW);
  }
  return [...rows.values()];
}

const DEFAULTS = {
  /** The time between slots, and the time that one stored chunk holds. */
  stepMs: HALF_HOUR_MS,
  chunkMs: DAY_MS,
  keepMs: 35 * DAY_MS,
  /** The soonest after its start that a slot is published. */
  lagMs: 0,
  /** The last time that has settled by `nowMs`. A later slot is provisional, since the source may yet revise it. */
  settledToMs: after(DAY_MS),
  /** A gap at the source that is shorter than this is not worth asking for again. */
  minGapMs: 0,
  /** The most that one history request asks for. */
  requestMs: 10 * DAY_MS,
  /** A refresh asks for `recentMs`, for what is not final in the last `reachMs`, and for `aheadMs` past the clock. */
  recentMs: 2 * HOUR_MS,
  reachMs: 0,
  aheadMs: CLOCK_SLACK_MS,
  /** True where the source answers in whole UK days, so that a refresh covers the day that it reaches into. */
  byUkDay: false,
  /** How far back a refresh looks when all that is empty. */
  widenedMs: DAY_MS,
  /** An automatic refresh skips the feed for this long after a success. */
  restMs: 0,
  /** True where a refresh gets 5-minute readings, which are a headline but no part of the half-hourly history. */
  spot: false,
  /** The feed whose values for the same half hour complete this one's, by `join(values, partnerValues)`. */
  partnerId: null,
  /** Limits for columns that `columns` does not name; null allows none. Where there are any, a row may lack columns. */
  otherColumns: null,
  /** What a row's values lack, in words. Such a row is a headline only as a last resort, and is never compared. */
  shortfall: () => null,
  /** A reading this near a moment speaks for it. With 0, the slot that holds the moment does. */
  nearMs: 0,
  /** A band outside which statistics list each reading. */
  usual: undefined,
};

const FUELS = {
  spot: true,
  freshMs: 45 * MINUTE_MS,
  lagMs: HALF_HOUR_MS,
  // The rules for impossible values need the half hours after.
  settledToMs: after(3 * HOUR_MS),
  recentMs: 20 * MINUTE_MS,
  widenedMs: 2 * HOUR_MS,
  requestMs: 3 * DAY_MS,
};

/**
 * `fetch` gets records from a GridFeed, and `toRows` turns them into `{timeMs, values}`, oldest first.
 * `values` holds an integer for each of `columns`, which gives its limits. A `forecast` of 1 is never final.
 *
 * A value is stale after `freshMs`. Frequency's limit is a product rule; the others exceed a healthy feed's age on
 * the slowest auto-refresh.
 *
 * `metric.read(values)` is the feed's one number, shown in `unit(number, demandUnit)`. A snapshot keeps it as `field`,
 * divided by `per`. `better` is the sign of a good change, and `signWords(number)` stands in for a sign.
 * `isEstimated(values)` says whether it is badged so.
 */
const TABLE = {
  demand: {
    freshMs: 2 * HOUR_MS,
    lagMs: HALF_HOUR_MS,
    byUkDay: true,
    columns: { mw: DEMAND_MW },
    fetch: (gridFeed, range, options) => gridFeed.getDemand(range, options),
    toRows: rowsOf(reading => ({ mw: Math.round(reading.value) })),
    metric: {
      name: 'Demand',
      field: 'demandGW',
      per: 1000,
      read: ({ mw }) => mw,
      unit: (_, demandUnit) => DEMAND_UNITS[demandUnit],
    },
  },
  frequency: {
    freshMs: 5 * MINUTE_MS,
    stepMs: FREQUENCY_STEP_MS,
    settledToMs: after(10 * MINUTE_MS),
    minGapMs: 3 * FREQUENCY_STEP_MS,
    requestMs: DAY_MS,
    recentMs: 10 * MINUTE_MS,
    reachMs: HOUR_MS,
    nearMs: MINUTE_MS,
    usual: NORMAL_MILLIHZ,
    columns: { milliHz: PLAUSIBLE_MILLIHZ },
    fetch: (gridFeed, range, options) => gridFeed.getFrequency(range, options),
    toRows: rowsOf(reading => ({ milliHz: toMilliHz(reading.value) })),
    metric: {
      name: 'Frequency',
      field: 'frequencyHz',
      per: 1000,
      read: ({ milliHz }) => milliHz,
      unit: () => HERTZ,
    },
  },
  carbon: {
    freshMs: 65 * MINUTE_MS,
    columns: { grams: CARBON_GRAMS, forecast: FLAG },
    fetch: (gridFeed, range, options) => gridFeed.getCarbon(range, options),
    toRows: rowsOf(reading => ({ grams: Math.round(reading.value), forecast: Number(reading.estimated) })),
    metric: {
      name: 'Carbon intensity',
      field: 'carbonG',
      per: 1,
      better: -1,
      read: ({ grams }) => grams,
      isEstimated: ({ forecast }) => forecast === 1,
      unit: () => GRAMS_PER_KWH,
    },
  },
  generation: {
    ...FUELS,
    columns: { ...bySource(() => OUTPUT_MW), hasEstimates: FLAG },
    fetch: (gridFeed, range, options) => gridFeed.getGeneration(range, options),
    toRows: rowsOf(interval => ({
      ...bySource(id => Math.round(interval[`${id}MW`])),
      hasEstimates: Number(interval.estimated),
    })),
    partnerId: 'estimates',
    /** Without estimates there is no mix. */
    join(mix, small) {
      if (mix.hasEstimates) return mix;
      return small && { ...mix, wind: mix.wind + small.wind, solar: small.solar, hasEstimates: 1 };
    },
    metric: {
      name: 'Low-carbon share',
      field: 'lowCarbonPct',
      per: 1,
      better: 1,
      read: lowCarbonPct,
      isEstimated: () => true,
      unit: () => PERCENT,
    },
  },
  interconnectors: {
    ...FUELS,
    columns: Object.fromEntries(KNOWN_LINK_KEYS.map(key => [key, FLOW_MW])),
    otherColumns: FLOW_MW,
    shortfall: describeLinkCount,
    fetch: (gridFeed, range, options) => gridFeed.getInterconnectors(range, options),
    toRows: linkRows,
    metric: {
      name: 'Interconnectors',
      field: 'netImportMW',
      per: 1,
      read: netImportMW,
      unit: netFlowUnit,
      signWords: netFlowWords,
    },
  },
  price: {
    freshMs: 2 * HOUR_MS,
    byUkDay: true,
    columns: { pence: PRICE_GBP.map(pounds => pounds * 100) },
    fetch: async (gridFeed, range, options) =>
      (await Promise.all(ukDatesIn(range).map(date => gridFeed.getPrices(date, options)))).flat(),
    toRows: rowsOf(point => ({ pence: Math.round(point.priceGBPperMWh * 100) })),
    metric: {
      name: 'Wholesale price',
      field: 'priceGBP',
      per: 100,
      better: -1,
      read: ({ pence }) => pence,
      unit: () => POUNDS_PER_MWH,
    },
  },
  gas: {
    freshMs: 2 * DAY_MS,
    stepMs: DAY_MS,
    chunkMs: 64 * DAY_MS,
    keepMs: GAS_DAYS * DAY_MS,
    lagMs: 15 * HOUR_MS,
    // Old days get revised, so every request is for all of them, and no day needs one of its own to settle.
    settledToMs: after(0),
    recentMs: GAS_DAYS * DAY_MS,
    restMs: HOUR_MS,
    columns: { gwh: GAS_GWH },
    fetch: (gridFeed, _, options) => gridFeed.getGasStorage(GAS_DAYS, options),
    toRows: days =>
      days.map(day => ({ timeMs: parseDate(day.date), values: { gwh: Math.round(day.stockGWh) } })),
    metric: {
      name: 'Gas storage',
      field: 'gasGWh',
      per: 1,
      read: ({ gwh }) => gwh,
      unit: () => GIGAWATT_HOURS,
    },
  },
};

/** Feeds that only complete another, so have no tile or metric. */
const PARTNERS = {
  estimates: {
    freshMs: HALF_HOUR_MS,
    // A day is rewritten at some time on the morning after it, so it has settled once that day is over.
    settledToMs: nowMs => ukMidnightMs(ukDate(nowMs - DAY_MS)) - 1,
    // NESO allows two calls a minute of 20 days each, so a refresh and one more request cover 30 days.
    reachMs: 11.25 * DAY_MS,
    requestMs: 19 * DAY_MS,
    aheadMs: DAY_MS,
    restMs: HOUR_MS,
    columns: { wind: EMBEDDED_MW, solar: EMBEDDED_MW },
    fetch: (gridFeed, range, options) => gridFeed.getEstimates(range, options),
    toRows: rowsOf(({ windMW, solarMW }) => ({
      wind: Math.round(windMW),
      solar: Math.round(solarMW),
    })),
  },
};

export const FEED_IDS = Object.keys(TABLE);

export const CACHED_IDS = [...FEED_IDS, ...Object.keys(PARTNERS)];

export const byFeed = valueOf => Object.fromEntries(CACHED_IDS.map(id => [id, valueOf(id)]));

export const FEEDS = byFeed(id => ({ id, ...DEFAULTS, ...(TABLE[id] ?? PARTNERS[id]) }));

/** Where every refresh made at `nowMs` starts, if not before. */
export const recentFromMs = ({ recentMs, byUkDay }, nowMs) =>
  byUkDay ? ukMidnightMs(ukDate(nowMs - recentMs)) : nowMs - recentMs;

/** The earliest time that it can cover. */
export const reachFromMs = (feed, nowMs) => Math.min(recentFromMs(feed, nowMs), nowMs - feed.reachMs);

/** The feed's id, after its partner's if it has one. */
export const withPartner = feedId => [FEEDS[feedId].partnerId, feedId].filter(Boolean);
