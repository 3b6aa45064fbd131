// SEED
export function RemindersScreen() {
  return null;
}
