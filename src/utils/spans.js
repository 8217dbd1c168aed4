import { ceilTo, floorTo } from './time';

/** A span is `[fromMs, toMs]` with the end left out. A list of them is sorted and never overlaps. */

const isFilled = ([fromMs, toMs]) => fromMs < toMs;

export const lengthMs = ([fromMs, toMs]) => toMs - fromMs;

export const totalMs = spans => spans.reduce((sum, span) => sum + lengthMs(span), 0);

/** Any spans as a list, joining those that lie within `reachMs` of each other. */
export function mergeSpans(spans, reachMs = 0) {
  const merged = [];
  for (const [fromMs, toMs] of spans.filter(isFilled).sort((a, b) => a[0] - b[0])) {
    const last = merged[merged.length - 1];
    if (last && fromMs <= last[1] + reachMs) last[1] = Math.max(last[1], toMs);
    else merged.push([fromMs, toMs]);
  }
  return merged;
}

/** Both are lists. */
export function subtractSpans(spans, removed) {
  const left = [];
  let first = 0;
  for (const [fromMs, toMs] of spans) {
    while (first < removed.length && removed[first][1] <= fromMs) first++;
    let startMs = fromMs;
    for (let i = first; i < removed.length && removed[i][0] < toMs; i++) {
      left.push([startMs, removed[i][0]]);
      startMs = removed[i][1];
    }
    left.push([startMs, toMs]);
  }
  return left.filter(isFilled);
}

export const clipSpans = (spans, [firstMs, endMs]) =>
  spans.map(([fromMs, toMs]) => [Math.max(fromMs, firstMs), Math.min(toMs, endMs)]).filter(isFilled);

/** Pieces of at most `maxMs`, newest first. */
export function splitSpan([fromMs, toMs], maxMs) {
  const pieces = [];
  for (let endMs = toMs; endMs > fromMs; endMs -= maxMs)
    pieces.push([Math.max(fromMs, endMs - maxMs), endMs]);
  return pieces;
}

export const spansHold = (spans, timeMs) => spans.some(span => timeMs >= span[0] && timeMs < span[1]);

/** The span of the `stepMs` slots whose start lies in a range. A range includes both its ends. */
export const slotSpan = ({ fromMs, toMs }, stepMs) => [
  ceilTo(fromMs, stepMs),
  floorTo(toMs, stepMs) + stepMs,
];

const isSpan = span => Array.isArray(span) && span.every(Number.isSafeInteger) && isFilled(span);

export const isSpanList = spans =>
  Array.isArray(spans) &&
  spans.every((span, i) => isSpan(span) && span.length === 2 && (i === 0 || spans[i - 1][1] < span[0]));
