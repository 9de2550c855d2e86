import { randomInt } from 'node:crypto';
import {
  ACTIVATION_CODE_ALPHABET,
  ACTIVATION_CODE_LENGTH,
  formatActivationCode,
} from '@muster/domain/auth/activation-code';
import type { Activation, TokenPair } from '@muster/domain/auth/schemas';
import { hasAccessEnded } from '@muster/domain/employees/employment';
import type { ActivationCodeTerms } from '@muster/domain/sessions/admin-endpoints';
import { DAY_MS, toIsoInstant } from '@muster/domain/time/calendar';
import type { AdminActor } from '../../core/auth/actors';
import type { Context } from '../../core/context';
import {
  ServiceError,
  createRuleError,
  requireRecord,
} from '../../core/errors';
import { runWrite, type Write } from '../../core/writes/run-write';
import {
  listUnreachableEmployees,
  lockEmployeeAccess,
  redeemActivationCode,
  replaceActivationCode,
} from './activation-queries';
import { openSession } from './session-lifecycle';

function generateActivationCode(): string {
  return Array.from({ length: ACTIVATION_CODE_LENGTH }, () =>
    ACTIVATION_CODE_ALPHABET.charAt(randomInt(ACTIVATION_CODE_ALPHABET.length)),
  ).join('');
}

export async function issueActivationCode(
  write: Write,
  employeeId: string,
  terms: ActivationCodeTerms,
) {
  const { context, actor } = write;
  const { active, left_on } = requireRecord(
    await lockEmployeeAccess(write.db, actor.companyId, employeeId),
    'employee',
  );
  if (!active || hasAccessEnded(left_on, write.today)) {
    throw createRuleError({
      code: 'access_ended',
      message: 'The employee can no longer sign in. Reactivate them first.',
    });
  }
  const code = generateActivationCode();
  const expiresAt = toIsoInstant(
    write.now.getTime() + terms.valid_days * DAY_MS,
  );
  await replaceActivationCode(write.db, {
    employeeId,
    codeHash: context.secrets.hashText(code),
    maxUses: terms.max_uses,
    expiresAt,
  });
  write.recordAudit(
    'employee',
    { id: employeeId, employee_id: employeeId },
    'issue_activation_code',
    terms,
  );
  return {
    employee_id: employeeId,
    code: formatActivationCode(code),
    expires_at: expiresAt,
    max_uses: terms.max_uses,
  };
}

/** Issues all the codes, or none. */
export function issueActivationCodes(
  context: Context,
  actor: AdminActor,
  employeeIds: string[],
  terms: ActivationCodeTerms,
) {
  return runWrite(context, actor, async write => {
    const codes = [];
    for (const id of new Set(employeeIds)) {
      codes.push(await issueActivationCode(write, id, terms));
    }
    return codes;
  });
}

/** Current staff who have no other way to sign in. */
export function listEmployeesToActivate(
  { db, clock }: Context,
  actor: AdminActor,
) {
  return listUnreachableEmployees(db, actor, new Date(clock.now()));
}

/** Has no limit of tries: a try names no employee, and 60 bits cannot be guessed. */
export async function verifyActivationCode(
  context: Context,
  activation: Activation,
): Promise<TokenPair> {
  const codeHash = context.secrets.hashText(activation.code);
  const tokens = await openSession(context, { ...activation, codeHash }, db =>
    redeemActivationCode(db, codeHash, new Date(context.clock.now())),
  );
  if (!tokens) {
    throw new ServiceError(
      401,
      'invalid_code',
      'The activation code is wrong, used or expired.',
    );
  }
  return tokens;
}
