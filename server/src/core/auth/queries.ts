import sql, { type Sql } from 'sql-template-tag';
import { defineBatchLoader } from '../db/batch-loader';
import { toJsonObject } from '../db/json';
import {
  queryOptionalRow,
  queryRows,
  toJsonParameter,
  type Database,
} from '../db/query';
import type { ActorRow, AdminActor, EmployeeActor } from './actors';

const ZONE_HISTORY = sql`
  json_build_object(
    'timezone', companies.timezone, 'earlier_timezones', companies.earlier_timezones
  ) AS "zoneHistory"`;

/** Selects one `ActorRow<EmployeeActor>`, or none when the session has ended. */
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
      employees.left_on AS "leftOn",
      ${ZONE_HISTORY}
    FROM sessions
    JOIN employees ON employees.id = sessions.employee_id
    JOIN companies ON companies.id = employees.company_id
    WHERE sessions.id = ${sessionId} AND employees.active`;
}

const REQUESTED_ACTOR = toJsonObject(
  selectEmployeeActor({ sessionId: sql`request.id::uuid` }),
);

/** One result per session, in order; null where the session has ended. */
export async function listEmployeeActors(
  db: Database,
  sessionIds: readonly string[],
) {
  const rows = await queryRows<{ actor: ActorRow<EmployeeActor> | null }>(
    db,
    sql`
      SELECT ${REQUESTED_ACTOR} AS actor
      FROM json_array_elements_text(${toJsonParameter(sessionIds)}) WITH ORDINALITY AS request (id, index)
      ORDER BY index`,
    'list_employee_actors',
  );
  return rows.map(row => row.actor);
}

export const loadEmployeeActor = defineBatchLoader(listEmployeeActors);

export function findAdminActor(db: Database, keyHash: string) {
  return queryOptionalRow<ActorRow<AdminActor>>(
    db,
    sql`
      SELECT
        'admin' AS kind,
        admin_keys.id AS "adminKeyId",
        admin_keys.name,
        companies.id AS "companyId",
        ${ZONE_HISTORY}
      FROM admin_keys
      JOIN companies ON companies.id = admin_keys.company_id
      WHERE key_hash = ${keyHash} AND revoked_at IS NULL`,
    'find_admin_actor',
  );
}
