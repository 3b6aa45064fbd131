// SEED
export type Widget = object;
