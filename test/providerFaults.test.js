import fc from 'fast-check';
import { FeedError } from '../src/api/FeedError';
import { USER_AGENT } from '../src/api/http';
import { createLiveFeed } from '../src/api/liveFeed';
import { BLANK_STATUS, decodeStatus, encode } from '../src/stores/cache/format';
import { byFeed, CACHED_IDS, FEED_IDS, FEEDS } from '../src/stores/feeds';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../src/utils/time';
import { createFakeProviders, NEVER } from './fakeProviders';
import { createMemoryStorage } from './memoryStorage';
import { lastMs, openStores, pass, withFakeClock } from './openStores';
import { rowsOfReply } from './providerReplies';

withFakeClock();

const ROUTES = [
  ['frequency', 'Elexon', ['frequency']],
  ['demand', 'Elexon', ['demand']],
  ['spotFuels', 'Elexon', ['generation', 'interconnectors']],
  ['price', 'Elexon', ['price']],
  ['carbon', 'Carbon Intensity', ['carbon']],
  ['embedded', 'NESO', ['estimates']],
  ['gas', 'National Gas', ['gas']],
];

const FAILURES = [
  ['a timeout', () => NEVER, /more than 15 seconds/],
  ['a timeout in mid-body', { stallsInBody: true }, /more than 15 seconds/],
  ['no connection', { unreachable: true }, /connection to .* failed/],
  ['403', { status: 403, text: 'Forbidden' }, /refused.*403/],
  ['429', { status: 429, text: '' }, /limiting.*429/],
  ['500', { status: 500, text: '<h1>Oops</h1>' }, /error.*500/],
  ['200 with HTML', { text: '<html>Sign in</html>' }, /not data/],
  ['200 with {}', { text: '{}' }, /unexpected form/],
  [
    '200 with an error object',
    { json: { success: false, error: { code: 400, message: 'No' } } },
    /unexpected form|an error instead/,
  ],
  ['cut-off JSON', reply => (reply.text = JSON.stringify(reply.json).slice(0, -9)), /cut off/],
  [
    'rows of another shape',
    reply => rowsOfReply(reply.json).fill({ when: 'now', reading: 50 }),
    /unexpected form/,
  ],
  ['a declared 10 MB', { headers: { 'content-length': '10000001' } }, /larger than 10 MB/],
  ['an undeclared 10 MB', { text: `[${' '.repeat(10_000_000)}]` }, /larger than 10 MB/],
];

const isTime = value => typeof value === 'string' && /^\d{4}-\d\d-\d\dT/.test(value);
const mapValues = (row, change) =>
  Object.fromEntries(Object.entries(row).map(([key, value]) => [key, change(value)]));
const respell = spell => rows =>
  rows.map(row => mapValues(row, value => (isTime(value) ? spell(Date.parse(value)) : value)));
const inYear = year => row =>
  mapValues(row, value => (typeof value === 'string' ? value.replace(/^202\d-/, `${year}-`) : value));
const keepText = value => (typeof value === 'string' && Number.isNaN(Number(value)) ? value : null);

const UNTIDY = [
  ['shuffled', rows => fc.sample(fc.shuffledSubarray(rows, { minLength: rows.length }), 1)[0]],
  ['duplicated', rows => [...rows, ...rows]],
  ['among nulls and blanks', rows => [null, ...rows, 7, {}, ...rows.map(row => mapValues(row, keepText))]],
  ['among rows outside the window', rows => [...rows.map(inYear(2031)), ...rows, ...rows.map(inYear(2019))]],
  ['timed with an offset', respell(ms => new Date(ms + HOUR_MS).toISOString().replace('Z', '+01:00'))],
  ['timed with no zone', respell(ms => new Date(ms).toISOString().slice(0, 19).replace('T', ' '))],
];

let clean;
beforeEach(async () => {
  if (clean) return;
  const app = await openStores();
  await app.snapshots.save();
  clean = { state: app.cache.store.getState(), stored: app.storage.contents() };
  app.setForeground(false);
});

describe.each(ROUTES)('%s', (route, provider, feedIds) => {
  test.each(FAILURES)(
    '%s fails only its own feeds, names the cause and loses nothing',
    async (_, fault, cause) => {
      const app = await openStores({ storage: createMemoryStorage(clean.stored) });
      app.providers.on(route, fault);
      app.manual.retry();
      await pass(15000);
      expect(CACHED_IDS.filter(id => app.cache.statusOf(id).lastError)).toEqual(feedIds);
      expect(app.cache.statusOf(feedIds[0]).lastError).toMatch(cause);
      expect(app.cache.statusOf(feedIds[0]).lastError).toContain(provider);
      expect(byFeed(id => app.cache.statusOf(id).latest)).toEqual(
        byFeed(id => clean.state.status[id].latest),
      );
      expect(app.connection.store.getState().offline).toBe(false);
      expect(app.storage.contents()).toMatchObject({
        settings: clean.stored.settings,
        snapshots: clean.stored.snapshots,
      });
    },
  );

  test.each(UNTIDY)('rows %s give the same cache as clean ones', async (_, change) => {
    const providers = createFakeProviders();
    providers.on(route, ({ json }) =>
      rowsOfReply(json).splice(0, Infinity, ...change([...rowsOfReply(json)])),
    );
    expect((await openStores({ providers })).cache.store.getState()).toEqual(clean.state);
  });

  test('a well-formed empty reply is no failure', async () => {
    const providers = createFakeProviders();
    providers.on(route, ({ json }) => rowsOfReply(json).splice(0));
    expect((await openStores({ providers })).cache.statusOf(feedIds[0])).toMatchObject({
      latest: null,
      lastError: null,
      lastSuccessMs: Date.now(),
    });
  });

  test('any mutation of a reply gives a typed error, or rows in range that the cache can read back', async () => {
    const junk = fc.oneof(
      fc.jsonValue({ maxDepth: 1 }),
      fc.constantFrom('', ' ', 0, -1, 1e300, '1e3', '__proto__', 'INT|X', '2026-02-30T00:00:00Z'),
    );
    const mutations = fc.array(fc.tuple(fc.nat(), fc.nat(), junk), { minLength: 1, maxLength: 12 });
    await fc.assert(
      fc.asyncProperty(
        mutations,
        fc.option(fc.tuple(fc.nat(), fc.string({ maxLength: 2 })), { freq: 2 }),
        async (edits, typo) => {
          const providers = createFakeProviders();
          providers.on(route, reply => {
            const rows = rowsOfReply(reply.json);
            for (const [rowAt, keyAt, value] of edits) {
              const row = rows[rowAt % rows.length];
              row[Object.keys(row)[keyAt % Object.keys(row).length]] = value;
            }
            const text = JSON.stringify(reply.json);
            const at = typo && typo[0] % text.length;
            reply.text = typo ? text.slice(0, at) + typo[1] + text.slice(at + 1) : text;
          });
          const gridFeed = createLiveFeed({ fetch: providers.fetch, now: () => Date.now() });
          for (const feed of feedIds.map(id => FEEDS[id])) {
            const range = lastMs(feed.recentMs);
            const records = await feed.fetch(gridFeed, range, { spot: feed.spot }).catch(error => {
              expect(error).toBeInstanceOf(FeedError);
              return [];
            });
            const earliestMs = range.fromMs - (feed.spot ? 0 : DAY_MS);
            const bad = feed
              .toRows(records)
              .filter(
                latest =>
                  latest.timeMs < earliestMs ||
                  latest.timeMs > range.toMs + DAY_MS ||
                  !decodeStatus(feed, encode({ ...BLANK_STATUS, latest })),
              );
            expect(bad).toEqual([]);
          }
        },
      ),
      { numRuns: 40 },
    );
  });
});

test('only the four providers are contacted, and no request depends on anything of the user’s', async () => {
  async function requestsOf(app) {
    await app.clearCache();
    app.providers.requests.length = 0;
    await app.manual.retry();
    for (const id of FEED_IDS) await app.visit(id, 2 * DAY_MS);
    return app.providers.requests.map(({ url, options }) => ({ url, ...options, signal: null }));
  }
  const personal = await openStores();
  await personal.snapshots.save();
  await personal.snapshots.rename(personal.snapshots.store.getState().items[0].id, 'My street');
  await personal.settings.change({ demandUnit: 'MW', refreshMinutes: 0 });
  await personal.settings.showTile('gas', false);
  const stranger = await openStores();
  await pass(MINUTE_MS);

  const requests = await requestsOf(personal);
  expect(requests).toEqual(await requestsOf(stranger));
  expect([...new Set(requests.map(({ url }) => new URL(url).origin))].sort()).toEqual([
    'https://api.carbonintensity.org.uk',
    'https://api.nationalgas.com',
    'https://api.neso.energy',
    'https://data.elexon.co.uk',
  ]);
  for (const { credentials, headers } of requests)
    expect([credentials, headers['User-Agent'], headers['Cache-Control']]).toEqual([
      'omit',
      USER_AGENT,
      'no-cache',
    ]);
});

test.each([
  [false, { kind: 'timeout', replied: false }],
  [true, { kind: 'timeout', replied: true }],
])(
  'with headers first %p, a stalled download is %j and counts against NESO’s limit',
  async (headersFirst, error) => {
    const providers = createFakeProviders({ headersFirst });
    providers.on('embedded', { stallsInBody: true });
    const feed = createLiveFeed({ fetch: providers.fetch, now: () => Date.now() });
    const outcomes = [1, 2, 3].map(days => feed.getEstimates(lastMs(days * DAY_MS)).catch(thrown => thrown));
    await pass(59_000);
    expect(await outcomes[0]).toMatchObject(error);
    expect(providers.requests).toHaveLength(2);
    await pass(1000);
    expect(providers.requests).toHaveLength(3);
  },
);
