/**
 * A series is `{stepMs, freshMs?, usual?, chunks: [{startMs, values}]}`. Chunks are in time order and may be absent;
 * `values[i]` is the reading at `startMs + i × stepMs`, or null. A `values` array never changes.
 */

const resultsByValues = new WeakMap();

/**
 * Runs `compute(values, start, end)` on each chunk's part of the range. Results for whole chunks are
 * remembered under `memoKey`, so a redraw only works through the two ends of the range.
 */
export function mapChunks({ stepMs, chunks }, { fromMs, toMs }, memoKey, compute) {
  const parts = [];
  for (const { startMs, values } of chunks) {
    const start = Math.max(0, Math.ceil((fromMs - startMs) / stepMs));
    const end = Math.min(values.length, Math.floor((toMs - startMs) / stepMs) + 1);
    if (start >= end) continue;
    if (end - start < values.length) {
      parts.push({ startMs, values, start, result: compute(values, start, end) });
      continue;
    }
    if (!resultsByValues.has(values)) resultsByValues.set(values, {});
    const results = resultsByValues.get(values);
    results[memoKey] ??= compute(values, start, end);
    parts.push({ startMs, values, start, result: results[memoKey] });
  }
  return parts;
}

/** Every reading in the range as `{timeMs, value}`. For short series only. */
export const pointsIn = ({ stepMs, chunks }, { fromMs, toMs }) =>
  chunks
    .flatMap(({ startMs, values }) => values.map((value, i) => ({ timeMs: startMs + i * stepMs, value })))
    .filter(({ timeMs, value }) => value !== null && timeMs >= fromMs && timeMs <= toMs);
