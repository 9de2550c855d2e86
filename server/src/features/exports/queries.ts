import type { Repayment } from '@muster/domain/advances/repayment';
import type { Advance } from '@muster/domain/advances/schemas';
import type { DateRange } from '@muster/domain/api/fields';
import type { PageQuery } from '@muster/domain/api/pagination';
import type { ExpenseClaim } from '@muster/domain/expenses/schemas';
import sql, { type Sql } from 'sql-template-tag';
import type { AdminActor } from '../../core/auth/actors';
import {
  EXPORT_ORDER,
  filterByEmployment,
} from '../../core/db/employee-filters';
import { filterByLocalDates } from '../../core/db/filters';
import { queryPage } from '../../core/db/pagination';
import { queryRows, type Database } from '../../core/db/query';
import type { ExportedEmployee } from './sheet';

export type ApprovedClaim = ExportedEmployee &
  Omit<ExpenseClaim, 'receipts' | 'receipt_paths'>;

export type ApprovedAdvance = ExportedEmployee & Omit<Advance, keyof Repayment>;

type ApprovalQuery = DateRange & PageQuery;

export function listEmployeesInRange(
  db: Database,
  companyId: string,
  range: DateRange,
) {
  return queryRows<ExportedEmployee & { id: string }>(
    db,
    sql`
      SELECT id, code, full_name, email
      FROM employees
      WHERE company_id = ${companyId} AND ${filterByEmployment(range)}
      ORDER BY ${EXPORT_ORDER}`,
  );
}

/** A record that was rejected after its approval keeps `approved_at`, and is left out. */
function listApprovedRecords<Row>(
  db: Database,
  actor: AdminActor,
  table: Sql,
  query: ApprovalQuery,
) {
  return queryPage<Row>(db, query, {
    select: sql`record.*, code, full_name, email`,
    from: sql`${table} AS record JOIN employees ON employees.id = employee_id`,
    where: [
      sql`record.company_id = ${actor.companyId}`,
      sql`status <> 'rejected'`,
      filterByLocalDates('approved_at', query, actor.timeZone),
    ],
    orderBy: ['approved_at', 'record.id'],
    direction: 'ASC',
  });
}

export function listApprovedClaims(
  db: Database,
  actor: AdminActor,
  query: ApprovalQuery,
) {
  return listApprovedRecords<ApprovedClaim>(
    db,
    actor,
    sql`expense_claims`,
    query,
  );
}

export function listApprovedAdvances(
  db: Database,
  actor: AdminActor,
  query: ApprovalQuery,
) {
  return listApprovedRecords<ApprovedAdvance>(db, actor, sql`advances`, query);
}
