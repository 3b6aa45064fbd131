import { createStore } from 'zustand/vanilla';

import type { LockAnswer, LockRequest } from '../../types/locks';

interface OpenRequest {
  request: LockRequest;
  /** Rejects with the reason when the answer will not do, and the request stays open. */
  answer: (answer: LockAnswer) => Promise<void>;
  dismiss: () => void;
}

export type LockDialog = ReturnType<typeof createLockDialog>;

/** Lets the lock put a question to the user from wherever it was called. */
export function createLockDialog() {
  const open = createStore<OpenRequest | null>(() => null);

  /** Gives the accepted answer, or `null` when the user backs out. */
  function ask(request: LockRequest, check?: (answer: LockAnswer) => Promise<void> | void) {
    open.getState()?.dismiss();
    return new Promise<LockAnswer | null>((resolve) => {
      function close(answer: LockAnswer | null) {
        if (open.getState()?.request === request) open.setState(null, true);
        resolve(answer);
      }
      async function answer(given: LockAnswer) {
        await check?.(given);
        close(given);
      }
      open.setState({ request, answer, dismiss: () => close(null) }, true);
    });
  }

  return { open, ask };
}
