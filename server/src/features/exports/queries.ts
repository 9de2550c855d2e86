import type { Repayment } from '@muster/domain/advances/repayment';
import type { Advance } from '@muster/domain/advances/schemas';
import type { DateRange } from '@muster/domain/api/fields';
import type { PageQuery } from '@muster/domain/api/pagination';
import type { ExpenseClaim } from '@muster/domain/expenses/schemas';
import sql, { raw } from 'sql-template-tag';
import type { AdminActor } from '../../core/auth/actors';
import {
  EXPORT_ORDER,
  filterByEmployment,
} from '../../core/db/employee-filters';
import { filterByLocalDates } from '../../core/db/filters';
import { iteratePages } from '../../core/db/iterate-pages';
import { queryPage } from '../../core/db/pagination';
import { queryRows, type Database } from '../../core/db/query';
import type { ExportedEmployee } from './sheet';

export type ApprovedClaim = ExportedEmployee &
  Omit<ExpenseClaim, 'receipts' | 'receipt_paths'>;

export type ApprovedAdvance = ExportedEmployee & Omit<Advance, keyof Repayment>;

const RECORDS_PER_BATCH = 200;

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
export function iterateApprovedRecords<Row>(
  db: Database,
  actor: AdminActor,
  table: 'expense_claims' | 'advances',
  range: DateRange,
) {
  const fetchPage = (query: PageQuery) =>
    queryPage<Row>(db, query, {
      select: sql`record.*, code, full_name, email`,
      from: sql`${raw(table)} AS record JOIN employees ON employees.id = employee_id`,
      where: [
        sql`record.company_id = ${actor.companyId}`,
        sql`status <> 'rejected'`,
        filterByLocalDates('approved_at', range, actor.zoneHistory),
      ],
      orderBy: ['approved_at', 'record.id'],
      direction: 'ASC',
    });
  return iteratePages(fetchPage, RECORDS_PER_BATCH);
}
