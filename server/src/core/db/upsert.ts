import sql, { raw, type Sql } from 'sql-template-tag';
import { toJsonParameter } from './query';

/** Assigning one would take a lock that blocks the inserts which reference the row. */
const KEY_COLUMN_NAMES = ['id', 'company_id'];

/** Inserts `rows`, and overwrites those whose id is stored. `table` is SQL text. */
export function buildUpsert<Row>(
  table: string,
  columnNames: (keyof Row & string)[],
  rows: Row[],
): Sql {
  const columns = raw(columnNames.join());
  const assignments = columnNames
    .filter(name => !KEY_COLUMN_NAMES.includes(name))
    .map(name => `${name} = excluded.${name}`);
  return sql`
    INSERT INTO ${raw(table)} (${columns})
    SELECT ${columns} FROM json_populate_recordset(NULL::${raw(table)}, ${toJsonParameter(rows)})
    ON CONFLICT (id) DO UPDATE SET ${raw(assignments.join())}`;
}
