import { formatQuantity, GIGAWATTS, MEGAWATTS } from './units';

const COUNTRIES = {
  FR: 'France',
  NL: 'Netherlands',
  BE: 'Belgium',
  NO: 'Norway',
  DK: 'Denmark',
  IE: 'Ireland',
  'GB-NIR': 'Northern Ireland',
};

/** The known links, by Elexon's code. */
export const LINKS = {
  INTFR: { countryCode: 'FR', linkName: 'IFA', ratingMW: 2000 },
  INTIFA2: { countryCode: 'FR', linkName: 'IFA2', ratingMW: 1000 },
  INTELEC: { countryCode: 'FR', linkName: 'ElecLink', ratingMW: 1000 },
  INTNED: { countryCode: 'NL', linkName: 'BritNed', ratingMW: 1000 },
  INTNEM: { countryCode: 'BE', linkName: 'Nemo Link', ratingMW: 1000 },
  INTNSL: { countryCode: 'NO', linkName: 'North Sea Link', ratingMW: 1400 },
  INTVKL: { countryCode: 'DK', linkName: 'Viking Link', ratingMW: 1400 },
  INTEW: { countryCode: 'IE', linkName: 'East-West', ratingMW: 500 },
  INTGRNL: { countryCode: 'IE', linkName: 'Greenlink', ratingMW: 500 },
  INTIRL: { countryCode: 'GB-NIR', linkName: 'Moyle', ratingMW: 500 },
};

/** Flows at one moment map this key to MW, positive for import. An unknown link has no country. */
export const linkKey = ({ countryCode, linkName }) => `${countryCode ?? ''}|${linkName}`;

export const KNOWN_LINK_KEYS = Object.values(LINKS).map(linkKey);

const absentKeys = flows => KNOWN_LINK_KEYS.filter(key => !(key in flows));

export const netImportMW = flows => Object.values(flows).reduce((sum, flowMW) => sum + flowMW, 0);

/** "9 of 10 links", or null when every known link has a reading. */
export function describeLinkCount(flows) {
  const count = Object.keys(flows).length;
  const absent = absentKeys(flows).length;
  return absent > 0 ? `${count} of ${count + absent} links` : null;
}

/** Largest first. A known link with no reading comes last, with a `flowMW` of null. */
export const linksByMagnitude = flows =>
  Object.keys(flows)
    .sort((a, b) => Math.abs(flows[b]) - Math.abs(flows[a]) || (a < b ? -1 : 1))
    .concat(absentKeys(flows))
    .map(key => {
      const [countryCode, linkName] = key.split('|');
      return { key, country: COUNTRIES[countryCode] ?? null, linkName, flowMW: flows[key] ?? null };
    });

export function flowDirection(flowMW) {
  if (flowMW === null) return { name: 'No reading', icon: 'help' };
  if (flowMW === 0) return { name: 'No flow', icon: 'minus' };
  return flowMW > 0
    ? { name: 'Import', icon: 'arrow-bottom-left' }
    : { name: 'Export', icon: 'arrow-top-right' };
}

export function describeFlow(flowMW) {
  const { name } = flowDirection(flowMW);
  return flowMW ? `${name} ${formatQuantity(Math.abs(flowMW), MEGAWATTS)}` : name;
}

/** A net of zero has power flowing both ways, since a reply with every link at zero is refused. */
export const describeNet = netMW => (netMW === 0 ? 'Balanced, 0 MW' : describeFlow(netMW));

/** A small net would round to "0.0 GW". */
export const netFlowUnit = netMW => (Math.abs(netMW) < 100 ? MEGAWATTS : GIGAWATTS);

export const netFlowWords = netMW =>
  netMW === 0 ? 'net flow' : `net ${flowDirection(netMW).name.toLowerCase()}`;
