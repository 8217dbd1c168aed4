import fc from 'fast-check';
import { formatClock } from '../formatTime';
import { frequencyStatus } from '../frequency';
import { HOUR_MS, MINUTE_MS } from '../time';
import { HERTZ } from '../units';
import { foldColumns } from './columns';
import { readColumn, snapToPeak } from './readout';
import { linearScale } from './scale';

const identity = linearScale([0, 1], [0, 1]);
const NOON_MS = Date.UTC(2026, 11, 1, 12);

test.each([
  ['12 px away', 88, 49500, 100],
  ['13 px away', 87, 49500, undefined],
  ['on a deep stem, though a high peak is nearer across', 104, 49500, 100],
  ['above 50 Hz, though the deep one is nearer across', 101, 50100, 105],
  ['between two low stems', 107, 49900, 110],
  ['below the tip of the shallower one', 107, 49700, 100],
])('a touch %s picks its peak', (_, xPx, yPx, timeMs) => {
  const peaks = [
    { timeMs: 100, value: 48892 },
    { timeMs: 105, value: 50223 },
    { timeMs: 110, value: 49790 },
  ];
  expect(snapToPeak(peaks, { x: identity, y: identity }, { xPx, yPx })?.timeMs).toBe(timeMs);
});

/** A reading a minute from noon, in columns of ten. */
function read(values, minute, { toMs = NOON_MS + HOUR_MS, unloaded = [], bandName } = {}) {
  const series = { stepMs: MINUTE_MS, freshMs: 5 * MINUTE_MS, chunks: [{ startMs: NOON_MS, values }] };
  const range = { fromMs: NOON_MS, toMs };
  const columns = foldColumns(series, range, 10 * MINUTE_MS);
  const chart = { measure: { unit: HERTZ, bandName }, series, range, columns, unloaded, todayMs: NOON_MS };
  const { figures, time } = readColumn(chart, NOON_MS + minute * MINUTE_MS);
  return `${figures}, ${time}`;
}

test('a column gives its low and high, a gap is told from time that is not loaded, and a long trailing gap reads as one', () => {
  const values = [50010, 49990, ...new Array(28).fill(null), 50000];
  const unloaded = [[NOON_MS + 20 * MINUTE_MS, NOON_MS + 30 * MINUTE_MS]];
  expect([5, 15, 25, 42, 55].map(minute => read(values, minute, { unloaded }))).toEqual([
    '49.990 to 50.010 Hz, 12:00–12:10',
    'No readings, 12:10–12:20',
    'Not loaded, 12:20–12:30',
    '50.000 Hz, 12:30',
    'No readings, 12:50–13:00',
  ]);
});

test('a column that crosses a band’s edge names the band at each end', () => {
  expect(read([50000, 49600], 5, { bandName: frequencyStatus })).toBe(
    '49.600 to 50.000 Hz, 12:00–12:10 · alert to normal',
  );
});

test('it never names a time past the end of the range', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 59 }), minutes => {
      const toMs = NOON_MS + minutes * MINUTE_MS;
      expect(read(new Array(60).fill(50000), minutes, { toMs }).slice(-5)).toBe(formatClock(toMs));
    }),
  );
});
