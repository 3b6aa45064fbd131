// SEED
export function PeopleScreen() {
  return null;
}
