// SEED
export function PrivacyScreen() {
  return null;
}
