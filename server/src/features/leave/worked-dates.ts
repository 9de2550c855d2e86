import type { DateRange } from '@muster/domain/api/fields';
import { computeAttendance } from '@muster/domain/attendance/compute';
import { listWorkedDates } from '@muster/domain/leave/worked-dates';
import type { PayRules } from '@muster/domain/timesheets/pay-rules';
import sql from 'sql-template-tag';
import { queryRow } from '../../core/db/query';
import type { Write } from '../../core/writes/run-write';
import { loadAttendanceInputs } from '../attendance/service';
import type { EmployeeScope } from '../plans/queries';

export async function loadWorkedDates(
  { db, now, today }: Write,
  employee: EmployeeScope,
  range: DateRange,
): Promise<string[]> {
  if (range.from > today) {
    return [];
  }
  const inputs = await loadAttendanceInputs(db, employee, range);
  const rules = await queryRow<Pick<PayRules, 'full_day_pct'>>(
    db,
    sql`SELECT full_day_pct FROM companies WHERE id = ${employee.companyId}`,
  );
  return listWorkedDates(computeAttendance(inputs, now.getTime()).days, rules);
}
