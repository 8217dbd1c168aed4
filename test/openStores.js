import { createLiveFeed } from '../src/api/liveFeed';
import { seriesOf } from '../src/stores/cache/pages';
import { FEEDS } from '../src/stores/feeds';
import { openServices } from '../src/stores/services';
import { summarise } from '../src/utils/statistics';
import { createFakeProviders } from './fakeProviders';
import { createMemoryStorage } from './memoryStorage';

/** A Wednesday, 18:00:30 UK summer time. */
export const TEATIME_MS = Date.parse('2026-10-14T17:00:30Z');

export const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

export const lastMs = lengthMs => ({ fromMs: Date.now() - lengthMs, toMs: Date.now() });

export function withFakeClock() {
  beforeEach(() => jest.useFakeTimers({ now: TEATIME_MS }));
  afterEach(() => jest.clearAllTimers());
}

let ids = 0;

/** The stores on the live adapters, opened, accepted and past their first refresh. Pass another's `storage` to restart it. */
export async function openStores({
  storage = createMemoryStorage(),
  providers = createFakeProviders(),
  connected = true,
} = {}) {
  const services = await openServices({
    storage,
    newId: () => `id-${++ids}`,
    createFeed: options => createLiveFeed({ ...options, fetch: providers.fetch }),
  });
  services.setConnected(connected);
  services.setForeground(true);
  if (!services.settings.store.getState().disclaimerAccepted)
    services.settings.change({ disclaimerAccepted: true });
  await pass();
  const { cache } = services;
  return {
    ...services,
    storage,
    providers,
    summary: (feedId, column, range) =>
      summarise(seriesOf(FEEDS[feedId], cache.pagesOf(feedId), range, column), range),
    async restart(options) {
      await pass();
      services.setForeground(false);
      return openStores({ storage, providers, ...options });
    },
  };
}
