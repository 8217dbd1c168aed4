import { createLiveFeed } from '../src/api/liveFeed';
import { fixedGrid } from '../src/api/standIn/fixedGrid';
import { createFakeProviders } from '../test/fakeProviders';
import { withFakeClock } from '../test/openStores';
import { feedReport } from './feedReport';

withFakeClock();

const report = providers =>
  feedReport(createLiveFeed({ fetch: providers.fetch, now: () => Date.now() }), Date.now());

test('prints each feed’s newest value and age, calling each route once', async () => {
  const providers = createFakeProviders({ grid: fixedGrid });
  expect(await report(providers)).toEqual({
    exitCode: 0,
    lines: [
      'ok    demand           24,000 MW, 1 h ago',
      'ok    frequency        49.750 Hz, 30 s ago',
      'ok    carbon           127 gCO₂/kWh, 30 s ago',
      'ok    generation       75.0%, 5 min 30 s ago',
      'ok    interconnectors  1.1 GW net import, 5 min 30 s ago',
      'ok    price            −5.00 £/MWh, 30 min 30 s ago',
      'ok    gas              9,000 GWh, 17 h ago',
    ],
  });
  expect(providers.requests).toHaveLength(7);
});

test.each([
  [{ status: 403 }, 'Elexon refused the request (HTTP 403).'],
  [{ json: [] }, 'The reply held no recent value.'],
  [
    { json: [{ measurementTime: '2026-10-14T16:52:00Z', frequency: 50 }] },
    '50.000 Hz, 8 min 30 s ago, which is stale.',
  ],
])('%j fails the check', async (reply, message) => {
  const providers = createFakeProviders();
  providers.on('frequency', reply);
  const { lines, exitCode } = await report(providers);
  expect([exitCode, lines.filter(line => line.startsWith('FAIL'))]).toEqual([
    1,
    [`FAIL  frequency        ${message}`],
  ]);
});
