import type { BatchResult } from '@muster/domain/api/batch';
import type { PunchRecord } from '@muster/domain/punches/schemas';
import sql from 'sql-template-tag';
import { queryRows, toJsonParameter, type Database } from '../../core/db/query';
import type { ParsedBatch } from './parse-batch';

/** Returns those of the stored `records` that still lack their selfie. */
function updateMissingSelfies(
  db: Database,
  employeeId: string,
  records: PunchRecord[],
  now: Date,
) {
  return queryRows<{ id: string }>(
    db,
    sql`
      WITH missing AS (
        SELECT record.*
        FROM json_to_recordset(${toJsonParameter(records)}) AS record (id uuid, selfie_path text)
        JOIN punches USING (id)
        WHERE employee_id = ${employeeId} AND 'selfie_missing' = ANY (flags)
      ), attachable AS (
        SELECT DISTINCT ON (path) missing.id, path
        FROM missing
        JOIN media ON path = missing.selfie_path
        WHERE media.employee_id = ${employeeId} AND kind = 'selfie'
          AND NOT EXISTS (SELECT FROM punches WHERE punches.selfie_path = path)
      ), attached AS (
        UPDATE punches
        SET selfie_path = path, flags = array_remove(flags, 'selfie_missing')
        FROM attachable
        WHERE punches.id = attachable.id AND punches.selfie_path IS NULL
        RETURNING company_id, employee_id, punches.id
      ), published AS (
        INSERT INTO pending_changes (company_id, employee_id, entity, record_id, changed_at)
        SELECT company_id, employee_id, 'punch', id, ${now} FROM attached
      )
      SELECT id FROM missing EXCEPT SELECT id FROM attachable`,
  );
}

/**
 * Attaches the selfies that arrive after their punches, and marks the results
 * whose punch still lacks one. A batch without `selfie_pending` costs no statement.
 */
export async function attachLateSelfies(
  db: Database,
  employeeId: string,
  { entries, nowMs }: ParsedBatch,
  results: BatchResult[],
): Promise<BatchResult[]> {
  const records = entries.flatMap(({ record }) =>
    record?.selfie_pending ? [record] : [],
  );
  if (records.length === 0) {
    return results;
  }
  const missing = await updateMissingSelfies(
    db,
    employeeId,
    records,
    new Date(nowMs),
  );
  return results.map((result, index) =>
    missing.some(({ id }) => id === entries[index]?.record?.id)
      ? { ...result, selfie_missing: true }
      : result,
  );
}
