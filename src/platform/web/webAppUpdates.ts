// SEED
import type { AppUpdates } from '../AppUpdates';

export const createWebAppUpdates = (): AppUpdates => ({});
