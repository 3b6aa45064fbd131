// SEED
export function LocksScreen() {
  return null;
}
