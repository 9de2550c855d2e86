import type { AdvanceListQuery } from '@muster/domain/advances/admin-endpoints';
import type {
  Advance,
  AdvanceDecision,
  AdvanceEligibility,
} from '@muster/domain/advances/schemas';
import { ADVANCE_TIMESTAMP_FIELDS } from '@muster/domain/advances/status';
import type { ReviewerNotes } from '@muster/domain/api/reviewer-notes';
import sql, { raw } from 'sql-template-tag';
import type { Actor, EmployeeActor } from '../../core/auth/actors';
import { filterByActor } from '../../core/db/actor-filter';
import { filterByLocalDates, filterByValue } from '../../core/db/filters';
import { queryPage } from '../../core/db/pagination';
import {
  executeStatement,
  queryOptionalRow,
  queryRow,
  type Database,
} from '../../core/db/query';
import { IS_PUBLISHED } from '../payslips/queries';
import { assignDecision } from '../../core/writes/decide-request';

export type AdvanceRow = Omit<Advance, 'instalments'>;

const ADVANCE_COLUMNS = sql`
  id, employee_id, amount, currency, reason, months, status, reviewer_note, earlier_notes,
  created_at, approved_at, rejected_at, disbursed_at, repaid_at`;

export function listAdvanceRows(
  db: Database,
  actor: Actor,
  query: AdvanceListQuery,
) {
  return queryPage<AdvanceRow>(db, query, {
    select: ADVANCE_COLUMNS,
    from: sql`advances`,
    where: [
      filterByActor(actor),
      filterByValue('employee_id', query.employee_id),
      filterByValue('status', query.status),
      filterByLocalDates('created_at', query, actor.timeZone),
    ],
    orderBy: ['created_at', 'id'],
    direction: 'DESC',
  });
}

export function findAdvanceRow(db: Database, actor: Actor, id: string) {
  return queryOptionalRow<AdvanceRow>(
    db,
    sql`SELECT ${ADVANCE_COLUMNS} FROM advances WHERE id = ${id} AND ${filterByActor(actor)}`,
  );
}

export function getEligibility(db: Database, actor: EmployeeActor) {
  return queryRow<AdvanceEligibility>(
    db,
    sql`
      SELECT
        (
          SELECT json_build_object(
            'amount', net::text, 'currency', currency, 'month', to_char(month, 'YYYY-MM')
          )
          FROM payslips
          WHERE ${filterByActor(actor)} AND ${IS_PUBLISHED}
          ORDER BY month DESC
          LIMIT 1
        ) AS cap,
        (
          SELECT id FROM advances WHERE ${filterByActor(actor)} AND status = 'pending'
        ) AS pending_advance_id`,
  );
}

export function insertAdvance(
  db: Database,
  actor: EmployeeActor,
  advance: Pick<Advance, 'id' | 'amount' | 'currency' | 'reason' | 'months'>,
  now: Date,
) {
  return queryRow<AdvanceRow>(
    db,
    sql`
      INSERT INTO advances (
        id, company_id, employee_id, amount, currency, reason, months, created_at
      )
      VALUES (
        ${advance.id}, ${actor.companyId}, ${actor.employeeId}, ${advance.amount},
        ${advance.currency}, ${advance.reason}, ${advance.months}, ${now}
      )
      RETURNING ${ADVANCE_COLUMNS}`,
  );
}

export function updateAdvanceStatus(
  db: Database,
  id: string,
  decision: AdvanceDecision & ReviewerNotes,
  now: Date,
) {
  return executeStatement(
    db,
    sql`
      UPDATE advances
      SET ${assignDecision(decision)}, ${raw(ADVANCE_TIMESTAMP_FIELDS[decision.status])} = ${now}
      WHERE id = ${id}`,
  );
}
