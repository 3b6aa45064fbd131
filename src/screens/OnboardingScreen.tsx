// SEED
export function OnboardingScreen() {
  return null;
}
