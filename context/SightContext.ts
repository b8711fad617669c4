import { createContext } from 'react';

/** Asks whether the user can see this part of the app just now. The answer causes no render. */
export const SightContext = createContext<() => boolean>(() => true);
