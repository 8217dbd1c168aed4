import { isoDate } from '../utils/isoTime';
import { floorTo, HALF_HOUR_MS } from '../utils/time';
import { lastUkDates, ukDayRange } from '../utils/ukTime';
import { CARBON_INTENSITY, carbonUrls, parseCarbon } from './carbonIntensity';
import {
  demandUrl,
  ELEXON,
  frequencyUrl,
  fuelsUrl,
  parseDemand,
  parseFrequency,
  parseFuels,
  parsePrices,
  priceUrl,
} from './elexon';
import { createEmbeddedEstimates } from './embeddedEstimates';
import { linkFlows, meteredMixes } from './fuels';
import { createHttp } from './http';
import { GAS_URL, gasBody, NATIONAL_GAS, parseGas } from './nationalGas';
import { toFlow, toGenerationInterval, toPricePoint, toReadings } from './records';

const noNotes = async () => ({ value: undefined, save: () => {} });

/** GridFeed (see records.js) on the four public providers. */
export function createLiveFeed({ fetch = globalThis.fetch, now = Date.now, openNote = noNotes } = {}) {
  const http = createHttp({ fetch, now });
  const embeddedEstimates = createEmbeddedEstimates({ http, now, openNote });

  async function fuelPoints(range, spot, marginMs = 0) {
    const json = await http(ELEXON, fuelsUrl(range, spot));
    return parseFuels(json, { fromMs: range.fromMs - marginMs, toMs: range.toMs + marginMs });
  }

  return {
    async getFrequency(range) {
      return toReadings('frequency', parseFrequency(await http(ELEXON, frequencyUrl(range)), range), now());
    },

    async getDemand(range) {
      return toReadings('demand', parseDemand(await http(ELEXON, demandUrl(range)), range), now());
    },

    async getCarbon(range) {
      const begun = { fromMs: range.fromMs, toMs: Math.min(range.toMs, now()) };
      const replies = await Promise.all(carbonUrls(begun).map(url => http(CARBON_INTENSITY, url)));
      return toReadings('carbon', parseCarbon(replies, begun), now());
    },

    async getGeneration(range, { spot = false, force = false } = {}) {
      // The margin shows a dropout just outside the range, which spoils the half hour just inside.
      const [points, estimates] = await Promise.all([
        fuelPoints(range, spot, HALF_HOUR_MS),
        embeddedEstimates(range, force),
      ]);
      return meteredMixes(points, spot).flatMap(({ timeMs, mix }) => {
        const estimate = estimates.get(floorTo(timeMs, HALF_HOUR_MS));
        if (!estimate || timeMs < range.fromMs || timeMs > range.toMs) return [];
        return toGenerationInterval(timeMs, {
          ...mix,
          wind: mix.wind + estimate.windMW,
          solar: estimate.solarMW,
        });
      });
    },

    async getInterconnectors(range, { spot = false } = {}) {
      return linkFlows(await fuelPoints(range, spot)).map(({ timeMs, link, flowMW }) =>
        toFlow(timeMs, link, flowMW),
      );
    },

    async getPrices(date) {
      const range = ukDayRange(date);
      return parsePrices(await http(ELEXON, priceUrl(range)), range).map(toPricePoint);
    },

    async getGasStorage(days) {
      const range = lastUkDates(days, now());
      const json = await http(NATIONAL_GAS, GAS_URL, gasBody(range));
      return parseGas(json, range).map(({ timeMs, value }) => ({ date: isoDate(timeMs), stockGWh: value }));
    },
  };
}
