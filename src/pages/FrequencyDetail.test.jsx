import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import { createFakeProviders, holdReplies } from '../../test/fakeProviders';
import { openApp, openTile, press, tap, textOf, wait } from '../../test/openApp';
import { TEATIME_MS, withFakeClock } from '../../test/openStores';
import { linePath } from '../utils/chart/linePath';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../utils/time';

jest.mock('../utils/chart/linePath', () => {
  const actual = jest.requireActual('../utils/chart/linePath');
  return { ...actual, linePath: jest.fn(actual.linePath) };
});

withFakeClock();

const DIP_MS = Date.parse('2026-10-14T16:42:15Z');
const oneDip = timeMs => (timeMs === DIP_MS ? 49.4 : 50);
const inChart = () => within(screen.getByTestId('chart'));

function providersWith(frequencyHz) {
  const providers = createFakeProviders();
  providers.grid.frequencyHz = frequencyHz;
  return providers;
}

async function openDetail(options) {
  const app = await openApp(options);
  await openTile('frequency');
  return app;
}

test('the tile is one sentence, and keeps a dip that has ended', async () => {
  await openApp({ grid: { frequencyHz: oneDip } });
  const sentence = 'Frequency: 50.000 Hz, Normal, as of 18:00:30; last hour 49.400 to 50.000 Hz.';
  expect(within(screen.getByLabelText(sentence)).getByTestId('trace-line').props.d).toBeTruthy();
  expect(textOf('tile-frequency')).toContain('17:00 Low 49.400 Hz 18:00');
});

test('the tile’s age ticks, and it turns stale at 301 s with no fetch', async () => {
  const app = await openApp();
  await app.setConnected(false);
  await wait(TEATIME_MS + 300 * SECOND_MS - Date.now());
  expect(textOf('tile-frequency')).toContain('49.750 Hz Alert as of 18:00:30 · 5 min ago');
  await wait(SECOND_MS);
  expect(textOf('tile-frequency')).toContain('49.750 Hz Stale Alert as of 18:00:30 · 5 min 1 s ago');
});

test('it is stale at once on return from the background', async () => {
  const app = await openApp();
  app.feed.setFault({ delayMs: 5000 });
  await app.setAppState('background');
  jest.setSystemTime(Date.now() + DAY_MS);
  await app.setAppState('active');
  expect(textOf('tile-frequency')).toContain('Stale Alert as of 14 Oct, 18:00:30 · 1 d ago');
});

test.each([
  ['You are offline', app => app.setConnected(false)],
  ['The feed is failing', app => app.feed.setFault({ status: 500 }, 'getFrequency')],
  ['The source is late', app => (app.grid.frequencyHz = () => null)],
  ['Auto-refresh is off', () => tap('tab-settings').then(() => press('Off'))],
  ['Auto-refresh is set to every 15 minutes', () => tap('tab-settings').then(() => press('15 min'))],
])('a stale detail can say "%s"', async (reason, arrange) => {
  await arrange(await openApp());
  await tap('tab-dashboard');
  await openTile('frequency');
  await wait(6 * MINUTE_MS);
  expect(textOf('newest')).toMatch(new RegExp(`Stale.*${reason}`));
});

test('one 15 s reading is drawn at its true depth in all three ranges', async () => {
  await openDetail({ providers: providersWith(oneDip) });
  for (const range of ['24h', '7d', '30d']) {
    await tap(`range-${range}`);
    const ys = [
      ...inChart()
        .getByTestId('trace-line')
        .props.d.matchAll(/[ V](\d+)/g),
    ].map(match => match[1] / 10);
    const [alertTop, abnormalTop] = ['alert', 'abnormal'].map(
      status => inChart().getAllByTestId(`shade-${status}`).at(-1).props.y,
    );
    const lowestHz = 49.5 - (0.3 * (Math.max(...ys) - abnormalTop)) / (abnormalTop - alertTop);
    expect(lowestHz).toBeCloseTo(49.4, 3);
    expect(textOf('stat-min')).toBe('Lowest reading 17:42:15 49.400 Hz');
    expect(textOf('mark-min')).toBe('49.400 · 17:42:15');
    expect(['alert', 'abnormal'].map(status => textOf(`band-${status}`))).toEqual([
      'Alert None',
      'Abnormal 15 s',
    ]);
    expect(textOf('chart')).toMatch(/49\.8 50\.0 50\.2/);
  }
  expect(screen.getByTestId('chart')).toHaveAccessibleName(
    'Frequency over the last 30 days: lowest 49.400 Hz Abnormal at 17:42:15, highest 50.000 Hz Normal at 14 Sep, 18:00:45, mean 50.000 Hz.',
  );
});

test.each([
  ['no readings', () => null, { line: 0, dots: 0 }, 'Mean – Hz'],
  ['one reading', timeMs => (timeMs === DIP_MS ? 49.9 : null), { line: 0, dots: 1 }, 'Mean 49.900 Hz'],
  ['a flat line', () => 50, { line: 1, dots: 0 }, 'Mean 50.000 Hz'],
  [
    'a gap',
    timeMs => (Math.abs(timeMs - DIP_MS + 5 * HOUR_MS) < HOUR_MS ? null : 50),
    { line: 2, dots: 0 },
    'Mean 50.000 Hz',
  ],
])('%s draws properly', async (_, frequencyHz, strokes, mean) => {
  await openDetail({ grid: { frequencyHz } });
  const strokesOf = kind => inChart().queryByTestId(`trace-${kind}`)?.props.d.match(/M/g).length ?? 0;
  expect({ line: strokesOf('line'), dots: strokesOf('dots') }).toEqual(strokes);
  expect(textOf('stat-mean')).toBe(mean);
  expect(
    JSON.stringify(screen.toJSON(), (key, value) =>
      key === 'refreshControl' ? undefined : Number.isNaN(value) ? 'NaN' : value,
    ),
  ).not.toMatch(/NaN|Infinity/);
  expect(textOf()).not.toContain('Partly loaded');
});

test('history shows its progress, says when it is partial, and completes on Retry', async () => {
  const providers = providersWith(oneDip);
  await openDetail({ providers });
  const held = holdReplies(providers, 'frequency');
  await tap('range-7d');
  expect(textOf()).toContain('Loading: 1 d of 7 days');
  held[0].release();
  await wait(0);
  expect(textOf()).toContain('Loading: 2 d of 7 days');
  for (const { reply, release } of held.slice(1)) {
    reply.status = 403;
    release();
  }
  providers.heal();
  await wait(MINUTE_MS);
  expect(textOf()).toMatch(/Partly loaded: 2 d of 7 days\. .*HTTP 403.* Retry Lowest reading/);
  expect(inChart().getByTestId('not-loaded')).toBeOnTheScreen();
  expect(textOf()).not.toContain('Unavailable');
  await press('Retry');
  expect(textOf()).not.toMatch(/Partly loaded|Loading/);
});

test('leaving the screen stops the load, and loaded history opens offline', async () => {
  const providers = providersWith(timeMs => oneDip(timeMs + 12 * HOUR_MS));
  const app = await openDetail({ providers });
  const held = holdReplies(providers, 'frequency');
  await tap('range-30d');
  await press('Back');
  held.forEach(({ release }) => release());
  await wait(0);
  expect(held).toHaveLength(2);

  await app.setConnected(false);
  await app.restart();
  await openTile('frequency');
  await tap('range-30d');
  expect(textOf('stat-min')).toContain('05:42:15 49.400');
  expect(textOf()).toMatch(/Partly loaded: 1 d of 30 days\. .*You are offline/);
  expect(held).toHaveLength(2);
});

test('the hole left by hours in the background fills while the detail is open', async () => {
  const app = await openDetail({ providers: providersWith(timeMs => oneDip(timeMs - 2 * HOUR_MS)) });
  await app.setAppState('background');
  jest.setSystemTime(Date.now() + 5 * HOUR_MS);
  await app.setAppState('active');
  expect(textOf('stat-min')).toContain('19:42:15 49.400');
  expect(textOf()).not.toContain('Partly loaded');
});

test('pulling down refetches the range and brings in an old revision', async () => {
  const app = await openDetail({ grid: { frequencyHz: () => 50 } });
  app.grid.frequencyHz = timeMs => oneDip(timeMs + 12 * HOUR_MS);
  await act(() => screen.getByTestId('page').props.refreshControl.props.onRefresh());
  await wait(0);
  expect(textOf('stat-min')).toContain('49.400');
});

test('a finger reads the column under it; neither that nor a clock tick rebuilds a path', async () => {
  await openDetail({ grid: { frequencyHz: timeMs => (timeMs === TEATIME_MS - 15000 ? 49.6 : 50) } });
  await fireEvent(screen.getByTestId('chart'), 'layout', { nativeEvent: { layout: { width: 394 } } });
  // That leaves a plot 352 px wide, whose middle is 12 hours ago.
  linePath.mockClear();
  const finger = createGestureController('scrub');
  await act(() => finger.begin({ x: 176 }));
  expect(textOf('readout')).toBe('06:00–06:05 High 50.000 Hz Normal Low 50.000 Hz Normal');
  await act(() => finger.activate({ x: 200 }));
  await act(() => finger.update({ x: 400 }));
  expect(textOf('readout')).toBe('18:00–18:05 High 50.000 Hz Normal Low 49.600 Hz Alert');
  await act(() => finger.end({ x: 400 }));
  expect(screen.queryByTestId('readout')).toBeNull();
  await wait(100 * SECOND_MS);
  expect(textOf('newest')).toContain('1 min 41 s ago');
  expect(linePath).not.toHaveBeenCalled();
});
