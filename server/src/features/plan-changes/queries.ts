import type { PlanOutline } from '@muster/domain/schedule/plan-changes';
import {
  MAX_UNTOLD_DAYS,
  type ReplacedPlan,
} from '@muster/domain/sites/punch-sites';
import type { WorkSite } from '@muster/domain/sites/schemas';
import sql, { type Sql } from 'sql-template-tag';
import {
  formatInstantColumn,
  toJsonArray,
  toJsonObject,
} from '../../core/db/json';
import {
  executeStatement,
  queryRows,
  type Database,
} from '../../core/db/query';
import { selectUnreadCount } from '../../core/db/unread-count';
import { WORK_SITE_COLUMNS } from '../plans/queries';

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
      FROM jsonb_populate_recordset(NULL::plan_changes, ${JSON.stringify(changes)})`,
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

export interface ReplacedPlanRow extends ReplacedPlan {
  site: WorkSite;
}

/**
 * A JSON array of the plans from `from` to `to` that named a site and that a phone
 * can still know, for a statement that reads `employees`.
 */
export function selectReplacedPlans({
  from,
  to,
}: Record<'from' | 'to', Sql>): Sql {
  return toJsonArray(sql`
    SELECT
      plan.*,
      ${formatInstantColumn('changed_at')},
      ${toJsonObject(sql`SELECT ${WORK_SITE_COLUMNS} FROM sites WHERE id = plan.site_id`)} AS site
    FROM plan_changes, jsonb_to_recordset(previous_plans) AS plan (
      date date, start_time text, end_time text, site_id uuid, is_site_rostered boolean
    )
    WHERE employee_id = employees.id
      AND changed_at > ${from} - ${MAX_UNTOLD_DAYS}::integer
      AND plan.is_site_rostered AND plan.date BETWEEN ${from} AND ${to}`);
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
