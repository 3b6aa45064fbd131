// SEED
export function SyncOffer() {
  return null;
}
