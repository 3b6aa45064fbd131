// SEED
export type SyncPlatform = object;
