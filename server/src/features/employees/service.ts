import type { Page } from '@muster/domain/api/pagination';
import type {
  EmployeeDetail,
  EmployeeListQuery,
} from '@muster/domain/employees/admin-endpoints';
import type {
  Employee,
  EmployeePatch,
  NewEmployee,
  Profile,
} from '@muster/domain/employees/schemas';
import type { AdminActor, EmployeeActor } from '../../core/auth/actors';
import type { Context } from '../../core/context';
import { mapPage } from '../../core/db/pagination';
import type { Secrets } from '../../core/secrets';
import type { Database } from '../../core/db/query';
import { requireRecord } from '../../core/errors';
import { runWrite, type Write } from '../../core/writes/run-write';
import { lockPlans } from '../plan-changes/change-plans';
import { decryptEmployee, maskEmployee } from './bank-details';
import { listOpenItems } from './open-item-queries';
import {
  findEmployeeRow,
  getProfileRow,
  type ProfileRow,
  listEmployeeRows,
  lockEmployee,
} from './queries';
import { buildEmployee, reviseEmployee, saveEmployees } from './save-employees';

export function toProfile(
  secrets: Secrets,
  { company, site, ...row }: ProfileRow,
): Profile {
  return { ...maskEmployee(decryptEmployee(secrets, row)), company, site };
}

export async function getProfile(
  { db, secrets }: Context,
  actor: EmployeeActor,
): Promise<Profile> {
  return toProfile(secrets, await getProfileRow(db, actor));
}

export async function listEmployees(
  { db, secrets }: Context,
  actor: AdminActor,
  query: EmployeeListQuery,
): Promise<Page<Employee>> {
  const page = await listEmployeeRows(db, actor.companyId, query);
  return mapPage(page, row => maskEmployee(decryptEmployee(secrets, row)));
}

async function addOpenItems(
  db: Database,
  employee: Employee,
): Promise<EmployeeDetail> {
  return {
    ...employee,
    open_items: employee.left_on ? await listOpenItems(db, [employee.id]) : [],
  };
}

/** The only read that returns the bank account in full. */
export async function getUnmaskedEmployee(
  { db, secrets }: Context,
  actor: AdminActor,
  id: string,
): Promise<EmployeeDetail> {
  const row = await findEmployeeRow(db, actor.companyId, id);
  return addOpenItems(
    db,
    decryptEmployee(secrets, requireRecord(row, 'employee')),
  );
}

export function createEmployee(
  context: Context,
  actor: AdminActor,
  fields: NewEmployee,
): Promise<Employee> {
  return runWrite(context, actor, async write => {
    const next = buildEmployee(write, fields);
    await saveEmployees(write, [{ next }]);
    return maskEmployee(next);
  });
}

export async function getLockedEmployee(
  { context, db, actor }: Write,
  id: string,
): Promise<Employee> {
  const row = await lockEmployee(db, actor.companyId, id);
  return decryptEmployee(context.secrets, requireRecord(row, 'employee'));
}

/** `write` has called `lockPlans`, and then read `previous` with `getLockedEmployee`. */
export async function patchEmployee(
  write: Write,
  previous: Employee,
  patch: EmployeePatch,
): Promise<EmployeeDetail> {
  const next = reviseEmployee(write, previous, patch);
  await saveEmployees(write, [{ previous, next }]);
  return addOpenItems(write.db, maskEmployee(next));
}

export function updateEmployee(
  context: Context,
  actor: AdminActor,
  id: string,
  patch: EmployeePatch,
): Promise<EmployeeDetail> {
  return runWrite(context, actor, async write => {
    await lockPlans(write);
    return patchEmployee(write, await getLockedEmployee(write, id), patch);
  });
}
