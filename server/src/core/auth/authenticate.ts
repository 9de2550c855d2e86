import type { Endpoint } from '@muster/domain/api/endpoint';
import { getTimeZoneAt } from '@muster/domain/company/zone-history';
import { hasAccessEnded, hasLeft } from '@muster/domain/employees/employment';
import { toLocalDate } from '@muster/domain/time/zone';
import { hashAdminKey, isAdminKey } from './admin-key-format';
import { findAdminActor, loadEmployeeActor } from './queries';
import type { Context } from '../context';
import { ServiceError, createUnauthorizedError } from '../errors';
import type { Actor, ActorRow, AdminActor, EmployeeActor } from './actors';
import type { AccessClaims } from './tokens';

type AccessRule = Pick<Endpoint, 'access' | 'admitsLeavers'>;

export function assertNotLeaver(actor: EmployeeActor): void {
  if (actor.isLeaver) {
    throw new ServiceError(
      403,
      'employment_ended',
      `The employment ended on ${actor.leftOn}.`,
    );
  }
}

export function assertApproved(actor: EmployeeActor): void {
  if (!actor.isApproved) {
    throw new ServiceError(
      403,
      'not_approved',
      "The employee's onboarding is not approved.",
    );
  }
}

/** Checks the token's signature, expiry and rate limit, but not its session. */
export async function readAccessClaims(
  context: Context,
  token: string,
): Promise<AccessClaims> {
  const claims = context.tokens.verifyAccessToken(token, context.clock.now());
  await context.rateLimits.consumeRequest(claims.employeeId);
  return claims;
}

/** Completes the row of `selectEmployeeActor`. Undefined once access has ended. */
export function resolveEmployeeActor<Row extends ActorRow<EmployeeActor>>(
  row: Row | null | undefined,
  nowMs: number,
): (Row & EmployeeActor) | undefined {
  if (!row) {
    return undefined;
  }
  const timeZone = getTimeZoneAt(row.zoneHistory, nowMs);
  const today = toLocalDate(nowMs, timeZone);
  return hasAccessEnded(row.leftOn, today)
    ? undefined
    : { ...row, timeZone, isLeaver: hasLeft(row.leftOn, today) };
}

/** Takes the row of `selectEmployeeActor`, and throws a 401 or a 403. */
export function authorizeEmployee<Row extends ActorRow<EmployeeActor>>(
  { clock }: Context,
  row: Row | null | undefined,
  { access, admitsLeavers }: AccessRule,
): Row & EmployeeActor {
  const actor = resolveEmployeeActor(row, clock.now());
  if (!actor) {
    throw createUnauthorizedError();
  }
  if (!admitsLeavers) {
    assertNotLeaver(actor);
  }
  if (access === 'approved_employee') {
    assertApproved(actor);
  }
  return actor;
}

export async function authenticateEmployee(
  context: Context,
  token: string,
  rule: AccessRule,
): Promise<EmployeeActor> {
  const claims = await readAccessClaims(context, token);
  const row = await loadEmployeeActor(context.db, claims.sessionId);
  return authorizeEmployee(context, row, rule);
}

export async function authenticateAdmin(
  context: Context,
  adminKey: string,
): Promise<AdminActor> {
  const actor =
    isAdminKey(adminKey) &&
    (await findAdminActor(context.db, hashAdminKey(adminKey)));
  if (!actor) {
    throw createUnauthorizedError();
  }
  const timeZone = getTimeZoneAt(actor.zoneHistory, context.clock.now());
  return { ...actor, timeZone };
}

/** Accepts either an access token or an admin key. */
export function authenticateActor(
  context: Context,
  token: string,
): Promise<Actor> {
  return isAdminKey(token)
    ? authenticateAdmin(context, token)
    : authenticateEmployee(context, token, {
        access: 'employee',
        admitsLeavers: true,
      });
}
