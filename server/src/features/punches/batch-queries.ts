import type { AssessmentContext } from '@muster/domain/punches/assessment';
import type { PunchHistory } from '@muster/domain/punches/pairing';
import type { AdminPunch, PunchRecord } from '@muster/domain/punches/schemas';
import type { Interval } from '@muster/domain/schedule/interval';
import sql from 'sql-template-tag';
import type { EmployeeActor } from '../../core/auth/actors';
import { selectEmployeeActor } from '../../core/auth/queries';
import { toJsonArray, toJsonObject } from '../../core/db/json';
import { queryRows, toJsonParameter, type Database } from '../../core/db/query';
import {
  getHistoryBounds,
  selectBoundedHistory,
} from '../attendance/history-queries';

export interface FactsRequest {
  sessionId: string;
  records: PunchRecord[];
  /** Where pairing has to be exact. */
  interval: Interval;
}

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

const LOOKUPS = toJsonArray(sql`
  SELECT
    record.id,
    record.selfie_path,
    ${toJsonObject(sql`SELECT employee_id, rejection_code FROM punches WHERE id = record.id`)} AS stored,
    (
      SELECT (SELECT id FROM punches WHERE selfie_path = media.path) IS NOT NULL
      FROM media
      WHERE path = record.selfie_path AND employee_id = employees.id AND kind = 'selfie'
    ) AS is_selfie_used
  FROM json_to_recordset(request.records) AS record (id uuid, selfie_path text)`);

const HISTORY = selectBoundedHistory({
  cutoff: sql`request.cutoff`,
  end: sql`request."end"`,
});

const FACTS = toJsonObject(sql`
  SELECT actor.*, history.*, ${POLICIES} AS policies, ${SITE} AS site, ${LOOKUPS} AS lookups
  FROM (${selectEmployeeActor({ sessionId: sql`request."sessionId"` })}) AS actor
  JOIN employees ON employees.id = actor."employeeId"
  CROSS JOIN LATERAL (${HISTORY}) AS history`);

/** One result per request, in order; null where the session has ended. */
export async function listBatchFacts(
  db: Database,
  requests: readonly FactsRequest[],
): Promise<(BatchFacts | null)[]> {
  const parameters = requests.map(
    ({ sessionId, records, interval }, index) => ({
      index,
      sessionId,
      records: records.map(({ id, selfie_path }) => ({ id, selfie_path })),
      ...getHistoryBounds(interval),
    }),
  );
  // JSON, because with array parameters PostgreSQL would plan the prepared
  // statement again on every call: their length changes its cost estimate.
  const rows = await queryRows<{ facts: BatchFacts | null }>(
    db,
    sql`
      SELECT ${FACTS} AS facts
      FROM json_to_recordset(${toJsonParameter(parameters)}) AS request (
        index integer, "sessionId" uuid, records json, cutoff timestamptz, "end" timestamptz
      )
      ORDER BY index`,
    'list_punch_batch_facts',
  );
  return rows.map(row => row.facts);
}
