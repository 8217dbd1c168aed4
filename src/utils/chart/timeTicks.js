import { DAY_MS, HOUR_MS, stepsIn } from '../time';
import { ukClock, ukOffsetMs } from '../ukTime';

const STEPS_MS = [2, 3, 4, 6, 12, 24, 48, 72, 120, 168, 240, 336, 504, 720, 1080].map(
  hours => hours * HOUR_MS,
);

function label(timeMs, stepMs) {
  const clock = ukClock(timeMs);
  if (stepMs >= DAY_MS) return clock.format('D MMM');
  return clock.format(clock.hour() === 0 ? 'ddd' : 'HH:mm');
}

/** `{timeMs, label}` on round UK wall-clock times, never closer than `minGapPx`, even across a clock change. */
export function timeTicks(range, widthPx, minGapPx) {
  const minGapMs = ((range.toMs - range.fromMs) * minGapPx) / widthPx;
  const changesClock = ukOffsetMs(range.fromMs) !== ukOffsetMs(range.toMs);
  const stepMs = STEPS_MS.find(step => step - (changesClock ? HOUR_MS : 0) >= minGapMs);
  if (!stepMs) return [];
  // No step lands on 01:00, the one wall-clock hour that is skipped or repeated.
  return stepsIn({ fromMs: range.fromMs, toMs: range.toMs + HOUR_MS }, stepMs)
    .map(wallMs => wallMs - ukOffsetMs(wallMs - HOUR_MS))
    .filter(timeMs => timeMs >= range.fromMs && timeMs <= range.toMs)
    .map(timeMs => ({ timeMs, label: label(timeMs, stepMs) }));
}
