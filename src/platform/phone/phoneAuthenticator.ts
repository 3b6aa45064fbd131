// SEED
import type { Authenticator } from '../Authenticator';

export const createPhoneAuthenticator = (): Authenticator => ({});
