import type { OnboardingStatus } from '../employees/schemas';

export function canSubmitOnboarding(status: OnboardingStatus): boolean {
  return status === 'draft' || status === 'rejected';
}
