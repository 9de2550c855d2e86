import type { DateRange } from '@muster/domain/api/fields';
import type { MusterRollEntry } from '@muster/domain/exports/muster-roll';
import type { PendingLeave } from '@muster/domain/timesheets/compute';
import type {
  Timesheet,
  TimesheetDay,
  Adjustment,
} from '@muster/domain/timesheets/schemas';
import sql from 'sql-template-tag';
import {
  executeStatement,
  queryRows,
  toJsonParameter,
  type Database,
} from '../../core/db/query';
import type { TimesheetEmployee } from './employee-queries';

export interface TimesheetRow extends Pick<
  Timesheet,
  'employee_id' | 'totals' | 'days' | 'adjustments' | 'exceptions'
> {
  employee: TimesheetEmployee;
}

/** All that closing stores of one employee's period. */
export interface MusterRollRow extends TimesheetRow {
  roll: MusterRollEntry;
}

export type Confirmation = Pick<
  Timesheet,
  'employee_id' | 'month' | 'figures_digest' | 'confirmed_at'
>;

const COLUMNS = sql`employee_id, employee, totals, days, adjustments, exceptions, roll`;

export function insertTimesheets(
  db: Database,
  companyId: string,
  month: string,
  rows: MusterRollRow[],
) {
  return executeStatement(
    db,
    sql`
      INSERT INTO timesheets (company_id, month, ${COLUMNS})
      SELECT ${companyId}, ${month}, ${COLUMNS}
      FROM json_populate_recordset(NULL::timesheets, ${toJsonParameter(rows)})`,
  );
}

export function listClosedTimesheets(
  db: Database,
  month: string,
  employeeIds: string[],
) {
  return queryRows<MusterRollRow>(
    db,
    sql`
      SELECT ${COLUMNS}
      FROM timesheets
      WHERE employee_id = ANY (${employeeIds}) AND month = ${month}
      ORDER BY position`,
  );
}

/** The days that `month` was closed with, and the adjustments of every later closing. */
export function listStoredEntries(
  db: Database,
  month: string,
  employeeIds: string[],
) {
  return queryRows<{
    employee_id: string;
    entries: (TimesheetDay | Adjustment)[];
  }>(
    db,
    sql`
      SELECT employee_id, CASE month WHEN ${month} THEN days ELSE adjustments END AS entries
      FROM timesheets
      WHERE employee_id = ANY (${employeeIds}) AND month >= ${month}`,
  );
}

export function listPendingLeave(
  db: Database,
  employeeIds: string[],
  { from, to }: DateRange,
) {
  return queryRows<PendingLeave & { employee_id: string }>(
    db,
    sql`
      SELECT
        employee_id, date,
        CASE status WHEN 'pending' THEN 'pending_leave' ELSE 'pending_cancellation' END AS kind
      FROM leave_requests AS request, unnest(counted_dates) AS date
      WHERE employee_id = ANY (${employeeIds})
        AND end_date >= ${from} AND date BETWEEN ${from} AND ${to}
        AND (
          status = 'pending' OR EXISTS (
            SELECT FROM leave_cancellations
            WHERE leave_request_id = request.id
              AND status = 'pending' AND date BETWEEN start_date AND end_date
          )
        )`,
  );
}

export function listConfirmations(
  db: Database,
  month: string,
  employeeIds: string[],
) {
  return queryRows<Confirmation>(
    db,
    sql`SELECT * FROM timesheet_confirmations WHERE employee_id = ANY (${employeeIds}) AND month = ${month}`,
  );
}

export function upsertConfirmation(
  db: Database,
  { employee_id, month, figures_digest, confirmed_at }: Confirmation,
) {
  return executeStatement(
    db,
    sql`
      INSERT INTO timesheet_confirmations (employee_id, month, figures_digest, confirmed_at)
      VALUES (${employee_id}, ${month}, ${figures_digest}, ${confirmed_at})
      ON CONFLICT (employee_id, month) DO UPDATE
      SET figures_digest = excluded.figures_digest, confirmed_at = excluded.confirmed_at`,
  );
}
