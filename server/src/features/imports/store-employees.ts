import { describeOpenItem } from '@muster/domain/employees/open-items';
import type { Employee, NewEmployee } from '@muster/domain/employees/schemas';
import type { Write } from '../../core/writes/run-write';
import { decryptEmployee } from '../employees/bank-details';
import { listOpenItems } from '../employees/open-item-queries';
import {
  buildEmployee,
  reviseEmployee,
  saveEmployees,
  type EmployeeRevision,
} from '../employees/save-employees';
import type { StoreContext } from './import-context';
import type { ImportedEmployee } from './kinds/employees';
import { listActiveEmailOwners, lockEmployeeRows } from './queries';
import { hasLostLeadingZeros } from './values/text';

async function checkEmailOwners(
  { db }: Write,
  employees: ImportedEmployee[],
  { log, columns }: StoreContext,
): Promise<void> {
  const emails = employees.flatMap(({ fields }) => fields.email ?? []);
  const owners = await listActiveEmailOwners(db, emails);
  const ownerIdsByEmail = new Map(owners.map(({ email, id }) => [email, id]));
  for (const { id, fields, isActive, row } of employees) {
    const ownerId = fields.email && ownerIdsByEmail.get(fields.email);
    if (isActive && ownerId && ownerId !== id) {
      const address = { row, column: columns.email?.name ?? null };
      log.addError('Another active employee has this e-mail address.', address);
    }
  }
}

/** Opening and saving a CSV file in a spreadsheet must not damage stored numbers. */
function keepLeadingZeros(
  previous: Employee,
  { fields, row }: ImportedEmployee,
  { log, columns }: StoreContext,
): NewEmployee {
  const keptFields = { ...fields };
  for (const field of ['phone', 'bank_account', 'bank_code'] as const) {
    const [imported, stored] = [fields[field], previous[field]];
    if (imported && stored && hasLostLeadingZeros(imported, stored)) {
      keptFields[field] = stored;
      log.addNotice(
        'The stored number was kept: this is the same one without its leading zeros or plus sign.',
        { row, column: columns[field]?.name },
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

/** Also runs for a file with errors, to list the conflicting addresses beside them. */
export async function storeEmployees(
  write: Write,
  employees: ImportedEmployee[],
  context: StoreContext,
) {
  await checkEmailOwners(write, employees, context);
  if (context.log.errorCount > 0) {
    return [];
  }
  const ids = employees.flatMap(employee => employee.id ?? []);
  const rows = await lockEmployeeRows(write.db, write.actor.companyId, ids);
  const rowsById = new Map(rows.map(row => [row.id, row]));
  const revisions = employees.map(employee => {
    const row = employee.id && rowsById.get(employee.id);
    if (!row) {
      return { next: buildEmployee(write, employee.fields) };
    }
    const previous = decryptEmployee(write.context.secrets, row);
    const fields = keepLeadingZeros(previous, employee, context);
    return { previous, next: reviseEmployee(write, previous, fields) };
  });
  const changes = await saveEmployees(write, revisions);

  const leaverIds = changes.filter(isDeparture).map(({ next }) => next.id);
  for (const item of await listOpenItems(write.db, leaverIds)) {
    const row = employees.find(({ id }) => id === item.employee_id)?.row;
    context.log.addNotice(`Still open: ${describeOpenItem(item)}.`, { row });
  }
  return changes.map(({ previous }) => ({ is_new: !previous }));
}
