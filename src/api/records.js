import { isoInstant } from '../utils/isoTime';
import { SOURCES } from '../utils/mix';

/**
 * GridFeed, which the live feed and the stand-in both implement. A range is `{fromMs, toMs}`, both ends
 * included. Each method resolves to records, oldest first with no duplicates, or rejects with a FeedError.
 *
 *   getDemand(range), getFrequency(range), getCarbon(range)
 *     Reading {id, metric, timestamp, value, unit, estimated, fetchedAt}
 *   getGeneration(range, {spot, force})
 *     GenerationInterval {timestamp, windMW, solarMW, gasMW, nuclearMW, biomassMW, hydroMW, otherMW, estimated}
 *   getInterconnectors(range, {spot})
 *     InterconnectorFlow {timestamp, countryCode (null if unknown), linkName, flowMW (import > 0), estimated}
 *   getPrices(ukDate)    PricePoint {timestamp, priceGBPperMWh}
 *   getGasStorage(days)  GasStorageDay {date, stockGWh}
 *
 * `spot` asks for 5-minute snapshots rather than half hours; `force` renews estimates that are still fresh.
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

/** Always estimated: solar and small wind are not metered. */
export const toGenerationInterval = (timeMs, mix) => ({
  timestamp: isoInstant(timeMs),
  ...Object.fromEntries(SOURCES.map(({ id }) => [`${id}MW`, mix[id]])),
  estimated: true,
});

export const toFlow = (timeMs, link, flowMW) => ({
  timestamp: isoInstant(timeMs),
  ...link,
  flowMW,
  estimated: false,
});

export const toPricePoint = ({ timeMs, value }) => ({ timestamp: isoInstant(timeMs), priceGBPperMWh: value });
