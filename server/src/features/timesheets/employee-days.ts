import type { DateRange } from '@muster/domain/api/fields';
import { computeAttendance } from '@muster/domain/attendance/compute';
import { getAssignmentOn } from '@muster/domain/sites/assignments';
import { listAttendanceRows } from '../attendance/queries';
import { toAttendanceInputs } from '../attendance/service';
import type { PeriodScope } from './scope';

/** Each employee's days in `range`, and their home site at its end. */
export async function loadEmployeeDays(
  { db, calendar, nowMs }: PeriodScope,
  employeeIds: string[],
  range: DateRange,
) {
  const rows = await listAttendanceRows(
    db,
    calendar.companyId,
    employeeIds,
    range,
  );
  return rows.map(row => {
    const { site_id } = getAssignmentOn(row.employment, range.to);
    return {
      employeeId: row.employee_id,
      siteName: row.sites.find(site => site.id === site_id)?.name ?? null,
      days: computeAttendance(toAttendanceInputs(row, range), nowMs).days,
    };
  });
}
