import type { LeaveLedger } from '@muster/domain/leave/ledger-schemas';
import sql, { type Sql } from 'sql-template-tag';
import {
  formatTimeColumn,
  toJsonArray,
  toJsonObject,
} from '../../core/db/json';
import {
  queryOptionalRow,
  queryRows,
  type Database,
} from '../../core/db/query';
import { requireRecord } from '../../core/errors';
import type { EmployeeScope } from '../plans/queries';
import { TYPE_COLUMNS } from './type-queries';

/**
 * The columns of `LeaveLedger`, for a statement that reads `employees`. An
 * earlier year matters only through its remainder, so it is read as one sum.
 */
function selectLedgerColumns(companyId: string, firstYear: number): Sql {
  const firstDate = `${firstYear}-01-01`;
  const types = sql`
    SELECT ${TYPE_COLUMNS} FROM leave_types WHERE company_id = ${companyId} ORDER BY position`;
  const allowances = sql`
    SELECT leave_type_id, year, entitled_hours, prior_used_hours
    FROM leave_balances
    WHERE company_id = ${companyId} AND employee_id = employees.id`;
  const adjustments = sql`
    SELECT leave_type_id, date, hours, reason
    FROM leave_adjustments
    WHERE employee_id = employees.id AND date >= ${firstDate}
    ORDER BY date, created_at`;
  const isActive = sql`employee_id = employees.id AND status IN ('pending', 'approved')`;
  const requests = sql`
    SELECT
      id, leave_type_id, status, unit, start_date, end_date, half, requested_hours,
      applied_on, counted_dates, cancelled_dates, ${formatTimeColumn('start_time')}
    FROM leave_requests
    WHERE ${isActive} AND end_date >= ${firstDate}
    ORDER BY start_date, created_at`;
  // Such a request, which is nearly every one, needs no lookup of its charges.
  const isWithinYear = sql`(date_part('year', start_date) = date_part('year', end_date))`;
  const earlierTotals = sql`
    SELECT leave_type_id, year, sum(hours) AS hours
    FROM (
      SELECT leave_type_id, year, -charge.hours AS hours
      FROM leave_requests AS request
      CROSS JOIN LATERAL (
        SELECT date_part('year', start_date)::integer, request.hours WHERE ${isWithinYear}
        UNION ALL
        SELECT year, hours FROM leave_charges WHERE request_id = id AND NOT ${isWithinYear}
      ) AS charge (year, hours)
      WHERE ${isActive} AND start_date < ${firstDate} AND year < ${firstYear}
      UNION ALL
      SELECT leave_type_id, date_part('year', date)::integer, hours
      FROM leave_adjustments
      WHERE employee_id = employees.id AND date < ${firstDate}
    ) AS entry
    GROUP BY leave_type_id, year`;
  return sql`
    ${firstYear}::integer AS first_year,
    ${toJsonObject(sql`SELECT joined_on, left_on, earlier_periods`)} AS employment,
    ${toJsonArray(types)} AS types,
    ${toJsonArray(allowances)} AS allowances,
    ${toJsonArray(adjustments)} AS adjustments,
    ${toJsonArray(requests)} AS requests,
    ${toJsonArray(earlierTotals)} AS earlier_totals`;
}

export function selectLeaveLedger(
  { companyId, employeeId }: EmployeeScope,
  firstYear: number,
): Sql {
  return sql`
    SELECT ${selectLedgerColumns(companyId, firstYear)}
    FROM employees
    WHERE company_id = ${companyId} AND id = ${employeeId}`;
}

export async function getLeaveLedger(
  db: Database,
  employee: EmployeeScope,
  firstYear: number,
): Promise<LeaveLedger> {
  const ledger = await queryOptionalRow<LeaveLedger>(
    db,
    selectLeaveLedger(employee, firstYear),
    'get_leave_ledger',
  );
  return requireRecord(ledger, 'employee');
}

export async function getLedgersByEmployee(
  db: Database,
  companyId: string,
  employeeIds: string[],
  firstYear: number,
): Promise<Map<string, LeaveLedger>> {
  const rows = await queryRows<LeaveLedger & { id: string }>(
    db,
    sql`
      SELECT id, ${selectLedgerColumns(companyId, firstYear)}
      FROM employees
      WHERE id = ANY (${employeeIds})`,
  );
  return new Map(rows.map(row => [row.id, row]));
}
