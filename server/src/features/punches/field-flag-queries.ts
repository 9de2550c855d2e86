import sql from 'sql-template-tag';
import { queryRows, type Database } from '../../core/db/query';

/**
 * A field employee is expected to punch away from any site, and often offline, so
 * the inbox lists those punches as one group. Any other flag keeps its own row.
 */
const IS_GROUPED = sql`(
  reviewed_at IS NULL AND rejection_code IS NULL AND flags <> '{}'
  AND 'outside_site' = ANY (flags) AND flags <@ '{outside_site,offline}'
  AND (SELECT is_field FROM employees WHERE employees.id = employee_id)
)`;

/** Filters the outer query's `punch`, so that a group's latest stands for all of it. */
export const IS_UNGROUPED_OR_LATEST = sql`
  NOT ${IS_GROUPED} OR NOT EXISTS (
    SELECT FROM punches
    WHERE employee_id = punch.employee_id
      AND (taken_at, id) > (punch.taken_at, punch.id)
      AND ${IS_GROUPED}
  )`;

/** The ids of each group, latest first, by the id of that latest punch. */
export async function getFlagGroups(
  db: Database,
  companyId: string,
  punches: { employee_id: string }[],
): Promise<Map<string, string[]>> {
  const groups = await queryRows<{ ids: [string, ...string[]] }>(
    db,
    sql`
      SELECT array_agg(id ORDER BY taken_at DESC, id DESC) AS ids
      FROM punches
      WHERE company_id = ${companyId}
        AND employee_id = ANY (${punches.map(punch => punch.employee_id)})
        AND ${IS_GROUPED}
      GROUP BY employee_id`,
  );
  return new Map(groups.map(({ ids }) => [ids[0], ids]));
}
