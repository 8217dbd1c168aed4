import { AppRegistry } from 'react-native';
import { App } from '../App';
import { createLiveFeed } from '../src/api/liveFeed';
import { GAS_URL } from '../src/api/nationalGas';
import { createLifelikeGrid } from '../src/api/standIn/lifelikeGrid';
import { createStandInFeed } from '../src/api/standIn/standInFeed';

/**
 * Gas may not allow CORS, so it goes through the preview server. A browser sends its own User-Agent,
 * and would need a preflight for Cache-Control.
 */
function browserFetch(url, options) {
  const headers = new Headers(options.headers);
  headers.delete('User-Agent');
  headers.delete('Cache-Control');
  return fetch(url === GAS_URL ? new URL(GAS_URL).pathname : url, { ...options, headers });
}

const initialProps = new URLSearchParams(location.search).has('sample')
  ? { isSample: true, createFeed: ({ now }) => createStandInFeed({ now, grid: createLifelikeGrid() }) }
  : { createFeed: options => createLiveFeed({ ...options, fetch: browserFetch }) };

AppRegistry.registerComponent('preview', () => App);
AppRegistry.runApplication('preview', { rootTag: document.getElementById('root'), initialProps });
