import { createStore } from 'zustand/vanilla';

/** Whether requests may be made, and whether they are getting through. */
export function createConnection() {
  const store = createStore(() => ({
    /** The kind of network that the device claims, null for none, and undefined until it says. */
    network: undefined,
    /** The device has no network, or a full refresh got no reply. The next reply ends it. */
    offline: false,
    /** Null while nothing may be requested. It is aborted when whatever is in flight becomes obsolete. */
    signal: null,
  }));
  let allowed = false;
  let controller = null;

  function renew(fields) {
    controller?.abort();
    const { network } = { ...store.getState(), ...fields };
    controller = allowed && network ? new AbortController() : null;
    store.setState({ ...fields, signal: controller?.signal ?? null });
  }

  return {
    store,
    cancelRequests: () => renew(),

    /** Requests are allowed in the foreground, once the disclaimer is accepted. */
    setAllowed(isAllowed) {
      if (isAllowed === allowed) return;
      allowed = isAllowed;
      renew();
    },

    setNetwork(network) {
      if (network !== store.getState().network)
        renew({ network, ...(network === null && { offline: true }) });
    },

    setOffline(offline) {
      if (offline !== store.getState().offline) store.setState({ offline });
    },
  };
}
