import { floorTo, stepsIn } from '../../utils/time';

/**
 * A chunk is `{startMs, columns, fetched, asks}`: one array of slots for each column, the spans that the source has
 * ever answered for, and the recent answers as `[fromMs, toMs, askedAtMs]`. A feed's chunks map `startMs` to a chunk.
 * Neither is ever changed in place.
 */

const blankColumn = feed => new Array(feed.chunkMs / feed.stepMs).fill(null);

/** Any column that `columns` lacks is blank. */
export const blankChunk = (feed, startMs, columns = {}) => ({
  startMs,
  fetched: [],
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

export const isForecastOverActual = (values, oldEstimated) => values.estimated === 1 && oldEstimated === 0;

/** The chunk with those of the rows that fall in it. Whatever does not change keeps its identity. */
export function withRows(feed, chunk, rows) {
  const endMs = chunk.startMs + feed.chunkMs;
  const columns = { ...chunk.columns };
  let changed = false;
  for (const { timeMs, values } of rows) {
    if (timeMs < chunk.startMs || timeMs >= endMs) continue;
    const slot = Math.floor((timeMs - chunk.startMs) / feed.stepMs);
    if (isForecastOverActual(values, columns.estimated?.[slot])) continue;
    for (const name in values) {
      if (columns[name]?.[slot] === values[name]) continue;
      if (columns[name] === chunk.columns[name]) columns[name] = columns[name]?.slice() ?? blankColumn(feed);
      columns[name][slot] = values[name];
      changed = true;
    }
  }
  return changed ? { ...chunk, columns } : chunk;
}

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
