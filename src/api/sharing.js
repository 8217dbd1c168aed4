/** Returns `(key, start) => promise`, which joins the request in flight under that key, or else starts one. */
export function createSharing() {
  const inFlight = new Map();
  return (key, start) => {
    if (!inFlight.has(key)) {
      const request = start().finally(() => inFlight.delete(key));
      inFlight.set(key, request);
    }
    return inFlight.get(key);
  };
}
