// SEED
export function SyncStatusLine() {
  return null;
}
