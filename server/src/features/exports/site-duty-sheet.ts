import type { DateRange } from '@muster/domain/api/fields';
import { computeAttendance } from '@muster/domain/attendance/compute';
import { groupBy } from '@muster/domain/collections/group-by';
import {
  listSiteDuties,
  type SiteDuties,
} from '@muster/domain/exports/site-duties';
import type { AdminActor } from '../../core/auth/actors';
import { splitIntoBatches } from '../../core/split-into-batches';
import { listAttendanceRows } from '../attendance/queries';
import { toAttendanceInputs } from '../attendance/service';
import { listEmployeesInRange } from './queries';
import {
  EMPLOYEE_COLUMNS,
  createSheet,
  defineColumn,
  type Column,
  type ExportedEmployee,
  type Sheet,
  type SheetSource,
} from './sheet';

/** Small, because computing a batch blocks the event loop that also serves punches. */
const EMPLOYEES_PER_BATCH = 20;

type DutyRow = ExportedEmployee & SiteDuties;

const COLUMNS: Column<DutyRow>[] = [
  defineColumn('Site', 'text', row => row.siteName, 24),
  ...EMPLOYEE_COLUMNS,
  defineColumn('Duties', 'number', row => row.dutyCount),
  defineColumn('Worked hours', 'number', row =>
    Number((row.workedMinutes / 60).toFixed(2)),
  ),
  defineColumn('Worked minutes', 'number', row => row.workedMinutes),
  defineColumn('Unverified days', 'number', row => row.unverifiedCount),
  defineColumn('Missing punch days', 'number', row => row.missingPunchCount),
];

/** A row for each site and each employee who worked there, ordered by site. */
export async function createSiteDutySheet(
  { db, clock }: SheetSource,
  { companyId }: AdminActor,
  month: DateRange,
): Promise<Sheet> {
  const nowMs = clock.now();
  const employees = await listEmployeesInRange(db, companyId, month);

  async function computeBatch(batch: typeof employees): Promise<DutyRow[]> {
    const ids = batch.map(employee => employee.id);
    const dutiesByEmployee = new Map<string, SiteDuties[]>();
    for (const row of await listAttendanceRows(db, companyId, ids, month)) {
      const { days } = computeAttendance(toAttendanceInputs(row, month), nowMs);
      dutiesByEmployee.set(row.employee_id, listSiteDuties(days));
    }
    return batch.flatMap(employee =>
      (dutiesByEmployee.get(employee.id) ?? []).map(duties => ({
        ...employee,
        ...duties,
      })),
    );
  }

  async function* computeRows(): AsyncGenerator<DutyRow[]> {
    const rows: DutyRow[] = [];
    for (const batch of splitIntoBatches(employees, EMPLOYEES_PER_BATCH)) {
      rows.push(...(await computeBatch(batch)));
    }
    const rowsBySite = groupBy(rows, row => row.siteName ?? '');
    for (const [, siteRows] of [...rowsBySite].sort(([a], [b]) =>
      a.localeCompare(b),
    )) {
      yield siteRows;
    }
  }

  return createSheet(COLUMNS, computeRows());
}
