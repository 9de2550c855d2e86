import type { AdminListQuery } from '@muster/domain/api/pagination';
import type { AdminPunch } from '@muster/domain/punches/schemas';
import type { ReviewStatus } from '@muster/domain/punches/review-status';
import sql, { type Sql } from 'sql-template-tag';
import type { AdminActor } from '../../core/auth/actors';
import { filterByLocalDates, filterByValue } from '../../core/db/filters';
import { queryPage } from '../../core/db/pagination';
import {
  executeStatement,
  queryRows,
  type Database,
} from '../../core/db/query';
import { IS_UNGROUPED_OR_LATEST } from './field-flag-queries';
import { PUNCH_COLUMNS, REFUSED_PUNCHES } from './queries';

/** `from` and `to` are dates of arrival. */
export interface ReviewQuery extends AdminListQuery {
  status?: ReviewStatus;
  isReviewed: boolean;
  /** Lists only the latest of a field employee's punches outside the sites. */
  isGrouped?: boolean;
}

const ALL_PUNCHES = sql`(
  SELECT company_id, ${PUNCH_COLUMNS} FROM punches
  UNION ALL
  SELECT company_id, ${PUNCH_COLUMNS} FROM ${REFUSED_PUNCHES}
) AS punch`;

// Adding a punch of its type within an hour of it answers a refusal.
const IS_ANSWERED = sql`
  rejection_code IS NOT NULL AND EXISTS (
    SELECT FROM punches AS added
    WHERE added.employee_id = punch.employee_id AND added.type = punch.type
      AND added.source = 'regularized' AND added.voided_at IS NULL
      AND added.taken_at BETWEEN punch.taken_at - interval '1 hour' AND punch.taken_at + interval '1 hour'
  )`;

// A punch that was out of order on arrival can have either status by now.
const CANDIDATE_FILTERS: Record<ReviewStatus, Sql> = {
  refused: sql`rejection_code IS NOT NULL`,
  flagged: sql`flags <> '{}' AND coalesce(rejection_code, 'punch_order') = 'punch_order'`,
};

export function listReviewCandidates(
  db: Database,
  actor: AdminActor,
  query: ReviewQuery,
) {
  return queryPage<AdminPunch>(db, query, {
    select: PUNCH_COLUMNS,
    from: ALL_PUNCHES,
    where: [
      sql`company_id = ${actor.companyId}`,
      sql`flags <> '{}' OR rejection_code IS NOT NULL`,
      query.isReviewed
        ? sql`reviewed_at IS NOT NULL`
        : sql`reviewed_at IS NULL AND NOT (${IS_ANSWERED})`,
      query.status ? CANDIDATE_FILTERS[query.status] : sql`TRUE`,
      query.isGrouped ? IS_UNGROUPED_OR_LATEST : sql`TRUE`,
      filterByValue('employee_id', query.employee_id),
      filterByLocalDates('synced_at', query, actor.zoneHistory),
    ],
    orderBy: ['synced_at', 'id'],
    direction: 'DESC',
  });
}

export function findPunches(db: Database, companyId: string, ids: string[]) {
  return queryRows<AdminPunch>(
    db,
    sql`SELECT ${PUNCH_COLUMNS} FROM ${ALL_PUNCHES} WHERE company_id = ${companyId} AND id = ANY (${ids})`,
  );
}

export async function markReviewed(
  db: Database,
  companyId: string,
  ids: string[],
  now: Date,
): Promise<void> {
  for (const table of [sql`punches`, sql`refused_punches`]) {
    await executeStatement(
      db,
      sql`UPDATE ${table} SET reviewed_at = ${now} WHERE company_id = ${companyId} AND id = ANY (${ids})`,
    );
  }
}
