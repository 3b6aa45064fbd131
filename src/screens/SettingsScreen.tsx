// SEED
export function SettingsScreen() {
  return null;
}
