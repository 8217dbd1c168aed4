import { FEED_IDS } from '../src/stores/feeds';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../src/utils/time';
import { createFakeProviders } from './fakeProviders';
import { lastMs, openStores, pass, withFakeClock } from './openStores';

withFakeClock();

const sum = numbers => numbers.reduce((total, number) => total + number, 0);
const bytesFetched = app => app.providers.bytesSince(0);
const frequencyDays = keys => keys.filter(key => key.startsWith('cache/frequency/'));

test('a full cache stays within 2.5 MB, and each value within 64 kB, over 90 days', async () => {
  const providers = createFakeProviders();
  providers.grid.frequencyHz = () => 50.123;
  const app = await openStores({ providers });
  const totals = [];
  for (let day = 0; day <= 90; day += 3) {
    await app.manual.retry();
    for (const id of FEED_IDS) await app.visit(id, (day === 0 && id !== 'generation' ? 35 : 30) * DAY_MS);
    await pass();
    const sizes = [...app.storage.values].map(([key, text]) => Buffer.byteLength(key + text));
    expect(sizes.filter(size => size > 64_000)).toEqual([]);
    expect(frequencyDays([...app.storage.values.keys()])).toHaveLength(36);
    totals.push(sum(sizes));
    jest.setSystemTime(Date.now() + 3 * DAY_MS);
  }
  expect(totals.filter(total => total > 2_500_000)).toEqual([]);
});

test.each([
  ['2026-10-14T17:00:30Z', ['cache/frequency/2026-10-14']],
  ['2026-10-14T23:58:30Z', ['cache/frequency/2026-10-14', 'cache/frequency/2026-10-15']],
])('a top-up after %s rewrites %j', async (time, days) => {
  jest.setSystemTime(Date.parse(time));
  const app = await openStores();
  app.storage.writes.length = 0;
  await pass(2 * MINUTE_MS);
  expect(app.storage.writes).toEqual([...days, 'cache/frequency']);
});

test('loading 30 days reads and parses each stored day once', async () => {
  const first = await openStores();
  await first.visit('frequency', 30 * DAY_MS);
  await pass();
  first.storage.reads.length = 0;
  const parse = jest.spyOn(JSON, 'parse');
  const app = await first.restart();
  await Promise.all([1, 30, 7, 30].map(days => app.visit('frequency', days * DAY_MS)));
  await pass(5 * MINUTE_MS);
  expect(frequencyDays(app.storage.reads)).toHaveLength(31);
  expect(parse.mock.calls.filter(([text]) => text?.includes?.('"milliHz":['))).toHaveLength(31);
  parse.mockRestore();
});

test.each(['2026-10-14T17:00:30Z', '2026-10-14T21:50:30Z', '2026-10-14T22:40:30Z'])(
  'from %s the first dashboard takes at most 300 kB, and its first hour 1 MB',
  async time => {
    jest.setSystemTime(Date.parse(time));
    const app = await openStores();
    expect(bytesFetched(app)).toBeLessThanOrEqual(300_000);
    await pass(HOUR_MS);
    expect(bytesFetched(app)).toBeLessThanOrEqual(1_000_000);
  },
);

test.each(['frequency', 'demand', 'carbon', 'generation'])(
  'reopening a loaded 30 d of %s costs at most 50 kB, later and after a restart',
  async feedId => {
    const first = await openStores();
    await first.visit(feedId, 30 * DAY_MS);
    for (const reopen of [async () => first, first.restart]) {
      await pass(16 * MINUTE_MS);
      const app = await reopen();
      const before = app.providers.requests.length;
      await app.visit(feedId, 30 * DAY_MS);
      expect(app.providers.bytesSince(before)).toBeLessThanOrEqual(50_000);
      expect(app.unloaded(feedId, lastMs(30 * DAY_MS))).toEqual([]);
    }
  },
);

test.each([10, 60, 180])(
  'with a 45 s gap every %i minutes, reopening 30 d takes at most 30 requests and 400 kB',
  async minutes => {
    const providers = createFakeProviders();
    providers.grid.frequencyHz = timeMs => (timeMs % (minutes * MINUTE_MS) < 45_000 ? null : 50);
    const first = await openStores({ providers });
    await first.visit('frequency', 30 * DAY_MS);
    await pass(16 * MINUTE_MS);
    const app = await first.restart();
    const before = providers.requests.length;
    await app.visit('frequency', 30 * DAY_MS);
    expect(providers.requests.length - before).toBeLessThanOrEqual(30);
    expect(providers.bytesSince(before)).toBeLessThanOrEqual(400_000);
  },
);
