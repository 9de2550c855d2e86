import assert from 'node:assert/strict';
import { test } from 'node:test';
import { requireSuccess } from '../../server/test/support/test-client';
import { createTimesheetFixture } from '../../server/test/support/test-timesheets';
import { setUpHarness } from './support/harness';

const harness = await setUpHarness({ startTime: '2027-03-01T08:00:00+05:30' });

/** February is worked in full, except for Monday the 8th. */
async function createFebruary() {
  const fixture = await createTimesheetFixture(harness.server);
  await fixture.workWeekdays('02-01', '02-28', ['02-08']);
  return fixture;
}

test('a costly day is mended from the timesheet that Home points to', async () => {
  const { employee, admin, addPunch } = await createFebruary();
  await addPunch('in', '02-08 09:00');
  const phone = await harness.openPhone({ employeeId: employee.id });

  await phone.waitForText('1 day will cost you pay');
  await phone.getButton('Open timesheet').click();
  await phone.waitForText('27 paid days');
  await phone.getButton(/^Mon 8 Feb/).click();
  await phone.getField('Reason').fill('Forgot to punch out');
  await phone.getButton('Submit').click();
  await phone.waitForText('Correction pending');
  const { items } = await requireSuccess(admin.get('/admin/regularizations'));
  await admin.patch(`/admin/regularizations/${items[0].id}`, {
    status: 'approved',
  });

  await phone.waitForText('28 paid days');
});

test('an approval after the confirmation and the closing shows as an adjustment', async () => {
  const fixture = await createFebruary();
  const phone = await harness.openPhone({ employeeId: fixture.employee.id });
  await phone.getButton('Open timesheet').click();
  await phone.getButton('Confirm timesheet').click();
  await phone.waitForText(/^Confirmed today/);

  await fixture.closePeriod('2027-02');
  await fixture.regularizeDay('02-08', '18:00');
  await phone.waitForText('Closed');
  assert.ok(await phone.getText('27 paid days').isVisible());
  await phone.getButton('Next pay period').click();

  await phone.waitForText('+1 day, +1h overtime');
});

test('a timesheet that was never opened opens offline', async () => {
  const { employee } = await createFebruary();
  const phone = await harness.openPhone({ employeeId: employee.id });
  await phone.waitForText('1 day will cost you pay');
  await phone.controls.setState({ network: 'offline' });

  await phone.page.getByRole('tab', { name: 'Pay' }).click();
  await phone.getButton(/^My timesheet/).click();
  await phone.getButton('Previous pay period').click();

  await phone.waitForText('27 paid days');
});
