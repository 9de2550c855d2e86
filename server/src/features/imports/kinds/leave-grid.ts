import type { LeaveBalanceInput } from '@muster/domain/leave/balance-schemas';
import { addError } from '../sheet/issue-log';
import type { Table } from '../sheet/table';
import { parseYear } from '../values/years';
import type { ImportContext, SheetForm } from './definition';
import { createEmployeeIdReader } from './employee-reference';
import { REFERENCE_FIELDS, type LeaveBalanceField } from './headings';
import { groupColumnsByType } from './leave-columns';
import { createHoursReader } from './leave-hours';

function readLeaveBalances(
  table: Table<LeaveBalanceField>,
  { employees, leaveTypes }: ImportContext,
): LeaveBalanceInput[] {
  const groups = groupColumnsByType(table, leaveTypes);
  if (groups.length === 0) {
    addError(
      table.log,
      { row: table.headerRow },
      `A column named "type" is required, or columns that are named after the leave types, like "${leaveTypes[0]?.name ?? 'Casual'} entitled days".`,
    );
    return [];
  }
  const readEmployeeId = createEmployeeIdReader(table, employees);
  const readHours = createHoursReader(
    table,
    groups.map(group => group.columns),
  );

  return table.rows.flatMap(row => {
    const employee_id = readEmployeeId(row);
    const year = table.readRequiredCell(row, table.columns.year, parseYear);
    const balances = groups.flatMap(({ typeId, columns }) => {
      const hours = readHours(row, columns);
      const hasHours = Object.values(hours).some(value => value !== undefined);
      return typeId && hasHours ? { leave_type_id: typeId, ...hours } : [];
    });
    if (!employee_id || !year) {
      return [];
    }
    const key = [employee_id, year].join();
    table.checkUnique(row, table.columns.year, 'employee and year', key);
    return balances.map(balance => ({ employee_id, year, ...balance }));
  });
}

/** One row for each employee and year, and columns for each leave type. */
export const leaveGridForm: SheetForm<LeaveBalanceField, LeaveBalanceInput> = {
  requiredFields: [REFERENCE_FIELDS, ['year']],
  readRecords: readLeaveBalances,
};
