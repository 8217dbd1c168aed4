import { createCache } from './cache/cache';
import { createClock } from './clock';
import { FEED_IDS } from './feeds';
import { createHistory } from './history';
import { createRefresh } from './refresh';
import { refreshIfDue } from './schedule';
import { createSettings } from './settings';
import { createSnapshots } from './snapshots';
import { createToast, storageFailure } from './toast';

/** Every store, wired together and loaded. Nothing here needs React or a device. */
export async function openServices({ storage, createFeed, newId, now = () => Date.now() }) {
  const gridFeed = createFeed({ now, openNote: name => cache.openNote(name) });
  const cache = createCache({ storage, gridFeed, now });
  const clock = createClock(now);
  const toast = createToast();
  const refresh = createRefresh({ cache, now });
  const history = createHistory({ cache });
  const snapshots = createSnapshots({ storage, cache, now, newId });
  const settings = createSettings({
    storage,
    newId,
    onSaveFailed: () => toast.show(storageFailure('Settings not saved')),
  });
  await Promise.all([cache.open(), settings.load(), snapshots.load()]);

  const checkSchedule = () => refreshIfDue({ clock, settings, refresh, cache });
  clock.store.subscribe(checkSchedule);
  settings.store.subscribe(checkSchedule);

  return {
    cache,
    clock,
    history,
    refresh,
    settings,
    snapshots,
    toast,

    setForeground(foreground) {
      if (foreground === clock.store.getState().foreground) return;
      if (!foreground) FEED_IDS.forEach(history.stop);
      refresh.setForeground(foreground);
      clock.setForeground(foreground);
    },

    setConnected(connected) {
      refresh.setConnected(connected);
      checkSchedule();
    },

    /** Runs a refresh that the user asked for, or says why not. */
    async refreshManually(run) {
      const waitSeconds = refresh.claimManual();
      if (waitSeconds > 0) toast.show(`Just refreshed. Try again in ${waitSeconds} s.`);
      else await run();
    },

    clearCache() {
      FEED_IDS.forEach(history.stop);
      refresh.forget();
      return cache.clear();
    },
  };
}
