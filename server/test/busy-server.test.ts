import assert from 'node:assert/strict';
import { buffer as readBuffer } from 'node:stream/consumers';
import { after, describe, it, type TestContext } from 'node:test';
import { closeContext, createContext } from '../src/core/context';
import { MAX_WAITING_STATEMENTS } from '../src/core/http/admission';
import { lockCompanyRecords } from '../src/core/writes/locks';
import { runWrite } from '../src/core/writes/run-write';
import { createExport } from '../src/features/exports/service';
import { startJobServer, startServer } from '../src/server';
import { assertError } from './support/assert-error';
import { lockTable } from './support/database-faults';
import { buildIn, sendPunchBatch } from './support/punches';
import { createTestClient, requireSuccess } from './support/test-client';
import { createLeaveFixture, type LeaveFixture } from './support/test-leave';
import { startTestServer } from './support/test-server';
import { waitUntil } from './support/wait-until';

const ROLL_PATH = '/admin/exports/attendance?month=2027-01';

const server = await startTestServer();
const { context } = server;
after(() => server.stop());

async function startStalledImport(
  t: TestContext,
  { admin, employee }: Pick<LeaveFixture, 'admin' | 'employee'>,
) {
  const lock = await lockTable(t, server.environment, 'shifts', 'SHARE');
  const roster = `Email,Date,Shift\n${employee.email},2027-03-31,10:00-18:00`;
  const importResponse = admin.upload('/admin/imports/roster', roster);
  await lock.waitForWaiter('relation');
  return { ...lock, importResponse };
}

describe('during a roster import', () => {
  it('more leave requests than connections hold up no punch or read, and all succeed', async t => {
    const fixture = await createLeaveFixture(server);
    const { employee } = fixture;
    const stalled = await startStalledImport(t, fixture);
    const requests = [1, 2, 3, 4, 5, 8, 9].map(day =>
      fixture.addPendingRequest(`2027-03-0${day}`),
    );
    await stalled.waitForWaiter('advisory');

    assert.deepEqual(
      await sendPunchBatch(employee, server.clock.now(), [buildIn()]),
      ['accepted'],
    );
    await requireSuccess(employee.get('/home'));

    await stalled.unlockTable();
    await Promise.all([requireSuccess(stalled.importResponse), ...requests]);
  });

  it('a shift for the same date is saved after it, with no deadlock', async t => {
    const fixture = await createLeaveFixture(server);
    const stalled = await startStalledImport(t, fixture);
    const saving = fixture.admin.put('/admin/shifts', {
      shifts: [
        {
          employee_id: fixture.employee.id,
          date: '2027-03-31',
          kind: 'week_off',
        },
      ],
    });
    await stalled.waitForWaiter('advisory');

    await stalled.unlockTable();

    assert.equal((await requireSuccess(stalled.importResponse)).created, 1);
    assert.equal((await requireSuccess(saving)).items[0].kind, 'week_off');
  });

  it('a write answers 503 once it has waited for DATABASE_TIMEOUT_SECONDS', async t => {
    const fixture = await createLeaveFixture(server);
    await startStalledImport(t, fixture);
    const settings = { ...context.settings, DATABASE_TIMEOUT_SECONDS: 0.3 };
    await assert.rejects(
      runWrite({ ...context, settings }, fixture.company.adminActor, write =>
        lockCompanyRecords(write, 'shared'),
      ),
      { status: 503 },
    );
  });

  it('a stop that cannot wait rolls it back, and answers so', async t => {
    const { admin, company, employee } = await createLeaveFixture(server);
    const { settings, clock, logger } = context;
    const peerContext = createContext(settings, { clock, logger });
    const jobContext = createContext(settings, { clock, logger });
    const peer = await startServer(
      peerContext,
      await startJobServer(jobContext),
    );
    const stalled = await startStalledImport(t, {
      employee,
      admin: createTestClient(
        `http://127.0.0.1:${peer.port}`,
        () => company.adminKey,
      ),
    });

    const stopping = peer
      .stop(0)
      .then(() => Promise.all([peerContext, jobContext].map(closeContext)));
    await waitUntil(() => jobContext.stopSignal.aborted);
    await stalled.unlockTable();

    assertError(await stalled.importResponse, 503, 'service_unavailable');
    await stopping;
    assert.deepEqual(
      (await requireSuccess(admin.get('/admin/shifts'))).items,
      [],
    );
  });
});

describe('exports', () => {
  it('see no holiday that is added while they run', async t => {
    const { admin, addHoliday } = await createLeaveFixture(server);
    const expectedFile = String(await requireSuccess(admin.get(ROLL_PATH)));
    const lock = await lockTable(
      t,
      server.environment,
      'regularizations',
      'ACCESS EXCLUSIVE',
    );
    const download = requireSuccess(admin.get(ROLL_PATH));
    await lock.waitForWaiter('relation');

    await addHoliday('2027-01-26');
    await lock.unlockTable();

    assert.equal(String(await download), expectedFile);
    assert.notEqual(
      String(await requireSuccess(admin.get(ROLL_PATH))),
      expectedFile,
    );
  });

  it("are refused at once past 8 of a company, and hold up no other company's", async t => {
    const { admin } = await createLeaveFixture(server);
    const other = await server.createCompany();
    const lock = await lockTable(
      t,
      server.environment,
      'regularizations',
      'ACCESS EXCLUSIVE',
    );
    const downloads = Array.from({ length: 9 }, () => admin.get(ROLL_PATH));

    assertError(await Promise.race(downloads), 503, 'service_unavailable');
    await requireSuccess(
      other.admin.get('/admin/exports/expense-claims?month=2027-01'),
    );

    await lock.unlockTable();
    const statuses = (await Promise.all(downloads)).map(({ status }) => status);
    assert.deepEqual(statuses.sort(), [...Array(8).fill(200), 503]);
  });

  it('do not wait for the reader of an earlier one', async () => {
    const { admin, company } = await createLeaveFixture(server);
    const unread = await createExport(context, company.adminActor, {
      kind: 'attendance',
      month: '2027-01',
      format: 'csv',
    });
    const laterFile = await requireSuccess(admin.get(ROLL_PATH));
    assert.deepEqual(await readBuffer(unread.content), laterFile);
  });
});

describe('with every general connection taken and a full queue', () => {
  async function fillPool(t: TestContext): Promise<void> {
    await lockTable(t, server.environment, 'tickets', 'ACCESS EXCLUSIVE');
    const statementCount =
      MAX_WAITING_STATEMENTS + context.settings.DATABASE_POOL_SIZE;
    const statements = Array.from({ length: statementCount }, () =>
      context.db.query('SELECT FROM tickets'),
    );
    t.after(() => Promise.all(statements));
  }

  it('a read answers 503 with Retry-After', async t => {
    const { employee } = await createLeaveFixture(server);
    await fillPool(t);
    const response = await employee.get('/home');
    assertError(response, 503, 'service_unavailable');
    assert.equal(response.headers.get('retry-after'), '5');
  });

  it('a phone still refreshes its token, uploads its selfie and punches', async t => {
    const { employee } = await createLeaveFixture(server);
    await fillPool(t);
    await requireSuccess(
      server.anonymous.post('/auth/refresh', {
        refresh_token: employee.refreshToken,
      }),
    );
    const punch = buildIn({
      selfie_path: await employee.uploadPhoto('selfie'),
    });
    assert.deepEqual(
      await sendPunchBatch(employee, server.clock.now(), [punch]),
      ['accepted'],
    );
  });
});
