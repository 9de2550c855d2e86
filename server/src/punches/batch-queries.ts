import type { AssessmentContext } from '@muster/domain/punches/assessment';
import type { PunchHistory } from '@muster/domain/punches/pairing';
import type { AdminPunch, PunchRecord } from '@muster/domain/punches/schemas';
import type { Interval } from '@muster/domain/schedule/interval';
import sql from 'sql-template-tag';
import type { EmployeeActor } from '../auth/actors';
import { selectEmployeeActor } from '../auth/session-queries';
import type { AccessClaims } from '../auth/tokens';
import { toJsonArray, toJsonObject } from '../db/json';
import { queryOptionalRow, toJsonParameter, type Database } from '../db/query';
import { selectPunchHistory } from './history-queries';

interface RecordLookup {
  id: string;
  /** The punch that already has this id, whoever it belongs to. */
  stored: Pick<AdminPunch, 'employee_id' | 'rejection_code'> | null;
  selfie_path: string | null;
  /** Null unless `selfie_path` is the employee's own selfie upload. */
  is_selfie_used: boolean | null;
}

/** The caller, and everything stored that bears on their batch. */
export interface BatchFacts
  extends
    EmployeeActor,
    Pick<AssessmentContext, 'policies' | 'site'>,
    Omit<PunchHistory, 'timezone'> {
  lookups: RecordLookup[];
}

const POLICIES = toJsonArray(sql`
  SELECT effective_on, attendance_mode
  FROM company_policies
  WHERE company_id = employees.company_id
  ORDER BY effective_on`);

const SITE = toJsonObject(
  sql`SELECT lat, lng, radius_m FROM sites WHERE id = employees.site_id`,
);

/** Returns no row when the session has ended. */
export function findBatchFacts(
  db: Database,
  claims: AccessClaims,
  records: PunchRecord[],
  interval: Interval,
) {
  // With `= ANY (array)`, PostgreSQL would plan the prepared statement again on
  // every call, because the array's length changes its cost estimate.
  const lookups = sql`
    SELECT
      record.id,
      record.selfie_path,
      ${toJsonObject(sql`SELECT employee_id, rejection_code FROM punches WHERE id = record.id`)} AS stored,
      (
        SELECT (SELECT id FROM punches WHERE selfie_path = media.path) IS NOT NULL
        FROM media
        WHERE path = record.selfie_path AND employee_id = employees.id AND kind = 'selfie'
      ) AS is_selfie_used
    FROM json_to_recordset(${toJsonParameter(records)}) AS record (id uuid, selfie_path text)`;

  return queryOptionalRow<BatchFacts>(
    db,
    sql`
      SELECT
        actor.*, history.*, ${POLICIES} AS policies, ${SITE} AS site,
        ${toJsonArray(lookups)} AS lookups
      FROM (${selectEmployeeActor(claims)}) AS actor
      JOIN employees ON employees.id = actor."employeeId"
      CROSS JOIN LATERAL (${selectPunchHistory(interval)}) AS history`,
    'find_punch_batch_facts',
  );
}
