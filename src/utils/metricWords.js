import { formatSigned, roundTo, withUnit } from './formatNumber';
import { formatDate, formatMoment } from './formatTime';
import { DAY_MS, MINUTE_MS } from './time';
import { formatFigure, PERCENT } from './units';

// A feed's one number in words. Each function takes the feed's row of the table in stores/feeds.js.

/** `{figure, unit, words?}`, as every screen shows the number. */
export function present({ metric }, stored, demandUnit) {
  const unit = metric.unit(stored, demandUnit);
  const words = metric.signWords?.(stored);
  return { figure: formatFigure(words ? Math.abs(stored) : stored, unit), unit: unit.symbol, words };
}

export const toPhrase = ({ figure, unit, words }) =>
  [withUnit(figure, unit), words].filter(Boolean).join(' ');

/**
 * Now minus then, taken from the figures as shown so that the row adds up. Where words stand in for a sign, it is in
 * the words of "now". A stale "now" gets no verdict.
 */
export function changeBetween({ metric }, then, now, { demandUnit, stale }) {
  if (!then || !now) return null;
  const unit = metric.unit(Math.max(Math.abs(then.stored), Math.abs(now.stored)), demandUnit);
  const shown = ({ stored }) => roundTo(stored / unit.per, unit.decimals);
  const direction = metric.signWords && now.stored < 0 ? -1 : 1;
  const delta = roundTo(direction * (shown(now) - shown(then)), unit.decimals);
  const sign = Math.sign(delta);
  const amount = withUnit(formatSigned(delta, unit.decimals), unit === PERCENT ? 'points' : unit.symbol);
  const verdict = sign === metric.better ? 'better' : 'worse';
  return {
    sign,
    text: metric.signWords && sign ? `${amount} ${metric.signWords(direction)}` : amount,
    verdict: metric.better && sign && !stale ? verdict : null,
  };
}

/** As exact as the feed's slots: a date, a minute or a second. */
export const formatAsOf = ({ stepMs }, timeMs, nowMs) =>
  `as of ${stepMs === DAY_MS ? formatDate(timeMs) : formatMoment(timeMs, nowMs, { seconds: stepMs < MINUTE_MS })}`;
