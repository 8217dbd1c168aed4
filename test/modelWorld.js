import { fixedGrid } from '../src/api/standIn/fixedGrid';
import { DAY_MS, HOUR_MS, isInRange, MINUTE_MS } from '../src/utils/time';
import { ukDate, ukDayRange } from '../src/utils/ukTime';
import { createFakeProviders } from './fakeProviders';
import { ROUTES, rowsOfReply } from './providerReplies';

// Providers that publish in batches, revise, emit dropouts, and misbehave further on demand.

const ripple = (timeMs, size) => Math.floor(timeMs / 15_000) % size;

/** Each within its feed's settling time. */
const REVISED_AFTER_MS = {
  frequency: 4 * MINUTE_MS,
  demand: 7 * HOUR_MS,
  carbon: 5 * HOUR_MS,
  interconnectors: 2 * HOUR_MS,
  price: 3 * HOUR_MS,
};

/** An hour in every five has a dropout averaged in. Its second half hour passes until the next is published. */
function meteredMix(timeMs) {
  const mix = fixedGrid.mix();
  return Math.floor(timeMs / HOUR_MS) % 5 === 0 ? { ...mix, wind: 7000, gas: 3000, nuclear: 2000 } : mix;
}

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

  /** Every value that a slot has had, in stored numbers. The last is the settled one. */
  const versions = {
    frequency: timeMs => [49701 + ripple(timeMs, 601), 49700 + ripple(timeMs, 601)],
    demand: timeMs => [20900 + ripple(timeMs, 997), 20000 + ripple(timeMs, 997)],
    carbon: timeMs => [110, 107, 103, 100].map(grams => grams + ripple(timeMs, 31)),
    generation: timeMs =>
      Array.from(
        { length: rewritesOf(timeMs) + 1 },
        (_, i) => 1000 + (Math.floor(timeMs / (HOUR_MS / 2)) % 97) + 100 * i,
      ),
    interconnectors: timeMs => [51 + ripple(timeMs, 991), 1 + ripple(timeMs, 991)],
    price: timeMs => [100 * ripple(timeMs, 89), 100 * (ripple(timeMs, 89) - 10)],
    gas: timeMs => [9000 + ripple(timeMs, 499)],
  };
  function stored(feedId, timeMs, nowMs) {
    const isRevised = nowMs - timeMs >= (REVISED_AFTER_MS[feedId] ?? 0);
    return versions[feedId](timeMs).at(isRevised ? -1 : -2);
  }

  const toGridValue = {
    frequency: milliHz => milliHz / 1000,
    generation: (solar, timeMs) => ({ ...meteredMix(timeMs), solar }),
    interconnectors: INTFR => ({ ...fixedGrid.flowsMW(), INTFR }),
    price: pence => pence / 100,
  };
  for (const [feedId, { grid }] of Object.entries(CHECKED))
    providers.grid[grid] = (timeMs, nowMs) => {
      const value = stored(feedId, timeMs, nowMs);
      return isWithheld(timeMs, nowMs) ? null : (toGridValue[feedId]?.(value, timeMs) ?? value);
    };

  const routeOf = n => [...Object.keys(ROUTES), '*'][n % (Object.keys(ROUTES).length + 1)];
  const delay = ms => new Promise(resolve => setTimeout(resolve, ms));

  return {
    providers,
    versions,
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
