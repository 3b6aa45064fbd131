// SEED
export const createBackupService = (..._: unknown[]) => ({});
