import { FEED_IDS } from '../src/stores/feeds';
import { ROUTES } from './providerReplies';

/** The visible tiles, with some moved to the top and some hidden. */
export const tilesWith = (first, hidden) => [
  ...first,
  ...FEED_IDS.filter(id => ![...first, ...hidden].includes(id)),
];

/** The routes that a refresh of every feed calls, once each: all but half-hourly fuels, which are history. */
export const REFRESH_ROUTES = Object.keys(ROUTES).filter(route => route !== 'fuels');
