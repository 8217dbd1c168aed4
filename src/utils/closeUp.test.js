import fc from 'fast-check';
import { frameCloseUp, WIDTHS } from './closeUp';
import { findExcursions } from './excursions';
import { FREQUENCY_STEP_MS, NORMAL_MILLIHZ } from './frequency';
import { summarise } from './statistics';
import { HALF_HOUR_MS, isInRange, MINUTE_MS } from './time';

/** 50 Hz up to the `newest` minute, but for the millihertz given by minute. `picked` is `[minute, milliHz]`. */
function frame(byMinute, { picked, now = 600, newest = now, widthMs = HALF_HOUR_MS }) {
  const values = Array.from({ length: 4 * newest + 1 }, (_, slot) => byMinute[slot / 4] ?? 50000);
  const series = { stepMs: FREQUENCY_STEP_MS, usual: NORMAL_MILLIHZ, chunks: [{ startMs: 0, values }] };
  return frameCloseUp({
    picked: picked && { timeMs: picked[0] * MINUTE_MS, value: picked[1] },
    widthMs,
    series,
    excursions: findExcursions(summarise(series, { fromMs: 0, toMs: Infinity })),
    newestMs: newest * MINUTE_MS,
    nowMs: now * MINUTE_MS,
  });
}

const LONG = Object.fromEntries(Array.from({ length: 9 }, (_, i) => [100 + 5 * i, 49700 + i]));
const NESTED = { 100: 49700, 101: 50300, 103: 49600 };

test.each([
  ['15 minutes either side', {}, { picked: [100, 50000] }, [50000, 85, 115, false]],
  ['widened to its whole excursion', LONG, { picked: [120, 49704] }, [49700, 85, 142, false]],
  ['as wide when it ends now', {}, { picked: [100, 50000], now: 103 }, [50000, 73, 103, true]],
  [
    'still live if the source stalled in it',
    { 100: 49700 },
    { picked: [100, 49700], newest: 100 },
    [49700, 85, 115, true],
  ],
  ['led by the extreme, not the pick', NESTED, { picked: [100, 49700] }, [49600, 88, 118, false]],
  ['its own for a high reading within a dip', NESTED, { picked: [101, 50300] }, [50300, 86, 116, false]],
  ['led by a Normal pick within a dip', NESTED, { picked: [102, 50000] }, [50000, 87, 117, false]],
  [
    'kept when the pick is revised to Normal',
    { 101: 49750 },
    { picked: [100, 49600] },
    [49750, 86, 116, false],
  ],
  ['of now, led by the newest reading', { 560: 49700, 600: 50010 }, {}, [50010, 570, 600, true]],
  ['of now, led by the latest excursion', { 575: 49000, 590: 49790 }, {}, [49790, 570, 600, true]],
  ['of now, widened to that excursion', LONG, { now: 160 }, [49700, 98, 160, true]],
])('a close-up is %s', (_, byMinute, options, expected) => {
  const { reading, range, reachesNow } = frame(byMinute, options);
  expect([reading.value, range.fromMs / MINUTE_MS, range.toMs / MINUTE_MS, reachesNow]).toEqual(expected);
});

test('it always holds its reading and its whole excursion, at its width or more, and never passes now', () => {
  const minute = fc.integer({ min: 480, max: 600 });
  const changes = fc.dictionary(minute.map(String), fc.constantFrom(49400, 49700, 50300), { size: 'large' });
  fc.assert(
    fc.property(changes, fc.option(minute), fc.constantFrom(...WIDTHS), (byMinute, at, { lengthMs }) => {
      const picked = at && [at, byMinute[at] ?? 50000];
      const { reading, excursion, range } = frame(byMinute, { picked, widthMs: lengthMs });
      const held = [reading.timeMs, ...(excursion ? [excursion.firstMs, excursion.lastMs] : [])];
      expect(held.filter(timeMs => !isInRange(range, timeMs))).toEqual([]);
      expect(range.toMs - range.fromMs).toBeGreaterThanOrEqual(lengthMs);
      expect(range.toMs).toBeLessThanOrEqual(600 * MINUTE_MS);
    }),
  );
});
