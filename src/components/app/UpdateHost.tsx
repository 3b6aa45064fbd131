// SEED
export function UpdateHost() {
  return null;
}
