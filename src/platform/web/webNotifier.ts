// SEED
import type { Notifier } from '../Notifier';

export const createWebNotifier = (): Notifier => ({});
