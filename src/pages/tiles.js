import { carbonBand } from '../utils/carbon';
import { frequencyStatus, STATUS_NAMES } from '../utils/frequency';
import { flowDirection, netImportMW } from '../utils/links';
import { lowCarbonPct } from '../utils/mix';
import {
  DEMAND_UNITS,
  GIGAWATT_HOURS,
  GIGAWATTS,
  GRAMS_PER_KWH,
  HERTZ,
  PERCENT,
  POUNDS_PER_MWH,
} from '../utils/units';

function netFlow(flows) {
  const netMW = netImportMW(flows);
  const { name, icon } = flowDirection(netMW);
  const label = netMW === 0 ? name : `Net ${name.toLowerCase()}`;
  return { stored: Math.abs(netMW), unit: GIGAWATTS, meaning: { label, icon } };
}

/**
 * A tile for each feed, which is also its detail screen's route. `headline(values, demandUnit)` gives
 * `{stored, unit, meaning?}`; a meaning is a `label` with an `icon`, a frequency `status` or a carbon `band`.
 */
export const TILES = {
  demand: {
    title: 'Demand',
    icon: 'home-lightning-bolt-outline',
    headline: ({ mw }, demandUnit) => ({ stored: mw, unit: DEMAND_UNITS[demandUnit] }),
  },
  frequency: {
    title: 'Frequency',
    icon: 'sine-wave',
    headline: ({ milliHz }) => {
      const status = frequencyStatus(milliHz);
      return { stored: milliHz, unit: HERTZ, meaning: { label: STATUS_NAMES[status], status } };
    },
  },
  carbon: {
    title: 'Carbon intensity',
    icon: 'leaf',
    headline: ({ grams }) => {
      const { id, name } = carbonBand(grams);
      return { stored: grams, unit: GRAMS_PER_KWH, meaning: { label: name, band: id } };
    },
  },
  generation: {
    title: 'Generation mix',
    icon: 'wind-turbine',
    headline: mix => ({ stored: lowCarbonPct(mix), unit: PERCENT, meaning: { label: 'Low-carbon' } }),
  },
  interconnectors: { title: 'Interconnectors', icon: 'swap-horizontal', headline: netFlow },
  price: {
    title: 'Wholesale price',
    icon: 'currency-gbp',
    headline: ({ pence }) => ({ stored: pence, unit: POUNDS_PER_MWH }),
  },
  gas: {
    title: 'Gas storage',
    icon: 'storage-tank-outline',
    headline: ({ gwh }) => ({ stored: gwh, unit: GIGAWATT_HOURS }),
  },
};
