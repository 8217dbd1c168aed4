import { DAY_MS, HOUR_MS } from './time';

export const RANGES = [
  { id: '24h', label: '24 h', name: '24 hours', lengthMs: DAY_MS, unitMs: HOUR_MS },
  { id: '7d', label: '7 d', name: '7 days', lengthMs: 7 * DAY_MS, unitMs: DAY_MS },
  { id: '30d', label: '30 d', name: '30 days', lengthMs: 30 * DAY_MS, unitMs: DAY_MS },
];

/** "12 of 30 days", rounded down so that a partial range never reads as whole. */
export const describeLoaded = ({ name, lengthMs, unitMs }, missingMs) =>
  `${Math.max(0, Math.floor((lengthMs - missingMs) / unitMs))} of ${name}`;
