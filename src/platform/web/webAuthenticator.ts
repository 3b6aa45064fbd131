// SEED
import type { Authenticator } from '../Authenticator';

export const createWebAuthenticator = (): Authenticator => ({});
