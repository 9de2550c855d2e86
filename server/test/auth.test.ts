import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { DAY_MS, MINUTE_MS } from '@muster/domain/time/calendar';
import { assertError } from './support/assert-error';
import { requireSuccess } from './support/test-client';
import { startTestServer } from './support/test-server';

const server = await startTestServer();
const company = await server.createCompany();
after(() => server.stop());

const requestLink = (email: string) =>
  server.anonymous.post('/auth/request-link', { email });
const verifyCode = (email: string, code?: string) =>
  server.anonymous.post('/auth/verify', { email, code });
const refreshTokens = (refresh_token: string) =>
  server.anonymous.post('/auth/refresh', { refresh_token });
const getProfile = (accessToken: string) =>
  server.createClient(accessToken).get('/me');
const getWrongCode = (code?: string) =>
  code === '000000' ? '000001' : '000000';

async function addEmployeeWithCode() {
  const { id, email } = await company.addEmployee();
  return { id, email, code: await server.requestCode(email) };
}

async function signIn() {
  const { email, code } = await addEmployeeWithCode();
  return requireSuccess(verifyCode(email, code));
}

describe('sign-in codes', () => {
  it('signs in with the mailed code', async () => {
    const { id, email, code } = await addEmployeeWithCode();
    const tokens = await requireSuccess(verifyCode(email, code));
    assert.equal((await getProfile(tokens.access_token)).body.id, id);
  });

  it('ignores letter case and surrounding spaces in the address', async () => {
    const { email, code } = await addEmployeeWithCode();
    assert.equal(
      (await verifyCode(` ${email.toUpperCase()} `, code)).status,
      200,
    );
  });

  it('answers an unknown address as it answers a known one', async () => {
    const known = await requestLink((await company.addEmployee()).email);
    const unknown = await requestLink('unknown@example.com');
    assert.deepEqual(
      [unknown.status, unknown.body],
      [known.status, known.body],
    );
  });

  it('sends no mail to an unknown address', async () => {
    assert.equal(await server.requestCode('unknown@example.com'), undefined);
  });

  it('accepts a code once, even from concurrent requests', async () => {
    const { email, code } = await addEmployeeWithCode();
    const responses = await Promise.all(
      [1, 2, 3].map(() => verifyCode(email, code)),
    );
    assert.deepEqual(
      responses.map(response => response.status).sort(),
      [200, 401, 401],
    );
  });

  it('refuses a code after 10 minutes', async () => {
    const { email, code } = await addEmployeeWithCode();
    server.clock.advanceTime(10 * MINUTE_MS);
    assertError(await verifyCode(email, code), 401, 'invalid_code');
  });

  for (const [wrongCount, expectedStatus] of [
    [4, 200],
    [5, 401],
  ] as const) {
    it(`answers ${expectedStatus} to the right code after ${wrongCount} wrong ones`, async () => {
      const { email, code } = await addEmployeeWithCode();
      for (let attempt = 0; attempt < wrongCount; attempt++) {
        await verifyCode(email, getWrongCode(code));
      }
      assert.equal((await verifyCode(email, code)).status, expectedStatus);
    });
  }

  it('stores only a hash of the code', async () => {
    const { id, code } = await addEmployeeWithCode();
    const { rows } = await server.context.db.query(
      'SELECT code_hash FROM sign_in_codes WHERE employee_id = $1',
      [id],
    );
    assert.ok(!rows[0].code_hash.includes(code));
  });

  it('limits an address to 5 codes in 10 minutes', async () => {
    const email = 'many-codes@example.com';
    await Promise.all(
      [1, 2, 3, 4, 5].map(() => requireSuccess(requestLink(email))),
    );
    const response = await requestLink(email);
    assertError(response, 429, 'rate_limited');
    assert.ok(Number(response.headers.get('retry-after')) > 0);
  });

  it('limits an address to 20 verifications in 10 minutes', async () => {
    const email = 'many-attempts@example.com';
    for (let attempt = 0; attempt < 20; attempt++) {
      assertError(await verifyCode(email, '000000'), 401, 'invalid_code');
    }
    assertError(await verifyCode(email, '000000'), 429, 'rate_limited');
  });
});

describe('tokens', () => {
  it('expires an access token after 15 minutes', async () => {
    const { access_token } = await signIn();
    server.clock.advanceTime(15 * MINUTE_MS);
    assertError(await getProfile(access_token), 401, 'unauthorized');
  });

  it('answers a repeated refresh with the same successor', async () => {
    const { refresh_token } = await signIn();
    const first = await requireSuccess(refreshTokens(refresh_token));
    const repeated = await requireSuccess(refreshTokens(refresh_token));
    assert.notEqual(first.refresh_token, refresh_token);
    assert.equal(repeated.refresh_token, first.refresh_token);
  });

  it('refuses a refresh token once its successor has been used', async () => {
    const { refresh_token } = await signIn();
    const successor = await requireSuccess(refreshTokens(refresh_token));
    await requireSuccess(refreshTokens(successor.refresh_token));
    assertError(await refreshTokens(refresh_token), 401, 'unauthorized');
  });

  it('ends a session after 90 idle days, counted from the last refresh', async () => {
    let tokens = await signIn();
    for (let refreshCount = 0; refreshCount < 2; refreshCount++) {
      server.clock.advanceTime(89 * DAY_MS);
      tokens = await requireSuccess(refreshTokens(tokens.refresh_token));
    }
    server.clock.advanceTime(90 * DAY_MS);
    assertError(await refreshTokens(tokens.refresh_token), 401, 'unauthorized');
  });

  it('invalidates both tokens at sign-out', async () => {
    const { access_token, refresh_token } = await signIn();
    await requireSuccess(
      server.anonymous.post('/auth/sign-out', { refresh_token }),
    );
    assertError(await getProfile(access_token), 401, 'unauthorized');
    assertError(await refreshTokens(refresh_token), 401, 'unauthorized');
  });

  it('refuses a refresh token as an access token', async () => {
    const { refresh_token } = await signIn();
    assertError(await getProfile(refresh_token), 401, 'unauthorized');
  });
});

describe('loss of access', () => {
  const updateEmployee = (id: string, patch: object) =>
    requireSuccess(company.admin.patch(`/admin/employees/${id}`, patch));

  it('keeps tokens invalid after a deactivation is undone', async () => {
    const { employee_id, access_token, refresh_token } = await signIn();
    await updateEmployee(employee_id, { active: false });
    await updateEmployee(employee_id, { active: true });
    assertError(await getProfile(access_token), 401, 'unauthorized');
    assertError(await refreshTokens(refresh_token), 401, 'unauthorized');
  });

  it('invalidates an unused code at deactivation', async () => {
    const { id, email, code } = await addEmployeeWithCode();
    await updateEmployee(id, { active: false });
    assertError(await verifyCode(email, code), 401, 'invalid_code');
  });

  it('ends sessions when the address changes', async () => {
    const { employee_id, access_token } = await signIn();
    await updateEmployee(employee_id, { email: 'changed@example.com' });
    assertError(await getProfile(access_token), 401, 'unauthorized');
  });
});
