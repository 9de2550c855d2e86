import type { PayRules } from '@muster/domain/timesheets/pay-rules';
import type { PayCalendar, PayPeriod } from '@muster/domain/timesheets/periods';
import sql from 'sql-template-tag';
import {
  formatInstantColumn,
  toJsonArray,
  toJsonObject,
} from '../../core/db/json';
import {
  executeStatement,
  queryRow,
  toJsonParameter,
  type Database,
} from '../../core/db/query';

export interface ClosedPeriod extends PayPeriod {
  rules: PayRules;
  closed_at: string;
}

export interface CompanyCalendar extends PayCalendar {
  companyId: string;
  /** Those of the open periods. */
  rules: PayRules;
  closedPeriods: ClosedPeriod[];
}

export function getPayCalendar(db: Database, companyId: string) {
  const closedPeriods = sql`
    SELECT month, from_date AS "from", to_date AS "to", rules, ${formatInstantColumn('closed_at')}
    FROM pay_periods
    WHERE company_id = companies.id
    ORDER BY month`;
  return queryRow<CompanyCalendar>(
    db,
    sql`
      SELECT
        id AS "companyId",
        pay_period_start_day AS "startDay",
        ${toJsonObject(sql`SELECT pay_period_start_day, full_day_pct, half_day_pct, overtime_after_min`)} AS rules,
        ${toJsonArray(closedPeriods)} AS "closedPeriods"
      FROM companies
      WHERE id = ${companyId}`,
    'get_pay_calendar',
  );
}

function selectLeaveTypeNames(companyId: string) {
  return sql`ARRAY(SELECT name FROM leave_types WHERE company_id = ${companyId} ORDER BY position)`;
}

/** Those of the closing, for a closed period. */
export async function listLeaveTypeNames(
  db: Database,
  companyId: string,
  month: string,
): Promise<string[]> {
  const { names } = await queryRow<{ names: string[] }>(
    db,
    sql`
      SELECT coalesce(
        (SELECT leave_type_names FROM pay_periods WHERE company_id = ${companyId} AND month = ${month}),
        ${selectLeaveTypeNames(companyId)}
      ) AS names`,
  );
  return names;
}

export function insertClosedPeriod(
  db: Database,
  { companyId, rules }: CompanyCalendar,
  { month, from, to }: PayPeriod,
  now: Date,
) {
  return executeStatement(
    db,
    sql`
      INSERT INTO pay_periods (company_id, month, from_date, to_date, rules, leave_type_names, closed_at)
      VALUES (
        ${companyId}, ${month}, ${from}, ${to}, ${toJsonParameter(rules)},
        ${selectLeaveTypeNames(companyId)}, ${now}
      )`,
  );
}

/** Its timesheets go with it, so the dates of their adjustments count as changed again. */
export function deleteClosedPeriod(
  db: Database,
  companyId: string,
  month: string,
) {
  return executeStatement(
    db,
    sql`
      WITH deleted AS (DELETE FROM pay_periods WHERE company_id = ${companyId} AND month = ${month})
      INSERT INTO changed_dates (company_id, employee_id, from_date, to_date)
      SELECT company_id, employee_id, date, date
      FROM timesheets, json_to_recordset(adjustments) AS adjustment (date date)
      WHERE company_id = ${companyId} AND month = ${month}`,
  );
}
