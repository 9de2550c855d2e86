import type { Announcement } from '@muster/domain/announcements/schemas';
import type { PageQuery } from '@muster/domain/api/pagination';
import sql, { raw, type Sql } from 'sql-template-tag';
import { queryPage } from '../../core/db/pagination';
import {
  executeStatement,
  queryOptionalRow,
  type Database,
} from '../../core/db/query';
import { MAX_UNREAD_COUNT } from '../../core/db/unread-count';
import { selectAssignedSiteIds } from './audience';
import { ANNOUNCEMENT_COLUMNS } from './queries';

/** A value, or a qualified column of the outer query. */
type EmployeeId = string | Sql;

// A subquery, unlike a join, lets a scan follow the index and stop at its limit.
function selectEmployeeColumn(
  employeeId: EmployeeId,
  column: 'company_id' | 'joined_on' | 'created_at',
): Sql {
  return sql`(SELECT reader.${raw(column)} FROM employees AS reader WHERE reader.id = ${employeeId})`;
}

/**
 * The announcements to the company and to the employee's sites, with their `read`
 * mark. One that predates both the joining date and their record counts as read.
 */
function selectFeed(employeeId: EmployeeId): Sql {
  return sql`(
    SELECT
      *,
      coalesce(
        (
          SELECT true
          FROM announcement_reads
          WHERE employee_id = ${employeeId} AND announcement_id = announcements.id
        ),
        published_on < ${selectEmployeeColumn(employeeId, 'joined_on')}
          AND published_at < ${selectEmployeeColumn(employeeId, 'created_at')}
      ) AS read
    FROM announcements
    WHERE company_id = ${selectEmployeeColumn(employeeId, 'company_id')}
      AND NOT is_scheduled
      AND (site_ids = '{}' OR site_ids && ${selectAssignedSiteIds(employeeId)})
  ) AS feed`;
}

function selectNewest(employeeId: EmployeeId, rowCount: number): Sql {
  return sql`(
    SELECT ${ANNOUNCEMENT_COLUMNS}, read
    FROM ${selectFeed(employeeId)}
    ORDER BY published_at DESC, position DESC
    LIMIT ${raw(String(rowCount))}
  ) AS newest`;
}

/** A scalar subquery that counts the unread among the newest announcements. */
export function selectUnreadAnnouncementCount(employeeId: EmployeeId): Sql {
  return sql`(SELECT count(*) FROM ${selectNewest(employeeId, MAX_UNREAD_COUNT)} WHERE NOT read)`;
}

/** A scalar subquery: the newest `Announcement` as JSON, or NULL. */
export function selectLatestAnnouncement(employeeId: EmployeeId): Sql {
  return sql`(SELECT to_json(newest) FROM ${selectNewest(employeeId, 1)})`;
}

export function listAnnouncements(
  db: Database,
  employeeId: string,
  query: PageQuery,
) {
  return queryPage<Announcement>(db, query, {
    select: sql`${ANNOUNCEMENT_COLUMNS}, read`,
    from: selectFeed(employeeId),
    where: [sql`TRUE`],
    orderBy: ['published_at', 'position'],
    direction: 'DESC',
  });
}

export function findAnnouncement(db: Database, employeeId: string, id: string) {
  return queryOptionalRow<Announcement>(
    db,
    sql`SELECT ${ANNOUNCEMENT_COLUMNS}, read FROM ${selectFeed(employeeId)} WHERE id = ${id}`,
  );
}

function insertReadMarksWhere(
  db: Database,
  employeeId: string,
  condition: Sql,
  now: Date,
) {
  return executeStatement(
    db,
    sql`
      INSERT INTO announcement_reads (employee_id, announcement_id, read_at)
      SELECT ${employeeId}, id, ${now}
      FROM ${selectFeed(employeeId)}
      WHERE NOT read AND ${condition}
      ON CONFLICT DO NOTHING`,
  );
}

export function insertReadMark(
  db: Database,
  employeeId: string,
  id: string,
  now: Date,
) {
  return insertReadMarksWhere(db, employeeId, sql`id = ${id}`, now);
}

export function insertReadMarksUpTo(
  db: Database,
  employeeId: string,
  newestId: string,
  now: Date,
) {
  const isNotNewer = sql`
    (published_at, position)
      <= (SELECT published_at, position FROM announcements WHERE id = ${newestId})`;
  return insertReadMarksWhere(db, employeeId, isNotNewer, now);
}
