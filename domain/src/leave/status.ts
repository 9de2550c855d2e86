import type { LeaveStatus } from './schemas';

export const LEAVE_TRANSITIONS: Record<LeaveStatus, readonly LeaveStatus[]> = {
  pending: ['approved', 'rejected', 'withdrawn'],
  approved: ['rejected'],
  rejected: [],
  withdrawn: [],
};
