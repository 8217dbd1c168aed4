import { ceilTo, floorTo } from './time';

/** A span is `[fromMs, toMs]` with the end left out. A list of them is sorted and never overlaps. */

export function addSpan(spans, [fromMs, toMs]) {
  if (fromMs >= toMs) return spans;
  const before = spans.filter(span => span[1] < fromMs);
  const after = spans.filter(span => span[0] > toMs);
  const touched = spans.slice(before.length, spans.length - after.length);
  const merged = touched.reduce(
    (all, span) => [Math.min(all[0], span[0]), Math.max(all[1], span[1])],
    [fromMs, toMs],
  );
  return [...before, merged, ...after];
}

const isFilled = ([fromMs, toMs]) => fromMs < toMs;

export const subtractSpans = (spans, removed) =>
  removed.reduce(
    (left, [cutFromMs, cutToMs]) =>
      left
        .flatMap(([fromMs, toMs]) => [
          [fromMs, Math.min(toMs, cutFromMs)],
          [Math.max(fromMs, cutToMs), toMs],
        ])
        .filter(isFilled),
    spans.filter(isFilled),
  );

export const totalMs = spans => spans.reduce((sum, [fromMs, toMs]) => sum + toMs - fromMs, 0);

export const spansHold = (spans, timeMs) => spans.some(span => timeMs >= span[0] && timeMs < span[1]);

/** The span of the `stepMs` slots whose start lies in a range. A range includes both its ends. */
export const slotSpan = ({ fromMs, toMs }, stepMs) => [
  ceilTo(fromMs, stepMs),
  floorTo(toMs, stepMs) + stepMs,
];

export const isSpanList = spans =>
  Array.isArray(spans) &&
  spans.every(
    (span, i) =>
      Array.isArray(span) &&
      span.length === 2 &&
      span.every(Number.isSafeInteger) &&
      isFilled(span) &&
      (i === 0 || spans[i - 1][1] < span[0]),
  );
