import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { createFakeProviders } from '../../test/fakeProviders';
import { openApp, openTile, press, tap, textOf, touchChart, wait } from '../../test/openApp';
import { TEATIME_MS, withFakeClock } from '../../test/openStores';
import { fixedGrid } from '../api/standIn/fixedGrid';
import { PALETTES } from '../components/theme';
import { FEED_IDS } from '../stores/feeds';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../utils/time';

withFakeClock();

const NOTHING = Object.fromEntries(Object.keys(fixedGrid).map(name => [name, () => null]));
const pageText = () => textOf('page');
const isMuted = words =>
  StyleSheet.flatten(screen.getByText(words).props.style).color === PALETTES.light.muted;

test.each(FEED_IDS)('%s has loading, failed, empty and offline states', async feedId => {
  const app = await openApp({ grid: NOTHING, fault: { delayMs: 3000, status: 500 } });
  await openTile(feedId);
  expect(textOf('newest')).toBe(feedId === 'frequency' ? '– Loading… Watch now' : '– Loading…');
  await wait(20_000);
  expect(pageText()).toMatch(/^Unavailable .*HTTP 500.* Retry/);

  app.feed.setFault({});
  await press('Refresh');
  expect(textOf('newest')).toMatch(/^– No usable figure lately/);
  expect(pageText()).not.toMatch(/Unavailable|Partly|NaN/);
  expect(pageText().includes('No interconnector data for this period')).toBe(feedId === 'interconnectors');

  await app.setConnected(false);
  expect(pageText()).toContain('You are offline. Connect to load this.');
});

test('carbon’s points are coloured by band', async () => {
  await openApp({ grid: { carbonG: timeMs => (timeMs < TEATIME_MS - 2 * DAY_MS ? 400 : 40) } });
  await openTile('carbon');
  const bands = () => screen.getAllByTestId(/^dots-/).map(dots => dots.props.testID);
  expect(bands()).toEqual(['dots-veryLow']);
  await tap('range-7d');
  expect(bands()).toEqual(['dots-veryHigh', 'dots-veryLow']);
});

test('generation bands only the half hours where wind and solar exceed gas, and has low-carbon history', async () => {
  const windy = fixedGrid.mix();
  const calm = { ...windy, wind: 0, gas: 16000 };
  await openApp({ grid: { mix: timeMs => (timeMs % (12 * HOUR_MS) < 3 * HOUR_MS ? windy : calm) } });
  await openTile('generation');
  expect(screen.getAllByTestId('renewables-leading')).toHaveLength(2);
  expect(textOf('newest')).toMatch(/Wind and solar together do not exceed gas\.$/);
  await tap('range-30d');
  expect(['min', 'max', 'mean'].map(name => textOf(`stat-${name}`).split(' ')[1])).toEqual([
    '33.3%',
    '75.0%',
    '43.8%',
  ]);
});

test('just after midnight the tile keeps the last price, and the detail says today has none', async () => {
  const midnightMs = Date.parse('2026-10-14T23:00Z');
  jest.setSystemTime(midnightMs + 5 * MINUTE_MS);
  await openApp({ grid: { priceGBP: timeMs => (timeMs < midnightMs ? 61.5 : null) } });
  expect(textOf('tile-price')).toContain('61.50 £/MWh as of 14 Oct, 23:30');
  await openTile('price');
  expect(pageText()).toContain('No prices for today yet');
});

test.each([
  ['2026-03-29T22:45Z', 46],
  ['2026-10-25T23:45Z', 50],
])('late on %s there are %i price bars', async (time, bars) => {
  jest.setSystemTime(Date.parse(time));
  await openApp({ grid: { priceGBP: () => 50 } });
  await openTile('price');
  expect(screen.getAllByTestId('price-bar')).toHaveLength(bars);
  expect(textOf('stat-max')).toBe('High 50.00 00:00');
});

test('gas with nothing near last year’s date says "No comparison"', async () => {
  await openApp({ grid: { gasGWh: timeMs => (timeMs > TEATIME_MS - 300 * DAY_MS ? 9000 : null) } });
  await openTile('gas');
  expect(textOf('year-on-year')).toMatch(/9,000 GWh No comparison$/);
});

test('a gas spike that was believed while it stood alone is withdrawn once the days before it come', async () => {
  const spikeMs = Date.parse('2026-10-14');
  const providers = createFakeProviders();
  providers.grid.gasGWh = timeMs => (timeMs === spikeMs ? 15000 : null);
  const app = await openApp({ providers });
  expect(textOf('tile-gas')).toContain('15,000');
  providers.grid.gasGWh = timeMs => (timeMs === spikeMs ? 15000 : 9000);
  await app.restart({ afterMs: 2 * HOUR_MS });
  await openTile('gas');
  expect(textOf('newest')).toMatch(/^9,000 GWh as of 13 Oct/);
  expect(screen.getByTestId('chart')).toHaveAccessibleName(/This year: between 9,000 GWh and 9,000 GWh/);
});

test('a day with few prices says how few', async () => {
  jest.setSystemTime(Date.parse('2026-10-14T22:00Z'));
  const isTraded = timeMs => timeMs >= Date.parse('2026-10-14T17:30Z') && timeMs < Date.now();
  await openApp({ grid: { priceGBP: timeMs => (isTraded(timeMs) ? 80 : null) } });
  await openTile('price');
  expect(pageText()).toContain('9 of 46 half hours have a price.');
});

test('the net is from the newest moment with every link; failing that it says what it lacks', async () => {
  const { INTNED, ...others } = fixedGrid.flowsMW();
  const app = await openApp({
    grid: { flowsMW: timeMs => (timeMs < TEATIME_MS - MINUTE_MS ? { ...others, INTNED } : others) },
  });
  expect(textOf('tile-interconnectors')).toMatch(/1\.1 GW net import.*as of 17:55/);
  await wait(20 * MINUTE_MS);
  expect(textOf('tile-interconnectors')).toMatch(/0\.6 GW net import.*9 of 10 links/);
  await press('Save snapshot');
  expect(JSON.parse(app.storage.values.get('snapshots')).items[0].netImportMW).toBeNull();
  await openTile('interconnectors');
  expect(pageText()).toContain('Netherlands BritNed No reading Net total 9 of 10 links Import 600 MW');
  expect(['0.6', 'Import 600 MW', 'Export 800 MW'].map(isMuted)).toEqual([true, true, false]);
});

test('when the source is late the rows stay, muted, with no empty message', async () => {
  const app = await openApp();
  app.grid.flowsMW = () => null;
  await openTile('interconnectors');
  expect(isMuted('Export 800 MW')).toBe(false);
  await wait(50 * MINUTE_MS);
  expect(pageText()).toMatch(/Stale.*Net total Import 1,100 MW$/);
  expect(isMuted('Export 800 MW')).toBe(true);
});

test('a net of zero is balanced, not "No flow"', async () => {
  await openApp({ grid: { flowsMW: () => ({ ...fixedGrid.flowsMW(), INTFR: -1900 }) } });
  await openTile('interconnectors');
  expect([textOf('newest'), textOf('net-flow')]).toEqual([
    '0 MW net flow as of 18:00',
    'Net total Balanced, 0 MW',
  ]);
});

test('the carbon legend gives its thresholds', async () => {
  await openApp();
  await openTile('carbon');
  expect(pageText()).toContain(
    'Very low under 50 Low 50–149 Moderate 150–249 High 250–349 Very high 350 and over',
  );
});

test('the right-hand end of the demand chart reads the newest half hour, which the source trails', async () => {
  await openApp({ grid: { demandMW: timeMs => (timeMs < TEATIME_MS - HOUR_MS ? 24000 : null) } });
  await openTile('demand');
  await (await touchChart(9999)).lift();
  expect(textOf('readout')).toBe('24.0 GW 17:00');
});

test('the gas chart counts its gaps out of 90 days', async () => {
  await openApp({ grid: { gasGWh: timeMs => (timeMs > TEATIME_MS - 48 * DAY_MS ? 9000 : null) } });
  await openTile('gas');
  expect(pageText()).toContain('48 of 90 days have a figure.');
});

test.each([
  ['demand', { demandMW: () => 12 }],
  ['generation', { mix: () => ({ ...fixedGrid.mix(), wind: 20000, gas: 10, nuclear: 0 }) }],
  ['frequency', { frequencyHz: () => 0 }],
])('%s that is published and refused is not called unpublished', async (feedId, grid) => {
  const providers = createFakeProviders({ grid: { ...fixedGrid, ...grid } });
  providers.on('*', ({ json }) => json.forEach?.(row => row.fuelType === 'OCGT' && (row.generation = 0)));
  await openApp({ providers });
  await openTile(feedId);
  expect(textOf('newest')).toMatch(/^– No usable figure lately/);
  expect(pageText()).not.toMatch(/published|No readings/);
});

test('with no solar at midday, a fresh install shows the mix before it, with its own time', async () => {
  jest.setSystemTime(Date.parse('2026-10-14T11:27:00Z'));
  const mix = timeMs => ({
    ...fixedGrid.mix(),
    solar: timeMs === Date.parse('2026-10-14T11:00Z') ? 0 : 2000,
  });
  await openApp({ providers: createFakeProviders({ grid: { ...fixedGrid, mix } }) });
  expect(textOf('tile-generation')).toMatch(/as of 11:55 .*Solar 8\.3%/);
});

test('a carbon forecast is marked in the statistics, on the chart and in the readout, until its actual comes', async () => {
  const forecastMs = Date.parse('2026-10-14T17:00Z');
  await openApp({ grid: { carbonG: timeMs => (timeMs === forecastMs ? 200 : 120) } });
  await openTile('carbon');
  await (await touchChart(9999)).lift();
  const marked = () =>
    ['stat-min', 'stat-max', 'stat-mean', 'mark-max', 'readout'].filter(id => /estimated$/.test(textOf(id)));
  expect(marked()).toEqual(['stat-max', 'stat-mean', 'mark-max', 'readout']);
  await wait(31 * MINUTE_MS);
  expect([marked(), textOf('stat-mean')]).toEqual([
    ['stat-mean'],
    expect.stringMatching(/partly estimated$/),
  ]);
});
