import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { addSite, sendShifts } from '../../server/test/support/sites';
import { requireSuccess } from '../../server/test/support/test-client';
import {
  createLeaveFixture,
  type LeaveFixture,
} from '../../server/test/support/test-leave';
import { TEST_START_TIME } from '../../server/test/support/test-server';
import { waitUntil } from '../../server/test/support/wait-until';
import { setUpHarness } from './support/harness';
import type { Phone } from './support/phone';

const harness = await setUpHarness();
beforeEach(() => harness.setTime(TEST_START_TIME));

async function openTile({ employee }: LeaveFixture, name: string) {
  const phone = await harness.openPhone({ employeeId: employee.id });
  await phone.getButton(new RegExp(`^${name}`)).click();
  return phone;
}

function putNightShift({ admin, employee }: LeaveFixture, date: string) {
  const shift = {
    employee_id: employee.id,
    date,
    kind: 'work',
    start_time: '22:00',
    end_time: '06:00',
  };
  return requireSuccess(admin.put('/admin/shifts', { shifts: [shift] }));
}

/** The text of the innermost element that holds both texts. */
async function readEnclosingText(phone: Phone, first: string, second: string) {
  const text = await phone.page
    .locator('div', { has: phone.getText(first) })
    .filter({ has: phone.getText(second) })
    .last()
    .innerText();
  return text.split('\n');
}

test('the roster shows a new night shift, holiday and leave without a refresh', async () => {
  const leave = await createLeaveFixture(harness.server);
  const phone = await openTile(leave, 'Roster');
  await phone.waitForText('8 Feb – 9 Apr');

  await putNightShift(leave, '2027-02-09');
  await phone.waitForText('Night shift · 8h · ends Wed');

  await leave.addHoliday('2027-02-10', 'Founders’ Day');
  await phone.waitForText('Founders’ Day');

  await leave.addApprovedRequest('2027-02-11', { unit: 'half', half: 'first' });
  await phone
    .getButton(/^11 Thu.*Leave approved.*Casual · First half$/)
    .waitFor();
});

test("yesterday's roster is readable offline, starting from today", async () => {
  const phone = await openTile(
    await createLeaveFixture(harness.server),
    'Roster',
  );
  await phone.waitForText('8 Feb – 9 Apr');

  await phone.controls.setState({ network: 'offline' });
  await harness.setTime('2027-02-09T09:00:00+05:30');
  await phone.restartApp();
  await phone.getButton('Roster').click();

  await phone.waitForText('9 Feb – 10 Apr');
});

test("next year's first holiday is marked when this year has none left", async () => {
  const leave = await createLeaveFixture(harness.server);
  await leave.addHoliday('2027-01-26', 'Republic Day');
  await leave.addHoliday('2028-01-01', 'New Year’s Day');
  await leave.addHoliday('2028-05-01', 'May Day');
  const phone = await openTile(leave, 'Holidays');
  await phone.waitForText('Passed');

  await phone.getButton('Next year').click();

  assert.deepEqual(await readEnclosingText(phone, 'New Year’s Day', 'Next'), [
    'New Year’s Day',
    'Next',
  ]);
});

test('after midnight the roster starts with the night shift in progress', async () => {
  const leave = await createLeaveFixture(harness.server);
  await putNightShift(leave, '2027-02-08');
  await harness.setTime('2027-02-09T02:00:00+05:30');

  const phone = await openTile(leave, 'Roster');

  await phone.waitForText('Night shift · 8h · ends Tue');
});

test("a reliever reads tomorrow's site, is reminded on arriving there, and punches inside it offline", async () => {
  const company = await harness.server.createCompany();
  const employee = await company.addEmployee({ rostered_only: true });
  const depot = await addSite(company, 'Depot');
  await sendShifts(company, employee, {
    date: '2027-02-09',
    site_id: depot.id,
  });
  const phone = await harness.openPhone({
    employeeId: employee.id,
    permissions: { backgroundLocation: 'granted' },
  });
  await phone.waitForText('Next: Tue 9 Feb, 09:00 · Depot');

  await phone.controls.setState({ network: 'offline' });
  await harness.setTime('2027-02-09T08:30:00+05:30');
  await phone.restartApp();
  await phone.waitForText('Depot');
  await phone.controls.enterGeofence(depot.id);
  const reminder = await waitUntil(async () =>
    (await phone.controls.getState()).notifications.find(
      ({ title }) => title === 'You’ve reached Depot',
    ),
  );
  await phone.controls.pressNotification(reminder.id);
  await phone.waitForText(/^Depot · /);
  await phone.waitForText(/^Inside the site/);
  await phone.getButton('Confirm punch in').click();
  await phone.waitForText('Punched in');

  await phone.controls.setState({ network: 'online' });
  const punch = await waitUntil(
    async () => (await company.admin.get('/admin/punches')).body.items[0],
  );
  assert.deepEqual([punch.inside_site, punch.site_id], [true, depot.id]);
});

test('a week-off that became a shift is marked in Roster, offline too, until it is seen', async () => {
  const leave = await createLeaveFixture(harness.server);
  const phone = await openTile(leave, 'Roster');
  await phone.waitForText('8 Feb – 9 Apr');
  await phone.getButton('Back').click();
  const changesResponse = phone.page.waitForResponse(/plan-changes/);
  await putNightShift(leave, '2027-02-13');
  await (await changesResponse).finished();
  await phone.controls.setState({ network: 'offline' });

  await phone.getButton(/^Roster, 1/).click();
  await phone.waitForText('Night shift · 8h · ends Sun');
  await phone.waitForText('Before: Week-off');

  await phone.controls.setState({ network: 'online' });
  await phone.getButton('Back').click();
  await phone.getButton('Roster').click();
  await phone.waitForText('Night shift · 8h · ends Sun');
  assert.equal(await phone.getText('Changed').count(), 0);
});
