import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { HOUR_MS } from '@muster/domain/time/calendar';
import { toInstant } from '../../domain/test/support/attendance';
import { fetchDay } from '../../server/test/support/punches';
import type { TestEmployee } from '../../server/test/support/test-company';
import { createLeaveFixture } from '../../server/test/support/test-leave';
import { waitUntil } from '../../server/test/support/wait-until';
import { setUpHarness } from './support/harness';
import type { PhoneOptions } from './support/phone';
import { submitPunch } from './support/submit-punch';

/** Home shows it only once its data has arrived. */
const ANNOUNCEMENT_TITLE = 'Canteen hours';
const OFFER_TITLE = 'Never miss a punch';

const harness = await setUpHarness();
const company = await harness.server.createCompany();
await company.admin.post('/admin/announcements', {
  title: ANNOUNCEMENT_TITLE,
  body: 'It opens at noon.',
});
beforeEach(() => harness.setTime(toInstant('02-08 09:00')));

async function openPhone(options?: PhoneOptions, isField = false) {
  const employee = await company.addEmployee({ is_field: isField });
  const phone = await harness.openPhone({
    ...options,
    employeeId: employee.id,
  });
  await phone.waitForText(ANNOUNCEMENT_TITLE);
  return { employee, phone };
}

function waitForStoredPunch(employee: TestEmployee) {
  return waitUntil(
    async () => (await fetchDay(employee, '2027-02-08')).punches[0],
  );
}

test('an offline punch keeps its true time when a slow clock is corrected', async () => {
  const { employee, phone } = await openPhone();
  await phone.controls.setState({ network: 'offline', clockErrorMs: -HOUR_MS });
  await phone.restartApp();
  await phone.waitForText(/clock is 1 ?h.* slow/);
  await phone.waitForText('Offline, last updated today 09:00');
  await harness.setTime(toInstant('02-08 09:50'));
  await submitPunch(phone, 'in');
  await phone.waitForText('In 09:50');

  await phone.controls.setState({ clockErrorMs: 0, network: 'online' });

  assert.ok((await waitForStoredPunch(employee)).flags.includes('clock_skew'));
  assert.equal((await fetchDay(employee, '2027-02-08')).late_minutes, 40);
});

test('a punch between two offline reboots is flagged as unverified', async () => {
  const { employee, phone } = await openPhone();
  await phone.controls.setState({ network: 'offline' });
  await phone.reboot();
  await submitPunch(phone, 'in');
  await phone.waitForText('Punched in');
  await phone.reboot();

  await phone.controls.setState({ network: 'online' });

  assert.ok(
    (await waitForStoredPunch(employee)).flags.includes('time_unverified'),
  );
});

test("a closed app announces approved leave, and cancels that day's reminder", async () => {
  const leave = await createLeaveFixture(harness.server);
  const request = await leave.addPendingRequest('2027-02-09');
  const phone = await harness.openPhone({ employeeId: leave.employee.id });
  const hasReminder = async () =>
    (await phone.controls.getState()).scheduledNotifications.some(({ id }) =>
      id.endsWith('2027-02-09'),
    );
  await waitUntil(hasReminder);
  await phone.page.waitForFunction(() =>
    Object.keys(localStorage).some(key => key.endsWith('change-cursor')),
  );
  await phone.closeApp();
  await leave.sendDecision(request.id, 'approved');

  await phone.controls.runPeriodicTask();

  const { notifications } = await phone.controls.getState();
  assert.deepEqual(
    notifications.map(({ title }) => title),
    ['Leave approved'],
  );
  assert.equal(await hasReminder(), false);
});

test("a selfie waits under Pending uploads while the server's disk is full", async t => {
  const selfieCompany = await harness.server.createCompany({
    attendance_mode: 'selfie',
  });
  const employee = await selfieCompany.addEmployee();
  const phone = await harness.openPhone({ employeeId: employee.id });
  const saveFile = t.mock.method(
    harness.server.context.mediaStore,
    'saveFile',
    () => Promise.reject(new Error('ENOSPC: no space left on device')),
  );
  for (const label of [
    'Punch in',
    'Take selfie',
    'Confirm punch in',
    '1 to upload',
  ]) {
    await phone.getButton(label).click();
  }
  await phone.waitForText('1 selfie');
  assert.deepEqual((await waitForStoredPunch(employee)).flags, [
    'selfie_missing',
  ]);

  saveFile.mock.restore();
  await phone.controls.runPeriodicTask();

  await phone.waitForText('Everything is uploaded');
});

test('Home offers office staff the arrival reminder, which then works', async () => {
  const { phone } = await openPhone({
    permissions: { backgroundLocation: 'denied' },
  });
  await phone.getButton('Turn on reminder').click();
  await phone.getButton('Agree and continue').click();

  await waitUntil(() => phone.controls.enterGeofence());

  const { notifications } = await phone.controls.getState();
  assert.match(notifications[0]?.title ?? '', /^You’ve reached/);
});

test('a declined arrival reminder is not offered again', async () => {
  const { phone } = await openPhone({
    permissions: { backgroundLocation: 'denied' },
  });
  await phone.waitForText(OFFER_TITLE);
  await phone.getButton('No thanks').click();

  await phone.restartApp();

  await phone.waitForText(ANNOUNCEMENT_TITLE);
  assert.equal(await phone.getText(OFFER_TITLE).count(), 0);
});

test('on iOS the disclosure has one button, which reaches the prompt', async () => {
  const { phone } = await openPhone({
    permissions: { backgroundLocation: 'denied' },
    state: { platform: 'ios' },
  });
  await phone.getButton('Turn on reminder').click();
  await phone.page.getByRole('dialog').waitFor();
  assert.deepEqual(
    await phone.page.getByRole('dialog').getByRole('button').allInnerTexts(),
    ['Continue'],
  );

  await phone.getButton('Continue').click();

  await waitUntil(
    async () =>
      (await phone.controls.getState()).permissions.backgroundLocation ===
      'granted',
  );
});

test('the tracking screen says when notifications are blocked', async () => {
  const { phone } = await openPhone(
    { permissions: { notifications: 'blocked' } },
    true,
  );
  await phone.getButton('Tracking is off').click();
  await phone.waitForText('Notifications are blocked');

  await phone.getButton('Open settings').click();

  assert.equal((await phone.controls.getState()).openedSettings, 'app');
});

test('the tab bar follows an unfolded screen, and keeps its tab', async () => {
  const { phone } = await openPhone();
  await phone.page.getByRole('tab', { name: 'Pay' }).click();

  await phone.page.setViewportSize({ width: 700, height: 844 });

  const selectedTab = phone.page.getByRole('tab', {
    name: 'Pay',
    exact: true,
    selected: true,
  });
  assert.ok(
    await waitUntil(
      async () => ((await selectedTab.boundingBox())?.x ?? 0) > 500,
    ),
  );
});
