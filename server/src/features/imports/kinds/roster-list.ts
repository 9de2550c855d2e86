import type { NewShift } from '@muster/domain/schedule/schemas';
import { getCell, isBlank, type Row } from '../sheet/cells';
import { addError } from '../sheet/issue-log';
import type { Table } from '../sheet/table';
import { createDateParser } from '../values/date-order';
import { createShiftParsers, type ShiftPlan } from '../values/shifts';
import { parseTime, toShiftTimes } from '../values/times';
import type { ImportContext, SheetForm } from './definition';
import { createEmployeeIdReader } from './employee-reference';
import { REFERENCE_FIELDS, type RosterField } from './headings';
import { createHolidayWorkMarker } from './holiday-work';
import { createSiteReader } from './roster-site';

function readTimeColumns(
  table: Table<RosterField>,
  row: Row,
): ShiftPlan | undefined {
  const start = table.readRequiredCell(row, table.columns.start, parseTime);
  return table.readRequiredCell(row, table.columns.end, cell => {
    const end = parseTime(cell);
    return start && { kind: 'work', ...toShiftTimes(start, end) };
  });
}

function readShiftPlan(
  table: Table<RosterField>,
  row: Row,
  { parsePlan, findKind }: ReturnType<typeof createShiftParsers>,
): ShiftPlan | undefined {
  const { start, end, shift, kind } = table.columns;
  const hasTimes = !isBlank(getCell(row, start)) || !isBlank(getCell(row, end));
  if (!hasTimes && isBlank(getCell(row, shift))) {
    return table.readRequiredCell(row, kind ?? shift ?? start, parsePlan);
  }

  // Beside start and end times, "Shift" holds a name such as "Morning".
  const plan = hasTimes
    ? readTimeColumns(table, row)
    : table.readCell(row, shift, parsePlan);
  const statedKind =
    table.readCell(row, kind, parsePlan)?.kind ??
    table.readCell(row, shift, findKind);
  if (plan && statedKind && plan.kind !== statedKind) {
    addError(
      table.log,
      { row, column: kind ?? shift },
      `The row says both ${statedKind} and ${plan.kind}. Only a work day has times.`,
    );
  }
  return plan;
}

function readShifts(
  table: Table<RosterField>,
  context: ImportContext,
): NewShift[] {
  const { columns } = table;
  const readEmployeeId = createEmployeeIdReader(table, context.employees);
  const parseDate = createDateParser(table.listCells(columns.date), context);
  const shiftParsers = createShiftParsers(context.namedShifts);
  const readSite = createSiteReader(table, context.sites);
  const markHolidayWork = createHolidayWorkMarker(context, table.log);
  table.markAsRead([columns.start, columns.end, columns.shift]);

  return table.rows.flatMap(row => {
    const employee_id = readEmployeeId(row);
    const site = readSite(row);
    const date = table.readRequiredCell(row, columns.date, parseDate);
    const plan = readShiftPlan(table, row, shiftParsers);
    if (!employee_id || !date) {
      return [];
    }
    table.checkUnique(
      row,
      columns.date,
      'employee and date',
      date,
      employee_id,
    );
    return plan
      ? markHolidayWork(
          { employee_id, date, ...plan, ...site },
          { row, column: columns.date },
        )
      : [];
  });
}

/** One row for each employee and date. */
export function createRosterListForm({
  columns,
}: Table<RosterField>): SheetForm<RosterField, NewShift> {
  const planFields: RosterField[][] =
    columns.start || columns.end
      ? [['start'], ['end']]
      : [['start', 'shift', 'kind']];
  return {
    requiredFields: [REFERENCE_FIELDS, ['date'], ...planFields],
    readRecords: readShifts,
  };
}
