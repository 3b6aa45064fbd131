// SEED
export function JoinScreen() {
  return null;
}
