// SEED
export function ExpiringSoon() {
  return null;
}
