// SEED
export function PageEditorScreen() {
  return null;
}
