import type { DateRange } from '@muster/domain/api/fields';
import type { ScheduleSources } from '@muster/domain/schedule/day-plans';
import sql from 'sql-template-tag';
import { queryRows, type Database } from '../db/query';
import { selectScheduleColumns } from '../schedule/plan-queries';

export async function getSchedulesByEmployee(
  db: Database,
  companyId: string,
  employeeIds: string[],
  range: DateRange,
): Promise<Map<string, ScheduleSources>> {
  const rows = await queryRows<ScheduleSources & { id: string }>(
    db,
    sql`
      SELECT id, ${selectScheduleColumns(companyId, range)}
      FROM employees
      WHERE id = ANY (${employeeIds})`,
  );
  return new Map(rows.map(row => [row.id, row]));
}
