import type { Access } from '@muster/domain/api/endpoint';
import { hashAdminKey, isAdminKey } from './admin-key-format';
import { findAdminActor, findEmployeeActor } from './queries';
import type { Context } from '../context';
import { ServiceError, createUnauthorizedError } from '../errors';
import type { Actor, AdminActor, EmployeeActor } from './actors';
import type { AccessClaims } from './tokens';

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

/** Takes the row of `selectEmployeeActor`, and throws a 401 or a 403. */
export function authorizeEmployee<Row extends EmployeeActor>(
  actor: Row | null | undefined,
  access: Access,
): Row {
  if (!actor) {
    throw createUnauthorizedError();
  }
  if (access === 'approved_employee') {
    assertApproved(actor);
  }
  return actor;
}

export async function authenticateEmployee(
  context: Context,
  token: string,
  access: Access,
): Promise<EmployeeActor> {
  const claims = await readAccessClaims(context, token);
  return authorizeEmployee(await findEmployeeActor(context.db, claims), access);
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
  return actor;
}

/** Accepts either an access token or an admin key. */
export function authenticateActor(
  context: Context,
  token: string,
): Promise<Actor> {
  return isAdminKey(token)
    ? authenticateAdmin(context, token)
    : authenticateEmployee(context, token, 'employee');
}
