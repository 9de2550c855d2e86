import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { after, before, describe, test } from 'node:test';
import { submitTestAdvance, submitTestClaim } from './support/money-requests';
import { buildIn, fetchDay, sendPunchBatch } from './support/punches';
import { createTestCli } from './support/test-cli';
import { requireSuccess } from './support/test-client';
import type { TestCompany, TestEmployee } from './support/test-company';
import { createLeaveFixture } from './support/test-leave';
import { startTestServer, type TestServer } from './support/test-server';
import { openTestSocket } from './support/test-socket';
import { waitUntil } from './support/wait-until';

const ESCAPE_TEXT = 'Pay\x1b[2J\x9b31m\x07\r\u202Eslip';

let server: TestServer;
before(async () => {
  server = await startTestServer();
});
after(() => server.stop());

async function createFixture() {
  const fixture = await createLeaveFixture(server);
  return { ...fixture, cli: await createTestCli(server, fixture.company) };
}

function raiseTicket(employee: TestEmployee, text = 'Wrong payslip') {
  return requireSuccess(
    employee.post('/tickets', {
      subject: text,
      category: 'payroll',
      message: text,
    }),
  );
}

function requestRegularization(employee: TestEmployee) {
  return requireSuccess(
    employee.post('/regularizations', {
      date: '2027-02-01',
      punch_type: 'in',
      proposed_time: '2027-02-01T09:00:00+05:30',
      reason: 'Forgot',
    }),
  );
}

async function submitProfile(company: TestCompany) {
  const newHire = await company.addEmployee({ onboarding_status: 'draft' });
  await requireSuccess(
    newHire.put('/me/onboarding', {
      full_name: 'Test Hire',
      phone: '9876543210',
      date_of_birth: '1990-01-01',
      address: '1 Test Road',
      bank_account: '001234567890',
      id_doc_path: await newHire.uploadPhoto('id_doc'),
    }),
  );
  return newHire;
}

async function sendPunch(employee: TestEmployee, overrides: object) {
  const punch = buildIn(overrides);
  await sendPunchBatch(employee, server.clock.now(), [punch]);
  return punch;
}

describe('the inbox', () => {
  test('lists every kind of waiting record', async () => {
    const { cli, company, employee, addPendingRequest } = await createFixture();
    await submitProfile(company);
    await addPendingRequest('2027-03-01');
    await requestRegularization(employee);
    await submitTestClaim(employee);
    await submitTestAdvance(company, employee);
    await raiseTicket(employee);
    await sendPunch(employee, { accuracy_m: 500 });
    await sendPunch(employee, { mocked: true });

    const items: { kind: string; status: string }[] =
      await cli.readJson('inbox');
    assert.deepEqual(
      items.map(({ kind, status }) => `${kind} ${status}`),
      [
        'profile pending_review',
        'leave pending',
        'regularization pending',
        'claim submitted',
        'advance pending',
        'ticket open',
        'punch refused',
        'punch flagged',
      ],
    );
  });

  test('leaves decided records to list', async () => {
    const { cli, addApprovedRequest } = await createFixture();
    await addApprovedRequest('2027-03-01');
    assert.equal(await cli.readText('inbox'), 'Nothing is waiting.\n');
    assert.match(
      await cli.readText('list', 'leave', '--status', 'approved'),
      /Casual, 8 h, 2027-03-01/,
    );
  });

  test("prints no control character of an employee's text", async () => {
    const { cli, employee } = await createFixture();
    const { id } = await raiseTicket(employee, ESCAPE_TEXT);
    for (const args of [['inbox'], ['show', id], ['show', id, '--json']]) {
      const text = await cli.readText(...args);
      assert.match(text, /Pay.*slip/);
      assert.doesNotMatch(text.replaceAll('\n', ''), /[\p{Cc}\u202E]/u);
    }
  });

  test("keeps an employee's text intact in JSON", async () => {
    const { cli, employee } = await createFixture();
    const { id } = await raiseTicket(employee, ESCAPE_TEXT);
    assert.equal((await cli.readJson('show', id)).subject, ESCAPE_TEXT);
  });
});

describe('show', () => {
  test('gives the balance with a leave request', async () => {
    const { cli, addPendingRequest } = await createFixture();
    const { id } = await addPendingRequest('2027-03-01');
    assert.match(await cli.readText('show', id), /56 of 64 h left/);
  });

  test("gives a ticket's thread, oldest first", async () => {
    const { cli, employee } = await createFixture();
    const { id } = await raiseTicket(employee);
    await cli.readText('reply', id, 'Corrected');
    assert.match(
      await cli.readText('show', id),
      /employee:\s+Wrong payslip\s+.*admin:\s+Corrected/,
    );
  });

  test("saves a claim's receipt", async () => {
    const { cli, employee } = await createFixture();
    const claim = await submitTestClaim(employee);
    const { saved_files } = await cli.readJson(
      'show',
      claim.id,
      '--save-files',
      'review',
    );
    const receipt = await requireSuccess(
      employee.get(`/media/${claim.receipt_paths[0]}`),
    );
    assert.deepEqual(await readFile(saved_files[0]), receipt);
  });

  test("gives a profile's full bank account and its ID photo", async () => {
    const { cli, company } = await createFixture();
    const { id } = await submitProfile(company);
    assert.match(
      await cli.readText('show', id, '--save-files', '.'),
      /001234567890.*profile-\w+-1\.jpg/s,
    );
  });
});

describe('decisions', () => {
  test("an approval reaches the employee's stream", async t => {
    const { cli, employee, addPendingRequest } = await createFixture();
    const { id } = await addPendingRequest('2027-03-01');
    const stream = await openTestSocket(server.url, employee.getAccessToken());
    t.after(() => stream.socket.close());
    const [request] = await cli.readJson('approve', id.slice(0, 6));
    assert.equal(request.status, 'approved');
    await waitUntil(() =>
      stream.changes.some(change => change.entity === 'notification'),
    );
  });

  test('the audit log names the operator', async () => {
    const { cli, employee } = await createFixture();
    const { id } = await requestRegularization(employee);
    await cli.readText('reject', id);
    const [{ actor, record_id }] = await cli.readJson('audit');
    assert.deepEqual([actor, record_id], ['cli:operator', id]);
  });

  test('a rejected profile carries the note', async () => {
    const { cli, company } = await createFixture();
    const newHire = await submitProfile(company);
    await cli.readText('reject', newHire.id, '--note', 'Blurred photo');
    const profile = await requireSuccess(newHire.get('/me'));
    assert.deepEqual(
      [profile.onboarding_status, profile.reviewer_note],
      ['rejected', 'Blurred photo'],
    );
  });

  test('an approved profile is not rejected', async () => {
    const { cli, employee } = await createFixture();
    assert.match(
      await cli.readError('reject', employee.id),
      /not pending_review/,
    );
  });

  test('a claim is reimbursed after its approval', async () => {
    const { cli, employee } = await createFixture();
    const { id } = await submitTestClaim(employee);
    await cli.readText('approve', id);
    assert.equal((await cli.readJson('reimburse', id))[0].status, 'reimbursed');
  });

  test('an advance is disbursed, then repaid', async () => {
    const { cli, company, employee } = await createFixture();
    const { id } = await submitTestAdvance(company, employee);
    await cli.readText('approve', id);
    await cli.readText('disburse', id);
    assert.equal((await cli.readJson('repay', id))[0].status, 'repaid');
  });

  test('a ticket is resolved, then closed', async () => {
    const { cli, employee } = await createFixture();
    const { id } = await raiseTicket(employee);
    await cli.readText('resolve', id);
    assert.equal((await cli.readJson('close', id))[0].status, 'closed');
  });

  test('one bad id fails the command, but not the other decisions', async () => {
    const { cli, addPendingRequest, listRequests } = await createFixture();
    const { id } = await addPendingRequest('2027-03-01');
    assert.equal((await cli.runCommand('approve', 'nonsense', id)).exitCode, 1);
    assert.equal((await listRequests())[0]?.status, 'approved');
  });

  test('an ambiguous prefix decides nothing', async () => {
    const { cli, addPendingRequest } = await createFixture();
    await addPendingRequest('2027-03-01', {
      id: 'abcdef01-0000-4000-8000-000000000000',
    });
    await addPendingRequest('2027-03-02', {
      id: 'abcdef02-0000-4000-8000-000000000000',
    });
    assert.match(await cli.readError('approve', 'abcdef'), /More than one id/);
  });

  test("another company's record is not found", async () => {
    const { cli } = await createFixture();
    const { id } = await (
      await createFixture()
    ).addPendingRequest('2027-03-01');
    assert.match(await cli.readError('approve', id), /No .* has an id/);
  });
});

describe('new records', () => {
  test('a punch that is added for a refused one counts in its place', async () => {
    const { cli, employee } = await createFixture();
    const refused = await sendPunch(employee, { accuracy_m: 500 });
    await cli.readText(
      'punch',
      'add',
      '--refused',
      refused.id,
      '--reason',
      'No GPS',
    );
    const { punches } = await fetchDay(employee, '2027-02-08');
    assert.deepEqual(
      punches.map(punch => punch.taken_at),
      [refused.taken_at],
    );
    assert.deepEqual(await cli.readJson('inbox'), []);
  });

  test("--at is read in the company's time zone", async () => {
    const { cli, employee } = await createFixture();
    const args =
      `punch add --employee ${employee.email} --type in --reason Forgot`.split(
        ' ',
      );
    const punch = await cli.readJson(...args, '--at', '2027-02-05 09:00');
    assert.equal(punch.taken_at, '2027-02-05T03:30:00.000Z');
  });

  test('an assigned task reaches the employee', async () => {
    const { cli, employee } = await createFixture();
    await cli.readText('assign', employee.email, '--title', 'Stock count');
    assert.equal(
      (await requireSuccess(employee.get('/tasks'))).items[0].title,
      'Stock count',
    );
  });

  test('an announcement reaches the employee', async () => {
    const { cli, employee } = await createFixture();
    await cli.readText('announce', '--title', 'Closed', '--body', 'On Friday');
    assert.equal(
      (await requireSuccess(employee.get('/announcements'))).items[0].title,
      'Closed',
    );
  });
});
