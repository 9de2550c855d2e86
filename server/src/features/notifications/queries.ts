import type { PageQuery } from '@muster/domain/api/pagination';
import type {
  DeviceToken,
  Notification,
  StoredDeviceToken,
} from '@muster/domain/notifications/schemas';
import sql from 'sql-template-tag';
import type { EmployeeActor } from '../../core/auth/actors';
import { queryPage } from '../../core/db/pagination';
import {
  executeStatement,
  queryOptionalRow,
  queryRow,
  queryRows,
  type Database,
} from '../../core/db/query';
import { selectUnreadCount } from '../../core/db/unread-count';

// At most one branch runs for a notification, as a primary key lookup.
const RECORD_SUMMARY = sql`
  SELECT left(reason, 200) AS record_name, NULL::date AS record_date, NULL::date AS record_end_date
  FROM advances WHERE entity = 'advance' AND id = record_id
  UNION ALL
  SELECT category, date, NULL FROM expense_claims WHERE entity = 'expense_claim' AND id = record_id
  UNION ALL
  SELECT (SELECT name FROM leave_types WHERE id = leave_type_id), start_date, end_date
  FROM leave_requests WHERE entity = 'leave_request' AND id = record_id
  UNION ALL
  SELECT name, NULL, NULL FROM leave_types WHERE entity = 'leave_type' AND id = record_id
  UNION ALL
  SELECT NULL, month, NULL FROM payslips WHERE entity = 'payslip' AND id = record_id
  UNION ALL
  SELECT NULL, (previous_plans -> 0 ->> 'date')::date, (previous_plans -> -1 ->> 'date')::date
  FROM plan_changes WHERE entity = 'plan_change' AND id = record_id
  UNION ALL
  SELECT NULL, date, NULL FROM regularizations WHERE entity = 'regularization' AND id = record_id
  UNION ALL
  SELECT device_name, NULL, NULL FROM sessions WHERE entity = 'session' AND id = record_id
  UNION ALL
  SELECT title, NULL, NULL FROM tasks WHERE entity = 'task' AND id = record_id
  UNION ALL
  SELECT subject, NULL, NULL FROM tickets WHERE entity = 'ticket' AND id = record_id`;

export function listNotifications(
  db: Database,
  employeeId: string,
  query: PageQuery,
) {
  return queryPage<Notification>(db, query, {
    select: sql`id, entity, record_id, event, created_at, read, summary.*`,
    from: sql`notifications LEFT JOIN LATERAL (${RECORD_SUMMARY}) AS summary ON true`,
    where: [sql`employee_id = ${employeeId}`],
    orderBy: ['position'],
    direction: 'DESC',
  });
}

export function selectUnreadNotificationCount(employeeId: string) {
  return selectUnreadCount(
    sql`SELECT FROM notifications WHERE employee_id = ${employeeId} AND NOT read`,
  );
}

/** An employee's lists that are ordered by `position`, and have a flag for what was read. */
const READABLE_LISTS = {
  notification: { table: sql`notifications`, flag: sql`read` },
  plan_change: { table: sql`plan_changes`, flag: sql`seen` },
};

export type ReadableEntity = keyof typeof READABLE_LISTS;

/** Returns the row `newestId`, or undefined if the employee has none with that id. */
export function setReadFlagsUpTo(
  db: Database,
  entity: ReadableEntity,
  employeeId: string,
  newestId: string,
) {
  const { table, flag } = READABLE_LISTS[entity];
  return queryOptionalRow<{ id: string; employee_id: string }>(
    db,
    sql`
      WITH newest AS (
        SELECT id, employee_id, position FROM ${table}
        WHERE employee_id = ${employeeId} AND id = ${newestId}
      ),
      marked AS (
        UPDATE ${table}
        SET ${flag} = true
        WHERE employee_id = ${employeeId} AND position <= (SELECT position FROM newest) AND NOT ${flag}
      )
      SELECT id, employee_id FROM newest`,
  );
}

/** Returns those of `ids` that were the employee's own and unread. */
export function markIdsRead(db: Database, employeeId: string, ids: string[]) {
  return queryRows<{ id: string }>(
    db,
    sql`
      UPDATE notifications
      SET read = true
      WHERE employee_id = ${employeeId} AND id = ANY(${ids}) AND NOT read
      RETURNING id`,
  );
}

export function deleteRecordNotifications(
  db: Database,
  employeeId: string,
  recordId: string,
) {
  return executeStatement(
    db,
    sql`DELETE FROM notifications WHERE employee_id = ${employeeId} AND record_id = ${recordId}`,
  );
}

/** A token moves to whoever last registered it, since a phone can be shared. */
export function upsertDeviceToken(
  db: Database,
  actor: EmployeeActor,
  { token, platform }: DeviceToken,
  now: Date,
) {
  return queryRow<StoredDeviceToken>(
    db,
    sql`
      INSERT INTO device_tokens (token, platform, employee_id, session_id, updated_at)
      VALUES (${token}, ${platform}, ${actor.employeeId}, ${actor.sessionId}, ${now})
      ON CONFLICT (token) DO UPDATE
      SET platform = excluded.platform,
        employee_id = excluded.employee_id,
        session_id = excluded.session_id,
        updated_at = excluded.updated_at
      RETURNING token, platform, employee_id, updated_at`,
  );
}

export function deleteDeviceToken(
  db: Database,
  employeeId: string,
  token: string,
) {
  return executeStatement(
    db,
    sql`DELETE FROM device_tokens WHERE employee_id = ${employeeId} AND token = ${token}`,
  );
}
