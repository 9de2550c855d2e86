import type { AdminListQuery } from '@muster/domain/api/pagination';
import type { AdminPunch } from '@muster/domain/punches/schemas';
import sql from 'sql-template-tag';
import type { AdminActor } from '../../core/auth/actors';
import { filterByLocalDates, filterByValue } from '../../core/db/filters';
import { queryPage } from '../../core/db/pagination';
import { queryOptionalRow, type Database } from '../../core/db/query';
import { PUNCH_COLUMNS, REJECTED_PUNCHES } from './queries';

export type ReviewStatus = 'refused' | 'flagged';

// A refusal needs no review once a punch of its type was added within an hour of it.
const PUNCHES_FOR_REVIEW = sql`(
  SELECT *, 'refused' AS review_status, coalesce(taken_at, synced_at) AS listed_at
  FROM ${REJECTED_PUNCHES}
  WHERE NOT EXISTS (
    SELECT FROM punches
    WHERE employee_id = rejected.employee_id AND type = rejected.type AND source = 'regularized'
      AND taken_at BETWEEN rejected.taken_at - interval '1 hour' AND rejected.taken_at + interval '1 hour'
  )
  UNION ALL
  SELECT *, 'flagged', taken_at FROM punches WHERE flags <> '{}' AND rejection_code IS NULL
) AS for_review`;

export function listPunchesForReview(
  db: Database,
  actor: AdminActor,
  query: AdminListQuery & { status?: ReviewStatus },
) {
  return queryPage<AdminPunch>(db, query, {
    select: PUNCH_COLUMNS,
    from: PUNCHES_FOR_REVIEW,
    where: [
      sql`company_id = ${actor.companyId}`,
      filterByValue('employee_id', query.employee_id),
      filterByValue('review_status', query.status),
      filterByLocalDates('listed_at', query, actor.timeZone),
    ],
    orderBy: ['listed_at', 'id'],
    direction: 'DESC',
  });
}

export function findPunch(db: Database, companyId: string, id: string) {
  return queryOptionalRow<AdminPunch>(
    db,
    sql`
      SELECT ${PUNCH_COLUMNS}
      FROM (SELECT * FROM punches UNION ALL SELECT * FROM ${REJECTED_PUNCHES}) AS all_punches
      WHERE company_id = ${companyId} AND id = ${id}`,
  );
}
