import type { DateRange } from '@muster/domain/api/fields';
import sql, { type Sql } from 'sql-template-tag';
import { filterByDates } from './filters';

// Each of these is for a statement that reads `employees`.

/** By e-mail address, or by code for those who have none. */
export const EMPLOYEE_ORDER = ['coalesce(email, lower(code))', 'employees.id'];

/** By code, with E2 before E10. */
export const EXPORT_ORDER = sql`length(code), code, email, employees.id`;

/** Those with an employment period that overlaps the inclusive dates. */
export function filterByEmployment({ from, to }: Partial<DateRange>): Sql {
  const overlapsRange = sql`
    ${filterByDates("coalesce(left_on, 'infinity')", { from })}
    AND ${filterByDates('joined_on', { to })}`;
  return sql`(
    ${overlapsRange}
    OR earlier_periods <> '[]' AND EXISTS (
      SELECT FROM jsonb_to_recordset(earlier_periods) AS period (joined_on date, left_on date)
      WHERE ${overlapsRange}
    )
  )`;
}

/** Those who are neither deactivated nor leavers. */
export function filterCurrentStaff(today: string | Sql): Sql {
  return sql`active AND (left_on IS NULL OR left_on >= ${today})`;
}
