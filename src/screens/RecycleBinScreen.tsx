// SEED
export function RecycleBinScreen() {
  return null;
}
