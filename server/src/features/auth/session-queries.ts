import type { PageQuery } from '@muster/domain/api/pagination';
import type { Session } from '@muster/domain/sessions/schemas';
import sql, { type Sql } from 'sql-template-tag';
import type { Actor } from '../../core/auth/actors';
import { filterByActor } from '../../core/db/actor-filter';
import { queryPage } from '../../core/db/pagination';
import { REVOCATION_ENTITY } from '../../core/writes/log-queries';
import {
  executeStatement,
  queryOptionalRow,
  queryRow,
  type Database,
} from '../../core/db/query';
import type { AccessClaims, RefreshClaims } from '../../core/auth/tokens';

export type SessionClaims = AccessClaims & RefreshClaims;

const SESSION_COLUMNS = sql`id AS "sessionId", employee_id AS "employeeId", generation`;

export function insertSession(
  db: Database,
  employeeId: string,
  now: Date,
  origin: { deviceName?: string; attemptHash?: string } = {},
) {
  return queryRow<SessionClaims>(
    db,
    sql`
      INSERT INTO sessions (employee_id, created_at, refreshed_at, device_name, attempt_hash)
      VALUES (${employeeId}, ${now}, ${now}, ${origin.deviceName}, ${origin.attemptHash})
      RETURNING ${SESSION_COLUMNS}`,
  );
}

/** A refresh proves that the sign-in's response arrived, so it is not repeated after one. */
export function findUnusedSession(db: Database, attemptHash: string) {
  return queryOptionalRow<SessionClaims>(
    db,
    sql`SELECT ${SESSION_COLUMNS} FROM sessions WHERE attempt_hash = ${attemptHash} AND generation = 1`,
  );
}

export function findSessionOwner(db: Database, actor: Actor, id: string) {
  return queryOptionalRow<{ employee_id: string }>(
    db,
    sql`
      SELECT employee_id
      FROM sessions
      JOIN employees ON employees.id = sessions.employee_id
      WHERE sessions.id = ${id} AND ${filterByActor(actor)}`,
  );
}

interface SessionScope {
  employeeId: string;
  currentSessionId: string | null;
  idleCutoff: Date;
}

export function listLiveSessions(
  db: Database,
  query: PageQuery,
  { employeeId, currentSessionId, idleCutoff }: SessionScope,
) {
  return queryPage<Session>(db, query, {
    select: sql`
      id, employee_id, device_name, created_at, refreshed_at AS last_used_at,
      id IS NOT DISTINCT FROM ${currentSessionId} AS is_current`,
    from: sql`sessions`,
    where: [sql`employee_id = ${employeeId} AND refreshed_at > ${idleCutoff}`],
    orderBy: ['position'],
    direction: 'DESC',
  });
}

/**
 * Accepts the latest generation and, until that one is used, its predecessor.
 * A later one is accepted too: the database has been restored from a backup.
 */
export function rotateSession(
  db: Database,
  { sessionId, generation }: RefreshClaims,
  { now, idleCutoff }: { now: Date; idleCutoff: Date },
) {
  return queryOptionalRow<SessionClaims>(
    db,
    sql`
      UPDATE sessions
      SET generation = ${generation + 1}, refreshed_at = ${now}
      WHERE id = ${sessionId}
        AND generation <= ${generation + 1}
        AND refreshed_at > ${idleCutoff}
      RETURNING ${SESSION_COLUMNS}`,
    'rotate_session',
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
