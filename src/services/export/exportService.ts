// SEED
export const createExportService = (..._: unknown[]) => ({});
