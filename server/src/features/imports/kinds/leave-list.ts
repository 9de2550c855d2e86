import type { LeaveBalanceInput } from '@muster/domain/leave/balance-schemas';
import type { Table } from '../sheet/table';
import { createNameParser } from '../values/choices';
import { parseYear } from '../values/years';
import type { ImportContext, SheetForm } from './definition';
import { createEmployeeIdReader } from './employee-reference';
import { REFERENCE_FIELDS, type LeaveBalanceField } from './headings';
import { QUANTITY_FIELDS, createHoursReader } from './leave-hours';

function readLeaveBalances(
  table: Table<LeaveBalanceField>,
  context: ImportContext,
): LeaveBalanceInput[] {
  const { columns } = table;
  const readEmployeeId = createEmployeeIdReader(table, context.employees);
  const parseLeaveType = createNameParser('leave type', context.leaveTypes);
  const readHours = createHoursReader(table, [columns]);

  return table.rows.flatMap(row => {
    const employee_id = readEmployeeId(row);
    const year = table.readRequiredCell(row, columns.year, parseYear);
    const leave_type_id = table.readRequiredCell(
      row,
      columns.type,
      parseLeaveType,
    );
    const hours = readHours(row, columns);
    if (!employee_id || !year || !leave_type_id) {
      return [];
    }
    const key = [employee_id, year, leave_type_id].join();
    table.checkUnique(row, columns.type, 'employee, year and leave type', key);
    return { employee_id, year, leave_type_id, ...hours };
  });
}

/** One row for each employee, year and leave type. */
export const leaveListForm: SheetForm<LeaveBalanceField, LeaveBalanceInput> = {
  requiredFields: [REFERENCE_FIELDS, ['year'], QUANTITY_FIELDS],
  readRecords: readLeaveBalances,
};
