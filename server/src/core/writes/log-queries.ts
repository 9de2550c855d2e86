import type { Entity } from '@muster/domain/changes/schemas';
import type { Notification } from '@muster/domain/notifications/schemas';
import sql from 'sql-template-tag';
import type { AdminActor } from '../auth/actors';
import { executeStatement, toJsonParameter, type Database } from '../db/query';

export interface NewAuditEntry {
  entity: string;
  id: string;
  employeeId?: string | null;
  /** A verb, such as `create`, `update` or `delete`. */
  action: string;
  /** The values that were set. */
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

/**
 * An internal change, never sent to a client: its id is a session or an admin
 * key whose sockets must close.
 */
export const REVOCATION_ENTITY = 'revocation';

export interface NewChange {
  entity: Entity | typeof REVOCATION_ENTITY;
  id: string;
  /** Null sends the change to every employee of the company. */
  employeeId: string | null;
}

export function insertPendingChanges(
  db: Database,
  companyId: string,
  changes: NewChange[],
  now: Date,
) {
  return executeStatement(
    db,
    sql`
      INSERT INTO pending_changes (company_id, changed_at, entity, record_id, employee_id)
      SELECT ${companyId}, ${now}, *
      FROM unnest(
        ${changes.map(change => change.entity)}::text[],
        ${changes.map(change => change.id)}::uuid[],
        ${changes.map(change => change.employeeId)}::uuid[]
      )`,
  );
}

export interface NewNotification extends Pick<
  Notification,
  'id' | 'entity' | 'event'
> {
  employeeId: string;
  recordId: string;
}

export function insertNotifications(
  db: Database,
  notifications: NewNotification[],
  now: Date,
) {
  return executeStatement(
    db,
    sql`
      INSERT INTO notifications (id, employee_id, entity, record_id, event, created_at)
      SELECT id, "employeeId", entity, "recordId", event, ${now}
      FROM json_to_recordset(${toJsonParameter(notifications)})
        AS (id uuid, "employeeId" uuid, entity text, "recordId" uuid, event text)`,
  );
}
