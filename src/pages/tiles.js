import { carbonBand } from '../utils/carbon';
import { frequencyStatus, STATUS_NAMES } from '../utils/frequency';

/**
 * A tile for each feed, which is also its detail screen's route. `words` finish the headline's phrase.
 * `meaning(stored)` is a `label` with a frequency `status` or a carbon `band`. A `live` one is large, and shows its age.
 */
export const TILES = {
  demand: { title: 'Demand', icon: 'home-lightning-bolt-outline' },
  frequency: {
    title: 'Frequency',
    icon: 'sine-wave',
    live: true,
    meaning: milliHz => ({ label: STATUS_NAMES[frequencyStatus(milliHz)], status: frequencyStatus(milliHz) }),
  },
  carbon: {
    title: 'Carbon intensity',
    icon: 'leaf',
    meaning: grams => ({ label: carbonBand(grams).name, band: carbonBand(grams).id }),
  },
  generation: { title: 'Generation mix', icon: 'wind-turbine', words: 'low-carbon' },
  interconnectors: { title: 'Interconnectors', icon: 'swap-horizontal' },
  price: { title: 'Wholesale price', icon: 'currency-gbp' },
  gas: { title: 'Gas storage', icon: 'storage-tank-outline' },
};
