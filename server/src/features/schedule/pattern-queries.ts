import type { PageQuery } from '@muster/domain/api/pagination';
import type {
  EmployeePattern,
  PatternStart,
  ShiftPattern,
} from '@muster/domain/schedule/pattern-schemas';
import sql from 'sql-template-tag';
import { queryPage } from '../../core/db/pagination';
import {
  executeStatement,
  queryOptionalRow,
  queryRow,
  toJsonParameter,
  type Database,
} from '../../core/db/query';

const PATTERN_COLUMNS = sql`id, company_id, name, days, works_on_holidays`;

export function listPatterns(
  db: Database,
  companyId: string,
  query: PageQuery,
) {
  return queryPage<ShiftPattern>(db, query, {
    select: PATTERN_COLUMNS,
    from: sql`shift_patterns`,
    where: [sql`company_id = ${companyId}`],
    orderBy: ['lower(name)'],
    direction: 'ASC',
  });
}

export function insertPattern(
  db: Database,
  companyId: string,
  { name, days, works_on_holidays }: Omit<ShiftPattern, 'id' | 'company_id'>,
) {
  const siteIds = [...new Set(days.flatMap(day => day.site_id ?? []))];
  return queryRow<ShiftPattern>(
    db,
    sql`
      INSERT INTO shift_patterns (company_id, name, days, site_ids, works_on_holidays)
      VALUES (${companyId}, ${name}, ${toJsonParameter(days)}, ${siteIds}, ${works_on_holidays})
      RETURNING ${PATTERN_COLUMNS}`,
  );
}

export function deletePatternRow(db: Database, companyId: string, id: string) {
  return queryOptionalRow<Pick<ShiftPattern, 'name' | 'days'>>(
    db,
    sql`DELETE FROM shift_patterns WHERE company_id = ${companyId} AND id = ${id} RETURNING name, days`,
  );
}

export function listEmployeePatternRows(
  db: Database,
  employeeId: string,
  query: PageQuery,
) {
  return queryPage<EmployeePattern>(db, query, {
    select: sql`employee_id, pattern_id, starts_on`,
    from: sql`employee_patterns`,
    where: [sql`employee_id = ${employeeId}`],
    orderBy: ['starts_on'],
    direction: 'DESC',
  });
}

/** Also removes the patterns that would have started later. */
export function replacePatternsFrom(
  db: Database,
  companyId: string,
  employeeIds: string[],
  { pattern_id, starts_on }: PatternStart,
) {
  return executeStatement(
    db,
    sql`
      WITH superseded AS (
        DELETE FROM employee_patterns
        WHERE employee_id = ANY (${employeeIds}) AND starts_on > ${starts_on}
      ),
      ended AS (
        UPDATE employee_patterns
        SET ends_on = ${starts_on}::date - 1
        WHERE employee_id = ANY (${employeeIds}) AND starts_on < ${starts_on} AND ends_on >= ${starts_on}
      )
      INSERT INTO employee_patterns (company_id, employee_id, starts_on, pattern_id)
      SELECT ${companyId}, unnest(${employeeIds}::uuid[]), ${starts_on}, ${pattern_id}
      ON CONFLICT (employee_id, starts_on) DO UPDATE
      SET pattern_id = excluded.pattern_id, ends_on = excluded.ends_on`,
  );
}
