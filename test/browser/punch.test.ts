import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import type { AdminPunch, PunchType } from '@muster/domain/punches/schemas';
import {
  buildPunchRecord,
  fetchDay,
  sendPunchBatch,
} from '../../server/test/support/punches';
import { requireSuccess } from '../../server/test/support/test-client';
import {
  TEST_SITE,
  type TestCompany,
  type TestEmployee,
} from '../../server/test/support/test-company';
import { waitUntil } from '../../server/test/support/wait-until';
import { setUpHarness } from './support/harness';
import type { Phone } from './support/phone';
import { submitPunch } from './support/submit-punch';

const TODAY = '2027-02-08';
const SITE_FIX = {
  lat: TEST_SITE.lat,
  lng: TEST_SITE.lng,
  accuracyMeters: 8,
  isMocked: false,
};

const harness = await setUpHarness();
const { server } = harness;
const locationCompany = await server.createCompany();

const toInstant = (time: string) => `${TODAY}T${time}:00+05:30`;

beforeEach(() => harness.setTime(toInstant('09:00')));

function openPhone(employee: TestEmployee): Promise<Phone> {
  return harness.openPhone({
    employeeId: employee.id,
    state: { position: SITE_FIX },
  });
}

async function completePunch(phone: Phone, type: PunchType): Promise<void> {
  await submitPunch(phone, type);
  await phone.waitForText(`Punched ${type}`);
}

/** Newest first, unpaired punches included. */
async function listPunches(
  employee: TestEmployee,
  company: TestCompany = locationCompany,
): Promise<AdminPunch[]> {
  const path = `/admin/punches?employee_id=${employee.id}`;
  return (await requireSuccess(company.admin.get(path))).items;
}

async function listPunchTypes(employee: TestEmployee) {
  return (await listPunches(employee)).map(punch => punch.type);
}

function waitForEmptyOutbox(phone: Phone): Promise<void> {
  return phone.page.getByText(/to upload$/).waitFor({ state: 'detached' });
}

async function punchOutOffline() {
  const employee = await locationCompany.addEmployee();
  await sendPunchBatch(employee, server.clock.now(), [
    buildPunchRecord('in', '02-08 09:00'),
  ]);
  const phone = await openPhone(employee);
  await phone.waitForText('Punched in');
  await phone.controls.setState({ network: 'offline' });
  await harness.setTime(toInstant('17:00'));
  await completePunch(phone, 'out');
  await phone.waitForText('1 to upload');
  return { employee, phone };
}

/** Another phone's "out" at 16:00 leaves this phone's at 17:00 unpaired. */
async function openRefusedPunch(): Promise<Phone> {
  const { employee, phone } = await punchOutOffline();
  await sendPunchBatch(employee, server.clock.now(), [
    buildPunchRecord('out', '02-08 16:00'),
  ]);
  await phone.controls.setState({ network: 'online' });
  await phone.getButton('1 refused').click();
  return phone;
}

test('acceptance check 1: three taps store a punch in with its selfie, inside the site', async () => {
  const company = await server.createCompany({
    attendance_mode: 'selfie_location',
  });
  const employee = await company.addEmployee();
  const phone = await openPhone(employee);

  await phone.getButton('Punch in').click();
  await phone.getButton('Take selfie').click();
  await phone.getButton('Confirm punch in').click();

  await phone.waitForText('Punched in');
  const punch = await waitUntil(
    async () => (await listPunches(employee, company))[0],
  );
  assert.equal(punch.type, 'in');
  assert.equal(punch.inside_site, true);
  const selfie = await company.admin.get(`/admin/media/${punch.selfie_path}`);
  assert.equal(selfie.headers.get('content-type'), 'image/jpeg');
});

test('acceptance check 2: two faces block a selfie punch with the retake message', async () => {
  const company = await server.createCompany({ attendance_mode: 'selfie' });
  const employee = await company.addEmployee();
  const phone = await openPhone(employee);
  await phone.controls.setState({ faceCount: 2 });

  await phone.getButton('Punch in').click();
  await phone.getButton('Take selfie').click();

  await phone.waitForText('Face not clear, retake');
  assert.equal(await phone.getButton('Confirm punch in').count(), 0);
  assert.deepEqual(await listPunches(employee, company), []);
});

test('acceptance check 4: an offline punch out is uploaded once when the network returns', async () => {
  const { employee, phone } = await punchOutOffline();
  assert.deepEqual(await listPunchTypes(employee), ['in']);

  await phone.controls.setState({ network: 'online' });

  await waitForEmptyOutbox(phone);
  assert.deepEqual(await listPunchTypes(employee), ['out', 'in']);
});

test('acceptance check 4: an offline punch out survives a restart', async () => {
  const { employee, phone } = await punchOutOffline();

  await phone.restartApp();
  await phone.waitForText('Punched out');
  await phone.waitForText('1 to upload');
  await phone.controls.setState({ network: 'online' });

  await waitForEmptyOutbox(phone);
  assert.deepEqual(await listPunchTypes(employee), ['out', 'in']);
});

test('Confirm tapped three times on a slow network makes one punch', async () => {
  const employee = await locationCompany.addEmployee();
  const phone = await openPhone(employee);
  await phone.controls.setState({ network: 'slow' });

  await phone.getButton('Punch in').click();
  await phone.getButton('Confirm punch in').click({ clickCount: 3 });

  await waitUntil(async () => (await listPunches(employee))[0]);
  await waitForEmptyOutbox(phone);
  assert.deepEqual(await listPunchTypes(employee), ['in']);
});

test('Out works while the regularized in is pending', async () => {
  await harness.setTime(toInstant('17:00'));
  const employee = await locationCompany.addEmployee();
  await requireSuccess(
    employee.post('/regularizations', {
      date: TODAY,
      punch_type: 'in',
      proposed_time: toInstant('09:00'),
      reason: 'The camera failed',
    }),
  );
  const phone = await openPhone(employee);

  await completePunch(phone, 'out');

  await waitForEmptyOutbox(phone);
  const day = await fetchDay(employee, TODAY);
  assert.deepEqual(
    day.punches.map(punch => punch.type),
    ['out'],
  );
});

test('a phone whose clock is slow warns, and punches at the correct time', async () => {
  const employee = await locationCompany.addEmployee();
  const phone = await openPhone(employee);
  await harness.setTime(toInstant('09:50'));
  await phone.controls.setState({ clockErrorMs: -52 * 60_000 });
  await phone.restartApp();
  await phone.waitForText('Your phone’s clock is 52 min slow');

  await completePunch(phone, 'in');

  await phone.waitForText('In 09:50');
  await waitForEmptyOutbox(phone);
  assert.equal((await fetchDay(employee, TODAY)).late_minutes, 40);
});

test('a punch from another phone disables Confirm without changing its type', async () => {
  const employee = await locationCompany.addEmployee();
  const phone = await openPhone(employee);
  await phone.getButton('Punch in').click();
  await phone.waitForText(/^Inside the site/);

  await sendPunchBatch(employee, server.clock.now(), [
    buildPunchRecord('in', '02-08 09:00'),
  ]);

  await phone.waitForText(/^You’re already punched in/);
  assert.ok(await phone.getButton('Confirm punch in').isDisabled());
});

test('Regularize on an out-of-order "out" asks for the missing "in"', async () => {
  const phone = await openRefusedPunch();

  await phone.getButton('Regularize').click();

  await phone.page.getByRole('radio', { name: 'In', checked: true }).waitFor();
});

test('Dismiss removes a refused punch', async () => {
  const phone = await openRefusedPunch();

  await phone.getButton('Dismiss').click();

  await phone.waitForText('Everything is uploaded');
});

test('after a forgotten "out", today’s shift starts offline and the other day is prompted', async () => {
  const employee = await locationCompany.addEmployee();
  await harness.setTime('2027-02-09T08:55:00+05:30');
  await sendPunchBatch(employee, server.clock.now(), [
    buildPunchRecord('in', '02-08 17:05'),
  ]);
  const phone = await openPhone(employee);
  await phone.waitForText('Punched in');
  await phone.controls.setState({ network: 'offline' });

  await phone.getButton('Punch out').click();
  await phone.getButton('Start today’s shift').click();
  await phone.getButton('Confirm punch in').click();

  await phone.waitForText('No punch out for Mon 8 Feb');
  await phone.controls.setState({ network: 'online' });
  await waitUntil(
    async () => (await fetchDay(employee, '2027-02-09')).status === 'working',
  );
  assert.equal((await fetchDay(employee, TODAY)).status, 'missing_punch');
});

test('a rostered 24-hour duty counts in full', async () => {
  const employee = await locationCompany.addEmployee();
  const shift = {
    employee_id: employee.id,
    date: TODAY,
    kind: 'work',
    start_time: '08:00',
    end_time: '08:00',
  };
  await requireSuccess(
    locationCompany.admin.put('/admin/shifts', { shifts: [shift] }),
  );
  await sendPunchBatch(employee, server.clock.now(), [
    buildPunchRecord('in', '02-08 08:00'),
  ]);
  await harness.setTime('2027-02-09T08:00:00+05:30');
  const phone = await openPhone(employee);

  await phone.getButton('Punch out').click();
  await phone.getButton('Punch out now').click();
  await phone.getButton('Confirm punch out').click();

  assert.equal(
    await waitUntil(
      async () => (await fetchDay(employee, TODAY)).worked_minutes,
    ),
    1440,
  );
});
