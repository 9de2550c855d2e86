import type { AdminPunch } from '@muster/domain/punches/schemas';
import { addDays, addMonths, getMonth } from '@muster/domain/time/calendar';
import { toLocalDate } from '@muster/domain/time/zone';
import { requireRecord } from '../../core/errors';
import { formatInstant } from '../format';
import { loadDayFields } from './day-fields';
import {
  findPunch,
  listPunchesForReview,
  type ReviewStatus,
} from './punch-queries';
import { buildSummary, summarizePage, type RecordKind } from './record-kind';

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

function getPunchStatus({ rejection_code, flags }: AdminPunch): string {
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

export const punchKind: RecordKind<ReviewStatus> = {
  name: 'punch',
  tables: ['punches', 'refused_punches'],
  statuses: ['refused', 'flagged'],
  waitingStatuses: ['refused', 'flagged'],

  async listPage({ context, actor }, query) {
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

  async getDetail(session, id) {
    const { timeZone, companyId } = session.actor;
    const punch = requireRecord(
      await findPunch(session.context.db, companyId, id),
      'punch',
    );
    const date =
      punch.taken_at && toLocalDate(Date.parse(punch.taken_at), timeZone);
    return {
      record: punch,
      fields: {
        Status: getPunchStatus(punch),
        Punch: describePunch(punch, timeZone),
        'Refused for': punch.rejection_code,
        Flags: punch.flags.join(', '),
        "Phone's time": formatInstant(punch.device_taken_at, timeZone),
        Received: formatInstant(punch.synced_at, timeZone),
        Position: punch.lat === null ? null : `${punch.lat}, ${punch.lng}`,
        'Accuracy (m)': punch.accuracy_m,
        'Inside site': punch.inside_site,
        Reason: punch.reason,
        ...(date ? await loadDayFields(session, punch.employee_id, date) : {}),
      },
      mediaPaths: punch.selfie_path ? [punch.selfie_path] : [],
    };
  },
};
