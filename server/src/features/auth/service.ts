import { randomInt } from 'node:crypto';
import {
  SIGN_IN_CODE_LENGTH,
  type CodeVerification,
  type TokenPair,
} from '@muster/domain/auth/schemas';
import { DAY_MS, MINUTE_MS } from '@muster/domain/time/calendar';
import type { Context } from '../../core/context';
import type { Database } from '../../core/db/query';
import { runTransaction } from '../../core/db/transaction';
import { ServiceError, createUnauthorizedError } from '../../core/errors';
import type { Mail } from '../../core/mail/mailer';
import {
  deleteSignInCodes,
  recordCodeAttempt,
  replaceSignInCode,
} from './code-queries';
import {
  deleteEmployeeSessions,
  deleteSession,
  insertSession,
  rotateSession,
  type Session,
} from './session-queries';

const CODE_LIFETIME_MINUTES = 10;
const MAX_CODE_ATTEMPTS = 5;
export const SESSION_IDLE_LIMIT_MS = 90 * DAY_MS;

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

function issueTokens({ tokens, clock }: Context, session: Session): TokenPair {
  return {
    access_token: tokens.signAccessToken(session, clock.now()),
    refresh_token: tokens.signRefreshToken(session),
    employee_id: session.employeeId,
  };
}

/**
 * The mail server is checked for every address and the mail is sent after the
 * response, so that neither status nor latency reveals who is an employee.
 */
export async function sendSignInCode(context: Context, email: string) {
  await context.mailer.verifyConnection().catch(cause => {
    throw new ServiceError(
      503,
      'mail_unavailable',
      'The mail server cannot be reached.',
      { cause },
    );
  });
  await context.rateLimits.consumeCode(context.secrets.hashText(email));

  const verification = { email, code: generateCode() };
  const isEmployee = await replaceSignInCode(context.db, {
    email,
    codeHash: hashCode(context, verification),
    expiresAt: new Date(
      context.clock.now() + CODE_LIFETIME_MINUTES * MINUTE_MS,
    ),
  });
  if (isEmployee) {
    context.backgroundTasks.runTask('send sign-in code', () =>
      context.mailer.sendMail(composeCodeMail(verification)),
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
  const now = context.clock.now();

  // A wrong code returns instead of throwing, so that its attempt is committed.
  const session = await runTransaction(context.db, async db => {
    const storedCode = await recordCodeAttempt(db, verification.email);
    const isValid =
      storedCode &&
      storedCode.attempt_count <= MAX_CODE_ATTEMPTS &&
      Date.parse(storedCode.expires_at) > now &&
      storedCode.code_hash === hashCode(context, verification);
    if (!isValid) {
      return undefined;
    }
    await deleteSignInCodes(db, [storedCode.employee_id]);
    return insertSession(db, storedCode.employee_id, new Date(now));
  });

  if (!session) {
    throw new ServiceError(
      401,
      'invalid_code',
      'The code is wrong, used or expired.',
    );
  }
  return issueTokens(context, session);
}

export async function refreshSession(
  context: Context,
  refreshToken: string,
): Promise<TokenPair> {
  const claims = context.tokens.verifyRefreshToken(refreshToken);
  const now = context.clock.now();
  const session = await rotateSession(context.db, claims, {
    now: new Date(now),
    idleCutoff: new Date(now - SESSION_IDLE_LIMIT_MS),
  });
  if (!session) {
    throw createUnauthorizedError();
  }
  return issueTokens(context, session);
}

export async function endSession(
  context: Context,
  refreshToken: string,
): Promise<void> {
  const { sessionId } = context.tokens.verifyRefreshToken(refreshToken);
  await deleteSession(context.db, sessionId);
}

/** Invalidates the employees' tokens and unused codes, and closes their sockets. */
export async function revokeCredentials(
  db: Database,
  employeeIds: string[],
): Promise<void> {
  await deleteSignInCodes(db, employeeIds);
  await deleteEmployeeSessions(db, employeeIds);
}
