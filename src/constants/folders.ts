import type { BuiltInFolderKind } from '../types/kind';

export const BUILT_IN_FOLDER_NAMES: Record<BuiltInFolderKind, string> = {
  identity: 'Identity',
  education: 'Education',
  finance: 'Finance',
  insurance: 'Insurance',
  property_vehicle: 'Property and vehicle',
  medical: 'Medical',
  employment: 'Employment',
  registration: 'Registration and licences',
  other: 'Other',
};

/** Where a document goes when its folder is gone. */
export const FALLBACK_FOLDER_ID: BuiltInFolderKind = 'other';
