import { MAX_DATE, MIN_DATE } from '@muster/domain/api/fields';
import type { Employee } from '@muster/domain/employees/schemas';
import {
  isSameAssignment,
  reviseEarlierAssignments,
} from '@muster/domain/sites/assignments';
import { toLocalDate } from '@muster/domain/time/zone';
import type { Write } from '../../core/writes/run-write';
import { changePlans } from '../plan-changes/change-plans';
import { buildScopeFrom } from '../plan-changes/scopes';
import { assertSitesExist } from '../sites/service';

interface Revision {
  previous?: Employee;
  next: Employee;
}

/** A first site covers the past too, and brings its holidays. */
const ALL_DATES = { from: MIN_DATE, to: MAX_DATE };

export function resolveEarlierAssignments(
  { actor, now, today }: Write,
  previous: Employee,
  next: Employee,
): Employee['earlier_assignments'] {
  return reviseEarlierAssignments(previous, next, {
    nowMs: now.getTime(),
    today,
    createdOn: toLocalDate(Date.parse(previous.created_at), actor.timeZone),
  });
}

/** Runs `storeRows` as a change of plan for those whose sites or roster mode differ. */
export async function saveAssignments(
  write: Write,
  revisions: Revision[],
  storeRows: () => Promise<void>,
): Promise<void> {
  const employees = revisions.map(({ next }) => next);
  await assertSitesExist(
    write,
    employees.flatMap(employee => employee.site_id ?? []),
    'site_id',
  );
  await assertSitesExist(
    write,
    employees.flatMap(employee => employee.other_site_ids),
    'other_site_ids',
  );

  const reassignedIds = revisions
    .filter(
      ({ previous, next }) => previous && !isSameAssignment(previous, next),
    )
    .map(({ next }) => next.id);
  const scope = buildScopeFrom(write, write.today, reassignedIds);
  await changePlans(write, { ...scope, range: ALL_DATES }, storeRows);
}
