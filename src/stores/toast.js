import { createStore } from 'zustand/vanilla';
import { SECOND_MS } from '../utils/time';

const SHOWN_MS = 4 * SECOND_MS;

/** One passing message at a time. */
export function createToast() {
  const store = createStore(() => ({ message: null }));
  let timer = null;

  function dismiss() {
    clearTimeout(timer);
    store.setState({ message: null });
  }

  return {
    store,
    dismiss,
    show(message) {
      clearTimeout(timer);
      timer = setTimeout(dismiss, SHOWN_MS);
      store.setState({ message });
    },
  };
}

export const storageFailure = what => `${what}. This phone’s storage is full or not responding.`;
