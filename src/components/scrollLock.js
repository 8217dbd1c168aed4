import { createContext } from 'react';

/** `locked => void`, from the Screen around it: stops that screen scrolling. */
export const ScrollLockContext = createContext(null);
