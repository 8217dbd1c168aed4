import { fixedGrid } from '../src/api/standIn/fixedGrid';
import { DAY_MS, HOUR_MS, isInRange, MINUTE_MS } from '../src/utils/time';
import { ukDate, ukDayRange } from '../src/utils/ukTime';
import { createFakeProviders } from './fakeProviders';
import { ROUTES, rowsOfReply } from './providerReplies';

// Providers whose true values are known for every slot, and which misbehave on demand.

const ripple = (timeMs, size) => Math.floor(timeMs / 15_000) % size;
const FREQUENCY_REVISED_AFTER_MS = 4 * MINUTE_MS;

/**
 * For each feed: the `column` that is checked, the `grid` value behind it, and the most that the newest reading trails
 * the clock when the source is healthy and the app is on default settings.
 */
export const CHECKED = {
  frequency: { column: 'milliHz', grid: 'frequencyHz', behindMs: 5 * MINUTE_MS },
  demand: { column: 'mw', grid: 'demandMW', behindMs: 81 * MINUTE_MS },
  carbon: { column: 'grams', grid: 'carbonG', behindMs: 36 * MINUTE_MS },
  generation: { column: 'solar', grid: 'mix', behindMs: 66 * MINUTE_MS },
  interconnectors: { column: 'FR|IFA', grid: 'flowsMW', behindMs: 66 * MINUTE_MS },
  price: { column: 'pence', grid: 'priceGBP', behindMs: 51 * MINUTE_MS },
  gas: { column: 'gwh', grid: 'gasGWh', behindMs: 41.2 * HOUR_MS },
};

export function createWorld() {
  const providers = createFakeProviders();
  const rewrites = [];
  let isWithheld = () => false;
  const rewritesOf = timeMs => rewrites.filter(day => isInRange(day, timeMs)).length;

  /** Every value that a slot has had, in stored numbers. The last is the true one. */
  const versions = {
    frequency: timeMs => [49701 + ripple(timeMs, 601), 49700 + ripple(timeMs, 601)],
    demand: timeMs => [20000 + ripple(timeMs, 997)],
    carbon: timeMs => [107 + ripple(timeMs, 31), 100 + ripple(timeMs, 31)],
    generation: timeMs =>
      Array.from(
        { length: rewritesOf(timeMs) + 1 },
        (_, i) => 1000 + (Math.floor(timeMs / (HOUR_MS / 2)) % 97) + 100 * i,
      ),
    interconnectors: timeMs => [1 + ripple(timeMs, 991)],
    price: timeMs => [100 * (ripple(timeMs, 89) - 10)],
    gas: timeMs => [9000 + ripple(timeMs, 499)],
  };
  const truth = (feedId, timeMs) => versions[feedId](timeMs).at(-1);

  const published = {
    frequency: (timeMs, nowMs) =>
      versions.frequency(timeMs)[Number(nowMs - timeMs >= FREQUENCY_REVISED_AFTER_MS)] / 1000,
    demand: timeMs => truth('demand', timeMs),
    carbon: timeMs => truth('carbon', timeMs),
    generation: timeMs => ({ ...fixedGrid.mix(), solar: truth('generation', timeMs) }),
    price: timeMs => truth('price', timeMs) / 100,
    gas: timeMs => truth('gas', timeMs),
  };
  for (const [feedId, valueAt] of Object.entries(published))
    providers.grid[CHECKED[feedId].grid] = (timeMs, nowMs) =>
      isWithheld(timeMs, nowMs) ? null : valueAt(timeMs, nowMs);
  providers.grid.flowsMW = timeMs => ({ ...fixedGrid.flowsMW(), INTFR: truth('interconnectors', timeMs) });

  const routeOf = n => [...Object.keys(ROUTES), '*'][n % (Object.keys(ROUTES).length + 1)];
  const delay = ms => new Promise(resolve => setTimeout(resolve, ms));

  return {
    providers,
    versions,
    truth,
    heal() {
      providers.heal();
      isWithheld = () => false;
    },
    /** Each takes a random whole number. */
    faults: {
      late: n => (isWithheld = (timeMs, nowMs) => timeMs > nowMs - (5 + (n % 200)) * MINUTE_MS),
      gap(n) {
        const fromMs = Date.now() - (n % 1800) * MINUTE_MS;
        isWithheld = timeMs => timeMs >= fromMs && timeMs < fromMs + 40 * MINUTE_MS;
      },
      empty: n => providers.on(routeOf(n), ({ json }) => rowsOfReply(json).splice(0)),
      slow: n => providers.on(routeOf(n), () => delay((n % 20) * 1000)),
      failing: n => providers.on(routeOf(n), { status: [403, 429, 500][(n >> 4) % 3] }),
      deadSpot: () => providers.on('*', { unreachable: true }),
      lateActuals: () =>
        providers.on('carbon', ({ json }) => json.data.forEach(({ intensity }) => (intensity.actual = null))),
      rewriteYesterday: () => rewrites.push(ukDayRange(ukDate(Date.now() - DAY_MS))),
    },
  };
}
