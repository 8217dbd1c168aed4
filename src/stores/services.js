import { createCache } from './cache/cache';
import { createClock } from './clock';
import { createConnection } from './connection';
import { createLoads } from './load';
import { createManualRefresh } from './manualRefresh';
import { createRefresh } from './refresh';
import { createRequest } from './request';
import { createSchedule } from './schedule';
import { createSettings } from './settings';
import { createSnapshots } from './snapshots';
import { createToast, storageFailure } from './toast';

/** Every store, wired together and loaded. Nothing here needs React or a device. */
export async function openServices({ storage, createFeed, newId, phoneNow = () => Date.now() }) {
  const cache = createCache(storage);
  const clock = createClock(phoneNow);
  const { now } = clock;
  const toast = createToast();
  const connection = createConnection();
  const request = createRequest({ gridFeed: createFeed({ now }), clock, connection });
  const refresh = createRefresh({ cache, connection, request, now });
  const snapshots = createSnapshots({ storage, cache, clock, refresh, newId });
  const settings = createSettings({
    storage,
    newId,
    onSaveFailed: () => toast.show(storageFailure('Settings not saved')),
  });
  await Promise.all([cache.open(), settings.load(), snapshots.load()]);

  const allowRequests = () =>
    connection.setAllowed(clock.store.getState().foreground && settings.store.getState().disclaimerAccepted);
  clock.store.subscribe(allowRequests);
  settings.store.subscribe(allowRequests);
  const schedule = createSchedule({ cache, clock, connection, refresh, settings });

  return {
    cache,
    clock,
    connection,
    refresh,
    schedule,
    settings,
    snapshots,
    toast,
    manual: createManualRefresh({ connection, refresh, schedule, toast, now }),
    createLoad: createLoads({ cache, connection, refresh, request, now }),

    clearCache() {
      schedule.noteCleared();
      const removed = cache.clear();
      connection.cancelRequests();
      return removed;
    },
  };
}
