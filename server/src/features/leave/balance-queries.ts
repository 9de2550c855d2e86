import type { LeaveBalanceListQuery } from '@muster/domain/leave/admin-endpoints';
import type {
  AdminLeaveBalance,
  LeaveBalanceInput,
} from '@muster/domain/leave/balance-schemas';
import sql, { type Sql } from 'sql-template-tag';
import { filterByEmployment } from '../../core/db/employee-filters';
import { filterByDates, filterByValue } from '../../core/db/filters';
import { queryPage } from '../../core/db/pagination';
import { queryRows, toJsonParameter, type Database } from '../../core/db/query';

type BalanceKey = Pick<
  AdminLeaveBalance,
  'id' | 'employee_id' | 'leave_type_id' | 'year' | 'prior_used_hours'
>;

export interface SavedLeaveBalance extends Required<LeaveBalanceInput> {
  id: string;
  is_new: boolean;
}

/** The types in which an employee can have hours in `year` without a stored balance. */
function selectDerivedBalances(year: number): Sql {
  const range = { from: `${year}-01-01`, to: `${year}-12-31` };
  const isOwn = sql`employee_id = employees.id AND leave_type_id = leave_types.id`;
  return sql`
    SELECT md5(concat(employees.id, id, ${year}::integer))::uuid, id, ${year}::integer, 0
    FROM leave_types
    WHERE company_id = employees.company_id
      AND NOT EXISTS (
        SELECT FROM leave_balances
        WHERE company_id = employees.company_id AND ${isOwn} AND year = ${year}
      )
      AND (
        (accrual <> 'none' OR carry_forward_max_hours > 0 OR earlier_policies <> '[]')
          AND ${filterByEmployment(range)}
        OR EXISTS (
          SELECT FROM leave_adjustments WHERE ${isOwn} AND ${filterByDates('date', range)}
        )
        OR EXISTS (
          SELECT FROM leave_requests
          WHERE ${isOwn} AND end_date >= ${range.from} AND start_date <= ${range.to}
        )
      )`;
}

/** The stored balances of any year, and the derived ones of `derivedYear`. */
export function listBalanceKeys(
  db: Database,
  companyId: string,
  query: LeaveBalanceListQuery,
  derivedYear: number,
) {
  return queryPage<BalanceKey>(db, query, {
    select: sql`
      balance.id, employees.id AS employee_id, leave_type_id, year, prior_used_hours::float8`,
    from: sql`
      employees
      CROSS JOIN LATERAL (
        SELECT id, leave_type_id, year, prior_used_hours
        FROM leave_balances
        WHERE company_id = employees.company_id AND employee_id = employees.id
        UNION ALL
        ${selectDerivedBalances(derivedYear)}
      ) AS balance`,
    where: [
      sql`company_id = ${companyId}`,
      filterByValue('employees.id', query.employee_id),
      filterByValue('leave_type_id', query.leave_type_id),
      filterByValue('year', query.year?.toString()),
      filterByDates('make_date(year, 12, 31)', { from: query.from }),
      filterByDates('make_date(year, 1, 1)', { to: query.to }),
    ],
    orderBy: ['employees.id', 'year', 'leave_type_id'],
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
          CASE
            WHEN item -> 'entitled_hours' IS NULL THEN stored.entitled_hours
            ELSE input.entitled_hours
          END AS entitled_hours,
          coalesce(input.prior_used_hours, stored.prior_used_hours, 0) AS prior_used_hours
        FROM json_array_elements(${toJsonParameter(inputs)}) AS item
        CROSS JOIN json_populate_record(NULL::leave_balances, item) AS input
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
        IS DISTINCT FROM (excluded.entitled_hours, excluded.prior_used_hours)
      RETURNING
        id, employee_id, year, leave_type_id,
        entitled_hours::float8, prior_used_hours::float8,
        xmax = 0 AS is_new`,
  );
}
