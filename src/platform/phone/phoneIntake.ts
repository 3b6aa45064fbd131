// SEED
import type { Intake } from '../Intake';

export const createPhoneIntake = (): Intake => ({});
