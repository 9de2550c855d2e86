import { yearQuerySchema } from '../../api/fields';
import {
  leaveBalanceInputSchema,
  type LeaveBalanceInput,
} from '../../leave/balance-schemas';
import { FULL_DAY_HOURS } from '../../leave/count';
import { normalizeDigits } from '../../text/digits';
import { CellError, quoteCell, type Cell, type Row } from '../sheet/cells';
import { addError } from '../sheet/issue-log';
import type { Table } from '../sheet/table';
import { createNameParser } from '../values/choices';
import { createNumberParser } from '../values/numbers';
import { validateValue } from '../values/text';
import type { ImportContext, ImportDefinition } from './definition';
import { createEmployeeIdReader } from './employee-reference';
import {
  LEAVE_BALANCE_HEADINGS,
  REFERENCE_FIELDS,
  type LeaveBalanceField,
} from './headings';

const QUANTITIES = ['entitled', 'used'] as const;

const QUANTITY_FIELDS: LeaveBalanceField[] = [
  'entitled_days',
  'entitled_hours',
  'used_days',
  'used_hours',
];

const hoursSchema = leaveBalanceInputSchema.shape.entitled_hours;

function parseYear(cell: Cell): number {
  const { data: year } = yearQuerySchema.safeParse(
    typeof cell === 'string' ? normalizeDigits(cell) : cell.value,
  );
  if (!year) {
    throw new CellError(
      `${quoteCell(cell)} is not a calendar year. Write it like 2027.`,
    );
  }
  return year;
}

function checkUnits({ columns, headerRow, log }: Table<LeaveBalanceField>) {
  for (const quantity of QUANTITIES.filter(field => columns[field])) {
    addError(
      log,
      { row: headerRow, column: columns[quantity] },
      `The column could hold days or hours. Name it ${quantity}_days or ${quantity}_hours.`,
    );
  }
}

function createHoursReader(table: Table<LeaveBalanceField>) {
  const { columns, log } = table;
  const parseNumber = createNumberParser(
    QUANTITY_FIELDS.flatMap(field => table.listCells(columns[field])),
  );
  const parseHours = (cell: Cell, hoursPerUnit: number) =>
    validateValue(
      hoursSchema,
      Math.round(Number(parseNumber(cell)) * hoursPerUnit * 100) / 100,
    );

  return (row: Row, quantity: (typeof QUANTITIES)[number]) => {
    const hoursColumn = columns[`${quantity}_hours`];
    const hours = table.readCell(row, hoursColumn, cell => parseHours(cell, 1));
    const hoursFromDays = table.readCell(
      row,
      columns[`${quantity}_days`],
      cell => parseHours(cell, FULL_DAY_HOURS),
    );
    if (
      hours !== undefined &&
      hoursFromDays !== undefined &&
      hours !== hoursFromDays
    ) {
      addError(
        log,
        { row, column: hoursColumn },
        `The row's days make ${hoursFromDays} hours, not ${hours}.`,
      );
    }
    return hours ?? hoursFromDays;
  };
}

function readLeaveBalances(
  table: Table<LeaveBalanceField>,
  context: ImportContext,
): LeaveBalanceInput[] {
  const { columns } = table;
  const readEmployeeId = createEmployeeIdReader(table, context.employees);
  const parseLeaveType = createNameParser('leave type', context.leaveTypes);
  const readHours = createHoursReader(table);
  checkUnits(table);

  return table.rows.flatMap(row => {
    const employee_id = readEmployeeId(row);
    const year = table.readRequiredCell(row, columns.year, parseYear);
    const leave_type_id = table.readRequiredCell(
      row,
      columns.type,
      parseLeaveType,
    );
    const entitled_hours = readHours(row, 'entitled');
    const prior_used_hours = readHours(row, 'used');
    if (!employee_id || !year || !leave_type_id) {
      return [];
    }
    const key = [employee_id, year, leave_type_id].join();
    table.checkUnique(row, columns.type, 'employee, year and leave type', key);
    return {
      employee_id,
      year,
      leave_type_id,
      entitled_hours,
      prior_used_hours,
    };
  });
}

export const leaveBalanceImport: ImportDefinition<
  LeaveBalanceField,
  LeaveBalanceInput
> = {
  headings: LEAVE_BALANCE_HEADINGS,
  selectForm: () => ({
    requiredFields: [REFERENCE_FIELDS, ['year'], ['type'], QUANTITY_FIELDS],
    readRecords: readLeaveBalances,
  }),
};
