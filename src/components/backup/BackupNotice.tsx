// SEED
export function BackupNotice() {
  return null;
}
