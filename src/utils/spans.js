import { ceilTo, floorTo } from './time';

/** A span is `[startMs, endMs]`, with the end left out. A list of them is sorted and never overlaps. */

const isFilled = ([startMs, endMs]) => startMs < endMs;

export const lengthMs = ([startMs, endMs]) => endMs - startMs;

export const totalMs = spans => spans.reduce((sum, span) => sum + lengthMs(span), 0);

/** Any spans as a list, joining those that lie within `reachMs` of each other. */
export function mergeSpans(spans, reachMs = 0) {
  const merged = [];
  for (const [startMs, endMs] of spans.filter(isFilled).sort((a, b) => a[0] - b[0])) {
    const last = merged[merged.length - 1];
    if (last && startMs <= last[1] + reachMs) last[1] = Math.max(last[1], endMs);
    else merged.push([startMs, endMs]);
  }
  return merged;
}

/** Both are lists. */
export function subtractSpans(spans, removed) {
  const left = [];
  let first = 0;
  for (const [startMs, endMs] of spans) {
    while (first < removed.length && removed[first][1] <= startMs) first++;
    let restMs = startMs;
    for (let i = first; i < removed.length && removed[i][0] < endMs; i++) {
      left.push([restMs, removed[i][0]]);
      restMs = removed[i][1];
    }
    left.push([restMs, endMs]);
  }
  return left.filter(isFilled);
}

export const clipSpans = (spans, bounds) =>
  spans
    .map(([startMs, endMs]) => [Math.max(startMs, bounds[0]), Math.min(endMs, bounds[1])])
    .filter(isFilled);

/** Pieces of at most `maxMs`, newest first. */
export function splitSpan(span, maxMs) {
  const pieces = [];
  for (let endMs = span[1]; endMs > span[0]; endMs -= maxMs)
    pieces.push([Math.max(span[0], endMs - maxMs), endMs]);
  return pieces;
}

export const spansHold = (spans, timeMs) => spans.some(span => timeMs >= span[0] && timeMs < span[1]);

/** The span of the `stepMs` slots whose start lies in a range. A range, `{fromMs, toMs}`, includes both its ends. */
export const slotSpan = ({ fromMs, toMs }, stepMs) => [
  ceilTo(fromMs, stepMs),
  floorTo(toMs, stepMs) + stepMs,
];

export const rangeOf = ([startMs, endMs]) => ({ fromMs: startMs, toMs: endMs - 1 });

const isSpan = span => Array.isArray(span) && span.every(Number.isSafeInteger) && isFilled(span);

export const isSpanList = spans =>
  Array.isArray(spans) &&
  spans.every((span, i) => isSpan(span) && span.length === 2 && (i === 0 || spans[i - 1][1] < span[0]));
