import { mapChunks } from '../series';
import { DAY_MS, floorTo, MINUTE_MS } from '../time';

/**
 * The narrowest column of at least a pixel that divides a day into round times. Columns then sit still on the clock
 * as the range rolls, and a folded day serves every later redraw.
 */
export function columnWidthMs(rangeMs, widthPx, stepMs) {
  const slotsPerDay = DAY_MS / stepMs;
  let slots = Math.min(slotsPerDay, Math.max(1, Math.ceil(rangeMs / stepMs / widthPx)));
  const isRound = widthMs => DAY_MS % widthMs === 0 && (widthMs < MINUTE_MS || widthMs % MINUTE_MS === 0);
  while (!isRound(slots * stepMs)) slots++;
  return slots * stepMs;
}

function foldSlots(values, start, end, slotsPerColumn) {
  const lows = [];
  const highs = [];
  let i = start;
  for (let edge = floorTo(start, slotsPerColumn) + slotsPerColumn; i < end; edge += slotsPerColumn) {
    const stop = edge < end ? edge : end;
    while (values[i] === null && i < stop - 1) i++;
    let low = values[i];
    let high = low;
    while (stop > ++i) {
      // An empty slot compares as zero, and `??` then discards it.
      const value = values[i];
      if (low > value) low = value ?? low;
      else if (high < value) high = value ?? high;
    }
    lows.push(low);
    highs.push(high);
  }
  return { lows, highs };
}

/** `{startMs, columnMs, stepMs, lows, highs}`: each column's extremes within the range, null where it has no reading. */
export function foldColumns(series, range, columnMs) {
  const { stepMs } = series;
  const slotsPerColumn = columnMs / stepMs;
  const startMs = floorTo(range.fromMs, columnMs);
  const count = Math.floor((range.toMs - startMs) / columnMs) + 1;
  const lows = new Array(count).fill(null);
  const highs = new Array(count).fill(null);
  const fold = (values, start, end) => foldSlots(values, start, end, slotsPerColumn);
  for (const part of mapChunks(series, range, slotsPerColumn, fold)) {
    const offset = Math.floor((part.startMs + part.start * stepMs - startMs) / columnMs);
    const { lows: partLows, highs: partHighs } = part.result;
    for (let i = 0; i < partLows.length; i++) {
      lows[offset + i] = partLows[i];
      highs[offset + i] = partHighs[i];
    }
  }
  return { startMs, columnMs, stepMs, lows, highs };
}

export const columnIndexAt = ({ startMs, columnMs, lows }, timeMs) =>
  Math.max(0, Math.min(lows.length - 1, Math.floor((timeMs - startMs) / columnMs)));

/** Where a column is drawn: midway between its first and last slot. */
export const columnCentreMs = ({ startMs, columnMs, stepMs }, index) =>
  startMs + index * columnMs + (columnMs - stepMs) / 2;
