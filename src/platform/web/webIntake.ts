// SEED
import type { Intake } from '../Intake';

export const createWebIntake = (): Intake => ({});
