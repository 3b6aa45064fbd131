import type { Unsubscribe } from '../types/work';

/** A value that changes. Any zustand store is one. */
export interface ReadonlyStore<Value> {
  getState: () => Value;
  subscribe: (listener: () => void) => Unsubscribe;
}

/** A value worked out from other stores: on demand, and once for each change of them. */
export function deriveStore<Inputs extends unknown[], Value>(
  sources: { [Index in keyof Inputs]: ReadonlyStore<Inputs[Index]> },
  compute: (...inputs: Inputs) => Value,
): ReadonlyStore<Value> {
  let last: { inputs: Inputs; value: Value } | undefined;

  function getState(): Value {
    const inputs = sources.map((source) => source.getState()) as Inputs;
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
