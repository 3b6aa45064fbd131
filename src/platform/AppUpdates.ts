// SEED
export type AppUpdates = object;
