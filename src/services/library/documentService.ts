// SEED
export const createDocumentService = (..._: unknown[]) => ({});
