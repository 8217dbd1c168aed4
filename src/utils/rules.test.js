import fc from 'fast-check';
import { carbonBand } from './carbon';
import { formatNumber, formatSigned } from './formatNumber';
import { frequencyStatus, toMilliHz } from './frequency';
import { isStale } from './freshness';
import { ninetyDays, yearOnYear } from './gas';
import { isoDate, parseDate } from './isoTime';
import { cleanLabel, limitEdit } from './label';
import { describeFlow } from './links';
import { bySource, describeLead, lowCarbonPct, renewablesBeatGas, sharesPct, SOURCES, totalMW } from './mix';
import { isSpanList, mergeSpans, spansHold, subtractSpans } from './spans';
import { createStoredFormat } from './storedFormat';
import { MINUTE_MS } from './time';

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
  const agesMs = [300_000, 300_999, 301_000, -MINUTE_MS, -2 * MINUTE_MS];
  expect(agesMs.map(ageMs => isStale({ freshMs: 5 * MINUTE_MS }, 0, ageMs))).toEqual([
    false,
    false,
    true,
    false,
    true,
  ]);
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
  expect([renewablesBeatGas(mix), describeLead(mix)]).toEqual([
    true,
    'Wind and solar together exceed gas, though not nuclear.',
  ]);
  expect(renewablesBeatGas({ ...mix, gas: 4000 })).toBe(false);
  expect(describeLead({ ...mix, nuclear: 3999 })).toMatch(/^Wind and solar lead/);
});

test('shares add up to 100.0 and to the low-carbon share, each within a tenth of the truth', () => {
  fc.assert(
    fc.property(fc.record(bySource(() => fc.nat(20000))), mix => {
      fc.pre(totalMW(mix) > 0);
      const shares = sharesPct(mix);
      const sum = sources =>
        formatNumber(
          sources.reduce((total, { id }) => total + shares[id], 0),
          1,
        );
      expect(sum(SOURCES)).toBe('100.0');
      expect(sum(SOURCES.filter(source => source.lowCarbon))).toBe(formatNumber(lowCarbonPct(mix), 1));
      expect(
        SOURCES.filter(({ id }) => Math.abs(shares[id] - (100 * mix[id]) / totalMW(mix)) >= 0.1),
      ).toEqual([]);
    }),
    { numRuns: 1000 },
  );
});

test('a stored value passes through each migration after its own version', () => {
  const format = createStoredFormat([({ a }) => ({ b: a + 1 }), ({ b }) => ({ c: b * 10 })]);
  const texts = ['{"version":1,"a":1}', '{"version":2,"b":2}', format.encode({ c: 20 })];
  expect(texts.map(format.decode)).toEqual(new Array(3).fill({ value: { c: 20 } }));
  expect(['{"version":4}', '{"version":0}', '[]'].map(text => format.decode(text).problem)).toEqual([
    'newer',
    'damaged',
    'damaged',
  ]);
});

test('at the label’s limit it is the typed characters that give way, wherever they go', () => {
  fc.assert(
    fc.property(fc.nat(40), fc.nat(40), fc.nat(50), (length, place, typedLength) => {
      const old = [...'abcdefghijklmnopqrstuvwxyzABCDEFGHIJKLMN'].slice(0, length);
      const typing = count => old.toSpliced(place, 0, '🌬️'.repeat(count)).join('');
      expect(limitEdit(old.join(''), typing(typedLength))).toBe(typing(Math.min(typedLength, 40 - length)));
    }),
  );
});

test.each(['\u200b', '\u200d\u2060 ', '\u3164', '\u2800\u2800', '\u00ad\ufe0f', '\u202e'])(
  'the label %j is blank',
  typed => {
    expect(cleanLabel(typed)).toBeNull();
  },
);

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
      const union = mergeSpans(added);
      expect(isSpanList(union)).toBe(true);
      expect(spansHold(subtractSpans(union, mergeSpans(removed)), timeMs)).toBe(
        spansHold(added, timeMs) && !spansHold(removed, timeMs),
      );
    }),
  );
});

describe('gas', () => {
  const day = (date, value = 10000) => ({ timeMs: parseDate(date), value });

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
