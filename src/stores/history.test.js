import { holdReplies } from '../../test/fakeProviders';
import { lastMs, openStores, pass, withFakeClock } from '../../test/openStores';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../utils/time';
import { missingSpans } from './cache/coverage';
import { FEEDS } from './feeds';

withFakeClock();

const loadDays = (app, days, options) => app.history.load('frequency', lastMs(days * DAY_MS), options);
const daysAsked = held => held.map(({ reply }) => reply.url.match(/from=2026-10-(\d\d)/)[1]);
const missing = ({ cache }, id, lengthMs) =>
  missingSpans(FEEDS[id], cache.pagesOf(id), cache.statusOf(id), lastMs(lengthMs));

async function holdWeek() {
  const app = await openStores();
  const held = holdReplies(app.providers, 'frequency');
  loadDays(app, 7);
  await pass();
  return { app, held };
}

async function releaseAll(held) {
  for (let i = 0; i < held.length; i++) {
    held[i].release();
    await pass();
  }
}

test('days load one a request, newest first, two at a time, and each shows as it lands', async () => {
  const { app, held } = await holdWeek();
  expect(daysAsked(held)).toEqual(['14', '13']);
  held[1].release();
  await pass();
  expect(daysAsked(held)).toEqual(['14', '13', '12']);
  expect(app.summary('frequency', 'milliHz', lastMs(7 * DAY_MS)).count).toBe(5760 + 239);
  await releaseAll(held);
  expect([held.length, missing(app, 'frequency', 7 * DAY_MS)]).toEqual([8, []]);
});

test.each([
  ['leaving the screen', app => app.history.stop('frequency')],
  ['the background', app => app.setForeground(false)],
  ['a switch to 24 h', app => loadDays(app, 1)],
])('%s stops the load and keeps what arrives', async (_, interrupt) => {
  const { app, held } = await holdWeek();
  interrupt(app);
  await releaseAll(held);
  expect([daysAsked(held), missing(app, 'frequency', DAY_MS)]).toEqual([['14', '13'], []]);
  expect(app.history.store.getState().frequency).toEqual({ loading: false, error: null });
});

test('quick range switches ask for no day twice', async () => {
  const { app, held } = await holdWeek();
  for (const days of [30, 1, 7, 30, 7]) {
    loadDays(app, days);
    await pass();
  }
  await releaseAll(held);
  expect(daysAsked(held)).toEqual(['14', '13', '12', '11', '10', '09', '08', '07']);
});

test('the first failure stops the load without failing the feed', async () => {
  const { app, held } = await holdWeek();
  held[0].reply.status = 429;
  await releaseAll(held);
  expect(held).toHaveLength(2);
  expect(app.history.store.getState().frequency.error).toMatch(/429/);
  expect(app.cache.statusOf('frequency').lastError).toBeNull();
});

test('a real gap is asked for once, across restarts, unless the range is refetched', async () => {
  const first = await openStores();
  first.providers.on('frequency', { json: [] });
  await loadDays(first, 7);
  first.providers.heal();
  const app = await first.restart();
  const before = app.providers.requests.length;
  await loadDays(app, 7);
  expect(app.providers.requests).toHaveLength(before);
  await loadDays(app, 7, { refetch: true });
  expect(app.summary('frequency', 'milliHz', lastMs(7 * DAY_MS)).count).toBeGreaterThan(30000);
});

test('readings that a late source publishes afterwards are still fetched', async () => {
  const app = await openStores();
  const healthy = app.providers.grid.frequencyHz;
  app.providers.on('frequency', { json: [] });
  await pass(3 * HOUR_MS);
  await loadDays(app, 0.2);
  expect(missing(app, 'frequency', 4 * HOUR_MS)).toEqual([]);
  app.providers.heal();
  app.providers.grid.frequencyHz = timeMs =>
    timeMs === Date.parse('2026-10-14T18:00Z') ? 49.2 : healthy(timeMs);
  await app.refresh.one('frequency');
  await loadDays(app, 0.2);
  expect(app.summary('frequency', 'milliHz', lastMs(4 * HOUR_MS))).toMatchObject({
    count: 959,
    min: { value: 49200 },
  });
});

test.each([
  ['frequency', 'milliHz', 5759],
  ['demand', 'mw', 46],
  ['carbon', 'grams', 48],
  ['generation', 'wind', 47],
])('a hole in %s left while the app was closed is filled', async (id, column, count) => {
  const first = await openStores();
  first.providers.grid.frequencyHz = () => 50;
  await first.history.load(id, lastMs(DAY_MS));
  first.setForeground(false);
  jest.setSystemTime(Date.now() + 9 * HOUR_MS);
  const app = await first.restart();
  await app.history.load(id, lastMs(DAY_MS));
  await pass(MINUTE_MS);
  expect(missing(app, id, DAY_MS)).toEqual([]);
  expect(app.summary(id, column, lastMs(DAY_MS + MINUTE_MS)).count).toBe(count);
});

test('a forecast cached just before closing is later replaced by its actual', async () => {
  const first = await openStores();
  const halfHour = { fromMs: Date.parse('2026-10-14T17:00Z'), toMs: Date.parse('2026-10-14T17:00Z') };
  expect(first.summary('carbon', 'estimated', halfHour).mean).toBe(1);
  first.setForeground(false);
  jest.setSystemTime(Date.now() + 9 * HOUR_MS);
  const app = await first.restart();
  await app.history.load('carbon', lastMs(DAY_MS));
  expect(app.summary('carbon', 'estimated', halfHour).mean).toBe(0);
});
