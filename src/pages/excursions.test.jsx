import { fireEvent, screen, within } from '@testing-library/react-native';
import { createFakeProviders } from '../../test/fakeProviders';
import {
  announced,
  openApp,
  openTile,
  press,
  pressOn,
  tap,
  textOf,
  touchChart,
  wait,
} from '../../test/openApp';
import { TEATIME_MS, withFakeClock } from '../../test/openStores';
import { FREQUENCY_STEP_MS } from '../utils/frequency';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../utils/time';

withFakeClock();

const TRIP = [49.7, 49.3, 49.45, 49.6, 49.85, 49.78];

/** 50 Hz, but for each `[hoursAgo, readings]`. */
function gridWith(...events) {
  const byTime = new Map(
    events.flatMap(([hoursAgo, readings]) =>
      readings.map((hz, i) => [TEATIME_MS - hoursAgo * HOUR_MS + i * FREQUENCY_STEP_MS, hz]),
    ),
  );
  return { frequencyHz: timeMs => byTime.get(timeMs) ?? 50 };
}

async function openDetail(...events) {
  const app = await openApp({ grid: gridWith(...events) });
  await openTile('frequency');
  return app;
}

const rows = () => screen.queryAllByTestId('excursion');
const headline = () => textOf('close-up-headline');
const extremes = () => rows().map(row => textOf(row).split(' ')[0]);

test('a row gives its extreme, time, length and worst status, and the bands add up to the rows', async () => {
  await openDetail([2, TRIP], [1, [50.21, 50.25]]);
  expect(textOf('excursion-count')).toBe('2 times outside Normal');
  expect(rows().map(row => textOf(row))).toEqual([
    '49.300 Hz Abnormal 1 min 15 s 16:00:45 below 49.8',
    '50.250 Hz Alert 30 s 17:00:45 above 50.2',
  ]);
  expect(rows()[0]).toHaveAccessibleName(
    'Abnormal: reached 49.300 Hz at 16:00:45, and spent 1 min 15 s below 49.8.',
  );
  const seconds = ['low', 'high', 'abnormal'].map(band => /(\d+) s /.exec(textOf(`band-${band}`))[1]);
  expect(seconds).toEqual(['45', '30', '30']);
});

test('five show, worst or latest first, and the rest on request', async () => {
  await openDetail(...[49.75, 49.71, 50.4, 49.79, 49.65, 50.22, 49.1].map((hz, i) => [i + 1, [hz]]));
  expect(extremes()).toEqual(['49.100', '50.400', '49.650', '49.710', '49.750']);
  await press('Latest first');
  expect(extremes()).toEqual(['49.750', '49.710', '50.400', '49.790', '49.650']);
  await press('Show all 7');
  expect(extremes().slice(4)).toEqual(['49.650', '50.220', '49.100']);
});

test('"None" says when it covers only the part loaded, and the rest counts once it lands', async () => {
  const app = await openDetail([50, TRIP]);
  expect(textOf('excursion-count')).toBe('None Every reading was Normal');
  await app.setConnected(false);
  await tap('range-7d');
  expect(textOf('excursion-count')).toBe('None Every reading was Normal, in the part loaded');
  await app.setConnected(true);
  await wait(MINUTE_MS);
  expect(textOf('excursion-count')).toBe('1 time outside Normal');
});

test('one that holds the newest reading is ongoing, until that is stale or frequency recovers', async () => {
  const app = await openDetail([0, new Array(30).fill(49.7)]);
  expect(textOf(rows()[0])).toBe('49.700 Hz Alert 15 s 18:00:30 below 49.8, ongoing');
  await app.setConnected(false);
  await wait(6 * MINUTE_MS);
  expect(textOf(rows()[0])).toMatch(/at least 15 s .* 49\.8$/);
  await app.setConnected(true);
  await pressOn(rows()[0]);
  expect(textOf('close-up')).toMatch(/ongoing.*Time outside Normal 6 min 15 s/);
  await wait(5 * MINUTE_MS);
  expect(textOf('close-up')).toMatch(/This excursion First.*Time outside Normal 7 min 30 s/);
});

test('the close-up draws every reading, gives the figures and steps, offline; Back keeps the range', async () => {
  const app = await openDetail([50, [50.3]], [2, TRIP], [1, [49.79]]);
  await tap('range-7d');
  await app.setConnected(false);
  await app.restart();
  await openTile('frequency');
  await tap('range-7d');
  await pressOn(rows()[0]);

  const dots = within(screen.getByTestId('close-up')).getAllByTestId(/^dots-/);
  expect(dots.flatMap(({ props }) => props.d.match(/M/g))).toHaveLength(121);
  expect(textOf('close-up')).toMatch(/2 of 3 in 7 d.*49\.8 50\.0 50\.2/);
  expect(headline()).toBe('Lowest reading 49.300 Hz Abnormal at 16:00:45 14 Oct 2026');
  expect(screen.queryByTestId('close-up-now')).toBeNull();
  expect(textOf('close-up')).toContain(
    'First reading outside 16:00:30 Last reading outside 16:01:45 ' +
      'Time outside Normal 1 min 15 s Time Abnormal 30 s',
  );
  announced();
  await press('Next excursion');
  expect(textOf('close-up')).toMatch(
    /3 of 3.*49\.790 Hz.*Alert is routine, not an official warning.*Time Abnormal None$/,
  );
  expect(announced()).toEqual([
    expect.stringMatching(/^3 of 3 in.7.d, Lowest reading, 49\.790 Hz, Alert, 17:00:30, .*15 s below/),
  ]);
  expect(screen.getByLabelText('Next excursion')).toBeDisabled();
  await press('Previous excursion');
  await press('Previous excursion');
  expect(headline()).toBe('Highest reading 50.300 Hz Alert at 16:00:30 12 Oct 2026');
  await press('Back');
  expect(screen.getByTestId('chart')).toHaveAccessibleName(/last 7 days/);
});

test('the highest reading opens a close-up even when it is Normal', async () => {
  await openDetail([3, [50.1]], [2, TRIP]);
  await tap('stat-max');
  expect(headline()).toBe('Picked reading 50.100 Hz Normal at 15:00:30 14 Oct 2026');
  await press('Next excursion');
  expect(headline()).toContain('49.300 Hz');
});

test('a row counts only the range, and its close-up loads and leads with the whole excursion in two requests', async () => {
  const providers = createFakeProviders();
  Object.assign(providers.grid, gridWith([27, [49.2, ...new Array(759).fill(49.7)]]));
  await openApp({ providers });
  await openTile('frequency');
  expect(textOf(rows()[0])).toMatch(/^49\.700 Hz Alert at least 9 min 45 s/);
  const before = providers.requests.length;
  await pressOn(rows()[0]);
  expect(headline()).toBe('Lowest reading 49.200 Hz Abnormal at 15:00:30 13 Oct 2026');
  expect(textOf('close-up-length')).toBe('3 h 10 min below 49.8 Hz');
  expect(providers.requests.length - before).toBeLessThanOrEqual(2);
});

test('the close-up counts and steps through only the range’s excursions, and keeps its width', async () => {
  await openDetail([30, [49.1]], [3, [49.7]], [2, [49.6]]);
  await tap('range-7d');
  await tap('range-24h');
  await pressOn(rows()[1]);
  expect(textOf('close-up')).toContain('1 of 2 in 24 h');
  expect(screen.getByLabelText('Previous excursion')).toBeDisabled();
  expect(textOf('mark-min')).toBe('49.700 · 15:00:30');
  await tap('width-3h');
  expect([headline(), textOf('mark-min')]).toEqual([expect.stringContaining('49.700'), '49.600 · 16:00:30']);
  const markedPx = () => screen.getByTestId('mark-subject').props.style[1].top;
  const shallowPx = markedPx();
  await press('Next excursion');
  expect([screen.getByTestId('width-3h').props.accessibilityState.checked, markedPx() > shallowPx]).toEqual([
    true,
    true,
  ]);
});

test.each(['30m', '3h'])(
  'on a %s close-up a tap snaps to the dip, and a drag reads each reading',
  async width => {
    await openDetail([2, [49.6]]);
    await pressOn(rows()[0]);
    await tap(`width-${width}`);
    await fireEvent(screen.getByTestId('chart'), 'layout', { nativeEvent: { layout: { width: 394 } } });
    await (await touchChart(176 + 8)).lift();
    expect(textOf('readout')).toBe('49.600 Hz Alert 16:00:30');
    await (await touchChart(176 - 20)).move(28, 0);
    expect(textOf('readout')).toMatch(/^50\.000 Hz Normal 16:0\d:\d\d$/);
  },
);

test.each([
  ['full list', () => press('Show all 6'), '7d'],
  ['close-up', () => pressOn(rows()[0]).then(() => tap('width-3h')), '24h'],
])('the %s says what is not loaded and why, and has Retry and Refresh', async (_, open, periodId) => {
  const app = await openDetail(...[23.9, 5, 4, 3, 2, 1].map(hoursAgo => [hoursAgo, [49.7]]));
  app.feed.setFault({ status: 403 }, 'getFrequency');
  await tap(`range-${periodId}`);
  await open();
  expect(textOf()).toMatch(/Partly loaded: \d[^.]* of (7 days|3 h)\..*HTTP 403/);
  app.feed.setFault({});
  await press('Retry');
  expect(textOf()).not.toMatch(/Partly loaded|403/);
  app.grid.frequencyHz = timeMs => (timeMs === TEATIME_MS - 23.9 * HOUR_MS ? 49.123 : 50);
  await press('Refresh');
  expect(textOf()).toContain('49.123 Hz');
});

test('a close-up left open for days keeps its excursion, and gives no verdict once its readings are pruned', async () => {
  const app = await openDetail([2, TRIP]);
  await pressOn(rows()[0]);
  await app.setAppState('background');
  jest.setSystemTime(Date.now() + 3 * DAY_MS);
  await app.setAppState('active');
  expect(textOf('close-up')).toMatch(/49\.300 Hz Abnormal.*Time outside Normal 1 min 15 s/);

  await app.setAppState('background');
  jest.setSystemTime(Date.now() + 40 * DAY_MS);
  app.grid.frequencyHz = timeMs => (timeMs > TEATIME_MS ? 50 : null);
  await app.setAppState('active');
  expect(headline()).toBe('Picked reading – at 16:00:45 14 Oct 2026');
});
