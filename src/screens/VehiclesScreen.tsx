// SEED
export function VehiclesScreen() {
  return null;
}
