import { holdReplies, NEVER } from '../../test/fakeProviders';
import { lastMs, openStores, pass, TEATIME_MS, withFakeClock } from '../../test/openStores';
import { lengthMs } from '../utils/spans';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../utils/time';

withFakeClock();

const WEEK_MS = 7 * DAY_MS;
const fromOf = url => url.match(/from=2026-10-(\d\dT\d\d:\d\d)/)[1];
const daysAsked = held => held.map(({ reply }) => fromOf(reply.url).slice(0, 2));
const IDLE = { loading: false, error: null, waiting: null };

async function holdWeek() {
  const app = await openStores();
  const held = holdReplies(app.providers, 'frequency');
  const load = app.open('frequency', WEEK_MS);
  await pass();
  return { app, held, load };
}

async function releaseAll(held) {
  for (let i = 0; i < held.length; i++) {
    held[i].release();
    await pass();
  }
}

test('days load one a request, newest first, two at a time, and each shows as it lands', async () => {
  const { app, held, load } = await holdWeek();
  expect(daysAsked(held)).toEqual(['13', '12']);
  held[0].release();
  await pass();
  expect(daysAsked(held)).toEqual(['13', '12', '11']);
  expect(app.summary('frequency', 'milliHz', lastMs(WEEK_MS)).count).toBe(5760 + 239);
  await releaseAll(held);
  expect([held.length, app.unloaded('frequency', lastMs(WEEK_MS)), load.state()]).toEqual([7, [], IDLE]);
});

test.each([
  ['leaving the screen', ({ load }) => load.stop()],
  ['the background', ({ app }) => app.setForeground(false)],
  ['a lost connection', ({ app }) => app.setConnected(false)],
])('%s cancels the load, which is no failure', async (_, interrupt) => {
  const week = await holdWeek();
  interrupt(week);
  await pass(MINUTE_MS);
  await releaseAll(week.held);
  expect(week.app.providers.requests.slice(-2).map(({ options }) => options.signal.aborted)).toEqual([
    true,
    true,
  ]);
  expect([daysAsked(week.held), week.load.state().error]).toEqual([['13', '12'], null]);
});

test('a refusal ends the load without failing the feed, and the feed’s next success resumes it', async () => {
  const { app, held, load } = await holdWeek();
  held[0].reply.status = 403;
  await releaseAll(held);
  expect([held.length, app.cache.statusOf('frequency').lastError]).toEqual([2, null]);
  expect(load.state().error).toMatch(/403/);
  app.providers.heal();
  await pass(2 * MINUTE_MS + SECOND_MS);
  expect([load.state(), app.unloaded('frequency', lastMs(WEEK_MS))]).toEqual([IDLE, []]);
});

test('a load that got a 429 waits it out', async () => {
  const { app, held, load } = await holdWeek();
  held[0].reply.status = 429;
  await releaseAll(held);
  app.providers.heal();
  await pass(14 * MINUTE_MS);
  expect(load.state().error).toMatch(/429/);
  await pass(3 * MINUTE_MS);
  expect(load.state()).toEqual(IDLE);
});

test('a day that always fails holds up no other, and three failures in a row end the load', async () => {
  const app = await openStores();
  app.providers.on('frequency', reply => fromOf(reply.url).startsWith('12') && (reply.status = 500));
  expect((await app.visit('frequency', WEEK_MS)).error).toMatch(/500/);
  expect(app.unloaded('frequency', lastMs(WEEK_MS)).map(lengthMs)).toEqual([DAY_MS]);
  expect(app.providers.to('frequency').filter(({ url }) => fromOf(url).startsWith('12'))).toHaveLength(4);
});

test.each([
  [500, ['10', '11', '12']],
  [404, ['12']],
])(
  'days that answer %i go last when the load resumes or is opened again, so hide nothing older',
  async (status, bad) => {
    const app = await openStores();
    app.providers.on(
      'frequency',
      reply => bad.includes(fromOf(reply.url).slice(0, 2)) && (reply.status = status),
    );
    expect((await app.visit('frequency', 2 * WEEK_MS - DAY_MS)).error).toContain(String(status));
    app.open('frequency', 2 * WEEK_MS - DAY_MS);
    await pass(MINUTE_MS);
    expect(app.unloaded('frequency', lastMs(2 * WEEK_MS - DAY_MS)).map(lengthMs)).toEqual([
      bad.length * DAY_MS,
    ]);
  },
);

test('a failed request is tried again after a pause', async () => {
  const app = await openStores();
  const askedAtMs = [];
  app.providers.on('frequency', reply => askedAtMs.push(Date.now() - TEATIME_MS) && (reply.status = 500));
  await app.visit('frequency', DAY_MS);
  expect(askedAtMs).toEqual([0, 2000, 4000]);
});

test('a refresh that succeeded before the load failed does not resume it', async () => {
  const { app, held, load } = await holdWeek();
  app.providers.heal();
  await app.refresh.one('frequency', 'schedule');
  const before = app.providers.requests.length;
  held[0].reply.status = 403;
  await releaseAll(held);
  expect([load.state().error, app.providers.requests.length]).toEqual([
    expect.stringContaining('403'),
    before,
  ]);
});

test('Retry asks only for what is not final, and Refresh for the last 24 hours too', async () => {
  const app = await openStores();
  app.providers.grid.frequencyHz = () => 50;
  app.open('frequency', WEEK_MS);
  await pass(SECOND_MS);
  const startsAsked = async ask => {
    const before = app.providers.requests.length;
    await ask('frequency');
    await pass(SECOND_MS);
    return app.providers.requests.slice(before).map(({ url }) => fromOf(url));
  };
  expect(await startsAsked(app.manual.retry)).toEqual(['14T16:00']);
  expect(await startsAsked(app.manual.refresh)).toEqual(['14T16:00', '13T17:00']);
});

test('a reply that is waiting on storage when the cache is cleared does not refill it', async () => {
  const { app, held, load } = await holdWeek();
  await app.cache.read('frequency', lastMs(WEEK_MS));
  const { getMany } = app.storage;
  app.storage.getMany = keys => new Promise(done => setTimeout(done, SECOND_MS)).then(() => getMany(keys));
  app.cache.read('frequency', lastMs(2 * WEEK_MS));
  held[0].release();
  await pass(100);
  load.stop();
  await app.clearCache();
  await pass(5 * SECOND_MS);
  expect([app.cache.chunksOf('frequency'), [...app.storage.values.keys()]]).toEqual([{}, ['settings']]);
});

test('timeouts end a load only once its requests are too small to be the cause', async () => {
  const app = await openStores();
  await app.settings.change({ refreshMinutes: 0 });
  app.providers.on('frequency', () => NEVER);
  expect((await app.visit('frequency', DAY_MS)).error).toMatch(/more than 15 seconds/);
  const query = new URL(app.providers.requests.at(-1).url).searchParams;
  expect(Date.parse(query.get('to')) - Date.parse(query.get('from'))).toBeLessThan(1.5 * HOUR_MS);
});

test('two loads on one feed keep their own errors', async () => {
  const app = await openStores();
  await app.visit('demand', DAY_MS);
  app.providers.on('demand', { status: 404 });
  const [day, week] = [DAY_MS, WEEK_MS].map(periodMs => app.open('demand', periodMs));
  await pass();
  expect([day.state().error, week.state().error]).toEqual([null, expect.stringContaining('404')]);
});

test('a gap is asked for again, alone, after 15 minutes and not before, across a restart too', async () => {
  const first = await openStores();
  const gapMs = Date.parse('2026-10-14T09:00Z');
  const isMissing = timeMs => (timeMs >= gapMs && timeMs < gapMs + HOUR_MS) || timeMs === gapMs + 3 * HOUR_MS;
  first.providers.grid.frequencyHz = timeMs => (isMissing(timeMs) ? null : 50);
  await first.visit('frequency', DAY_MS);
  const historyAsked = async app => {
    const before = app.providers.requests.length;
    await app.visit('frequency', DAY_MS);
    return app.providers.requests
      .slice(before)
      .map(({ url }) => url.split('?')[1])
      .filter(query => !query.includes('to=2026-10-14T17'));
  };
  await pass(14 * MINUTE_MS);
  const app = await first.restart();
  expect(await historyAsked(app)).toEqual([]);
  await pass(2 * MINUTE_MS);
  expect(await historyAsked(app)).toEqual(['from=2026-10-14T09:00:00Z&to=2026-10-14T09:59:59Z']);
});

test('history is never the headline', async () => {
  const app = await openStores();
  await app.clearCache();
  app.createLoad('demand', nowMs => ({ fromMs: nowMs - 2 * DAY_MS, toMs: nowMs - DAY_MS })).start();
  await pass();
  expect(app.summary('demand', 'mw', lastMs(2 * DAY_MS)).count).toBe(48);
  expect(app.cache.statusOf('demand')).toMatchObject({ latest: null, lastSuccessMs: null });
});

test('30 days of generation take two calls to NESO, of at most 20 days', async () => {
  const app = await openStores();
  await app.visit('generation', 30 * DAY_MS);
  expect(app.providers.to('embedded').map(({ url }) => decodeURIComponent(url).match(/'.*'/)[0])).toEqual([
    `'2026-10-03' AND "SETTLEMENT_DATE" < '2026-10-16'`,
    `'2026-09-14' AND "SETTLEMENT_DATE" < '2026-10-04'`,
  ]);
  expect(app.summary('generation', 'solar', lastMs(30 * DAY_MS)).count).toBe(30 * 48 - 1);
});

test.each([
  ['frequency', 'milliHz', 5759],
  ['demand', 'mw', 46],
  ['carbon', 'grams', 48],
  ['generation', 'wind', 47],
])('a hole in %s left while the app was closed is filled', async (id, column, count) => {
  const first = await openStores();
  first.providers.grid.frequencyHz = () => 50;
  await first.visit(id, DAY_MS);
  first.setForeground(false);
  jest.setSystemTime(Date.now() + 9 * HOUR_MS);
  const app = await first.restart();
  await app.visit(id, DAY_MS);
  expect(app.unloaded(id, lastMs(DAY_MS))).toEqual([]);
  expect(app.summary(id, column, lastMs(DAY_MS)).count).toBe(count);
});

test('a forecast cached just before closing is later replaced by its actual', async () => {
  const first = await openStores();
  const halfHour = { fromMs: Date.parse('2026-10-14T17:00Z'), toMs: Date.parse('2026-10-14T17:00Z') };
  expect(first.summary('carbon', 'forecast', halfHour).mean).toBe(1);
  first.setForeground(false);
  jest.setSystemTime(Date.now() + 9 * HOUR_MS);
  const app = await first.restart();
  await app.visit('carbon', DAY_MS);
  expect(app.summary('carbon', 'forecast', halfHour).mean).toBe(0);
});
