import type { ClaimStatus, ExpenseClaim } from './schemas';

export const CLAIM_TRANSITIONS: Record<ClaimStatus, ClaimStatus[]> = {
  draft: ['submitted'],
  submitted: ['approved', 'rejected'],
  approved: ['reimbursed', 'rejected'],
  rejected: [],
  reimbursed: [],
};

/** The field that records when a claim entered each status. */
export const CLAIM_TIMESTAMP_FIELDS = {
  draft: 'created_at',
  submitted: 'submitted_at',
  approved: 'approved_at',
  rejected: 'rejected_at',
  reimbursed: 'reimbursed_at',
} as const satisfies Record<ClaimStatus, keyof ExpenseClaim>;

/** The statuses that a claim has had since submission, then those that remain. */
export function listTimelineStatuses(claim: ExpenseClaim): ClaimStatus[] {
  if (claim.status !== 'rejected') {
    return ['submitted', 'approved', 'reimbursed'];
  }
  return claim.approved_at
    ? ['submitted', 'approved', 'rejected']
    : ['submitted', 'rejected'];
}
