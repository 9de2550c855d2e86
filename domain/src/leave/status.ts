import type { LeaveStatus } from './schemas';

type Transitions = Record<LeaveStatus, readonly LeaveStatus[]>;

export const LEAVE_TRANSITIONS: Transitions = {
  pending: ['approved', 'rejected', 'withdrawn'],
  approved: ['rejected'],
  rejected: ['approved'],
  withdrawn: [],
};

/** Cancelled dates may have been taken since, so only a new request restores them. */
export const CANCELLATION_TRANSITIONS: Transitions = {
  ...LEAVE_TRANSITIONS,
  approved: [],
};
