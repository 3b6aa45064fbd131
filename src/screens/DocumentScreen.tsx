// SEED
export function DocumentScreen() {
  return null;
}
