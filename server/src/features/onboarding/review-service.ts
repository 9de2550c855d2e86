import type { EmployeePatch } from '@muster/domain/employees/schemas';
import type { AdminActor } from '../../core/auth/actors';
import type { Context } from '../../core/context';
import { createConflictError } from '../../core/errors';
import { getUnmaskedEmployee, updateEmployee } from '../employees/service';

/** Unlike `updateEmployee`, refuses a profile that is not waiting for review. */
export async function reviewOnboarding(
  context: Context,
  actor: AdminActor,
  id: string,
  review: EmployeePatch,
) {
  const { onboarding_status } = await getUnmaskedEmployee(context, actor, id);
  if (onboarding_status !== 'pending_review') {
    throw createConflictError({
      code: 'invalid_transition',
      message: `The profile is ${onboarding_status}, not pending_review. "employee set --status" overrides it.`,
    });
  }
  return updateEmployee(context, actor, id, review);
}
