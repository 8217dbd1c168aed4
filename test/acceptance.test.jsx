import { fireEvent, screen } from '@testing-library/react-native';
import { FEED_IDS } from '../src/stores/feeds';
import { HOUR_MS } from '../src/utils/time';
import { tilesWith } from './feedLists';
import { actOn, openApp, openTile, press, swipeAway, tap, textOf } from './openApp';
import { withFakeClock } from './openStores';

withFakeClock();

const tileOrder = () => screen.getAllByTestId(/^tile-/).map(tile => tile.props.testID.slice(5));

test('1. Fresh install, online: all seven tiles have values and "as of" times', async () => {
  await openApp();
  expect(textOf('tile-demand')).toBe('Demand 24.0 GW as of 18:00');
  expect(textOf('tile-frequency')).toContain(
    '49.750 Hz Alert Routine, not an official warning as of 18:00:30 · 0 s ago',
  );
  expect(textOf('tile-carbon')).toBe('Carbon intensity 120 gCO₂/kWh as of 18:00 estimated Low');
  expect(textOf('tile-generation')).toContain(
    '75.0% low-carbon as of 18:00 estimated Wind 41.7% Solar 8.3% Gas 25.0%',
  );
  expect(textOf('tile-interconnectors')).toBe('Interconnectors 1.1 GW net import as of 18:00');
  expect(textOf('tile-price')).toBe('Wholesale price 120.00 £/MWh as of 18:00');
  expect(textOf('tile-gas')).toBe('Gas storage 9,000 GWh as of 14 Oct 2026');
  expect(textOf()).not.toContain('Showing data from');
});

test('2. Fresh install, airplane mode: the empty message and Retry', async () => {
  const app = await openApp({ connected: false, fault: { unreachable: true } });
  await press('Retry');
  expect(textOf()).toMatch(/No data yet\. Connect to load the grid.*This phone has no connection/);
  await app.setConnected(true);
  expect(screen.getByText('No data yet. Connect to load the grid')).toBeOnTheScreen();
  app.feed.setFault({});
  await press('Retry');
  expect(tileOrder()).toEqual(FEED_IDS);
});

test('3. Cached data, offline: cached values and "Showing data from 10:00"', async () => {
  jest.setSystemTime(Date.parse('2026-10-14T09:00:00Z'));
  const app = await openApp();
  await app.setConnected(false);
  await app.restart({ afterMs: HOUR_MS });
  expect(screen.getByText('Showing data from 10:00')).toBeOnTheScreen();
  expect(textOf('tile-demand')).toBe('Demand 24.0 GW as of 10:00');
  expect(textOf('tile-frequency')).toContain(
    '49.750 Hz Alert Routine, not an official warning as of 10:00:00 · 1 h ago Stale',
  );
  expect(textOf()).not.toContain('Unavailable');
});

test('4. Frequency status: 49.75 Hz is Alert', async () => {
  const app = await openApp({ grid: { frequencyHz: () => 50.01 } });
  expect(textOf('tile-frequency')).toContain('50.010 Hz Normal');
  app.grid.frequencyHz = () => 49.75;
  await tap('refresh');
  expect(textOf('tile-frequency')).toContain('49.750 Hz Alert');
});

test('5. Generation mix percentages: 75.0% low-carbon, renewables leading', async () => {
  await openApp();
  await openTile('generation');
  expect(textOf('mix-table')).toContain('Wind 10,000 MW 41.7%');
  expect(textOf('mix-table')).toContain('Total 24,000 MW 100.0% Low-carbon 75.0%');
  expect(textOf('newest')).toContain('Renewables leading Wind and solar lead');
  expect(screen.getAllByTestId('renewables-leading')).toHaveLength(1);
});

test('6. Interconnector direction: France at −800 MW is "Export 800 MW"', async () => {
  await openApp();
  await openTile('interconnectors');
  expect(screen.getAllByTestId('link').map(row => textOf(row))).toEqual([
    'Norway North Sea Link Import 1,400 MW',
    'France IFA Export 800 MW',
    'Netherlands BritNed Import 500 MW',
    ...new Array(7).fill(expect.stringMatching(/No flow$/)),
  ]);
  expect(textOf('net-flow')).toBe('Net total Import 1,100 MW');
});

test('7. Price statistics: high 120, low −5, average 53.33, with a bar below the axis', async () => {
  await openApp();
  await openTile('price');
  expect(textOf('stat-max')).toBe('High 120.00 18:00');
  expect(screen.getByTestId('stat-max')).toHaveAccessibleName('High, 120.00 £/MWh, 18:00');
  expect(textOf('stat-min')).toBe('Low −5.00 17:30');
  expect(textOf('stat-mean')).toBe('Average 53.33');
  const zeroY = screen.getByTestId('zero-line').props.y1;
  const below = screen.getAllByTestId('price-bar').map(({ props }) => props.y + props.height / 2 > zeroY);
  expect(below).toEqual([false, true, false]);
});

test('8. Gas comparison fallback: uses the value two days later', async () => {
  await openApp();
  await openTile('gas');
  expect(textOf('year-on-year')).toBe(
    'Against last year 14 Oct 2026 9,000 GWh 16 Oct 2025 10,000 GWh Difference −1,000 GWh (−10.0%)',
  );
});

test('9. Snapshot save and compare: the label is kept and deltas are shown', async () => {
  const app = await openApp();
  await press('Save snapshot');
  await tap('tab-snapshots');
  await fireEvent(screen.getByTestId('snapshot-row'), 'longPress');
  await fireEvent.changeText(screen.getByLabelText('Label'), 'Windy night');
  await press('Save');

  Object.assign(app.grid, { demandMW: () => 26500, carbonG: () => 90 });
  await app.restart({ afterMs: HOUR_MS });
  await tap('tab-compare');
  await press('Snapshot');
  expect(textOf('pick-snapshot')).toBe('Windy night 14 Oct 2026, 18:00');
  expect(textOf('compare-demand')).toBe('Demand +2.5 GW 24.0 GW as of 18:00 26.5 GW as of 19:00');
  expect(textOf('delta-carbon')).toBe('−30 gCO₂/kWh, better');
  expect(textOf('delta-generation')).toBe('0.0 points');
});

test('10. Snapshot delete and undo: the snapshot is restored', async () => {
  const app = await openApp();
  await press('Save snapshot');
  const saved = app.storage.values.get('snapshots');
  await tap('tab-snapshots');
  await swipeAway(screen.getByTestId('snapshot-row'));
  expect(screen.getByText('Save a snapshot from the dashboard to compare later')).toBeOnTheScreen();
  await press('Undo');
  expect(textOf('snapshot-row')).toBe('14 Oct 2026, 18:00');
  expect(app.storage.values.get('snapshots')).toBe(saved);
});

test('11. Tile settings persist: Prices hidden and Gas on top after a restart', async () => {
  const app = await openApp();
  await tap('tab-settings');
  await fireEvent(screen.getByLabelText('Show Wholesale price'), 'valueChange', false);
  for (let move = 0; move < FEED_IDS.indexOf('gas'); move++)
    await actOn(screen.getByTestId('drag-gas'), 'moveUp');
  await app.restart();
  expect(tileOrder()).toEqual(tilesWith(['gas'], ['price']));
});

test('12. Single feed failure: only Gas is unavailable, and the others update', async () => {
  const app = await openApp();
  app.feed.setFault({ status: 500 }, 'getGasStorage');
  app.grid.demandMW = () => 31000;
  await tap('refresh');
  expect(FEED_IDS.filter(id => textOf(`tile-${id}`).includes('Unavailable – tap to retry'))).toEqual(['gas']);
  expect(textOf('tile-gas')).toContain('9,000 GWh');
  expect(textOf('tile-demand')).toContain('31.0 GW');
  await press('Unavailable – tap to retry');
  expect(textOf()).toContain('HTTP 500');
  app.feed.setFault({});
  await press('Unavailable – tap to retry');
  expect(textOf()).not.toContain('Unavailable');
});
