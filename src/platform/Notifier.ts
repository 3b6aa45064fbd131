// SEED
export type Notifier = object;
