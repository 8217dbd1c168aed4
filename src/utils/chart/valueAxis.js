import { formatNumber } from '../formatNumber';
import { frequencyStatus, NOMINAL_MILLIHZ, NORMAL_MILLIHZ } from '../frequency';
import { ceilTo, floorTo, multiplesBetween } from '../time';

// An axis is `{domain: [low, high], ticks: [{value, label, reference?}]}` in stored numbers.

/** Round ticks around `[low, high]`. A flat series still gets a domain with some height. */
export function roundAxis(low, high, unit) {
  const roughStep = Math.max((high - low) / 5, unit.per);
  const magnitude = 10 ** Math.floor(Math.log10(roughStep));
  const step = [1, 2, 5, 10].map(factor => factor * magnitude).find(size => size >= roughStep);
  const bottom = floorTo(low, step);
  const top = Math.max(ceilTo(high, step), bottom + step);
  const ticks = multiplesBetween(bottom, top, step).map(value => ({
    value,
    label: formatNumber(value / unit.per),
  }));
  return { domain: [bottom, top], ticks };
}

const REFERENCES = [NORMAL_MILLIHZ[0], NOMINAL_MILLIHZ, NORMAL_MILLIHZ[1]];
const FINE_STEP_MILLIHZ = 100;
const COARSE_STEP_MILLIHZ = 500;

/** Always holds the Normal band, and widens to the data. */
export const frequencyDomain = (lowMilliHz = NOMINAL_MILLIHZ, highMilliHz = NOMINAL_MILLIHZ) => [
  Math.min(lowMilliHz, NORMAL_MILLIHZ[0]),
  Math.max(highMilliHz, NORMAL_MILLIHZ[1]),
];

/** Ends on a labelled tenth of a hertz. Where labels would collide, the ticks that come first win. */
export function frequencyAxis(lowMilliHz, highMilliHz) {
  const [low, high] = frequencyDomain(lowMilliHz, highMilliHz);
  const domain = [floorTo(low, FINE_STEP_MILLIHZ), ceilTo(high, FINE_STEP_MILLIHZ)];
  const outside = step =>
    multiplesBetween(...domain, step).filter(value => frequencyStatus(value) !== 'normal');
  const fine = domain[1] - domain[0] <= 2 * COARSE_STEP_MILLIHZ ? outside(FINE_STEP_MILLIHZ) : [];
  const ticks = [...new Set([...REFERENCES, ...domain, ...outside(COARSE_STEP_MILLIHZ), ...fine])].map(
    value => ({
      value,
      label: formatNumber(value / 1000, 1),
      reference: REFERENCES.includes(value),
    }),
  );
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
