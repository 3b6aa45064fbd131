// SEED
export const createFolderService = (..._: unknown[]) => ({});
