import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import { HOUR_MS, MINUTE_MS, toIsoInstant } from '@muster/domain/time/calendar';
import { TEST_SITE } from '../../server/test/support/test-company';
import { waitUntil } from '../../server/test/support/wait-until';
import { ANY_PATH } from '../stand-ins/fault-proxy';
import { startPhoneFixture } from './support/phone-fixture';
import { buildSitePunch } from './support/site-punch';
import type { TestPhone } from './support/test-phone';
import {
  addSelfiePunch,
  listRejectionCodes,
  listStoredIds,
  listStoredPunches,
  waitUntilUploaded,
} from './support/uploads';

const POSITION = { lat: TEST_SITE.lat, lng: TEST_SITE.lng, accuracy_m: 8 };
const POINT_PATH = '/location-points/batch';
const PUNCH_PATH = '/punches/batch';

const { server, company, startSignedInPhone } = await startPhoneFixture({
  attendance_mode: 'selfie_location',
});

function addPoint({ device, services }: TestPhone, lat = POSITION.lat): void {
  services.outbox.addPoint({
    id: randomUUID(),
    recorded_at: toIsoInstant(device.clock.now()),
    ...POSITION,
    lat,
  });
}

const isUploading = (phone: TestPhone) =>
  phone.services.store.getState().uploads.isUploading;

describe('punches', () => {
  test('an offline punch survives a restart and is uploaded once', async t => {
    const { phone, employee } = await startSignedInPhone(t);
    phone.goOffline();
    const { id } = await addSelfiePunch(phone);
    await phone.restartApp(() => phone.device.files.temporaryFiles.clear());
    phone.goOnline();
    await waitUntilUploaded(phone);
    assert.deepEqual(await listStoredIds(company, employee.id), [id]);
    assert.equal(phone.proxy.listRequests(PUNCH_PATH).length, 1);
  });

  test('a punch that is confirmed three times is queued once', async t => {
    const { phone } = await startSignedInPhone(t);
    const punch = buildSitePunch(phone, 'in');
    await Promise.all([
      addSelfiePunch(phone, punch),
      addSelfiePunch(phone, punch),
    ]);
    await addSelfiePunch(phone, punch);
    assert.equal(phone.services.outbox.getPunches().length, 1);
  });

  test('a punch whose selfie cannot be stored is not queued', async t => {
    const { phone } = await startSignedInPhone(t);
    await assert.rejects(
      phone.services.outbox.addPunch(
        buildSitePunch(phone, 'in'),
        'memory://missing',
      ),
    );
    assert.deepEqual(phone.services.outbox.getPunches(), []);
  });

  test('a lost reply leaves one row after the retry', async t => {
    const { phone, employee } = await startSignedInPhone(t);
    phone.proxy.injectFault(PUNCH_PATH, 'drop_response', 1);
    const { id } = await addSelfiePunch(phone);
    await phone.services.outbox.flush();
    assert.equal(phone.proxy.listRequests(PUNCH_PATH).length, 2);
    assert.deepEqual(await listStoredIds(company, employee.id), [id]);
    assert.deepEqual(listRejectionCodes(phone), [null]);
  });

  test('a refused punch is kept with its reason and does not hold up the next', async t => {
    const { phone } = await startSignedInPhone(t);
    phone.goOffline();
    await addSelfiePunch(phone, {
      ...buildSitePunch(phone, 'in'),
      accuracy_m: 500,
    });
    phone.advanceClocks(MINUTE_MS);
    await addSelfiePunch(phone);
    phone.goOnline();
    await waitUntilUploaded(phone);
    await phone.restartApp();
    assert.deepEqual(listRejectionCodes(phone), ['location_inaccurate', null]);
  });

  test('a whole day from a phone 52 minutes slow keeps its length', async t => {
    const { phone, employee } = await startSignedInPhone(t);
    phone.goOffline();
    phone.device.clock.errorMs = -52 * MINUTE_MS;
    await addSelfiePunch(phone);
    phone.advanceClocks(8 * HOUR_MS);
    await addSelfiePunch(phone, buildSitePunch(phone, 'out'));
    phone.goOnline();
    await waitUntilUploaded(phone);

    const minutesAgoByType = (
      await listStoredPunches(company, employee.id)
    ).map(punch => [
      punch.type,
      Math.round(
        Math.abs(server.clock.now() - Date.parse(punch.taken_at)) / MINUTE_MS,
      ),
    ]);
    assert.deepEqual(Object.fromEntries(minutesAgoByType), { in: 480, out: 0 });
  });
});

test('a selfie is sent before its punch, and the punch before its points', async t => {
  const { phone } = await startSignedInPhone(t, { is_field: true });
  const expectedPaths = ['/media', PUNCH_PATH, POINT_PATH];
  phone.goOffline();
  await addSelfiePunch(phone);
  addPoint(phone);
  phone.goOnline();
  await waitUntil(() => phone.proxy.listRequests(POINT_PATH).length);
  assert.deepEqual(
    phone.proxy.listPaths().filter(path => expectedPaths.includes(path)),
    expectedPaths,
  );
});

describe('selfies', () => {
  test('the selfie file of a refused punch is deleted', async t => {
    const { phone } = await startSignedInPhone(t);
    await addSelfiePunch(phone, {
      ...buildSitePunch(phone, 'in'),
      accuracy_m: 500,
    });
    assert.equal(phone.device.files.storedFiles.size, 0);
  });

  test('an uploaded selfie is not sent again after a restart', async t => {
    const { phone } = await startSignedInPhone(t);
    phone.proxy.injectFault(PUNCH_PATH, 'drop_request', 1);
    await addSelfiePunch(phone);
    await phone.restartApp();
    await waitUntilUploaded(phone);
    assert.equal(phone.proxy.listRequests('/media').length, 1);
  });

  test('a selfie that the server no longer has is uploaded again', async t => {
    const { phone, employee } = await startSignedInPhone(t);
    const deleteMedia = () =>
      server.context.db.query('DELETE FROM media WHERE employee_id = $1', [
        employee.id,
      ]);
    phone.proxy.injectFault('/media', deleteMedia, 1);
    await addSelfiePunch(phone);
    assert.equal(phone.proxy.listRequests('/media').length, 2);
    assert.deepEqual(listRejectionCodes(phone), [null]);
  });

  test('a punch with an unreadable selfie still reaches the server', async t => {
    const { phone } = await startSignedInPhone(t);
    await addSelfiePunch(
      phone,
      buildSitePunch(phone, 'in'),
      Buffer.from('not an image'),
    );
    assert.deepEqual(listRejectionCodes(phone), ['selfie_required']);
  });

  test('a punch whose selfie file is missing still reaches the server', async t => {
    const { phone } = await startSignedInPhone(t);
    phone.goOffline();
    await addSelfiePunch(phone);
    phone.device.files.storedFiles.clear();
    phone.goOnline();
    await waitUntilUploaded(phone);
    assert.deepEqual(listRejectionCodes(phone), ['selfie_required']);
  });
});

describe('triggers', () => {
  test('the backoff timer uploads when the internet returns without a network event', async t => {
    const { phone, employee } = await startSignedInPhone(t);
    phone.proxy.injectFault(ANY_PATH, 'captive_portal');
    const punch = await addSelfiePunch(phone);
    phone.advanceClocks(5 * MINUTE_MS);
    phone.proxy.removeFault(ANY_PATH);
    await waitUntilUploaded(phone);
    const storedPunches = await listStoredPunches(company, employee.id);
    assert.deepEqual(
      storedPunches.map(stored => stored.taken_at),
      [punch.taken_at],
    );
  });

  test('an upload holds a background task until it ends', async t => {
    const { phone } = await startSignedInPhone(t);
    const { background } = phone.device;
    let isHeld = false;
    phone.proxy.injectFault(PUNCH_PATH, async () => {
      isHeld = background.runningTaskCount > 0;
    });
    await addSelfiePunch(phone);
    assert.deepEqual([isHeld, background.runningTaskCount], [true, 0]);
  });

  const triggers = {
    'a reconnect': (phone: TestPhone) => phone.goOnline(),
    'a return to the foreground': (phone: TestPhone) =>
      phone.device.lifecycle.setState('active'),
    'a tracker event': (phone: TestPhone) =>
      phone.device.tracker.emitEvent({ type: 'heartbeat' }),
  };
  for (const [name, fireTrigger] of Object.entries(triggers)) {
    test(`${name} starts an upload at once`, async t => {
      const { phone } = await startSignedInPhone(t);
      phone.goOffline();
      await addSelfiePunch(phone);
      assert.equal(isUploading(phone), false);
      fireTrigger(phone);
      assert.equal(isUploading(phone), true);
    });
  }
});

describe('ownership', () => {
  test('a colleague neither sees nor sends a queued punch', async t => {
    const { phone } = await startSignedInPhone(t);
    phone.goOffline();
    await addSelfiePunch(phone);
    await phone.services.auth.signOut();
    phone.goOnline();

    await phone.signIn((await company.addEmployee()).email);
    await phone.services.outbox.flush();
    assert.deepEqual(phone.services.outbox.getPunches(), []);
    assert.deepEqual(phone.proxy.listRequests(PUNCH_PATH), []);
  });

  test('a punch outlives a sign-out and uploads at its owner’s next sign-in', async t => {
    const { phone, employee } = await startSignedInPhone(t);
    phone.goOffline();
    const { id } = await addSelfiePunch(phone);
    await phone.services.auth.signOut();
    phone.goOnline();

    await phone.signIn(employee.email);
    await waitUntilUploaded(phone);
    assert.deepEqual(await listStoredIds(company, employee.id), [id]);
  });

  test('a punch outlives an expired session', async t => {
    const { phone, employee } = await startSignedInPhone(t);
    phone.goOffline();
    const { id } = await addSelfiePunch(phone);
    const email = `renamed-${employee.email}`;
    await company.admin.patch(`/admin/employees/${employee.id}`, { email });
    phone.goOnline();
    await waitUntil(() => phone.services.auth.getEmployeeId() === null);

    await phone.signIn(email);
    await waitUntilUploaded(phone);
    assert.deepEqual(await listStoredIds(company, employee.id), [id]);
  });
});

describe('storage', () => {
  test('adding a point to 20,000 reads nothing and writes one record', async t => {
    const { phone } = await startSignedInPhone(t);
    phone.goOffline();
    for (let index = 0; index < 20_000; index++) {
      addPoint(phone);
    }
    const spies = (['getAllKeys', 'getItem', 'setItem'] as const).map(method =>
      t.mock.method(phone.device.storage.stores.outbox, method),
    );
    addPoint(phone);
    assert.deepEqual(
      spies.map(spy => spy.mock.callCount()),
      [0, 0, 1],
    );
  });

  test('a record of an unknown format is kept and does not hold up the rest', async t => {
    const { phone, employee } = await startSignedInPhone(t);
    const { outbox } = phone.device.storage.stores;
    const key = `${employee.id}/punch/000000000000/${randomUUID()}`;
    await phone.restartApp(() => outbox.setItem(key, '{"version":99}'));

    const { id } = await addSelfiePunch(phone);
    assert.deepEqual(await listStoredIds(company, employee.id), [id]);
    assert.equal(outbox.getItem(key), '{"version":99}');
  });
});

test('450 points with one bad latitude go in batches of 200, 200 and 50', async t => {
  const { phone, employee } = await startSignedInPhone(t, { is_field: true });
  await addSelfiePunch(phone);
  for (let index = 0; index < 450; index++) {
    addPoint(phone, index === 6 ? 123 : POSITION.lat);
  }
  await phone.services.outbox.flush();
  const batchSizes = phone.proxy
    .listRequests(POINT_PATH)
    .map(request => JSON.parse(String(request.body)).points.length);
  assert.deepEqual(batchSizes, [200, 200, 50]);
  assert.equal(phone.services.outbox.countPoints(), 0);
  const trail = await company.admin.get(
    `/admin/location-points?employee_id=${employee.id}&limit=1000`,
  );
  assert.equal(trail.body.items.length, 449);
});
