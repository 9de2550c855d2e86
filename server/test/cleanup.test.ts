import assert from 'node:assert/strict';
import { after, before, beforeEach, describe, test } from 'node:test';
import { DAY_MS } from '@muster/domain/time/calendar';
import { BATCH_SIZE } from '../src/features/cleanup/queries';
import { runCleanup } from '../src/features/cleanup/service';
import type { Context } from '../src/core/context';
import { runLongWrite } from '../src/core/writes/run-write';
import { startServer } from '../src/server';
import { submitTestClaim } from './support/money-requests';
import { buildIn, fetchDay, sendPunchBatch } from './support/punches';
import { requireSuccess } from './support/test-client';
import type { TestCompany, TestEmployee } from './support/test-company';
import { startTestServer, type TestServer } from './support/test-server';

let server: TestServer;
let company: TestCompany;
let employee: TestEmployee;

before(async () => {
  server = await startTestServer();
  company = await server.createCompany();
});
beforeEach(async () => {
  employee = await company.addEmployee();
});
after(() => server.stop());

function createLaterContext(dayCount: number, retentionDays?: number): Context {
  const { context } = server;
  return {
    ...context,
    clock: { now: () => context.clock.now() + dayCount * DAY_MS },
    settings: { ...context.settings, RETENTION_DAYS: retentionDays },
  };
}

async function countRows(table: string): Promise<number | null> {
  const result = await server.context.db.query(
    `SELECT FROM ${table} WHERE employee_id = $1`,
    [employee.id],
  );
  return result.rowCount;
}

function hasFile(path: string): Promise<boolean> {
  return server.context.mediaStore.openFile(path).then(
    content => content.destroy().destroyed,
    () => false,
  );
}

async function punchWithSelfie(overrides = {}): Promise<string> {
  const path = await employee.uploadPhoto('selfie');
  await sendPunchBatch(employee, server.clock.now(), [
    buildIn({ selfie_path: path, ...overrides }),
  ]);
  return path;
}

function insertPoints(pointCount: number) {
  return server.context.db.query(
    `INSERT INTO location_points (id, company_id, employee_id, recorded_at, synced_at, lat, lng, accuracy_m)
     SELECT gen_random_uuid(), $1, $2, $3, $3, 0, 0, 10 FROM generate_series(1, $4)`,
    [company.id, employee.id, new Date(server.clock.now()), pointCount],
  );
}

describe('cleanup', () => {
  test('deletes a sign-in code once it has expired', async () => {
    await server.requestCode(employee.email);
    await runCleanup(server.context);
    assert.equal(await countRows('sign_in_codes'), 1);
    await runCleanup(createLaterContext(1));
    assert.equal(await countRows('sign_in_codes'), 0);
  });

  test('deletes a session after 90 idle days', async () => {
    await runCleanup(createLaterContext(89));
    assert.equal(await countRows('sessions'), 1);
    await runCleanup(createLaterContext(91));
    assert.equal(await countRows('sessions'), 0);
  });

  test('deletes an unattached upload after a week', async () => {
    const path = await employee.uploadPhoto('receipt');
    await runCleanup(createLaterContext(6));
    assert.equal(await hasFile(path), true);
    await runCleanup(createLaterContext(8));
    assert.deepEqual(
      [await hasFile(path), await countRows('media')],
      [false, 0],
    );
  });

  test('keeps every attached upload and every point by default', async () => {
    const idPhotoPath = await employee.uploadPhoto('id_doc');
    await server.context.db.query(
      'UPDATE employees SET id_doc_path = $1 WHERE id = $2',
      [idPhotoPath, employee.id],
    );
    await punchWithSelfie();
    await punchWithSelfie({ accuracy_m: 500 });
    await submitTestClaim(employee);
    await insertPoints(1);
    const unattachedPath = await employee.uploadPhoto('selfie');

    await runCleanup(createLaterContext(3650));
    assert.equal(await hasFile(unattachedPath), false);
    assert.deepEqual(
      [await countRows('media'), await countRows('location_points')],
      [4, 1],
    );
  });

  test('keeps the row of a file that it cannot delete', async () => {
    await employee.uploadPhoto('receipt');
    const context = createLaterContext(8);
    const deleteFile = () => Promise.reject(new Error('EIO'));
    await runCleanup({
      ...context,
      mediaStore: { ...context.mediaStore, deleteFile },
    });
    assert.equal(await countRows('media'), 1);
  });

  test('runs when the server starts', async t => {
    const context = createLaterContext(91);
    const laterServer = await startServer(context);
    t.after(() => laterServer.stop());
    await context.backgroundTasks.waitForTasks();
    assert.equal(await countRows('sessions'), 0);
  });
});

describe('retention', () => {
  test('keeps what is within the period', async () => {
    const path = await punchWithSelfie();
    await insertPoints(1);
    await runCleanup(createLaterContext(29, 30));
    assert.deepEqual(
      [await hasFile(path), await countRows('location_points')],
      [true, 1],
    );
  });

  test('deletes an old selfie and keeps its punch', async () => {
    const path = await punchWithSelfie();
    await runCleanup(createLaterContext(31, 30));
    const { punches } = await fetchDay(employee, '2027-02-08');
    assert.deepEqual(
      punches.map(punch => punch.selfie_path),
      [null],
    );
    assert.equal(await hasFile(path), false);
  });

  test("deletes a refused punch's selfie, but no receipt", async () => {
    const path = await punchWithSelfie({ accuracy_m: 500 });
    await submitTestClaim(employee);
    await runCleanup(createLaterContext(31, 30));
    assert.deepEqual(
      [await hasFile(path), await countRows('media')],
      [false, 1],
    );
  });

  test('concurrent runs delete many batches of points', async () => {
    await insertPoints(BATCH_SIZE * 5 + 1);
    const context = createLaterContext(31, 30);
    await Promise.all([runCleanup(context), runCleanup(context)]);
    assert.equal(await countRows('location_points'), 0);
  });
});

describe("a new employee's changed dates", () => {
  let newCompany: TestCompany;
  beforeEach(async () => {
    newCompany = await server.createCompany();
    employee = await newCompany.addEmployee();
  });

  test('are deleted while no pay period is closed', async () => {
    await runCleanup(server.context);
    assert.equal(await countRows('changed_dates'), 0);
  });

  test('are kept once a pay period is closed', async () => {
    await requireSuccess(
      newCompany.admin.post('/admin/pay-periods/2026-12/close'),
    );
    employee = await newCompany.addEmployee();
    await runCleanup(server.context);
    assert.notEqual(await countRows('changed_dates'), 0);
  });

  test('are kept while a first closing holds the lock', async () => {
    const { context } = server;
    const settings = { ...context.settings, DATABASE_TIMEOUT_SECONDS: 0.1 };
    await runLongWrite(context, newCompany.adminActor, () =>
      runCleanup({ ...context, settings }),
    );
    assert.notEqual(await countRows('changed_dates'), 0);
  });
});

describe('the change feed', () => {
  const fetchChanges = (since = '0') =>
    requireSuccess(
      company.admin.get(`/admin/changes?since=${since}&limit=1000`),
    );

  test('keeps a change for 90 days', async () => {
    await fetchChanges();
    await runCleanup(createLaterContext(89));
    assert.equal((await fetchChanges()).items.at(-1).id, employee.id);
  });

  test('asks for a resynchronisation only if a cursor has missed a pruned change', async () => {
    await company.addEmployee();
    const [earlier] = (await fetchChanges()).items;
    await runCleanup(createLaterContext(91));

    const { items, resync_cursor } = await fetchChanges(earlier.cursor);
    assert.deepEqual(items, []);
    assert.ok(resync_cursor);
    assert.equal((await fetchChanges(resync_cursor)).resync_cursor, undefined);
  });
});
