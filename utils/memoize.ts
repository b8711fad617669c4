/** Remembers up to `capacity` results, forgetting the oldest first. */
export function memoize<Key, Value>(compute: (key: Key) => Value, capacity: number) {
  const known = new Map<Key, Value>();
  return (key: Key): Value => {
    const hit = known.get(key);
    if (hit !== undefined) return hit;
    const value = compute(key);
    if (known.size >= capacity) known.delete(known.keys().next().value as Key);
    known.set(key, value);
    return value;
  };
}

/** Puts off work until its result is first wanted. */
export function lazy<Value>(compute: () => Value): () => Value {
  let box: { value: Value } | undefined;
  return () => (box ??= { value: compute() }).value;
}
