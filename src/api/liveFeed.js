import {
  believedFlows,
  believedMixes,
  CARBON_LOOK_BACK_MS,
  FUEL_NEIGHBOURS,
  SPOT_STEP_MS,
} from '../utils/impossible';
import { isoDate } from '../utils/isoTime';
import { HALF_HOUR_MS, isInRange, MINUTE_MS } from '../utils/time';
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
import { fuelMoments } from './fuels';
import { createHttp } from './http';
import { GAS_URL, gasBody, NATIONAL_GAS, parseGas } from './nationalGas';
import { embeddedUrl, NESO, NESO_LIMIT, parseEmbedded } from './neso';
import { createRateLimit } from './rateLimit';
import { toEstimate, toFlows, toGenerationInterval, toPricePoint, toReadings } from './records';

/** A reading dated later than this after the reply that carried it is false. */
const AHEAD_OF_REPLY_MS = MINUTE_MS;

const upToReply = ({ fromMs, toMs }, { repliedMs }) => ({
  fromMs,
  toMs: Math.min(toMs, repliedMs + AHEAD_OF_REPLY_MS),
});

const within = (range, points) => points.filter(({ timeMs }) => isInRange(range, timeMs));

/** GridFeed (see records.js) on the four public providers. */
export function createLiveFeed({ fetch = globalThis.fetch, now = Date.now } = {}) {
  const http = createHttp({ fetch, now });
  const nesoTurn = createRateLimit({ ...NESO_LIMIT, now });

  async function elexonPoints(urlOf, parse, range, signal) {
    const reply = await http(ELEXON, urlOf(range), { signal });
    return parse(reply.json, upToReply(range, reply));
  }

  /** Asks past both ends of the range, since a moment is believed or not by its neighbours. */
  async function fuels(believed, range, { spot = false, signal }) {
    const stepMs = spot ? SPOT_STEP_MS : HALF_HOUR_MS;
    const marginMs = FUEL_NEIGHBOURS * stepMs;
    const widened = { fromMs: range.fromMs - marginMs, toMs: range.toMs + marginMs };
    const points = await elexonPoints(asked => fuelsUrl(asked, stepMs), parseFuels, widened, signal);
    return within(range, believed(fuelMoments(points), spot));
  }

  return {
    async getFrequency(range, { signal } = {}) {
      return toReadings('frequency', await elexonPoints(frequencyUrl, parseFrequency, range, signal), now());
    },

    async getDemand(range, { signal } = {}) {
      return toReadings('demand', await elexonPoints(demandUrl, parseDemand, range, signal), now());
    },

    async getCarbon(range, { signal } = {}) {
      const widened = { ...range, fromMs: range.fromMs - CARBON_LOOK_BACK_MS };
      const replies = await Promise.all(
        carbonUrls(widened).map(url => http(CARBON_INTENSITY, url, { signal })),
      );
      if (replies.length === 0) return [];
      // Later periods come too, as forecasts, and must not pass for the half hour in progress.
      const begun = { ...widened, toMs: Math.min(range.toMs, replies[0].repliedMs) };
      const bodies = replies.map(reply => reply.json);
      return toReadings('carbon', within(range, parseCarbon(bodies, begun)), now());
    },

    async getGeneration(range, options = {}) {
      return (await fuels(believedMixes, range, options)).map(toGenerationInterval);
    },

    async getEstimates(range, { signal, onWait } = {}) {
      await nesoTurn({ signal, onWait });
      const { json } = await http(NESO, embeddedUrl(range), { signal });
      return parseEmbedded(json, range).map(point => toEstimate(point, now()));
    },

    async getInterconnectors(range, options = {}) {
      return (await fuels(believedFlows, range, options)).flatMap(toFlows);
    },

    async getPrices(date, { signal } = {}) {
      return (await elexonPoints(priceUrl, parsePrices, ukDayRange(date), signal)).map(toPricePoint);
    },

    async getGasStorage(days, { signal } = {}) {
      const range = lastUkDates(days, now());
      const { json } = await http(NATIONAL_GAS, GAS_URL, { body: gasBody(range), signal });
      return parseGas(json, range).map(({ timeMs, value }) => ({ date: isoDate(timeMs), stockGWh: value }));
    },
  };
}
