import { z } from 'zod';

import {
  BACKUP_FREQUENCIES,
  LIBRARY_SORTS,
  MAX_LEAD_DAYS,
  type Settings,
  THEME_PREFERENCES,
} from '../../types/settings';
import type { Database } from '../Database';
import { openValueRepository } from './valueRepository';

const leadDays = z.int().min(0).max(MAX_LEAD_DAYS);

const schema: z.ZodType<Settings> = z.object({
  onboarded: z.boolean(),
  theme: z.enum(THEME_PREFERENCES),
  librarySort: z.enum(LIBRARY_SORTS),
  policyLeadDays: leadDays,
  otherLeadDays: leadDays,
  appLock: z.boolean(),
  lockedPersonIds: z.array(z.string()),
  syncEnabled: z.boolean(),
  backupFrequency: z.enum(BACKUP_FREQUENCIES),
  backupFolderUri: z.string().nullable(),
  lastBackupAt: z.number().nullable(),
  aiNamingEnabled: z.boolean(),
});

const initial: Settings = {
  onboarded: false,
  theme: 'system',
  librarySort: 'added',
  policyLeadDays: 30,
  otherLeadDays: 60,
  appLock: false,
  lockedPersonIds: [],
  syncEnabled: false,
  backupFrequency: 'off',
  backupFolderUri: null,
  lastBackupAt: null,
  aiNamingEnabled: false,
};

export const openSettingsRepository = (database: Database) =>
  openValueRepository(database, { name: 'settings', schema, initial });
