import { computeRepayment } from '@muster/domain/advances/repayment';
import type { Instalment } from '@muster/domain/advances/schemas';
import type { DateRange } from '@muster/domain/api/fields';
import { getMonth } from '@muster/domain/time/calendar';
import type { AdminActor } from '../../core/auth/actors';
import { iteratePages } from '../../core/db/iterate-pages';
import {
  listAdvancesInRepayment,
  type AdvanceWithEmployee,
} from '../advances/queries';
import {
  EMPLOYEE_COLUMNS,
  createSheet,
  defineColumn,
  type Column,
  type Sheet,
  type SheetSource,
} from './sheet';

const ADVANCES_PER_BATCH = 200;

interface InstalmentRow extends AdvanceWithEmployee {
  instalment: Instalment;
  /** Starts at 1. */
  instalmentNumber: number;
  outstanding: string;
}

const COLUMNS: Column<InstalmentRow>[] = [
  ...EMPLOYEE_COLUMNS,
  defineColumn('Month', 'text', row => row.instalment.month, 10),
  defineColumn('Amount', 'amount', row => row.instalment.amount, 16),
  defineColumn('Currency', 'text', row => row.currency),
  defineColumn(
    'Status',
    'text',
    row => (row.instalment.recovered ? 'recovered' : 'due'),
    12,
  ),
  defineColumn('Instalment', 'number', row => row.instalmentNumber),
  defineColumn('Months', 'number', row => row.months),
  defineColumn('Advance', 'amount', row => row.amount, 16),
  defineColumn('Outstanding', 'amount', row => row.outstanding, 16),
  defineColumn('Disbursed', 'date', row => row.disbursed_on),
  defineColumn('Id', 'text', row => row.id, 38),
];

/** Payroll must not deduct an instalment that an early repayment has settled. */
function listInstalmentRows(
  advance: AdvanceWithEmployee,
  month: string,
): InstalmentRow[] {
  const { status, payslip_months } = advance;
  if (status === 'repaid' && !payslip_months.includes(month)) {
    return [];
  }
  const { schedule, outstanding } = computeRepayment(advance, payslip_months);
  return schedule
    .map((instalment, index) => ({
      ...advance,
      instalment,
      instalmentNumber: index + 1,
      outstanding,
    }))
    .filter(row => row.instalment.month === month);
}

export function createInstalmentSheet(
  { db }: SheetSource,
  actor: AdminActor,
  range: DateRange,
): Sheet {
  const month = getMonth(range.to);
  return createSheet(
    COLUMNS,
    iteratePages(async query => {
      const page = await listAdvancesInRepayment(
        db,
        actor.companyId,
        month,
        query,
      );
      return {
        ...page,
        items: page.items.flatMap(advance =>
          listInstalmentRows(advance, month),
        ),
      };
    }, ADVANCES_PER_BATCH),
  );
}
