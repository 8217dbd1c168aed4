import { formatDuration } from './formatTime';
import { FREQUENCY_STEP_MS, frequencyStatus, NOMINAL_MILLIHZ } from './frequency';
import { summarise } from './statistics';
import { MINUTE_MS, SECOND_MS } from './time';

/**
 * An excursion is the readings outside Normal on one side, each at most five minutes after the last:
 * `{side, firstMs, lastMs, extreme: {value, timeMs}, outsideSeconds, abnormalSeconds}`. `side` is 'low' or 'high'.
 */

export const JOIN_MS = 5 * MINUTE_MS;
const READING_SECONDS = FREQUENCY_STEP_MS / SECOND_MS;

/** Where an excursion is, by its side. */
export const SIDE_WORDS = { low: 'below 49.8', high: 'above 50.2' };

export const sideOf = milliHz => (milliHz < NOMINAL_MILLIHZ ? 'low' : 'high');

const depthOf = ({ value }) => Math.abs(value - NOMINAL_MILLIHZ);

/** Orders readings by distance from 50 Hz, the earlier on a tie. */
const worstFirst = (a, b) => depthOf(b) - depthOf(a) || a.timeMs - b.timeMs;

export const furthest = (a, b) => (worstFirst(a, b) > 0 ? b : a);

export const worstStatus = excursion => frequencyStatus(excursion.extreme.value);

function excursionsOfChunk({ startMs, values, slots }) {
  const found = [];
  const open = { low: null, high: null };
  for (const slot of slots) {
    const value = values[slot];
    const timeMs = startMs + slot * FREQUENCY_STEP_MS;
    const side = sideOf(value);
    let excursion = open[side];
    if (excursion === null || timeMs - excursion.lastMs > JOIN_MS) {
      const extreme = { value, timeMs };
      excursion = { side, firstMs: timeMs, lastMs: timeMs, extreme, outsideSeconds: 0, abnormalSeconds: 0 };
      open[side] = excursion;
      found.push(excursion);
    } else if (side === 'low' ? value < excursion.extreme.value : value > excursion.extreme.value) {
      excursion.extreme = { value, timeMs };
    }
    excursion.lastMs = timeMs;
    excursion.outsideSeconds += READING_SECONDS;
    if (frequencyStatus(value) === 'abnormal') excursion.abnormalSeconds += READING_SECONDS;
  }
  return found;
}

const joined = (earlier, later) => ({
  ...earlier,
  lastMs: later.lastMs,
  extreme: furthest(earlier.extreme, later.extreme),
  outsideSeconds: earlier.outsideSeconds + later.outsideSeconds,
  abnormalSeconds: earlier.abnormalSeconds + later.abnormalSeconds,
});

const bySlots = new WeakMap();

/** In order of their start, from the summary (statistics.js) of a series whose `usual` band is Normal. */
export function findExcursions(summary) {
  const all = [];
  const lastIndex = { low: -1, high: -1 };
  for (const chunk of summary?.unusual ?? []) {
    if (!bySlots.has(chunk.slots)) bySlots.set(chunk.slots, excursionsOfChunk(chunk));
    for (const excursion of bySlots.get(chunk.slots)) {
      const index = lastIndex[excursion.side];
      if (index >= 0 && excursion.firstMs - all[index].lastMs <= JOIN_MS)
        all[index] = joined(all[index], excursion);
      else lastIndex[excursion.side] = all.push(excursion) - 1;
    }
  }
  return all;
}

const ORDERS = {
  worst: (a, b) => worstFirst(a.extreme, b.extreme),
  latest: (a, b) => b.lastMs - a.lastMs,
};

/** `order` is 'worst' or 'latest'. */
export const sortExcursions = (excursions, order) => [...excursions].sort(ORDERS[order]);

/** Seconds in each band, as its readings × 15 s. */
export function secondsByBand(readingCount, excursions) {
  const seconds = { normal: readingCount * READING_SECONDS, low: 0, high: 0, abnormal: 0 };
  for (const { side, outsideSeconds, abnormalSeconds } of excursions) {
    seconds.normal -= outsideSeconds;
    seconds[side] += outsideSeconds - abnormalSeconds;
    seconds.abnormal += abnormalSeconds;
  }
  return seconds;
}

/** Whether the range has a reading for every slot from `fromMs` to `toMs`. */
const isUnbroken = ({ series, range }, fromMs, toMs) =>
  fromMs >= range.fromMs &&
  summarise(series, { fromMs, toMs })?.count === (toMs - fromMs) / FREQUENCY_STEP_MS + 1;

/** Whether the range shows the reading before the excursion, and so when it began. */
export const isStartSeen = ({ firstMs }, readings) =>
  isUnbroken(readings, firstMs - FREQUENCY_STEP_MS, firstMs);

/**
 * How far its length is known, from the `{series, range}` that it was found in: 'ongoing' while it holds the newest
 * reading, 'atLeast' where a reading within or just beside it is missing, else 'exact'.
 * `freshNewestMs` is the newest reading's time, or null if that is stale.
 */
export function lengthKind({ firstMs, lastMs }, readings, freshNewestMs) {
  if (lastMs === freshNewestMs) return 'ongoing';
  return isUnbroken(readings, firstMs - FREQUENCY_STEP_MS, lastMs + FREQUENCY_STEP_MS) ? 'exact' : 'atLeast';
}

export const describeLength = (seconds, kind) =>
  `${kind === 'atLeast' ? 'at least ' : ''}${formatDuration(seconds)}`;
