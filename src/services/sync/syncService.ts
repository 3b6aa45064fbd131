// SEED
export const createSyncService = (..._: unknown[]) => ({});
