import { roundTo } from './formatNumber';
import { apportionPct } from './shares';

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

const LOW_CARBON = SOURCES.filter(source => source.lowCarbon);

export const lowCarbonPct = mix => (100 * sumMW(mix, LOW_CARBON)) / totalMW(mix);

function apportion(mix, sources, tenths) {
  const outputsMW = sources.map(({ id }) => mix[id]);
  return apportionPct(outputsMW, totalMW(mix), tenths).map((percent, i) => [sources[i].id, percent]);
}

/** Each source's percentage to one decimal, adding up to 100.0 and, for the low-carbon ones, to that share as shown. */
export function sharesPct(mix) {
  const lowCarbonTenths = Math.round(10 * roundTo(lowCarbonPct(mix), 1));
  const others = SOURCES.filter(source => !source.lowCarbon);
  return Object.fromEntries([
    ...apportion(mix, LOW_CARBON, lowCarbonTenths),
    ...apportion(mix, others, 1000 - lowCarbonTenths),
  ]);
}

export const renewablesBeatGas = mix => mix.wind + mix.solar > mix.gas;

/** How wind and solar together stand against gas, and against every other source. */
export function describeLead(mix) {
  if (!renewablesBeatGas(mix)) return 'Wind and solar together do not exceed gas.';
  const rival = SOURCES.find(({ id }) => id !== 'wind' && id !== 'solar' && mix[id] >= mix.wind + mix.solar);
  return rival
    ? `Wind and solar together exceed gas, though not ${rival.name.toLowerCase()}.`
    : 'Wind and solar lead: together they exceed every other source.';
}
