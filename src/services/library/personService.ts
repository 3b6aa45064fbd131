// SEED
export const createPersonService = (..._: unknown[]) => ({});
