import assert from 'node:assert/strict';
import { describe, test, type TestContext } from 'node:test';
import { waitUntil } from '../../server/test/support/wait-until';
import { startPhoneFixture } from './support/phone-fixture';
import type { TestPhone } from './support/test-phone';
import {
  addSelfiePunch,
  listRejectionCodes,
  listStoredIds,
  waitUntilUploaded,
} from './support/uploads';

const DAMAGED_TEXT = '{"version":1,"seq';

const { company, startSignedInPhone } = await startPhoneFixture();

async function startPhoneWithQueuedPunch(testContext: TestContext) {
  const { phone, employee } = await startSignedInPhone(testContext);
  phone.goOffline();
  return { phone, employee, punch: await addSelfiePunch(phone) };
}

async function reconnectAndUpload(phone: TestPhone): Promise<void> {
  phone.goOnline();
  await waitUntilUploaded(phone);
}

/** Returns the function that frees the space. */
function fillDisk(testContext: TestContext, { device }: TestPhone) {
  testContext.mock.method(console, 'warn', () => {});
  const writes = Object.values(device.storage.stores).map(store =>
    testContext.mock.method(store, 'setItem', () => {
      throw new Error('No space left on device.');
    }),
  );
  return () => writes.forEach(write => write.mock.restore());
}

function damageEntries({ items }: { items: Map<string, string> }): void {
  [...items.keys()].forEach(key => items.set(key, DAMAGED_TEXT));
}

describe('a full disk', () => {
  test('fails a new punch, and leaves nothing of it behind', async t => {
    const { phone } = await startSignedInPhone(t);
    fillDisk(t, phone);
    await assert.rejects(addSelfiePunch(phone));
    assert.deepEqual(phone.services.outbox.getPunches(), []);
    assert.equal(phone.device.files.storedFiles.size, 0);
  });

  test('does not stop the upload of a queued punch', async t => {
    const { phone, employee, punch } = await startPhoneWithQueuedPunch(t);
    fillDisk(t, phone);
    await reconnectAndUpload(phone);
    assert.deepEqual(await listStoredIds(company, employee.id), [punch.id]);
  });

  test('does not duplicate a punch whose answer could not be saved', async t => {
    const { phone, employee, punch } = await startPhoneWithQueuedPunch(t);
    const freeSpace = fillDisk(t, phone);
    await reconnectAndUpload(phone);
    await phone.restartApp(freeSpace);
    await waitUntilUploaded(phone);
    assert.deepEqual(await listStoredIds(company, employee.id), [punch.id]);
    assert.deepEqual(listRejectionCodes(phone), [null]);
  });

  test('does not stop live changes', async t => {
    const { phone, employee } = await startSignedInPhone(t);
    const getName = () => phone.services.offlineStore.getProfile()?.full_name;
    fillDisk(t, phone);
    await company.admin.patch(`/admin/employees/${employee.id}`, {
      full_name: 'Renamed',
    });
    assert.ok(await waitUntil(() => getName() === 'Renamed'));
  });
});

describe('damaged storage', () => {
  test('a damaged cache loses no punch', async t => {
    const { phone, employee, punch } = await startPhoneWithQueuedPunch(t);
    await phone.restartApp(() =>
      damageEntries(phone.device.storage.stores.cache),
    );
    await reconnectAndUpload(phone);
    assert.deepEqual(await listStoredIds(company, employee.id), [punch.id]);
  });

  test('a damaged session state costs a sign-in, but no punch', async t => {
    const { phone, employee, punch } = await startPhoneWithQueuedPunch(t);
    await phone.restartApp(() =>
      damageEntries(phone.device.storage.stores.state),
    );
    phone.goOnline();
    await phone.signIn(employee.email);
    await waitUntilUploaded(phone);
    assert.deepEqual(await listStoredIds(company, employee.id), [punch.id]);
  });

  test('a damaged punch is reported until it is dismissed', async t => {
    const { phone } = await startPhoneWithQueuedPunch(t);
    await phone.restartApp(() =>
      damageEntries(phone.device.storage.stores.outbox),
    );
    assert.equal(phone.services.outbox.countUnreadablePunches(), 1);

    phone.services.outbox.removeUnreadablePunches();
    await phone.restartApp();
    assert.equal(phone.services.outbox.countUnreadablePunches(), 0);
  });

  test('a selfie file that cannot be deleted does not fail the upload', async t => {
    const { phone } = await startSignedInPhone(t);
    t.mock.method(console, 'warn', () => {});
    t.mock.method(phone.device.files, 'deletePath', () =>
      Promise.reject(new Error('Input/output error.')),
    );
    await addSelfiePunch(phone);
    assert.deepEqual(listRejectionCodes(phone), [null]);
  });
});
