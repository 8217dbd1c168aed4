import { bySource } from '../utils/mix';

/** Any other domestic code counts as "other". */
const SOURCE_OF = {
  CCGT: 'gas',
  OCGT: 'gas',
  NPSHYD: 'hydro',
  WIND: 'wind',
  NUCLEAR: 'nuclear',
  BIOMASS: 'biomass',
};
/** Without one of these every share would be wrong. */
const ESSENTIAL = ['CCGT', 'NPSHYD', 'WIND', 'NUCLEAR', 'BIOMASS'];

const isLink = point => point.key.startsWith('INT');

function meteredMix(fuels) {
  if (!ESSENTIAL.every(code => fuels.some(fuel => fuel.key === code))) return null;
  const mix = bySource(() => 0);
  // Pumped storage is negative while it pumps, which is demand and not generation.
  for (const { key, value } of fuels) mix[SOURCE_OF[key] ?? 'other'] += Math.max(0, value);
  return mix;
}

/** Elexon's fuel points as moments, `{timeMs, mix, flows}` (see utils/impossible.js). */
export function fuelMoments(points) {
  const byTime = new Map();
  for (const point of points) {
    if (!byTime.has(point.timeMs)) byTime.set(point.timeMs, []);
    byTime.get(point.timeMs).push(point);
  }
  return [...byTime].map(([timeMs, fuels]) => ({
    timeMs,
    mix: meteredMix(fuels.filter(fuel => !isLink(fuel))),
    flows: Object.fromEntries(fuels.filter(isLink).map(({ key, value }) => [key, value])),
  }));
}
