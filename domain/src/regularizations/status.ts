import type { Regularization } from './schemas';

type Status = Regularization['status'];

export const REGULARIZATION_TRANSITIONS: Record<Status, Status[]> = {
  pending: ['approved', 'rejected'],
  approved: [],
  rejected: [],
};
