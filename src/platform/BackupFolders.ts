// SEED
export type BackupFolders = object;
