import sql from 'sql-template-tag';
import { toJsonArray } from '../../core/db/json';
import { executeStatement, type Database } from '../../core/db/query';

/** The columns of a `FieldFlagHistory`, for a query on `employees`. */
export const FIELD_FLAG_COLUMNS = sql`
  employees.is_field,
  ${toJsonArray(sql`
    SELECT changed_at, was_field
    FROM field_flag_changes
    WHERE employee_id = employees.id
    ORDER BY position`)} AS field_flag_changes`;

/** Call it after the new values of `is_field` are stored. */
export function insertFieldFlagChanges(
  db: Database,
  employeeIds: string[],
  changedAt: Date,
) {
  return executeStatement(
    db,
    sql`
      INSERT INTO field_flag_changes (employee_id, changed_at, was_field)
      SELECT id, ${changedAt}, NOT is_field FROM employees WHERE id = ANY (${employeeIds})`,
  );
}
