import { isCancelledInFull } from '@muster/domain/leave/cancellation';
import type { LeaveRequest, LeaveStatus } from '@muster/domain/leave/schemas';
import type { Tone } from '../../themes/colors';

type DisplayStatus = LeaveStatus | 'cancelled';

export const LEAVE_TONES: Record<DisplayStatus, Tone> = {
  pending: 'waiting',
  approved: 'good',
  rejected: 'bad',
  withdrawn: 'muted',
  cancelled: 'muted',
};

export function getDisplayStatus(request: LeaveRequest): DisplayStatus {
  return isCancelledInFull(request) ? 'cancelled' : request.status;
}
