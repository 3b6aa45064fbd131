// SEED
import type { NamingModel } from '../NamingModel';

export const createPhoneNamingModel = (): NamingModel => ({});
