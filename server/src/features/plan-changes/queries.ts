import type { PlanOutline } from '@muster/domain/schedule/plan-changes';
import sql, { type Sql } from 'sql-template-tag';
import {
  executeStatement,
  queryOptionalRow,
  queryRows,
  toJsonParameter,
  type Database,
} from '../../core/db/query';
import { selectUnreadCount } from '../../core/db/unread-count';

/** Bounds the reads for someone who never opens Roster. */
const MAX_UNSEEN_CHANGE_COUNT = 50;

export interface PlanChangeRow {
  id: string;
  employee_id: string;
  previous_plans: PlanOutline[];
}

export function insertPlanChanges(
  db: Database,
  changes: PlanChangeRow[],
  now: Date,
) {
  return executeStatement(
    db,
    sql`
      INSERT INTO plan_changes (id, employee_id, previous_plans, changed_at)
      SELECT id, employee_id, previous_plans, ${now}
      FROM json_populate_recordset(NULL::plan_changes, ${toJsonParameter(changes)})`,
  );
}

function selectUnseenChanges(employeeId: string): Sql {
  return sql`
    SELECT id, employee_id, previous_plans
    FROM plan_changes
    WHERE employee_id = ${employeeId} AND NOT seen
    ORDER BY position DESC
    LIMIT ${MAX_UNSEEN_CHANGE_COUNT}`;
}

/** Newest first. */
export function listUnseenChangeRows(db: Database, employeeId: string) {
  return queryRows<PlanChangeRow>(db, selectUnseenChanges(employeeId));
}

export function selectUnseenDayCount(employeeId: string): Sql {
  return selectUnreadCount(sql`
    SELECT DISTINCT plan.date
    FROM (${selectUnseenChanges(employeeId)}) AS unseen,
      jsonb_to_recordset(previous_plans) AS plan (date text)`);
}

export function findChangePosition(
  db: Database,
  employeeId: string,
  id: string,
) {
  return queryOptionalRow<{ position: number }>(
    db,
    sql`SELECT position FROM plan_changes WHERE employee_id = ${employeeId} AND id = ${id}`,
  );
}

export function markSeenUpTo(
  db: Database,
  employeeId: string,
  position: number,
) {
  return executeStatement(
    db,
    sql`
      UPDATE plan_changes
      SET seen = true
      WHERE employee_id = ${employeeId} AND position <= ${position} AND NOT seen`,
  );
}

export async function listEmployeeIds(
  db: Database,
  companyId: string,
): Promise<string[]> {
  const rows = await queryRows<{ id: string }>(
    db,
    sql`SELECT id FROM employees WHERE company_id = ${companyId}`,
  );
  return rows.map(row => row.id);
}
