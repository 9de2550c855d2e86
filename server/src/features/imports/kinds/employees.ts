import type {
  EmployeePatch,
  NewEmployee,
} from '@muster/domain/employees/schemas';
import { getCell, isBlank, type Row } from '../sheet/cells';
import { addError } from '../sheet/issue-log';
import type { Table } from '../sheet/table';
import type {
  ImportContext,
  ImportDefinition,
  StoredEmployee,
} from './definition';
import { createEmployeeFieldReader } from './employee-fields';
import { readIdentity } from './employee-identity';
import { createEmployeeIndex } from './employee-index';
import { EMPLOYEE_HEADINGS, type EmployeeField } from './headings';

export interface ImportedEmployee {
  /** Undefined for a new employee. */
  id?: string;
  /** A blank cell or a missing column leaves its field undefined. */
  fields: NewEmployee;
  /** Whether the employee is active after the import. */
  isActive: boolean;
  /** These two locate the issues that only the database can show. */
  row: Pick<Row, 'number'>;
  columns: Table<EmployeeField>['columns'];
}

function checkEmploymentDates(
  { columns, log }: Table<EmployeeField>,
  row: Row,
  fields: EmployeePatch,
  defaults: Pick<StoredEmployee, 'joined_on' | 'left_on'>,
): void {
  const getDate = (field: keyof typeof defaults) =>
    isBlank(getCell(row, columns[field])) ? defaults[field] : fields[field];
  const joinedOn = getDate('joined_on');
  const leftOn = getDate('left_on');
  if (joinedOn && leftOn && leftOn < joinedOn) {
    addError(
      log,
      { row, column: fields.left_on ? columns.left_on : columns.joined_on },
      `The leaving date, ${leftOn}, is before the joining date, ${joinedOn}.`,
    );
  }
}

function readEmployees(
  table: Table<EmployeeField>,
  context: ImportContext,
): ImportedEmployee[] {
  const { columns } = table;
  const index = createEmployeeIndex(context.employees);
  const readFields = createEmployeeFieldReader(table, context);

  return table.rows.flatMap(row => {
    const identity = readIdentity(table, row, index);
    const fields = readFields(row);
    if (!identity) {
      return [];
    }
    const { stored, code, email } = identity;
    checkEmploymentDates(
      table,
      row,
      fields,
      stored ?? { joined_on: context.today, left_on: null },
    );
    const isActive = fields.active ?? stored?.active ?? true;
    // A former employee may share an address, provided that a code tells them apart.
    if (isActive || !(code ?? stored?.code)) {
      table.checkUnique(row, columns.email, 'e-mail address', email);
    }
    return {
      id: stored?.id,
      fields: { ...fields, code, email },
      isActive,
      row: { number: row.number },
      columns,
    };
  });
}

export const employeeImport: ImportDefinition<EmployeeField, ImportedEmployee> =
  {
    headings: EMPLOYEE_HEADINGS,
    selectForm: () => ({
      requiredFields: [['email', 'code']],
      readRecords: readEmployees,
    }),
  };
