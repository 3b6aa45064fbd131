import Constants from 'expo-constants';
import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';

import { createExpoCipher } from '../shared/expoCipher';
import { configuredCloud } from '../shared/lazyCloud';
import type { SyncPlatform } from '../SyncPlatform';

export function createPhoneSyncPlatform(): SyncPlatform {
  // Readable while the phone is locked, since a sync may still be running then.
  const keychain = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
  return {
    cloud: configuredCloud(),
    createCipher: createExpoCipher,
    secrets: {
      get: (name) => getItemAsync(name, keychain),
      set: (name, value) => setItemAsync(name, value, keychain),
      delete: (name) => deleteItemAsync(name, keychain),
    },
    deviceName: Constants.deviceName ?? 'Phone',
  };
}
