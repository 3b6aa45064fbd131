// SEED
export function RestoreScreen() {
  return null;
}
