// SEED
export function SyncScreen() {
  return null;
}
