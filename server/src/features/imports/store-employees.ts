import type { Employee, NewEmployee } from '@muster/domain/employees/schemas';
import type { ImportedEmployee } from './kinds/employees';
import { addError, addNotice, type IssueLog } from './sheet/issue-log';
import { hasLostLeadingZeros } from './values/text';
import { decryptEmployee } from '../employees/bank-details';
import {
  buildEmployee,
  reviseEmployee,
  saveEmployees,
  type EmployeeRevision,
} from '../employees/save-employees';
import { describeOpenItem } from '@muster/domain/employees/open-items';
import { listOpenItems } from '../employees/open-item-queries';
import type { Write } from '../../core/writes/run-write';
import { listActiveEmailOwners, lockEmployeeRows } from './queries';

const IDENTIFIER_FIELDS = ['phone', 'bank_account', 'bank_code'] as const;

export async function checkEmailOwners(
  { db }: Write,
  employees: ImportedEmployee[],
  log: IssueLog,
): Promise<void> {
  const activeEmployees = employees.filter(employee => employee.isActive);
  const owners = await listActiveEmailOwners(
    db,
    activeEmployees.flatMap(({ fields }) => fields.email ?? []),
  );
  const ownerIdsByEmail = new Map(owners.map(({ email, id }) => [email, id]));
  for (const { id, fields, row, columns } of activeEmployees) {
    const ownerId = fields.email && ownerIdsByEmail.get(fields.email);
    if (ownerId && ownerId !== id) {
      addError(
        log,
        { row, column: columns.email },
        'Another active employee has this e-mail address.',
      );
    }
  }
}

/** Opening and saving a CSV file in a spreadsheet must not damage stored numbers. */
function keepLeadingZeros(
  previous: Employee,
  { fields, row, columns }: ImportedEmployee,
  log: IssueLog,
): NewEmployee {
  const keptFields = { ...fields };
  for (const field of IDENTIFIER_FIELDS) {
    const imported = fields[field];
    const stored = previous[field];
    if (imported && stored && hasLostLeadingZeros(imported, stored)) {
      keptFields[field] = stored;
      addNotice(
        log,
        { row, column: columns[field] },
        'The stored number was kept: this is the same one without its leading zeros or plus sign.',
      );
    }
  }
  return keptFields;
}

function isDeparture({ previous, next }: EmployeeRevision): boolean {
  return (
    previous !== undefined &&
    next.left_on !== null &&
    (next.left_on !== previous.left_on || next.active !== previous.active)
  );
}

async function reportOpenItems(
  { db }: Write,
  employees: ImportedEmployee[],
  revisions: EmployeeRevision[],
  log: IssueLog,
): Promise<void> {
  const leaverIds = revisions.filter(isDeparture).map(({ next }) => next.id);
  const rowsById = new Map(employees.map(({ id, row }) => [id, row]));
  for (const item of await listOpenItems(db, leaverIds)) {
    addNotice(
      log,
      { row: rowsById.get(item.employee_id) },
      `Still open: ${describeOpenItem(item)}.`,
    );
  }
}

/** Returns the revisions that changed something. */
export async function storeEmployees(
  write: Write,
  employees: ImportedEmployee[],
  log: IssueLog,
): Promise<EmployeeRevision[]> {
  const rows = await lockEmployeeRows(
    write.db,
    write.actor.companyId,
    employees.flatMap(employee => employee.id ?? []),
  );
  const rowsById = new Map(rows.map(row => [row.id, row]));

  const revisions = employees.map(employee => {
    const row = employee.id && rowsById.get(employee.id);
    if (!row) {
      return { next: buildEmployee(write, employee.fields) };
    }
    const previous = decryptEmployee(write.context.secrets, row);
    const fields = keepLeadingZeros(previous, employee, log);
    return { previous, next: reviseEmployee(write, previous, fields) };
  });
  const changed = await saveEmployees(write, revisions);
  await reportOpenItems(write, employees, changed, log);
  return changed;
}
