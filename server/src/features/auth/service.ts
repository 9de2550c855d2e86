import { randomInt } from 'node:crypto';
import {
  MAX_CODE_ATTEMPTS,
  SIGN_IN_CODE_LENGTH,
  type CodeVerification,
  type TokenPair,
} from '@muster/domain/auth/schemas';
import { hasAccessEnded } from '@muster/domain/employees/employment';
import { MINUTE_MS } from '@muster/domain/time/calendar';
import { toLocalDate } from '@muster/domain/time/zone';
import type { Context } from '../../core/context';
import type { Database } from '../../core/db/query';
import { ServiceError } from '../../core/errors';
import { deliverMail } from '../../core/mail/deliver-mail';
import type { Mail } from '../../core/mail/mailer';
import { deleteActivationCodes } from './activation-queries';
import {
  deleteSignInCodes,
  isCodeCurrent,
  recordCodeAttempt,
  replaceSignInCode,
} from './code-queries';
import { deleteEmployeeSessions } from './session-queries';
import { openSession } from './session-lifecycle';

const CODE_LIFETIME_MINUTES = 10;

function generateCode(): string {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(
    SIGN_IN_CODE_LENGTH,
    '0',
  );
}

function hashCode(context: Context, { email, code }: CodeVerification): string {
  return context.secrets.hashText(`${email} ${code}`);
}

function composeCodeMail({ email, code }: CodeVerification): Mail {
  return {
    to: email,
    subject: `${code} is your Muster sign-in code`,
    text: [
      `Enter ${code} in the Muster app to sign in.`,
      `The code works once, for ${CODE_LIFETIME_MINUTES} minutes. Don't share it with anyone.`,
      "If you didn't ask for it, you can ignore this e-mail.",
    ].join('\n\n'),
  };
}

/**
 * The mail server is checked for every address and the mail is sent after the
 * response, so that neither status nor latency reveals who is an employee.
 */
export async function sendSignInCode(context: Context, email: string) {
  await context.rateLimits.consumeCode(context.secrets.hashText(email));
  await context.mailer.verifyConnection().catch(cause => {
    throw new ServiceError(
      503,
      'mail_unavailable',
      'The mail server cannot be reached.',
      { cause },
    );
  });

  const verification = { email, code: generateCode() };
  const codeHash = hashCode(context, verification);
  const employee = await replaceSignInCode(context.db, {
    email,
    codeHash,
    expiresAt: new Date(
      context.clock.now() + CODE_LIFETIME_MINUTES * MINUTE_MS,
    ),
  });
  const canSignIn =
    employee &&
    !hasAccessEnded(
      employee.left_on,
      toLocalDate(context.clock.now(), employee.timezone),
    );
  if (canSignIn) {
    context.backgroundTasks.runTask('send sign-in code', () =>
      deliverMail(context, composeCodeMail(verification), () =>
        isCodeCurrent(
          context.db,
          email,
          codeHash,
          new Date(context.clock.now()),
        ),
      ),
    );
  }
  return { expires_in_seconds: CODE_LIFETIME_MINUTES * 60 };
}

export async function verifySignInCode(
  context: Context,
  verification: CodeVerification,
): Promise<TokenPair> {
  await context.rateLimits.consumeVerification(
    context.secrets.hashText(verification.email),
  );
  const codeHash = hashCode(context, verification);

  async function redeemCode(db: Database): Promise<string | undefined> {
    const storedCode = await recordCodeAttempt(db, verification.email);
    const isValid =
      storedCode &&
      storedCode.attempt_count <= MAX_CODE_ATTEMPTS &&
      Date.parse(storedCode.expires_at) > context.clock.now() &&
      storedCode.code_hash === codeHash;
    if (!isValid) {
      return undefined;
    }
    await deleteSignInCodes(db, [storedCode.employee_id]);
    return storedCode.employee_id;
  }

  const tokens = await openSession(
    context,
    { ...verification, codeHash },
    redeemCode,
  );
  if (!tokens) {
    throw new ServiceError(
      401,
      'invalid_code',
      'The code is wrong, used or expired.',
    );
  }
  return tokens;
}

/** Invalidates the employees' tokens and unused codes, and closes their sockets. */
export async function revokeCredentials(
  db: Database,
  employeeIds: string[],
): Promise<void> {
  await deleteSignInCodes(db, employeeIds);
  await deleteActivationCodes(db, employeeIds);
  await deleteEmployeeSessions(db, employeeIds);
}
