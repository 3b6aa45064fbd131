// SEED
export const createCaptureService = (..._: unknown[]) => ({});
