// SEED
export function ExportToolScreen() {
  return null;
}
