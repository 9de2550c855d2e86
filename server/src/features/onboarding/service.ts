import { isDeepStrictEqual } from 'node:util';
import type { Employee, Profile } from '@muster/domain/employees/schemas';
import {
  BIRTH_DATE_VIOLATION,
  isPlausibleBirthDate,
} from '@muster/domain/onboarding/birth-date';
import type { OnboardingDetails } from '@muster/domain/onboarding/schemas';
import { canSubmitOnboarding } from '@muster/domain/onboarding/status';
import type { EmployeeActor } from '../../core/auth/actors';
import type { Context } from '../../core/context';
import { maskEmployee } from '../employees/bank-details';
import { saveEmployees } from '../employees/save-employees';
import { getProfile, getLockedEmployee } from '../employees/service';
import { createConflictError, createRuleError } from '../../core/errors';
import { lockOwnMedia } from '../media/queries';
import { applyPatch } from '../../core/writes/apply-patch';
import { runWrite, type Write } from '../../core/writes/run-write';
import { assertCurrentDraft } from '../../core/writes/stale-draft';

async function validateDetails(
  write: Write,
  employee: Employee,
  details: OnboardingDetails,
): Promise<void> {
  if (!isPlausibleBirthDate(details.date_of_birth, write.today)) {
    throw createRuleError({ ...BIRTH_DATE_VIOLATION, field: 'date_of_birth' });
  }
  if (!details.bank_account && !employee.bank_account) {
    throw createRuleError({
      code: 'bank_account_required',
      message: 'bank_account is required, because no account is stored.',
      field: 'bank_account',
    });
  }
  const [photo] = await lockOwnMedia(write.db, {
    employeeId: employee.id,
    kind: 'id_doc',
    paths: [details.id_doc_path],
  });
  if (!photo) {
    throw createRuleError({
      code: 'unknown_id_doc',
      message:
        "id_doc_path must name the employee's own upload of kind id_doc.",
      field: 'id_doc_path',
    });
  }
}

export async function submitOnboarding(
  context: Context,
  actor: EmployeeActor,
  { previous: knownDetails, ...details }: OnboardingDetails,
): Promise<Profile> {
  await runWrite(context, actor, async write => {
    const previous = await getLockedEmployee(write, actor.employeeId);
    const updated = applyPatch(previous, {
      ...details,
      bank_code: details.bank_code || null,
    });

    if (!canSubmitOnboarding(previous.onboarding_status)) {
      const isRetry = isDeepStrictEqual(updated, previous);
      if (isRetry) {
        return;
      }
      throw createConflictError({
        code: 'onboarding_already_submitted',
        message: `The details cannot change while onboarding_status is ${previous.onboarding_status}.`,
      });
    }

    assertCurrentDraft(maskEmployee(previous), knownDetails);
    await validateDetails(write, previous, details);
    const next: Employee = {
      ...updated,
      onboarding_status: 'pending_review',
      reviewer_note: null,
    };
    await saveEmployees(write, [{ previous, next }]);
  });
  return getProfile(context, actor);
}
