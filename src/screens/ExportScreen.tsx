// SEED
export function ExportScreen() {
  return null;
}
