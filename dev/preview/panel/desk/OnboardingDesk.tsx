export function OnboardingDesk() {
  return null;
}
