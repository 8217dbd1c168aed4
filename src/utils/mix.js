/** A mix maps each source's id to its output in MW. Imports are no part of it. */
export const SOURCES = [
  { id: 'wind', name: 'Wind', lowCarbon: true },
  { id: 'solar', name: 'Solar', lowCarbon: true },
  { id: 'gas', name: 'Gas', lowCarbon: false },
  { id: 'nuclear', name: 'Nuclear', lowCarbon: true },
  { id: 'biomass', name: 'Biomass', lowCarbon: true },
  { id: 'hydro', name: 'Hydro', lowCarbon: true },
  { id: 'other', name: 'Other', lowCarbon: false },
];

const sumMW = (mix, sources) => sources.reduce((sum, { id }) => sum + mix[id], 0);

export const bySource = valueOf => Object.fromEntries(SOURCES.map(({ id }) => [id, valueOf(id)]));

export const totalMW = mix => sumMW(mix, SOURCES);

export const sharePct = (mix, sourceId) => (100 * mix[sourceId]) / totalMW(mix);

const LOW_CARBON = SOURCES.filter(source => source.lowCarbon);

export const lowCarbonPct = mix => (100 * sumMW(mix, LOW_CARBON)) / totalMW(mix);

export const renewablesBeatGas = mix => mix.wind + mix.solar > mix.gas;

export const windAndSolarLead = mix =>
  SOURCES.every(({ id }) => id === 'wind' || id === 'solar' || mix.wind + mix.solar > mix[id]);
