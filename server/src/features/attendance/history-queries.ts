import {
  getHistoryCutoffMs,
  type PunchHistory,
} from '@muster/domain/punches/pairing';
import type { Interval } from '@muster/domain/schedule/interval';
import { toIsoInstant } from '@muster/domain/time/calendar';
import sql, { type Sql } from 'sql-template-tag';
import { formatInstantColumn, toJsonArray } from '../../core/db/json';
import { queryRow, type Database } from '../../core/db/query';

const PAIRABLE_PUNCH_COLUMNS = sql`
  id, type, source, regularized_date,
  ${formatInstantColumn('taken_at')}, ${formatInstantColumn('synced_at')}`;

export const NESTED_PUNCH_COLUMNS = sql`
  ${PAIRABLE_PUNCH_COLUMNS}, lat, lng, accuracy_m, selfie_path, inside_site, flags`;

const PROPOSED_PUNCH_COLUMNS = sql`id, date, punch_type, ${formatInstantColumn('proposed_time')}`;

export function getHistoryBounds({ startMs, endMs }: Interval) {
  return {
    cutoff: toIsoInstant(getHistoryCutoffMs(startMs)),
    end: toIsoInstant(endMs),
  };
}

/** `selectPunchHistory` for the values of `getHistoryBounds`, or columns that hold them. */
export function selectBoundedHistory(
  { cutoff, end }: Record<'cutoff' | 'end', string | Sql>,
  punchColumns = PAIRABLE_PUNCH_COLUMNS,
): Sql {
  const punches = sql`
    SELECT ${punchColumns}
    FROM punches
    WHERE employee_id = employees.id AND taken_at BETWEEN history_start AND ${end}`;
  const pendingRegularizations = sql`
    SELECT ${PROPOSED_PUNCH_COLUMNS}
    FROM regularizations
    WHERE employee_id = employees.id
      AND status = 'pending'
      AND proposed_time BETWEEN history_start AND ${end}`;
  return sql`
    SELECT
      ${toJsonArray(punches)} AS punches,
      ${toJsonArray(pendingRegularizations)} AS pending_regularizations
    FROM (
      SELECT coalesce(max(taken_at), '-infinity') AS history_start
      FROM punches
      WHERE employee_id = employees.id AND type = 'out' AND taken_at < ${cutoff}
    ) AS last_out`;
}

/**
 * Selects the `punches` and `pending_regularizations` that pairing needs to be
 * exact within `interval`; see `getHistoryCutoffMs`. Join it laterally to
 * `employees`.
 */
export function selectPunchHistory(
  interval: Interval,
  punchColumns?: Sql,
): Sql {
  return selectBoundedHistory(getHistoryBounds(interval), punchColumns);
}

export function loadPunchHistory(
  db: Database,
  employeeId: string,
  interval: Interval,
) {
  return queryRow<PunchHistory>(
    db,
    sql`
      SELECT companies.timezone, history.*
      FROM employees
      JOIN companies ON companies.id = employees.company_id
      CROSS JOIN LATERAL (${selectPunchHistory(interval)}) AS history
      WHERE employees.id = ${employeeId}`,
    'load_punch_history',
  );
}
