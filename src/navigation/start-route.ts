import type { Profile } from '@muster/domain/employees/schemas';

export function getStartRouteName({ onboarding_status: status }: Profile) {
  return status === 'draft' || status === 'rejected' ? 'Onboarding' : 'Tabs';
}
