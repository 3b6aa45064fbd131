// SEED
export const createFilingService = (..._: unknown[]) => ({});
