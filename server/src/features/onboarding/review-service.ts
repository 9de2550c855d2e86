import type { EmployeePatch } from '@muster/domain/employees/schemas';
import type { AdminActor } from '../../core/auth/actors';
import type { Context } from '../../core/context';
import { createConflictError } from '../../core/errors';
import { runWrite } from '../../core/writes/run-write';
import { getLockedEmployee, patchEmployee } from '../employees/service';
import { lockPlans } from '../plan-changes/change-plans';

/** Unlike `updateEmployee`, refuses a profile that is not waiting for review. */
export function reviewOnboarding(
  context: Context,
  actor: AdminActor,
  id: string,
  review: EmployeePatch,
) {
  return runWrite(context, actor, async write => {
    await lockPlans(write);
    const employee = await getLockedEmployee(write, id);
    if (employee.onboarding_status !== 'pending_review') {
      throw createConflictError({
        code: 'invalid_transition',
        message: `The profile is ${employee.onboarding_status}, not pending_review. "employee set --status" overrides it.`,
      });
    }
    return patchEmployee(write, employee, review);
  });
}
