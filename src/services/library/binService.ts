// SEED
export const createBinService = (..._: unknown[]) => ({});
