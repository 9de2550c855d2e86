import type { AdminPunch } from '@muster/domain/punches/schemas';
import { addDays, addMonths, getMonth } from '@muster/domain/time/calendar';
import { toLocalDate } from '@muster/domain/time/zone';
import { formatInstant } from '../../../core/format-instant';
import {
  listPunchesForReview,
  type ReviewStatus,
} from '../../punches/review-queries';
import { buildSummary, summarizePage, type InboxSource } from '../source';

const FLAGGED_DAY_COUNT = 7;

/** A flag needs no answer, whereas a refusal matters until its month is paid. */
function getDefaultFromDate(
  status: ReviewStatus | undefined,
  today: string,
): string {
  return status === 'flagged'
    ? addDays(today, -FLAGGED_DAY_COUNT)
    : `${addMonths(getMonth(today), -1)}-01`;
}

export function getPunchStatus({ rejection_code, flags }: AdminPunch): string {
  if (rejection_code) {
    return 'refused';
  }
  return flags.length > 0 ? 'flagged' : 'accepted';
}

export function describePunch(
  { type, taken_at }: AdminPunch,
  timeZone: string,
): string {
  return `${type ?? 'unknown type'} at ${formatInstant(taken_at, timeZone) || 'an unknown time'}`;
}

export const punchSource: InboxSource<ReviewStatus> = {
  name: 'punch',
  tables: ['punches', 'refused_punches'],
  statuses: ['refused', 'flagged'],
  waitingStatuses: ['refused', 'flagged'],

  async listPage(context, actor, query) {
    const today = toLocalDate(context.clock.now(), actor.timeZone);
    const from =
      query.from ?? getDefaultFromDate(query.status, query.to ?? today);
    const page = await listPunchesForReview(context.db, actor, {
      ...query,
      from,
    });
    return summarizePage(page, punch =>
      buildSummary(
        { ...punch, status: getPunchStatus(punch) },
        punch.synced_at,
        `${describePunch(punch, actor.timeZone)}: ${punch.rejection_code ?? punch.flags.join(', ')}`,
      ),
    );
  },
};
