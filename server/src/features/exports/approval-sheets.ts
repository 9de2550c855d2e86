import { MAX_REPAYMENT_MONTHS } from '@muster/domain/advances/schemas';
import type { DateRange } from '@muster/domain/api/fields';
import { getCompanyDate } from '@muster/domain/company/zone-history';
import { splitIntoInstalments } from '@muster/domain/money/arithmetic';
import { getMonth } from '@muster/domain/time/calendar';
import { getPayPeriod } from '@muster/domain/timesheets/periods';
import type { AdminActor } from '../../core/auth/actors';
import type { Database } from '../../core/db/query';
import { getPayCalendar } from '../timesheets/period-queries';
import {
  type ApprovedAdvance,
  type ApprovedClaim,
  iterateApprovedRecords,
} from './queries';
import {
  EMPLOYEE_COLUMNS,
  createSheet,
  defineColumn,
  type Column,
  type Sheet,
  type SheetSource,
} from './sheet';

const INSTALMENT_COLUMNS = Array.from(
  { length: MAX_REPAYMENT_MONTHS },
  (_item, index) =>
    defineColumn<ApprovedAdvance>(
      `Instalment ${index + 1}`,
      'amount',
      ({ amount, months, currency }) =>
        splitIntoInstalments(amount, months, currency)[index] ?? null,
    ),
);

function toOptionalDate(
  instant: string | null,
  { zoneHistory }: AdminActor,
): string | null {
  return instant && getCompanyDate(zoneHistory, Date.parse(instant));
}

/** Payroll takes its files when the period ends, and would miss the rest of a calendar month. */
async function loadPeriodRange(
  db: Database,
  { companyId }: AdminActor,
  monthRange: DateRange,
): Promise<DateRange> {
  return getPayPeriod(
    await getPayCalendar(db, companyId),
    getMonth(monthRange.to),
  );
}

export async function createClaimSheet(
  { db }: SheetSource,
  actor: AdminActor,
  monthRange: DateRange,
): Promise<Sheet> {
  const range = await loadPeriodRange(db, actor, monthRange);
  const columns: Column<ApprovedClaim>[] = [
    ...EMPLOYEE_COLUMNS,
    defineColumn('Date', 'date', claim => claim.date),
    defineColumn('Category', 'text', claim => claim.category, 16),
    defineColumn('Description', 'text', claim => claim.description, 40),
    defineColumn('Amount', 'amount', claim => claim.approved_amount, 16),
    defineColumn('Currency', 'text', claim => claim.currency),
    defineColumn('Status', 'text', claim => claim.status),
    defineColumn('Approved', 'date', claim =>
      toOptionalDate(claim.approved_at, actor),
    ),
    defineColumn('Reimbursed', 'date', claim =>
      toOptionalDate(claim.reimbursed_at, actor),
    ),
    defineColumn('Id', 'text', claim => claim.id, 38),
    defineColumn('Claimed', 'amount', claim => claim.amount, 16),
  ];
  return createSheet(
    columns,
    iterateApprovedRecords(db, actor, 'expense_claims', range),
  );
}

export async function createAdvanceSheet(
  { db }: SheetSource,
  actor: AdminActor,
  monthRange: DateRange,
): Promise<Sheet> {
  const range = await loadPeriodRange(db, actor, monthRange);
  const columns: Column<ApprovedAdvance>[] = [
    ...EMPLOYEE_COLUMNS,
    defineColumn('Reason', 'text', advance => advance.reason, 40),
    defineColumn('Amount', 'amount', advance => advance.amount, 16),
    defineColumn('Currency', 'text', advance => advance.currency),
    defineColumn('Status', 'text', advance => advance.status),
    defineColumn('Approved', 'date', advance =>
      toOptionalDate(advance.approved_at, actor),
    ),
    defineColumn('Disbursed', 'date', advance =>
      toOptionalDate(advance.disbursed_at, actor),
    ),
    defineColumn('Repaid', 'date', advance =>
      toOptionalDate(advance.repaid_at, actor),
    ),
    defineColumn('Months', 'number', advance => advance.months),
    ...INSTALMENT_COLUMNS,
    defineColumn('Id', 'text', advance => advance.id, 38),
  ];
  return createSheet(
    columns,
    iterateApprovedRecords(db, actor, 'advances', range),
  );
}
