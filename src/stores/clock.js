import { createStore } from 'zustand/vanilla';
import { createClockCheck } from '../utils/clockCheck';
import { SECOND_MS } from '../utils/time';

/** The providers' time: the phone's, plus a correction that is never stored. It ticks only in the foreground. */
export function createClock(phoneNow) {
  const store = createStore(() => ({ nowMs: phoneNow(), correctionMs: 0, foreground: false }));
  const now = () => phoneNow() + store.getState().correctionMs;
  const check = createClockCheck();
  let timer = null;
  return {
    store,
    now,

    /** `sent` is the range in which the provider sent a good reply. */
    hear(provider, sent) {
      const moveMs = check(provider, sent, now());
      if (moveMs !== 0)
        store.setState(state => ({ nowMs: now() + moveMs, correctionMs: state.correctionMs + moveMs }));
    },

    setForeground(foreground) {
      clearInterval(timer);
      if (foreground) timer = setInterval(() => store.setState({ nowMs: now() }), SECOND_MS);
      store.setState({ nowMs: now(), foreground });
    },
  };
}
