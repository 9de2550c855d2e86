import type { AdminPunch } from './schemas';

/** The statuses in which a punch waits for an admin's review. */
export type ReviewStatus = 'refused' | 'flagged';

export function getPunchStatus(
  punch: AdminPunch,
): ReviewStatus | 'accepted' | 'voided' {
  if (punch.voided_at) {
    return 'voided';
  }
  if (punch.rejection_code) {
    return 'refused';
  }
  return punch.flags.length > 0 ? 'flagged' : 'accepted';
}
