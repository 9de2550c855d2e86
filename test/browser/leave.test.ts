import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  createLeaveFixture,
  type LeaveFixture,
} from '../../server/test/support/test-leave';
import { setUpHarness } from './support/harness';
import type { Phone } from './support/phone';

const harness = await setUpHarness();

async function openLeaveTab({ employee }: LeaveFixture): Promise<Phone> {
  const phone = await harness.openPhone({ employeeId: employee.id });
  await phone.page.getByRole('tab', { name: 'Leave' }).click();
  return phone;
}

async function pickValue(phone: Phone, label: string, value: string) {
  await phone.getButton(new RegExp(`^${label},`)).click();
  await phone.pickDateTime(value);
}

async function fillApplication(phone: Phone, from: string, to?: string) {
  await phone.getButton('Apply for leave').click();
  await pickValue(phone, 'From', from);
  if (to) {
    await pickValue(phone, 'To', to);
  }
  await phone.getField('Reason').fill('Family wedding');
}

function waitForRow(phone: Phone, label: string, value: string) {
  return phone
    .getText(label)
    .locator('..')
    .getByText(value, { exact: true })
    .waitFor();
}

/** Submits one Casual day, which the server stores but whose reply is dropped. */
async function submitWithLostReply(phone: Phone) {
  await phone.page.route('**/leave-requests', async route => {
    if (route.request().method() !== 'POST') {
      return route.continue();
    }
    await route.fetch();
    await route.abort();
  });
  await phone.getButton('Submit').click();
  await phone.waitForText('We couldn’t reach the server. Try again.');
  await phone.getButton('Type, Casual, 7 days left').waitFor();
  await phone.page.unrouteAll({ behavior: 'wait' });
}

test('acceptance check 6: two full days are refused when 8 hours remain', async () => {
  const leave = await createLeaveFixture(harness.server, 8);
  const phone = await openLeaveTab(leave);

  await fillApplication(phone, '2027-02-15', '2027-02-16');

  await phone.waitForText('That is 2 days. You have 1 day left.');
  assert.equal(await phone.getButton('Submit').isDisabled(), true);
});

test('the form previews what is counted, skipped and left in each of two years', async () => {
  const leave = await createLeaveFixture(harness.server);
  await leave.putBalance(leave.casualId, 35, 2028);
  await leave.addHoliday('2028-01-03');
  const phone = await openLeaveTab(leave);

  await fillApplication(phone, '2027-12-30', '2028-01-04');

  await waitForRow(phone, 'Days counted', '3');
  await waitForRow(phone, 'Skipped', '2 week-offs, 1 holiday');
  await waitForRow(phone, 'Left in 2027', '6 days');
  await waitForRow(phone, 'Left in 2028', '3 days 3 hours');
});

test('a half day of another type is sent as chosen', async () => {
  const leave = await createLeaveFixture(harness.server);
  await leave.addType('Sick', 56);
  const phone = await openLeaveTab(leave);
  await fillApplication(phone, '2027-02-15', '2027-02-17');

  await phone.getButton(/^Type,/).click();
  await phone.page.getByRole('radio', { name: /^Sick/ }).click();
  await phone.getText('Half day').click();
  await phone.getText('Second half').click();
  await waitForRow(phone, 'Away', '13:00 – 17:00');
  await phone.getButton('Submit').click();

  await phone
    .getButton('Sick · half day 15 Feb, second half Pending')
    .waitFor();
});

test('an application whose reply was lost is retried without a duplicate', async () => {
  const leave = await createLeaveFixture(harness.server);
  const phone = await openLeaveTab(leave);
  await fillApplication(phone, '2027-02-15');
  await submitWithLostReply(phone);

  await phone.getButton('Submit').click();

  await phone.waitForText('Application sent');
  assert.equal((await leave.listRequests()).length, 1);
});

test('an edit after a lost reply opens the application that was stored', async () => {
  const leave = await createLeaveFixture(harness.server);
  const phone = await openLeaveTab(leave);
  await fillApplication(phone, '2027-02-15');
  await submitWithLostReply(phone);

  await pickValue(phone, 'From', '2027-02-16');
  await phone.getButton('Submit').click();

  await phone.waitForText(/^Your first try had gone through/);
  await waitForRow(phone, 'Date', 'Mon 15 Feb');
});

test('a decision made while the app is offline appears on reconnect', async () => {
  const leave = await createLeaveFixture(harness.server);
  const { id } = await leave.addPendingRequest('2027-02-15');
  const phone = await openLeaveTab(leave);
  await phone.waitForText('Pending');
  await phone.controls.setState({ network: 'offline' });
  await phone.getText('Pending').click();
  await phone.waitForText('Awaiting a decision');

  await leave.sendDecision(id, 'rejected', 'The audit is that day.');
  await phone.controls.setState({ network: 'online' });

  await phone.waitForText('The audit is that day.');
  await phone.getButton('Back').click();
  await phone.getButton('Casual · 1 day 15 Feb Rejected').waitFor();
});

test('withdrawing an application returns its day to the balance', async () => {
  const leave = await createLeaveFixture(harness.server);
  await leave.addPendingRequest('2027-02-15');
  const phone = await openLeaveTab(leave);
  await phone.getButton('7 days Casual of 8 days left').waitFor();

  await phone.getText('Pending').click();
  await phone.getButton('Withdraw application').click();
  await phone.getButton('Withdraw').click();

  await phone.waitForText('Withdrawn');
  await phone.getButton('Back').click();
  await phone.getButton('8 days Casual of 8 days left').waitFor();
});

test('the form reports an overlap that lies only on a day off', async () => {
  const leave = await createLeaveFixture(harness.server);
  await leave.addPendingRequest('2027-02-12', { end_date: '2027-02-13' });
  const phone = await openLeaveTab(leave);

  await fillApplication(phone, '2027-02-13', '2027-02-15');

  await phone.waitForText(/^This overlaps leave/);
  assert.equal(await phone.getButton('Submit').isDisabled(), true);
});

test('the day card names a half day of leave', async () => {
  const leave = await createLeaveFixture(harness.server);
  await leave.addApprovedRequest('2027-02-08', { unit: 'half', half: 'first' });
  const phone = await harness.openPhone({ employeeId: leave.employee.id });

  await phone.page.getByRole('tab', { name: 'Attendance' }).click();

  await phone.getButton(/^8 Mon Not in yet Casual · First half/).waitFor();
});
