import fc from 'fast-check';
import { spansHold } from '../../utils/spans';
import { DAY_MS, HALF_HOUR_MS, HOUR_MS, MINUTE_MS, SECOND_MS, stepsIn } from '../../utils/time';
import { FEEDS } from '../feeds';
import { withAnswer } from './answers';
import { valuesAtTime } from './chunks';
import { notFinal, spansNeeded, unloadedSpans } from './needs';

const START_MS = Date.UTC(2026, 9, 1);

const answered = (feed, chunks, { atMs, refusedMs = [], ...answer }) => ({
  ...chunks,
  ...Object.fromEntries(
    withAnswer(feed, chunks, { ...answer, refusedMs, askedAtMs: atMs, knownAtMs: atMs }).map(chunk => [
      chunk.startMs,
      chunk,
    ]),
  ),
});

test('what a range holds, needs and has not loaded equal a slot-by-slot count', () => {
  const feed = FEEDS.carbon;
  const nowMs = START_MS + 2.5 * DAY_MS;
  const anyRange = fc
    .tuple(fc.nat(143), fc.nat(143))
    .map(pair => pair.sort((a, b) => a - b).map(slot => START_MS + slot * HALF_HOUR_MS))
    .map(([fromMs, toMs]) => ({ fromMs, toMs }));
  const anyAnswer = fc.record({
    range: anyRange,
    minutesAgo: fc.constantFrom(0, 14, 15, 600),
    kinds: fc.array(fc.constantFrom('absent', 'refused', 'forecast', 'actual', 'actual'), { minLength: 1 }),
  });
  fc.assert(
    fc.property(fc.array(anyAnswer, { maxLength: 5 }), anyRange, (answers, range) => {
      const slots = new Map();
      let chunks = {};
      for (const { range: asked, minutesAgo, kinds } of answers.sort((a, b) => b.minutesAgo - a.minutesAgo)) {
        const atMs = nowMs - minutesAgo * MINUTE_MS;
        const sent = stepsIn({ ...asked, toMs: Math.min(asked.toMs, atMs) }, HALF_HOUR_MS).map(
          (timeMs, i) => [timeMs, kinds[i % kinds.length]],
        );
        chunks = answered(feed, chunks, {
          range: asked,
          atMs,
          refusedMs: sent.filter(([, kind]) => kind === 'refused').map(([timeMs]) => timeMs),
          rows: sent
            .filter(([, kind]) => ['forecast', 'actual'].includes(kind))
            .map(([timeMs, kind]) => ({
              timeMs,
              values: { grams: 100, forecast: Number(kind === 'forecast') },
            })),
        });
        for (const [timeMs, kind] of sent) {
          const { state = 'empty' } = slots.get(timeMs) ?? {};
          const isFinal = state === 'final' || (kind === 'actual' && atMs - timeMs >= DAY_MS);
          const next = { absent: state, refused: 'empty' }[kind] ?? (isFinal ? 'final' : 'provisional');
          slots.set(timeMs, { state: next, minutesAgo });
        }
      }
      const needed = spansNeeded(feed, chunks, range, nowMs);
      const unloaded = unloadedSpans(feed, chunks, range, nowMs);
      for (const timeMs of stepsIn({ fromMs: START_MS, toMs: START_MS + 3 * DAY_MS }, HALF_HOUR_MS)) {
        const { state = 'empty', minutesAgo = Infinity } = slots.get(timeMs) ?? {};
        const isDue = timeMs >= range.fromMs && timeMs <= Math.min(range.toMs, nowMs);
        expect(valuesAtTime(feed, chunks, timeMs) === null).toBe(state === 'empty');
        expect(spansHold(needed, timeMs)).toBe(isDue && state !== 'final' && minutesAgo >= 15);
        if (nowMs - timeMs > feed.freshMs)
          expect(spansHold(unloaded, timeMs)).toBe(isDue && minutesAgo === Infinity);
      }
    }),
  );
});

test.each([
  [30, HOUR_MS, 0],
  [45, HOUR_MS, 45],
  [45, 2 * DAY_MS, 0],
  [1785, 2 * DAY_MS, 0],
  [1800, 2 * DAY_MS, 1800],
])(
  'a frequency gap of %i s across midnight, asked for %i ms later, leaves %i s not final',
  (gapSeconds, laterMs, leftSeconds) => {
    const feed = FEEDS.frequency;
    const gap = [START_MS - 15 * SECOND_MS, START_MS + (gapSeconds - 15) * SECOND_MS];
    const range = { fromMs: START_MS - HOUR_MS, toMs: START_MS + 40 * MINUTE_MS };
    const rows = stepsIn(range, feed.stepMs)
      .filter(timeMs => !spansHold([gap], timeMs))
      .map(timeMs => ({ timeMs, values: { milliHz: 50000 } }));
    const first = answered(feed, {}, { range, rows, atMs: START_MS + HOUR_MS });
    const again = answered(feed, first, {
      range: { fromMs: gap[0], toMs: gap[1] - 1 },
      rows: [],
      atMs: START_MS + laterMs,
    });
    expect(notFinal(feed, again, range, START_MS + laterMs)).toEqual(leftSeconds > 0 ? [gap] : []);
  },
);

test.each([
  ['frequency', '2026-10-14T16:50:30Z'],
  ['generation', '2026-10-14T14:00:30Z'],
  ['interconnectors', '2026-10-14T14:00:30Z'],
  ['demand', '2026-10-13T17:00:30Z'],
  ['carbon', '2026-10-13T17:00:30Z'],
  ['price', '2026-10-13T17:00:30Z'],
  ['estimates', '2026-10-12T22:59:59.999Z'],
])('at 17:00:30 UTC on 14 October, %s has settled up to %s', (feedId, time) => {
  expect(FEEDS[feedId].settledToMs(Date.parse('2026-10-14T17:00:30Z'))).toBe(Date.parse(time));
});
