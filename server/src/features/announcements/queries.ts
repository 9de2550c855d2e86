import type { Publication } from '@muster/domain/announcements/publication';
import type {
  AnnouncementPatch,
  CompanyAnnouncement,
  NewAnnouncement,
} from '@muster/domain/announcements/schemas';
import type { AdminListQuery } from '@muster/domain/api/pagination';
import { toLocalDate } from '@muster/domain/time/zone';
import sql from 'sql-template-tag';
import type { AdminActor } from '../../core/auth/actors';
import { filterByLocalDates } from '../../core/db/filters';
import { queryPage } from '../../core/db/pagination';
import {
  queryOptionalRow,
  queryRow,
  queryRows,
  type Database,
} from '../../core/db/query';

export const ANNOUNCEMENT_COLUMNS = sql`id, company_id, title, body, site_ids, published_at`;

export function listCompanyAnnouncements(
  db: Database,
  { companyId, zoneHistory }: AdminActor,
  query: AdminListQuery,
) {
  return queryPage<CompanyAnnouncement>(db, query, {
    select: ANNOUNCEMENT_COLUMNS,
    from: sql`announcements`,
    where: [
      sql`company_id = ${companyId}`,
      filterByLocalDates('published_at', query, zoneHistory),
    ],
    orderBy: ['published_at', 'position'],
    direction: 'DESC',
  });
}

export function findCompanyAnnouncement(
  db: Database,
  companyId: string,
  id: string,
) {
  return queryOptionalRow<CompanyAnnouncement>(
    db,
    sql`
      SELECT ${ANNOUNCEMENT_COLUMNS}
      FROM announcements
      WHERE company_id = ${companyId} AND id = ${id}`,
  );
}

export function insertAnnouncement(
  db: Database,
  { companyId, timeZone }: AdminActor,
  { title, body, site_ids = [] }: NewAnnouncement,
  { publishedAtMs, isScheduled }: Publication,
) {
  const publishedOn = toLocalDate(publishedAtMs, timeZone);
  return queryRow<CompanyAnnouncement>(
    db,
    sql`
      INSERT INTO announcements (company_id, title, body, site_ids, published_at, published_on, is_scheduled)
      VALUES (${companyId}, ${title}, ${body}, ${site_ids}, ${new Date(publishedAtMs)}, ${publishedOn}, ${isScheduled})
      RETURNING ${ANNOUNCEMENT_COLUMNS}`,
  );
}

/** Of several processes that call this at once, only one gets each row. */
export function markDueAnnouncementsPublished(db: Database, now: Date) {
  return queryRows<CompanyAnnouncement>(
    db,
    sql`
      UPDATE announcements
      SET is_scheduled = false
      WHERE is_scheduled AND published_at <= ${now}
      RETURNING ${ANNOUNCEMENT_COLUMNS}`,
  );
}

export function patchAnnouncement(
  db: Database,
  companyId: string,
  id: string,
  { title, body, site_ids }: AnnouncementPatch,
) {
  return queryOptionalRow<CompanyAnnouncement & { is_scheduled: boolean }>(
    db,
    sql`
      UPDATE announcements
      SET title = coalesce(${title}, title),
        body = coalesce(${body}, body),
        site_ids = coalesce(${site_ids}, site_ids)
      WHERE company_id = ${companyId} AND id = ${id}
      RETURNING ${ANNOUNCEMENT_COLUMNS}, is_scheduled`,
  );
}
