import type { AdminListQuery } from '@muster/domain/api/pagination';
import type { AuditEntry } from '@muster/domain/audit/schemas';
import sql from 'sql-template-tag';
import type { AdminActor } from '../auth/actors';
import { filterByLocalDates, filterByValue } from '../db/filters';
import { queryPage } from '../db/pagination';
import { executeStatement, toJsonParameter, type Database } from '../db/query';

export interface NewAuditEntry {
  entity: string;
  id: string;
  employeeId?: string | null;
  /** A verb, such as `create`, `update` or `delete`. */
  action: string;
  /** The values that were set. Never bank details: they are stored unencrypted. */
  details?: object;
}

export function insertAuditEntries(
  db: Database,
  actor: AdminActor,
  entries: NewAuditEntry[],
  now: Date,
) {
  return executeStatement(
    db,
    sql`
      INSERT INTO audit_entries (
        company_id, actor, admin_key_id, created_at,
        action, entity, record_id, employee_id, details
      )
      SELECT
        ${actor.companyId}, ${actor.name}, ${actor.adminKeyId}, ${now},
        action, entity, id, "employeeId", details
      FROM json_to_recordset(${toJsonParameter(entries)})
        AS (action text, entity text, id uuid, "employeeId" uuid, details jsonb)`,
  );
}

export function listAuditEntries(
  db: Database,
  actor: AdminActor,
  query: AdminListQuery,
) {
  return queryPage<AuditEntry>(db, query, {
    select: sql`actor, admin_key_id, action, entity, record_id, employee_id, details, created_at`,
    from: sql`audit_entries`,
    where: [
      sql`company_id = ${actor.companyId}`,
      filterByValue('employee_id', query.employee_id),
      filterByLocalDates('created_at', query, actor.timeZone),
    ],
    orderBy: ['position'],
    direction: 'DESC',
  });
}
