// SEED
import type { Notifier } from '../Notifier';

export const createPhoneNotifier = (): Notifier => ({});
