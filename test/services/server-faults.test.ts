import assert from 'node:assert/strict';
import { after, describe, test, type TestContext } from 'node:test';
import { authEndpoints } from '@muster/domain/auth/endpoints';
import { insertPendingChanges } from '../../server/src/core/writes/log-queries';
import { sequencePendingChanges } from '../../server/src/features/changes/queries';
import { isDatabaseUnavailable } from '../../server/src/core/db/errors';
import { runTransaction } from '../../server/src/core/db/transaction';
import { assertError } from '../../server/test/support/assert-error';
import { createTestEnvironment } from '../../server/test/support/test-environment';
import { openTestSocket } from '../../server/test/support/test-socket';
import { waitUntil } from '../../server/test/support/wait-until';
import { translateErrorCode } from '../../src/i18n/translate-error';
import { getErrorCode } from '../../src/utils/error-code';
import { startTcpProxy, type TcpProxy } from '../stand-ins/tcp-proxy';
import { startPhoneFixture } from './support/phone-fixture';
import { startTestPhone, type TestPhone } from './support/test-phone';
import {
  addSelfiePunch,
  listStoredIds,
  waitUntilUploaded,
} from './support/uploads';

const OUTAGE_MODES = ['refusing', 'silent'] as const;
const RECOVERY_TIMEOUT_MS = 60_000;

const testEnvironment = await createTestEnvironment();
const databaseProxy = await startTcpProxy(
  testEnvironment.environment.DATABASE_URL,
);
const smtpProxy = await startTcpProxy(testEnvironment.environment.SMTP_URL);
const { server, company, startSignedInPhone } = await startPhoneFixture(
  { attendance_mode: 'selfie_location' },
  {
    testEnvironment,
    environment: {
      DATABASE_URL: databaseProxy.url,
      DATABASE_POOL_SIZE: '2',
      DATABASE_TIMEOUT_SECONDS: '4',
      SMTP_URL: smtpProxy.url,
    },
  },
);
after(() => Promise.all([databaseProxy.stop(), smtpProxy.stop()]));

/** Returns the function that ends the outage, which also runs after the test. */
function startOutage(
  testContext: TestContext,
  proxy: TcpProxy,
  mode: (typeof OUTAGE_MODES)[number],
) {
  const endOutage = () => proxy.setMode('forwarding');
  testContext.after(endOutage);
  proxy.setMode(mode);
  return endOutage;
}

function getUploadMessage({ services }: TestPhone): string {
  const { errorCode } = services.store.getState().uploads;
  return translateErrorCode(services.i18n, errorCode ?? undefined);
}

/** Retries, because the pool can still hold a connection that an outage broke. */
async function renameEmployee(id: string, fullName: string): Promise<void> {
  await waitUntil(async () => {
    const body = { full_name: fullName };
    const response = await company.admin.patch(`/admin/employees/${id}`, body);
    return response.status === 200;
  }, RECOVERY_TIMEOUT_MS);
}

for (const mode of OUTAGE_MODES) {
  test(`a ${mode} SMTP server is reported, and sign-in works once it returns`, async t => {
    const { id, email } = await company.addEmployee();
    const phone = await startTestPhone(t, server);
    const { auth, http, i18n } = phone.services;
    const endOutage = startOutage(t, smtpProxy, mode);
    const error = await http
      .request(authEndpoints.requestCode, { body: { email } })
      .catch((reason: unknown) => reason);
    assert.match(
      translateErrorCode(i18n, getErrorCode(error)),
      /couldn’t send the e-mail/,
    );

    endOutage();
    await phone.signIn(email);
    assert.equal(auth.getEmployeeId(), id);
  });
}

test('a socket that never reads is dropped, and does not delay a colleague', async t => {
  const { phone, employee: colleague } = await startSignedInPhone(t);
  const { id, getAccessToken } = await company.addEmployee();
  const stalled = await openTestSocket(server.url, getAccessToken());
  stalled.socket.pause();

  // About 11 MB in all, which exceeds the kernel's socket buffers.
  const batchCount = 60;
  const batch = Array(1000).fill({ entity: 'employee', id, employeeId: id });
  for (let index = 0; index < batchCount; index++) {
    await insertPendingChanges(
      server.context.db,
      company.id,
      batch,
      new Date(),
    );
    await sequencePendingChanges(server.context.db);
  }
  await renameEmployee(colleague.id, 'Renamed');
  await waitUntil(
    () => phone.services.offlineStore.getProfile()?.full_name === 'Renamed',
  );

  stalled.socket.resume();
  await waitUntil(() => stalled.closeCode);
  assert.ok(stalled.changes.length < batchCount * batch.length);
});

describe('PostgreSQL', () => {
  for (const mode of OUTAGE_MODES) {
    test(`a ${mode} database`, async t => {
      const { phone, employee } = await startSignedInPhone(t);
      const endOutage = startOutage(t, databaseProxy, mode);
      const [punch, health] = await Promise.all([
        addSelfiePunch(phone),
        server.anonymous.get('/health'),
      ]);
      const uploadMessage = getUploadMessage(phone);
      endOutage();

      await t.test('fails the health check with 503', () => {
        assertError(health, 503, 'service_unavailable');
      });

      await t.test('is reported to the employee', () => {
        assert.match(uploadMessage, /unavailable for a moment/);
      });

      await t.test('stores the queued punch once it returns', async () => {
        await waitUntilUploaded(phone);
        assert.deepEqual(await listStoredIds(company, employee.id), [punch.id]);
      });

      await t.test('feeds the open socket once it returns', async () => {
        const changedIds: string[] = [];
        phone.services.stream.onChange(change => changedIds.push(change.id));
        await renameEmployee(employee.id, 'Renamed');
        assert.ok(await waitUntil(() => changedIds.includes(employee.id)));
      });
    });
  }

  test('a transaction whose connection goes silent releases its locks', async t => {
    const { id } = await company.addEmployee();
    await assert.rejects(
      runTransaction(server.context.db, async db => {
        await db.query('SELECT FROM employees WHERE id = $1 FOR UPDATE', [id]);
        const endOutage = startOutage(t, databaseProxy, 'silent');
        endOutage();
      }),
      isDatabaseUnavailable,
    );
    await assert.doesNotReject(renameEmployee(id, 'Renamed'));
  });
});
