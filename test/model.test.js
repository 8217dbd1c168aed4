import { isDeepStrictEqual } from 'node:util';
import fc from 'fast-check';
import { valuesAtTime } from '../src/stores/cache/chunks';
import { FEED_IDS, FEEDS } from '../src/stores/feeds';
import { rangeAround, rangeToLoad } from '../src/stores/moment';
import { rollingRangeAt } from '../src/stores/rangeHooks';
import { describeCoverage } from '../src/utils/coverage';
import { isStale } from '../src/utils/freshness';
import { mergeSpans, spansHold } from '../src/utils/spans';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS, stepsIn } from '../src/utils/time';
import { ukDate, ukDayRange } from '../src/utils/ukTime';
import { CHECKED, createWorld } from './modelWorld';
import { lastMs, openStores, pass, withFakeClock } from './openStores';

withFakeClock();

const RUNS = Number(process.env.MODEL_RUNS ?? 16);
const STEPS = 125;
const CLOCK_ERRORS_MS = [
  0,
  0,
  10 * MINUTE_MS,
  -14 * MINUTE_MS,
  3 * HOUR_MS,
  -3 * HOUR_MS,
  365 * DAY_MS,
  -365 * DAY_MS,
];

const detail = (feedId, days) => ({ feedId, ranges: () => [[feedId, rollingRangeAt(days * DAY_MS)]] });
const compare = days => ({
  ranges: ({ cache, clock }) =>
    FEED_IDS.map(id => {
      const range = rangeAround(
        FEEDS[id],
        (cache.statusOf(id).latest?.timeMs ?? clock.now()) - days * DAY_MS,
      );
      return [id, () => range, range.fromMs];
    }),
  toLoad: rangeToLoad,
});

/** What each screen asks of the stores: its `feedId` if it is a detail, and its `[feedId, rangeAt, key?]` loads. */
const SCREENS = [
  { ranges: () => [] },
  ...[1, 7].map(compare),
  ...[1, 1, 2].map(days => detail('frequency', days)),
  ...[1, 7, 30].flatMap(days => [detail('demand', days), detail('carbon', days)]),
  ...[1, 1, 13].map(days => detail('generation', days)),
  detail('gas', 459),
  { feedId: 'interconnectors', ranges: () => [] },
  {
    feedId: 'price',
    ranges({ clock }) {
      const today = ukDayRange(ukDate(clock.now()));
      return [['price', () => today, today.fromMs]];
    },
  },
];

/** Holds a screen's loads, and replaces one whose range has moved, as its hooks do. Returns the function that leaves. */
function show(app, screen) {
  const loads = new Map();
  function sync() {
    for (const [feedId, rangeAt, key] of screen.ranges(app)) {
      if (loads.has(feedId) && loads.get(feedId).key === key) continue;
      loads.get(feedId)?.stop();
      const loadedAt = nowMs => (screen.toLoad ? screen.toLoad(rangeAt(nowMs)) : rangeAt(nowMs));
      loads.set(feedId, { key, stop: app.createLoad(feedId, loadedAt).start() });
    }
  }
  sync();
  if (screen.feedId) app.schedule.catchUp(screen.feedId);
  else app.schedule.refillIfCleared();
  const timer = setInterval(sync, 10 * SECOND_MS);
  return () => {
    clearInterval(timer);
    for (const load of loads.values()) load.stop();
  };
}

/** Each slot of the screen's ranges as `{timeMs, value}`, with what the screen says of them. */
const rangesShown = (app, screen) =>
  screen.ranges(app).map(([feedId, rangeAt]) => {
    const { fromMs, toMs } = rangeAt(Date.now());
    const range = { fromMs, toMs: Math.min(toMs, Date.now()) };
    const chunks = app.shown(feedId, range);
    const slots = stepsIn(range, FEEDS[feedId].stepMs).map(timeMs => ({
      timeMs,
      value: valuesAtTime(FEEDS[feedId], chunks, timeMs)?.[CHECKED[feedId].column] ?? null,
    }));
    return { feedId, range, slots, unloaded: app.unloaded(feedId, range) };
  });

async function play(steps) {
  const world = createWorld();
  /** The ranges that each GridFeed method has answered for. */
  const answered = { frequency: [], demand: [], carbon: [] };
  const noting = (feedId, get) => async (range, options) => {
    const records = await get(range, options);
    answered[feedId] = mergeSpans([...answered[feedId], [range.fromMs, range.toMs + 1]]);
    return records;
  };
  const wrapFeed = feed => ({
    ...feed,
    getFrequency: noting('frequency', feed.getFrequency),
    getDemand: noting('demand', feed.getDemand),
    getCarbon: noting('carbon', feed.getCarbon),
  });
  let app = await openStores({ providers: world.providers, wrapFeed });
  let screen = SCREENS[0];
  let leave = show(app, screen);

  async function open(next, between = () => {}) {
    leave();
    await between();
    screen = next;
    leave = show(app, screen);
  }

  /** At any time: nothing shown was never published, and whatever is lacking is said or was the source's answer. */
  function expectHonest() {
    for (const feedId of FEED_IDS) {
      const { latest } = app.cache.statusOf(feedId);
      if (latest)
        expect(world.versions[feedId](latest.timeMs)).toContain(latest.values[CHECKED[feedId].column]);
    }
    for (const { feedId, range, slots, unloaded } of rangesShown(app, screen)) {
      const { stepMs, freshMs } = FEEDS[feedId];
      const lacking = slots.filter(({ timeMs, value }) => value === null && Date.now() - timeMs > freshMs);
      const invented = slots.find(
        ({ timeMs, value }) => value !== null && !world.versions[feedId](timeMs).includes(value),
      );
      const unsaid =
        answered[feedId] &&
        lacking.find(({ timeMs }) => !spansHold(unloaded, timeMs) && !spansHold(answered[feedId], timeMs));
      expect([feedId, invented, unsaid]).toEqual([feedId, undefined, undefined]);

      const count = slots.filter(({ value }) => value !== null).length;
      const { loaded, gaps } = describeCoverage(
        { range, name: 'it', stepMs },
        { count, unloaded, nowMs: Date.now(), dueMs: Date.now() - stepMs },
      );
      if (count > 0 && lacking.length > 1 + 0.05 * slots.length) expect(loaded ?? gaps).not.toBeNull();
    }
  }

  /** A fresh install with a right clock, once it has loaded the screen. */
  async function freshInstall() {
    const fresh = await openStores({ providers: world.providers });
    const leaveFresh = show(fresh, screen);
    await pass(100);
    leaveFresh();
    fresh.setForeground(false);
    return fresh;
  }

  /** Whatever the source has not changed in those 21 minutes must be as a fresh install has it. */
  async function expectAsFreshAfter21Minutes() {
    world.heal();
    app.setConnected(true);
    await app.settings.change({ refreshMinutes: 5 });
    const first = await freshInstall();
    await pass(21 * MINUTE_MS);
    const last = await freshInstall();
    expect(Math.abs(app.clock.now() - Date.now())).toBeLessThan(30 * SECOND_MS);
    expect(app.connection.store.getState().offline).toBe(false);
    for (const feedId of FEED_IDS) {
      const { latest, lastError } = app.cache.statusOf(feedId);
      const isCurrent = !isStale(FEEDS[feedId], latest.timeMs, Date.now());
      expect([feedId, lastError, isCurrent]).toEqual([feedId, null, true]);
      expect(Date.now() - latest.timeMs).toBeLessThanOrEqual(CHECKED[feedId].behindMs);
    }
    for (const { feedId, range, slots, unloaded } of rangesShown(app, screen)) {
      const chunks = [app, first, last].map(each => each.shown(feedId, range));
      const differing = slots
        .map(({ timeMs }) => [timeMs, ...chunks.map(each => valuesAtTime(FEEDS[feedId], each, timeMs))])
        .find(
          ([, watched, before, after]) =>
            isDeepStrictEqual(before, after) && !isDeepStrictEqual(watched, after),
        );
      expect([feedId, differing, unloaded]).toEqual([feedId, undefined, []]);
    }
    expect(app.unloaded('frequency', lastMs(HOUR_MS))).toEqual([]);
  }

  const skip = n =>
    jest.setSystemTime(Date.now() + [1, 12, 40, 65, 300, 1500][n % 6] * MINUTE_MS + (n % 60) * SECOND_MS);
  const actions = {
    open: n => open(SCREENS[n % SCREENS.length]),
    wait: n => pass([0, 1, 3, 20, 130, 400][n % 6] * SECOND_MS),
    watch: hours => pass(hours * HOUR_MS),
    refresh: () => void app.manual.refresh(screen.feedId),
    setInterval: n => app.settings.change({ refreshMinutes: [0, 5, 15, 30][n % 4] }),
    network: n => app.connection.setNetwork([null, 'wifi', 'cellular'][n % 3]),
    async background(n) {
      app.setForeground(false);
      await pass();
      skip(n);
      app.setForeground(true);
    },
    kill: n =>
      open(SCREENS[0], async () => {
        app.setForeground(false);
        skip(n);
        app = await app.restart();
      }),
    clear: () => open(screen, app.clearCache),
    fault: n => Object.values(world.faults)[n % Object.keys(world.faults).length](n >> 3),
    setClock: n => (app.phone.aheadMs = CLOCK_ERRORS_MS[n % CLOCK_ERRORS_MS.length]),
    heal: world.heal,
    settle: expectAsFreshAfter21Minutes,
  };

  for (const [name, n] of [...steps, ['settle']]) {
    await actions[name](n);
    await pass();
    expectHonest();
  }
  leave();
  app.setForeground(false);
}

const WEIGHTS = {
  open: 6,
  wait: 6,
  fault: 5,
  heal: 2,
  refresh: 1,
  setInterval: 1,
  network: 2,
  background: 2,
  kill: 1,
  clear: 1,
  setClock: 2,
  settle: 1,
};
const anyStep = fc.tuple(
  fc.constantFrom(...Object.entries(WEIGHTS).flatMap(([name, weight]) => new Array(weight).fill(name))),
  fc.nat(),
);

test.each(Array.from({ length: RUNS }, (_, seed) => seed))(
  `after ${STEPS} random steps from seed %i, a phone that watched equals a fresh install; until then, it is honest`,
  seed => play(fc.sample(anyStep, { seed, numRuns: STEPS, unbiased: true })),
);

test.each(['frequency', 'demand', 'carbon', 'generation', 'price'])(
  'a %s detail left open for six hours, one refresh at a time, equals a fresh install',
  feedId =>
    play([
      ['open', SCREENS.findIndex(screen => screen.feedId === feedId)],
      ['watch', 6],
    ]),
);
