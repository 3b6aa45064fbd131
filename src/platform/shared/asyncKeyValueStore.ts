import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import type { KeyValueStore } from '../KeyValueStore';
import { explainWriteFailure } from './writeFailure';

export function createKeyValueStore(): KeyValueStore {
  const storage = createAsyncStorage('paperkin');
  return {
    getMany: (keys) => storage.getMany(keys),
    setMany: (entries) => storage.setMany(entries).catch(explainWriteFailure),
  };
}
