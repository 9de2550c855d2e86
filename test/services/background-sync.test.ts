import assert from 'node:assert/strict';
import { after, beforeEach, describe, test, type TestContext } from 'node:test';
import { MINUTE_MS } from '@muster/domain/time/calendar';
import { parseTime } from '../../domain/test/support/attendance';
import { createLeaveFixture } from '../../server/test/support/test-leave';
import { startTestServer } from '../../server/test/support/test-server';
import { waitUntil } from '../../server/test/support/wait-until';
import { ANY_PATH } from '../stand-ins/fault-proxy';
import { waitUntilSynchronized } from './support/phone-fixture';
import { addSitePunch } from './support/site-punch';
import { startTestPhone, type TestPhone } from './support/test-phone';

const TODAY = '2027-02-08';
const PUNCH_PATH = '/punches/batch';

const server = await startTestServer();
after(() => server.stop());
beforeEach(() => server.clock.setTime(parseTime('02-08 07:00')));

/** A signed-in phone in the background, with no socket and no push. */
async function startBackgroundPhone(testContext: TestContext) {
  const leave = await createLeaveFixture(server);
  const phone = await startTestPhone(testContext, server);
  await phone.signIn(leave.employee.email);
  await waitUntilSynchronized(phone);
  phone.disconnectStream();
  phone.device.lifecycle.setState('background');
  return { leave, phone };
}

const listShownTitles = ({ device }: TestPhone) =>
  device.notifications.history.map(({ title }) => title);

const hasShiftReminder = ({ device }: TestPhone) =>
  device.notifications.scheduled.has(`reminder/shift_start/${TODAY}`);

// The app can be suspended once these resolve, so no test waits after them.
const TRIGGERS = {
  'the periodic task': ({ device }: TestPhone) =>
    device.background.runPeriodicTask(),
  'the periodic task of a closed app': async (phone: TestPhone) => {
    await phone.restartApp();
    await phone.device.background.runPeriodicTask();
  },
  'a tracker event': ({ device }: TestPhone) =>
    device.tracker.emitEvent({ type: 'heartbeat' }),
};

for (const [name, runTrigger] of Object.entries(TRIGGERS)) {
  describe(name, () => {
    test('sends the outbox', async t => {
      const { phone } = await startBackgroundPhone(t);
      phone.proxy.injectFault(PUNCH_PATH, 'drop_request', 1);
      await addSitePunch(phone, 'in');
      await runTrigger(phone);
      assert.equal(phone.services.outbox.hasQueuedRecords(), false);
    });

    test("announces approved leave, and cancels that day's reminder", async t => {
      const { leave, phone } = await startBackgroundPhone(t);
      await waitUntil(() => hasShiftReminder(phone));
      await leave.addApprovedRequest(TODAY);
      await runTrigger(phone);
      assert.deepEqual(
        [listShownTitles(phone), hasShiftReminder(phone)],
        [['Leave approved'], false],
      );
    });
  });
}

test('an arrival after leave was approved gives no reminder', async t => {
  const { leave, phone } = await startBackgroundPhone(t);
  await leave.addApprovedRequest(TODAY);
  await phone.device.tracker.emitEvent({
    type: 'geofence_enter',
    geofenceId: leave.company.site.id,
  });
  assert.deepEqual(listShownTitles(phone), ['Leave approved']);
});

test('a run that cannot reach the server is made up by the next', async t => {
  const { leave, phone } = await startBackgroundPhone(t);
  await leave.addApprovedRequest(TODAY);
  for (const path of [ANY_PATH, '/home']) {
    phone.proxy.injectFault(path, 'drop_request');
    await phone.device.background.runPeriodicTask();
    phone.proxy.removeFault(path);
  }
  await phone.device.background.runPeriodicTask();
  assert.equal(hasShiftReminder(phone), false);
});

test('tracker events without a change cost one request in 90 seconds', async t => {
  const { phone } = await startBackgroundPhone(t);
  await phone.device.background.runPeriodicTask();
  phone.proxy.forwardedRequests.length = 0;
  for (let index = 0; index < 4; index++) {
    phone.advanceClocks(MINUTE_MS / 2);
    await phone.device.tracker.emitEvent({ type: 'heartbeat' });
  }
  assert.deepEqual(phone.proxy.listPaths(), ['/changes']);
});

test('the periodic task sends nothing while nobody is signed in', async t => {
  const phone = await startTestPhone(t, server);
  await phone.device.background.runPeriodicTask();
  assert.deepEqual(phone.proxy.listPaths(), []);
});
