import { getPunchStatus } from '@muster/domain/punches/review-status';
import type { AdminPunch } from '@muster/domain/punches/schemas';
import { getCompanyDate } from '@muster/domain/company/zone-history';
import { formatInstant } from '../../core/format-instant';
import {
  describePunch,
  createPunchSource,
  type PunchInboxStatus,
} from '../../features/inbox/sources/punch';
import { getPunch } from '../../features/punches/review-service';
import { listAllSites } from '../resolve-names';
import type { CompanySession } from '../runtime';
import { loadDayFields } from './day-fields';
import type { RecordKind } from './record-kind';
import { resolveRecord } from './resolve-record';

export const punchKind: RecordKind<PunchInboxStatus> = {
  ...createPunchSource({ isGrouped: false }),

  async getDetail(session, id) {
    const { zoneHistory, companyId } = session.actor;
    const punch = await getPunch(session.context.db, companyId, id);
    const date =
      punch.taken_at && getCompanyDate(zoneHistory, Date.parse(punch.taken_at));
    const sites = await listAllSites(session);
    return {
      record: punch,
      fields: {
        Status: getPunchStatus(punch),
        Punch: describePunch(punch, zoneHistory),
        'Refused for': punch.rejection_code,
        Flags: punch.flags.join(', '),
        "Phone's time": formatInstant(punch.device_taken_at, zoneHistory),
        Received: formatInstant(punch.synced_at, zoneHistory),
        Position: punch.lat === null ? null : `${punch.lat}, ${punch.lng}`,
        'Accuracy (m)': punch.accuracy_m,
        Site: sites.find(site => site.id === punch.site_id)?.name,
        'Inside site': punch.inside_site,
        Reason: punch.reason,
        Voided: formatInstant(punch.voided_at, zoneHistory),
        Reviewed: formatInstant(punch.reviewed_at, zoneHistory),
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
