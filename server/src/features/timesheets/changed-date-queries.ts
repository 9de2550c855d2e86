import type { DateRange } from '@muster/domain/api/fields';
import sql, { type Sql } from 'sql-template-tag';
import {
  executeStatement,
  queryRows,
  type Database,
} from '../../core/db/query';

/** A long duty lets a punch or a shift alter the figures of a date this far away. */
export const MAX_REACH_DAYS = 7;

/** The parts of `range` that changes can have reached, for a statement that reads `employees`. */
export function selectChangedRanges({ from, to }: DateRange): Sql {
  const selectWhere = (condition: Sql) => sql`
    SELECT
      greatest(from_date - ${MAX_REACH_DAYS}::integer, ${from}) AS "from",
      least(to_date + ${MAX_REACH_DAYS}::integer, ${to}) AS "to"
    FROM changed_dates
    WHERE company_id = employees.company_id AND ${condition}`;
  // A union, unlike OR, lets each half use the index.
  return sql`
    SELECT *
    FROM (
      ${selectWhere(sql`employee_id = employees.id`)}
      UNION ${selectWhere(sql`employee_id IS NULL`)}
    ) AS changed
    WHERE "from" <= "to"`;
}

export function listChangedRanges(
  db: Database,
  employeeIds: string[],
  range: DateRange,
) {
  return queryRows<DateRange & { employee_id: string }>(
    db,
    sql`
      SELECT employees.id AS employee_id, changed.*
      FROM employees, LATERAL (${selectChangedRanges(range)}) AS changed
      WHERE employees.id = ANY (${employeeIds})`,
  );
}

export async function listChangeIds(
  db: Database,
  companyId: string,
): Promise<number[]> {
  const rows = await queryRows<{ id: number }>(
    db,
    sql`SELECT id FROM changed_dates WHERE company_id = ${companyId}`,
  );
  return rows.map(row => row.id);
}

export function deleteChanges(db: Database, ids: number[]) {
  return executeStatement(
    db,
    sql`DELETE FROM changed_dates WHERE id = ANY (${ids})`,
  );
}
