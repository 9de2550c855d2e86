import { useProfile } from './useProfile';

/** Until approval, the server refuses the employee's requests and replies. */
export function useIsApproved(): boolean {
  return useProfile().onboarding_status === 'approved';
}
