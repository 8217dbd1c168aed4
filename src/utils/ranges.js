import { DAY_MS } from './time';

export const RANGES = [
  { id: '24h', label: '24 h', name: '24 hours', lengthMs: DAY_MS },
  { id: '7d', label: '7 d', name: '7 days', lengthMs: 7 * DAY_MS },
  { id: '30d', label: '30 d', name: '30 days', lengthMs: 30 * DAY_MS },
];

export const rangeById = periodId => RANGES.find(({ id }) => id === periodId);
