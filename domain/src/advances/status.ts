import type { Advance, AdvanceStatus } from './schemas';

export const ADVANCE_TRANSITIONS: Record<AdvanceStatus, AdvanceStatus[]> = {
  pending: ['approved', 'rejected'],
  approved: ['disbursed', 'rejected'],
  rejected: [],
  disbursed: ['repaid'],
  repaid: [],
};

/** The field that records when an advance entered each status. */
export const ADVANCE_TIMESTAMP_FIELDS = {
  pending: 'created_at',
  approved: 'approved_at',
  rejected: 'rejected_at',
  disbursed: 'disbursed_at',
  repaid: 'repaid_at',
} as const satisfies Record<AdvanceStatus, keyof Advance>;

interface AdvanceStep {
  status: AdvanceStatus;
  /** Null for a step that is still to come. */
  reachedAt: string | null;
}

/** The statuses that an advance has had, then those that remain until repaid. */
export function listAdvanceSteps(advance: Advance): AdvanceStep[] {
  const toSteps = (statuses: AdvanceStatus[]) =>
    statuses.map(status => ({
      status,
      reachedAt: advance[ADVANCE_TIMESTAMP_FIELDS[status]],
    }));
  return advance.status === 'rejected'
    ? toSteps(['pending', 'approved', 'rejected']).filter(
        step => step.reachedAt,
      )
    : toSteps(['pending', 'approved', 'disbursed', 'repaid']);
}
