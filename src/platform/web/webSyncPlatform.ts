// SEED
import type { SyncPlatform } from '../SyncPlatform';

export const createWebSyncPlatform = (): SyncPlatform => ({});
