import type { ZoneHistory } from '@muster/domain/company/zone-history';
import {
  getPunchStatus,
  type ReviewStatus,
} from '@muster/domain/punches/review-status';
import type { AdminPunch } from '@muster/domain/punches/schemas';
import { formatInstant } from '../../../core/format-instant';
import { listPunchesForReview } from '../../punches/review-service';
import { buildSummary, summarizePage, type InboxSource } from '../source';

export type PunchInboxStatus = ReviewStatus | 'reviewed';

export function describePunch(
  { type, taken_at }: Pick<AdminPunch, 'type' | 'taken_at'>,
  zoneHistory: ZoneHistory,
): string {
  return `${type ?? 'unknown type'} at ${formatInstant(taken_at, zoneHistory) || 'an unknown time'}`;
}

export const punchSource: InboxSource<PunchInboxStatus> = {
  name: 'punch',
  tables: ['punches', 'refused_punches'],
  statuses: ['refused', 'flagged', 'reviewed'],
  waitingStatuses: ['refused', 'flagged'],

  async listPage(context, actor, { status, ...query }) {
    const isReviewed = status === 'reviewed';
    const page = await listPunchesForReview(context, actor, {
      ...query,
      isReviewed,
      status: isReviewed ? undefined : status,
    });
    return summarizePage(page, punch =>
      buildSummary(
        { ...punch, status: status ?? getPunchStatus(punch) },
        punch.synced_at,
        `${describePunch(punch, actor.zoneHistory)}: ${punch.rejection_code ?? punch.flags.join(', ')}`,
      ),
    );
  },
};
