// SEED
export type Authenticator = object;
