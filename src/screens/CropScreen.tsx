// SEED
export function CropScreen() {
  return null;
}
