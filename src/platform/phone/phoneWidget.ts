// SEED
import type { Widget } from '../Widget';

export const createPhoneWidget = (): Widget => ({});
