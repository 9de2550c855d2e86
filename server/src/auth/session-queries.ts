import sql, { type Sql } from 'sql-template-tag';
import { REVOCATION_ENTITY } from '../changes/queries';
import {
  executeStatement,
  queryOptionalRow,
  queryRow,
  type Database,
} from '../db/query';
import type { EmployeeActor } from './actors';
import type { AccessClaims, RefreshClaims } from './tokens';

export type Session = AccessClaims & RefreshClaims;

const SESSION_COLUMNS = sql`id AS "sessionId", employee_id AS "employeeId", generation`;

/** Selects one `EmployeeActor` row, or none when the session has ended. */
export function selectEmployeeActor({
  sessionId,
}: {
  sessionId: string | Sql;
}): Sql {
  return sql`
    SELECT
      'employee' AS kind,
      sessions.id AS "sessionId",
      employees.id AS "employeeId",
      employees.onboarding_status = 'approved' AS "isApproved",
      companies.id AS "companyId",
      companies.timezone AS "timeZone"
    FROM sessions
    JOIN employees ON employees.id = sessions.employee_id
    JOIN companies ON companies.id = employees.company_id
    WHERE sessions.id = ${sessionId} AND employees.active`;
}

export function findEmployeeActor(db: Database, claims: AccessClaims) {
  return queryOptionalRow<EmployeeActor>(
    db,
    selectEmployeeActor(claims),
    'find_employee_actor',
  );
}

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

/** The revocations make every server process close the sessions' sockets. */
function deleteSessionsWhere(db: Database, condition: Sql) {
  return executeStatement(
    db,
    sql`
      WITH deleted AS (
        DELETE FROM sessions WHERE ${condition} RETURNING id, employee_id
      )
      INSERT INTO pending_changes (company_id, employee_id, entity, record_id, changed_at)
      SELECT employees.company_id, employees.id, ${REVOCATION_ENTITY}, deleted.id, now()
      FROM deleted
      JOIN employees ON employees.id = deleted.employee_id`,
  );
}

export function deleteSession(db: Database, sessionId: string) {
  return deleteSessionsWhere(db, sql`id = ${sessionId}`);
}

export function deleteEmployeeSessions(db: Database, employeeIds: string[]) {
  return deleteSessionsWhere(db, sql`employee_id = ANY (${employeeIds})`);
}
