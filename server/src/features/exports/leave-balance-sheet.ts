import type { DateRange } from '@muster/domain/api/fields';
import {
  listMonthEndBalances,
  type MonthEndBalance,
} from '@muster/domain/leave/month-end';
import { getYear } from '@muster/domain/time/calendar';
import type { AdminActor } from '../../core/auth/actors';
import { requireRecord } from '../../core/errors';
import { splitIntoBatches } from '../../core/split-into-batches';
import { getLedgersByEmployee } from '../leave/ledger-queries';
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

/** Computing a batch blocks the event loop. */
const EMPLOYEES_PER_BATCH = 100;

type BalanceRow = ExportedEmployee & MonthEndBalance;

/** Empty for an unlimited type, which has no balance. */
function defineBalanceColumn(
  heading: string,
  getHours: (row: BalanceRow) => number,
) {
  return defineColumn<BalanceRow>(heading, 'number', row =>
    row.limited ? getHours(row) : null,
  );
}

const COLUMNS: Column<BalanceRow>[] = [
  ...EMPLOYEE_COLUMNS,
  defineColumn('Leave type', 'text', row => row.name, 20),
  defineColumn('Paid', 'text', row => (row.paid ? 'yes' : 'no')),
  defineColumn('Year', 'number', row => row.year),
  defineBalanceColumn('Entitled hours', row => row.entitled_hours),
  defineColumn('Used hours', 'number', row => row.used_hours),
  defineColumn('Pending hours', 'number', row => row.pending_hours),
  defineBalanceColumn('Remaining hours', row => row.remaining_hours),
  defineColumn('Hours taken in month', 'number', row => row.takenHours),
  defineBalanceColumn('Hours at month end', row => row.closingHours),
];

/** A row for each employee and each leave type that they have or took. */
export async function createLeaveBalanceSheet(
  { db }: SheetSource,
  actor: AdminActor,
  month: DateRange,
): Promise<Sheet> {
  const employees = await listEmployeesInRange(db, actor.companyId, month);

  async function* computeRows(): AsyncGenerator<BalanceRow[]> {
    for (const batch of splitIntoBatches(employees, EMPLOYEES_PER_BATCH)) {
      const ledgers = await getLedgersByEmployee(
        db,
        actor.companyId,
        batch.map(employee => employee.id),
        getYear(month.to),
      );
      yield batch.flatMap(employee => {
        const ledger = requireRecord(ledgers.get(employee.id), 'employee');
        return listMonthEndBalances(ledger, month).map(balance => ({
          ...employee,
          ...balance,
        }));
      });
    }
  }

  return createSheet(COLUMNS, computeRows());
}
