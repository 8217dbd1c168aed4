import { clipSpans, lengthMs, mergeSpans, slotSpan, subtractSpans } from '../../utils/spans';
import { MINUTE_MS } from '../../utils/time';
import { chunksIn, chunkStartsIn } from './chunks';

// A slot is empty, a forecast or final. What a range needs follows from that alone: having asked only delays it.

export const ASK_AGAIN_MS = 15 * MINUTE_MS;

/** Each stretch of slots that hold `wanted`. */
function stretchesOf(feed, startMs, values, wanted) {
  const spans = [];
  for (let slot = values.indexOf(wanted); slot >= 0; slot = values.indexOf(wanted, slot)) {
    const fromMs = startMs + slot * feed.stepMs;
    while (values[slot] === wanted) slot++;
    spans.push([fromMs, startMs + slot * feed.stepMs]);
  }
  return spans;
}

const emptyByColumns = new WeakMap();

function emptyIn(feed, { startMs, columns }) {
  if (!emptyByColumns.has(columns)) {
    const spans = Object.keys(feed.columns).flatMap(name => stretchesOf(feed, startMs, columns[name], null));
    emptyByColumns.set(columns, spans);
  }
  return emptyByColumns.get(columns);
}

const emptySpans = (feed, chunks, range) =>
  mergeSpans(
    chunkStartsIn(feed, range).flatMap(startMs =>
      chunks[startMs] ? emptyIn(feed, chunks[startMs]) : [[startMs, startMs + feed.chunkMs]],
    ),
  );

const neverAnswered = (held, empty) => subtractSpans(empty, mergeSpans(held.flatMap(chunk => chunk.fetched)));

/** The slots of a range that the source could have published by `nowMs`. */
export const dueSpan = (feed, { fromMs, toMs }, nowMs) =>
  slotSpan({ fromMs, toMs: Math.min(toMs, nowMs - feed.lagMs) }, feed.stepMs);

/**
 * The spans of a range to ask for: those that are not final, or start from `redoFromMs`, unless they have been
 * answered for since `askedSinceMs`.
 */
export function spansNeeded(feed, chunks, range, nowMs, options = {}) {
  const { askedSinceMs = nowMs - ASK_AGAIN_MS + 1, redoFromMs = Infinity } = options;
  const held = chunksIn(feed, chunks, range);
  const empty = emptySpans(feed, chunks, range);
  const open = mergeSpans([
    // The slots just before a hole were new when they were fetched.
    ...neverAnswered(held, empty).map(([fromMs, toMs]) => [fromMs - feed.settleMs, toMs]),
    ...empty.filter(gap => lengthMs(gap) >= feed.minGapMs),
    ...held.flatMap(({ startMs, columns }) => stretchesOf(feed, startMs, columns.estimated ?? [], 1)),
    slotSpan({ fromMs: redoFromMs, toMs: nowMs }, feed.stepMs),
  ]);
  const asks = held
    .flatMap(chunk => chunk.asks)
    .filter(([, , atMs]) => atMs >= askedSinceMs && atMs <= nowMs);
  return subtractSpans(clipSpans(open, dueSpan(feed, range, nowMs)), mergeSpans(asks));
}

/**
 * The spans of a range that are empty because they have not been loaded, as against gaps at the source.
 * The time since the last refresh counts only once it would make a value stale.
 */
export function unloadedSpans(feed, chunks, range, nowMs) {
  const unloaded = neverAnswered(chunksIn(feed, chunks, range), emptySpans(feed, chunks, range));
  return clipSpans(unloaded, dueSpan(feed, range, nowMs)).filter(([fromMs]) => nowMs - fromMs > feed.freshMs);
}

/** The chunk, noting that the source has answered for the part of `span` that falls in it. */
export function withAnswer(feed, chunk, span, askedAtMs) {
  const [within] = clipSpans([span], [chunk.startMs, chunk.startMs + feed.chunkMs]);
  if (!within) return chunk;
  return {
    ...chunk,
    fetched: mergeSpans([...chunk.fetched, within]),
    asks: [
      ...chunk.asks.filter(([, , atMs]) => Math.abs(askedAtMs - atMs) < ASK_AGAIN_MS),
      [...within, askedAtMs],
    ],
  };
}
