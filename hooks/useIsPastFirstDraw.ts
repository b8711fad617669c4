import { startTransition, useCallback, useState } from 'react';

import { useWhileInFront } from './useWhileInFront';

/**
 * False until just after a component has first been seen, so that what is below the fold need not
 * hold up what is in sight.
 */
export function useIsPastFirstDraw(): boolean {
  // Not useDeferredValue, which skips its first value inside a render that is itself deferred.
  const [isPast, setIsPast] = useState(false);
  useWhileInFront(useCallback(() => void startTransition(() => setIsPast(true)), []));
  return isPast;
}
