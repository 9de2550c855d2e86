import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import {
  buildEmployment,
  checkEmployment,
  reviseEmployment,
} from '@muster/domain/employees/revise-employment';
import {
  IDENTITY_VIOLATION,
  type Employee,
  type EmployeePatch,
  type NewEmployee,
} from '@muster/domain/employees/schemas';
import { mapConstraintErrors } from '../../core/db/errors';
import {
  assertNoViolation,
  createConflictError,
  createRuleError,
} from '../../core/errors';
import { applyPatch } from '../../core/writes/apply-patch';
import type { Write } from '../../core/writes/run-write';
import { encryptEmployee } from './bank-details';
import { upsertEmployeeRows } from './queries';
import {
  applyEmploymentChanges,
  recordFieldFlagChanges,
  restrictAccess,
} from './update-effects';
import { resolveEarlierAssignments, saveAssignments } from './save-assignments';

/** Both records hold bank details in full. `previous` is absent for a new employee. */
export interface EmployeeRevision {
  previous?: Employee;
  next: Employee;
}

const CONSTRAINT_ERRORS = {
  employees_email_key: () =>
    createConflictError({
      code: 'email_taken',
      message: 'Another active employee has this e-mail address.',
      field: 'email',
    }),
  employees_code_key: () =>
    createConflictError({
      code: 'code_taken',
      message: 'Another employee has this code.',
      field: 'code',
    }),
  employees_identity_check: () => createRuleError(IDENTITY_VIOLATION),
};

export function reviseEmployee(
  write: Write,
  previous: Employee,
  patch: EmployeePatch,
): Employee {
  const next = applyPatch(previous, patch);
  return {
    ...next,
    ...reviseEmployment(previous, patch, write.today),
    earlier_assignments: resolveEarlierAssignments(write, previous, next),
  };
}

export function buildEmployee(write: Write, fields: NewEmployee): Employee {
  const defaults: Employee = {
    id: randomUUID(),
    company_id: write.actor.companyId,
    code: null,
    email: null,
    full_name: null,
    phone: null,
    date_of_birth: null,
    address: null,
    bank_account: null,
    bank_code: null,
    id_doc_path: null,
    site_id: null,
    other_site_ids: [],
    rostered_only: false,
    earlier_assignments: [],
    is_field: false,
    ...buildEmployment(write.today),
    onboarding_status: 'draft',
    reviewer_note: null,
    created_at: write.now.toISOString(),
  };
  return reviseEmployee(write, defaults, fields);
}

function listChangedFields({ previous, next }: EmployeeRevision): string[] {
  const fields = Object.keys(next) as (keyof Employee)[];
  return fields.filter(
    field => !isDeepStrictEqual(next[field], previous?.[field]),
  );
}

function recordRevision(write: Write, revision: EmployeeRevision): void {
  const { previous, next } = revision;
  const { id, onboarding_status, active } = next;
  const record = { id, employee_id: id };
  // Personal values stay out of the audit log.
  write.recordChange('employee', record, previous ? 'update' : 'create', {
    onboarding_status,
    active,
    changed_fields: previous && listChangedFields(revision),
  });

  const hasNewStatus =
    previous && previous.onboarding_status !== onboarding_status;
  if (
    hasNewStatus &&
    (onboarding_status === 'approved' || onboarding_status === 'rejected')
  ) {
    write.notifyEmployee('employee', record, onboarding_status);
  }
}

/**
 * Stores any number of employees in one statement, and returns the revisions
 * that changed something. The caller has locked each `previous` row.
 */
export async function saveEmployees(
  write: Write,
  revisions: EmployeeRevision[],
): Promise<EmployeeRevision[]> {
  const changed = revisions.filter(
    revision => listChangedFields(revision).length > 0,
  );
  changed.forEach(({ next }) => assertNoViolation(checkEmployment(next)));
  const rows = changed.map(({ next }) =>
    encryptEmployee(write.context.secrets, next),
  );
  await saveAssignments(write, changed, () =>
    mapConstraintErrors(upsertEmployeeRows(write.db, rows), CONSTRAINT_ERRORS),
  );

  const updates = changed.flatMap(({ previous, next }) =>
    previous ? [{ previous, next }] : [],
  );
  await restrictAccess(write, updates);
  await applyEmploymentChanges(write, updates);
  await recordFieldFlagChanges(write, updates);
  changed.forEach(revision => recordRevision(write, revision));
  return changed;
}
