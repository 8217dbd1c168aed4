import { startTransition, useEffect, useState } from 'react';

/**
 * Draws its children, and each change to them, after whatever surrounds it, in slices that a touch can interrupt.
 * Unlike `useDeferredValue`, one inside another waits for the outer one.
 */
export function Later({ children }) {
  const [shown, setShown] = useState(null);
  useEffect(() => startTransition(() => setShown(children)), [children]);
  return shown;
}
