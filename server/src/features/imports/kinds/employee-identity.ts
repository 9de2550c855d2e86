import { emailSchema } from '@muster/domain/api/fields';
import { newEmployeeSchema } from '@muster/domain/employees/schemas';
import {
  CellError,
  getCell,
  getText,
  isBlank,
  type Cell,
  type Row,
} from '../sheet/cells';
import { addError, addNotice } from '../sheet/issue-log';
import type { Table } from '../sheet/table';
import {
  hasLostLeadingZeros,
  parseIdentifier,
  validateValue,
} from '../values/text';
import type { StoredEmployee } from './definition';
import type { EmployeeIndex } from './employee-index';
import type { EmployeeField } from './headings';

const { shape } = newEmployeeSchema;

/** A code or an e-mail address, with the stored employee who has it. */
interface Identifier {
  value: string;
  owner?: StoredEmployee;
}

interface Identity {
  /** Undefined for a new employee. */
  stored?: StoredEmployee;
  code?: string;
  email: string | null;
}

function parseCode(cell: Cell, index: EmployeeIndex): Identifier {
  const value = parseIdentifier(cell);
  validateValue(shape.code, value);
  return { value, owner: index.findByCode(value) };
}

function parseEmail(
  cell: Cell,
  index: EmployeeIndex,
  code?: Identifier,
): Identifier {
  const value = validateValue(emailSchema, getText(cell));
  if (code?.owner?.email === value) {
    return { value, owner: code.owner };
  }
  if (code?.owner?.code && hasLostLeadingZeros(code.value, code.owner.code)) {
    throw new CellError(
      `The code ${code.value} looks like ${code.owner.code} without its leading zeros, but that employee has another address. Write the exact code, or choose a distinct one.`,
    );
  }
  const owner = index.findByEmail(value);
  if (code?.owner && owner?.active && code.owner.id !== owner.id) {
    throw new CellError('Another active employee has this e-mail address.');
  }
  // Under another code, a former employee's address names a new person.
  const isReassigned = code && owner?.code && !owner.active;
  return { value, owner: isReassigned ? undefined : owner };
}

function reportChanges(
  { log, columns }: Table<EmployeeField>,
  row: Row,
  stored: StoredEmployee,
  { code, email }: { code?: Identifier; email?: Identifier },
): void {
  if (code && stored.code && hasLostLeadingZeros(code.value, stored.code)) {
    addNotice(
      log,
      { row, column: columns.code },
      `${code.value} was read as the code ${stored.code}.`,
    );
  }
  if (code && stored.code && !code.owner) {
    addNotice(
      log,
      { row, column: columns.code },
      `The code changes from ${stored.code} to ${code.value}.`,
    );
  }
  if (email && stored.email && email.value !== stored.email) {
    addNotice(
      log,
      { row, column: columns.email },
      `The address changes from ${stored.email}, which signs the employee out.`,
    );
  }
}

/** Matches a row to a stored employee by code, or else by e-mail address. */
export function readIdentity(
  table: Table<EmployeeField>,
  row: Row,
  index: EmployeeIndex,
): Identity | undefined {
  const { columns, log } = table;
  const code = table.readCell(row, columns.code, cell =>
    parseCode(cell, index),
  );
  const email = table.readCell(row, columns.email, cell =>
    parseEmail(cell, index, code),
  );
  const stored = code?.owner ?? email?.owner;

  const key = stored?.id ?? code?.value.toLowerCase();
  if (
    key &&
    !table.checkUnique(row, columns.code ?? columns.email, 'employee', key)
  ) {
    return undefined;
  }
  if (stored) {
    reportChanges(table, row, stored, { code, email });
    const newCode = code?.owner ? undefined : code?.value;
    return { stored, code: newCode, email: email?.value ?? stored.email };
  }
  if (!isBlank(getCell(row, columns.email))) {
    return email && { code: code?.value, email: email.value };
  }
  if (code) {
    addNotice(
      log,
      { row, column: columns.code },
      `${code.value} is a new employee without an e-mail address, who signs in with an activation code.`,
    );
  } else if (isBlank(getCell(row, columns.code))) {
    addError(
      log,
      { row, column: columns.email ?? columns.code },
      'A new employee needs an e-mail address or a code.',
    );
  }
  return code && { code: code.value, email: null };
}
