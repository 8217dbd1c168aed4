import fc from 'fast-check';
import { formatAge, formatClock, formatDuration, formatMoment } from './formatTime';
import { isoInstant, parseDate, parseInstant } from './isoTime';
import { DAY_MS, HOUR_MS, stepsIn } from './time';
import { ukClock, ukDate, ukDayRange } from './ukTime';

const london = new Intl.DateTimeFormat('sv-SE', {
  timeZone: 'Europe/London',
  dateStyle: 'short',
  timeStyle: 'medium',
});
const YEARS = { fromMs: Date.UTC(2020, 0, 1), toMs: Date.UTC(2041, 0, 1) };
const anyTime = fc.integer({ min: YEARS.fromMs, max: YEARS.toMs });
const wallClock = timeMs => ukClock(timeMs).format('YYYY-MM-DD HH:mm:ss');
const at = Date.parse;

test('the tests run on a device far from the UK', () => {
  expect(Math.abs(new Date().getTimezoneOffset())).toBeGreaterThan(12 * 60);
});

test('UK time equals Intl at any moment from 2020 to 2040', () => {
  fc.assert(
    fc.property(anyTime, timeMs => {
      expect(wallClock(timeMs)).toBe(london.format(timeMs));
      expect(ukDate(timeMs)).toBe(london.format(timeMs).slice(0, 10));
    }),
    { numRuns: 2000 },
  );
});

test('UK time equals Intl either side of 01:00 UTC on every day from 2020 to 2040', () => {
  const edges = stepsIn(YEARS, DAY_MS).flatMap(dayMs => [dayMs + HOUR_MS - 1, dayMs + HOUR_MS]);
  expect(edges.filter(timeMs => wallClock(timeMs) !== london.format(timeMs))).toEqual([]);
});

test.each([
  ['2026-03-29', '2026-03-29T00:00Z', 23],
  ['2026-07-01', '2026-06-30T23:00Z', 24],
  ['2026-10-25', '2026-10-24T23:00Z', 25],
  ['2028-02-29', '2028-02-29T00:00Z', 24],
])('the UK day %s starts at %s and has %i hours', (date, start, hours) => {
  expect(ukDayRange(date)).toEqual({ fromMs: at(start), toMs: at(start) + hours * HOUR_MS - 1 });
});

test('the repeated hour names its zone', () => {
  const times = ['24T23:59', '25T00:00', '25T00:59', '25T01:00', '25T01:59', '25T02:00'];
  expect(times.map(time => formatClock(at(`2026-10-${time}Z`)))).toEqual([
    '00:59',
    '01:00 BST',
    '01:59 BST',
    '01:00 GMT',
    '01:59 GMT',
    '02:00',
  ]);
});

test.each([
  ['2026-07-01T23:10Z', '2026-07-02T09:00Z', '00:10'],
  ['2026-07-01T22:50Z', '2026-07-01T23:10Z', '1 Jul, 23:50'],
  ['2026-12-31T23:59Z', '2027-01-01T00:01Z', '31 Dec 2026, 23:59'],
])('%s seen at %s reads "%s"', (time, now, text) => {
  expect(formatMoment(at(time), at(now))).toBe(text);
});

test('durations are exact, and ages keep their two largest units', () => {
  expect([0, 15, 135, 86415].map(seconds => formatDuration(seconds))).toEqual([
    '0 s',
    '15 s',
    '2 min 15 s',
    '1 d 15 s',
  ]);
  expect([301, 3659, 90061].map(formatAge)).toEqual(['5 min 1 s ago', '1 h ago', '1 d 1 h ago']);
});

test.each([
  '2026-10-14T17:00:00Z',
  '2026-10-14T17:00Z',
  '2026-10-14T17:00:00.0000000Z',
  '2026-10-14T18:00:00+01:00',
  '2026-10-14T18:00+0100',
  '2026-10-14T12:00-05',
  '2026-10-14T17:00:00',
  ' 2026-10-14 17:00:00z ',
])('"%s" is 17:00 UTC', text => {
  expect(parseInstant(text)).toBe(Date.UTC(2026, 9, 14, 17));
});

test.each([null, 5, '', '14/10/2026 17:00', 'Oct 14 2026', '2026-13-01T00:00:00Z'])(
  '%p is no time or date',
  text => {
    expect([parseInstant(text), parseDate(text)]).toEqual([NaN, NaN]);
  },
);

test.each([
  '2026-13-01T00:00:00Z',
  '2026-02-30T00:00:00Z',
  '2026-10-14T25:00:00Z',
  '2026-10-14T24:30Z',
  '2026-10-14T17:60:00Z',
])('%s is refused even by an engine that would roll it over', text => {
  const parse = jest.spyOn(Date, 'parse').mockReturnValue(0);
  const timeMs = parseInstant(text);
  parse.mockRestore();
  expect(timeMs).toBeNaN();
});

test('parseInstant undoes toISOString', () => {
  fc.assert(fc.property(anyTime, timeMs => parseInstant(new Date(timeMs).toISOString()) === timeMs));
});

test('isoInstant equals toISOString to the second', () => {
  fc.assert(
    fc.property(anyTime, fc.nat(DAY_MS), (timeMs, laterMs) => {
      for (const ms of [timeMs, timeMs + laterMs])
        expect(isoInstant(ms)).toBe(new Date(ms).toISOString().replace(/\.\d+/, ''));
    }),
  );
});
