import { columnCentreMs } from './columns';

/** Paths are in whole tenths of a pixel, because integers turn into text much faster than fractions. */
export const PATH_UNITS_PER_PX = 10;

export const toPathUnits = px => Math.round(px * PATH_UNITS_PER_PX);

/** A stub that a round line cap draws as a dot. */
const dotPath = (x, y) => `M${x} ${y}h1`;

/**
 * `line` runs through each column's low and high and breaks at an empty column.
 * `dots` marks the stretches that are a single point, which a line would not show.
 */
export function linePath(columns, xScale, yScale) {
  const { lows, highs } = columns;
  const count = lows.length;
  const firstX = xScale.at(columnCentreMs(columns, 0)) * PATH_UNITS_PER_PX + 0.5;
  const stepX = xScale.slope * columns.columnMs * PATH_UNITS_PER_PX;
  const slopeY = yScale.slope * PATH_UNITS_PER_PX;
  const offsetY = yScale.offset * PATH_UNITS_PER_PX + 0.5;
  let line = '';
  let dots = '';
  let penY = null;
  for (let i = 0; i < count; i++) {
    const low = lows[i];
    if (low === null) {
      penY = null;
      continue;
    }
    const x = (firstX + i * stepX) | 0;
    const lowY = (offsetY + low * slopeY) | 0;
    const highY = (offsetY + highs[i] * slopeY) | 0;
    const command = penY === null ? 'M' : 'L';
    if (lowY === highY) {
      if (penY === null && (i + 1 === count || lows[i + 1] === null)) dots += dotPath(x, lowY);
      else line += command + x + ' ' + lowY;
      penY = lowY;
    } else if (penY !== null && penY + penY < lowY + highY) {
      // Enter at the end nearer the pen, so that the join adds no false swing.
      line += command + x + ' ' + highY + 'V' + lowY;
      penY = lowY;
    } else {
      line += command + x + ' ' + lowY + 'V' + highY;
      penY = highY;
    }
  }
  return { line, dots };
}

/** A path of dots for each band, at every column's low and high. A value whose band is null has none. */
export function dotsByBand(columns, xScale, yScale, bandOf) {
  const paths = {};
  columns.lows.forEach((low, i) => {
    if (low === null) return;
    for (const value of low === columns.highs[i] ? [low] : [low, columns.highs[i]]) {
      const band = bandOf(value);
      if (band === null) continue;
      const x = toPathUnits(xScale.at(columnCentreMs(columns, i)));
      paths[band] = (paths[band] ?? '') + dotPath(x, toPathUnits(yScale.at(value)));
    }
  });
  return paths;
}
