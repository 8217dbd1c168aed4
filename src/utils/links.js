import { formatQuantity, MEGAWATTS } from './units';

const COUNTRIES = {
  FR: 'France',
  NL: 'Netherlands',
  BE: 'Belgium',
  NO: 'Norway',
  DK: 'Denmark',
  IE: 'Ireland',
  'GB-NIR': 'Northern Ireland',
};

/** Flows at one moment map this key to MW, positive for import. An unknown link has no country. */
export const linkKey = ({ countryCode, linkName }) => `${countryCode ?? ''}|${linkName}`;

export const netImportMW = flows => Object.values(flows).reduce((sum, flowMW) => sum + flowMW, 0);

export const linksByMagnitude = flows =>
  Object.entries(flows)
    .map(([key, flowMW]) => {
      const [countryCode, linkName] = key.split('|');
      return { key, country: COUNTRIES[countryCode] ?? null, linkName, flowMW };
    })
    .sort((a, b) => Math.abs(b.flowMW) - Math.abs(a.flowMW) || (a.key < b.key ? -1 : 1));

export function flowDirection(flowMW) {
  if (flowMW === 0) return { name: 'No flow', icon: 'minus' };
  return flowMW > 0
    ? { name: 'Import', icon: 'arrow-bottom-left' }
    : { name: 'Export', icon: 'arrow-top-right' };
}

export function describeFlow(flowMW) {
  const { name } = flowDirection(flowMW);
  return flowMW === 0 ? name : `${name} ${formatQuantity(Math.abs(flowMW), MEGAWATTS)}`;
}
