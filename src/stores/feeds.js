import { FREQUENCY_STEP_MS, NORMAL_MILLIHZ, PLAUSIBLE_MILLIHZ, toMilliHz } from '../utils/frequency';
import { parseDate } from '../utils/isoTime';
import { CARBON_GRAMS, DEMAND_MW, FLOW_MW, GAS_GWH, OUTPUT_MW, PRICE_GBP } from '../utils/limits';
import { linkKey } from '../utils/links';
import { bySource } from '../utils/mix';
import { DAY_MS, HALF_HOUR_MS, HOUR_MS, MINUTE_MS } from '../utils/time';
import { ukDatesIn } from '../utils/ukTime';

/** A year, the 90-day chart and the three-day fallback. */
const GAS_DAYS = 460;
const FLAG = [0, 1];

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
  /** The time between slots, and the time that one stored page holds. */
  stepMs: HALF_HOUR_MS,
  pageMs: DAY_MS,
  keepMs: 35 * DAY_MS,
  /** The most that one history request asks for. */
  requestMs: 10 * DAY_MS,
  /** A refresh asks for `recentMs`; if that is empty and nothing as new is cached, once more for `widenedMs`. */
  recentMs: 2 * HOUR_MS,
  widenedMs: DAY_MS,
  /** History that the tile draws, which a refresh keeps whole. */
  traceMs: 0,
  /** Slots younger than this may still change, so they are not yet remembered as fetched. */
  settleMs: 0,
  /** An automatic refresh skips the feed for this long after a success. */
  restMs: 0,
  /** True where a refresh gets 5-minute snapshots, which are a headline but no part of the half-hourly history. */
  spot: false,
  /** Limits for columns that `columns` does not name; null allows none. */
  otherColumns: null,
  /** A band outside which statistics list each reading. */
  usual: undefined,
};

const FUELS = {
  spot: true,
  recentMs: 20 * MINUTE_MS,
  widenedMs: 2 * HOUR_MS,
  settleMs: HOUR_MS,
  requestMs: 3 * DAY_MS,
};

/**
 * `fetch` gets records from a GridFeed, and `toRows` turns them into `{timeMs, values}`, oldest first.
 * `values` holds an integer for each of `columns`, which gives its limits.
 */
const TABLE = {
  demand: {
    columns: { mw: DEMAND_MW },
    fetch: (gridFeed, range) => gridFeed.getDemand(range),
    toRows: rowsOf(reading => ({ mw: Math.round(reading.value) })),
  },
  frequency: {
    stepMs: FREQUENCY_STEP_MS,
    requestMs: DAY_MS,
    recentMs: 10 * MINUTE_MS,
    traceMs: HOUR_MS,
    usual: NORMAL_MILLIHZ,
    columns: { milliHz: PLAUSIBLE_MILLIHZ },
    fetch: (gridFeed, range) => gridFeed.getFrequency(range),
    toRows: rowsOf(reading => ({ milliHz: toMilliHz(reading.value) })),
  },
  carbon: {
    settleMs: HOUR_MS,
    columns: { grams: CARBON_GRAMS, estimated: FLAG },
    fetch: (gridFeed, range) => gridFeed.getCarbon(range),
    toRows: rowsOf(reading => ({ grams: Math.round(reading.value), estimated: Number(reading.estimated) })),
  },
  generation: {
    ...FUELS,
    columns: { ...bySource(() => OUTPUT_MW), estimated: FLAG },
    fetch: (gridFeed, range, options) => gridFeed.getGeneration(range, options),
    toRows: rowsOf(interval => ({
      ...bySource(id => Math.round(interval[`${id}MW`])),
      estimated: Number(interval.estimated),
    })),
  },
  interconnectors: {
    ...FUELS,
    columns: {},
    otherColumns: FLOW_MW,
    fetch: (gridFeed, range, options) => gridFeed.getInterconnectors(range, options),
    toRows: linkRows,
  },
  price: {
    columns: { pence: PRICE_GBP.map(pounds => pounds * 100) },
    fetch: async (gridFeed, range) =>
      (await Promise.all(ukDatesIn(range).map(date => gridFeed.getPrices(date)))).flat(),
    toRows: rowsOf(point => ({ pence: Math.round(point.priceGBPperMWh * 100) })),
  },
  gas: {
    stepMs: DAY_MS,
    pageMs: 64 * DAY_MS,
    keepMs: GAS_DAYS * DAY_MS,
    // Old days get revised, so every request is for the whole window.
    recentMs: GAS_DAYS * DAY_MS,
    widenedMs: 0,
    restMs: HOUR_MS,
    columns: { gwh: GAS_GWH },
    fetch: gridFeed => gridFeed.getGasStorage(GAS_DAYS),
    toRows: days =>
      days.map(day => ({ timeMs: parseDate(day.date), values: { gwh: Math.round(day.stockGWh) } })),
  },
};

export const FEED_IDS = Object.keys(TABLE);

export const byFeed = valueOf => Object.fromEntries(FEED_IDS.map(id => [id, valueOf(id)]));

export const FEEDS = byFeed(id => ({ id, ...DEFAULTS, ...TABLE[id] }));
