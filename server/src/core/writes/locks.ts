import sql from 'sql-template-tag';
import { queryOptionalRow } from '../db/query';
import { requireRecord } from '../errors';
import type { Write } from './run-write';

/**
 * Serializes the writes that check an employee's records against each other.
 * Throws a 404 unless `employeeId` belongs to the actor's company.
 */
export async function lockEmployeeRecords(
  { db, actor }: Write,
  employeeId: string,
): Promise<void> {
  const row = await queryOptionalRow(
    db,
    sql`
      SELECT FROM employees
      WHERE company_id = ${actor.companyId} AND id = ${employeeId}
      FOR NO KEY UPDATE`,
  );
  requireRecord(row, 'employee');
}
