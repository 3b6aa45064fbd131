// SEED
export function ReviewScreen() {
  return null;
}
