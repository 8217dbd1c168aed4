/**
 * Returns `(key, signal, start) => promise`, which joins the work in flight under that key, or else starts it.
 * Only work under the same signal is joined, so nobody inherits another's cancellation.
 */
export function createSharing() {
  const bySignal = new WeakMap();
  return (key, signal, start) => {
    if (!bySignal.has(signal)) bySignal.set(signal, new Map());
    const inFlight = bySignal.get(signal);
    if (!inFlight.has(key)) {
      const work = start().finally(() => inFlight.delete(key));
      inFlight.set(key, work);
    }
    return inFlight.get(key);
  };
}
