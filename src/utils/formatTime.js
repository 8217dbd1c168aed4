import { HOUR_MS } from './time';
import { ukClock, ukDate, ukOffsetMs } from './ukTime';

/** The hour from 01:00 comes twice when the clocks go back, so it names its zone. */
function zoneIfAmbiguous(timeMs) {
  if (ukOffsetMs(timeMs) > ukOffsetMs(timeMs + HOUR_MS)) return ' BST';
  return ukOffsetMs(timeMs) < ukOffsetMs(timeMs - HOUR_MS) ? ' GMT' : '';
}

export const formatClock = (timeMs, { seconds = false } = {}) =>
  ukClock(timeMs).format(seconds ? 'HH:mm:ss' : 'HH:mm') + zoneIfAmbiguous(timeMs);

export const formatDate = timeMs => ukClock(timeMs).format('D MMM YYYY');

export const formatDateTime = timeMs => `${formatDate(timeMs)}, ${formatClock(timeMs)}`;

/** UK time, with the date unless it is today's and the year unless it is this one. */
export function formatMoment(timeMs, nowMs, options) {
  const time = formatClock(timeMs, options);
  if (ukDate(timeMs) === ukDate(nowMs)) return time;
  const clock = ukClock(timeMs);
  return `${clock.year() === ukClock(nowMs).year() ? clock.format('D MMM') : formatDate(timeMs)}, ${time}`;
}

const UNITS = [
  ['d', 86400],
  ['h', 3600],
  ['min', 60],
  ['s', 1],
];

/** Whole seconds in at most `maxUnits` neighbouring units, rounded down: "2 min 5 s". */
export function formatDuration(seconds, maxUnits = UNITS.length) {
  const largest = UNITS.findIndex(([, size]) => seconds >= size);
  if (largest < 0) return '0 s';
  const parts = [];
  let rest = seconds;
  for (const [unit, size] of UNITS.slice(largest, largest + maxUnits)) {
    if (rest >= size) parts.push(`${Math.floor(rest / size)} ${unit}`);
    rest %= size;
  }
  return parts.join(' ');
}

export const formatAge = seconds => `${formatDuration(seconds, 2)} ago`;
