import {
  fullNameSchema,
  newEmployeeSchema,
  type EmployeePatch,
} from '@muster/domain/employees/schemas';
import {
  getCell,
  getText,
  isBlank,
  type Column,
  type Row,
} from '../sheet/cells';
import type { Table } from '../sheet/table';
import {
  createChoiceParser,
  createNameParser,
  createYesNoParser,
} from '../values/choices';
import { createDateParser } from '../values/date-order';
import {
  createIdentifierParser,
  createTextParser,
  validateValue,
} from '../values/text';
import type { ImportContext } from './definition';
import type { EmployeeField } from './headings';

const { shape } = newEmployeeSchema;

const parseAddress = createTextParser(shape.address);
const parsePhone = createIdentifierParser(shape.phone);
const parseBankAccount = createIdentifierParser(shape.bank_account);
const parseBankCode = createIdentifierParser(shape.bank_code);
const parseIsField = createYesNoParser({ yes: 'field', no: 'office' });
const parseActive = createYesNoParser({
  yes: 'active, confirmed, permanent, probation, on probation, activo',
  no: 'inactive, left, resigned, terminated, inactivo',
});
const parseOnboarding = createChoiceParser({
  draft: 'new, not started',
  pending_review: 'in review',
  approved: 'complete, completed, done',
  rejected: 'declined',
});

/** Beside "Surname" and without "First name", "Name" holds the given name. */
function listNameColumns({ columns }: Table<EmployeeField>) {
  const { full_name, first_name, middle_name, last_name, second_last_name } =
    columns;
  const isComplete =
    full_name && (first_name || !/^name$/i.test(full_name.heading));
  return isComplete
    ? [full_name]
    : [first_name ?? full_name, middle_name, last_name, second_last_name];
}

/** Returns a function that reads a row's fields, other than its code and e-mail address. */
export function createEmployeeFieldReader(
  table: Table<EmployeeField>,
  context: ImportContext,
): (row: Row) => EmployeePatch {
  const { columns } = table;
  const nameColumns = listNameColumns(table);
  const createColumnDateParser = (column?: Column) =>
    createDateParser(table.listCells(column), context);
  const parseJoinedOn = createColumnDateParser(columns.joined_on);
  const parseLeftOn = createColumnDateParser(columns.left_on);
  const parseBirthDate = createColumnDateParser(columns.date_of_birth);
  const parseSite = createNameParser('site', context.sites);

  function readFullName(row: Row): string | undefined {
    const parts = nameColumns.flatMap(
      column => table.readCell(row, column, getText) ?? [],
    );
    if (parts.length === 0) {
      return undefined;
    }
    const firstColumn = nameColumns.find(
      column => !isBlank(getCell(row, column)),
    );
    return table.readCell(row, firstColumn, () =>
      validateValue(fullNameSchema, parts.join(' ')),
    );
  }

  return row => ({
    full_name: readFullName(row),
    phone: table.readCell(row, columns.phone, parsePhone),
    site_id: table.readCell(row, columns.site, parseSite),
    is_field: table.readCell(row, columns.is_field, parseIsField),
    joined_on: table.readCell(row, columns.joined_on, parseJoinedOn),
    left_on: table.readCell(row, columns.left_on, parseLeftOn),
    date_of_birth: table.readCell(row, columns.date_of_birth, parseBirthDate),
    address: table.readCell(row, columns.address, parseAddress),
    bank_account: table.readCell(row, columns.bank_account, parseBankAccount),
    bank_code: table.readCell(row, columns.bank_code, parseBankCode),
    onboarding_status: table.readCell(row, columns.onboarding, parseOnboarding),
    active: table.readCell(row, columns.active, parseActive),
  });
}
