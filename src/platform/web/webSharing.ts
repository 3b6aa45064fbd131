// SEED
import type { Sharing } from '../Sharing';

export const createWebSharing = (): Sharing => ({});
