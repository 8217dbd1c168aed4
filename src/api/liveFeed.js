import {
  believedCarbon,
  believedDemand,
  believedEstimates,
  believedFlows,
  believedGas,
  believedMixes,
  CARBON_LOOK_BACK_MS,
  FUEL_NEIGHBOURS,
  SPOT_STEP_MS,
} from '../utils/impossible';
import { isoDate } from '../utils/isoTime';
import { CLOCK_SLACK_MS, HALF_HOUR_MS, isInRange } from '../utils/time';
import { lastUkDates, ukDayRange } from '../utils/ukTime';
import { CARBON_INTENSITY, carbonUrls, parseCarbon, toCarbonPoints } from './carbonIntensity';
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

const upTo = (lastMs, { fromMs, toMs }) => ({ fromMs, toMs: Math.min(toMs, lastMs) });

/**
 * For a reply that has parsed, and so is no error or login page: the range's points that can be `believed`.
 * The caller hears when the reply was sent, and which times held something impossible.
 */
function accept({ provider, sent }, { range, points, believed = points }, { onReply }) {
  const isWanted = ({ timeMs }) => isInRange(range, timeMs);
  const kept = believed !== points && new Set(believed);
  const refused = kept ? points.filter(point => !kept.has(point) && isWanted(point)) : [];
  onReply?.({ provider, sent, refusedMs: refused.map(({ timeMs }) => timeMs) });
  return believed.filter(isWanted);
}

/** GridFeed (see records.js) on the four public providers. */
export function createLiveFeed({ fetch = globalThis.fetch, now = Date.now } = {}) {
  const http = createHttp({ fetch, now });
  const nesoTurn = createRateLimit(NESO_LIMIT);
  const notAhead = range => upTo(now() + CLOCK_SLACK_MS, range);

  async function elexonPoints({ urlOf, parse, believe }, range, options) {
    const reply = await http(ELEXON, urlOf(range), options);
    const points = parse(reply.json, notAhead(range));
    return accept(reply, { range, points, believed: believe?.(points) }, options);
  }

  /** Asks past both ends of the range, since a moment is believed or not by its neighbours. */
  async function fuels({ believe, isPublished }, range, options) {
    const stepMs = options.spot ? SPOT_STEP_MS : HALF_HOUR_MS;
    const marginMs = FUEL_NEIGHBOURS * stepMs;
    const widened = { fromMs: range.fromMs - marginMs, toMs: range.toMs + marginMs };
    const reply = await http(ELEXON, fuelsUrl(widened, stepMs), options);
    const moments = fuelMoments(parseFuels(reply.json, notAhead(widened)));
    const believed = believe(moments, options.spot);
    return accept(reply, { range, points: moments.filter(isPublished), believed }, options);
  }

  return {
    async getFrequency(range, options = {}) {
      const route = { urlOf: frequencyUrl, parse: parseFrequency };
      return toReadings('frequency', await elexonPoints(route, range, options), now());
    },

    async getDemand(range, options = {}) {
      const route = { urlOf: demandUrl, parse: parseDemand, believe: believedDemand };
      return toReadings('demand', await elexonPoints(route, range, options), now());
    },

    async getCarbon(range, options = {}) {
      const widened = { ...range, fromMs: range.fromMs - CARBON_LOOK_BACK_MS };
      const replies = await Promise.all(carbonUrls(widened).map(url => http(CARBON_INTENSITY, url, options)));
      const bodies = replies.map(reply => reply.json);
      // Later periods come too, as forecasts, and must not pass for the half hour in progress.
      const points = parseCarbon(bodies, upTo(now(), widened));
      const periods = accept(replies.at(-1), { range, points, believed: believedCarbon(points) }, options);
      return toReadings('carbon', toCarbonPoints(periods), now());
    },

    async getGeneration(range, options = {}) {
      const part = { believe: believedMixes, isPublished: ({ mix }) => mix !== null };
      return (await fuels(part, range, options)).map(toGenerationInterval);
    },

    async getEstimates(range, options = {}) {
      await nesoTurn(options);
      const reply = await http(NESO, embeddedUrl(range), options);
      const points = parseEmbedded(reply.json, range);
      return accept(reply, { range, points, believed: believedEstimates(points) }, options).map(toEstimate);
    },

    async getInterconnectors(range, options = {}) {
      const part = { believe: believedFlows, isPublished: ({ flows }) => Object.keys(flows).length > 0 };
      return (await fuels(part, range, options)).flatMap(toFlows);
    },

    async getPrices(date, options = {}) {
      const route = { urlOf: priceUrl, parse: parsePrices };
      return (await elexonPoints(route, ukDayRange(date), options)).map(toPricePoint);
    },

    async getGasStorage(days, options = {}) {
      const range = lastUkDates(days, now());
      const reply = await http(NATIONAL_GAS, GAS_URL, { ...options, body: gasBody(range) });
      const points = parseGas(reply.json, range);
      return accept(reply, { range, points, believed: believedGas(points) }, options).map(
        ({ timeMs, value }) => ({
          date: isoDate(timeMs),
          stockGWh: value,
        }),
      );
    },
  };
}
