import { isDeepStrictEqual } from 'node:util';
import { MAX_DATE, MIN_DATE } from '@muster/domain/api/fields';
import { hasLeft } from '@muster/domain/employees/employment';
import type { Employee } from '@muster/domain/employees/schemas';
import type { Write } from '../../core/writes/run-write';
import { revokeCredentials } from '../auth/service';
import { closeEmployeeSockets } from '../auth/session-queries';
import { recountLeave } from '../leave/recount';
import { insertFieldFlagChanges } from './field-flag-queries';

interface EmployeeUpdate {
  previous: Employee;
  next: Employee;
}

/** A first e-mail address takes nothing away, so it ends no session. */
function isLosingAccess({ previous, next }: EmployeeUpdate): boolean {
  return !next.active || (previous.email ?? next.email) !== next.email;
}

function hasNewDates({ previous, next }: EmployeeUpdate): boolean {
  return (['joined_on', 'left_on', 'earlier_periods'] as const).some(
    field => !isDeepStrictEqual(previous[field], next[field]),
  );
}

function listIds(updates: EmployeeUpdate[]): string[] {
  return updates.map(({ next }) => next.id);
}

export async function restrictAccess(
  { db, today }: Write,
  updates: EmployeeUpdate[],
): Promise<void> {
  const revoked = updates.filter(isLosingAccess);
  if (revoked.length > 0) {
    await revokeCredentials(db, listIds(revoked));
  }
  // A socket is authorized once, so a new leaver's must reconnect.
  const leavers = updates.filter(
    update => hasNewDates(update) && hasLeft(update.next.left_on, today),
  );
  if (leavers.length > 0) {
    await closeEmployeeSockets(db, listIds(leavers));
  }
}

/** Recounts the leave of those whose dates changed, and tells them. */
export async function applyEmploymentChanges(
  write: Write,
  updates: EmployeeUpdate[],
): Promise<void> {
  const redated = updates.filter(hasNewDates);
  if (redated.length === 0) {
    return;
  }
  await recountLeave(write, { from: MIN_DATE, to: MAX_DATE }, listIds(redated));
  for (const id of listIds(redated.filter(({ next }) => next.active))) {
    write.notifyEmployee('employee', { id, employee_id: id }, 'revised');
  }
}

export async function recordFieldFlagChanges(
  { db, now }: Write,
  updates: EmployeeUpdate[],
): Promise<void> {
  const changed = updates.filter(
    ({ previous, next }) => previous.is_field !== next.is_field,
  );
  if (changed.length > 0) {
    await insertFieldFlagChanges(db, listIds(changed), now);
  }
}
