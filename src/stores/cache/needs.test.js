import fc from 'fast-check';
import { spansHold } from '../../utils/spans';
import { DAY_MS, HALF_HOUR_MS, MINUTE_MS, stepsIn } from '../../utils/time';
import { FEEDS } from '../feeds';
import { blankChunk, withRows } from './chunks';
import { spansNeeded, unloadedSpans, withAnswer } from './needs';

const START_MS = Date.UTC(2026, 9, 1);
const NOW_MS = START_MS + 2.5 * DAY_MS;
const feed = FEEDS.carbon;
const timeOf = slot => START_MS + slot * HALF_HOUR_MS;

const slots = fc.array(fc.constantFrom('empty', 'forecast', 'final'), { minLength: 144, maxLength: 144 });
const slotPair = fc.tuple(fc.nat(143), fc.nat(143)).map(pair => pair.sort((a, b) => a - b).map(timeOf));
const answers = fc.array(fc.record({ span: slotPair, minutesAgo: fc.constantFrom(0, 14, 15, 600) }), {
  maxLength: 5,
});

test('what a range needs, and what it has not loaded, equal a slot-by-slot count', () => {
  fc.assert(
    fc.property(slots, answers, slotPair, (states, answered, [fromMs, toMs]) => {
      const rows = states.flatMap((state, slot) =>
        state === 'empty'
          ? []
          : { timeMs: timeOf(slot), values: { grams: 100, estimated: Number(state === 'forecast') } },
      );
      const chunks = {};
      for (const startMs of stepsIn({ fromMs: START_MS, toMs: NOW_MS }, DAY_MS)) {
        chunks[startMs] = answered
          .sort((a, b) => b.minutesAgo - a.minutesAgo)
          .reduce(
            (chunk, { span, minutesAgo }) => withAnswer(feed, chunk, span, NOW_MS - minutesAgo * MINUTE_MS),
            withRows(feed, blankChunk(feed, startMs), rows),
          );
      }
      const range = { fromMs, toMs };
      const needed = spansNeeded(feed, chunks, range, NOW_MS);
      const unloaded = unloadedSpans(feed, chunks, range, NOW_MS);
      states.forEach((state, slot) => {
        const timeMs = timeOf(slot);
        const isDue = timeMs >= fromMs && timeMs <= Math.min(toMs, NOW_MS);
        const askedWithin = minutes =>
          answered.some(ask => ask.minutesAgo < minutes && spansHold([ask.span], timeMs));
        expect(spansHold(needed, timeMs)).toBe(isDue && state !== 'final' && !askedWithin(15));
        if (NOW_MS - timeMs > feed.freshMs)
          expect(spansHold(unloaded, timeMs)).toBe(isDue && state === 'empty' && !askedWithin(Infinity));
      });
    }),
  );
});
