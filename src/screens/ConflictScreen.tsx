// SEED
export function ConflictScreen() {
  return null;
}
