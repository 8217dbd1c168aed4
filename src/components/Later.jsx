import { NavigationContext } from '@react-navigation/native';
import { startTransition, useContext, useEffect, useRef, useState } from 'react';

/** Each change restarts the drawing, so history that lands quickly would otherwise show only once it had all landed. */
const MAX_LAG_MS = 500;
/** A screen that is covered lets the one in view finish first. */
const COVERED_LAG_MS = 1000;

/**
 * Draws its children, and each change to them, after whatever surrounds it, in slices that a touch can interrupt.
 * Unlike `useDeferredValue`, one inside another waits for the outer one.
 */
export function Later({ children }) {
  const [shown, setShown] = useState(null);
  const navigation = useContext(NavigationContext);
  const behindSinceMs = useRef(null);
  useEffect(() => {
    behindSinceMs.current = null;
  }, [shown]);
  useEffect(() => {
    const show = () => startTransition(() => setShown(children));
    if (navigation?.isFocused() === false) {
      const timer = setTimeout(show, COVERED_LAG_MS);
      return () => clearTimeout(timer);
    }
    behindSinceMs.current ??= Date.now();
    if (Date.now() - behindSinceMs.current > MAX_LAG_MS) setShown(children);
    else show();
  }, [children, navigation]);
  return shown;
}
