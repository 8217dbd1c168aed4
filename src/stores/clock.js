import { createStore } from 'zustand/vanilla';
import { SECOND_MS } from '../utils/time';

/** One ticking clock for every age and timer. It runs only in the foreground. */
export function createClock(now) {
  const store = createStore(() => ({ nowMs: now(), foreground: false }));
  let timer = null;
  return {
    store,
    now,
    setForeground(foreground) {
      clearInterval(timer);
      if (foreground) timer = setInterval(() => store.setState({ nowMs: now() }), SECOND_MS);
      store.setState({ nowMs: now(), foreground });
    },
  };
}
