import type { StoredEmployee } from '../import-context';
import { CellError, getText, quoteCell, tryParse } from '../sheet/cells';
import type { Cell } from '../sheet/cells';
import { askForField } from '../sheet/questions';
import type { Row } from '../sheet/row';
import type { Table } from '../sheet/table';
import { hasLostLeadingZeros, parseIdentifier } from '../values/text';
import { LOST_ZEROS_NOTICE, createEmployeeIndex } from './employee-index';

/** Without a known heading, the one column whose values name employees is taken. */
function selectColumns(table: Table, isEmployee: (cell: Cell) => boolean) {
  const { code, email, employee } = table.columns;
  // Beside a column of codes or addresses, "Employee" holds names.
  const namedColumns = code || email ? [code, email] : [employee];
  if (namedColumns.some(Boolean)) {
    return namedColumns.filter(column => column !== undefined);
  }
  const candidates = table.listColumnsWith(isEmployee);
  const [first, second] = candidates;
  // Serial numbers look like codes.
  const isNumeric = table.listValues(first).every(text => /^\d+$/.test(text));
  if (!first || second || isNumeric) {
    askForField(table, 'employee', isEmployee);
  }
  table.log.addNotice(`The employees were found by "${first.name}".`);
  return candidates;
}

/** Reads the employee whom a row names by code, e-mail address or full name. */
export function createEmployeeReader(table: Table) {
  const index = createEmployeeIndex(table.context.employees);
  const findEmployee = (text: string) =>
    index.findByCode(text) ?? index.findByEmail(text) ?? index.findByName(text);
  // A text that is damaged or fits several employees counts, to be reported later.
  const isEmployee = (cell: Cell) =>
    !tryParse(() => !findEmployee(parseIdentifier(cell)));
  const columns = selectColumns(table, isEmployee);
  const [column] = columns;
  table.markAsRead(columns);

  function parseEmployee(cell: Cell): StoredEmployee {
    const employee = findEmployee(parseIdentifier(cell));
    if (!employee) {
      throw new CellError(
        `No employee has the code, e-mail address or name ${quoteCell(cell)}.`,
      );
    }
    return employee;
  }

  function readEmployee(row: Row): StoredEmployee | undefined {
    const [first, second] = columns.map(key =>
      row.readCell(key, parseEmployee),
    );
    if (!columns.some(key => row.hasValue(key))) {
      row.addError(column, "The employee's code or e-mail is required.");
    }
    if (first && second && first !== second) {
      row.addError(column, 'The code and e-mail name different employees.');
    }
    if (hasLostLeadingZeros(getText(row.getCell(column)), first?.code ?? '')) {
      row.addNotice(column, LOST_ZEROS_NOTICE);
    }
    return first ?? second;
  }

  const hasEmployee = (row: Row) =>
    columns.some(key => isEmployee(row.getCell(key)));
  return { employeeColumn: column, readEmployee, hasEmployee };
}
