import Constants from 'expo-constants';
import { createStore, del, get, set } from 'idb-keyval';

import { createExpoCipher } from '../shared/expoCipher';
import { configuredCloud } from '../shared/lazyCloud';
import type { SyncPlatform } from '../SyncPlatform';

export function createWebSyncPlatform(): SyncPlatform {
  const store = createStore('paperkin-secrets', 'secrets');
  return {
    cloud: configuredCloud(),
    createCipher: createExpoCipher,
    secrets: {
      get: async (name) => (await get<string>(name, store)) ?? null,
      set: (name, value) => set(name, value, store),
      delete: (name) => del(name, store),
    },
    // In a browser this is the browser's name, such as "Chrome".
    deviceName: `${Constants.deviceName ?? 'Web'} browser`,
    onOnline(listener) {
      window.addEventListener('online', listener);
      return () => window.removeEventListener('online', listener);
    },
  };
}
