import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createFakeProviders } from '../../test/fakeProviders';
import { createMemoryStorage } from '../../test/memoryStorage';
import { openApp, openTile, press, pressOn, tap, textOf, wait } from '../../test/openApp';
import { openStores, withFakeClock } from '../../test/openStores';
import { FEED_IDS } from '../stores/feeds';
import { DAY_MS, MINUTE_MS } from '../utils/time';

withFakeClock();

test('no request is made before "I understand", which is asked once, and NetInfo pings nobody', async () => {
  const providers = createFakeProviders();
  const app = await openApp({ providers, accept: false });
  await wait(6 * MINUTE_MS);
  expect(providers.requests).toEqual([]);
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
  await press('I understand');
  await app.restart();
  expect(screen.queryByText('I understand')).toBeNull();
  expect(screen.getAllByText(/^as of/)).toHaveLength(FEED_IDS.length);
});

test('one slow feed holds up nothing', async () => {
  const app = await openApp({ accept: false });
  app.feed.setFault({ delayMs: 9000 }, 'getDemand');
  await press('I understand');
  expect([textOf('tile-demand'), screen.getAllByText(/^as of/).length]).toEqual([
    'Demand – Loading…',
    FEED_IDS.length - 1,
  ]);
  await wait(9000);
  expect(textOf('tile-demand')).toContain('24.0 GW');
});

test('on opening, the banner dates the cache and old values are marked, until the refresh lands', async () => {
  const app = await openApp();
  app.feed.setFault({ delayMs: 3000 });
  await app.restart({ afterMs: 3 * DAY_MS });
  expect(textOf()).toContain('Showing data from 14 Oct, 18:00');
  expect(screen.getAllByText('Stale')).toHaveLength(FEED_IDS.length);
  await wait(3000);
  expect(textOf()).not.toMatch(/Showing data from|Stale/);
});

test('start-up reads no history beyond the frequency tile’s hour', async () => {
  const full = await openStores();
  for (const id of FEED_IDS) await full.visit(id, 7 * DAY_MS);
  full.setForeground(false);
  await wait(0);
  const storage = createMemoryStorage(full.storage.contents());
  await openApp({ storage, connected: false });
  expect(storage.reads.filter(key => /\d/.test(key))).toEqual(['cache/frequency/2026-10-14']);
  expect(screen.getAllByText(/^as of/)).toHaveLength(FEED_IDS.length);
});

test('a failed cache write is reported, and the fresh value still shows', async () => {
  const app = await openApp();
  app.storage.failWrites = true;
  app.grid.demandMW = () => 31000;
  await tap('refresh');
  expect(textOf()).toMatch(/storage is full.*31\.0 GW/);
});

test('sample data is labelled and stored apart', async () => {
  const app = await openApp();
  const liveName = createAsyncStorage.mock.lastCall[0];
  expect(screen.queryByText('Sample data')).toBeNull();
  await screen.unmount();
  await openApp({ storage: app.storage, isSample: true });
  expect(screen.getByText('Sample data')).toBeOnTheScreen();
  expect(createAsyncStorage.mock.lastCall[0]).not.toBe(liveName);
});

test('with every tile hidden it points to Settings, and snapshots still hold every value', async () => {
  await openApp();
  await tap('tab-settings');
  for (const toggle of screen.getAllByLabelText(/^Show /)) await fireEvent(toggle, 'valueChange', false);
  await tap('tab-dashboard');
  await press('Save snapshot');
  await press('Open Settings');
  expect(screen.getByText('Dashboard tiles')).toBeOnTheScreen();
  await tap('tab-snapshots');
  await tap('snapshot-row');
  expect(FEED_IDS.filter(id => !textOf(`saved-${id}`).includes('as of'))).toEqual([]);
});

test('MW applies wherever demand appears', async () => {
  await openApp();
  await press('Save snapshot');
  await tap('tab-settings');
  await press('MW');
  await tap('tab-compare');
  expect(textOf('compare-demand')).toMatch(/^Demand 0 MW 24,000 MW .* 24,000 MW/);
  await tap('tab-snapshots');
  await tap('snapshot-row');
  expect(textOf('saved-demand')).toContain('24,000 MW');
  await press('Back');
  await tap('tab-dashboard');
  expect(textOf('tile-demand')).toContain('24,000 MW');
  await openTile('demand');
  expect(textOf('stat-mean')).toBe('Mean 24,000 MW');
});

test.each([
  [true, /24\.0 GW/],
  [false, /No data yet\. Connect to load the grid/],
])('after "Clear cached data", connected %p, the dashboard shows %p', async (connected, expected) => {
  const app = await openApp();
  await app.setConnected(connected);
  await tap('tab-settings');
  await press('Clear cached data');
  expect([...app.storage.values.keys()]).toEqual(['settings']);
  await tap('tab-dashboard');
  expect(textOf()).toMatch(expected);
});

test('About says which figures come from whom, and opens their licences', async () => {
  Linking.openURL.mockResolvedValue();
  await openApp();
  await tap('tab-settings');
  expect(textOf()).toMatch(/Solar and small wind estimates Supported by .* Gas storage National Gas/);
  expect(textOf()).toMatch(/sends your snapshots and settings nowhere\. Your phone’s own backup/);
  for (const link of screen.getAllByRole('link', { name: /licence/ })) await pressOn(link);
  expect(Linking.openURL.mock.calls.map(([url]) => new URL(url).host)).toEqual([
    'www.elexon.co.uk',
    'creativecommons.org',
    'www.neso.energy',
  ]);
});
