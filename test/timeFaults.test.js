import { FEED_IDS, FEEDS } from '../src/stores/feeds';
import { isStale } from '../src/utils/freshness';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../src/utils/time';
import { createFakeProviders } from './fakeProviders';
import { lastMs, openStores, pass, withFakeClock } from './openStores';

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

test('a phone ten minutes slow still gets the newest reading', async () => {
  const providers = createFakeProviders();
  providers.skewMs = 10 * MINUTE_MS;
  const app = await openStores({ providers });
  expect(app.cache.statusOf('frequency').latest.timeMs).toBe(Date.parse('2026-10-14T17:10Z'));
  expect(unhealthy(app)).toEqual([]);
});

test('a phone hours fast stores nothing, and has no hole once its clock is put right', async () => {
  const providers = createFakeProviders();
  jest.setSystemTime(Date.now() + 3 * HOUR_MS);
  providers.skewMs = -3 * HOUR_MS;
  const fast = await openStores({ providers });
  await fast.visit('frequency', 4 * HOUR_MS);
  expect(unhealthy(fast)).toEqual(FEED_IDS);
  expect([...fast.storage.values.keys()].filter(key => /\d/.test(key))).toEqual([]);

  jest.setSystemTime(Date.now() - HOUR_MS);
  providers.skewMs = 0;
  const app = await fast.restart();
  await app.visit('frequency', 4 * HOUR_MS);
  expect(unhealthy(app)).toEqual([]);
  expect(app.summary('frequency', 'milliHz', lastMs(4 * HOUR_MS)).count).toBe(4 * 240 - 1);
});

test.each([
  ['16 minutes slow', 16 * MINUTE_MS],
  ['16 minutes fast', -16 * MINUTE_MS],
  ['two years slow', 730 * DAY_MS],
  ['two years fast', -730 * DAY_MS],
])('a phone %s is told so, and shows nothing old as current', async (_, skewMs) => {
  const first = await openStores();
  await first.snapshots.save();
  const { settings, snapshots } = first.storage.contents();
  first.setForeground(false);
  jest.setSystemTime(Date.now() - skewMs);
  first.providers.skewMs = skewMs;
  const app = await first.restart();
  await app.manual.retry();
  expect(FEED_IDS.filter(id => /clock is wrong/.test(app.cache.statusOf(id).lastError))).toEqual(FEED_IDS);
  expect(app.storage.contents()).toMatchObject({ settings, snapshots });
});

test('a reply that a cache has held is no evidence against the clock', async () => {
  const providers = createFakeProviders();
  providers.on('*', { headers: { date: new Date(Date.now() - HOUR_MS).toUTCString(), age: '3600' } });
  expect(unhealthy(await openStores({ providers }))).toEqual([]);
});

test('a phone ten minutes fast follows the newest reading, and takes no forecast early', async () => {
  const providers = createFakeProviders();
  providers.skewMs = -10 * MINUTE_MS;
  const app = await openStores({ providers });
  expect(app.cache.statusOf('carbon').latest.timeMs).toBe(Date.parse('2026-10-14T16:30Z'));
  await pass(4 * MINUTE_MS);
  expect(app.cache.statusOf('frequency').latest.timeMs).toBe(Date.parse('2026-10-14T16:54Z'));
});

test('after 40 days old readings are gone, gas and snapshots stay, and history is known to be missing', async () => {
  const first = await openStores();
  await first.snapshots.save();
  first.setForeground(false);
  jest.setSystemTime(Date.now() + 40 * DAY_MS);
  const app = await first.restart({ connected: false });
  expect(FEED_IDS.filter(id => app.cache.statusOf(id).latest)).toEqual(['gas']);
  expect([...app.storage.values.keys()].filter(key => /\/\d{4}-/.test(key) && !key.includes('gas'))).toEqual(
    [],
  );
  expect(app.snapshots.store.getState().items).toHaveLength(1);

  app.setConnected(true);
  await pass();
  expect(unhealthy(app)).toEqual([]);
  expect(app.unloaded('frequency', lastMs(DAY_MS))).toHaveLength(1);
});
