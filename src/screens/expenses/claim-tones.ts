import type { ClaimStatus } from '@muster/domain/expenses/schemas';
import type { Tone } from '../../themes/colors';

export const CLAIM_TONES: Record<ClaimStatus, Tone> = {
  draft: 'muted',
  submitted: 'waiting',
  approved: 'good',
  rejected: 'bad',
  reimbursed: 'neutral',
};
