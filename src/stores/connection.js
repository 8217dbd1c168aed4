import { createStore } from 'zustand/vanilla';

/** Whether requests may be made, and whether they are getting through. */
export function createConnection() {
  const store = createStore(() => ({
    /** The kind of network that the device claims, null for none, and undefined until it says. */
    network: undefined,
    /** The device has claimed a network, or a reply has overruled it. Until then, only the user can ask. */
    connected: false,
    /** The device has no network, or a full refresh got no reply. The next reply ends it. */
    offline: false,
    /** Null in the background and before the disclaimer. It is aborted when whatever is in flight becomes obsolete. */
    signal: null,
  }));
  let allowed = false;
  let controller = null;

  function renew(fields) {
    controller?.abort();
    controller = allowed ? new AbortController() : null;
    store.setState({ ...fields, signal: controller?.signal ?? null });
  }

  return {
    store,
    cancelRequests: () => renew(),
    /** Whether the app may make a request of its own accord. */
    mayAsk: () => allowed && store.getState().connected,
    noteReply: () => store.setState({ connected: true, offline: false }),
    noteSilence: () => store.setState({ offline: true }),

    setAllowed(isAllowed) {
      if (isAllowed === allowed) return;
      allowed = isAllowed;
      renew();
    },

    setNetwork(network) {
      if (network !== store.getState().network)
        renew({ network, connected: network !== null, ...(network === null && { offline: true }) });
    },
  };
}
