import {
  CellError,
  getCell,
  isBlank,
  quoteCell,
  type Cell,
  type Column,
  type Row,
} from '../sheet/cells';
import { addError, addNotice } from '../sheet/issue-log';
import type { Table } from '../sheet/table';
import { hasLostLeadingZeros, parseIdentifier } from '../values/text';
import type { StoredEmployee } from './definition';
import { createEmployeeIndex } from './employee-index';
import type { ReferenceField } from './headings';

/** Beside a column of codes or addresses, "Employee" holds names. */
export function listReferenceColumns({
  columns,
}: Table<ReferenceField>): Column[] {
  const { code, email, employee } = columns;
  return (code || email ? [code, email] : [employee]).filter(
    column => column !== undefined,
  );
}

/** Returns a function that reads the id of the employee whom a row names. */
export function createEmployeeIdReader(
  table: Table<ReferenceField>,
  employees: StoredEmployee[],
): (row: Row) => string | undefined {
  const index = createEmployeeIndex(employees);
  const columns = listReferenceColumns(table);
  let areLostZerosReported = false;

  function resolveReference(row: Row, column: Column, cell: Cell): string {
    const reference = parseIdentifier(cell);
    const employee =
      index.findByCode(reference) ?? index.findByEmail(reference);
    if (!employee) {
      throw new CellError(
        `No employee has the code or e-mail address ${quoteCell(cell)}.`,
      );
    }
    const { id, code } = employee;
    if (code && hasLostLeadingZeros(reference, code) && !areLostZerosReported) {
      areLostZerosReported = true;
      addNotice(
        table.log,
        { row, column },
        `${reference} was read as the code ${code}, like any other code that lost its leading zeros.`,
      );
    }
    return id;
  }

  return row => {
    const [firstId, secondId] = columns.map(column =>
      table.readCell(row, column, cell => resolveReference(row, column, cell)),
    );
    const address = { row, column: columns[0] };
    if (columns.every(column => isBlank(getCell(row, column)))) {
      addError(
        table.log,
        address,
        "The employee's code or e-mail address is required.",
      );
    }
    if (firstId && secondId && firstId !== secondId) {
      addError(
        table.log,
        address,
        'The code and the e-mail address belong to different employees.',
      );
      return undefined;
    }
    return firstId ?? secondId;
  };
}
