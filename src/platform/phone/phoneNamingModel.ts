import type { NamingModel } from '../NamingModel';

/** Android's model reports itself ready before it is there, so Android names by the rules alone. */
export const createPhoneNamingModel = (): NamingModel | null => null;
