// SEED
export function SearchScreen() {
  return null;
}
