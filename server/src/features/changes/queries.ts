import type { AdminListQuery } from '@muster/domain/api/pagination';
import type { Change } from '@muster/domain/changes/schemas';
import type { Pool } from 'pg';
import sql, { type Sql } from 'sql-template-tag';
import type { Actor } from '../../core/auth/actors';
import { filterByLocalDates, filterByValue } from '../../core/db/filters';
import { queryRow, queryRows, type Database } from '../../core/db/query';
import { REVOCATION_ENTITY } from '../../core/writes/log-queries';

export type FeedItem =
  Change | (Omit<Change, 'entity'> & { entity: typeof REVOCATION_ENTITY });

interface FeedRange {
  after: string;
  limit: number;
}

const CHANGE_COLUMNS = sql`position::text AS cursor, entity, record_id AS id, employee_id, changed_at`;

/**
 * Gives every committed change its position. Both statements run in one
 * implicit transaction, whose lock makes positions commit in ascending order.
 */
export async function sequencePendingChanges(pool: Pool): Promise<void> {
  await pool.query(`
    SELECT pg_advisory_xact_lock(hashtext('sequence_pending_changes'));
    WITH moved AS (DELETE FROM pending_changes RETURNING *)
    INSERT INTO changes (company_id, employee_id, entity, record_id, changed_at)
    SELECT company_id, employee_id, entity, record_id, changed_at
    FROM moved
    ORDER BY id`);
}

export async function getLatestCursor(db: Database): Promise<string> {
  const { cursor } = await queryRow<{ cursor: string }>(
    db,
    sql`SELECT coalesce(max(position), 0)::text AS cursor FROM changes`,
  );
  return cursor;
}

export function listFeedItems(db: Database, { after, limit }: FeedRange) {
  return queryRows<FeedItem & { company_id: string }>(
    db,
    sql`
      SELECT company_id, ${CHANGE_COLUMNS}
      FROM changes
      WHERE position > ${after}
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
      AND ${filterByLocalDates('changed_at', range, actor.timeZone)}`;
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
