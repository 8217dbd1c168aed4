import { clipSpans, lengthMs, mergeSpans, subtractSpans } from '../../utils/spans';
import { DAY_MS, floorTo, HALF_HOUR_MS } from '../../utils/time';
import { blankChunk, chunkStartsIn, emptySpans, withoutSlots, withRows } from './chunks';
import { ASK_AGAIN_MS, dueSpan } from './needs';

/**
 * An answer is `{range, rows, refusedMs, askedAtMs, knownAtMs}`: what was asked for, what came, and the slots that held
 * an impossible value. `knownAtMs` is the time that the source spoke for: no later than the asking or the reply's date.
 */

/** A gap shorter than this is final if the source still has it a day later. */
const LASTING_GAP_MS = HALF_HOUR_MS;

/** The spans of the slots that hold the times, which are in order. */
function slotsAt(timesMs, { stepMs }) {
  const spans = [];
  let last = null;
  for (const timeMs of timesMs) {
    const startMs = floorTo(timeMs, stepMs);
    if (last && startMs <= last[1]) last[1] = startMs + stepMs;
    else spans.push((last = [startMs, startMs + stepMs]));
  }
  return spans;
}

/** What is final of the `answered` spans, where the source `sent` some as they stood at `knownAtMs`, and `empty` are held. */
export function finalSpans(feed, { answered, sent, empty, knownAtMs }) {
  const upTo = (lastMs, spans) => clipSpans(spans, [0, floorTo(lastMs, feed.stepMs) + feed.stepMs]);
  const unsent = subtractSpans(answered, sent);
  // A gap is measured with the empty slots around it, since only a part of it may have been asked for.
  const gaps = mergeSpans([...empty, ...unsent]);
  const gapsUnder = limitMs =>
    subtractSpans(
      unsent,
      gaps.filter(gap => lengthMs(gap) >= limitMs),
    );
  return mergeSpans([
    ...upTo(feed.settledToMs(knownAtMs), [...sent, ...gapsUnder(feed.minGapMs)]),
    ...upTo(knownAtMs - DAY_MS, gapsUnder(LASTING_GAP_MS)),
  ]);
}

/** The range of the chunks that an answer can change. */
export const reachOf = (feed, { range, rows, askedAtMs }) => ({
  fromMs: Math.min(range.fromMs, rows[0]?.timeMs ?? Infinity),
  toMs: Math.max(dueSpan(feed, range, askedAtMs)[1] - 1, rows.at(-1)?.timeMs ?? 0),
});

/** The chunks that an answer changes, as they stand after it. */
export function withAnswer(feed, chunks, answer) {
  const { range, rows, refusedMs, askedAtMs, knownAtMs } = answer;
  const reach = reachOf(feed, answer);
  const filled = { ...chunks };
  for (const startMs of chunkStartsIn(feed, reach))
    filled[startMs] = withRows(
      feed,
      withoutSlots(feed, chunks[startMs] ?? blankChunk(feed, startMs), refusedMs),
      rows,
    );

  const answered = [dueSpan(feed, range, knownAtMs)];
  const firm = rows.filter(({ values }) => !values.forecast && !feed.shortfall(values));
  const sent = slotsAt(
    firm.map(row => row.timeMs),
    feed,
  );
  const around = { fromMs: reach.fromMs - LASTING_GAP_MS, toMs: reach.toMs + LASTING_GAP_MS };
  const final = finalSpans(feed, { answered, sent, empty: emptySpans(feed, filled, around), knownAtMs });
  const due = [dueSpan(feed, range, askedAtMs)];
  const refused = slotsAt(refusedMs, feed);

  function withNotes(chunk) {
    const own = spans => clipSpans(spans, [chunk.startMs, chunk.startMs + feed.chunkMs]);
    const [asked] = own(due);
    if (!asked) return chunk;
    return {
      ...chunk,
      fetched: mergeSpans([...chunk.fetched, ...own(answered)]),
      final: mergeSpans([...subtractSpans(chunk.final, refused), ...own(final)]),
      asks: [
        ...chunk.asks.filter(([, , atMs]) => Math.abs(askedAtMs - atMs) < ASK_AGAIN_MS),
        [...asked, askedAtMs],
      ],
    };
  }

  return chunkStartsIn(feed, reach)
    .map(startMs => withNotes(filled[startMs]))
    .filter(chunk => chunk !== chunks[chunk.startMs]);
}
