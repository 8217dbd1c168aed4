import { bySource, totalMW } from '../utils/mix';
import { HALF_HOUR_MS } from '../utils/time';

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

export const LINKS = {
  INTFR: { countryCode: 'FR', linkName: 'IFA' },
  INTIFA2: { countryCode: 'FR', linkName: 'IFA2' },
  INTELEC: { countryCode: 'FR', linkName: 'ElecLink' },
  INTNED: { countryCode: 'NL', linkName: 'BritNed' },
  INTNEM: { countryCode: 'BE', linkName: 'Nemo Link' },
  INTNSL: { countryCode: 'NO', linkName: 'North Sea Link' },
  INTVKL: { countryCode: 'DK', linkName: 'Viking Link' },
  INTEW: { countryCode: 'IE', linkName: 'East-West' },
  INTGRNL: { countryCode: 'IE', linkName: 'Greenlink' },
  INTIRL: { countryCode: 'GB-NIR', linkName: 'Moyle' },
};

const isLink = point => point.key.startsWith('INT');

function byTime(points) {
  const moments = new Map();
  for (const point of points) {
    if (!moments.has(point.timeMs)) moments.set(point.timeMs, []);
    moments.get(point.timeMs).push(point);
  }
  return [...moments.values()];
}

/** `{timeMs, mix}` of metered generation, which has no solar or small wind, from Elexon's fuel points. */
export function meteredMixes(points, spot) {
  const moments = byTime(points.filter(point => !isLink(point))).map(fuels => {
    const mix = bySource(() => 0);
    // Pumped storage is negative while it pumps, which is demand and not generation.
    for (const { key, value } of fuels) mix[SOURCE_OF[key] ?? 'other'] += Math.max(0, value);
    return {
      timeMs: fuels[0].timeMs,
      mix,
      whole: ESSENTIAL.every(code => fuels.some(fuel => fuel.key === code)),
    };
  });
  // In a dropout every fuel reads zero, and the half hours either side have those zeros averaged in.
  const dropouts = moments.filter(({ mix }) => totalMW(mix) === 0);
  const reachMs = spot ? 0 : HALF_HOUR_MS;
  return moments.filter(
    ({ timeMs, whole }) => whole && dropouts.every(dropout => Math.abs(dropout.timeMs - timeMs) > reachMs),
  );
}

/** `{timeMs, link, flowMW}`. A moment with fewer links than the rest is left out, since its net would be wrong. */
export function linkFlows(points) {
  const moments = byTime(points.filter(isLink));
  const linkCount = moments.reduce((most, links) => Math.max(most, links.length), 0);
  return moments
    .filter(links => links.length === linkCount)
    .flat()
    .map(({ timeMs, key, value }) => ({
      timeMs,
      link: LINKS[key] ?? { countryCode: null, linkName: key },
      flowMW: value,
    }));
}
