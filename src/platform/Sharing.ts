// SEED
export type Sharing = object;
