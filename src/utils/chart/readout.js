import { formatClock, formatMoment } from '../formatTime';
import { NOMINAL_MILLIHZ } from '../frequency';
import { nearest } from '../nearest';
import { spansHold } from '../spans';
import { summarise } from '../statistics';
import { MINUTE_MS } from '../time';
import { formatFigure, formatQuantity } from '../units';
import { columnIndexAt } from './columns';
import { describeReading, describeTime, estimateMark } from './describe';
import { clamp } from './scale';

const SNAP_PX = 12;

/**
 * The peak, `{value, timeMs}`, that a touch means, or null. Of those near it across the chart, it is the one whose
 * stem, from 50 Hz to the peak, is nearest on the screen.
 */
export function snapToPeak(peaks, { x, y }, { xPx, yPx }) {
  const across = peak => Math.abs(x.at(peak.timeMs) - xPx);
  function away(peak) {
    const [topPx, bottomPx] = [NOMINAL_MILLIHZ, peak.value].map(y.at).sort((a, b) => a - b);
    return Math.hypot(across(peak), yPx - clamp(yPx, topPx, bottomPx));
  }
  const inReach = peaks.filter(peak => across(peak) <= SNAP_PX);
  return nearest(inReach, away);
}

/** A readout is `{timeMs, readings, figures, time}`: where its cursor goes, what it rings, and its two lines. */
export const readPeak = (measure, peak, todayMs) => ({
  timeMs: peak.timeMs,
  readings: [peak],
  figures: describeReading(measure, peak.value),
  time: describeTime(measure, peak.timeMs, todayMs),
});

/**
 * The readout for the column at `timeMs`.
 * Every source trails the clock, so the newest column speaks for the time after it, until it would be stale.
 */
export function readColumn({ measure, series, range, columns, unloaded, todayMs }, timeMs) {
  const { startMs, columnMs, lows } = columns;
  const spanOf = index => ({
    fromMs: Math.max(range.fromMs, startMs + index * columnMs),
    toMs: Math.min(range.toMs, startMs + (index + 1) * columnMs - 1),
  });
  const touched = columnIndexAt(columns, timeMs);
  const newest = lows.findLastIndex(low => low !== null);
  const isUnloaded = Object.values(spanOf(touched)).some(edgeMs => spansHold(unloaded, edgeMs));
  const isJustAfter = newest >= 0 && touched > newest && timeMs - spanOf(newest).toMs <= series.freshMs;
  const { fromMs, toMs } = spanOf(isJustAfter && !isUnloaded ? newest : touched);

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
    time: (bands ? `${span} · ${bands}` : span) + estimateMark(measure, place.readings),
  };
}
