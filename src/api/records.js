import { isoInstant } from '../utils/isoTime';
import { LINKS } from '../utils/links';
import { SOURCES } from '../utils/mix';

/**
 * GridFeed, which the live feed and the stand-in both implement. A range is `{fromMs, toMs}`, both ends
 * included. Each method resolves to records, oldest first with no duplicates, or rejects with a FeedError.
 *
 *   getDemand(range), getFrequency(range), getCarbon(range)
 *     Reading {id, metric, timestamp, value, unit, estimated, fetchedAt}
 *   getGeneration(range), metered only, so with no solar or small wind
 *     GenerationInterval {timestamp, windMW, solarMW, gasMW, nuclearMW, biomassMW, hydroMW, otherMW, estimated}
 *   getEstimates(range), of solar and small wind, which may run ahead of the clock
 *     Estimate {timestamp, windMW, solarMW}
 *   getInterconnectors(range)
 *     InterconnectorFlow {timestamp, countryCode (null if unknown), linkName, flowMW (import > 0), estimated}
 *   getPrices(ukDate)    PricePoint {timestamp, priceGBPperMWh}
 *   getGasStorage(days)  GasStorageDay {date, stockGWh}
 *
 * Each also takes `{signal, spot, onWait, onReply}`. `signal` cancels it. `spot` asks for generation or flows every 5 minutes
 * rather than by the half hour. `onWait(reason)` hears of a wait for a provider's rate limit, and null when it ends.
 * `onReply({provider, sent, refusedMs})` hears of each good reply: the range in which it was sent, or null if it does
 * not say, and the times at which it held an impossible value.
 */

const UNITS = { demand: 'MW', frequency: 'Hz', carbon: 'gCO2/kWh' };

/** From `{timeMs, value, estimated?}` points. */
export function toReadings(metric, points, nowMs) {
  const fetchedAt = isoInstant(nowMs);
  const unit = UNITS[metric];
  return points.map(({ timeMs, value, estimated = false }) => {
    const timestamp = isoInstant(timeMs);
    return { id: `${metric}:${timestamp}`, metric, timestamp, value, unit, estimated, fetchedAt };
  });
}

export const toGenerationInterval = ({ timeMs, mix }) => ({
  timestamp: isoInstant(timeMs),
  ...Object.fromEntries(SOURCES.map(({ id }) => [`${id}MW`, mix[id]])),
  estimated: false,
});

export const toEstimate = ({ timeMs, windMW, solarMW }) => ({
  timestamp: isoInstant(timeMs),
  windMW,
  solarMW,
});

/** From MW by Elexon's code for each link. */
export const toFlows = ({ timeMs, flows }) =>
  Object.entries(flows).map(([code, flowMW]) => ({
    timestamp: isoInstant(timeMs),
    countryCode: LINKS[code]?.countryCode ?? null,
    linkName: LINKS[code]?.linkName ?? code,
    flowMW,
    estimated: false,
  }));

export const toPricePoint = ({ timeMs, value }) => ({ timestamp: isoInstant(timeMs), priceGBPperMWh: value });
