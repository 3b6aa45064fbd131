// SEED
export function FoldersScreen() {
  return null;
}
