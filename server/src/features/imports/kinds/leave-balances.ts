import { groupBy } from '@muster/domain/collections/group-by';
import { balanceHoursSchema } from '@muster/domain/leave/balance-schemas';
import type { LeaveBalanceInput } from '@muster/domain/leave/balance-schemas';
import { FULL_DAY_HOURS } from '@muster/domain/leave/count';
import { roundHours } from '@muster/domain/leave/hours';
import { getText, type CellParser } from '../sheet/cells';
import { askForField, requireFields } from '../sheet/questions';
import type { Row } from '../sheet/row';
import type { Table } from '../sheet/table';
import { createNameLookup, createNameParser } from '../values/choices';
import { createNumberParser, parseYear } from '../values/numbers';
import { validateValue } from '../values/text';
import { createEmployeeReader } from './employee-reference';
import type { LeaveBalanceField } from './headings';
import { listQuantityColumns, parseUnit } from './leave-columns';
import type { QuantityColumn } from './leave-columns';

/** Reads one balance, in which entitled + carried - used = remaining. */
function readBalance(
  row: Row,
  columns: QuantityColumn[],
  parseNumber: CellParser<string>,
) {
  const hoursByQuantity: Record<string, number | undefined> = {};
  for (const { column, quantity = '', unit } of columns) {
    const hours = row.readCell(column, cell => {
      const isDays = (unit ?? row.requireCell('unit', parseUnit)) === 'days';
      const factor = isDays ? FULL_DAY_HOURS : 1;
      const value = roundHours(Number(parseNumber(cell)) * factor);
      return validateValue(balanceHoursSchema, value);
    });
    const firstHours = (hoursByQuantity[quantity] ??= hours);
    if (hours !== undefined && hours !== firstHours) {
      row.addError(column, `Another column has ${firstHours} h ${quantity}.`);
    }
  }

  const { entitled, carried = 0, used, remaining } = hoursByQuantity;
  const total =
    entitled === undefined ? undefined : roundHours(entitled + carried);
  if (remaining === undefined) {
    return { total, used, carried };
  }
  const usedHours = used ?? roundHours(Math.max((total ?? 0) - remaining, 0));
  const impliedTotal = roundHours(usedHours + remaining);
  if (total !== undefined && total !== impliedTotal) {
    const column = columns.find(item => item.quantity === 'remaining')?.column;
    row.addError(
      column,
      `The other columns leave ${roundHours(total - usedHours)} h, not ${remaining} h. Correct the row, or set the columns option to "${column?.name}=ignore".`,
    );
  }
  return { total: impliedTotal, used: usedHours, carried };
}

/** Reads a list with a `type` column, or a grid whose headings name the types. */
export function readLeaveBalances(table: Table<LeaveBalanceField>) {
  const { leaveTypes, entitlementKeys } = table.context;
  const { readEmployee } = createEmployeeReader(table);
  if (!table.title.year) {
    requireFields(table, 'year');
  }
  const findType = createNameLookup(leaveTypes);
  const hasTypeNames = table
    .listColumnsWith(findType)
    .some(column => table.listCells(column).map(getText).every(findType));
  if (hasTypeNames && !table.columns.type) {
    askForField(table, 'type', findType);
  }
  const quantityColumns = listQuantityColumns(table);
  if (table.log.errorCount > 0) {
    return [];
  }
  if (quantityColumns.length === 0) {
    askForField(table, 'entitled_days');
  }
  const columnsByType = [...groupBy(quantityColumns, item => item.type?.id)];
  const cells = table.listCells(...quantityColumns.map(item => item.column));
  const parseNumber = createNumberParser(cells);
  const parseType = createNameParser('leave type', leaveTypes);
  const storedKeys = new Set(entitlementKeys);

  return table.rows.flatMap(row => {
    const employee_id = readEmployee(row)?.id;
    const year = table.columns.year
      ? row.requireCell('year', parseYear)
      : Number(table.title.year);

    return columnsByType.flatMap(([typeId, columns]): LeaveBalanceInput[] => {
      const leave_type_id = typeId ?? row.requireCell('type', parseType);
      const initialErrorCount = table.log.errorCount;
      const { total, used, carried } = readBalance(row, columns, parseNumber);
      const isValid = table.log.errorCount === initialErrorCount;
      const isEmpty =
        typeId && !columns.some(item => row.hasValue(item.column));
      if (!employee_id || !year || !leave_type_id || !isValid || isEmpty) {
        return [];
      }
      const key = [employee_id, year, leave_type_id].join();
      row.checkUnique('type', 'employee, year and leave type', key);
      const type = leaveTypes.find(({ id }) => id === leave_type_id);
      // Days that are carried forward add to an entitlement in the same file only.
      const isNeeded =
        carried || (type?.needs_entitlement && !storedKeys.has(key));
      if (total === undefined && isNeeded) {
        const entitled = columns.find(item => item.quantity === 'entitled');
        row.addError(entitled?.column, `${type?.name} needs an entitlement.`);
      }
      const hours = { entitled_hours: total, prior_used_hours: used };
      return [{ employee_id, year, leave_type_id, ...hours }];
    });
  });
}
