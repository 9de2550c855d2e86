import assert from 'node:assert/strict';
import { after, test, type TestContext } from 'node:test';
import { DAY_MS } from '@muster/domain/time/calendar';
import { listDeviceTokens } from '../../server/src/core/push/queries';
import { requireSuccess } from '../../server/test/support/test-client';
import { createLeaveFixture } from '../../server/test/support/test-leave';
import { startTestServer } from '../../server/test/support/test-server';
import { waitUntil } from '../../server/test/support/wait-until';
import {
  preferencesChanged,
  type Preferences,
} from '../../src/redux/preferences-slice';
import { createDeliveryLog } from '../../src/services/notifications/delivery-log';
import {
  ANNOUNCEMENT_SOURCE,
  NOTIFICATION_SOURCE,
} from '../../src/services/notifications/update-sources';
import { MemoryPush } from '../stand-ins/memory-push';
import { waitUntilSynchronized } from './support/phone-fixture';
import { startTestPhone } from './support/test-phone';

const TASK_TITLE = 'New task for you';

const pushesByToken = new Map<string, MemoryPush>();
const server = await startTestServer({
  pushSender: {
    async sendPush({ token }, data) {
      void pushesByToken.get(token)?.sendMessage({ data });
    },
  },
});
after(() => server.stop());

function createPush(): MemoryPush {
  const push = new MemoryPush();
  pushesByToken.set(push.token, push);
  return push;
}

function waitForTokenCount(employeeId: string, expectedCount: number) {
  return waitUntil(async () => {
    const tokens = await listDeviceTokens(server.context.db, employeeId);
    return tokens.length === expectedCount;
  });
}

/** A new company, its employee, and a phone on which nobody is signed in. */
async function createFixture(testContext: TestContext, push?: MemoryPush) {
  const leave = await createLeaveFixture(server);
  const { admin, employee } = leave;
  const phone = await startTestPhone(testContext, server, push);

  const listUpdates = () =>
    phone.device.notifications.history.filter(
      ({ channel }) => channel.id === 'updates',
    );
  const listPendingIds = () =>
    [NOTIFICATION_SOURCE, ANNOUNCEMENT_SOURCE].flatMap(({ storageKey }) =>
      createDeliveryLog(phone.services.stateStore, storageKey).getPendingIds(),
    );

  return {
    ...leave,
    phone,
    listUpdates,
    listPendingIds,
    async signIn(email = employee.email) {
      await phone.signIn(email);
      await waitUntilSynchronized(phone);
    },
    setPreferences: (changes: Partial<Preferences>) =>
      phone.services.store.dispatch(preferencesChanged(changes)),
    assignTask: () =>
      requireSuccess(
        admin.post('/admin/tasks', {
          employee_id: employee.id,
          title: 'Test task',
          due_date: '2027-12-01',
        }),
      ),
    publishAnnouncement: (title: string) =>
      requireSuccess(
        admin.post('/admin/announcements', { title, body: 'Text' }),
      ),
    /** Waits until nothing is left to deliver, then checks all that was shown. */
    async assertShownTitles(expectedTitles: string[]) {
      await waitUntil(
        () =>
          listUpdates().length >= expectedTitles.length &&
          listPendingIds().length === 0,
      );
      assert.deepEqual(
        listUpdates().map(({ title }) => title),
        expectedTitles,
      );
    },
  };
}

async function createSignedInFixture(
  testContext: TestContext,
  push?: MemoryPush,
) {
  const fixture = await createFixture(testContext, push);
  await fixture.signIn();
  return fixture;
}

async function createRegisteredFixture(testContext: TestContext) {
  const push = createPush();
  const fixture = await createSignedInFixture(testContext, push);
  await waitForTokenCount(fixture.employee.id, 1);
  return { ...fixture, push };
}

test('without push, a decision arrives by the stream', async testContext => {
  const fixture = await createSignedInFixture(testContext);

  const request = await fixture.addApprovedRequest('2027-04-05');

  await fixture.assertShownTitles(['Leave approved']);
  assert.equal(fixture.listUpdates()[0]?.data.record_id, request.id);
});

test('without the stream, a decision arrives by push', async testContext => {
  const fixture = await createRegisteredFixture(testContext);
  fixture.phone.disconnectStream();

  await fixture.addApprovedRequest('2027-04-05');

  await fixture.assertShownTitles(['Leave approved']);
});

test('the catch-up after a restart does not repeat a push', async testContext => {
  const { phone, ...fixture } = await createRegisteredFixture(testContext);
  phone.disconnectStream();
  await fixture.addApprovedRequest('2027-04-05');
  await fixture.assertShownTitles(['Leave approved']);

  await phone.restartApp(() => phone.proxy.removeFault('/stream'));
  await fixture.assignTask();

  await fixture.assertShownTitles(['Leave approved', TASK_TITLE]);
});

test('a delayed push does not repeat what the stream delivered', async testContext => {
  const { push, ...fixture } = await createRegisteredFixture(testContext);
  const endDelay = push.startDelay();
  await fixture.assignTask();
  await fixture.assertShownTitles([TASK_TITLE]);

  endDelay();
  await waitUntil(() => push.deliveredMessages.length === 1);

  await fixture.assertShownTitles([TASK_TITLE]);
});

test('a notification whose request failed is shown after a restart', async testContext => {
  const { phone, ...fixture } = await createSignedInFixture(testContext);
  phone.proxy.injectFault('/notifications', 'drop_request');
  await fixture.assignTask();
  await waitUntil(() => fixture.listPendingIds().length === 1);

  await phone.restartApp(() => phone.proxy.removeFault('/notifications'));

  await fixture.assertShownTitles([TASK_TITLE]);
});

test("a site's announcement is shown without a push service", async testContext => {
  const fixture = await createFixture(testContext);
  await fixture.signIn();

  await requireSuccess(
    fixture.admin.post('/admin/announcements', {
      title: 'Gate 2 is closed',
      body: 'Use gate 1.',
      site_ids: [fixture.company.site.id],
    }),
  );

  await fixture.assertShownTitles(['New announcement']);
});

test('an edit does not show an announcement again', async testContext => {
  const fixture = await createRegisteredFixture(testContext);
  const { id } = await fixture.publishAnnouncement('First');
  await fixture.assertShownTitles(['New announcement']);

  await requireSuccess(
    fixture.admin.patch(`/admin/announcements/${id}`, { title: 'Edited' }),
  );
  fixture.push.startDelay();
  await fixture.publishAnnouncement('Second');

  await waitUntil(() => fixture.listUpdates().length > 1);
  assert.deepEqual(
    fixture.listUpdates().map(({ body }) => body),
    ['First', 'Second'],
  );
});

test('nothing from before the sign-in is shown', async testContext => {
  const fixture = await createFixture(testContext);
  await fixture.addApprovedRequest('2027-04-05');
  await fixture.publishAnnouncement('Earlier');
  await requireSuccess(fixture.employee.get('/changes'));

  await fixture.signIn();
  await fixture.assignTask();

  await fixture.assertShownTitles([TASK_TITLE]);
});

test('a sign-in is shown although the phone that signed in has read it', async testContext => {
  const { phone, employee, ...fixture } =
    await createSignedInFixture(testContext);
  phone.goOffline();
  const otherPhone = await startTestPhone(testContext, server);
  await otherPhone.signIn(employee.email);
  const { items } = await requireSuccess(employee.get('/notifications'));
  await requireSuccess(
    employee.post('/notifications/read', { ids: [items[0].id] }),
  );

  phone.goOnline();

  await fixture.assertShownTitles(['New sign-in to your account']);
});

test('three weeks offline end in one summary', async testContext => {
  const { phone, ...fixture } = await createSignedInFixture(testContext);
  phone.goOffline();
  await Promise.all(Array.from({ length: 25 }, fixture.assignTask));
  await requireSuccess(fixture.employee.get('/changes'));
  server.clock.setTime(server.clock.now() + 21 * DAY_MS);

  phone.goOnline();

  await fixture.assertShownTitles(['Several new updates']);
});

test('a notification is worded in the chosen language', async testContext => {
  const fixture = await createSignedInFixture(testContext);
  fixture.setPreferences({ language: 'es' });

  await fixture.addApprovedRequest('2027-04-05');

  await fixture.assertShownTitles(['Permiso aprobado']);
});

test('what arrives while notifications are off is never shown', async testContext => {
  const { phone, ...fixture } = await createSignedInFixture(testContext);
  fixture.setPreferences({ areNotificationsEnabled: false });
  await fixture.addApprovedRequest('2027-04-05');
  await waitUntil(() => phone.proxy.listRequests('/notifications').length);
  await fixture.assertShownTitles([]);

  fixture.setPreferences({ areNotificationsEnabled: true });
  await fixture.assignTask();

  await fixture.assertShownTitles([TASK_TITLE]);
});

test('turning notifications off unregisters the phone', async testContext => {
  const fixture = await createRegisteredFixture(testContext);

  fixture.setPreferences({ areNotificationsEnabled: false });

  await waitForTokenCount(fixture.employee.id, 0);
  assert.equal(fixture.push.isRegistered, false);
});

test('signing out unregisters the phone', async testContext => {
  const { phone, push, employee } = await createRegisteredFixture(testContext);

  await phone.services.auth.signOut();

  await waitForTokenCount(employee.id, 0);
  assert.equal(push.isRegistered, false);
});

test('signing out clears the displayed notifications', async testContext => {
  const { phone, ...fixture } = await createSignedInFixture(testContext);
  await fixture.assignTask();
  await fixture.assertShownTitles([TASK_TITLE]);

  await phone.services.auth.signOut();

  assert.equal(phone.device.notifications.displayed.size, 0);
});

test('a refused registration leaves the stream to deliver, until a retry succeeds', async testContext => {
  const push = createPush();
  push.refusesRegistration = true;
  const { phone, ...fixture } = await createSignedInFixture(testContext, push);
  await fixture.assignTask();
  await fixture.assertShownTitles([TASK_TITLE]);

  push.refusesRegistration = false;
  phone.goOffline();
  phone.goOnline();

  await waitForTokenCount(fixture.employee.id, 1);
});

test('a registration that completes after the sign-out is undone', async testContext => {
  const push = createPush();
  const endDelay = push.startDelay();
  const { phone } = await createSignedInFixture(testContext, push);
  await phone.services.auth.signOut();
  const unregister = testContext.mock.method(push, 'unregister');

  endDelay();

  await waitUntil(() => unregister.mock.callCount() === 1);
  assert.equal(push.isRegistered, false);
});

test('a push for the previous person on the phone is not shown', async testContext => {
  const { phone, push, ...fixture } =
    await createRegisteredFixture(testContext);
  await fixture.assignTask();
  const message = await waitUntil(() => push.deliveredMessages[0]);
  await fixture.assertShownTitles([TASK_TITLE]);
  await phone.services.auth.signOut();
  phone.device.notifications.history.length = 0;
  const nextEmployee = await fixture.company.addEmployee();
  await fixture.signIn(nextEmployee.email);
  await waitForTokenCount(nextEmployee.id, 1);

  await push.sendMessage(message);

  await fixture.assertShownTitles([]);
});

test('a free-text push is shown, and a malformed one is ignored', async testContext => {
  const { push, ...fixture } = await createRegisteredFixture(testContext);

  await push.sendMessage({ data: { type: 'notification', id: 'invalid' } });
  await push.sendMessage({
    data: { type: 'message', title: 'Test', body: 'Text' },
  });

  await fixture.assertShownTitles(['Test']);
});
