import type { AdminListQuery } from '@muster/domain/api/pagination';
import type { Change } from '@muster/domain/changes/schemas';
import sql, { type Sql } from 'sql-template-tag';
import type { Actor } from '../../core/auth/actors';
import { filterByLocalDates, filterByValue } from '../../core/db/filters';
import { queryRows, type Database } from '../../core/db/query';
import { REVOCATION_ENTITY } from '../../core/writes/log-queries';

export type FeedItem = { company_id: string } & (
  Change | (Omit<Change, 'entity'> & { entity: typeof REVOCATION_ENTITY })
);

interface FeedRange {
  after: string;
  limit: number;
}

const CHANGE_COLUMNS = sql`position::text AS cursor, entity, record_id AS id, employee_id, changed_at`;

export function listFeedItems(
  db: Database,
  { after, until, limit }: Record<'after' | 'until' | 'limit', number>,
) {
  return queryRows<FeedItem>(
    db,
    sql`
      SELECT company_id, ${CHANGE_COLUMNS}
      FROM changes
      WHERE position > ${after} AND position <= ${until}
      ORDER BY position
      LIMIT ${limit}`,
  );
}

function selectChangesWhere(condition: Sql, { after, limit }: FeedRange): Sql {
  return sql`(
    SELECT * FROM changes
    WHERE ${condition} AND position > ${after} AND entity <> ${REVOCATION_ENTITY}
    ORDER BY position
    LIMIT ${limit}
  )`;
}

function selectVisibleChanges(
  actor: Actor,
  range: FeedRange & AdminListQuery,
): Sql {
  const isInCompany = sql`company_id = ${actor.companyId}`;
  if (actor.kind === 'admin') {
    const matchesFilters = sql`
      ${isInCompany}
      AND ${filterByValue('employee_id', range.employee_id)}
      AND ${filterByLocalDates('changed_at', range, actor.zoneHistory)}`;
    return selectChangesWhere(matchesFilters, range);
  }
  const ownChanges = selectChangesWhere(
    sql`employee_id = ${actor.employeeId}`,
    range,
  );
  if (actor.isLeaver) {
    return ownChanges;
  }
  // A union, unlike OR, lets each half stop at the limit in its own index.
  return sql`(
    ${ownChanges}
    UNION ALL
    ${selectChangesWhere(sql`${isInCompany} AND employee_id IS NULL`, range)}
  )`;
}

export function listVisibleChanges(
  db: Database,
  actor: Actor,
  range: FeedRange & AdminListQuery,
) {
  return queryRows<Change>(
    db,
    sql`
      SELECT ${CHANGE_COLUMNS}
      FROM ${selectVisibleChanges(actor, range)} AS visible
      ORDER BY position
      LIMIT ${range.limit}`,
  );
}
