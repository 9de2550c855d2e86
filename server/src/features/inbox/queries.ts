import sql, { raw } from 'sql-template-tag';
import { queryRows, type Database } from '../../core/db/query';

/** `table` is SQL text, so it is always a literal. `hexPrefix` has no hyphens. */
export function listRecordsByIdPrefix(
  db: Database,
  companyId: string,
  table: string,
  hexPrefix: string,
) {
  const employeeColumn = table === 'employees' ? 'id' : 'employee_id';
  // A range, unlike LIKE, can use the primary key's index.
  return queryRows<{ id: string; employee_id: string }>(
    db,
    sql`
      SELECT id, ${raw(employeeColumn)} AS employee_id
      FROM ${raw(table)}
      WHERE company_id = ${companyId}
        AND id BETWEEN ${hexPrefix.padEnd(32, '0')} AND ${hexPrefix.padEnd(32, 'f')}`,
  );
}
