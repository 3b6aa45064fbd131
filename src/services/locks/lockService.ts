// SEED
export const createLockService = (..._: unknown[]) => ({});
