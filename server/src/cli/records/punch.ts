import { getPunchStatus } from '@muster/domain/punches/review-status';
import type { AdminPunch } from '@muster/domain/punches/schemas';
import { toLocalDate } from '@muster/domain/time/zone';
import { formatInstant } from '../../core/format-instant';
import {
  describePunch,
  punchSource,
  type PunchInboxStatus,
} from '../../features/inbox/sources/punch';
import { getPunch } from '../../features/punches/review-service';
import type { CompanySession } from '../runtime';
import { loadDayFields } from './day-fields';
import type { RecordKind } from './record-kind';
import { resolveRecord } from './resolve-record';

export const punchKind: RecordKind<PunchInboxStatus> = {
  ...punchSource,

  async getDetail(session, id) {
    const { timeZone, companyId } = session.actor;
    const punch = await getPunch(session.context.db, companyId, id);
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
        Voided: formatInstant(punch.voided_at, timeZone),
        Reviewed: formatInstant(punch.reviewed_at, timeZone),
        ...(date ? await loadDayFields(session, punch.employee_id, date) : {}),
      },
      mediaPaths: punch.selfie_path ? [punch.selfie_path] : [],
    };
  },
};

export async function resolvePunch(
  session: CompanySession,
  idPrefix: string,
): Promise<AdminPunch> {
  const { id } = await resolveRecord(session, idPrefix, [punchKind]);
  return getPunch(session.context.db, session.actor.companyId, id);
}
