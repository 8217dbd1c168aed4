export const NO_VALUE = '–';

/** Halves round away from zero; `toPrecision` removes the float error that would round 1.005 down. */
export function roundTo(value, decimals) {
  const scaled = Math.round(Number((Math.abs(value) * 10 ** decimals).toPrecision(14)));
  return (value < 0 && scaled > 0 ? -scaled : scaled) / 10 ** decimals;
}

export function formatNumber(value, decimals = 0) {
  if (!Number.isFinite(value)) return NO_VALUE;
  const rounded = roundTo(value, decimals);
  const [whole, fraction] = Math.abs(rounded).toFixed(decimals).split('.');
  return `${rounded < 0 ? '−' : ''}${whole.replace(/\B(?=(\d{3})+$)/g, ',')}${fraction ? `.${fraction}` : ''}`;
}

export const formatSigned = (value, decimals = 0) =>
  `${roundTo(value, decimals) > 0 ? '+' : ''}${formatNumber(value, decimals)}`;

export const withUnit = (text, unit) => (unit === '%' ? `${text}%` : `${text} ${unit}`);
