// SEED
export type NamingModel = object;
