import type { Profile } from '@muster/domain/employees/schemas';
import { canSubmitOnboarding } from '@muster/domain/onboarding/status';

export function getStartRouteName({ onboarding_status: status }: Profile) {
  return canSubmitOnboarding(status) ? 'Onboarding' : 'Tabs';
}
