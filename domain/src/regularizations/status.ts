import type { Regularization } from './schemas';

type Status = Regularization['status'];

/** Rejecting an approved request reverses it. */
export const REGULARIZATION_TRANSITIONS: Record<Status, Status[]> = {
  pending: ['approved', 'rejected', 'withdrawn'],
  approved: ['rejected'],
  rejected: ['approved'],
  withdrawn: [],
};
