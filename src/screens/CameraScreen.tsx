// SEED
export function CameraScreen() {
  return null;
}
