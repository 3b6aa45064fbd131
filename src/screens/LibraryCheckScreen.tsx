// SEED
export function LibraryCheckScreen() {
  return null;
}
