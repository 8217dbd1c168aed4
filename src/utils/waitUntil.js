/** Resolves once `isMet()`, which is tried again after each change to one of the stores has run its course. */
export async function waitUntil(isMet, stores) {
  while (!isMet()) {
    let unsubscribes;
    await new Promise(changed => (unsubscribes = stores.map(store => store.subscribe(changed))));
    for (const unsubscribe of unsubscribes) unsubscribe();
  }
}
