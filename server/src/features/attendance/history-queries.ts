import type { HistoryBounds } from '@muster/domain/attendance/input-bounds';
import type {
  PunchHistory,
  PunchRecords,
} from '@muster/domain/punches/history';
import type { DateRange } from '@muster/domain/api/fields';
import {
  buildDayPlans,
  type ScheduleSources,
} from '@muster/domain/schedule/day-plans';
import { toIsoInstant } from '@muster/domain/time/calendar';
import sql, { type Sql } from 'sql-template-tag';
import { formatInstantColumn, toJsonArray } from '../../core/db/json';
import { queryRow, queryRows, type Database } from '../../core/db/query';
import { selectScheduleColumns } from '../plans/queries';

/** `HistoryBounds` as parameters, or as the columns that hold them. */
type SqlBounds = Record<'start' | 'end' | 'from' | 'to', string | Sql>;

export interface HistoryRow extends PunchRecords, ScheduleSources {}

const PAIRABLE_PUNCH_COLUMNS = sql`
  id, type, source, regularized_date,
  ${formatInstantColumn('taken_at')}, ${formatInstantColumn('synced_at')}`;

export const NESTED_PUNCH_COLUMNS = sql`
  ${PAIRABLE_PUNCH_COLUMNS}, lat, lng, accuracy_m, selfie_path, inside_site, flags,
  site_id, (SELECT name FROM sites WHERE id = punches.site_id) AS site_name`;

export function toSqlBounds({ startMs, endMs, from, to }: HistoryBounds) {
  return { start: toIsoInstant(startMs), end: toIsoInstant(endMs), from, to };
}

function filterRegularizations({ from, to }: SqlBounds): Sql {
  return sql`regularizations.employee_id = employees.id AND date BETWEEN ${from} AND ${to}`;
}

function selectDiscardedPunches(bounds: SqlBounds): Sql {
  return sql`
    SELECT type, ${formatInstantColumn('taken_at')}, ${formatInstantColumn('reported_at')}
    FROM (
      SELECT type, taken_at, created_at AS reported_at
      FROM regularizations, LATERAL (
        VALUES (punch_type, proposed_time), ('out', CASE WHEN ended_duty THEN created_at END)
      ) AS report (type, taken_at)
      WHERE ${filterRegularizations(bounds)}
        AND created_by IS NULL AND status IN ('rejected', 'withdrawn')
        AND taken_at IS NOT NULL
      UNION ALL
      SELECT type, taken_at, created_at
      FROM regularizations
      JOIN punches ON punches.id = replaces_punch_id
      WHERE ${filterRegularizations(bounds)}
        AND created_by IS NOT NULL AND status = 'approved'
        AND (source = 'app' OR regularized_date IS NOT NULL)
    ) AS discarded`;
}

/** The columns of `HistoryRow`, for a statement that reads `employees`. */
export function selectHistoryColumns(
  bounds: SqlBounds,
  punchColumns = PAIRABLE_PUNCH_COLUMNS,
): Sql {
  const punches = sql`
    SELECT ${punchColumns}
    FROM punches
    WHERE employee_id = employees.id
      AND taken_at BETWEEN ${bounds.start} AND ${bounds.end}
      AND voided_at IS NULL
    ORDER BY punches.taken_at`;
  const pendingRegularizations = sql`
    SELECT id, date, punch_type, replaces_punch_id, ${formatInstantColumn('proposed_time')}
    FROM regularizations
    WHERE ${filterRegularizations(bounds)} AND status = 'pending'
    ORDER BY regularizations.proposed_time, id`;
  return sql`
    ${toJsonArray(punches)} AS punches,
    ${toJsonArray(pendingRegularizations)} AS pending_regularizations,
    ${toJsonArray(selectDiscardedPunches(bounds))} AS discarded_punches,
    ${selectScheduleColumns(sql`employees.company_id`, bounds)}`;
}

/** A JSON array of `VoidedPunch`, for a statement that reads `employees`. */
export function selectVoidedPunches(bounds: SqlBounds): Sql {
  return toJsonArray(sql`
    SELECT
      punch.*,
      date AS work_date,
      decisions -> -1 ->> 'decided_by' AS voided_by,
      CASE status WHEN 'approved' THEN reason ELSE reviewer_note END AS void_reason
    FROM regularizations
    CROSS JOIN LATERAL (
      SELECT ${NESTED_PUNCH_COLUMNS}, ${formatInstantColumn('voided_at')}
      FROM punches
      WHERE id = CASE status WHEN 'approved' THEN replaces_punch_id ELSE punch_id END
    ) AS punch
    WHERE ${filterRegularizations(bounds)}
    ORDER BY punch.taken_at`);
}

export function toPunchHistory(
  row: HistoryRow,
  range: DateRange,
): PunchHistory {
  return {
    timezone: row.company.timezone,
    plans: buildDayPlans(row, range),
    punches: row.punches,
    pending_regularizations: row.pending_regularizations,
    discarded_punches: row.discarded_punches,
  };
}

export async function loadPunchHistory(
  db: Database,
  employeeId: string,
  bounds: HistoryBounds,
): Promise<PunchHistory> {
  const row = await queryRow<HistoryRow>(
    db,
    sql`SELECT ${selectHistoryColumns(toSqlBounds(bounds))} FROM employees WHERE id = ${employeeId}`,
    'load_punch_history',
  );
  return toPunchHistory(row, bounds);
}

export async function loadHistoriesByEmployee(
  db: Database,
  employeeIds: string[],
  bounds: HistoryBounds,
): Promise<Map<string, PunchHistory>> {
  const rows = await queryRows<HistoryRow & { id: string }>(
    db,
    sql`
      SELECT id, ${selectHistoryColumns(toSqlBounds(bounds))}
      FROM employees
      WHERE id = ANY (${employeeIds})`,
  );
  return new Map(rows.map(row => [row.id, toPunchHistory(row, bounds)]));
}
