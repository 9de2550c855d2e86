import sql, { raw } from 'sql-template-tag';
import { createNotFoundError } from '../errors';
import { queryOptionalRow, type Database } from './query';

/** One of `ids` that is not among the company's rows of `table`. */
export async function findUnknownId(
  db: Database,
  companyId: string,
  table: 'employees' | 'sites',
  ids: string[],
): Promise<string | undefined> {
  if (ids.length === 0) {
    return undefined;
  }
  const distinctIds = [...new Set(ids)];
  const row = await queryOptionalRow<{ id: string }>(
    db,
    sql`
      SELECT unnest(${distinctIds}::uuid[]) AS id
      EXCEPT
      SELECT id FROM ${raw(table)} WHERE company_id = ${companyId} AND id = ANY (${distinctIds})
      LIMIT 1`,
  );
  return row?.id;
}

export async function assertEmployeesExist(
  db: Database,
  companyId: string,
  employeeIds: string[],
): Promise<void> {
  if (await findUnknownId(db, companyId, 'employees', employeeIds)) {
    throw createNotFoundError('employee');
  }
}
