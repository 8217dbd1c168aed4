import { createStore } from 'zustand/vanilla';
import { SECOND_MS } from '../utils/time';

/** One passing message at a time: `{message, action?: {label, onPress}}`. */
export function createToast() {
  const store = createStore(() => ({ toast: null }));
  let timer = null;

  function dismiss() {
    clearTimeout(timer);
    store.setState({ toast: null });
  }

  return {
    store,
    dismiss,
    show(message, action) {
      clearTimeout(timer);
      timer = setTimeout(dismiss, (action ? 10 : 4) * SECOND_MS);
      store.setState({ toast: { message, action } });
    },
  };
}

export const storageFailure = what => `${what}. This phone’s storage is full or not responding.`;
