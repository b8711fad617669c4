import { useDeferredValue } from 'react';

/**
 * False in a component's first render and true just after, so that what is below the fold need not
 * hold up what is in sight. `atOnce` skips the wait.
 */
export const useIsPastFirstDraw = (atOnce = false) => useDeferredValue(true, atOnce);
