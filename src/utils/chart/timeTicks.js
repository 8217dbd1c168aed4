import { DAY_MS, HOUR_MS, isInRange, MINUTE_MS, stepsIn } from '../time';
import { ukClock, ukOffsetMs } from '../ukTime';

const STEPS_MS = [
  ...[5, 10, 15, 30, 60].map(minutes => minutes * MINUTE_MS),
  ...[2, 3, 4, 6, 12, 24, 48, 72, 120, 168, 240, 336, 504, 720, 1080].map(hours => hours * HOUR_MS),
];

function label(timeMs, stepMs) {
  const clock = ukClock(timeMs);
  if (stepMs >= DAY_MS) return clock.format('D MMM');
  return clock.format(stepMs > HOUR_MS && clock.hour() === 0 ? 'ddd' : 'HH:mm');
}

/** `{timeMs, label}` on round UK wall-clock times, never closer than `minGapPx`, even across a clock change. */
export function timeTicks(range, widthPx, minGapPx) {
  const minGapMs = ((range.toMs - range.fromMs) * minGapPx) / widthPx;
  // Steps of up to an hour are as round in UTC, so a clock change cannot bring two closer.
  const slackMs = step =>
    step > HOUR_MS && ukOffsetMs(range.fromMs) !== ukOffsetMs(range.toMs) ? HOUR_MS : 0;
  const stepMs = STEPS_MS.find(step => step - slackMs(step) >= minGapMs);
  if (!stepMs) return [];
  // No longer step lands on 01:00, the one wall-clock hour that is skipped or repeated.
  return stepsIn({ fromMs: range.fromMs, toMs: range.toMs + HOUR_MS }, stepMs)
    .map(wallMs => (stepMs > HOUR_MS ? wallMs - ukOffsetMs(wallMs - HOUR_MS) : wallMs))
    .filter(timeMs => isInRange(range, timeMs))
    .map(timeMs => ({ timeMs, label: label(timeMs, stepMs) }));
}
