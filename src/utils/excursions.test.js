import fc from 'fast-check';
import { findExcursions, lengthKind, secondsByBand, sortExcursions } from './excursions';
import { FREQUENCY_STEP_MS, frequencyStatus, NORMAL_MILLIHZ } from './frequency';
import { pointsIn } from './series';
import { summarise } from './statistics';
import { DAY_MS, MINUTE_MS } from './time';

const DAY_SLOTS = DAY_MS / FREQUENCY_STEP_MS;
const ALL = { fromMs: 0, toMs: 4 * DAY_MS };

/** Four days at 50 Hz, but for the `[slot, milliHz]` given. */
function seriesWith(changes, absentDay = null) {
  const values = new Array(4 * DAY_SLOTS).fill(50000);
  for (const [slot, milliHz] of changes) values[slot] = milliHz;
  const chunks = [0, 1, 2, 3]
    .filter(day => day !== absentDay)
    .map(day => ({ startMs: day * DAY_MS, values: values.slice(day * DAY_SLOTS, (day + 1) * DAY_SLOTS) }));
  return { stepMs: FREQUENCY_STEP_MS, usual: NORMAL_MILLIHZ, chunks };
}

const excursionsOf = bySlot => findExcursions(summarise(seriesWith(Object.entries(bySlot)), ALL));

function naiveExcursions(readings) {
  const groups = [];
  for (const reading of readings.filter(({ value }) => frequencyStatus(value) !== 'normal')) {
    const side = reading.value < 50000 ? 'low' : 'high';
    const group = groups.findLast(each => each.side === side);
    if (group && reading.timeMs - group.readings.at(-1).timeMs <= 5 * MINUTE_MS) group.readings.push(reading);
    else groups.push({ side, readings: [reading] });
  }
  return groups.map(({ side, readings: own }) => ({
    side,
    firstMs: own[0].timeMs,
    lastMs: own.at(-1).timeMs,
    extreme: own.reduce((a, b) => (Math.abs(b.value - 50000) > Math.abs(a.value - 50000) ? b : a)),
    outsideSeconds: 15 * own.length,
    abnormalSeconds: 15 * own.filter(({ value }) => frequencyStatus(value) === 'abnormal').length,
  }));
}

test('they equal a naive loop’s and add up to the time in each band, across midnights, gaps and range edges', () => {
  const nearMidnight = fc
    .tuple(fc.integer({ min: 1, max: 3 }), fc.integer({ min: -45, max: 45 }))
    .map(([day, slots]) => day * DAY_SLOTS + slots);
  const milliHz = fc.constantFrom(null, 49300, 49499, 49500, 49799, 49800, 50200, 50201, 50500, 50501);
  const changes = fc.array(fc.tuple(nearMidnight, milliHz), { maxLength: 90, size: 'max' });
  const range = fc
    .tuple(nearMidnight, nearMidnight, fc.integer({ min: -1, max: 1 }))
    .map(([a, b, nudgeMs]) => ({
      fromMs: Math.min(a, b) * FREQUENCY_STEP_MS + nudgeMs,
      toMs: Math.max(a, b) * FREQUENCY_STEP_MS + nudgeMs,
    }));
  fc.assert(
    fc.property(changes, fc.nat(7), range, (changed, absentDay, someRange) => {
      const series = seriesWith(changed, absentDay);
      // The second range checks what the first remembered.
      findExcursions(summarise(series, ALL));
      const readings = pointsIn(series, someRange);
      const excursions = findExcursions(summarise(series, someRange));
      expect(excursions).toEqual(naiveExcursions(readings));

      const seconds = { normal: 0, low: 0, high: 0, abnormal: 0 };
      for (const { value } of readings) {
        const status = frequencyStatus(value);
        seconds[status !== 'alert' ? status : value < 50000 ? 'low' : 'high'] += 15;
      }
      expect(secondsByBand(readings.length, excursions)).toEqual(seconds);
    }),
  );
});

test('readings five minutes apart are one excursion, and a reading later they are two', () => {
  expect(excursionsOf({ 0: 49700, 20: 49700 })).toHaveLength(1);
  expect(excursionsOf({ 0: 49700, 21: 49700 })).toHaveLength(2);
});

test('the worst is the furthest from 50 Hz on either side, the earlier on a tie', () => {
  const excursions = excursionsOf({ 0: 49700, 100: 50600, 200: 50300, 300: 49790 });
  const extremes = order => sortExcursions(excursions, order).map(({ extreme }) => extreme.value);
  expect(extremes('worst')).toEqual([50600, 49700, 50300, 49790]);
  expect(extremes('latest')).toEqual([49790, 50300, 50600, 49700]);
});

test.each([
  ['whole', {}, ALL, null, 'exact'],
  ['holding the newest reading', { 13: null }, ALL, 12, 'ongoing'],
  ['that stalled', { 13: null }, ALL, null, 'atLeast'],
  ['with a gap just before', { 9: null }, ALL, null, 'atLeast'],
  ['with a gap within', { 11: null }, ALL, null, 'atLeast'],
  ['with a gap further off', { 8: null, 14: null }, ALL, null, 'exact'],
  ['at the range’s start', {}, { ...ALL, fromMs: 10 * FREQUENCY_STEP_MS }, null, 'atLeast'],
])('the length of one %s is known or not', (_, gaps, range, newestSlot, kind) => {
  const series = seriesWith(Object.entries({ 10: 49700, 12: 49700, ...gaps }));
  const [excursion] = findExcursions(summarise(series, range));
  expect(lengthKind(excursion, { series, range }, newestSlot && newestSlot * FREQUENCY_STEP_MS)).toBe(kind);
});
