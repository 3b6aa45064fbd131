import type { Unsubscribe } from '../types/work';

/** A value that changes. Any zustand store is one. */
export interface ReadonlyStore<Value> {
  getState: () => Value;
  subscribe: (listener: () => void) => Unsubscribe;
}

type ValuesOf<Stores> = {
  -readonly [Index in keyof Stores]: Stores[Index] extends ReadonlyStore<infer Value>
    ? Value
    : never;
};

/** A value worked out from other stores: on demand, and once for each change of them. */
export function deriveStore<const Stores extends readonly ReadonlyStore<unknown>[], Value>(
  sources: Stores,
  compute: (...inputs: ValuesOf<Stores>) => Value,
): ReadonlyStore<Value> {
  let last: { inputs: ValuesOf<Stores>; value: Value } | undefined;

  function getState(): Value {
    const inputs = sources.map((source) => source.getState()) as ValuesOf<Stores>;
    if (!last?.inputs.every((input, index) => input === inputs[index])) {
      last = { inputs, value: compute(...inputs) };
    }
    return last.value;
  }

  function subscribe(listener: () => void): Unsubscribe {
    let heard = getState();
    const stops = sources.map((source) =>
      source.subscribe(() => {
        if (heard === getState()) return;
        heard = getState();
        listener();
      }),
    );
    return () => stops.forEach((stop) => stop());
  }

  return { getState, subscribe };
}

/** Settles at a store's next change, or when the signal fires. */
export function nextChange(store: ReadonlyStore<unknown>, signal?: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = store.subscribe(settle);
    signal?.addEventListener('abort', settle);

    function settle() {
      unsubscribe();
      signal?.removeEventListener('abort', settle);
      resolve();
    }
  });
}
