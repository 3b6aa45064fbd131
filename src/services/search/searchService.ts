// SEED
export const createSearchService = (..._: unknown[]) => ({});
