// SEED
export function VehicleStrip() {
  return null;
}
