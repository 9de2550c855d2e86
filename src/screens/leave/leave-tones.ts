import type { LeaveStatus } from '@muster/domain/leave/schemas';
import type { Tone } from '../../themes/colors';

export const LEAVE_TONES: Record<LeaveStatus, Tone> = {
  pending: 'waiting',
  approved: 'good',
  rejected: 'bad',
  withdrawn: 'muted',
};
