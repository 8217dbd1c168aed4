import { fixedGrid } from '../src/api/standIn/fixedGrid';
import { FEED_IDS } from '../src/stores/feeds';
import { createFakeProviders } from '../test/fakeProviders';
import { REFRESH_ROUTES } from '../test/feedLists';
import { withFakeClock } from '../test/openStores';
import { feedReport, printReport } from './feedReport';

withFakeClock();

const report = providers => feedReport({ fetch: providers.fetch, now: () => Date.now() });

test('prints each feed’s newest value and age, calling each route once', async () => {
  const providers = createFakeProviders({ grid: fixedGrid });
  const printed = await report(providers);
  expect(printed.feeds.map(line => line.split(/ +/, 2))).toEqual(FEED_IDS.map(id => ['ok', id]));
  expect(printed).toMatchObject({
    exitCode: 0,
    contradictions: [],
    feeds: expect.arrayContaining([
      'ok    demand           24,000 MW, 1 h ago',
      'ok    frequency        49.750 Hz, 30 s ago',
      'ok    carbon           127 gCO₂/kWh, 30 s ago',
      'ok    generation       75.0%, 5 min 30 s ago',
      'ok    interconnectors  1.1 GW net import, 5 min 30 s ago',
      'ok    price            −5.00 £/MWh, 30 min 30 s ago',
      'ok    gas              9,000 GWh, 17 h ago',
    ]),
  });
  expect(providers.requests).toHaveLength(REFRESH_ROUTES.length);
});

test.each([
  [{ status: 403 }, 'Elexon refused the request (HTTP 403).'],
  [{ json: [] }, 'The reply held no recent usable value.'],
  [
    { json: [{ measurementTime: '2026-10-14T16:52:00Z', frequency: 50 }] },
    '50.000 Hz, 8 min 30 s ago, which is stale.',
  ],
])('%j fails the check', async (reply, message) => {
  const providers = createFakeProviders();
  providers.on('frequency', reply);
  const { feeds, exitCode } = await report(providers);
  expect([exitCode, feeds.filter(line => line.startsWith('FAIL'))]).toEqual([
    1,
    [`FAIL  frequency        ${message}`],
  ]);
});

test('prints each reply’s headers and size', async () => {
  const providers = createFakeProviders();
  providers.on('carbon', reply => {
    reply.text = 'null';
    Object.assign(reply.headers, {
      age: '0',
      'cache-control': 'max-age=60',
      'content-encoding': 'gzip',
      'content-length': '24',
    });
  });
  expect(printReport(await report(providers))).toContain(
    'Replies\napi.carbonintensity.org.uk/intensity: HTTP 200, 4 bytes (24 as sent)\n' +
      '  Date: Wed, 14 Oct 2026 17:00:30 GMT | Age: 0 | Cache-Control: max-age=60 | Content-Encoding: gzip\n',
  );
});

const NOW = 'Wed, 14 Oct 2026 17:00:30 GMT';
const reading = time => ({ json: [{ measurementTime: `2026-10-14T${time}Z`, frequency: 50 }] });

test.each([
  ['frequency', { headers: {} }, /has a Date to keep time by, but it has none/],
  ['frequency', { headers: { date: 'Wed, 14 Oct 2026 16:58:30 GMT' } }, /true time, but they are 120 s from/],
  [
    'frequency',
    { headers: { date: 'Wed, 14 Oct 2026 16:58:30 GMT', age: '120' } },
    /a cache held it for 120 s/,
  ],
  ['frequency', { headers: { date: NOW, 'content-encoding': 'br' } }, /not compressed.*came as br/],
  ['frequency', reading('16:57:30'), /^frequency: .*at most 2 min 22 s old, but the newest is 3 min old/],
  ['frequency', reading('17:00:07'), /every 15 s, but one is at 2026-10-14T17:00:07/],
  [
    'demand',
    { json: [{ startTime: '2026-10-14T17:00Z', initialDemandOutturn: 30000 }] },
    /within 30 min of its time/,
  ],
])('%s answering %j contradicts one assumption, and is no failure', async (route, reply, words) => {
  const providers = createFakeProviders();
  providers.on(route, reply);
  expect(await report(providers)).toMatchObject({
    exitCode: 0,
    contradictions: [expect.stringMatching(words)],
  });
});
