import type { PageQuery } from '@muster/domain/api/pagination';
import type { LeaveBalanceListQuery } from '@muster/domain/leave/admin-endpoints';
import type {
  AdminLeaveBalance,
  LeaveBalance,
  LeaveBalanceInput,
} from '@muster/domain/leave/balance-schemas';
import sql, { type Sql } from 'sql-template-tag';
import type { EmployeeActor } from '../../core/auth/actors';
import { filterByDates, filterByValue } from '../../core/db/filters';
import { queryPage } from '../../core/db/pagination';
import { queryRows, toJsonParameter, type Database } from '../../core/db/query';

type BalanceRow = Omit<LeaveBalance, 'remaining_hours'>;

export interface SavedLeaveBalance extends Required<LeaveBalanceInput> {
  id: string;
  is_new: boolean;
}

const BALANCE_COLUMNS = sql`
  leave_types.id AS leave_type_id, name, allow_hourly, year,
  coalesce(entitled_hours, 0)::float8 AS entitled_hours,
  (coalesce(prior_used_hours, 0) + approved_hours)::float8 AS used_hours,
  pending_hours`;

/** Adds `approved_hours` and `pending_hours` to each row of `leave_types`. */
function joinChargedHours(employeeId: Sql | string, year: Sql): Sql {
  return sql`
    CROSS JOIN LATERAL (
      SELECT
        coalesce(sum(charge.hours) FILTER (WHERE status = 'approved'), 0) AS approved_hours,
        coalesce(sum(charge.hours) FILTER (WHERE status = 'pending'), 0) AS pending_hours
      FROM leave_requests AS request
      JOIN leave_charges AS charge ON charge.request_id = request.id
      WHERE request.employee_id = ${employeeId}
        AND request.end_date >= make_date(${year}, 1, 1)
        AND request.leave_type_id = leave_types.id
        AND charge.year = ${year}
    ) AS charged`;
}

/** One row for each leave type and year, whether or not a balance is stored. */
function joinEmployeeBalances(employeeId: string, years: number[]): Sql {
  return sql`
    leave_types
    CROSS JOIN unnest(${years}::integer[]) AS years (year)
    LEFT JOIN LATERAL (
      SELECT entitled_hours, prior_used_hours
      FROM leave_balances
      WHERE (company_id, employee_id, year, leave_type_id)
        = (leave_types.company_id, ${employeeId}, years.year, leave_types.id)
    ) AS stored ON TRUE
    ${joinChargedHours(employeeId, sql`years.year`)}`;
}

export function listEmployeeBalanceRows(
  db: Database,
  actor: EmployeeActor,
  year: number,
  query: PageQuery,
) {
  return queryPage<BalanceRow>(db, query, {
    select: BALANCE_COLUMNS,
    from: joinEmployeeBalances(actor.employeeId, [year]),
    where: [sql`company_id = ${actor.companyId}`],
    orderBy: ['position'],
    direction: 'ASC',
  });
}

/** Empty when the company has no such leave type. */
export function listTypeBalanceRows(
  db: Database,
  actor: EmployeeActor,
  leaveTypeId: string,
  years: number[],
) {
  return queryRows<BalanceRow>(
    db,
    sql`
      SELECT ${BALANCE_COLUMNS}
      FROM ${joinEmployeeBalances(actor.employeeId, years)}
      WHERE company_id = ${actor.companyId} AND id = ${leaveTypeId}`,
  );
}

export function listCompanyBalanceRows(
  db: Database,
  companyId: string,
  query: LeaveBalanceListQuery,
) {
  return queryPage<Omit<AdminLeaveBalance, 'remaining_hours'>>(db, query, {
    select: sql`balance.id, employee_id, prior_used_hours::float8, ${BALANCE_COLUMNS}`,
    from: sql`
      leave_balances AS balance
      JOIN leave_types ON leave_types.id = balance.leave_type_id
      ${joinChargedHours(sql`balance.employee_id`, sql`balance.year`)}`,
    where: [
      sql`balance.company_id = ${companyId}`,
      filterByValue('employee_id', query.employee_id),
      filterByValue('leave_type_id', query.leave_type_id),
      filterByValue('year', query.year?.toString()),
      filterByDates('make_date(year, 12, 31)', { from: query.from }),
      filterByDates('make_date(year, 1, 1)', { to: query.to }),
    ],
    orderBy: ['employee_id', 'year', 'balance.leave_type_id'],
    direction: 'ASC',
  });
}

/** Returns only the rows that it created or changed. Keys must be distinct. */
export function upsertBalanceRows(
  db: Database,
  companyId: string,
  inputs: LeaveBalanceInput[],
) {
  return queryRows<SavedLeaveBalance>(
    db,
    sql`
      WITH merged AS (
        SELECT
          employee_id, year, leave_type_id,
          coalesce(input.entitled_hours, stored.entitled_hours, 0) AS entitled_hours,
          coalesce(input.prior_used_hours, stored.prior_used_hours, 0) AS prior_used_hours
        FROM json_populate_recordset(NULL::leave_balances, ${toJsonParameter(inputs)}) AS input
        -- LIMIT forces a lookup for each input; a join would read all of the company's rows.
        LEFT JOIN LATERAL (
          SELECT entitled_hours, prior_used_hours
          FROM leave_balances
          WHERE (company_id, employee_id, year, leave_type_id)
            = (${companyId}, input.employee_id, input.year, input.leave_type_id)
          LIMIT 1
        ) AS stored ON true
      )
      INSERT INTO leave_balances AS balance (
        company_id, employee_id, year, leave_type_id, entitled_hours, prior_used_hours
      )
      SELECT ${companyId}, * FROM merged
      ON CONFLICT (company_id, employee_id, year, leave_type_id) DO UPDATE
      SET entitled_hours = excluded.entitled_hours,
        prior_used_hours = excluded.prior_used_hours
      WHERE (balance.entitled_hours, balance.prior_used_hours)
        <> (excluded.entitled_hours, excluded.prior_used_hours)
      RETURNING
        id, employee_id, year, leave_type_id,
        entitled_hours::float8, prior_used_hours::float8,
        xmax = 0 AS is_new`,
  );
}
