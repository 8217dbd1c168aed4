import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { createFakeProviders, holdReplies } from '../../test/fakeProviders';
import { openApp, openTile, press, tap, textOf, touchChart, wait } from '../../test/openApp';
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

test('the tile is one sentence, and names the hour’s worst excursion until that is an hour old', async () => {
  const readings = { [DIP_MS]: 49.7, [DIP_MS - 10 * MINUTE_MS]: 50.6 };
  await openApp({ grid: { frequencyHz: timeMs => readings[timeMs] ?? 50 } });
  const sentence = 'Frequency: 50.000 Hz, Normal, as of 18:00:30; last hour: Abnormal 50.600 Hz at 17:32:15.';
  expect(within(screen.getByLabelText(sentence)).getByTestId('trace-line').props.d).toBeTruthy();
  expect(textOf('last-hour')).toBe('Last hour: Abnormal 50.600 Hz at 17:32:15');
  await wait(35 * MINUTE_MS);
  expect(textOf('last-hour')).toBe('Last hour: Alert 49.700 Hz at 17:42:15');
  await wait(10 * MINUTE_MS);
  expect(textOf('last-hour')).toBe('Last hour: 50.000 to 50.000 Hz');
});

test.each([
  [5, 'Only 5 min of readings: 50.000 to 50.000 Hz'],
  [54, 'Only 54 min of readings: 50.000 to 50.000 Hz'],
  [58, 'Last hour: 50.000 to 50.000 Hz'],
])('with %i minutes of readings the tile says "%s"', async (minutes, caption) => {
  await openApp({ grid: { frequencyHz: timeMs => (timeMs > TEATIME_MS - minutes * MINUTE_MS ? 50 : null) } });
  expect(textOf('last-hour')).toBe(caption);
  expect(textOf('tile-frequency')).toContain('50.2 50.0 49.8');
});

test('time not yet published takes nothing from the tile’s hour, until the reading is stale', async () => {
  await openApp({ grid: { frequencyHz: timeMs => (timeMs <= TEATIME_MS - 4 * MINUTE_MS ? 50 : null) } });
  expect(textOf('last-hour')).toMatch(/^Last hour/);
  await wait(5 * MINUTE_MS);
  expect(textOf('last-hour')).toMatch(/^Only 5[01] min of readings/);
});

test('the tile’s age ticks, and it turns stale at 301 s with no fetch', async () => {
  const app = await openApp();
  await app.setConnected(false);
  await wait(TEATIME_MS + 300 * SECOND_MS - Date.now());
  expect(textOf('tile-frequency')).toContain(
    '49.750 Hz Alert Routine, not an official warning as of 18:00:30 · 5 min ago',
  );
  await wait(SECOND_MS);
  expect(textOf('tile-frequency')).toContain(
    '49.750 Hz Alert Routine, not an official warning as of 18:00:30 · 5 min 1 s ago Stale',
  );
});

test('it is stale at once on return from the background', async () => {
  const app = await openApp();
  app.feed.setFault({ delayMs: 5000 });
  await app.setAppState('background');
  jest.setSystemTime(Date.now() + DAY_MS);
  await app.setAppState('active');
  expect(textOf('tile-frequency')).toContain(
    'Alert Routine, not an official warning as of 14 Oct, 18:00:30 · 1 d ago Stale',
  );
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
    const edgeY = inChart().getByTestId('edge-49500').props.y1;
    const lowestHz =
      49.5 - (0.7 * (Math.max(...ys) - edgeY)) / (edgeY - inChart().getByTestId('shade-normal').props.y);
    expect(lowestHz).toBeCloseTo(49.4, 3);
    expect(textOf('stat-min')).toBe('Lowest reading 49.400 Hz 17:42:15');
    expect(textOf('mark-min')).toBe('49.400 · 17:42:15');
    expect(['low', 'high', 'abnormal'].map(band => textOf(`band-${band}`))).toEqual([
      'Alert, low 49.5 to 49.8 Hz None 0.0%',
      'Alert, high 50.2 to 50.5 Hz None 0.0%',
      'Abnormal Beyond those 15 s <0.1%',
    ]);
    expect(textOf('band-normal')).toMatch(/>99\.9%$/);
    expect(textOf('chart')).toMatch(/49\.8 50\.0 50\.2 49\.4.* Abnormal below 49\.5/);
    expect(inChart().queryByTestId('edge-50500')).toBeNull();
  }
  expect(screen.getByTestId('chart')).toHaveAccessibleName(
    'Frequency over the last 30 days: lowest 49.400 Hz Abnormal at 17:42:15, highest 50.000 Hz Normal at 14 Sep, 18:00:45, mean 50.000 Hz.',
  );
});

test.each([
  ['no readings', () => null, { line: 0, dots: 0 }, 'Mean –'],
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
  expect(textOf('stat-min')).toContain('49.400 Hz 05:42:15');
  expect(textOf()).toMatch(/Partly loaded: 1 d of 30 days\. .*You are offline/);
  expect(held).toHaveLength(2);
});

test('the hole left by hours in the background fills while the detail is open', async () => {
  const app = await openDetail({ providers: providersWith(timeMs => oneDip(timeMs - 2 * HOUR_MS)) });
  await app.setAppState('background');
  jest.setSystemTime(Date.now() + 5 * HOUR_MS);
  await app.setAppState('active');
  expect(textOf('stat-min')).toContain('49.400 Hz 19:42:15');
  expect(textOf()).not.toContain('Partly loaded');
});

test('pulling down refetches the range and brings in an old revision', async () => {
  const app = await openDetail({ grid: { frequencyHz: () => 50 } });
  app.grid.frequencyHz = timeMs => oneDip(timeMs + 12 * HOUR_MS);
  await act(() => screen.getByTestId('page').props.refreshControl.props.onRefresh());
  await wait(0);
  expect(textOf('stat-min')).toContain('49.400');
});

describe('the readout', () => {
  /** The plot's middle, which is 12 hours ago. */
  const MIDDLE_PX = 176;

  async function openChart(frequencyHz) {
    await openDetail({ grid: { frequencyHz } });
    await fireEvent(screen.getByTestId('chart'), 'layout', { nativeEvent: { layout: { width: 394 } } });
  }

  test('follows a finger and stays until dismissed; neither that nor a clock tick rebuilds a path', async () => {
    await openChart(() => 50);
    await wait(SECOND_MS);
    linePath.mockClear();
    const finger = await touchChart(MIDDLE_PX);
    await wait(200);
    expect(textOf('readout')).toBe('50.000 to 50.000 Hz 06:00–06:05 · Normal Close-up');
    await finger.move(400, 10);
    await finger.lift();
    await wait(100 * SECOND_MS);
    expect(textOf('readout')).toMatch(/Hz 18:00:00–18:00:30 ·/);
    await press('Dismiss readout');
    expect(screen.queryByTestId('readout')).toBeNull();
    expect(textOf('newest')).toContain('1 min 43 s ago');
    expect(linePath).not.toHaveBeenCalled();
  });

  test('snaps to a dip 10 px away, opens its close-up, and goes with the range', async () => {
    await openChart(timeMs => (timeMs === TEATIME_MS - 12 * HOUR_MS ? 49.6 : 50));
    await (await touchChart(MIDDLE_PX + 10)).lift();
    expect(textOf('readout')).toBe('49.600 Hz Alert 06:00:30 Close-up');
    await tap('readout');
    expect(textOf('close-up-headline')).toBe('Lowest reading 49.600 Hz Alert at 06:00:30 14 Oct 2026');
    await press('Back');
    await tap('range-7d');
    expect(screen.queryByTestId('readout')).toBeNull();
  });

  test('opens the reading furthest from 50 Hz, and not its first', async () => {
    await openChart(timeMs => (timeMs === TEATIME_MS - 12 * HOUR_MS + MINUTE_MS ? 50.15 : 50));
    await (await touchChart(MIDDLE_PX)).lift();
    await tap('readout');
    expect(textOf('close-up-headline')).toBe('Picked reading 50.150 Hz Normal at 06:01:30 14 Oct 2026');
  });

  test('follows a revision of the reading that it has snapped to', async () => {
    let dipHz = 49.6;
    await openChart(timeMs => (timeMs === TEATIME_MS - MINUTE_MS ? dipHz : 50));
    await (await touchChart(2 * MIDDLE_PX - 6)).lift();
    expect(textOf('readout')).toBe('49.600 Hz Alert 17:59:30 Close-up');
    dipHz = 49.4;
    await wait(2.5 * MINUTE_MS);
    expect(textOf('readout')).toBe('49.400 Hz Abnormal 17:59:30 Close-up');
  });

  test('does not open for a scroll that starts on the chart', async () => {
    await openChart(() => 50);
    const finger = await touchChart(MIDDLE_PX);
    await finger.move(2, -30);
    await wait(SECOND_MS);
    await finger.lift();
    expect(screen.queryByTestId('readout')).toBeNull();
  });
});
