import { screen } from '@testing-library/react-native';
import { FEED_IDS } from '../src/stores/feeds';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../src/utils/time';
import { createFakeProviders, NEVER } from './fakeProviders';
import { openApp, openTile, press, setAutoRefresh, tap, textOf, wait } from './openApp';
import { TEATIME_MS, withFakeClock } from './openStores';
import { rowsOfReply } from './providerReplies';

// Second visits, late sources and poor connections, through the screens and the live adapters.

withFakeClock();

const dipAt = dipMs => timeMs => (timeMs === dipMs ? 48.9 : 50);
const TROUBLE = /Stale|Unavailable|Showing data from|Partly loaded|not loaded|Not refreshed|Loading|Retry/;

async function openLive(grid = {}) {
  const providers = createFakeProviders();
  Object.assign(providers.grid, { frequencyHz: () => 50 }, grid);
  return { ...(await openApp({ providers })), providers };
}

test('after 20 s without signal during a refresh, it recovers by itself', async () => {
  const { providers } = await openLive();
  await wait(5 * MINUTE_MS - 2 * SECOND_MS);
  providers.on('*', () => NEVER);
  await wait(20 * SECOND_MS);
  expect(textOf('status')).toBe('Showing data from 18:04');
  providers.heal();
  await wait(2 * MINUTE_MS);
  expect(textOf()).not.toMatch(TROUBLE);
});

test('a move from dead Wi-Fi to mobile data refreshes at once, even with auto-refresh off', async () => {
  const app = await openLive();
  await setAutoRefresh('Off');
  app.providers.on('*', () => NEVER);
  await wait(10 * MINUTE_MS);
  await tap('refresh');
  app.providers.heal();
  await app.setNetwork('cellular');
  expect(textOf()).not.toMatch(TROUBLE);
});

test('a connection that returned unheard in the background is found on return', async () => {
  const app = await openLive();
  await app.setConnected(false);
  await app.setAppState('background');
  await app.setNetwork('wifi', { unheard: true });
  await app.setAppState('active');
  expect(textOf()).not.toMatch(TROUBLE);
});

test('on the 30-minute setting, Frequency shows a dip since the last refresh', async () => {
  await openLive({ frequencyHz: dipAt(TEATIME_MS + 10 * MINUTE_MS) });
  await setAutoRefresh('30 min');
  await wait(25 * MINUTE_MS);
  await openTile('frequency');
  expect(textOf('stat-min')).toContain('48.900 Hz 18:10:30');
  expect(textOf('band-abnormal')).toContain('15 s');
});

test('with auto-refresh off, a detail’s own fetch is the refresh that its reason and banner go by', async () => {
  const app = await openLive();
  await setAutoRefresh('Off');
  await wait(2 * HOUR_MS);
  await openTile('frequency');
  expect(textOf('newest')).not.toContain('Stale');
  const requestCount = app.providers.requests.length;
  await wait(10 * MINUTE_MS);
  expect(textOf('newest')).toMatch(/Stale.*Auto-refresh is off/);
  expect(textOf()).toContain('Partly loaded');
  expect(app.providers.requests).toHaveLength(requestCount);
  await app.setConnected(false);
  expect(textOf('status')).toBe('Showing data from 20:00');
});

test('a refresh with no signal does not use up the turn', async () => {
  const { providers } = await openLive();
  providers.on('*', { unreachable: true });
  await tap('refresh');
  providers.heal();
  providers.grid.demandMW = () => 31000;
  await tap('refresh');
  expect([textOf('toasts'), textOf('tile-demand')]).toEqual(['', expect.stringContaining('31.0 GW')]);
});

test('a gap that the source fills later gives up its dip', async () => {
  const dipMs = TEATIME_MS - 5 * HOUR_MS;
  const { providers } = await openLive({
    frequencyHz: timeMs => (Math.abs(timeMs - dipMs) < 20 * MINUTE_MS ? null : 50),
  });
  await openTile('frequency');
  providers.grid.frequencyHz = dipAt(dipMs);
  await wait(20 * MINUTE_MS);
  expect(textOf('stat-min')).toContain('48.900');
});

test.each([
  ['frequency', 'frequency', /The source has readings for 1 d of 7 days/],
  ['demand', 'demand', /4\d of 335 half hours have a reading/],
  ['carbon', 'carbon', /4\d of 336 half hours have a reading/],
  ['generation', 'fuels', /4\d of 335 half hours have a reading/],
])('an empty %s history reply is said, and asked again', async (feedId, route, said) => {
  const { providers } = await openLive();
  await openTile(feedId);
  providers.on(route, ({ json }) => rowsOfReply(json).splice(0));
  await tap('range-7d');
  expect(textOf()).toMatch(said);
  providers.heal();
  await wait(20 * MINUTE_MS);
  expect(textOf()).not.toMatch(/have a reading|has readings for/);
});

test.each([
  ['generation', 'embedded'],
  ['price', 'price'],
  ['gas', 'gas'],
])('so is an empty first reply for %s', async (feedId, route) => {
  const providers = createFakeProviders();
  providers.on(route, ({ json }) => rowsOfReply(json).splice(0));
  await openApp({ providers });
  await openTile(feedId);
  expect(textOf('newest')).toContain('No usable figure lately');
  providers.heal();
  await wait(20 * MINUTE_MS);
  expect(textOf()).not.toMatch(/No usable|No prices|No comparison| have a /);
});

test('history follows carbon actuals that come late', async () => {
  const { providers } = await openLive({ carbonG: () => 120 });
  providers.on('carbon', ({ json }) => json.data.forEach(({ intensity }) => (intensity.actual = null)));
  await openTile('carbon');
  expect(textOf('stat-mean')).toContain('127');
  providers.heal();
  await wait(20 * MINUTE_MS);
  expect(textOf('stat-mean')).toContain('120');
});

test('history follows NESO’s rewrite of yesterday, without fetching Elexon’s settled half hours again', async () => {
  const mix = { wind: 10000, solar: 2000, gas: 6000, nuclear: 4000, biomass: 1500, hydro: 500, other: 0 };
  const { providers } = await openLive({ mix: () => mix });
  await openTile('generation');
  providers.grid.mix = timeMs => ({ ...mix, solar: timeMs < Date.parse('2026-10-13T23:00Z') ? 8000 : 2000 });
  const before = providers.to('fuels').length;
  await wait(20 * MINUTE_MS);
  expect(textOf('stat-max')).toContain('80.0');
  expect(
    providers
      .to('fuels')
      .slice(before)
      .filter(({ url }) => !/From=2026-10-14T1[3-6]/.test(url)),
  ).toEqual([]);
});

test('with auto-refresh off, Prices has today’s prices the next day', async () => {
  const app = await openLive({ priceGBP: timeMs => (timeMs < Date.parse('2026-10-14T23:00Z') ? 50 : 70) });
  await setAutoRefresh('Off');
  await app.setAppState('background');
  jest.setSystemTime(Date.now() + DAY_MS);
  await app.setAppState('active');
  await openTile('price');
  expect(textOf('stat-mean')).toContain('70.00');
});

test('at 100 kbit/s, 24 h loads with no tap', async () => {
  const { providers } = await openLive({ frequencyHz: dipAt(TEATIME_MS - 23 * HOUR_MS) });
  providers.bytesPerSecond = 12_500;
  await openTile('frequency');
  expect(textOf()).toContain('Loading: 1 h of 24 hours');
  await wait(MINUTE_MS);
  expect(textOf('stat-min')).toContain('48.900');
  expect(textOf()).not.toMatch(TROUBLE);
});

test('with every seventh request dropped, 30 d loads with no tap; Refresh then costs at most 500 kB', async () => {
  const { providers } = await openLive({ frequencyHz: dipAt(TEATIME_MS - 29 * DAY_MS) });
  await openTile('frequency');
  let count = 0;
  providers.on('frequency', reply => (reply.unreachable = ++count % 7 === 0));
  await tap('range-30d');
  await wait(20 * SECOND_MS);
  expect(textOf('stat-min')).toContain('48.900');
  expect(textOf()).not.toMatch(TROUBLE);

  providers.heal();
  providers.grid.frequencyHz = timeMs => (timeMs === TEATIME_MS - 23 * HOUR_MS ? 50.4 : 50.001);
  const before = providers.requests.length;
  await press('Refresh');
  expect(textOf('stat-max')).toContain('50.400');
  expect(providers.bytesSince(before)).toBeLessThanOrEqual(500_000);
});

describe.each([
  ['feed', providers => providers.on('demand', { status: 500 })],
  ['connection', providers => providers.on('*', { unreachable: true })],
])('when a detail’s %s fails and recovers', (_, fail) => {
  test.each([
    ['waiting', () => wait(5 * MINUTE_MS)],
    ['the top Retry', () => press('Retry', { first: true })],
  ])('%s recovers the whole screen', async (__, recover) => {
    const { providers } = await openLive();
    await openTile('demand');
    fail(providers);
    await tap('range-7d');
    await wait(5.5 * MINUTE_MS);
    expect(textOf()).toContain('Partly loaded');
    providers.heal();
    await recover();
    expect(textOf()).not.toMatch(TROUBLE);
  });
});

test('one range’s failure does not show on another, and an hour of data is called an hour', async () => {
  const { providers } = await openLive();
  providers.on('frequency', reply => reply.json.length > 100 && (reply.status = 404));
  await openTile('frequency');
  await tap('range-30d');
  expect(textOf()).toMatch(/Partly loaded: 1 h of 30 days.*HTTP 404/);
  providers.heal();
  await tap('range-24h');
  expect(textOf()).not.toMatch(TROUBLE);
});

test('a phone an hour fast shows the providers’ time, before and after it is put right', async () => {
  const providers = createFakeProviders();
  providers.skewMs = -HOUR_MS;
  await openApp({ providers });
  await openTile('frequency');
  expect(textOf()).toMatch(/Last fetched 17:00.*as of 17:00:00 · 31 s ago/);
  providers.skewMs = 0;
  jest.setSystemTime(Date.now() - HOUR_MS);
  await wait(2 * SECOND_MS);
  expect(textOf('newest')).toMatch(/as of 17:00:00 · 3\d s ago/);
  expect(textOf()).not.toMatch(TROUBLE);
});

test('when the phone is stuck on "no connection", Retry asks anyway and the reply overrules it', async () => {
  const providers = createFakeProviders();
  await openApp({ providers, connected: false });
  await wait(6 * MINUTE_MS);
  expect(providers.requests).toEqual([]);
  await press('Retry');
  await wait(6 * MINUTE_MS);
  await openTile('frequency');
  expect(textOf()).not.toMatch(TROUBLE);
  expect(textOf('toasts')).toBe('');
});

test('a network that the phone calls unknown and not connected is tried all the same', async () => {
  const app = await openLive();
  await app.setNetwork('unknown');
  await wait(6 * MINUTE_MS);
  expect(textOf()).not.toMatch(TROUBLE);
});

test('after a refresh of one feed, the dashboard claims nothing of the others', async () => {
  await openLive();
  await setAutoRefresh('Off');
  await wait(20 * MINUTE_MS);
  await openTile('demand');
  await press('Refresh');
  expect(textOf('status')).toBe('Last fetched 18:20');
  await press('Back');
  expect(textOf('status')).toBe('Last fetched 18:00');
  await tap('refresh');
  expect([textOf('status'), textOf('toasts')]).toEqual(['Last fetched 18:20', '']);
});

test('a demand figure that is corrected while the app is closed is corrected in history', async () => {
  const spikeMs = Date.parse('2026-10-14T16:00Z');
  const app = await openLive({
    demandMW: (timeMs, nowMs) => (timeMs === spikeMs && nowMs < TEATIME_MS + 10 * MINUTE_MS ? 38200 : 31800),
  });
  await openTile('demand');
  expect(textOf('stat-max')).toContain('38.2');
  await app.restart({ afterMs: 9 * HOUR_MS });
  await openTile('demand');
  expect(textOf('stat-max')).toContain('31.8');
});

test('a reading dated 14 minutes ahead is ignored, and a real dip still shows', async () => {
  const { providers } = await openLive();
  providers.on('frequency', ({ json }) =>
    json.push({ measurementTime: '2026-10-14T17:16:30Z', frequency: 50 }),
  );
  providers.grid.frequencyHz = () => 49.6;
  await wait(2 * MINUTE_MS);
  expect(textOf('tile-frequency')).toMatch(/49\.600 Hz Alert/);
});

test('a load carries on after Android’s background, where timers freeze', async () => {
  const app = await openLive({ frequencyHz: dipAt(TEATIME_MS - 6 * DAY_MS) });
  await openTile('frequency');
  app.providers.on('frequency', () => NEVER);
  await tap('range-7d');
  await app.setAppState('background');
  jest.setSystemTime(Date.now() + MINUTE_MS);
  app.providers.heal();
  await app.setAppState('active');
  await wait(15 * SECOND_MS);
  expect(textOf('stat-min')).toContain('48.900');
  expect(textOf()).not.toMatch(/Elexon|Retry/);
});

test('a wait for NESO’s limit says why, and delays no other feed', async () => {
  const { providers } = await openLive();
  await tap('refresh');
  await tap('tab-settings');
  await press('Clear cached data');
  await tap('tab-dashboard');
  expect(textOf('tile-generation')).toContain('Waiting for NESO, which allows two requests a minute.');
  expect(screen.getAllByText(/^as of/)).toHaveLength(FEED_IDS.length - 1);
  await wait(MINUTE_MS);
  expect([screen.getAllByText(/^as of/).length, providers.to('embedded').length]).toEqual([
    FEED_IDS.length,
    3,
  ]);

  await tap('refresh');
  await openTile('generation');
  await tap('range-30d');
  expect(textOf()).toContain('Waiting for NESO');
  await wait(MINUTE_MS);
  expect(textOf()).not.toMatch(/Waiting|Partly/);
});
