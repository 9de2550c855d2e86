import type { Repayment } from '@muster/domain/advances/repayment';
import type {
  Advance,
  AdvanceDecision,
  AdvanceEligibility,
} from '@muster/domain/advances/schemas';
import { ADVANCE_TIMESTAMP_FIELDS } from '@muster/domain/advances/status';
import type { PageQuery, StatusListQuery } from '@muster/domain/api/pagination';
import type { ReviewerNotes } from '@muster/domain/api/reviewer-notes';
import type { Employee } from '@muster/domain/employees/schemas';
import sql, { raw, type Sql } from 'sql-template-tag';
import type { Actor, EmployeeActor } from '../../core/auth/actors';
import { filterByActor, filterByListQuery } from '../../core/db/actor-filter';
import { filterByLocalDates } from '../../core/db/filters';
import { queryPage } from '../../core/db/pagination';
import {
  executeStatement,
  queryOptionalRow,
  queryRow,
  queryRows,
  type Database,
} from '../../core/db/query';
import { IS_PUBLISHED } from '../payslips/queries';
import { assignDecision } from '../../core/writes/decide-request';
import type { Write } from '../../core/writes/run-write';

export interface AdvanceRow extends Omit<Advance, keyof Repayment> {
  /** The repayment months whose payslip was published before any `repaid_at`. */
  payslip_months: string[];
}

export type AdvanceWithEmployee = AdvanceRow &
  Pick<Employee, 'code' | 'full_name' | 'email'>;

/** `firstDay` is the first date of a month. */
function filterByRepaymentMonth(firstDay: Sql): Sql {
  return sql`${firstDay} > disbursed_on AND ${firstDay} <= disbursed_on + make_interval(months => months)`;
}

const ADVANCE_COLUMNS = sql`
  id, employee_id, amount, currency, reason, months, status, reviewer_note, earlier_notes,
  created_at, approved_at, rejected_at, disbursed_at, disbursed_on, repaid_at,
  ARRAY(
    SELECT to_char(month, 'YYYY-MM')
    FROM payslips
    WHERE payslips.employee_id = advances.employee_id
      AND ${filterByRepaymentMonth(sql`month`)}
      AND ${IS_PUBLISHED}
      AND (repaid_at IS NULL OR first_published_at <= repaid_at)
  ) AS payslip_months`;

export function listAdvanceRows(
  db: Database,
  actor: Actor,
  query: StatusListQuery,
) {
  return queryPage<AdvanceRow>(db, query, {
    select: ADVANCE_COLUMNS,
    from: sql`advances`,
    where: [
      filterByListQuery(actor, query),
      filterByLocalDates('created_at', query, actor.zoneHistory),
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

export function listUnrepaidAdvanceRows(db: Database, employeeIds: string[]) {
  return queryRows<AdvanceRow>(
    db,
    sql`
      SELECT ${ADVANCE_COLUMNS}
      FROM advances
      WHERE employee_id = ANY (${employeeIds}) AND status IN ('approved', 'disbursed')
      ORDER BY created_at, id`,
  );
}

export function listAdvancesInRepayment(
  db: Database,
  companyId: string,
  month: string,
  query: PageQuery,
) {
  return queryPage<AdvanceWithEmployee>(db, query, {
    select: sql`${ADVANCE_COLUMNS}, employee.*`,
    from: sql`
      advances,
      LATERAL (SELECT code, full_name, email FROM employees WHERE id = employee_id) AS employee`,
    where: [
      sql`company_id = ${companyId}`,
      filterByRepaymentMonth(sql`to_date(${month}, 'YYYY-MM')`),
    ],
    orderBy: ['disbursed_on', 'id'],
    direction: 'ASC',
  });
}

export function getAdvanceLimits(db: Database, actor: EmployeeActor) {
  return queryRow<Pick<AdvanceEligibility, 'cap' | 'pending_advance_id'>>(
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
  { db, now, today }: Write,
  id: string,
  decision: AdvanceDecision & ReviewerNotes,
) {
  const payoutDate = decision.status === 'disbursed' ? today : null;
  return executeStatement(
    db,
    sql`
      UPDATE advances
      SET ${assignDecision(decision)},
        ${raw(ADVANCE_TIMESTAMP_FIELDS[decision.status])} = ${now},
        disbursed_on = coalesce(disbursed_on, ${payoutDate})
      WHERE id = ${id}`,
  );
}
