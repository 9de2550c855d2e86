import {
  buildEmployment,
  checkEmployment,
  reviseEmployment,
} from '@muster/domain/employees/revise-employment';
import type { NewEmployee } from '@muster/domain/employees/schemas';
import type { StoredEmployee } from '../import-context';
import { askAboutUnreadColumns, requireFields } from '../sheet/questions';
import type { Row } from '../sheet/row';
import { createSynonymLookup } from '../sheet/synonyms';
import type { Table } from '../sheet/table';
import { containsDate } from '../values/dates';
import { createSiteRule } from '../values/sites';
import { LEAVER_STATUSES, createEmployeeFieldReader } from './employee-fields';
import { readIdentity } from './employee-identity';
import { createEmployeeIndex } from './employee-index';
import type { EmployeeField } from './headings';

export interface ImportedEmployee {
  /** Undefined for a new employee. */
  id?: string;
  /** A blank cell or a missing column leaves its field undefined. */
  fields: NewEmployee;
  /** Whether the employee is active after the import. */
  isActive: boolean;
  row: number;
}

const findLeaverStatus = createSynonymLookup({ left: LEAVER_STATUSES });

/** Reports each date that the row implies. Returns whether the employee will be active. */
function checkEmploymentDates(
  row: Row<EmployeeField>,
  fields: NewEmployee,
  stored: StoredEmployee | undefined,
  today: string,
): boolean {
  const previous = stored ?? buildEmployment(today);
  const next = reviseEmployment(previous, fields, today);
  const violation = checkEmployment(next);
  const hasUnreadableDate = (['joined_on', 'left_on'] as const).some(
    field => !fields[field] && row.hasValue(field),
  );
  if (violation && !hasUnreadableDate) {
    row.addError(fields.left_on ? 'left_on' : 'joined_on', violation.message);
  }
  if (!stored && !row.hasValue('joined_on')) {
    row.addNotice('joined_on', `No joining date is given, so it is ${today}.`);
  }
  if (next.left_on && !previous.left_on && !row.hasValue('left_on')) {
    row.addNotice('active', `No last day is given, so it is ${next.left_on}.`);
  }
  if (next.earlier_periods !== previous.earlier_periods) {
    row.addNotice(
      'joined_on',
      `The employee left on ${previous.left_on}, and is rehired from ${next.joined_on}.`,
    );
  }
  return next.active;
}

function checkUnreadColumns(table: Table<EmployeeField>, addsStaff: boolean) {
  const { first_name, full_name } = table.columns;
  const lacksName = !full_name && (first_name || addsStaff);
  askAboutUnreadColumns(table, [
    {
      description: 'dates',
      isMatch: containsDate,
      fields: ['joined_on', 'left_on', 'date_of_birth'],
    },
    {
      description: 'the status of people who have left',
      isMatch: text => text.split(' ').some(findLeaverStatus),
      fields: ['active'],
      rows: table.rows.filter(row => !row.hasValue('left_on')),
    },
    {
      description: 'e-mail addresses',
      isMatch: text => /^\S+@\S+$/.test(text),
      fields: ['email'],
    },
    {
      description: "what may be the employees' names",
      isMatch: (_text, { heading }) => /name|apellido/i.test(heading),
      fields: lacksName ? [first_name ? 'last_name' : 'full_name'] : [],
    },
    createSiteRule(table.context.sites),
  ]);
}

export function readEmployees(table: Table<EmployeeField>): ImportedEmployee[] {
  requireFields(table, table.columns.email ? 'email' : 'code');
  const { employees, today } = table.context;
  const index = createEmployeeIndex(employees);
  const readFields = createEmployeeFieldReader(table);
  const hasJoiningDates = table.listValues('joined_on').length > 0;

  const records = table.rows.flatMap(row => {
    const identity = readIdentity(row, index);
    const patch = readFields(row);
    if (!identity) {
      return [];
    }
    const { stored, code, email } = identity;
    const isAlone = row.source.cells.filter(Boolean).length === 1;
    if (!stored && !email && isAlone && table.header.fieldCount > 1) {
      row.addError('code', 'This may be a caption. Remove it, or add a name.');
    } else if (!stored && hasJoiningDates && !row.hasValue('joined_on')) {
      row.addError('joined_on', 'A new employee needs a joining date.');
      return [];
    }
    // A leaver is still active, so a repeated "yes" must not rehire them.
    const active = patch.active === stored?.active ? undefined : patch.active;
    const fields = { ...patch, code, email, active };
    const isActive = checkEmploymentDates(row, fields, stored, today);
    // A former employee may share an address, provided that a code tells them apart.
    if (email && (isActive || !(code ?? stored?.code))) {
      row.checkUnique('email', 'e-mail address', email);
    }
    return { id: stored?.id, fields, isActive, row: row.source.number };
  });
  const addsStaff = records.some(record => !record.id);
  checkUnreadColumns(table, addsStaff);
  return records;
}
