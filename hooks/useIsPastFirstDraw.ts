import { startTransition, useEffect, useState } from 'react';

/**
 * False in a component's first render and true just after, so that what is below the fold need not
 * hold up what is in sight. `atOnce` skips the wait.
 */
export function useIsPastFirstDraw(atOnce = false): boolean {
  // Not useDeferredValue, which skips its first value inside a render that is itself deferred.
  const [isPast, setIsPast] = useState(atOnce);
  useEffect(() => startTransition(() => setIsPast(true)), []);
  return isPast;
}
