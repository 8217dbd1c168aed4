import { formatSigned, roundTo, withUnit } from './formatNumber';
import { formatDate, formatMoment } from './formatTime';
import { isoInstant } from './isoTime';
import { netImportMW } from './links';
import { bySource, lowCarbonPct } from './mix';
import {
  DEMAND_UNITS,
  GIGAWATT_HOURS,
  GRAMS_PER_KWH,
  HERTZ,
  MEGAWATTS,
  PERCENT,
  POUNDS_PER_MWH,
} from './units';

/**
 * Conditions are the grid at a moment, as a snapshot keeps it: a number or null under each `field`
 * below, `mix` (source → MW, or null), `asOf` (field → ISO time) and `estimated` (a list of fields).
 * `per` turns a field into the stored number that `unit` expects; `better` is the sign of a good change.
 */
export const METRICS = [
  { field: 'demandGW', feedId: 'demand', name: 'Demand', per: 1000, read: row => row.mw },
  {
    field: 'frequencyHz',
    feedId: 'frequency',
    name: 'Frequency',
    per: 1000,
    unit: HERTZ,
    read: row => row.milliHz,
  },
  {
    field: 'carbonG',
    feedId: 'carbon',
    name: 'Carbon intensity',
    per: 1,
    unit: GRAMS_PER_KWH,
    better: -1,
    read: row => row.grams,
  },
  {
    field: 'lowCarbonPct',
    feedId: 'generation',
    name: 'Low-carbon share',
    per: 1,
    unit: PERCENT,
    better: 1,
    read: lowCarbonPct,
  },
  {
    field: 'netImportMW',
    feedId: 'interconnectors',
    name: 'Net import',
    per: 1,
    unit: MEGAWATTS,
    read: netImportMW,
  },
  {
    field: 'priceGBP',
    feedId: 'price',
    name: 'Wholesale price',
    per: 100,
    unit: POUNDS_PER_MWH,
    better: -1,
    read: row => row.pence,
  },
  { field: 'gasGWh', feedId: 'gas', name: 'Gas storage', per: 1, unit: GIGAWATT_HOURS, read: row => row.gwh },
];

/** `rowOf(feedId)` gives that feed's `{timeMs, values}` or null. */
export function toConditions(rowOf) {
  const mixRow = rowOf('generation');
  const conditions = { mix: mixRow && bySource(id => mixRow.values[id]), asOf: {}, estimated: [] };
  for (const { field, feedId, per, read } of METRICS) {
    const row = rowOf(feedId);
    conditions[field] = row && read(row.values) / per;
    if (row) conditions.asOf[field] = isoInstant(row.timeMs);
    if (row?.values.estimated) conditions.estimated.push(field);
  }
  return conditions;
}

/** One metric as `{stored, unit, timeMs, estimated}`, or null. */
export function readMetric(conditions, { field, per, unit }, demandUnit) {
  if (conditions[field] === null) return null;
  return {
    stored: conditions[field] * per,
    unit: unit ?? DEMAND_UNITS[demandUnit],
    timeMs: Date.parse(conditions.asOf[field]),
    estimated: conditions.estimated.includes(field),
  };
}

/** Now minus then, taken from the figures as shown so that the row adds up. */
export function changeBetween(metric, then, now) {
  if (!then || !now) return null;
  const { per, decimals, symbol } = now.unit;
  const delta = roundTo(roundTo(now.stored / per, decimals) - roundTo(then.stored / per, decimals), decimals);
  const sign = Math.sign(delta);
  const verdict = sign === metric.better ? 'better' : 'worse';
  return {
    sign,
    text: withUnit(formatSigned(delta, decimals), now.unit === PERCENT ? 'points' : symbol),
    verdict: metric.better && sign ? verdict : null,
  };
}

export const formatAsOf = (feedId, timeMs, nowMs) =>
  `as of ${feedId === 'gas' ? formatDate(timeMs) : formatMoment(timeMs, nowMs)}`;
