import fc from 'fast-check';
import { FREQUENCY_STEP_MS, NORMAL_MILLIHZ } from '../frequency';
import { RANGES } from '../ranges';
import { summarise } from '../statistics';
import { DAY_MS, floorTo, HALF_HOUR_MS, HOUR_MS } from '../time';
import { columnWidthMs, foldColumns } from './columns';
import { linePath } from './linePath';
import { linearScale } from './scale';
import { stackedAreas } from './stackedAreas';
import { timeTicks } from './timeTicks';
import { frequencyAxis, placeValueTicks, roundAxis } from './valueAxis';

const START_MS = Date.UTC(2026, 9, 1);
const identity = linearScale([0, 1], [0, 1]);

describe('against a naive loop over the readings', () => {
  const reading = fc.option(
    fc.oneof(fc.integer({ min: 49300, max: 50700 }), fc.constantFrom(49500, 49800, 50200, 50500)),
    { freq: 3 },
  );
  // Each day repeats a short pattern, which makes for many ties; a null day is absent.
  const days = fc.array(fc.option(fc.array(reading, { minLength: 1, maxLength: 50, size: 'max' })), {
    minLength: 4,
    maxLength: 4,
  });
  const ranges = fc.array(fc.tuple(fc.nat(2 * DAY_MS), fc.nat(3 * DAY_MS)), { minLength: 2, maxLength: 2 });

  /** Two ranges share each series, so that what the first remembers is checked by the second. */
  function forAnySeries(check) {
    const anyStep = fc.constantFrom(FREQUENCY_STEP_MS, HALF_HOUR_MS);
    fc.assert(
      fc.property(
        days,
        anyStep,
        ranges,
        fc.integer({ min: 20, max: 900 }),
        (patterns, stepMs, offsets, widthPx) => {
          const chunks = patterns.flatMap((pattern, day) =>
            pattern
              ? {
                  startMs: START_MS + day * DAY_MS,
                  values: Array.from({ length: DAY_MS / stepMs }, (_, i) => pattern[i % pattern.length]),
                }
              : [],
          );
          const all = chunks.flatMap(chunk =>
            chunk.values.map((value, i) => ({ value, timeMs: chunk.startMs + i * stepMs })),
          );
          for (const [offsetMs, lengthMs] of offsets) {
            const range = { fromMs: START_MS + offsetMs, toMs: START_MS + offsetMs + lengthMs };
            const readings = all.filter(
              ({ value, timeMs }) => value !== null && timeMs >= range.fromMs && timeMs <= range.toMs,
            );
            check({ stepMs, chunks, usual: NORMAL_MILLIHZ }, range, readings, widthPx);
          }
        },
      ),
    );
  }

  test('each column spans its lowest and highest reading', () => {
    forAnySeries((series, range, readings, widthPx) => {
      const columnMs = columnWidthMs(range.toMs - range.fromMs, widthPx, series.stepMs);
      const startMs = floorTo(range.fromMs, columnMs);
      const lows = new Array(Math.floor((range.toMs - startMs) / columnMs) + 1).fill(null);
      const highs = [...lows];
      for (const { value, timeMs } of readings) {
        const i = Math.floor((timeMs - startMs) / columnMs);
        lows[i] = Math.min(lows[i] ?? value, value);
        highs[i] = Math.max(highs[i] ?? value, value);
      }
      expect(foldColumns(series, range, columnMs)).toMatchObject({ startMs, lows, highs });
      expect(lows.length).toBeLessThanOrEqual(widthPx + 2);
    });
  });

  test('min, max and mean are exact, the earliest on a tie', () => {
    forAnySeries((series, range, readings) => {
      const summary = summarise(series, range);
      expect(summary === null).toBe(readings.length === 0);
      if (!summary) return;
      expect(summary.min).toEqual(readings.reduce((best, next) => (next.value < best.value ? next : best)));
      expect(summary.max).toEqual(readings.reduce((best, next) => (next.value > best.value ? next : best)));
      expect(summary.mean).toBe(readings.reduce((sum, { value }) => sum + value, 0) / readings.length);
    });
  });
});

test('an empty slot is never taken for zero, on either side of it', () => {
  const values = [-5, null, -3, 4, null, 2, null, 0, 1, null, null, null];
  const series = { stepMs: 1, chunks: [{ startMs: 0, values }] };
  expect(foldColumns(series, { fromMs: 0, toMs: 11 }, 3)).toMatchObject({
    lows: [-5, 2, 0, null],
    highs: [-3, 4, 1, null],
  });
});

describe('paths', () => {
  const pathOf = (lows, highs = lows) =>
    linePath({ startMs: 0, columnMs: 1, stepMs: 1, lows, highs }, identity, identity);

  test('a gap breaks the line, and a lone reading is a dot', () => {
    expect(pathOf([1, 2, null, 3, null, 4, 4])).toEqual({
      line: 'M0 10L10 20M50 40L60 40',
      dots: 'M30 30h1',
    });
    expect(pathOf([null, null])).toEqual({ line: '', dots: '' });
  });

  test('a column is drawn from end to end', () => {
    expect(pathOf([5, 9], [1, 2]).line).toBe('M0 50V10L10 20V90');
  });

  test('stacked areas sit on one another and break at a missing slot', () => {
    const rows = [0, 4].map(timeMs => ({ timeMs, values: { a: 1, b: 2 } }));
    const [, top] = stackedAreas(rows, ['a', 'b'], 2, identity, identity);
    expect(top.path.replaceAll('.0', '')).toBe('M0 3L1 3L2 3L2 1L1 1L0 1ZM4 3L5 3L6 3L6 1L5 1L4 1Z');
  });
});

describe('time ticks', () => {
  const labels = (end, lengthMs, minGapPx) =>
    timeTicks({ fromMs: Date.parse(end) - lengthMs, toMs: Date.parse(end) }, 300, minGapPx).map(
      ({ timeMs, label }) => `${new Date(timeMs).toISOString().slice(8, 13)} ${label}`,
    );

  test('follow the UK wall clock through both changes', () => {
    expect(labels('2026-10-25T13:30Z', DAY_MS, 60)).toEqual([
      '24T17 18:00',
      '24T23 Sun',
      '25T06 06:00',
      '25T12 12:00',
    ]);
    expect(labels('2026-03-29T13:30Z', DAY_MS, 60)).toEqual([
      '28T18 18:00',
      '29T00 Sun',
      '29T05 06:00',
      '29T11 12:00',
    ]);
    expect(labels('2026-10-26T12:00Z', 3 * DAY_MS, 80)).toEqual([
      '23T23 24 Oct',
      '24T23 25 Oct',
      '26T00 26 Oct',
    ]);
  });

  test('never collide', () => {
    const nearChange = fc.tuple(
      fc.constantFrom(Date.UTC(2026, 2, 29), Date.UTC(2026, 9, 25)),
      fc.nat(30 * HOUR_MS),
    );
    fc.assert(
      fc.property(
        nearChange,
        fc.constantFrom(...RANGES),
        fc.integer({ min: 220, max: 640 }),
        fc.integer({ min: 45, max: 65 }),
        ([changeMs, afterMs], { lengthMs }, widthPx, gapPx) => {
          const ticks = timeTicks(
            { fromMs: changeMs + afterMs - lengthMs, toMs: changeMs + afterMs },
            widthPx,
            gapPx,
          );
          const gaps = ticks
            .slice(1)
            .map((tick, i) => ((tick.timeMs - ticks[i].timeMs) * widthPx) / lengthMs);
          expect(ticks.length).toBeGreaterThan(1);
          expect(gaps.filter(gap => gap < gapPx)).toEqual([]);
        },
      ),
    );
  });
});

describe('value axes', () => {
  test('frequency always holds the data and three reference labels that do not overlap', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 45000, max: 50000 }),
        fc.integer({ min: 50000, max: 55000 }),
        (low, high) => {
          const { domain, ticks } = frequencyAxis(low, high);
          const margins = [Math.min(low, 49800) - domain[0], domain[1] - Math.max(high, 50200)];
          expect(margins.filter(milliHz => milliHz < 0 || milliHz >= 100)).toEqual([]);
          const placed = placeValueTicks(ticks, linearScale(domain, [230, 30]), 14).sort(
            (a, b) => b.labelY - a.labelY,
          );
          expect(placed.filter(tick => tick.reference).map(tick => tick.label)).toEqual([
            '49.8',
            '50.0',
            '50.2',
          ]);
          expect(placed.slice(1).filter((tick, i) => placed[i].labelY - tick.labelY < 13.99)).toEqual([]);
        },
      ),
    );
  });

  test('frequency is labelled beyond the three lines where the data goes there', () => {
    const labels = (low, high) =>
      frequencyAxis(low, high)
        .ticks.map(({ label }) => label)
        .sort();
    expect(labels(49900, 50100)).toEqual(['49.8', '50.0', '50.2']);
    expect(labels(49751, 50239)).toEqual(['49.7', '49.8', '50.0', '50.2', '50.3']);
    expect(labels(48892, 50100)).toEqual(['48.8', '49.0', '49.5', '49.8', '50.0', '50.2']);
  });

  test('a flat series still gets some height', () => {
    expect(roundAxis(24000, 24000, { per: 1000 }).domain).toEqual([24000, 25000]);
  });
});
