import type { CompanyAnnouncement } from '@muster/domain/announcements/schemas';
import sql, { type Sql } from 'sql-template-tag';
import { filterCurrentStaff } from '../../core/db/employee-filters';
import { queryRows, type Database } from '../../core/db/query';
import type { AnnouncementDelivery } from '../../core/push/push';
import type { NewChange } from '../../core/writes/log-queries';

/** A site's announcements go to those who have it as their home or other site. */
const ASSIGNED_SITE_IDS = sql`(reader.site_id || reader.other_site_ids)`;

/** A scalar subquery; `employeeId` is a value or a column of the outer query. */
export function selectAssignedSiteIds(employeeId: string | Sql): Sql {
  return sql`(SELECT ${ASSIGNED_SITE_IDS} FROM employees AS reader WHERE reader.id = ${employeeId})`;
}

export async function planDelivery(
  db: Database,
  { id, company_id: companyId, site_ids }: CompanyAnnouncement,
): Promise<AnnouncementDelivery> {
  if (site_ids.length === 0) {
    return { id, companyId };
  }
  const readers = await queryRows<{ id: string }>(
    db,
    sql`
      SELECT id
      FROM employees AS reader
      WHERE company_id = ${companyId}
        AND ${filterCurrentStaff(sql`(SELECT published_on FROM announcements WHERE id = ${id})`)}
        AND ${ASSIGNED_SITE_IDS} && ${site_ids}`,
  );
  return { id, companyId, employeeIds: readers.map(reader => reader.id) };
}

/** One change for each reader, so that nobody else's feed or socket has the id. */
export function listDeliveryChanges({
  id,
  employeeIds,
}: AnnouncementDelivery): NewChange[] {
  return (employeeIds ?? [null]).map(employeeId => ({
    entity: 'announcement',
    id,
    employeeId,
  }));
}
