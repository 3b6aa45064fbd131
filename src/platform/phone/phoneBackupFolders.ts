// SEED
import type { BackupFolders } from '../BackupFolders';

export const createPhoneBackupFolders = (): BackupFolders => ({});
