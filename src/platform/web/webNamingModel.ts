// SEED
import type { NamingModel } from '../NamingModel';

export const createWebNamingModel = (): NamingModel => ({});
