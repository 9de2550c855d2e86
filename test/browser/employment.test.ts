import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import type { EmployeePatch } from '@muster/domain/employees/schemas';
import { publishTestPayslip } from '../../server/test/support/payslips';
import {
  buildPunchRecord,
  fetchDay,
  sendPunchBatch,
} from '../../server/test/support/punches';
import { requireSuccess } from '../../server/test/support/test-client';
import { waitUntil } from '../../server/test/support/wait-until';
import { setUpHarness } from './support/harness';
import { submitPunch } from './support/submit-punch';

const harness = await setUpHarness();
const { server } = harness;
const company = await server.createCompany();
beforeEach(() => harness.setTime('2027-02-08T09:00:00+05:30'));

function patchEmployee(id: string, patch: EmployeePatch) {
  return requireSuccess(company.admin.patch(`/admin/employees/${id}`, patch));
}

test('a past last day turns the open app into a plain Home with payslips', async () => {
  const employee = await company.addEmployee();
  await publishTestPayslip(company, employee, { month: '2026-10' });
  const phone = await harness.openPhone({ employeeId: employee.id });
  await phone.getButton('Punch in').waitFor();

  await patchEmployee(employee.id, { left_on: '2026-10-31' });

  await phone.waitForText('Your last day was 31 Oct 2026');
  await phone.waitForText(/stay open until 29 Apr/);
  assert.equal(await phone.getButton('Punch in').count(), 0);
  await phone.getButton(/^Payslips/).click();
  await phone.getButton(/^October 2026/).click();
  await phone.getButton('Download PDF').waitFor();
});

test('a leaver signs in and raises a ticket, but can ask for no advance', async () => {
  const { email } = await company.addEmployee({ left_on: '2026-10-31' });
  const phone = await harness.openPhone();
  await phone.signIn(email);

  await phone.getButton(/^Advances/).click();
  await phone.getButton('Back').waitFor();
  assert.equal(await phone.getButton(/^Request/).count(), 0);
  await phone.getButton('Back').click();

  await phone.getButton(/^Support/).click();
  await phone.getButton('New ticket').click();
  await phone.getField('Subject').fill('My last pay');
  await phone.getButton(/^Category/).click();
  await phone.page.getByRole('radio', { name: 'Payroll' }).click();
  await phone.getField('Message').fill('When is it due?');
  await phone.getButton('Send to HR').click();
  await phone.getField('Write a reply').waitFor();
});

test('the last night shift can be punched out after midnight', async () => {
  const nightCompany = await server.createCompany({
    shift_start: '22:00',
    shift_end: '06:00',
  });
  const employee = await nightCompany.addEmployee({ left_on: '2027-02-08' });
  await harness.setTime('2027-02-09T06:00:00+05:30');
  await sendPunchBatch(employee, server.clock.now(), [
    buildPunchRecord('in', '02-08 22:00'),
  ]);
  const phone = await harness.openPhone({ employeeId: employee.id });

  await submitPunch(phone, 'out');

  await waitUntil(
    async () => (await fetchDay(employee, '2027-02-08')).worked_minutes === 480,
  );
});

test('a deactivation lists the punches that it strands', async () => {
  const { id } = await company.addEmployee();
  const phone = await harness.openPhone({ employeeId: id });
  await phone.controls.setState({ network: 'offline' });
  await submitPunch(phone, 'in');
  await phone.waitForText('Punched in');
  await patchEmployee(id, { active: false });

  await phone.controls.setState({ network: 'online' });
  await phone.waitForText(/show this list to HR/);

  await phone.restartApp();
  await phone.waitForText(/^Mon 8 Feb, 09:0\d$/);
});

test('a January day keeps its times after the zone changes', async () => {
  const movedCompany = await server.createCompany();
  const employee = await movedCompany.addEmployee();
  await harness.setTime('2027-01-29T18:00:00+05:30');
  await sendPunchBatch(employee, server.clock.now(), [
    buildPunchRecord('in', '01-29 09:02'),
    buildPunchRecord('out', '01-29 17:03'),
  ]);
  await movedCompany.admin.patch('/admin/company', { timezone: 'Asia/Dubai' });
  await harness.setTime('2027-01-31T12:00:00+04:00');
  const phone = await harness.openPhone({ employeeId: employee.id });

  await phone.page.getByRole('tab', { name: 'Attendance' }).click();
  await phone.getButton(/09:02 – 17:03/).click();

  await phone.getButton('Regularize').waitFor();
  await phone.waitForText(/17:03/);
  assert.equal(await phone.getText(/07:32|15:33/).count(), 0);
});
