import { formatNumber, withUnit } from './formatNumber';

/** Each of `parts` as a percentage of `total` to one decimal, adding up to `tenths` by largest remainder. */
export function apportionPct(parts, total, tenths = 1000) {
  const exact = parts.map(part => (1000 * part) / total);
  const spare = tenths - exact.reduce((sum, share) => sum + Math.floor(share), 0);
  const byRemainder = [...exact.keys()].sort((a, b) => (exact[b] % 1) - (exact[a] % 1));
  return exact.map((share, i) => (Math.floor(share) + Number(byRemainder.indexOf(i) < spare)) / 10);
}

/** Percentages that add up to 100.0, in which some never reads as none, nor most as all. */
export function formatShares(parts) {
  const total = parts.reduce((sum, part) => sum + part, 0);
  return apportionPct(parts, total).map((percent, i) => {
    if (parts[i] > 0 && percent === 0) return '<0.1%';
    return parts[i] < total && percent === 100 ? '>99.9%' : withUnit(formatNumber(percent, 1), '%');
  });
}
