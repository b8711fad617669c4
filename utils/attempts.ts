export const worked = (call: Promise<unknown>): Promise<boolean> =>
  call.then(
    () => true,
    () => false
  );

/** Resolves to whether the call worked, at the first try or the second. */
export const succeeds = (call: () => Promise<void>) => worked(call().catch(call));
