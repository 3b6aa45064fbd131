import { createStore } from 'zustand/vanilla';

import { isCancelled, messageOf } from '../utils/errors';
import type { ReadonlyStore } from '../utils/store';

/** Failures of work that no screen is waiting for. The app shows each one. */
export interface Problems extends ReadonlyStore<{ message: string | null }> {
  watch: (work: Promise<unknown>) => void;
  dismiss: () => void;
}

export function createProblems(): Problems {
  const store = createStore<{ message: string | null }>(() => ({ message: null }));
  return {
    ...store,
    watch(work) {
      work.catch((error: unknown) => {
        if (!isCancelled(error)) store.setState({ message: messageOf(error) });
      });
    },
    dismiss: () => store.setState({ message: null }),
  };
}
