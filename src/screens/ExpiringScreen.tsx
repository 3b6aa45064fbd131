// SEED
export function ExpiringScreen() {
  return null;
}
