// SEED
export function LibraryScreen() {
  return null;
}
