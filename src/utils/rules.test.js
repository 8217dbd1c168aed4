import fc from 'fast-check';
import { carbonBand } from './carbon';
import { formatNumber, formatSigned } from './formatNumber';
import { frequencyStatus, toMilliHz } from './frequency';
import { isStale } from './freshness';
import { ninetyDays, withoutSpikes, yearOnYear } from './gas';
import { isoDate, parseDate } from './isoTime';
import { cleanLabel } from './label';
import { describeFlow } from './links';
import { renewablesBeatGas, windAndSolarLead } from './mix';
import { addSpan, isSpanList, spansHold, subtractSpans } from './spans';
import { DAY_MS, MINUTE_MS } from './time';

test.each([
  [48.8, 'abnormal'],
  [49.499, 'abnormal'],
  [49.5, 'alert'],
  [49.799, 'alert'],
  [49.7996, 'normal'],
  [49.8, 'normal'],
  [50.2, 'normal'],
  [50.201, 'alert'],
  [50.5, 'alert'],
  [50.501, 'abnormal'],
])('%f Hz is %s', (hertz, status) => {
  expect(frequencyStatus(toMilliHz(hertz))).toBe(status);
});

test('a reading is fresh at 300 s and stale at 301 s; one a little ahead of the clock is fresh', () => {
  const agesMs = [300_000, 300_999, 301_000, -10 * MINUTE_MS, -DAY_MS];
  expect(agesMs.map(ageMs => isStale('frequency', 0, ageMs))).toEqual([false, false, true, false, true]);
});

test('carbon is banded on its rounded value', () => {
  expect([49.4, 49.5, 149, 150, 249, 250, 349, 350].map(grams => carbonBand(grams).name)).toEqual([
    'Very low',
    'Low',
    'Low',
    'Moderate',
    'Moderate',
    'High',
    'High',
    'Very high',
  ]);
});

test('wind and solar can beat gas without leading, and a tie is no lead', () => {
  const mix = { wind: 3000, solar: 1000, gas: 2000, nuclear: 4000, biomass: 0, hydro: 0, other: 0 };
  expect([renewablesBeatGas(mix), windAndSolarLead(mix)]).toEqual([true, false]);
  expect(renewablesBeatGas({ ...mix, gas: 4000 })).toBe(false);
  expect(windAndSolarLead({ ...mix, nuclear: 3999 })).toBe(true);
});

test('numbers have commas, round halves up and are never -0 or NaN', () => {
  expect([formatNumber(1234567), formatNumber(1.005, 2), formatNumber(-0.04, 1), formatNumber(NaN)]).toEqual([
    '1,234,567',
    '1.01',
    '0.0',
    '–',
  ]);
  expect([0.04, 0.05, -1200].map(value => formatSigned(value, 1))).toEqual(['0.0', '+0.1', '−1,200.0']);
  expect([1001, -800, 0].map(describeFlow)).toEqual(['Import 1,001 MW', 'Export 800 MW', 'No flow']);
});

test('labels are trimmed, blank is null, and the limit never splits a character', () => {
  expect([cleanLabel('  Windy night '), cleanLabel(' \n'), cleanLabel('<b>007</b>')]).toEqual([
    'Windy night',
    null,
    '<b>007</b>',
  ]);
  fc.assert(
    fc.property(
      fc.array(fc.constantFrom('a', 'e\u0301', '👨‍👩‍👧', '🇬🇧', '風'), {
        minLength: 1,
        maxLength: 60,
        size: 'max',
      }),
      characters => {
        expect(cleanLabel(characters.join(''))).toBe(characters.slice(0, 40).join(''));
      },
    ),
  );
});

test('spans add and subtract as sets of moments do', () => {
  const spans = fc.array(fc.tuple(fc.nat(30), fc.nat(30)).map(pair => pair.sort((a, b) => a - b)));
  fc.assert(
    fc.property(spans, spans, fc.nat(30), (added, removed, timeMs) => {
      const union = added.reduce(addSpan, []);
      expect(isSpanList(union)).toBe(true);
      expect(spansHold(subtractSpans(union, removed), timeMs)).toBe(
        spansHold(added, timeMs) && !spansHold(removed, timeMs),
      );
    }),
  );
});

describe('gas', () => {
  const day = (date, value = 10000) => ({ timeMs: parseDate(date), value });
  const run = values => values.map((value, i) => ({ timeMs: i * DAY_MS, value }));

  test.each([
    ['2026-10-14', ['2025-10-13', '2025-10-14'], '2025-10-14'],
    ['2026-10-14', ['2025-10-12', '2025-10-16'], '2025-10-12'],
    ['2026-10-14', ['2025-10-10', '2025-10-17'], '2025-10-17'],
    ['2026-10-14', ['2025-10-10', '2025-10-18'], null],
    ['2028-02-29', ['2027-02-28', '2027-03-01'], '2027-02-28'],
  ])('%s, given %j, is compared with %s', (newest, dates, expected) => {
    const change = yearOnYear(
      dates.map(date => day(date)),
      day(newest),
    );
    expect(change && isoDate(change.then.timeMs)).toBe(expected);
  });

  test('a one-day spike is dropped, but not a cold snap or the newest three days', () => {
    expect(
      withoutSpikes(run([9000, 9000, 13000, 9000, 9000, 9000, 9000])).map(({ value }) => value),
    ).not.toContain(13000);
    expect(withoutSpikes(run([9000, 9000, 9000, 8100, 7200, 6300, 5400, 4500, 3600]))).toHaveLength(9);
    expect(withoutSpikes(run([9000, 9000, 9000, 9000, 13000, 9000, 9000]))).toHaveLength(7);
  });

  test('last year is overlaid by calendar date across a leap day', () => {
    const days = [day('2027-02-28', 1), day('2027-03-01', 2), day('2028-03-01', 3)];
    const { thisYear, lastYear } = ninetyDays(days, parseDate('2028-03-01'));
    expect([thisYear.length, thisYear.slice(-3), lastYear.slice(-3)]).toEqual([
      90,
      [null, null, 3],
      [1, 1, 2],
    ]);
  });
});
