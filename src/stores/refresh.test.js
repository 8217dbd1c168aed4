import { createFakeProviders, holdReplies, NEVER } from '../../test/fakeProviders';
import { REFRESH_ROUTES } from '../../test/feedLists';
import { lastMs, openStores, pass, withFakeClock } from '../../test/openStores';
import { isStale } from '../utils/freshness';
import { DAY_MS, floorTo, HOUR_MS, MINUTE_MS, SECOND_MS } from '../utils/time';
import { notFinal } from './cache/needs';
import { FEED_IDS, FEEDS } from './feeds';

withFakeClock();

const failed = app => FEED_IDS.filter(id => app.cache.statusOf(id).lastError);
const isOffline = app => app.connection.store.getState().offline;

async function routesDuring(app, ms, start = () => {}) {
  const before = app.providers.requests.length;
  start();
  await pass(ms);
  return app.providers.requests.slice(before).map(request => request.route);
}
const count = (routes, route) => routes.filter(other => other === route).length;

test('a healthy frequency feed never goes stale on default settings, even when slow', async () => {
  const app = await openStores();
  app.providers.on('*', () => new Promise(done => setTimeout(done, 9 * SECOND_MS)));
  let staleSeconds = 0;
  for (let second = 0; second < 1800; second++) {
    await pass(SECOND_MS);
    if (isStale(FEEDS.frequency, app.cache.statusOf('frequency').latest.timeMs, Date.now())) staleSeconds++;
  }
  expect(staleSeconds).toBe(0);
});

test.each([
  [0, 0, 0],
  [5, 6, 21],
  [15, 2, 2],
  [30, 1, 1],
])(
  'on %i minutes, half an hour has %i refreshes and %i frequency requests',
  async (refreshMinutes, refreshes, frequencyRequests) => {
    const app = await openStores();
    await app.settings.change({ refreshMinutes });
    const routes = await routesDuring(app, 30 * MINUTE_MS);
    expect(['spotFuels', 'frequency', 'gas', 'embedded'].map(route => count(routes, route))).toEqual([
      refreshes,
      frequencyRequests,
      0,
      0,
    ]);
  },
);

test('gas and the estimates rest for an hour, across a restart too, unless the refresh is manual', async () => {
  const app = await (await openStores()).restart();
  const calls = () => ['gas', 'embedded'].map(route => app.providers.to(route).length);
  expect(calls()).toEqual([1, 1]);
  await app.manual.retry();
  expect(calls()).toEqual([2, 2]);
  await pass(HOUR_MS);
  expect(calls()).toEqual([3, 3]);
});

test.each([0, 0.999])(
  'with a spread of %f, each batch is held within 9 s of its publication, at one top-up a batch',
  async random => {
    jest.spyOn(Math, 'random').mockReturnValueOnce(random);
    const app = await openStores();
    const routes = [];
    for (let second = 0; second < 20 * 60; second++) {
      routes.push(...(await routesDuring(app, SECOND_MS)));
      const publishedMs = floorTo(Date.now() - (22 + 9) * SECOND_MS, 2 * MINUTE_MS);
      expect(app.cache.statusOf('frequency').latest.timeMs).toBeGreaterThanOrEqual(publishedMs);
    }
    expect(count(routes, 'frequency') - count(routes, 'demand')).toBe(10);
  },
);

test.each([
  ['late', ({ json }) => json.splice(0)],
  ['failing', { status: 500 }],
])('a source that is %s is asked every 30 s until it is stale, then every 2 minutes', async (_, fault) => {
  jest.spyOn(Math, 'random').mockReturnValueOnce(0);
  const app = await openStores();
  const newestMs = app.cache.statusOf('frequency').latest.timeMs;
  const ages = [];
  app.providers.on('frequency', reply => {
    ages.push((Date.now() - newestMs) / SECOND_MS);
    return typeof fault === 'function' ? fault(reply) : Object.assign(reply, fault);
  });
  await pass(9.5 * MINUTE_MS);
  // The one at 330 s is the 5-minute refresh.
  expect(ages).toEqual([145, 175, 205, 235, 265, 295, 330, 450, 570]);
});

test('a slow feed does not hold back a top-up', async () => {
  const app = await openStores();
  await pass(110 * SECOND_MS);
  app.providers.on('gas', () => NEVER);
  expect(await routesDuring(app, 10 * SECOND_MS, () => app.manual.retry('gas'))).toEqual([
    'gas',
    'frequency',
  ]);
});

test('a gas feed that has failed does not rest', async () => {
  const app = await openStores();
  app.providers.on('gas', { status: 500 });
  await app.manual.retry('gas');
  app.providers.heal();
  await pass(5 * MINUTE_MS);
  expect(failed(app)).toEqual([]);
});

describe.each(['gas', 'embedded'])('after a 429 from %s', route => {
  test.each([
    [undefined, 15],
    ['1800', 30],
    ['Wed, 14 Oct 2026 17:40:30 GMT', 40],
  ])(
    'with Retry-After %p, automatic refresh waits %i minutes, across a restart too',
    async (retryAfter, minutes) => {
      const providers = createFakeProviders();
      providers.on(route, { status: 429, headers: { 'retry-after': retryAfter } });
      const app = await (await openStores({ providers })).restart();
      providers.heal();
      await pass((minutes - 1) * MINUTE_MS);
      expect([providers.to(route).length, failed(app).length]).toEqual([1, 1]);
      await pass(MINUTE_MS);
      expect([providers.to(route).length, failed(app)]).toEqual([2, []]);
    },
  );
});

test('when NESO fails, estimates already held still serve; with none there is no mix', async () => {
  const app = await openStores();
  app.providers.on('embedded', { status: 500 });
  await pass(3 * HOUR_MS);
  expect([failed(app), app.cache.statusOf('generation').latest.timeMs]).toEqual([
    [],
    Date.parse('2026-10-14T19:55Z'),
  ]);
  await app.clearCache();
  await app.manual.retry();
  expect(app.cache.statusOf('generation')).toMatchObject({
    latest: null,
    lastError: expect.stringContaining('NESO'),
  });
});

test('a source that is hours late still moves the headline', async () => {
  const providers = createFakeProviders();
  providers.grid.frequencyHz = (timeMs, nowMs) => (timeMs <= nowMs - 2 * HOUR_MS ? 50 : null);
  const app = await openStores({ providers });
  await pass(10 * MINUTE_MS);
  expect(app.cache.statusOf('frequency').latest.timeMs).toBe(Date.now() - 2 * HOUR_MS);
});

test('nothing is fetched in the background, and what is due is fetched on return', async () => {
  const app = await openStores();
  expect(await routesDuring(app, 20 * MINUTE_MS, () => app.setForeground(false))).toEqual([]);
  expect(await routesDuring(app, 0, () => app.setForeground(true))).toContain('demand');
  expect(app.summary('frequency', 'milliHz', lastMs(HOUR_MS)).count).toBe(239);
});

test('a manual refresh acts at once, and another within 30 s says so', async () => {
  const app = await openStores();
  const pull = () => app.manual.refresh();
  expect(await routesDuring(app, 29 * SECOND_MS, pull)).toHaveLength(REFRESH_ROUTES.length);
  expect(await routesDuring(app, SECOND_MS, pull)).toEqual([]);
  expect(app.toast.store.getState().message).toBe('Just refreshed. Try again in 1 s.');
  expect(await routesDuring(app, 0, pull)).toContain('gas');
});

test('a refresh of one feed leaves the turn for all, which then covers each', async () => {
  const app = await openStores();
  expect(await routesDuring(app, 0, () => app.manual.refresh('demand'))).toEqual(['demand']);
  expect(await routesDuring(app, 0, () => app.manual.refresh())).toHaveLength(REFRESH_ROUTES.length);
  expect(await routesDuring(app, 0, () => app.manual.refresh('carbon'))).toEqual([]);
});

test('a feed has one refresh in flight at most', async () => {
  const app = await openStores();
  const held = holdReplies(app.providers, 'frequency');
  app.manual.retry('frequency');
  app.manual.retry();
  await pass(SECOND_MS);
  app.manual.retry('frequency');
  await pass();
  expect(held).toHaveLength(1);
});

test('an empty window is widened once, to a day', async () => {
  const providers = createFakeProviders();
  const stoppedMs = Date.parse('2026-10-14T12:00Z');
  providers.grid.frequencyHz = timeMs => (timeMs <= stoppedMs ? 49.9 : 0);
  const app = await openStores({ providers });
  expect(app.cache.statusOf('frequency').latest).toEqual({ timeMs: stoppedMs, values: { milliHz: 49900 } });
  const before = app.providers.requests.length;
  providers.grid.frequencyHz = timeMs => (timeMs <= stoppedMs ? 49.9 : null);
  await pass(2 * MINUTE_MS);
  expect(app.providers.bytesSince(before)).toBeLessThan(100);
});

describe('offline', () => {
  test.each([
    ['no connection', { unreachable: true }],
    ['silence', () => NEVER],
  ])('%s from every provider is offline, until the ordinary schedule gets a reply', async (_, fault) => {
    const app = await openStores();
    app.providers.on('*', fault);
    app.manual.retry();
    await pass(15 * SECOND_MS);
    expect([isOffline(app), failed(app)]).toEqual([true, []]);
    expect(count(await routesDuring(app, 10 * MINUTE_MS), 'demand')).toBe(2);
    expect([isOffline(app), failed(app)]).toEqual([true, []]);
    app.providers.heal();
    expect(await routesDuring(app, 2 * MINUTE_MS)).toContain('demand');
    expect([isOffline(app), failed(app)]).toEqual([false, []]);
  });

  test('HTTP 500 from every provider is a failure of every feed', async () => {
    const app = await openStores();
    app.providers.on('*', { status: 500 });
    await app.manual.retry();
    expect([isOffline(app), failed(app)]).toEqual([false, FEED_IDS]);
  });

  test('the device’s word stops requests, and its return resumes them', async () => {
    const app = await openStores();
    expect(await routesDuring(app, HOUR_MS, () => app.setConnected(false))).toEqual([]);
    expect(await routesDuring(app, 0, () => app.setConnected(true))).toHaveLength(REFRESH_ROUTES.length);
    expect(isOffline(app)).toBe(false);
  });

  test.each([
    ['the background', (app, on) => app.setForeground(on), false],
    ['a lost connection', (app, on) => app.setConnected(on), true],
  ])('a refresh cut off by %s is no failure, and is made again', async (_, turn, offline) => {
    const app = await openStores();
    await app.settings.change({ refreshMinutes: 0 });
    app.providers.on('*', () => NEVER);
    app.manual.retry();
    await pass();
    app.providers.heal();
    turn(app, false);
    await pass();
    expect(app.refresh.isLoading()).toBe(false);
    expect(app.providers.requests.filter(({ options }) => !options.signal.aborted)).toEqual([]);
    await pass(MINUTE_MS);
    expect([isOffline(app), failed(app)]).toEqual([offline, []]);
    expect(await routesDuring(app, 0, () => turn(app, true))).toContain('frequency');
  });
});

describe('revisions', () => {
  const recent = () => lastMs(5 * MINUTE_MS);

  test('overwrite, but a placeholder or an absent row erases nothing', async () => {
    const app = await openStores();
    for (const hertz of [49.6, 0, null]) {
      app.providers.grid.frequencyHz = () => hertz;
      await app.manual.retry('frequency');
      expect(app.summary('frequency', 'milliHz', recent())).toMatchObject({ mean: 49600, count: 19 });
    }
  });

  test('a value that is later shown to be impossible is withdrawn, from the headline too', async () => {
    const app = await openStores();
    const { latest } = app.cache.statusOf('demand');
    app.providers.grid.demandMW = timeMs => (timeMs === latest.timeMs ? 12 : 30000);
    await app.manual.retry('demand');
    expect(app.cache.statusOf('demand').latest).toEqual({
      timeMs: latest.timeMs - HOUR_MS / 2,
      values: { mw: 30000 },
    });
    expect(app.summary('demand', 'mw', { fromMs: latest.timeMs, toMs: latest.timeMs })).toBeNull();
  });

  test('a carbon actual that proves false gives way to its forecast', async () => {
    const app = await openStores();
    const period = (time, actual) => ({ from: `2026-10-14T${time}Z`, intensity: { actual, forecast: 238 } });
    for (const data of [[period('17:00', 60)], [period('16:30', 239), period('17:00', 60)]]) {
      app.providers.on('carbon', { json: { data } });
      await app.manual.retry('carbon');
    }
    expect(app.cache.statusOf('carbon').latest.values).toEqual({ grams: 238, forecast: 1 });
    expect(app.summary('carbon', 'grams', recent()).mean).toBe(238);
  });

  test('watching settles frequency, even through a spell of empty replies, with no request of its own', async () => {
    const app = await openStores();
    app.providers.grid.frequencyHz = (timeMs, nowMs) => (nowMs - timeMs < 9 * MINUTE_MS ? 49.9 : 50);
    await app.manual.retry('frequency');
    app.providers.on('frequency', { json: [] });
    await pass(25 * MINUTE_MS);
    app.providers.heal();
    await pass(20 * MINUTE_MS);
    const settled = { fromMs: Date.now() - HOUR_MS, toMs: Date.now() - 13 * MINUTE_MS };
    expect(app.summary('frequency', 'milliHz', settled)).toMatchObject({ mean: 50000, count: 47 * 4 + 1 });
    expect(notFinal(FEEDS.frequency, app.cache.chunksOf('frequency'), settled, Date.now())).toEqual([]);
  });

  test('a forecast never replaces an actual', async () => {
    const app = await openStores();
    const periods = (actual, forecast) => ({
      json: { data: [{ from: '2026-10-14T17:00Z', intensity: { actual, forecast } }] },
    });
    for (const reply of [periods(99, 150), periods(null, 160)]) {
      app.providers.on('carbon', reply);
      await app.manual.retry('carbon');
    }
    expect(app.cache.statusOf('carbon').latest.values).toEqual({ grams: 99, forecast: 0 });
    expect(app.summary('carbon', 'grams', recent()).mean).toBe(99);
  });

  test('slow history fills gaps but does not undo a newer refresh', async () => {
    const app = await openStores();
    app.providers.grid.frequencyHz = () => 50.1;
    await app.manual.retry('frequency');
    const held = holdReplies(app.providers, 'frequency');
    app.open('frequency', 2 * HOUR_MS);
    await pass();
    app.providers.heal();
    app.providers.grid.frequencyHz = () => 49.9;
    await app.refresh.one('frequency', 'load');
    held[0].release();
    await pass();
    expect(app.cache.statusOf('frequency').latest.values.milliHz).toBe(49900);
    expect(app.summary('frequency', 'milliHz', recent()).mean).toBe(49900);
    expect(app.summary('frequency', 'milliHz', lastMs(2 * HOUR_MS))).toMatchObject({
      count: 479,
      max: { value: 50100 },
    });
  });
});

test('clearing keeps snapshots and settings, and late replies do not refill the cache', async () => {
  const app = await openStores();
  await app.snapshots.save();
  const { settings, snapshots } = app.storage.contents();
  const held = holdReplies(app.providers, '*');
  app.manual.retry();
  const { stop } = app.open('frequency', 7 * DAY_MS);
  await pass();
  stop();
  await app.clearCache();
  held[0].reply.status = 500;
  for (const { release } of held) release();
  await pass(MINUTE_MS);
  expect(held).toHaveLength(REFRESH_ROUTES.length + 2);
  expect(app.storage.contents()).toEqual({ settings, snapshots });
  expect(FEED_IDS.filter(id => app.cache.statusOf(id).latest || app.cache.statusOf(id).lastError)).toEqual(
    [],
  );
});
