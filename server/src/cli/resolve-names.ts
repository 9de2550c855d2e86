import { getDisplayName } from '@muster/domain/employees/display-name';
import { collectPages } from '../core/db/iterate-pages';
import { listLeaveTypes } from '../features/leave/type-queries';
import { listSites } from '../features/sites/queries';
import { CommandError } from './command-error';
import {
  listEmployeesByIds,
  listEmployeesByReference,
  type EmployeeIdentity,
} from '../features/employees/identity-queries';
import type { CompanySession } from './runtime';
import { formatCandidates, selectByName } from './select-by-name';

export function listAllSites({ context, actor }: CompanySession) {
  return collectPages(page => listSites(context.db, actor.companyId, page));
}

export async function resolveSite(session: CompanySession, name: string) {
  return selectByName(await listAllSites(session), name, 'site');
}

export function listAllLeaveTypes({ context, actor }: CompanySession) {
  return collectPages(page =>
    listLeaveTypes(context.db, actor.companyId, page),
  );
}

export async function resolveLeaveType(session: CompanySession, name: string) {
  return selectByName(await listAllLeaveTypes(session), name, 'leave type');
}

/** The name, with a reference that `resolveEmployee` accepts. */
export function formatEmployeeLabel({
  code,
  email,
  full_name,
}: EmployeeIdentity): string {
  return full_name
    ? `${full_name} (${code ?? email})`
    : getDisplayName({ code, email, full_name });
}

/** Labels by employee id. */
export async function loadEmployeeLabels(
  { context, actor }: CompanySession,
  records: { employee_id: string | null }[],
): Promise<Map<string | null, string>> {
  const ids = new Set(records.flatMap(record => record.employee_id ?? []));
  const employees = await listEmployeesByIds(context.db, actor.companyId, [
    ...ids,
  ]);
  return new Map(
    employees.map(employee => [employee.id, formatEmployeeLabel(employee)]),
  );
}

/** An address that leavers also had names its active employee. */
export async function resolveEmployee(
  { context, actor }: CompanySession,
  reference: string,
): Promise<EmployeeIdentity> {
  const matches = await listEmployeesByReference(
    context.db,
    actor.companyId,
    reference.trim(),
  );
  const activeMatches = matches.filter(match => match.active);
  const [employee, ...others] =
    activeMatches.length > 0 ? activeMatches : matches;
  if (!employee) {
    throw new CommandError(
      `No employee has the code or e-mail address "${reference}".`,
    );
  }
  if (others.length > 0) {
    const candidates = matches.map(match => ({
      id: match.id,
      name: formatEmployeeLabel(match),
    }));
    throw new CommandError(
      `More than one employee matches "${reference}". Use the id:${formatCandidates(candidates)}`,
    );
  }
  return employee;
}

/** The `employee_id` of a list's query, which is everyone's without `reference`. */
export async function resolveEmployeeFilter(
  session: CompanySession,
  reference: string | undefined,
): Promise<string | undefined> {
  return reference === undefined
    ? undefined
    : (await resolveEmployee(session, reference)).id;
}

/** The two ids that name one employee's leave of one type. */
export async function resolveLeaveAccount(
  session: CompanySession,
  employee: string,
  leaveType: string,
) {
  return {
    employee_id: (await resolveEmployee(session, employee)).id,
    leave_type_id: (await resolveLeaveType(session, leaveType)).id,
  };
}

/** The ids of the named employees or, with `--new`, of those whom `listNew` finds. */
export async function resolveEmployeeIds(
  session: CompanySession,
  references: string[],
  options: { new?: boolean },
  listNew: () => Promise<{ employee_id: string }[]>,
): Promise<string[]> {
  if (references.length > 0 === Boolean(options.new)) {
    throw new CommandError('Either name the employees, or pass --new.');
  }
  if (options.new) {
    return (await listNew()).map(({ employee_id }) => employee_id);
  }
  const employees = await Promise.all(
    references.map(reference => resolveEmployee(session, reference)),
  );
  return employees.map(({ id }) => id);
}
