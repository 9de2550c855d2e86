import assert from 'node:assert/strict';
import { describe, test, type TestContext } from 'node:test';
import { DAY_MS, HOUR_MS } from '@muster/domain/time/calendar';
import { waitUntil } from '../../server/test/support/wait-until';
import { startPhoneFixture } from './support/phone-fixture';
import { buildSitePunch } from './support/site-punch';
import type { TestPhone } from './support/test-phone';
import {
  addSelfiePunch,
  listStoredPunches,
  waitUntilUploaded,
} from './support/uploads';

const { server, company, startSignedInPhone } = await startPhoneFixture({
  attendance_mode: 'selfie_location',
});

async function workOneHour(phone: TestPhone): Promise<void> {
  await addSelfiePunch(phone);
  phone.advanceClocks(HOUR_MS);
  await addSelfiePunch(phone, buildSitePunch(phone, 'out'));
}

/** Whether each stored punch has its selfie, by its path and by its flags. */
async function listSelfieStates(employeeId: string): Promise<boolean[]> {
  return (await listStoredPunches(company, employeeId)).map(
    ({ selfie_path, flags }) =>
      selfie_path !== null && !flags.includes('selfie_missing'),
  );
}

describe("the server's disk is full", () => {
  async function startWithFullDisk(testContext: TestContext) {
    const { phone, employee } = await startSignedInPhone(testContext, {
      is_field: true,
    });
    const saveFile = testContext.mock.method(
      server.context.mediaStore,
      'saveFile',
      () => Promise.reject(new Error('ENOSPC: no space left on device')),
    );
    return { phone, employee, freeSpace: () => saveFile.mock.restore() };
  }

  test('punches reach the server ahead of their selfies', async t => {
    const { phone, employee } = await startWithFullDisk(t);
    await workOneHour(phone);
    assert.deepEqual(await listSelfieStates(employee.id), [false, false]);
  });

  test('the phone reports the waiting selfie, and why it waits', async t => {
    const { phone } = await startWithFullDisk(t);
    await addSelfiePunch(phone);
    const { outbox, store } = phone.services;
    assert.deepEqual(
      [outbox.countDueSelfies(), store.getState().uploads.errorCode],
      [1, 'storage_unavailable'],
    );
  });

  test('a waiting selfie holds up no location point', async t => {
    const { phone } = await startWithFullDisk(t);
    const { lat, lng } = await addSelfiePunch(phone);
    await phone.device.tracker.emitEvent({
      type: 'location',
      location: { lat, lng, accuracyMeters: 8, isMocked: false },
    });
    assert.equal(phone.proxy.listRequests('/location-points/batch').length, 1);
  });

  test('the selfies follow once there is space, also after a restart', async t => {
    const { phone, employee, freeSpace } = await startWithFullDisk(t);
    await workOneHour(phone);
    await phone.restartApp(freeSpace);
    await waitUntilUploaded(phone);
    assert.deepEqual(await listSelfieStates(employee.id), [true, true]);
  });

  test('a waiting selfie outlives a sign-out', async t => {
    const { phone, employee, freeSpace } = await startWithFullDisk(t);
    await addSelfiePunch(phone);
    await phone.services.auth.signOut();
    freeSpace();
    await phone.signIn(employee.email);
    await waitUntilUploaded(phone);
    assert.deepEqual(await listSelfieStates(employee.id), [true]);
  });
});

describe('the server is restored from a backup', () => {
  /** The backup predates the employee's punches, and the phone's position in the feed. */
  function restoreBackup(phone: TestPhone, employeeId: string): Promise<void> {
    return phone.restartApp(async () => {
      for (const table of ['punches', 'media']) {
        await server.context.db.query(
          `DELETE FROM ${table} WHERE employee_id = $1`,
          [employeeId],
        );
      }
      phone.device.storage.stores.state.setItem(
        'change-cursor',
        '"999999999999999"',
      );
      phone.proxy.forwardedRequests.length = 0;
    });
  }

  async function waitUntilResent(phone: TestPhone): Promise<void> {
    await waitUntil(() => phone.proxy.listRequests('/punches/batch').length);
    await phone.services.outbox.flush();
  }

  const listTimes = async (employeeId: string) =>
    (await listStoredPunches(company, employeeId)).map(({ id, taken_at }) => [
      id,
      taken_at,
    ]);

  test('the lost punches return at their first times, whatever the clock says', async t => {
    const { phone, employee } = await startSignedInPhone(t);
    phone.device.clock.errorMs = -HOUR_MS;
    await workOneHour(phone);
    const expectedTimes = await listTimes(employee.id);
    phone.device.clock.errorMs = DAY_MS;
    await phone.reboot();
    await restoreBackup(phone, employee.id);
    await waitUntilResent(phone);
    assert.deepEqual(await listTimes(employee.id), expectedTimes);
  });

  test('their selfies return too', async t => {
    const { phone, employee } = await startSignedInPhone(t);
    await workOneHour(phone);
    await restoreBackup(phone, employee.id);
    await waitUntilResent(phone);
    assert.deepEqual(await listSelfieStates(employee.id), [true, true]);
  });

  test('a punch is kept for 14 days, and then deleted with its selfie', async t => {
    const { phone, employee } = await startSignedInPhone(t);
    for (const dayCount of [2, 13, 0]) {
      await workOneHour(phone);
      phone.advanceClocks(dayCount * DAY_MS);
    }
    await restoreBackup(phone, employee.id);
    await waitUntilResent(phone);
    assert.deepEqual(
      [
        (await listTimes(employee.id)).length,
        phone.device.files.storedFiles.size,
      ],
      [4, 4],
    );
  });

  test('punches that the server still has cost one request, and no selfie', async t => {
    const { phone } = await startSignedInPhone(t);
    await workOneHour(phone);
    await restoreBackup(phone, (await company.addEmployee()).id);
    await waitUntilResent(phone);
    assert.deepEqual(
      phone.proxy.listPaths().filter(path => /media|punches/.test(path)),
      ['/punches/batch'],
    );
  });
});

test('a sign-out deletes the selfies that the server has', async t => {
  const { phone } = await startSignedInPhone(t);
  await addSelfiePunch(phone);
  assert.equal(phone.device.files.storedFiles.size, 1);
  await phone.services.auth.signOut();
  await waitUntil(() => phone.device.files.storedFiles.size === 0);
});
