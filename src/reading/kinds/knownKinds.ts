import { CIVIL_RECORD_KINDS } from './civilRecords';
import { EDUCATION_KINDS } from './education';
import { EMPLOYMENT_KINDS } from './employment';
import { FINANCE_KINDS } from './finance';
import { IDENTITY_KINDS } from './identity';
import { INSURANCE_KINDS } from './insurance';
import type { Kind } from './kind';
import { MEDICAL_KINDS } from './medical';
import { MOTOR_INSURANCE_KINDS } from './motorInsurance';
import { OTHER_KINDS } from './other';
import { PROPERTY_AND_VEHICLE_KINDS } from './propertyAndVehicle';
import { REGISTRATION_KINDS } from './registration';

/** Of two kinds with equal evidence, the earlier wins. */
export const KNOWN_KINDS: readonly Kind[] = [
  ...IDENTITY_KINDS,
  ...CIVIL_RECORD_KINDS,
  ...EDUCATION_KINDS,
  ...FINANCE_KINDS,
  ...MOTOR_INSURANCE_KINDS,
  ...INSURANCE_KINDS,
  ...PROPERTY_AND_VEHICLE_KINDS,
  ...MEDICAL_KINDS,
  ...EMPLOYMENT_KINDS,
  ...REGISTRATION_KINDS,
  ...OTHER_KINDS,
];
