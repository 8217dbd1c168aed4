import { screen } from '@testing-library/react-native';
import { createFakeProviders } from '../../test/fakeProviders';
import { actOn, openApp, press, pressOn, setAutoRefresh, tap, textOf, wait } from '../../test/openApp';
import { TEATIME_MS, withFakeClock } from '../../test/openStores';
import { fixedGrid } from '../api/standIn/fixedGrid';
import { FEED_IDS } from '../stores/feeds';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../utils/time';

withFakeClock();

const daysBack = timeMs => Math.round((TEATIME_MS - timeMs) / DAY_MS);

test('on the day of install, 24 h and 7 d ago are fetched and every metric has a delta', async () => {
  const providers = createFakeProviders();
  Object.assign(providers.grid, {
    demandMW: timeMs => 30000 - 1000 * daysBack(timeMs),
    priceGBP: timeMs => 80 - daysBack(timeMs),
  });
  await openApp({ providers });
  await tap('tab-compare');
  expect(textOf('compare-demand')).toBe('Demand +1.0 GW 29.0 GW as of 13 Oct, 17:00 30.0 GW as of 17:00');
  await press('7 d ago');
  expect([textOf('delta-demand'), textOf('delta-price')]).toEqual(['+7.0 GW', '+7.00 £/MWh, worse']);
  expect(textOf('compare-gas')).toContain('as of 7 Oct 2026');
  expect(screen.getAllByTestId(/^delta-/)).toHaveLength(FEED_IDS.length);
});

test('with no reading within a minute there is a dash and no delta', async () => {
  await openApp({
    grid: { frequencyHz: timeMs => (Math.abs(TEATIME_MS - DAY_MS - timeMs) <= MINUTE_MS ? null : 50) },
  });
  await tap('tab-compare');
  expect(textOf('compare-frequency')).toBe('Frequency – No reading at that time 50.000 Hz as of 18:00:30');
});

test('a failed fetch names its cause, and Retry completes the comparison', async () => {
  const app = await openApp();
  app.feed.setFault({ status: 429 }, 'getDemand');
  await tap('tab-compare');
  expect(textOf('compare-demand')).toMatch(/earlier reading is not loaded.*HTTP 429/);
  app.feed.setFault({});
  await press('Retry');
  expect(textOf('delta-demand')).toBe('0.0 GW');
});

test('any snapshot can be picked, and a stale value is not passed off as now', async () => {
  const app = await openApp();
  await press('Save snapshot');
  app.grid.demandMW = () => 20000;
  await app.restart({ afterMs: HOUR_MS });
  await press('Save snapshot');
  await tap('tab-compare');
  await press('Snapshot');
  await tap('pick-snapshot');
  await pressOn(screen.getAllByTestId('snapshot-row')[1]);
  await app.setConnected(false);
  await wait(6 * MINUTE_MS);
  expect(textOf('delta-demand')).toBe('−4.0 GW');
  expect(textOf('compare-frequency')).toMatch(/as of 18:00:30 49\.750 Hz as of 19:00:30 Stale$/);
});

test('opened again 15 minutes later, it still has every difference', async () => {
  await openApp({ providers: createFakeProviders() });
  await tap('tab-compare');
  await tap('tab-dashboard');
  await wait(15 * MINUTE_MS);
  await tap('tab-compare');
  expect(screen.getAllByTestId(/^delta-/)).toHaveLength(FEED_IDS.length);
});

test('before 16:00, gas is compared with the day before its newest', async () => {
  jest.setSystemTime(Date.parse('2026-10-14T09:00Z'));
  const providers = createFakeProviders();
  providers.grid.gasGWh = timeMs => 9000 - 100 * daysBack(timeMs);
  await openApp({ providers });
  await tap('tab-compare');
  expect(textOf('compare-gas')).toBe(
    'Gas storage +100 GWh 8,700 GWh as of 12 Oct 2026 8,800 GWh as of 13 Oct 2026',
  );
});

test('after "Clear cached data", "Now" is current', async () => {
  await openApp({ grid: { carbonG: timeMs => 100 + 50 * daysBack(timeMs) } });
  await setAutoRefresh('Off');
  await tap('tab-settings');
  await press('Clear cached data');
  await tap('tab-compare');
  expect(textOf('compare-carbon')).toMatch(
    /−50 gCO₂\/kWh, better 150 .* 13 Oct, 18:00 100 gCO₂\/kWh as of 18:00/,
  );
});

test('the reading nearest the moment speaks for it', async () => {
  const secondsOff = timeMs => Math.abs(timeMs - (TEATIME_MS - DAY_MS)) / 1000;
  await openApp({
    grid: {
      frequencyHz: timeMs =>
        ({ 0: null, 15: null, 30: 49.9, 45: 49.8, 60: 49.7 })[secondsOff(timeMs)] ??
        (secondsOff(timeMs) > 60 ? 50 : null),
    },
  });
  await tap('tab-compare');
  expect(textOf('compare-frequency')).toContain('49.900 Hz as of 13 Oct, 18:00:00');
});

test('more low-carbon is better, until "Now" is stale', async () => {
  const mix = timeMs => ({ ...fixedGrid.mix(), gas: daysBack(timeMs) > 0 ? 12000 : 6000 });
  const app = await openApp({ grid: { mix } });
  await tap('tab-compare');
  expect(textOf('delta-generation')).toBe('+15.0 points, better');
  await app.setConnected(false);
  await wait(46 * MINUTE_MS);
  expect(textOf('delta-generation')).toBe('+15.0 points');
});

test('it says when a current feed is failing, and Refresh recovers it', async () => {
  const app = await openApp();
  await tap('tab-compare');
  app.feed.setFault({ status: 500 }, 'getPrices');
  await wait(5 * MINUTE_MS);
  expect(textOf('compare-price')).toMatch(/Unavailable.*HTTP 500/);
  app.feed.setFault({});
  await press('Refresh');
  expect(textOf()).not.toContain('Unavailable');
});

test('net flow reads as on the dashboard, and is not compared while a link has no reading', async () => {
  const flowsMW = timeMs => ({ ...fixedGrid.flowsMW(), INTFR: daysBack(timeMs) > 0 ? -1871 : -2160 });
  const app = await openApp({ grid: { flowsMW } });
  await tap('tab-compare');
  expect(textOf('compare-interconnectors')).toBe(
    'Interconnectors +0.3 GW net export 29 MW net import as of 13 Oct, 18:00 0.3 GW net export as of 18:00',
  );
  app.grid.flowsMW = () => ({ INTFR: 505 });
  await wait(25 * MINUTE_MS);
  expect(textOf('compare-interconnectors')).toMatch(/^Interconnectors 29 MW net import .* – 1 of 10 links$/);
});

test('the picker marks the choice, and deleting that snapshot picks no other', async () => {
  await openApp();
  for (let i = 0; i < 2; i++) {
    await press('Save snapshot');
    await wait(MINUTE_MS);
  }
  await tap('tab-compare');
  await press('Snapshot');
  await tap('pick-snapshot');
  expect(screen.getAllByTestId('snapshot-row').map(row => row.props.accessibilityState.checked)).toEqual([
    true,
    false,
  ]);
  await press('Back');
  await tap('tab-snapshots');
  await actOn(screen.getAllByTestId('snapshot-row')[0], 'delete');
  await tap('tab-compare');
  expect(textOf()).toContain('The snapshot you chose has been deleted.');
  expect(screen.queryByTestId('compare-demand')).toBeNull();
  await press('Undo');
  expect(textOf('pick-snapshot')).toBe('14 Oct 2026, 18:01');
});

test.each([
  [-400, -300, '−0.1 GW net export'],
  [400, 300, '−0.1 GW net import'],
  [-400, 300, '+0.7 GW net import'],
  [-300, -300, '0.0 GW'],
])('a net flow of %i MW that is now %i MW has changed by %s', async (thenMW, nowMW, change) => {
  const idle = Object.fromEntries(Object.keys(fixedGrid.flowsMW()).map(code => [code, 0]));
  await openApp({ grid: { flowsMW: timeMs => ({ ...idle, INTFR: daysBack(timeMs) ? thenMW : nowMW }) } });
  await tap('tab-compare');
  expect(textOf('delta-interconnectors')).toBe(change);
});

test('a moment that was never loaded is not called one with no reading, for any feed', async () => {
  await openApp({ connected: false });
  await tap('tab-compare');
  expect(FEED_IDS.filter(id => !textOf(`compare-${id}`).includes('Not loaded: you are offline'))).toEqual([]);
});
