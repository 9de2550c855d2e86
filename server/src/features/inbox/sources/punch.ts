import type { ZoneHistory } from '@muster/domain/company/zone-history';
import {
  getPunchStatus,
  type ReviewStatus,
} from '@muster/domain/punches/review-status';
import type { AdminPunch } from '@muster/domain/punches/schemas';
import { mapPage } from '../../../core/db/pagination';
import { formatInstant } from '../../../core/format-instant';
import { getFlagGroups } from '../../punches/field-flag-queries';
import { listPunchesForReview } from '../../punches/review-service';
import { buildSummary, type InboxSource } from '../source';

export type PunchInboxStatus = ReviewStatus | 'reviewed';

export function describePunch(
  { type, taken_at }: Pick<AdminPunch, 'type' | 'taken_at'>,
  zoneHistory: ZoneHistory,
): string {
  return `${type ?? 'unknown type'} at ${formatInstant(taken_at, zoneHistory) || 'an unknown time'}`;
}

/** With `isGrouped`, a field employee's waiting punches outside the sites are one row. */
export function createPunchSource({
  isGrouped,
}: {
  isGrouped: boolean;
}): InboxSource<PunchInboxStatus> {
  return {
    name: 'punch',
    tables: ['punches', 'refused_punches'],
    statuses: ['refused', 'flagged', 'reviewed'],
    waitingStatuses: ['refused', 'flagged'],

    async listPage(context, actor, { status, ...query }) {
      const isReviewed = status === 'reviewed';
      const page = await listPunchesForReview(context, actor, {
        ...query,
        isReviewed,
        isGrouped,
        status: isReviewed ? undefined : status,
      });
      const groups = await getFlagGroups(
        context.db,
        actor.companyId,
        isGrouped ? page.items : [],
      );
      return mapPage(page, punch => {
        const description = describePunch(punch, actor.zoneHistory);
        const punchCount = groups.get(punch.id)?.length ?? 1;
        return buildSummary(
          { ...punch, status: status ?? getPunchStatus(punch) },
          punch.synced_at,
          punchCount > 1
            ? `${punchCount} punches, the latest ${description}: outside_site`
            : `${description}: ${punch.rejection_code ?? punch.flags.join(', ')}`,
        );
      });
    },
  };
}
