import type { AdminListQuery } from '@muster/domain/api/pagination';
import type { NewShift, Shift } from '@muster/domain/schedule/schemas';
import sql from 'sql-template-tag';
import { filterByDates, filterByValue } from '../../core/db/filters';
import { queryPage } from '../../core/db/pagination';
import {
  queryOptionalRow,
  queryRows,
  toJsonParameter,
  type Database,
} from '../../core/db/query';

export interface ChangedShift extends Shift {
  is_new: boolean;
}

const SHIFT_COLUMNS = sql`id, employee_id, date, kind, start_time, end_time, site_id, works_on_holiday`;

export function listShifts(
  db: Database,
  companyId: string,
  query: AdminListQuery,
) {
  return queryPage<Shift>(db, query, {
    select: SHIFT_COLUMNS,
    from: sql`shifts`,
    where: [
      sql`company_id = ${companyId}`,
      filterByValue('employee_id', query.employee_id),
      filterByDates('date', query),
    ],
    orderBy: ['date', 'employee_id'],
    direction: 'ASC',
  });
}

/** The stored rows with the employee and date of `shifts`. */
export function listMatchingShifts(db: Database, shifts: NewShift[]) {
  return queryRows<Shift>(
    db,
    sql`
      SELECT ${SHIFT_COLUMNS}
      FROM unnest(
        ${shifts.map(shift => shift.employee_id)}::uuid[],
        ${shifts.map(shift => shift.date)}::date[]
      ) AS keys (employee_id, date)
      JOIN shifts USING (employee_id, date)
      ORDER BY date, employee_id`,
  );
}

/**
 * Returns only the rows that changed, by employee and date. Writing in that
 * order also keeps two concurrent calls from deadlocking.
 */
export function upsertShifts(
  db: Database,
  companyId: string,
  shifts: NewShift[],
) {
  return queryRows<ChangedShift>(
    db,
    sql`
      INSERT INTO shifts (company_id, employee_id, date, kind, start_time, end_time, site_id, works_on_holiday)
      SELECT
        ${companyId}, employee_id, date, kind,
        CASE WHEN kind = 'work' THEN start_time END,
        CASE WHEN kind = 'work' THEN end_time END,
        CASE WHEN kind = 'work' THEN site_id END,
        coalesce(works_on_holiday, false)
      FROM json_populate_recordset(NULL::shifts, ${toJsonParameter(shifts)})
      ORDER BY employee_id, date
      ON CONFLICT (employee_id, date) DO UPDATE
      SET kind = excluded.kind,
        start_time = excluded.start_time,
        end_time = excluded.end_time,
        site_id = excluded.site_id,
        works_on_holiday = excluded.works_on_holiday
      WHERE (shifts.kind, shifts.start_time, shifts.end_time, shifts.site_id, shifts.works_on_holiday)
        IS DISTINCT FROM
        (excluded.kind, excluded.start_time, excluded.end_time, excluded.site_id, excluded.works_on_holiday)
      RETURNING ${SHIFT_COLUMNS}, xmax = 0 AS is_new`,
  );
}

export function deleteShiftRow(db: Database, employeeId: string, date: string) {
  return queryOptionalRow<Shift>(
    db,
    sql`DELETE FROM shifts WHERE employee_id = ${employeeId} AND date = ${date} RETURNING ${SHIFT_COLUMNS}`,
  );
}
