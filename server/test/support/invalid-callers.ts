import { HOUR_MS } from '@muster/domain/time/calendar';
import {
  issueAdminKey,
  revokeAdminKey,
} from '../../src/features/admin-keys/service';
import { createTokens } from '../../src/core/auth/tokens';
import { runWrite } from '../../src/core/writes/run-write';
import { requireSuccess, type TestClient } from './test-client';
import type { TestCompany } from './test-company';
import type { TestServer } from './test-server';

/** Clients of `company` that no route may admit, by description. */
export async function createInvalidCallers(
  { context, clock, anonymous, createClient }: TestServer,
  { addEmployee, admin, adminActor }: TestCompany,
): Promise<Record<string, TestClient>> {
  const { tokens } = context;
  const employee = await addEmployee();
  const claims = tokens.verifyAccessToken(
    employee.getAccessToken(),
    clock.now(),
  );
  const foreignTokens = createTokens('the-secret-key-of-another-installation');

  const deactivatedEmployee = await addEmployee();
  await requireSuccess(
    admin.patch(`/admin/employees/${deactivatedEmployee.id}`, {
      active: false,
    }),
  );

  const signedOutEmployee = await addEmployee();
  await requireSuccess(
    anonymous.post('/auth/sign-out', {
      refresh_token: signedOutEmployee.refreshToken,
    }),
  );

  const revokedKey = await runWrite(context, adminActor, write =>
    issueAdminKey(write, 'revoked'),
  );
  await revokeAdminKey(context, adminActor, revokedKey.id);

  return {
    'no token': anonymous,
    'an expired token': createClient(
      tokens.signAccessToken(claims, clock.now() - HOUR_MS),
    ),
    'a token signed with another key': createClient(
      foreignTokens.signAccessToken(claims, clock.now()),
    ),
    'a refresh token': createClient(employee.refreshToken),
    "a deactivated employee's token": deactivatedEmployee,
    'the token of someone who left over 180 days ago': await addEmployee({
      left_on: '2026-06-30',
    }),
    'a signed-out token': signedOutEmployee,
    'a revoked admin key': createClient(revokedKey.admin_key),
  };
}
