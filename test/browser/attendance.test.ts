import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import type { PunchRecord } from '@muster/domain/punches/schemas';
import type { Regularization } from '@muster/domain/regularizations/schemas';
import { toInstant } from '../../domain/test/support/attendance';
import {
  buildPunchRecord,
  fetchDay,
  sendPunchBatch,
} from '../../server/test/support/punches';
import { requireSuccess } from '../../server/test/support/test-client';
import type { TestEmployee } from '../../server/test/support/test-company';
import { setUpHarness } from './support/harness';
import type { Phone } from './support/phone';
import { submitPunch } from './support/submit-punch';

const REASON = 'The battery was empty';

const harness = await setUpHarness();
const company = await harness.server.createCompany();

beforeEach(() => harness.setTime(toInstant('02-10 12:00')));

async function addEmployeeWithPunches(...punches: PunchRecord[]) {
  const employee = await company.addEmployee();
  await sendPunchBatch(employee, harness.server.clock.now(), punches);
  return employee;
}

async function openHome(employee: TestEmployee): Promise<Phone> {
  const phone = await harness.openPhone({ employeeId: employee.id });
  await phone.page.waitForFunction(() =>
    Object.keys(localStorage).some(key => key.includes('"/home"')),
  );
  return phone;
}

function selectAttendanceTab(phone: Phone) {
  return phone.page.getByRole('tab', { name: 'Attendance' }).click();
}

async function openAttendance(employee: TestEmployee): Promise<Phone> {
  const phone = await openHome(employee);
  await selectAttendanceTab(phone);
  return phone;
}

async function openMondayForm(employee: TestEmployee): Promise<Phone> {
  const phone = await openAttendance(employee);
  await phone.getButton('Regularize, Mon 8 Feb').click();
  await phone.getField('Reason').fill(REASON);
  return phone;
}

function selectOption(phone: Phone, name: string) {
  return phone.page.getByRole('radio', { name, exact: true }).click();
}

function waitForTotal(phone: Phone, name: string) {
  return phone.page.getByRole('group', { name, exact: true }).waitFor();
}

function readRow(phone: Phone, label: string) {
  return phone.getText(label).locator('xpath=following-sibling::*').innerText();
}

async function listRequests(employee: TestEmployee): Promise<Regularization[]> {
  return (await requireSuccess(employee.get('/regularizations'))).items;
}

async function pickTime(phone: Phone, time: string) {
  await phone.getButton(/^Time (in|out), /).click();
  await phone.pickDateTime(time);
}

async function changePunchTime(phone: Phone, row: RegExp, time: string) {
  await phone.getButton(row).click();
  await pickTime(phone, time);
}

async function submitForm(phone: Phone) {
  await phone.getButton('Submit').click();
  await phone.waitForText('Sent for approval');
}

async function decideRequests(employee: TestEmployee, decision: object) {
  for (const { id } of await listRequests(employee)) {
    await requireSuccess(
      company.admin.patch(`/admin/regularizations/${id}`, decision),
    );
  }
}

test('acceptance check 3: a first in at 09:25 shows 15 late minutes', async () => {
  const employee = await addEmployeeWithPunches(
    buildPunchRecord('in', '02-10 09:25'),
  );
  const phone = await openAttendance(employee);

  await waitForTotal(phone, 'Late, 1 day, 15 min');
  await phone.getButton(/^10 Wed 09:25 – now Late 15 min/).click();

  assert.equal(await readRow(phone, 'Due to start'), '09:00');
  assert.equal(await readRow(phone, 'First punch in'), '09:25');
  assert.equal(await readRow(phone, 'Grace period'), '− 10 min');
  assert.equal(await readRow(phone, 'Late by'), '15 min');
});

test('an offline punch counts in a week that was never opened', async () => {
  const employee = await addEmployeeWithPunches(
    buildPunchRecord('in', '02-10 09:00'),
  );
  const phone = await openHome(employee);
  await phone.controls.setState({ network: 'offline' });
  await harness.setTime(toInstant('02-10 17:00'));

  await submitPunch(phone, 'out');
  await selectAttendanceTab(phone);

  await phone.getButton(/^10 Wed 09:00 – 17:0\d Present .* 8h 0\dm$/).click();
  await phone.waitForText('From the app · waiting to upload');
  assert.equal((await fetchDay(employee, '2027-02-10')).status, 'working');
});

test('a month that was never opened says offline that it lacks days', async () => {
  const phone = await openHome(await company.addEmployee());
  await phone.controls.setState({ network: 'offline' });

  await selectAttendanceTab(phone);
  await selectOption(phone, 'Month');

  await phone.waitForText(/^Some days aren’t on this phone yet/);
  assert.equal(await phone.getButton('Tue 2 Feb').isDisabled(), true);
});

test('Day, Week and Month share one request', async () => {
  const employee = await addEmployeeWithPunches(
    buildPunchRecord('in', '02-01 09:00'),
    buildPunchRecord('out', '02-01 17:00'),
    buildPunchRecord('in', '02-08 09:00'),
    buildPunchRecord('out', '02-08 16:00'),
  );
  const phone = await openHome(employee);
  const requestedUrls: string[] = [];
  phone.page.on('request', request => requestedUrls.push(request.url()));

  await selectAttendanceTab(phone);
  await waitForTotal(phone, 'Worked, 7h 00m');
  await selectOption(phone, 'Month');
  await waitForTotal(phone, 'Worked, 15h 00m');
  await selectOption(phone, 'Day');
  await waitForTotal(phone, 'Worked, 0h 00m');

  const attendanceUrls = requestedUrls.filter(url =>
    url.includes('/attendance?'),
  );
  assert.equal(new Set(attendanceUrls).size, 1);
});

test('a break is time left, not an early departure', async () => {
  const employee = await addEmployeeWithPunches(
    buildPunchRecord('in', '02-10 09:00'),
    buildPunchRecord('out', '02-10 11:30'),
  );
  const phone = await openAttendance(employee);

  await phone.waitForText('5h 30m of the shift left');
  await waitForTotal(phone, 'Left early, 0 min');
});

test('day detail explains a punch that does not count', async () => {
  const employee = await addEmployeeWithPunches(
    buildPunchRecord('in', '02-10 09:00'),
    buildPunchRecord('in', '02-10 09:05'),
  );
  const phone = await openAttendance(employee);

  await phone.getButton(/^10 Wed 09:00 – now/).click();

  await phone.waitForText('09:05 · Punch in');
  await phone.waitForText(/^You were already punched in/);
});

test('asking HR about a day prefills the ticket', async () => {
  const phone = await openAttendance(await company.addEmployee());

  await phone.getButton(/^9 Tue/).click();
  await phone.getButton('Ask HR about this').click();

  const subject = await phone.getField('Subject').inputValue();
  assert.equal(subject, 'Attendance on Tue 9 Feb');
});

test('both punches of an empty day count as soon as they are approved', async () => {
  const employee = await company.addEmployee();
  const phone = await openMondayForm(employee);
  await submitForm(phone);
  await phone.getButton(/^8 Mon 09:00 – 17:00 Awaiting approval/).waitFor();

  await decideRequests(employee, { status: 'approved' });

  await phone.getButton(/^8 Mon 09:00 – 17:00 Present/).waitFor();
  await waitForTotal(phone, 'Worked, 8h 00m');
});

test('a rejection appears in the open list with the reviewer’s note', async () => {
  const employee = await addEmployeeWithPunches(
    buildPunchRecord('in', '02-08 09:00'),
  );
  const phone = await openMondayForm(employee);
  await submitForm(phone);
  await phone.getButton(/^Regularizations/).click();
  await phone.waitForText('Pending');

  await decideRequests(employee, {
    status: 'rejected',
    reviewer_note: 'The register shows 16:00.',
  });

  await phone.getButton(/Rejected .* The register shows 16:00\.$/).waitFor();
});

test('the missing out of a night shift is requested for the next date', async () => {
  const employee = await addEmployeeWithPunches(
    buildPunchRecord('in', '02-08 22:20'),
  );
  const nightShift = { kind: 'work', start_time: '22:00', end_time: '06:00' };
  await requireSuccess(
    company.admin.put('/admin/shifts', {
      shifts: [{ ...nightShift, employee_id: employee.id, date: '2027-02-08' }],
    }),
  );
  const phone = await openMondayForm(employee);

  await changePunchTime(phone, /^Punch out Added Tue 06:00/, '06:10');
  await phone.getButton('On, Tue 9 Feb').waitFor();
  await submitForm(phone);
  await decideRequests(employee, { status: 'approved' });

  await phone
    .getButton(/^8 Mon 22:20 – Tue 06:10 Late 10 min .* 7h 50m$/)
    .waitFor();
});

test('choosing another date prefills that day and keeps the reason', async () => {
  const employee = await addEmployeeWithPunches(
    buildPunchRecord('in', '01-12 09:00'),
  );
  const phone = await openAttendance(employee);
  await phone.getButton(/^Regularizations/).click();
  await phone.getButton('New request').click();
  await phone.getField('Reason').fill(REASON);

  await phone.getButton('Date, Wed 10 Feb').click();
  await phone.pickDateTime('2027-01-12');
  await phone.getButton('Punch out Added 17:00').waitFor();
  await submitForm(phone);

  const requests = await listRequests(employee);
  assert.deepEqual(
    requests.map(request => [request.proposed_time, request.reason]),
    [[toInstant('01-12 17:00'), REASON]],
  );
});

test('a punch that does not fit is refused before it is sent', async () => {
  const employee = await addEmployeeWithPunches(
    buildPunchRecord('in', '02-08 09:25'),
  );
  const phone = await openMondayForm(employee);

  await phone.getButton('Add a missing punch').click();
  await selectOption(phone, 'In');
  await pickTime(phone, '09:00');

  await phone.waitForText(/^The punch in at 09:25 is in the way/);
  assert.equal(await phone.getButton('Submit').isDisabled(), true);
});

test('a missing time is reported below the punches', async () => {
  const employee = await addEmployeeWithPunches(
    buildPunchRecord('in', '02-08 09:00'),
  );
  const phone = await openMondayForm(employee);

  await phone.getButton('Add a missing punch').click();
  await phone.getButton('Submit').click();

  await phone.waitForText('Choose a time for each added punch.');
  assert.deepEqual(await listRequests(employee), []);
});

test('a retry after a lost response stores each punch once', async () => {
  const employee = await company.addEmployee();
  const phone = await openMondayForm(employee);
  await phone.page.route('**/regularizations/batch', async route => {
    await route.fetch();
    await route.abort();
  });
  const liveRefresh = phone.page.waitForResponse('**/attendance?*');
  await phone.getButton('Submit').click();
  await phone.waitForText('We couldn’t reach the server. Try again.');
  await liveRefresh;
  await phone.page.unrouteAll({ behavior: 'wait' });

  await submitForm(phone);

  assert.equal((await listRequests(employee)).length, 2);
});

test('a regularization waits for the punches in the outbox', async () => {
  const employee = await company.addEmployee();
  const phone = await openHome(employee);
  await phone.page.route('**/punches/batch', route => route.abort());
  await submitPunch(phone, 'in');
  await selectAttendanceTab(phone);
  await phone.getButton('Regularize, Mon 8 Feb').click();
  await phone.getField('Reason').fill(REASON);

  await phone.getButton('Submit').click();
  await phone.waitForText(/^Your waiting punches must upload first/);
  assert.deepEqual(await listRequests(employee), []);

  await phone.page.unrouteAll({ behavior: 'wait' });
  await submitForm(phone);
  assert.equal((await fetchDay(employee, '2027-02-10')).punches.length, 1);
});

test('a punch that arrives while the form is open changes its suggestion and keeps the reason', async () => {
  const employee = await company.addEmployee();
  const phone = await openMondayForm(employee);

  await sendPunchBatch(employee, harness.server.clock.now(), [
    buildPunchRecord('in', '02-08 09:00'),
  ]);

  await phone.getButton('Punch in Head Office 09:00').waitFor();
  await phone.getButton('Punch in Added 09:00').waitFor({ state: 'detached' });
  assert.equal(await phone.getField('Reason').inputValue(), REASON);
});

test('the form repeats the note of the rejected request', async () => {
  const employee = await addEmployeeWithPunches(
    buildPunchRecord('in', '02-08 09:00'),
  );
  const phone = await openMondayForm(employee);
  await submitForm(phone);
  await decideRequests(employee, {
    status: 'rejected',
    reviewer_note: 'The register shows 16:00.',
  });

  await phone.getButton('Regularize, Mon 8 Feb').click();

  await phone.waitForText('Your last request for this day was rejected');
  await phone.waitForText('The register shows 16:00.');
});

async function openCompleteMonday(outTime: string) {
  const employee = await addEmployeeWithPunches(
    buildPunchRecord('in', '02-08 09:00'),
    buildPunchRecord('out', outTime),
  );
  const phone = await openAttendance(employee);
  await phone.getButton(/^8 Mon/).click();
  await phone.getButton('Regularize').click();
  await phone.getField('Reason').fill(REASON);
  return { employee, phone };
}

test('an accidental out is replaced, and stays in the day’s history', async () => {
  const { employee, phone } = await openCompleteMonday('02-08 09:02');

  await changePunchTime(phone, /^Punch out .* 09:02/, '17:00');
  await waitForTotal(phone, '0h 02m, changed to 8h 00m');
  await waitForTotal(phone, 'No, changed to Full day');
  await submitForm(phone);
  await decideRequests(employee, { status: 'approved' });

  await phone.waitForText('Approved by dashboard');
  await phone.waitForText('Voided');
  const decoration = await phone
    .getText('09:02 · Punch out')
    .evaluate(element => getComputedStyle(element).textDecorationLine);
  assert.equal(decoration, 'line-through');
  assert.equal(await readRow(phone, '09:00 – 17:00'), '8h 00m');
});

test('a break is sent as one request, which can be withdrawn', async () => {
  const { employee, phone } = await openCompleteMonday('02-08 17:00');
  for (const time of ['13:00', '13:30']) {
    await phone.getButton('Add a missing punch').click();
    await pickTime(phone, time);
  }
  await waitForTotal(phone, '8h 00m, changed to 7h 30m');
  await submitForm(phone);

  await phone.getButton('Withdraw request').click();
  await phone.getButton('Withdraw').click();

  await phone.waitForText('You withdrew it');
  const requests = await listRequests(employee);
  assert.deepEqual(
    requests.map(request => request.status),
    ['withdrawn', 'withdrawn'],
  );
});

test('removed punches stop counting, and count again after a reversal', async () => {
  const { employee, phone } = await openCompleteMonday('02-08 17:00');
  for (const row of [/^Punch in .* 09:00/, /^Punch out .* 17:00/]) {
    await phone.getButton(row).click();
    await phone.getButton('Remove punch').click();
  }
  await submitForm(phone);
  await decideRequests(employee, { status: 'approved' });
  await phone.waitForText(/^Your punches for this shift were voided/);

  await decideRequests(employee, { status: 'rejected' });

  await phone.waitForText('Reversed by dashboard');
  assert.equal(await readRow(phone, '09:00 – 17:00'), '8h 00m');
});

test('a day far longer than its shift is sent only once confirmed', async () => {
  const { employee, phone } = await openCompleteMonday('02-08 17:00');
  await changePunchTime(phone, /^Punch out .* 17:00/, '05:00');

  await phone.getButton('Submit').click();
  await phone.waitForText(/^This makes 20h 00m of work/);
  assert.deepEqual(await listRequests(employee), []);

  await phone.getButton('Yes, send it').click();
  await phone.waitForText('Sent for approval');
});
