import { addSpan, spansHold, subtractSpans } from '../../utils/spans';
import { floorTo, stepsIn } from '../../utils/time';

/**
 * A page is `{startMs, fetched, columns}`: the spans already asked for, and one array of slots for each
 * column. A feed's pages map `startMs` to a page. Neither is ever changed in place.
 */

const blankColumn = feed => new Array(feed.pageMs / feed.stepMs).fill(null);

export const blankPage = (feed, startMs) => ({
  startMs,
  fetched: [],
  columns: Object.fromEntries(Object.keys(feed.columns).map(name => [name, blankColumn(feed)])),
});

export const pageStartsIn = (feed, { fromMs, toMs }) =>
  stepsIn({ fromMs: floorTo(fromMs, feed.pageMs), toMs }, feed.pageMs);

export const pagesIn = (feed, pages, range) =>
  pageStartsIn(feed, range)
    .map(startMs => pages[startMs])
    .filter(Boolean);

/**
 * The page with the rows written in and `settled` added to what it has fetched; the same page if nothing
 * changes. Within `overtaken`, where a later request has already answered, rows only fill empty slots.
 */
export function upsertPage(feed, page, rows, settled, overtaken) {
  const endMs = page.startMs + feed.pageMs;
  const columns = { ...page.columns };
  let changed = false;
  for (const { timeMs, values } of rows) {
    if (timeMs < page.startMs || timeMs >= endMs) continue;
    const slot = Math.floor((timeMs - page.startMs) / feed.stepMs);
    if (values.estimated === 1 && columns.estimated[slot] === 0) continue;
    const fillOnly = overtaken.length > 0 && spansHold(overtaken, timeMs);
    for (const name in values) {
      const old = columns[name]?.[slot] ?? null;
      if (old === values[name] || (fillOnly && old !== null)) continue;
      if (columns[name] === page.columns[name]) columns[name] = columns[name]?.slice() ?? blankColumn(feed);
      columns[name][slot] = values[name];
      changed = true;
    }
  }
  const within = [Math.max(settled[0], page.startMs), Math.min(settled[1], endMs)];
  if (!changed && subtractSpans([within], page.fetched).length === 0) return page;
  return { startMs: page.startMs, fetched: addSpan(page.fetched, within), columns };
}

/** A slot's values, or null if it is empty. */
function valuesAt(feed, { columns }, slot) {
  const values = {};
  for (const name in columns) if (columns[name][slot] !== null) values[name] = columns[name][slot];
  return Object.keys(values).length > 0 && Object.keys(feed.columns).every(name => name in values)
    ? values
    : null;
}

function derivedColumn(feed, page, derive) {
  return blankColumn(feed).map((_, slot) => {
    const values = valuesAt(feed, page, slot);
    const derived = values && derive(values);
    return Number.isFinite(derived) ? derived : null;
  });
}

/** A series (see utils/series.js) of one column, given by its name or as a function of a slot's values. */
export const seriesOf = (feed, pages, range, column) => ({
  stepMs: feed.stepMs,
  usual: feed.usual,
  pages: pagesIn(feed, pages, range).map(page => ({
    startMs: page.startMs,
    values: typeof column === 'function' ? derivedColumn(feed, page, column) : page.columns[column],
  })),
});

/** The `{timeMs, values}` of each filled slot. For short ranges only. */
export const rowsIn = (feed, pages, range) =>
  stepsIn(range, feed.stepMs).flatMap(timeMs => {
    const page = pages[floorTo(timeMs, feed.pageMs)];
    const values = page && valuesAt(feed, page, (timeMs - page.startMs) / feed.stepMs);
    return values ? { timeMs, values } : [];
  });
