import type { DateRange } from '@muster/domain/api/fields';
import { getMonth } from '@muster/domain/time/calendar';
import {
  FIGURE_NAMES,
  sumFigures,
  type Figures,
} from '@muster/domain/timesheets/figures';
import type { AdminActor } from '../../core/auth/actors';
import { batchEmployeeIds } from '../attendance/service';
import { listCandidates } from '../timesheets/employee-queries';
import { loadTimesheetRows } from '../timesheets/load-timesheets';
import type { TimesheetRow } from '../timesheets/queries';
import { loadPeriodScope, type PeriodScope } from '../timesheets/scope';
import {
  EMPLOYEE_COLUMNS,
  createSheet,
  defineColumn,
  type Column,
  type Sheet,
  type SheetSource,
} from './sheet';

export type ExportedTimesheet<Row = TimesheetRow> = Row &
  TimesheetRow['employee'];

const HEADINGS: Record<keyof Figures, string> = {
  paid_days: 'Paid days',
  unpaid_days: 'Unpaid days',
  worked_minutes: 'Worked minutes',
  overtime_minutes: 'Overtime minutes',
  days_off_worked: 'Days off worked',
  day_off_minutes: 'Minutes on days off',
};

export function defineFigureColumn(
  name: keyof Figures,
): Column<ExportedTimesheet> {
  return defineColumn(HEADINGS[name], 'number', row => row.totals[name]);
}

export async function* iterateExportedTimesheets<Row extends TimesheetRow>(
  scope: PeriodScope,
  loadRows: (scope: PeriodScope, employeeIds: string[]) => Promise<Row[]>,
): AsyncGenerator<ExportedTimesheet<Row>[]> {
  for (const employeeIds of batchEmployeeIds(await listCandidates(scope))) {
    const rows = await loadRows(scope, employeeIds);
    yield rows.map(row => ({ ...row, ...row.employee }));
  }
}

function sumPayable({ totals, adjustments }: TimesheetRow): Figures {
  return sumFigures([totals, ...adjustments]);
}

/** It leaves out confirmations, which can still arrive after the closing. */
export async function createTimesheetSheet(
  { db, clock }: SheetSource,
  actor: AdminActor,
  monthRange: DateRange,
): Promise<Sheet> {
  const scope = await loadPeriodScope(
    db,
    actor,
    getMonth(monthRange.to),
    clock.now(),
  );
  const { period } = scope;
  const columns: Column<ExportedTimesheet>[] = [
    ...EMPLOYEE_COLUMNS,
    defineColumn('From', 'date', () => period.from),
    defineColumn('To', 'date', () => period.to),
    defineColumn('Status', 'text', () => period.status),
    ...FIGURE_NAMES.map(defineFigureColumn),
    ...FIGURE_NAMES.map(name =>
      defineColumn<TimesheetRow>(
        `Adjustment: ${HEADINGS[name]}`,
        'number',
        row => sumFigures(row.adjustments)[name],
      ),
    ),
    defineColumn(
      'Adjusted dates',
      'text',
      row => row.adjustments.map(({ date }) => date).join(' '),
      24,
    ),
    defineColumn('Days to pay', 'number', row => sumPayable(row).paid_days),
    defineColumn('Overtime hours to pay', 'number', row =>
      Number((sumPayable(row).overtime_minutes / 60).toFixed(2)),
    ),
    defineColumn('Exceptions', 'number', row => row.exceptions.length),
  ];
  return createSheet(
    columns,
    iterateExportedTimesheets(scope, loadTimesheetRows),
  );
}
