import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { setImmediate } from 'node:timers/promises';
import { profileEndpoints } from '@muster/domain/employees/endpoints';
import { mediaEndpoints } from '@muster/domain/media/endpoints';
import { notificationEndpoints } from '@muster/domain/notifications/endpoints';
import { DAY_MS, MINUTE_MS } from '@muster/domain/time/calendar';
import { listDeviceTokens } from '../../server/src/core/push/queries';
import { waitUntil } from '../../server/test/support/wait-until';
import { ANY_PATH } from '../stand-ins/fault-proxy';
import { startPhoneFixture } from './support/phone-fixture';
import { startTestPhone, type TestPhone } from './support/test-phone';

const { server, company, startSignedInPhone } = await startPhoneFixture();

const fetchProfile = (phone: TestPhone) =>
  phone.services.http.request(profileEndpoints.getProfile, {});

/** Also disconnects the stream, so that only the test's requests refresh the token. */
function expireAccessToken(phone: TestPhone): void {
  phone.disconnectStream();
  server.clock.advanceTime(16 * MINUTE_MS);
}

describe('sign-in', () => {
  test('a wrong code leaves the phone signed out', async t => {
    const { email } = await company.addEmployee();
    const { services } = await startTestPhone(t, server);
    await assert.rejects(services.auth.signIn({ email, code: '123456' }), {
      code: 'invalid_code',
    });
    assert.equal(services.auth.getEmployeeId(), null);
  });

  test('the same code completes a sign-in whose profile request failed', async t => {
    const { id, email } = await company.addEmployee();
    const { services, proxy } = await startTestPhone(t, server);
    const code = String(await server.requestCode(email));
    proxy.injectFault('/me', 'drop_request', 1);
    await assert.rejects(services.auth.signIn({ email, code }), {
      code: 'network_unreachable',
    });

    await services.auth.signIn({ email, code });
    assert.equal(services.offlineStore.getProfile()?.id, id);
  });

  test('tokens are stored in the keystore only', async t => {
    const { device } = (await startSignedInPhone(t)).phone;
    const tokens = JSON.parse(String(device.keystore.secrets.get('tokens')));
    const storedText = Object.values(device.storage.stores)
      .flatMap(store => [...store.items.values()])
      .join();
    assert.ok(!storedText.includes(tokens.access_token));
    assert.ok(!storedText.includes(tokens.refresh_token));
  });

  test('the profile survives an offline start with a damaged cache', async t => {
    const { phone, employee } = await startSignedInPhone(t);
    const { cache } = phone.device.storage.stores;
    phone.goOffline();
    await phone.restartApp(() =>
      cache.getAllKeys().forEach(key => cache.setItem(key, '{"damaged')),
    );
    assert.equal(phone.services.offlineStore.getProfile()?.id, employee.id);
  });

  test('a damaged stored profile is fetched again', async t => {
    const { phone, employee } = await startSignedInPhone(t);
    await phone.restartApp(() =>
      phone.device.storage.stores.state.setItem('offline', '{}'),
    );
    const profile = await waitUntil(phone.services.offlineStore.getProfile);
    assert.equal(profile.id, employee.id);
  });
});

describe('token refresh', () => {
  test('concurrent requests with an expired token share one refresh', async t => {
    const { phone } = await startSignedInPhone(t);
    expireAccessToken(phone);
    await Promise.all([
      fetchProfile(phone),
      fetchProfile(phone),
      fetchProfile(phone),
    ]);
    assert.equal(phone.proxy.listRequests('/auth/refresh').length, 1);
  });

  for (const fault of [
    'drop_request',
    'drop_response',
    'captive_portal',
  ] as const) {
    test(`the session survives a refresh that fails with ${fault}`, async t => {
      const { phone, employee } = await startSignedInPhone(t);
      expireAccessToken(phone);
      phone.proxy.injectFault('/auth/refresh', fault);
      await assert.rejects(fetchProfile(phone), {
        code: 'network_unreachable',
      });
      phone.proxy.removeFault('/auth/refresh');
      assert.equal((await fetchProfile(phone)).id, employee.id);
    });
  }

  test('the session survives a keystore that cannot be read', async t => {
    const { phone, employee } = await startSignedInPhone(t);
    phone.device.keystore.isAvailable = false;
    await phone.restartApp();
    await assert.rejects(fetchProfile(phone), { code: 'keystore_unavailable' });
    phone.device.keystore.isAvailable = true;
    assert.equal((await fetchProfile(phone)).id, employee.id);
  });

  test('the session survives refreshes that the keystore cannot save', async t => {
    const { phone, employee } = await startSignedInPhone(t);
    phone.device.keystore.isAvailable = false;
    for (let refreshCount = 0; refreshCount < 3; refreshCount++) {
      expireAccessToken(phone);
      await fetchProfile(phone);
    }
    phone.device.keystore.isAvailable = true;
    await phone.restartApp();
    assert.equal((await fetchProfile(phone)).id, employee.id);
  });

  test('a download refreshes an expired token', async t => {
    const { phone, employee } = await startSignedInPhone(t);
    const path = await employee.uploadPhoto('receipt');
    expireAccessToken(phone);
    await phone.services.http.download(
      mediaEndpoints.downloadMedia,
      { params: { path } },
      'cache/receipt.jpg',
    );
    assert.ok(await phone.device.files.hasFile('cache/receipt.jpg'));
  });

  test('a refresh token that was idle for over 90 days ends the session', async t => {
    const { phone } = await startSignedInPhone(t);
    server.clock.advanceTime(91 * DAY_MS);
    await assert.rejects(fetchProfile(phone), { code: 'session_ended' });
    assert.equal(phone.getAuthState().signOutReason, 'session_expired');
  });

  test('a deactivation ends the session without any request from a screen', async t => {
    const { phone, employee } = await startSignedInPhone(t);
    await company.admin.patch(`/admin/employees/${employee.id}`, {
      active: false,
    });
    await waitUntil(() => phone.services.auth.getEmployeeId() === null);
    assert.equal(phone.getAuthState().signOutReason, 'session_expired');
  });
});

describe('sign-out', () => {
  test('an offline sign-out removes the employee’s data from the phone', async t => {
    const { phone, employee } = await startSignedInPhone(t);
    const { files, keystore, storage } = phone.device;
    files.storedFiles.set('cache/payslip.pdf', Buffer.from('%PDF'));
    await phone.services.lock.savePinAndUnlock('482913');
    phone.goOffline();

    await phone.services.auth.signOut();
    assert.equal(files.storedFiles.size, 0);
    assert.deepEqual([...keystore.secrets.keys()], ['revocations']);
    assert.deepEqual(storage.stores.cache.getAllKeys(), []);
    assert.ok(
      ![...storage.stores.state.items.values()].join().includes(employee.email),
    );
  });

  test('an offline sign-out ends the session and its push registration after a restart', async t => {
    const { phone } = await startSignedInPhone(t);
    await phone.services.http.request(
      notificationEndpoints.registerDeviceToken,
      {
        body: { token: 'offline-sign-out', platform: 'android' },
      },
    );
    const tokens = JSON.parse(
      String(phone.device.keystore.secrets.get('tokens')),
    );
    phone.goOffline();
    await phone.services.auth.signOut();

    await phone.restartApp(phone.goOnline);

    await waitUntil(() => phone.device.keystore.secrets.size === 0);
    assert.equal(
      (await server.createClient(tokens.access_token).get('/me')).status,
      401,
    );
    assert.deepEqual(
      await listDeviceTokens(server.context.db, tokens.employee_id),
      [],
    );
  });

  test('sign-out revokes the refresh token', async t => {
    const { phone } = await startSignedInPhone(t);
    const { refresh_token } = JSON.parse(
      String(phone.device.keystore.secrets.get('tokens')),
    );
    await phone.services.auth.signOut();
    assert.equal(
      (await server.anonymous.post('/auth/refresh', { refresh_token })).status,
      401,
    );
  });

  function switchEmployeeDuringRequest(phone: TestPhone): void {
    async function switchEmployee() {
      await phone.services.auth.signOut();
      await phone.signIn((await company.addEmployee()).email);
    }
    phone.proxy.injectFault('/me', switchEmployee, 1);
  }

  test('a response that arrives in a colleague’s session is discarded', async t => {
    const { phone } = await startSignedInPhone(t);
    switchEmployeeDuringRequest(phone);
    await assert.rejects(fetchProfile(phone), { code: 'session_ended' });
  });

  test('a 401 that arrives in a colleague’s session is not retried', async t => {
    const { phone } = await startSignedInPhone(t);
    expireAccessToken(phone);
    switchEmployeeDuringRequest(phone);
    await assert.rejects(fetchProfile(phone), { code: 'session_ended' });
    assert.notEqual(phone.services.auth.getEmployeeId(), null);
  });
});

test('a failure after the timeout is a timeout, as Android does not tell', async t => {
  const { phone } = await startSignedInPhone(t);
  phone.proxy.injectFault('/me', 'drop_response');
  const request = fetchProfile(phone);
  await setImmediate();
  phone.advanceClocks(20_000);
  await assert.rejects(request, { code: 'network_timeout' });
});

test('a captive portal’s 200 is a network failure', async t => {
  const { phone } = await startSignedInPhone(t);
  phone.proxy.injectFault(ANY_PATH, 'captive_portal');
  await assert.rejects(fetchProfile(phone), { code: 'network_unreachable' });
});

test('requests state the app’s version, which the server logs', async t => {
  const { phone } = await startSignedInPhone(t);
  server.logLines.length = 0;
  await fetchProfile(phone);

  await waitUntil(() => server.logLines.length > 0);
  assert.equal(
    JSON.parse(String(server.logLines[0])).app_version,
    phone.device.system.appVersion,
  );
});
