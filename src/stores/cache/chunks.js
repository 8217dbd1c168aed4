import { mergeSpans } from '../../utils/spans';
import { floorTo, stepsIn } from '../../utils/time';

/**
 * A chunk is `{startMs, columns, fetched, final, asks}`: one array of slots for each column, the spans that the source
 * has ever answered for, those that are final, and the recent answers as `[startMs, endMs, askedAtMs]`.
 * A feed's chunks map `startMs` to a chunk. Neither is ever changed in place.
 */

const blankColumn = feed => new Array(feed.chunkMs / feed.stepMs).fill(null);

/** Any column that `columns` lacks is blank. */
export const blankChunk = (feed, startMs, columns = {}) => ({
  startMs,
  fetched: [],
  final: [],
  asks: [],
  columns: {
    ...columns,
    ...Object.fromEntries(Object.keys(feed.columns).map(name => [name, columns[name] ?? blankColumn(feed)])),
  },
});

export const chunkStartsIn = (feed, { fromMs, toMs }) =>
  stepsIn({ fromMs: floorTo(fromMs, feed.chunkMs), toMs }, feed.chunkMs);

export const chunksIn = (feed, chunks, range) =>
  chunkStartsIn(feed, range)
    .map(startMs => chunks[startMs])
    .filter(Boolean);

export const isForecastOverActual = (values, heldForecast) => values.forecast === 1 && heldForecast === 0;

/** The chunk with those of the rows that fall in it. Whatever does not change keeps its identity. */
export function withRows(feed, chunk, rows) {
  const endMs = chunk.startMs + feed.chunkMs;
  const columns = { ...chunk.columns };
  let changed = false;
  for (const { timeMs, values } of rows) {
    if (timeMs < chunk.startMs || timeMs >= endMs) continue;
    const slot = Math.floor((timeMs - chunk.startMs) / feed.stepMs);
    if (isForecastOverActual(values, columns.forecast?.[slot])) continue;
    for (const name in values) {
      if (columns[name]?.[slot] === values[name]) continue;
      if (columns[name] === chunk.columns[name]) columns[name] = columns[name]?.slice() ?? blankColumn(feed);
      columns[name][slot] = values[name];
      changed = true;
    }
  }
  return changed ? { ...chunk, columns } : chunk;
}

/** The chunk with those slots emptied. */
export function withoutSlots(feed, chunk, timesMs) {
  const values = Object.fromEntries(Object.keys(chunk.columns).map(name => [name, null]));
  return withRows(
    feed,
    chunk,
    timesMs.map(timeMs => ({ timeMs, values })),
  );
}

const emptyByColumn = new WeakMap();

function emptyIn({ stepMs }, startMs, values) {
  if (!emptyByColumn.has(values)) {
    const spans = [];
    for (let slot = values.indexOf(null); slot >= 0; slot = values.indexOf(null, slot)) {
      const first = slot;
      while (values[slot] === null) slot++;
      spans.push([startMs + first * stepMs, startMs + slot * stepMs]);
    }
    emptyByColumn.set(values, spans);
  }
  return emptyByColumn.get(values);
}

/** The spans of the range's chunks that lack a value. */
export const emptySpans = (feed, chunks, range) =>
  mergeSpans(
    chunkStartsIn(feed, range).flatMap(startMs =>
      chunks[startMs]
        ? Object.keys(feed.columns).flatMap(name => emptyIn(feed, startMs, chunks[startMs].columns[name]))
        : [[startMs, startMs + feed.chunkMs]],
    ),
  );

export const isRow = (feed, values) =>
  feed.otherColumns
    ? Object.keys(values).length > 0
    : Object.keys(feed.columns).every(name => name in values);

/** A slot's values, or null if it is empty. */
function valuesAt(feed, { columns }, slot) {
  const values = {};
  for (const name in columns) if (columns[name][slot] !== null) values[name] = columns[name][slot];
  return isRow(feed, values) ? values : null;
}

/** The values of the slot that holds the time, or null. */
export function valuesAtTime(feed, chunks, timeMs) {
  const chunk = chunks[floorTo(timeMs, feed.chunkMs)];
  return chunk ? valuesAt(feed, chunk, Math.floor((timeMs - chunk.startMs) / feed.stepMs)) : null;
}

function derivedColumn(feed, chunk, derive) {
  return blankColumn(feed).map((_, slot) => {
    const values = valuesAt(feed, chunk, slot);
    const derived = values && derive(values);
    return Number.isFinite(derived) ? derived : null;
  });
}

/** A series (see utils/series.js) of one column, given by its name or as a function of a slot's values. */
export const seriesOf = (feed, chunks, range, column) => ({
  stepMs: feed.stepMs,
  freshMs: feed.freshMs,
  usual: feed.usual,
  chunks: chunksIn(feed, chunks, range).map(chunk => ({
    startMs: chunk.startMs,
    values: typeof column === 'function' ? derivedColumn(feed, chunk, column) : chunk.columns[column],
  })),
});

/** The `{timeMs, values}` of each filled slot. For short ranges only. */
export const rowsIn = (feed, chunks, range) =>
  stepsIn(range, feed.stepMs).flatMap(timeMs => {
    const values = valuesAtTime(feed, chunks, timeMs);
    return values ? { timeMs, values } : [];
  });

export const rowsOfChunk = (feed, chunk) =>
  rowsIn(feed, { [chunk.startMs]: chunk }, { fromMs: chunk.startMs, toMs: chunk.startMs + feed.chunkMs - 1 });
