// SEED
export function PersonScreen() {
  return null;
}
