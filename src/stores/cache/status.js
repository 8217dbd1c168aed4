import { addSpan, slotSpan, spansHold } from '../../utils/spans';
import { DAY_MS, floorTo } from '../../utils/time';

/** All that the dashboard needs of a feed, so that it starts without reading history. */
export const BLANK_STATUS = {
  /** The newest row, `{timeMs, values}`. */
  latest: null,
  lastSuccessMs: null,
  lastError: null,
  /** The newest row in the pages, and the time up to which they were last asked for. */
  newestSlotMs: null,
  askedToMs: null,
  /** Spans asked for after the newest row. A late source may yet fill them, so they lapse when a newer row comes. */
  tail: [],
};

/** After this long, an empty stretch is a gap and not a late source. */
const LATEST_ARRIVAL_MS = 2 * DAY_MS;

export function newerLatest(latest, row, overtaken, askedAtMs) {
  // A forecast for a time yet to come was taken while the clock ran fast.
  if (row && latest?.values.estimated === 1 && latest.timeMs > askedAtMs && overtaken.length === 0)
    return row;
  if (!row || (latest && row.timeMs < latest.timeMs)) return latest;
  if (!latest || row.timeMs > latest.timeMs) return row;
  const keep =
    spansHold(overtaken, row.timeMs) || (row.values.estimated === 1 && latest.values.estimated === 0);
  return keep ? latest : { timeMs: row.timeMs, values: { ...latest.values, ...row.values } };
}

/** Splits an answered range into the span that is `settled` for good and the status `fields` that hold the rest. */
export function recordAsked(feed, status, { range, newestRow, askedAtMs }) {
  const toMs = Math.min(range.toMs, askedAtMs);
  const [fromMs, endMs] = slotSpan({ fromMs: range.fromMs, toMs }, feed.stepMs);
  const advanced = newestRow !== undefined && newestRow.timeMs > (status.newestSlotMs ?? -Infinity);
  const newestSlotMs = advanced ? newestRow.timeMs : status.newestSlotMs;
  const publishedToMs = Math.min((newestSlotMs ?? 0) + feed.stepMs, askedAtMs - feed.settleMs);
  const settledToMs = floorTo(Math.max(publishedToMs, askedAtMs - LATEST_ARRIVAL_MS), feed.stepMs);
  return {
    settled: [fromMs, Math.min(endMs, settledToMs)],
    fields: {
      newestSlotMs,
      askedToMs: Math.max(toMs, status.askedToMs ?? toMs),
      tail: addSpan(advanced ? [] : status.tail, [Math.max(fromMs, settledToMs), endMs]),
    },
  };
}
