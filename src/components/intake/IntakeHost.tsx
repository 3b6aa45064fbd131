// SEED
export function IntakeHost() {
  return null;
}
