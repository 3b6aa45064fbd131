// SEED
import type { Sharing } from '../Sharing';

export const createPhoneSharing = (): Sharing => ({});
