// SEED
export const createIntakeService = (..._: unknown[]) => ({});
