import { formatNumber } from '../formatNumber';
import { NOMINAL_MILLIHZ, NORMAL_MILLIHZ } from '../frequency';
import { ceilTo, floorTo } from '../time';

// An axis is `{domain: [low, high], ticks: [{value, label, reference?}]}` in stored numbers.

/** Round ticks around `[low, high]`. A flat series still gets a domain with some height. */
export function roundAxis(low, high, unit) {
  const roughStep = Math.max((high - low) / 5, unit.per);
  const magnitude = 10 ** Math.floor(Math.log10(roughStep));
  const step = [1, 2, 5, 10].map(factor => factor * magnitude).find(size => size >= roughStep);
  const bottom = floorTo(low, step);
  const top = Math.max(ceilTo(high, step), bottom + step);
  const ticks = [];
  for (let value = bottom; value <= top; value += step)
    ticks.push({ value, label: formatNumber(value / unit.per) });
  return { domain: [bottom, top], ticks };
}

const REFERENCES = [NORMAL_MILLIHZ[0], NOMINAL_MILLIHZ, NORMAL_MILLIHZ[1]];
const OUTER_STEP_MILLIHZ = 500;

/** Always holds the Normal band, and widens to the data. */
export function frequencyAxis(lowMilliHz = NOMINAL_MILLIHZ, highMilliHz = NOMINAL_MILLIHZ) {
  const domain = [Math.min(lowMilliHz, NORMAL_MILLIHZ[0]), Math.max(highMilliHz, NORMAL_MILLIHZ[1])];
  const values = new Set(REFERENCES);
  for (let value = ceilTo(domain[0], OUTER_STEP_MILLIHZ); value <= domain[1]; value += OUTER_STEP_MILLIHZ) {
    values.add(value);
  }
  const ticks = [...values].map(value => ({
    value,
    label: formatNumber(value / 1000, 1),
    reference: REFERENCES.includes(value),
  }));
  return { domain, ticks };
}

/**
 * Gives each tick a `labelY`. Reference labels always show, moved apart from the middle one when a
 * deep excursion squeezes them; any other tick is dropped where its label would collide.
 */
export function placeValueTicks(ticks, yScale, labelHeightPx) {
  const references = ticks.filter(tick => tick.reference);
  const middleY = references.length > 0 ? yScale.at(references[references.length >> 1].value) : 0;
  const placed = references.map(tick => {
    const offsetPx = yScale.at(tick.value) - middleY;
    return { ...tick, labelY: middleY + Math.sign(offsetPx) * Math.max(Math.abs(offsetPx), labelHeightPx) };
  });
  for (const tick of ticks) {
    const labelY = yScale.at(tick.value);
    if (!tick.reference && placed.every(other => Math.abs(other.labelY - labelY) >= labelHeightPx)) {
      placed.push({ ...tick, labelY });
    }
  }
  return placed;
}
