import { createLiveFeed } from '../src/api/liveFeed';
import { seriesOf } from '../src/stores/cache/chunks';
import { unloadedSpans } from '../src/stores/cache/needs';
import { shownChunks } from '../src/stores/cache/partners';
import { FEEDS } from '../src/stores/feeds';
import { openServices } from '../src/stores/services';
import { summarise } from '../src/utils/statistics';
import { SECOND_MS } from '../src/utils/time';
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

/**
 * The stores on the live adapters, opened, accepted and past their first refresh. Pass another's `storage` to restart it.
 * `Date.now()` is the true time, and the phone's clock is `phone.aheadMs` ahead of it.
 */
export async function openStores({
  storage = createMemoryStorage(),
  providers = createFakeProviders(),
  connected = true,
  wrapFeed = gridFeed => gridFeed,
  phone = { aheadMs: 0 },
} = {}) {
  const services = await openServices({
    storage,
    phoneNow: () => Date.now() + phone.aheadMs,
    newId: () => `id-${++ids}`,
    createFeed: options => wrapFeed(createLiveFeed({ ...options, fetch: providers.fetch })),
  });
  const { cache, clock, connection, settings } = services;
  const setConnected = isConnected => connection.setNetwork(isConnected ? 'wifi' : null);
  setConnected(connected);
  clock.setForeground(true);
  if (!settings.store.getState().disclaimerAccepted) settings.change({ disclaimerAccepted: true });
  await pass();

  const shown = (feedId, range) => shownChunks(FEEDS[feedId], cache.store.getState().chunks, range);

  /** As a screen does. Returns `{state, stop}`. */
  function open(feedId, lengthMs) {
    const load = services.createLoad(feedId, nowMs => ({ fromMs: nowMs - lengthMs, toMs: nowMs }));
    return { state: load.store.getState, stop: load.start() };
  }

  return {
    ...services,
    storage,
    providers,
    phone,
    setConnected,
    setForeground: clock.setForeground,
    shown,
    open,
    /** Opens a range, lets it load as far as it will, and leaves. Resolves to the load's last state. */
    async visit(feedId, lengthMs) {
      const { state, stop } = open(feedId, lengthMs);
      await pass();
      while (state().loading) await pass(SECOND_MS);
      stop();
      return state();
    },
    summary: (feedId, column, range) =>
      summarise(seriesOf(FEEDS[feedId], shown(feedId, range), range, column), range),
    unloaded: (feedId, range) => unloadedSpans(FEEDS[feedId], shown(feedId, range), range, Date.now()),
    async restart(options) {
      await pass();
      clock.setForeground(false);
      return openStores({ storage, providers, wrapFeed, phone, ...options });
    },
  };
}
