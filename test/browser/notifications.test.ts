import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listDeviceTokens } from '../../server/src/core/push/queries';
import { createLeaveFixture } from '../../server/test/support/test-leave';
import { waitUntil } from '../../server/test/support/wait-until';
import { setUpHarness } from './support/harness';
import type { Phone } from './support/phone';

let pushRecipient: Phone | undefined;
const harness = await setUpHarness({
  pushSender: {
    sendPush: async (_device, data) => pushRecipient?.controls.sendPush(data),
  },
});

/** A phone that is registered for push, whose employee has a pending leave request. */
async function openRegisteredPhone() {
  const leave = await createLeaveFixture(harness.server);
  const request = await leave.addPendingRequest('2027-04-05');
  const employeeId = leave.employee.id;
  const phone = await harness.openPhone({ employeeId });
  pushRecipient = phone;
  await waitUntil(
    async () =>
      (await listDeviceTokens(harness.server.context.db, employeeId)).length,
  );
  return {
    phone,
    approveLeave: () => leave.sendDecision(request.id, 'approved'),
  };
}

function waitForNotification(phone: Phone, type: string) {
  return waitUntil(async () => {
    const { notifications } = await phone.controls.getState();
    return notifications.find(({ data }) => data.type === type);
  });
}

test('acceptance check 7: an approved leave request is pushed, and shows approved', async () => {
  const { phone, approveLeave } = await openRegisteredPhone();
  // With the stream blocked, only the push can deliver the decision.
  await phone.page.routeWebSocket('**/stream', socket => socket.close());
  await phone.restartApp();
  await phone.page.getByRole('tab', { name: 'Leave' }).click();
  await phone.waitForText('Pending');

  await approveLeave();

  const notification = await waitForNotification(phone, 'notification');
  assert.equal(notification.title, 'Leave approved');
  await phone.waitForText('Approved');
});

test('a press on a locked, newly started app opens the record after the unlock', async () => {
  const { phone, approveLeave } = await openRegisteredPhone();
  await approveLeave();
  const { id } = await waitForNotification(phone, 'notification');
  await phone.controls.setState({ unlock: 'failed' });
  await phone.restartApp();
  await phone.waitForText(/^Your phone couldn’t confirm it’s you/);

  await phone.controls.pressNotification(id);
  await phone.controls.setState({ unlock: 'unlocked' });
  await phone.getButton('Unlock').click();

  await phone.waitForText('Leave application');
});

test('a press on a punch reminder opens Punch', async () => {
  const { phone } = await openRegisteredPhone();
  await phone.waitForText('Leave left');
  await phone.controls.sendSiteArrival();
  const { id } = await waitForNotification(phone, 'punch_reminder');

  await phone.controls.pressNotification(id);

  await phone.getButton('Confirm punch in').waitFor();
});

test('the bell’s list opens the record, and clears the unread count', async () => {
  const { phone, approveLeave } = await openRegisteredPhone();
  await approveLeave();

  await phone.getButton('Notifications, 1 unread').click();
  await phone.getButton(/^Leave approved.*Casual · 5 Apr/).click();
  await phone.waitForText('Leave application');
  await phone.getButton('Back').click();
  await phone.getButton('Back').click();

  await phone.getButton('Notifications').waitFor();
});
