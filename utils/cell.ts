export interface Watchable<Value> {
  get(): Value;
  /** Returns the function that unsubscribes. */
  subscribe(listener: () => void): () => void;
}

export interface Cell<Value> extends Watchable<Value> {
  set(value: Value): void;
}

export function createSignal() {
  const listeners = new Set<() => void>();
  return {
    emit: () => [...listeners].forEach((listener) => listener()),
    subscribe(listener: () => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

export function createCell<Value>(value: Value): Cell<Value> {
  const { emit, subscribe } = createSignal();
  return {
    subscribe,
    get: () => value,
    set(next) {
      if (next === value) return;
      value = next;
      emit();
    },
  };
}

/** One function that calls each of several, such as those that end subscriptions. */
export const allOf = (calls: readonly (() => void)[]) => () => calls.forEach((call) => call());

/** A value worked out from others, and again only when one of its inputs is a different object. */
export function derive<Inputs extends unknown[], Value>(
  sources: readonly Pick<Watchable<unknown>, 'subscribe'>[],
  readInputs: () => [...Inputs],
  compute: (...inputs: Inputs) => Value
): Watchable<Value> {
  let last: { inputs: Inputs; value: Value } | undefined;
  return {
    subscribe: (listener) => allOf(sources.map((source) => source.subscribe(listener))),
    get() {
      const inputs = readInputs();
      if (!last || last.inputs.some((input, i) => input !== inputs[i])) {
        last = { inputs, value: compute(...inputs) };
      }
      return last.value;
    },
  };
}
