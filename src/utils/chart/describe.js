import { formatMoment } from '../formatTime';
import { formatFigure, formatQuantity } from '../units';

// A range chart in words. `measure` is described in components/charts/RangeChart.jsx.

/** The mark to put after readings if any is an estimate. */
export const estimateMark = ({ isEstimated }, readings) =>
  readings.some(({ timeMs }) => isEstimated?.(timeMs)) ? ' · estimated' : '';

export const describeTime = (measure, timeMs, todayMs) =>
  formatMoment(timeMs, todayMs, measure) + estimateMark(measure, [{ timeMs }]);

export const describeReading = ({ unit, bandName }, value) =>
  [formatQuantity(value, unit), bandName?.(value)].filter(Boolean).join(' ');

export const describeExtreme = (measure, { value, timeMs }, todayMs) =>
  `${formatFigure(value, measure.unit)} · ${describeTime(measure, timeMs, todayMs)}`;

/** `when` is such as "over the last 7 days", and `emptyText` stands in where there is no summary. */
export function describeRange(measure, when, { summary, emptyText }, todayMs) {
  const opening = `${measure.name} ${when}`;
  if (!summary) return `${opening}: ${emptyText}`;
  const extreme = ({ value, timeMs }) =>
    `${describeReading(measure, value)} at ${describeTime(measure, timeMs, todayMs)}`;
  const mean = formatQuantity(summary.mean, measure.unit);
  return `${opening}: lowest ${extreme(summary.min)}, highest ${extreme(summary.max)}, mean ${mean}.`;
}
