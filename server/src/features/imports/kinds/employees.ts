import type { Employment } from '@muster/domain/employees/employment';
import {
  buildEmployment,
  checkEmployment,
  reviseEmployment,
} from '@muster/domain/employees/revise-employment';
import type {
  EmployeePatch,
  NewEmployee,
} from '@muster/domain/employees/schemas';
import { getCell, isBlank, type Row } from '../sheet/cells';
import { addError, addNotice } from '../sheet/issue-log';
import type { Table } from '../sheet/table';
import type { ImportContext, ImportDefinition } from './definition';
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
  employment: Employment,
): void {
  const hasUnreadableDate = (['joined_on', 'left_on'] as const).some(
    field => !fields[field] && !isBlank(getCell(row, columns[field])),
  );
  const violation = checkEmployment(employment);
  if (violation && !hasUnreadableDate) {
    addError(
      log,
      { row, column: fields.left_on ? columns.left_on : columns.joined_on },
      violation.message,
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
    // A leaver is still active, so a repeated "yes" must not rehire them.
    if (fields.active === stored?.active) {
      fields.active = undefined;
    }
    const employment = reviseEmployment(
      stored ?? buildEmployment(context.today),
      fields,
      context.today,
    );
    checkEmploymentDates(table, row, fields, employment);
    if (stored && employment.earlier_periods !== stored.earlier_periods) {
      addNotice(
        table.log,
        { row },
        `The employee left on ${stored.left_on}, and is rehired from ${employment.joined_on}.`,
      );
    }
    const isActive = employment.active;
    // A former employee may share an address, provided that a code tells them apart.
    if (email && (isActive || !(code ?? stored?.code))) {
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
