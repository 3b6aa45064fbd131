import { createStore } from 'zustand/vanilla';

import { useServices } from './useServices';
import { useStoreValue } from './useStoreValue';

const NEVER_READY = createStore(() => false);

/** What restarts the app into a newer version, or null while there is none. */
export function useAppUpdate() {
  const { updates } = useServices();
  const isReady = useStoreValue(updates?.ready ?? NEVER_READY);
  return updates && isReady ? updates.apply : null;
}
