import { startTransition, useEffect, useRef, useState } from 'react';

/** Each change restarts the drawing, so history that lands quickly would otherwise show only once it had all landed. */
const MAX_LAG_MS = 500;

/**
 * Draws its children, and each change to them, after whatever surrounds it, in slices that a touch can interrupt.
 * Unlike `useDeferredValue`, one inside another waits for the outer one.
 */
export function Later({ children }) {
  const [shown, setShown] = useState(null);
  const behindSinceMs = useRef(null);
  useEffect(() => {
    behindSinceMs.current = null;
  }, [shown]);
  useEffect(() => {
    behindSinceMs.current ??= Date.now();
    if (Date.now() - behindSinceMs.current > MAX_LAG_MS) setShown(children);
    else startTransition(() => setShown(children));
  }, [children]);
  return shown;
}
