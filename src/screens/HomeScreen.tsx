// SEED
export function HomeScreen() {
  return null;
}
