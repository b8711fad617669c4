import { startTransition, useEffect, useState } from 'react';

/**
 * Makes a change of state once nothing else is waiting. React draws it in slices, and drops it for
 * any tap. Returns the function that calls it off.
 */
export function whenIdle(change: () => void): () => void {
  const task = requestIdleCallback(() => startTransition(change));
  return () => cancelIdleCallback(task);
}

/** A value that catches up only in idle time, for what is drawn ahead of need. It starts as null. */
export function useWhenIdle<Value extends string | boolean>(value: Value): Value | null {
  const [lagging, setLagging] = useState<Value | null>(null);
  useEffect(() => whenIdle(() => setLagging(value)), [value]);
  return lagging;
}
