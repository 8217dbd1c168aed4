import { HOUR_MS, isWithin, MINUTE_MS } from '../utils/time';
import { addDays, ukDate, ukDayRange, ukMidnightMs } from '../utils/ukTime';
import { EMBEDDED_MW, embeddedUrl, NESO, parseEmbedded } from './neso';
import { createRateLimit } from './rateLimit';
import { numberIn } from './rows';
import { createSharing } from './sharing';

/** NESO allows two calls a minute of up to 20 days each, so two fixed blocks cover every range. */
const BLOCKS = [
  { name: 'estimates-recent', firstDay: -11, lastDay: 0 },
  { name: 'estimates-older', firstDay: -31, lastDay: -12 },
];

const isEstimate = row =>
  Array.isArray(row) &&
  row.length === 3 &&
  row.every(Number.isFinite) &&
  numberIn(row[1], EMBEDDED_MW) !== null &&
  numberIn(row[2], EMBEDDED_MW) !== null;

/**
 * Returns `(range, force) => Map of half-hour start → {windMW, solarMW}`. A block is reused for an hour,
 * across restarts too: `openNote(name)` resolves to `{value, save}` for something kept with the cache.
 */
export function createEmbeddedEstimates({ http, now, openNote }) {
  const limit = createRateLimit({ calls: 2, periodMs: MINUTE_MS, now });
  const share = createSharing();

  async function download(dates, note) {
    const json = await limit.run(() => http(NESO, embeddedUrl(dates)));
    const rows = parseEmbedded(json, dates).map(({ timeMs, windMW, solarMW }) => [timeMs, windMW, solarMW]);
    note.save({ firstDate: dates.firstDate, fetchedMs: now(), rows });
    return rows;
  }

  async function blockRows({ name, ...dates }, force) {
    const note = await openNote(name);
    const kept = note.value;
    const reusable =
      kept?.firstDate === dates.firstDate &&
      isWithin(HOUR_MS, kept.fetchedMs, now()) &&
      Array.isArray(kept.rows) &&
      kept.rows.every(isEstimate);
    if (reusable && (!force || limit.isFull())) return kept.rows;
    return share(dates.firstDate, () => download(dates, note));
  }

  return async ({ fromMs, toMs }, force) => {
    const today = ukDate(now());
    const blocks = BLOCKS.map(({ name, firstDay, lastDay }) => ({
      name,
      firstDate: addDays(today, firstDay),
      lastDate: addDays(today, lastDay),
    })).filter(
      ({ firstDate, lastDate }) => toMs >= ukMidnightMs(firstDate) && fromMs <= ukDayRange(lastDate).toMs,
    );
    const rows = await Promise.all(blocks.map(block => blockRows(block, force)));
    return new Map(rows.flat().map(([timeMs, windMW, solarMW]) => [timeMs, { windMW, solarMW }]));
  };
}
