import type { Instant } from './calendar';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
export const BACKUP_FREQUENCIES = ['off', 'manual', 'daily', 'weekly', 'monthly'] as const;
export type BackupFrequency = (typeof BACKUP_FREQUENCIES)[number];
export const LIBRARY_SORTS = ['added', 'name', 'year', 'expiry'] as const;
export type LibrarySort = (typeof LIBRARY_SORTS)[number];

export const MAX_LEAD_DAYS = 90;

/** Kept on this device only. */
export interface Settings {
  onboarded: boolean;
  theme: (typeof THEME_PREFERENCES)[number];
  librarySort: LibrarySort;
  policyLeadDays: number;
  otherLeadDays: number;
  appLock: boolean;
  lockedPersonIds: string[];
  syncEnabled: boolean;
  backupFrequency: BackupFrequency;
  backupFolderUri: string | null;
  lastBackupAt: Instant | null;
  aiNamingEnabled: boolean;
}
