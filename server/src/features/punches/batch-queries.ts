import type { AssessmentContext } from '@muster/domain/punches/assessment';
import type { AdminPunch, PunchRecord } from '@muster/domain/punches/schemas';
import type { HistoryBounds } from '@muster/domain/attendance/input-bounds';
import sql from 'sql-template-tag';
import type { EmployeeActor } from '../../core/auth/actors';
import { selectEmployeeActor } from '../../core/auth/queries';
import { toJsonArray, toJsonObject } from '../../core/db/json';
import { queryRows, toJsonParameter, type Database } from '../../core/db/query';
import {
  selectHistoryColumns,
  toSqlBounds,
  type HistoryRow,
} from '../attendance/history-queries';
import {
  selectReplacedPlans,
  type ReplacedPlanRow,
} from '../plan-changes/queries';

export interface FactsRequest {
  sessionId: string;
  records: PunchRecord[];
  bounds: HistoryBounds;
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
  extends EmployeeActor, Pick<AssessmentContext, 'rules'>, HistoryRow {
  replaced_plans: ReplacedPlanRow[];
  lookups: RecordLookup[];
}

const RULES = toJsonObject(sql`
  SELECT attendance_mode, earlier_modes, max_offline_days
  FROM companies
  JOIN company_policies ON company_id = companies.id
  WHERE companies.id = employees.company_id
  ORDER BY effective_on DESC
  LIMIT 1`);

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

const BOUNDS = {
  start: sql`request.start`,
  end: sql`request."end"`,
  from: sql`request."from"`,
  to: sql`request."to"`,
};

const FACTS = toJsonObject(sql`
  SELECT
    actor.*,
    ${selectHistoryColumns(BOUNDS)},
    ${selectReplacedPlans(BOUNDS)} AS replaced_plans,
    ${RULES} AS rules,
    ${LOOKUPS} AS lookups
  FROM (${selectEmployeeActor({ sessionId: sql`request."sessionId"` })}) AS actor
  JOIN employees ON employees.id = actor."employeeId"`);

/** One result per request, in order; null where the session has ended. */
export async function listBatchFacts(
  db: Database,
  requests: readonly FactsRequest[],
): Promise<(BatchFacts | null)[]> {
  const parameters = requests.map(({ sessionId, records, bounds }, index) => ({
    index,
    sessionId,
    records: records.map(({ id, selfie_path }) => ({ id, selfie_path })),
    ...toSqlBounds(bounds),
  }));
  // JSON, because with array parameters PostgreSQL would plan the prepared
  // statement again on every call: their length changes its cost estimate.
  const rows = await queryRows<{ facts: BatchFacts | null }>(
    db,
    sql`
      SELECT ${FACTS} AS facts
      FROM json_to_recordset(${toJsonParameter(parameters)}) AS request (
        index integer, "sessionId" uuid, records json,
        start timestamptz, "end" timestamptz, "from" date, "to" date
      )
      ORDER BY index`,
    'list_punch_batch_facts',
  );
  return rows.map(row => row.facts);
}
