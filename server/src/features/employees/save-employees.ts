import { randomUUID } from 'node:crypto';
import type { Employee, NewEmployee } from '@muster/domain/employees/schemas';
import { revokeCredentials } from '../auth/service';
import { mapConstraintErrors } from '../../core/db/errors';
import {
  createConflictError,
  createNotFoundError,
  createRuleError,
} from '../../core/errors';
import { applyPatch } from '../../core/writes/apply-patch';
import type { Write } from '../../core/writes/run-write';
import { encryptEmployee } from './bank-details';
import { upsertEmployeeRows } from './queries';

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
  employees_left_on_check: () =>
    createRuleError({
      code: 'left_before_joined',
      message: 'left_on must not be before joined_on.',
      field: 'left_on',
    }),
  employees_site_fkey: () => createNotFoundError('site'),
};

export function buildEmployee(write: Write, fields: NewEmployee): Employee {
  const defaults: Employee = {
    id: randomUUID(),
    company_id: write.actor.companyId,
    code: null,
    email: fields.email,
    full_name: null,
    phone: null,
    date_of_birth: null,
    address: null,
    bank_account: null,
    bank_code: null,
    id_doc_path: null,
    site_id: null,
    is_field: false,
    joined_on: write.today,
    left_on: null,
    earlier_periods: [],
    onboarding_status: 'draft',
    reviewer_note: null,
    active: true,
    created_at: write.now.toISOString(),
  };
  return applyPatch(defaults, fields);
}

/** Without `left_on`, a deactivated employee would be absent on every later day. */
function resolveLeftOn(
  { previous, next }: EmployeeRevision,
  today: string,
): string | null {
  if (!next.active) {
    return next.left_on ?? (today > next.joined_on ? today : next.joined_on);
  }
  const isReactivated = previous && !previous.active;
  return isReactivated && next.left_on === previous.left_on
    ? null
    : next.left_on;
}

function listChangedFields({ previous, next }: EmployeeRevision): string[] {
  const fields = Object.keys(next) as (keyof Employee)[];
  return fields.filter(field => next[field] !== previous?.[field]);
}

function isLosingAccess({ previous, next }: EmployeeRevision): boolean {
  return !!previous && (!next.active || next.email !== previous.email);
}

function recordRevision(write: Write, revision: EmployeeRevision): void {
  const { previous, next } = revision;
  const { id, onboarding_status, active } = next;
  write.recordChange({
    entity: 'employee',
    id,
    employeeId: id,
    action: previous ? 'update' : 'create',
    // Personal values stay out of the audit log.
    details: {
      onboarding_status,
      active,
      changed_fields: previous && listChangedFields(revision),
    },
  });

  const hasNewStatus =
    previous && previous.onboarding_status !== onboarding_status;
  if (
    hasNewStatus &&
    (onboarding_status === 'approved' || onboarding_status === 'rejected')
  ) {
    write.notifyEmployee({
      employeeId: id,
      entity: 'employee',
      recordId: id,
      event: onboarding_status,
    });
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
  const changed = revisions
    .map(revision => ({
      ...revision,
      next: { ...revision.next, left_on: resolveLeftOn(revision, write.today) },
    }))
    .filter(revision => listChangedFields(revision).length > 0);
  const rows = changed.map(({ next }) =>
    encryptEmployee(write.context.secrets, next),
  );
  await mapConstraintErrors(
    upsertEmployeeRows(write.db, rows),
    CONSTRAINT_ERRORS,
  );

  const revokedIds = changed.filter(isLosingAccess).map(({ next }) => next.id);
  if (revokedIds.length > 0) {
    await revokeCredentials(write.db, revokedIds);
  }
  changed.forEach(revision => recordRevision(write, revision));
  return changed;
}
