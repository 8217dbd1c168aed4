import { fireEvent, screen } from '@testing-library/react-native';
import { createFakeProviders } from '../../test/fakeProviders';
import { openApp, press, tap, textOf, wait } from '../../test/openApp';
import { TEATIME_MS, withFakeClock } from '../../test/openStores';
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
  expect(textOf('compare-demand')).toBe('Demand +1.0 GW 29.0 GW as of 13 Oct, 18:00 30.0 GW as of 17:00');
  await press('7 d ago');
  expect([textOf('delta-demand'), textOf('delta-price')]).toEqual(['+7.0 GW', '+7.00 £/MWh, worse']);
  expect(textOf('compare-gas')).toContain('as of 7 Oct 2026');
  expect(screen.getAllByTestId(/^delta-/)).toHaveLength(7);
});

test('with no reading within a minute there is a dash and no delta', async () => {
  await openApp({
    grid: { frequencyHz: timeMs => (Math.abs(TEATIME_MS - DAY_MS - timeMs) <= MINUTE_MS ? null : 50) },
  });
  await tap('tab-compare');
  expect(textOf('compare-frequency')).toBe('Frequency – 50.000 Hz as of 18:00');
});

test('a failed fetch names its cause, and Retry completes the comparison', async () => {
  const app = await openApp();
  app.feed.setFault({ status: 429 }, 'getDemand');
  await tap('tab-compare');
  expect(textOf()).toMatch(/Some earlier readings are not loaded.*HTTP 429/);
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
  await fireEvent.press(screen.getAllByTestId('snapshot-row')[1]);
  await app.setConnected(false);
  await wait(6 * MINUTE_MS);
  expect(textOf('delta-demand')).toBe('−4.0 GW');
  expect(textOf('compare-frequency')).toMatch(/as of 18:00 49\.750 Hz as of 19:00 Stale$/);
});
