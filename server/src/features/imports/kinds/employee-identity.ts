import { emailSchema } from '@muster/domain/api/fields';
import { newEmployeeSchema } from '@muster/domain/employees/schemas';
import { CellError, getText, type Cell } from '../sheet/cells';
import type { Row } from '../sheet/row';
import {
  hasLostLeadingZeros,
  parseIdentifier,
  validateValue,
} from '../values/text';
import { LOST_ZEROS_NOTICE, type EmployeeIndex } from './employee-index';
import type { EmployeeField } from './headings';

type Code = ReturnType<typeof parseCode>;

function parseCode(cell: Cell, index: EmployeeIndex) {
  const value = parseIdentifier(cell);
  validateValue(newEmployeeSchema.shape.code, value);
  const owner = index.findByCode(value);
  const hasLostZeros = hasLostLeadingZeros(value, owner?.code ?? '');
  return { value, owner, hasLostZeros };
}

function parseEmail(cell: Cell, index: EmployeeIndex, code?: Code) {
  const value = validateValue(emailSchema, getText(cell));
  if (code?.owner?.email === value) {
    return { value, owner: code.owner };
  }
  if (code?.hasLostZeros) {
    throw new CellError(
      `The code ${code.value} looks like ${code.owner?.code} without its leading zeros, but that employee has another address. Write the exact code, or choose a distinct one.`,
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

/** Matches a row to a stored employee by code, or else by e-mail address. */
export function readIdentity(row: Row<EmployeeField>, index: EmployeeIndex) {
  const code = row.readCell('code', cell => parseCode(cell, index));
  const email = row.readCell('email', cell => parseEmail(cell, index, code));
  const stored = code?.owner ?? email?.owner;
  const key = stored?.id ?? code?.value.toLowerCase();
  if (!row.hasValue('code') && !row.hasValue('email')) {
    row.addError('email', 'A new employee needs an e-mail address or a code.');
  }
  if (
    key ? !row.checkUnique(code ? 'code' : 'email', 'employee', key) : !email
  ) {
    return undefined;
  }

  const newCode = code?.owner ? undefined : code?.value;
  if (code?.hasLostZeros) {
    row.addNotice('code', LOST_ZEROS_NOTICE);
  }
  if (newCode && stored?.code) {
    row.addNotice('code', `The code ${stored.code} changes to ${newCode}.`);
  }
  if (email && stored?.email && email.value !== stored.email) {
    row.addNotice(
      'email',
      `The address changes from ${stored.email}, which signs the employee out.`,
    );
  }
  if (!stored && !row.hasValue('email')) {
    row.addNotice(
      'code',
      'This is a new employee without an e-mail address, who signs in with an activation code.',
    );
  }
  const address = email?.value ?? stored?.email ?? null;
  return { stored, code: newCode, email: address };
}
