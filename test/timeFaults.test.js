import { FEED_IDS, FEEDS } from '../src/stores/feeds';
import { isStale } from '../src/utils/freshness';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../src/utils/time';
import { createFakeProviders, NEVER } from './fakeProviders';
import { lastMs, openStores, pass, TEATIME_MS, withFakeClock } from './openStores';

withFakeClock();

const unhealthy = ({ cache }) =>
  FEED_IDS.filter(id => {
    const { latest, lastError } = cache.statusOf(id);
    return lastError || !latest || isStale(FEEDS[id], latest.timeMs, Date.now());
  });

test.each([
  ['the clocks going forward', '2027-03-28T01:00Z'],
  ['the clocks going back', '2026-10-25T01:00Z'],
  ['UK midnight in summer', '2026-07-01T23:00Z'],
  ['UTC midnight in summer', '2026-07-02T00:00Z'],
  ['New Year', '2027-01-01T00:00Z'],
  ['29 February', '2028-02-29T00:00Z'],
])('every feed stays current and whole across %s', async (_, moment) => {
  jest.setSystemTime(Date.parse(moment) - 20 * MINUTE_MS);
  const providers = createFakeProviders();
  providers.grid.frequencyHz = timeMs => (timeMs === Date.parse(moment) ? 49.123 : 50);
  const app = await openStores({ providers });
  for (let step = 0; step < 20; step++) {
    await pass(5 * MINUTE_MS);
    expect(unhealthy(app)).toEqual([]);
  }
  const range = { fromMs: Date.parse(moment) - 12 * HOUR_MS, toMs: Date.parse(moment) + 30 * MINUTE_MS };
  for (const id of FEED_IDS) await app.visit(id, DAY_MS);
  expect(app.summary('frequency', 'milliHz', range)).toMatchObject({
    count: 12.5 * 240 + 1,
    min: { value: 49123, timeMs: Date.parse(moment) },
  });
  const columns = { demand: 'mw', carbon: 'grams', generation: 'solar', price: 'pence' };
  expect(Object.entries(columns).map(([id, column]) => app.summary(id, column, range).count)).toEqual([
    26, 26, 26, 26,
  ]);
});

const errorMs = app => Math.abs(app.clock.now() - Date.now());

test.each([
  ['14 minutes slow', -14 * MINUTE_MS],
  ['10 minutes fast', 10 * MINUTE_MS],
  ['3 hours fast', 3 * HOUR_MS],
  ['two years slow', -730 * DAY_MS],
  ['two years fast', 730 * DAY_MS],
])('a phone %s shows and saves what a right one does, and keeps no trace of it', async (_, aheadMs) => {
  const [right, wrong] = [await openStores(), await openStores({ phone: { aheadMs } })];
  const held = async app => {
    await app.visit('frequency', 4 * HOUR_MS);
    const { snapshot } = await app.snapshots.save();
    return [{ ...snapshot, id: null }, app.summary('frequency', 'milliHz', lastMs(4 * HOUR_MS)).sum];
  };
  expect(unhealthy(wrong)).toEqual([]);
  expect(await held(wrong)).toEqual(await held(right));

  wrong.setForeground(false);
  await pass(4 * HOUR_MS);
  const later = await wrong.restart({ phone: { aheadMs: 0 } });
  expect([errorMs(later), unhealthy(later)]).toEqual([0, []]);
  expect(await held(later)).toEqual(await held(right));
});

test.each([-HOUR_MS, HOUR_MS])(
  'a clock that jumps by %i ms while the app is open is corrected at once',
  async aheadMs => {
    const app = await openStores();
    app.phone.aheadMs = aheadMs;
    await pass(1000);
    expect([errorMs(app), unhealthy(app)]).toEqual([0, []]);
  },
);

test('with a slow clock, a reply that a cache has held still shows an old reading to be old', async () => {
  const providers = createFakeProviders();
  providers.grid.frequencyHz = timeMs => (timeMs <= Date.now() - 45 * MINUTE_MS ? 50 : null);
  providers.on('*', ({ headers }) => (headers.age = '5'));
  const app = await openStores({ providers, phone: { aheadMs: -HOUR_MS } });
  expect([errorMs(app), unhealthy(app)]).toEqual([0, ['frequency']]);
});

const dated = offsetMs => ({ date: new Date(TEATIME_MS + offsetMs).toUTCString() });

test.each([
  ['a login page', '*', { headers: dated(DAY_MS), text: '<html>Sign in</html>' }],
  ['an error', '*', { headers: dated(DAY_MS), status: 503 }],
  ['an error sent as a success', '*', { headers: dated(DAY_MS), json: { error: { code: 400 } } }],
  ['one provider’s old date', 'frequency', { headers: dated(-HOUR_MS) }],
  ['replies that caches have held', '*', { headers: { ...dated(-HOUR_MS), age: '3600' } }],
])('%s is no evidence against the clock', async (_, route, reply) => {
  const providers = createFakeProviders();
  providers.on(route, reply);
  const app = await openStores({ providers });
  expect(errorMs(app)).toBe(0);
  expect(unhealthy(app)).toEqual(reply.text || reply.status || reply.json ? FEED_IDS : []);
});

test('a correction cancels what is in flight and refreshes everything, within NESO’s limit', async () => {
  const app = await openStores();
  await app.settings.change({ refreshMinutes: 0 });
  app.providers.on('carbon', () => NEVER);
  app.manual.retry('carbon');
  await pass();
  const stuck = app.providers.requests.at(-1);
  app.providers.heal();
  app.phone.aheadMs = -HOUR_MS;
  const before = app.providers.requests.length;
  await app.manual.retry('generation');
  await app.visit('demand', DAY_MS);
  app.open('generation', 30 * DAY_MS);
  await pass(59_000);
  expect([stuck.options.signal.aborted, errorMs(app), app.providers.to('embedded').length]).toEqual([
    true,
    0,
    2,
  ]);
  expect(app.providers.requests.slice(before).map(({ route }) => route)).toContain('price');
});

test('a 429 that comes before the correction is still waited out, and no longer', async () => {
  const providers = createFakeProviders();
  providers.on('gas', { status: 429 });
  const app = await openStores({ providers, phone: { aheadMs: 3 * HOUR_MS } });
  expect(app.cache.statusOf('gas').retryAtMs).toBe(TEATIME_MS + 15 * MINUTE_MS);
});

test.each([
  ['offline', providers => providers.on('*', { unreachable: true })],
  [
    'with replies that carry no date',
    providers =>
      providers.on('*', reply =>
        Object.assign(reply, {
          headers: {},
          json: reply.route === 'embedded' ? { result: { records: [] } } : reply.json,
        }),
      ),
  ],
  ['online', () => {}],
])('a launch a year ahead, %s, removes nothing', async (_, arrange) => {
  const first = await openStores();
  await first.visit('frequency', 2 * DAY_MS);
  const keys = [...first.storage.values.keys()];
  arrange(first.providers);
  const ahead = await first.restart({ phone: { aheadMs: 365 * DAY_MS } });
  const app = await ahead.restart({ phone: { aheadMs: 0 }, connected: false });
  await app.cache.read('frequency', lastMs(2 * DAY_MS));
  expect([...app.storage.values.keys()]).toEqual(expect.arrayContaining(keys));
  expect([unhealthy(app), app.unloaded('frequency', lastMs(2 * DAY_MS))]).toEqual([[], []]);
});

test('after 40 days the first replies prune old readings; gas and snapshots stay, and history is known to be missing', async () => {
  const first = await openStores();
  await first.snapshots.save();
  first.setForeground(false);
  jest.setSystemTime(Date.now() + 40 * DAY_MS);
  const app = await first.restart();
  const old = [...app.storage.values.keys()].filter(key => /\/(2025|2026-0|2026-10)/.test(key));
  expect(new Set(old.map(key => key.split('/')[1]))).toEqual(new Set(['gas']));
  expect(app.snapshots.store.getState().items).toHaveLength(1);
  expect(unhealthy(app)).toEqual([]);
  expect(app.unloaded('frequency', lastMs(DAY_MS))).toHaveLength(1);
});
