import sql, { type Sql } from 'sql-template-tag';
import { REVOCATION_ENTITY } from '../../core/writes/log-queries';
import {
  executeStatement,
  queryOptionalRow,
  queryRow,
  type Database,
} from '../../core/db/query';
import type { AccessClaims, RefreshClaims } from '../../core/auth/tokens';

export type Session = AccessClaims & RefreshClaims;

const SESSION_COLUMNS = sql`id AS "sessionId", employee_id AS "employeeId", generation`;

export function insertSession(db: Database, employeeId: string, now: Date) {
  return queryRow<Session>(
    db,
    sql`
      INSERT INTO sessions (employee_id, refreshed_at)
      VALUES (${employeeId}, ${now})
      RETURNING ${SESSION_COLUMNS}`,
  );
}

/** Accepts the latest generation and, until that one is used, its predecessor. */
export function rotateSession(
  db: Database,
  { sessionId, generation }: RefreshClaims,
  { now, idleCutoff }: { now: Date; idleCutoff: Date },
) {
  return queryOptionalRow<Session>(
    db,
    sql`
      UPDATE sessions
      SET generation = ${generation + 1}, refreshed_at = ${now}
      WHERE id = ${sessionId}
        AND generation IN (${generation}, ${generation + 1})
        AND refreshed_at > ${idleCutoff}
      RETURNING ${SESSION_COLUMNS}`,
  );
}

/** Makes every server process close the sockets of the rows that `sessions` returns. */
function closeSockets(db: Database, sessions: Sql) {
  return executeStatement(
    db,
    sql`
      WITH closed AS (${sessions})
      INSERT INTO pending_changes (company_id, employee_id, entity, record_id, changed_at)
      SELECT employees.company_id, employees.id, ${REVOCATION_ENTITY}, closed.id, now()
      FROM closed
      JOIN employees ON employees.id = closed.employee_id`,
  );
}

function deleteSessionsWhere(db: Database, condition: Sql) {
  return closeSockets(
    db,
    sql`DELETE FROM sessions WHERE ${condition} RETURNING id, employee_id`,
  );
}

export function deleteSession(db: Database, sessionId: string) {
  return deleteSessionsWhere(db, sql`id = ${sessionId}`);
}

export function deleteEmployeeSessions(db: Database, employeeIds: string[]) {
  return deleteSessionsWhere(db, sql`employee_id = ANY (${employeeIds})`);
}

/** Leaves the sessions, with which the phones then reconnect. */
export function closeEmployeeSockets(db: Database, employeeIds: string[]) {
  return closeSockets(
    db,
    sql`SELECT id, employee_id FROM sessions WHERE employee_id = ANY (${employeeIds})`,
  );
}
