// SEED
export type Intake = object;
