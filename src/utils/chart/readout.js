import { formatClock, formatMoment } from '../formatTime';
import { spansHold } from '../spans';
import { summarise } from '../statistics';
import { MINUTE_MS } from '../time';
import { formatFigure, formatQuantity } from '../units';
import { columnIndexAt } from './columns';
import { describeReading, describeTime } from './describe';

const SNAP_PX = 12;

/**
 * The peak, `{value, timeMs}`, that a touch means, or null. One under the fingertip wins; failing that, the nearest
 * across the chart, however far above or below the finger.
 */
export function snapToPeak(peaks, { x, y }, { xPx, yPx }) {
  const across = peak => Math.abs(x.at(peak.timeMs) - xPx);
  const away = peak => Math.hypot(across(peak), y.at(peak.value) - yPx);
  const near = peaks.filter(peak => across(peak) <= SNAP_PX);
  const under = near.filter(peak => away(peak) <= SNAP_PX);
  const distance = under.length > 0 ? away : across;
  return near.reduce((best, peak) => (best && distance(best) <= distance(peak) ? best : peak), null);
}

/** A readout is `{timeMs, readings, figures, time}`: where its cursor goes, what it rings, and its two lines. */
export const readPeak = (measure, peak, todayMs) => ({
  timeMs: peak.timeMs,
  readings: [peak],
  figures: describeReading(measure, peak.value),
  time: describeTime(measure, peak.timeMs, todayMs),
});

/** The readout for the column at `timeMs`. Past the newest reading, which every source trails, it is that reading's. */
export function readColumn({ measure, series, range, columns, unloaded, todayMs }, timeMs) {
  const { startMs, columnMs, lows } = columns;
  const spanOf = index => ({
    fromMs: Math.max(range.fromMs, startMs + index * columnMs),
    toMs: Math.min(range.toMs, startMs + (index + 1) * columnMs - 1),
  });
  const touched = columnIndexAt(columns, timeMs);
  const newest = lows.findLastIndex(low => low !== null);
  const isUnloaded = Object.values(spanOf(touched)).some(edgeMs => spansHold(unloaded, edgeMs));
  const { fromMs, toMs } = spanOf(newest >= 0 && touched > newest && !isUnloaded ? newest : touched);

  const summary = summarise(series, { fromMs, toMs });
  if (summary?.count === 1) return readPeak(measure, summary.min, todayMs);
  const endMs = Math.min(toMs + 1, range.toMs);
  const precision = { seconds: endMs - fromMs < MINUTE_MS };
  const span = `${formatMoment(fromMs, todayMs, precision)}–${formatClock(endMs, precision)}`;
  const place = { timeMs: fromMs, readings: summary ? [summary.min, summary.max] : [] };
  if (!summary) return { ...place, figures: isUnloaded ? 'Not loaded' : 'No readings', time: span };
  const bands = [...new Set(place.readings.map(({ value }) => measure.bandName?.(value)))].join(' to ');
  return {
    ...place,
    figures: `${formatFigure(summary.min.value, measure.unit)} to ${formatQuantity(summary.max.value, measure.unit)}`,
    time: bands ? `${span} · ${bands}` : span,
  };
}
