// SEED
export function InboxScreen() {
  return null;
}
