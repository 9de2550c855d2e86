import type { Page, PageQuery } from '@muster/domain/api/pagination';
import type { SignInAttempt, TokenPair } from '@muster/domain/auth/schemas';
import type { Session } from '@muster/domain/sessions/schemas';
import { DAY_MS } from '@muster/domain/time/calendar';
import type { Actor, EmployeeActor } from '../../core/auth/actors';
import { resolveEmployeeActor } from '../../core/auth/authenticate';
import { loadEmployeeActor } from '../../core/auth/queries';
import type { Context } from '../../core/context';
import type { Database } from '../../core/db/query';
import { assertEmployeesExist } from '../../core/db/references';
import { runTransaction } from '../../core/db/transaction';
import { createUnauthorizedError, requireRecord } from '../../core/errors';
import { runWrite } from '../../core/writes/run-write';
import {
  deleteSession,
  findSessionOwner,
  findUnusedSession,
  insertSession,
  listLiveSessions,
  rotateSession,
  type SessionClaims,
} from './session-queries';

export const SESSION_IDLE_LIMIT_MS = 90 * DAY_MS;

function getIdleCutoff({ clock }: Context): Date {
  return new Date(clock.now() - SESSION_IDLE_LIMIT_MS);
}

function issueTokens(
  { tokens, clock }: Context,
  session: SessionClaims,
): TokenPair {
  return {
    access_token: tokens.signAccessToken(session, clock.now()),
    refresh_token: tokens.signRefreshToken(session),
    employee_id: session.employeeId,
  };
}

/** Deletes the session of someone whose access has ended. */
async function admitSession(
  { db, clock }: Context,
  session: SessionClaims,
): Promise<EmployeeActor | undefined> {
  const row = await loadEmployeeActor(db, session.sessionId);
  const actor = resolveEmployeeActor(row, clock.now());
  if (!actor) {
    await deleteSession(db, session.sessionId);
  }
  return actor;
}

export async function listSessions(
  context: Context,
  actor: Actor,
  employeeId: string,
  query: PageQuery,
): Promise<Page<Session>> {
  const { db } = context;
  await assertEmployeesExist(db, actor.companyId, [employeeId]);
  return listLiveSessions(db, query, {
    employeeId,
    currentSessionId: actor.kind === 'employee' ? actor.sessionId : null,
    idleCutoff: getIdleCutoff(context),
  });
}

async function notifyOtherSessions(
  context: Context,
  actor: EmployeeActor,
): Promise<void> {
  const { employeeId, sessionId } = actor;
  const { items } = await listSessions(context, actor, employeeId, {
    limit: 2,
  });
  if (items.length < 2) {
    return;
  }
  await runWrite(context, actor, async write => {
    const session = { id: sessionId, employee_id: employeeId };
    write.publishChange('session', session);
    write.notifyEmployee('session', session, 'signed_in');
  });
}

/**
 * Signs in the employee whose id `redeemCode` returns. It returns none for a
 * wrong code, instead of throwing, so that the count of tries is committed.
 */
export async function openSession(
  context: Context,
  { device_name, attempt_id, codeHash }: SignInAttempt & { codeHash: string },
  redeemCode: (db: Database) => Promise<string | undefined>,
): Promise<TokenPair | undefined> {
  const attemptHash =
    attempt_id && context.secrets.hashText(`${attempt_id} ${codeHash}`);
  const session = await runTransaction(context.db, async db => {
    const repeated = attemptHash && (await findUnusedSession(db, attemptHash));
    if (repeated) {
      return { ...repeated, isNew: false };
    }
    const employeeId = await redeemCode(db);
    if (!employeeId) {
      return undefined;
    }
    const now = new Date(context.clock.now());
    const origin = { deviceName: device_name, attemptHash };
    return {
      ...(await insertSession(db, employeeId, now, origin)),
      isNew: true,
    };
  });

  const actor = session && (await admitSession(context, session));
  if (!actor) {
    return undefined;
  }
  if (session.isNew) {
    await notifyOtherSessions(context, actor);
  }
  return issueTokens(context, session);
}

export async function refreshSession(
  context: Context,
  refreshToken: string,
): Promise<TokenPair> {
  const claims = context.tokens.verifyRefreshToken(refreshToken);
  const session = await rotateSession(context.db, claims, {
    now: new Date(context.clock.now()),
    idleCutoff: getIdleCutoff(context),
  });
  if (!session || !(await admitSession(context, session))) {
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

/** Signs out one of the caller's phones or, for an admin, any in the company. */
export function revokeSession(
  context: Context,
  actor: Actor,
  id: string,
): Promise<void> {
  return runWrite(context, actor, async write => {
    const { employee_id } = requireRecord(
      await findSessionOwner(write.db, actor, id),
      'session',
    );
    await deleteSession(write.db, id);
    write.recordChange('session', { id, employee_id }, 'delete');
  });
}
