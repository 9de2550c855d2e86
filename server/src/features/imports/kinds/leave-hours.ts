import {
  balanceHoursSchema,
  type LeaveBalanceInput,
} from '@muster/domain/leave/balance-schemas';
import { FULL_DAY_HOURS } from '@muster/domain/leave/count';
import type { Cell, Column, Row } from '../sheet/cells';
import { addError, addNotice } from '../sheet/issue-log';
import type { Table } from '../sheet/table';
import { createNumberParser } from '../values/numbers';
import { validateValue } from '../values/text';
import type { LeaveBalanceField } from './headings';

export const QUANTITY_FIELDS: LeaveBalanceField[] = [
  'entitled_days',
  'entitled_hours',
  'used_days',
  'used_hours',
];

/** The columns that hold one balance. */
type BalanceColumns = Partial<Record<LeaveBalanceField, Column>>;

type BalanceHours = Pick<
  LeaveBalanceInput,
  'entitled_hours' | 'prior_used_hours'
>;

function checkColumns(
  { headerRow, log }: Table<LeaveBalanceField>,
  columns: BalanceColumns,
): void {
  const { entitled, used } = columns;
  const usedColumn = columns.used_days ?? columns.used_hours;
  if (usedColumn && !columns.entitled_days && !columns.entitled_hours) {
    addNotice(
      log,
      { row: headerRow, column: usedColumn },
      'No column holds the entitlement for this one, so a new balance is entitled to nothing beyond what its type accrues.',
    );
  }
  for (const column of [entitled, used].filter(item => item !== undefined)) {
    addError(
      log,
      { row: headerRow, column },
      `The column could hold days or hours. Name it "${column.heading} days" or "${column.heading} hours".`,
    );
  }
}

/** The quantities in all of `columnGroups` share one number notation. */
export function createHoursReader(
  table: Table<LeaveBalanceField>,
  columnGroups: BalanceColumns[],
): (row: Row, columns: BalanceColumns) => BalanceHours {
  columnGroups.forEach(columns => checkColumns(table, columns));
  const parseNumber = createNumberParser(
    columnGroups.flatMap(columns =>
      QUANTITY_FIELDS.flatMap(field => table.listCells(columns[field])),
    ),
  );
  const parseHours = (cell: Cell, hoursPerUnit: number) =>
    validateValue(
      balanceHoursSchema,
      Math.round(Number(parseNumber(cell)) * hoursPerUnit * 100) / 100,
    );

  function readHours(row: Row, hoursColumn?: Column, daysColumn?: Column) {
    const hours = table.readCell(row, hoursColumn, cell => parseHours(cell, 1));
    const hoursFromDays = table.readCell(row, daysColumn, cell =>
      parseHours(cell, FULL_DAY_HOURS),
    );
    if (
      hours !== undefined &&
      hoursFromDays !== undefined &&
      hours !== hoursFromDays
    ) {
      addError(
        table.log,
        { row, column: hoursColumn },
        `The row's days make ${hoursFromDays} hours, not ${hours}.`,
      );
    }
    return hours ?? hoursFromDays;
  }

  return (row, { entitled_hours, entitled_days, used_hours, used_days }) => ({
    entitled_hours: readHours(row, entitled_hours, entitled_days),
    prior_used_hours: readHours(row, used_hours, used_days),
  });
}
