import { useSyncExternalStore } from 'react';

import type { ReadonlyStore } from '../utils/store';

export const useStoreValue = <Value>(store: ReadonlyStore<Value>) =>
  useSyncExternalStore(store.subscribe, store.getState);
