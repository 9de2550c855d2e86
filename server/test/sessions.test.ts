import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, beforeEach, describe, it } from 'node:test';
import { activationCodeSchema } from '@muster/domain/auth/activation-code';
import { CLOSE_CODE_UNAUTHORIZED } from '@muster/domain/changes/stream-protocol';
import type { Session } from '@muster/domain/sessions/schemas';
import { DAY_MS, MINUTE_MS } from '@muster/domain/time/calendar';
import { loadEmployeeActor } from '../src/core/auth/queries';
import { assertError } from './support/assert-error';
import { createDatabaseReader } from './support/database-snapshot';
import { createTestCli } from './support/test-cli';
import { requireSuccess } from './support/test-client';
import type { TestCompany } from './support/test-company';
import { startTestServer } from './support/test-server';
import { openTestSocket } from './support/test-socket';
import { waitUntil } from './support/wait-until';

const server = await startTestServer();
after(() => server.stop());

let company: TestCompany;
/** The admin's path of an employee who has a code and no e-mail address. */
let guardPath: string;

beforeEach(async () => {
  company = await server.createCompany();
  const { id } = await requireSuccess(
    company.admin.post('/admin/employees', { code: 'G1' }),
  );
  guardPath = `/admin/employees/${id}`;
});

async function issueCode(terms?: object): Promise<string> {
  return (
    await requireSuccess(
      company.admin.post(`${guardPath}/activation-codes`, terms),
    )
  ).code;
}

function sendActivation(code: string, fields?: object) {
  return server.anonymous.post('/auth/activate', { code, ...fields });
}

async function signInPhone(deviceName: string) {
  const tokens = await requireSuccess(
    sendActivation(await issueCode(), { device_name: deviceName }),
  );
  const client = server.createClient(tokens.access_token);
  const { items } = await requireSuccess(client.get('/sessions'));
  return { ...client, ...tokens, sessionId: items[0].id };
}

describe('an activation code', () => {
  it('signs its employee in', async () => {
    const { body } = await (await signInPhone('Phone')).get('/me');
    assert.deepEqual([body.code, body.email], ['G1', null]);
  });

  it('has 12 characters of 5 bits each', async () => {
    assert.match(
      await issueCode(),
      /^[\dA-HJKMNP-TV-Z]{4}(-[\dA-HJKMNP-TV-Z]{4}){2}$/,
    );
  });

  it('is read whatever its case, spacing, digits and look-alike letters', () => {
    assert.equal(
      activationCodeSchema.parse(' oil७ 9qxd–4TBW\u200b'),
      '01179QXD4TBW',
    );
  });

  it('works once, also when sent several times together', async () => {
    const code = await issueCode();
    const responses = await Promise.all(
      [1, 2, 3].map(() => sendActivation(code)),
    );
    assert.deepEqual(
      responses.map(({ status }) => status).sort(),
      [200, 401, 401],
    );
  });

  it('works max_uses times', async () => {
    const code = await issueCode({ max_uses: 2 });
    const responses = await Promise.all(
      [1, 2, 3].map(() => sendActivation(code)),
    );
    assert.deepEqual(
      responses.map(({ status }) => status).sort(),
      [200, 200, 401],
    );
  });

  it('works until 7 days are over', async () => {
    const code = await issueCode({ max_uses: 2 });
    server.clock.advanceTime(7 * DAY_MS - MINUTE_MS);
    assert.equal((await sendActivation(code)).status, 200);
    server.clock.advanceTime(MINUTE_MS);
    assertError(await sendActivation(code), 401, 'invalid_code');
  });

  it('gives a retry of the same attempt the same session', async () => {
    const [code, attempt] = [await issueCode(), { attempt_id: randomUUID() }];
    const first = await requireSuccess(sendActivation(code, attempt));
    const retry = await requireSuccess(sendActivation(code, attempt));
    assert.equal(retry.refresh_token, first.refresh_token);
  });

  it('refuses that retry once the session has been refreshed', async () => {
    const [code, attempt] = [await issueCode(), { attempt_id: randomUUID() }];
    const { refresh_token } = await requireSuccess(
      sendActivation(code, attempt),
    );
    await requireSuccess(
      server.anonymous.post('/auth/refresh', { refresh_token }),
    );
    assertError(await sendActivation(code, attempt), 401, 'invalid_code');
  });

  it('ends when another is issued', async () => {
    const code = await issueCode();
    await issueCode();
    assertError(await sendActivation(code), 401, 'invalid_code');
  });

  it('does not survive a deactivation', async () => {
    const code = await issueCode();
    await company.admin.patch(guardPath, { active: false });
    await company.admin.patch(guardPath, { active: true });
    assertError(await sendActivation(code), 401, 'invalid_code');
  });

  it('is not issued to a deactivated employee', async () => {
    await company.admin.patch(guardPath, { active: false });
    assertError(
      await company.admin.post(`${guardPath}/activation-codes`, {}),
      422,
      'access_ended',
    );
  });

  it('is stored nowhere', async () => {
    const code = await issueCode();
    const rows = await (
      await createDatabaseReader(server.context.db)
    ).readRows();
    const pattern = new RegExp(code.replaceAll('-', '-?'));
    assert.deepEqual(
      rows.filter(row => pattern.test(row.json)),
      [],
    );
  });

  it('is audited with its terms', async () => {
    await issueCode();
    const [entry] = (await company.admin.get('/admin/audit')).body.items;
    assert.deepEqual(
      [entry.action, entry.details],
      ['issue_activation_code', { valid_days: 7, max_uses: 1 }],
    );
  });

  it('is issued on the command line to all who have no way in', async () => {
    await company.addEmployee();
    const cli = await createTestCli(server, company);
    const issueNewCodes = () =>
      cli.readJson('employee', 'activation-code', '--new');
    const [{ code }, ...otherCodes] = await issueNewCodes();
    assert.deepEqual([otherCodes, await issueNewCodes()], [[], []]);
    assert.equal((await sendActivation(code)).status, 200);
  });
});

describe('staff without an e-mail address', () => {
  it('need a code', async () => {
    const response = await company.admin.post('/admin/employees', {
      full_name: 'No Code',
    });
    assert.equal(response.status, 400);
    assert.match(response.body.error.message, /e-mail address or a code/);
  });

  it('cannot lose their code', async () => {
    assertError(
      await company.admin.patch(guardPath, { code: null }),
      422,
      'email_or_code_required',
    );
  });

  it('are added on the command line', async () => {
    const cli = await createTestCli(server, company);
    assert.equal(
      (await cli.readJson('employee', 'add', '--code', 'G2')).email,
      null,
    );
  });

  it('are imported by code, with a notice each', async () => {
    const sheet = 'code,email,full_name\nG2,,Second Guard\nG3,N/A,Third Guard';
    const report = await requireSuccess(
      company.admin.upload('/admin/imports/employees', sheet),
    );
    assert.deepEqual([report.created, report.notice_count], [2, 2]);
  });

  it('stay signed in when they get an address', async () => {
    const phone = await signInPhone('Phone');
    await requireSuccess(
      company.admin.patch(guardPath, { email: 'guard@example.com' }),
    );
    assert.equal((await phone.get('/me')).status, 200);
  });

  for (const path of ['/admin/employees?', '/admin/attendance?']) {
    it(`are on the pages of ${path}limit=1`, async () => {
      await company.admin.post('/admin/employees', { code: 'A1' });
      await company.addEmployee({ code: 'E1' });
      const codes = [];
      let cursor = '';
      do {
        const page = await requireSuccess(
          company.admin.get(`${path}limit=1${cursor}`),
        );
        codes.push(page.items[0].code);
        cursor = page.next_cursor ? `&cursor=${page.next_cursor}` : '';
      } while (cursor);
      assert.deepEqual(codes, ['A1', 'E1', 'G1']);
    });
  }
});

describe('signed-in phones', () => {
  let oldPhone: Awaited<ReturnType<typeof signInPhone>>;
  let newPhone: typeof oldPhone;

  beforeEach(async () => {
    oldPhone = await signInPhone('Old phone');
    newPhone = await signInPhone('New phone');
  });

  it("are listed newest first, with the caller's marked", async () => {
    const { items } = await requireSuccess(oldPhone.get('/sessions'));
    assert.deepEqual(
      items.map((session: Session) => [
        session.device_name,
        session.is_current,
      ]),
      [
        ['New phone', false],
        ['Old phone', true],
      ],
    );
  });

  it('are notified of each sign-in but the first', async () => {
    const [notification, ...others] = (await oldPhone.get('/notifications'))
      .body.items;
    assert.deepEqual(
      [notification.event, notification.record_name, others],
      ['signed_in', 'New phone', []],
    );
  });

  it('lose their socket and tokens when another signs them out', async () => {
    const stream = await openTestSocket(server.url, oldPhone.access_token);
    await requireSuccess(newPhone.delete(`/sessions/${oldPhone.sessionId}`));
    await waitUntil(() => stream.closeCode === CLOSE_CODE_UNAUTHORIZED);
    const refresh = await server.anonymous.post('/auth/refresh', {
      refresh_token: oldPhone.refresh_token,
    });
    assert.deepEqual(
      [(await oldPhone.get('/me')).status, refresh.status],
      [401, 401],
    );
  });

  it('are signed out singly by an admin', async () => {
    await requireSuccess(
      company.admin.delete(`/admin/sessions/${oldPhone.sessionId}`),
    );
    const { items } = await requireSuccess(
      company.admin.get(`${guardPath}/sessions`),
    );
    assert.deepEqual(
      items.map(({ id }: Session) => id),
      [newPhone.sessionId],
    );
  });

  it('are signed out by name on the command line', async () => {
    const cli = await createTestCli(server, company);
    await cli.readText('employee', 'sign-out', 'G1', 'old phone');
    const sessions = await cli.readJson('employee', 'sessions', 'G1');
    assert.deepEqual(
      sessions.map(({ id }: Session) => id),
      [newPhone.sessionId],
    );
  });

  it('are not listed once they have lapsed', async () => {
    server.clock.advanceTime(91 * DAY_MS);
    assert.deepEqual(
      (await company.admin.get(`${guardPath}/sessions`)).body.items,
      [],
    );
  });

  it('stay signed in when a restored backup has an earlier generation', async () => {
    const refresh_token = server.context.tokens.signRefreshToken({
      sessionId: oldPhone.sessionId,
      generation: 9,
    });
    assert.equal(
      (await server.anonymous.post('/auth/refresh', { refresh_token })).status,
      200,
    );
  });
});

describe('sessions that are read in one statement', () => {
  it('each give their own actor, or none once ended', async () => {
    const first = await signInPhone('First');
    const second = await signInPhone('Second');
    const actors = await Promise.all(
      [second.sessionId, randomUUID(), first.sessionId].map(sessionId =>
        loadEmployeeActor(server.context.db, sessionId),
      ),
    );
    assert.deepEqual(
      actors.map(actor => actor?.sessionId),
      [second.sessionId, undefined, first.sessionId],
    );
  });
});
