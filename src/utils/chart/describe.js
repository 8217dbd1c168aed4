import { formatClock, formatMoment } from '../formatTime';
import { summarise } from '../statistics';
import { formatFigure, formatQuantity } from '../units';

// A range chart in words. `measure` is described in components/charts/RangeChart.jsx.

const when = ({ seconds }, timeMs, todayMs) => formatMoment(timeMs, todayMs, { seconds });

const reading = ({ unit, bandName }, value) =>
  [formatQuantity(value, unit), bandName?.(value)].filter(Boolean).join(' ');

export const describeExtreme = (measure, { value, timeMs }, todayMs) =>
  `${formatFigure(value, measure.unit)} · ${when(measure, timeMs, todayMs)}`;

export function describeRange(measure, period, summary, todayMs) {
  const opening = `${measure.name} over the last ${period.name}`;
  if (!summary) return `${opening}: no readings.`;
  const extreme = ({ value, timeMs }) => `${reading(measure, value)} at ${when(measure, timeMs, todayMs)}`;
  const mean = formatQuantity(summary.mean, measure.unit);
  return `${opening}: lowest ${extreme(summary.min)}, highest ${extreme(summary.max)}, mean ${mean}.`;
}

/** The readout's lines: the column's time, then its reading or its high and low. */
export function describeColumn(measure, series, range, { startMs, columnMs }, index, todayMs) {
  const fromMs = Math.max(range.fromMs, startMs + index * columnMs);
  const endMs = startMs + (index + 1) * columnMs;
  const summary = summarise(series, { fromMs, toMs: Math.min(range.toMs, endMs - 1) });
  if (summary?.count === 1)
    return [when(measure, summary.min.timeMs, todayMs), reading(measure, summary.min.value)];
  const span = `${formatMoment(fromMs, todayMs)}–${formatClock(endMs)}`;
  if (!summary) return [span, 'No readings'];
  return [span, `High ${reading(measure, summary.max.value)}`, `Low ${reading(measure, summary.min.value)}`];
}
