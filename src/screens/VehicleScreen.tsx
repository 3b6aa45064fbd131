// SEED
export function VehicleScreen() {
  return null;
}
