// SEED
import type { SyncPlatform } from '../SyncPlatform';

export const createPhoneSyncPlatform = (): SyncPlatform => ({});
