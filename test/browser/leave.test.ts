import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  createLeaveFixture,
  type LeaveFixture,
} from '../../server/test/support/test-leave';
import { requireSuccess } from '../../server/test/support/test-client';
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

test('a short balance offers unpaid leave, which is sent as such', async () => {
  const leave = await createLeaveFixture(harness.server, 8);
  await leave.addType('Unpaid', { paid: false, limited: false });
  const phone = await openLeaveTab(leave);
  await fillApplication(phone, '2027-02-15', '2027-02-16');

  await phone.getButton('Take it as unpaid leave').click();
  await phone.waitForText('You are not paid for this leave.');
  await phone.getButton('Submit').click();

  await phone.getButton('Unpaid · 2 days 15 – 16 Feb Pending').waitFor();
});

test('a fraction of an hour in a balance shows as minutes', async () => {
  const phone = await openLeaveTab(
    await createLeaveFixture(harness.server, 58.33),
  );

  await phone.getButton(/^7 days 2h 20m Casual/).waitFor();
});

test('part of a holiday is cancelled, and the statement shows the refund', async () => {
  const leave = await createLeaveFixture(harness.server);
  await leave.addApprovedRequest('2027-03-08', { end_date: '2027-03-12' });
  const phone = await openLeaveTab(leave);
  await phone.getText('Approved').click();
  await phone.getButton('Cancel leave').click();
  await pickValue(phone, 'Cancel from', '2027-03-11');
  await phone.getField('Reason').fill('Back early');
  await waitForRow(phone, 'To be cancelled', '2 days');
  await phone.getButton('Ask to cancel').click();
  await phone.getButton('Withdraw cancellation').waitFor();

  const [request] = await leave.listRequests();
  await requireSuccess(
    leave.admin.patch(
      `/admin/leave-cancellations/${request?.cancellations[0]?.id}`,
      { status: 'approved' },
    ),
  );
  await waitForRow(phone, 'Cancelled dates', '11 – 12 Mar');
  await phone.getButton('Back').click();
  await phone.getButton('5 days Casual of 8 days left').click();

  await phone.getButton('Cancelled 11 – 12 Mar +2').waitFor();
  await phone.getButton('Leave 8 – 12 Mar −5').waitFor();
  await waitForRow(phone, 'Left today', '5 days');
});

test('moving From earlier keeps a one-day request at one day', async () => {
  const phone = await openLeaveTab(await createLeaveFixture(harness.server));
  await fillApplication(phone, '2027-03-01');

  await pickValue(phone, 'From', '2027-02-15');

  await phone.getButton('To, Mon 15 Feb').waitFor();
});

async function fillHourlyApplication(phone: Phone, date: string, time: string) {
  await fillApplication(phone, date);
  await phone.getText('Hourly').click();
  await pickValue(phone, 'Starts at', time);
}

test('an overdrawn balance refuses hours in hours, without a negative figure', async () => {
  const leave = await createLeaveFixture(harness.server);
  await leave.addApprovedRequest('2027-03-01', { end_date: '2027-03-02' });
  await leave.putBalance(leave.casualId, 5.5);
  const phone = await openLeaveTab(leave);

  await fillHourlyApplication(phone, '2027-02-15', '10:00');
  await phone.getButton(/^Increase/).click({ clickCount: 3 });

  await phone.waitForText('That is 4 hours. You have none left.');
});

test('hourly leave after midnight names the date on which it falls', async () => {
  const leave = await createLeaveFixture(harness.server);
  await leave.admin.patch('/admin/company', {
    shift_start: '22:00',
    shift_end: '06:00',
  });
  const phone = await openLeaveTab(leave);

  await fillHourlyApplication(phone, '2027-02-15', '02:00');
  await waitForRow(phone, 'Away', 'Tue 16 Feb, 02:00 – 03:00');
  await phone.getButton('Submit').click();

  await phone.getButton('Casual · 1 hour 16 Feb, from 02:00 Pending').waitFor();
});

test('an absent day opens the form with its date', async () => {
  const leave = await createLeaveFixture(harness.server);
  const phone = await openLeaveTab(leave);
  await phone.page.evaluate(() =>
    window.appControls.openRoute('DayDetail', { date: '2027-02-05' }),
  );

  await phone.getButton('Take leave for this day').click();

  await phone.getButton('From, Fri 5 Feb').waitFor();
});

// Last, because it moves the clocks of the whole file.
test('balances are right across New Year with no admin action, even offline', async () => {
  await harness.setTime('2027-12-31T23:50:00+05:30');
  const leave = await createLeaveFixture(harness.server, {
    accrual: 'monthly',
    hours_per_year: 144,
    carry_forward_max_hours: 48,
  });
  await leave.addType('Sick', { accrual: 'yearly', hours_per_year: 56 });
  const phone = await openLeaveTab(leave);
  await phone.getButton('18 days Casual of 18 days left').click();
  await phone.waitForText('12 days will lapse unless taken by 31 Dec.');

  await phone.controls.setState({ network: 'offline' });
  await harness.setTime('2028-01-01T00:01:00+05:30');
  await phone.restartApp();
  await phone.page.getByRole('tab', { name: 'Leave' }).click();

  await phone.getButton('7.5 days Casual of 7.5 days left').waitFor();
  await phone.getButton('7 days Sick of 7 days left').waitFor();
  assert.equal((await leave.getBalance(2028)).remaining, 60);
});
