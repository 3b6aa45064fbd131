// SEED
export function BackupScreen() {
  return null;
}
