import { toLocalDate } from '@muster/domain/time/zone';
import { requireRecord } from '../../core/errors';
import { formatInstant } from '../../core/format-instant';
import { loadDayFields } from './day-fields';
import {
  findPunch,
  type ReviewStatus,
} from '../../features/punches/review-queries';
import {
  punchSource,
  getPunchStatus,
  describePunch,
} from '../../features/inbox/sources/punch';
import type { RecordKind } from './record-kind';

export const punchKind: RecordKind<ReviewStatus> = {
  ...punchSource,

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
