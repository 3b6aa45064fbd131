// SEED
import type { BackupFolders } from '../BackupFolders';

export const createWebBackupFolders = (): BackupFolders => ({});
