import assert from 'node:assert/strict';
import { beforeEach, describe, test } from 'node:test';
import { MINUTE_MS } from '@muster/domain/time/calendar';
import { parseTime } from '../../domain/test/support/attendance';
import { addSite, sendShifts } from '../../server/test/support/sites';
import { requireSuccess } from '../../server/test/support/test-client';
import { waitUntil } from '../../server/test/support/wait-until';
import { preferencesChanged } from '../../src/redux/preferences-slice';
import { MemoryPush } from '../stand-ins/memory-push';
import { startPhoneFixture } from './support/phone-fixture';
import { addSitePunch } from './support/site-punch';
import type { TestPhone } from './support/test-phone';

const ARRIVAL_TITLE = 'You’ve reached Head Office';

const { server, company, startSignedInPhone } = await startPhoneFixture();
beforeEach(() => server.clock.setTime(parseTime('02-08 08:00')));

function setTime({ device }: TestPhone, time: string): void {
  server.clock.setTime(parseTime(time));
  device.clock.setTime(parseTime(time));
  device.notifications.showDueNotifications(device.clock.now());
}

function enterSite({ device }: TestPhone, site = company.site): Promise<void> {
  return device.tracker.emitEvent({
    type: 'geofence_enter',
    geofenceId: site.id,
  });
}

function countArrivalReminders({ device }: TestPhone): number {
  return device.notifications.history.filter(
    ({ title }) => title === ARRIVAL_TITLE,
  ).length;
}

/** Waits until the earliest scheduled notification is due at `time`, to the minute. */
async function waitForNextReminder({ device }: TestPhone, time: string) {
  return waitUntil(() => {
    const [next] = [...device.notifications.scheduled.values()]
      .filter(
        ({ notification }) => notification.data?.type === 'punch_reminder',
      )
      .sort((a, b) => a.triggerAt - b.triggerAt);
    return (
      next &&
      Math.abs(next.triggerAt - parseTime(time)) < MINUTE_MS &&
      next.notification
    );
  });
}

describe('arrival', () => {
  test('it shows once a day, also across a restart', async t => {
    const { phone } = await startSignedInPhone(t);
    await Promise.all([enterSite(phone), enterSite(phone)]);
    await phone.restartApp();
    await enterSite(phone);
    assert.equal(countArrivalReminders(phone), 1);

    setTime(phone, '02-09 08:00');
    await enterSite(phone);
    assert.equal(countArrivalReminders(phone), 2);
  });

  test('it does not show again after a new sign-in', async t => {
    const { phone, employee } = await startSignedInPhone(t);
    await enterSite(phone);
    await phone.services.auth.signOut();
    await phone.signIn(employee.email);
    await enterSite(phone);
    assert.equal(countArrivalReminders(phone), 1);
  });

  test('it also shows for a colleague on the same phone', async t => {
    const { phone } = await startSignedInPhone(t);
    await enterSite(phone);
    await phone.services.auth.signOut();
    await phone.signIn((await company.addEmployee()).email);
    await enterSite(phone);
    assert.equal(countArrivalReminders(phone), 2);
  });

  test('it shows offline', async t => {
    const { phone } = await startSignedInPhone(t);
    phone.goOffline();
    await enterSite(phone);
    assert.equal(countArrivalReminders(phone), 1);
  });

  test("it waits for the shift's site, past the home site", async t => {
    const { phone, employee } = await startSignedInPhone(t);
    const depot = await addSite(company, 'Depot');
    await sendShifts(company, employee, {
      date: '2027-02-08',
      site_id: depot.id,
    });
    await waitUntil(() => phone.device.tracker.plan.geofences.length === 2);
    await enterSite(phone);
    await enterSite(phone, depot);
    const titles = phone.device.notifications.history.map(({ title }) => title);
    assert.deepEqual(
      titles.filter(title => title.includes('reached')),
      ['You’ve reached Depot'],
    );
  });

  test('a site_arrival push message shows it', async t => {
    const push = new MemoryPush();
    const { phone } = await startSignedInPhone(t, {}, push);
    await push.registerDevice();
    await push.sendMessage({ data: { type: 'site_arrival' } });
    const { title, data } = await waitUntil(
      () => phone.device.notifications.history[0],
    );
    assert.deepEqual(
      [title, data],
      [ARRIVAL_TITLE, { type: 'punch_reminder' }],
    );
  });

  test('the notification toggle suppresses it', async t => {
    const { phone } = await startSignedInPhone(t);
    phone.services.store.dispatch(
      preferencesChanged({ areNotificationsEnabled: false }),
    );
    await enterSite(phone);
    assert.equal(countArrivalReminders(phone), 0);
  });
});

describe('timed reminders', () => {
  test('each punch cancels its reminder', async t => {
    const { phone } = await startSignedInPhone(t);
    await waitForNextReminder(phone, '02-08 08:50');
    await addSitePunch(phone, 'in');
    const { title } = await waitForNextReminder(phone, '02-08 17:00');
    assert.equal(title, 'Your shift ended at 17:00');
    setTime(phone, '02-08 16:30');
    await addSitePunch(phone, 'out');
    await waitForNextReminder(phone, '02-09 08:50');
  });

  test('a punch after a restart dismisses the displayed reminders', async t => {
    const { phone } = await startSignedInPhone(t);
    const { displayed } = phone.device.notifications;
    setTime(phone, '02-08 08:55');
    await enterSite(phone);
    await phone.restartApp();
    await enterSite(phone);
    assert.equal(displayed.size, 2);
    await addSitePunch(phone, 'in');
    await waitUntil(() => displayed.size === 0);
  });

  test('one that became obsolete while the app was closed is dismissed', async t => {
    const { phone } = await startSignedInPhone(t);
    const { displayed } = phone.device.notifications;
    await addSitePunch(phone, 'in');
    const { id } = await waitForNextReminder(phone, '02-08 17:00');
    await phone.restartApp(() => {
      setTime(phone, '02-09 08:00');
      assert.ok(displayed.has(id));
    });
    await waitUntil(() => !displayed.has(id));
  });

  test("they name the shift's site", async t => {
    const { phone } = await startSignedInPhone(t);
    const { body } = await waitForNextReminder(phone, '02-08 08:50');
    assert.equal(body, 'Remember to punch in at Head Office.');
  });

  test('they follow a roster change', async t => {
    const { phone, employee } = await startSignedInPhone(t);
    const shift = {
      employee_id: employee.id,
      date: '2027-02-08',
      kind: 'work',
      start_time: '14:00',
      end_time: '22:00',
    };
    await requireSuccess(
      company.admin.put('/admin/shifts', { shifts: [shift] }),
    );
    const { title } = await waitForNextReminder(phone, '02-08 13:50');
    assert.equal(title, 'Your shift starts at 14:00');
  });

  test('they are scheduled again once exact alarms are allowed', async t => {
    const { phone } = await startSignedInPhone(t);
    const { background, lifecycle, notifications, permissions } = phone.device;
    permissions.statuses.exactAlarms = 'denied';
    await background.runPeriodicTask();
    const schedule = t.mock.method(notifications, 'scheduleNotification');
    permissions.statuses.exactAlarms = 'granted';
    lifecycle.setState('active');
    await waitUntil(
      () => schedule.mock.callCount() === notifications.scheduled.size,
    );
  });

  test('they follow the language', async t => {
    const { phone } = await startSignedInPhone(t);
    phone.services.store.dispatch(preferencesChanged({ language: 'es' }));
    await waitUntil(async () => {
      const { title } = await waitForNextReminder(phone, '02-08 08:50');
      return title === 'Inicio de tu turno: 09:00';
    });
  });

  test('a phone that is 30 minutes slow schedules them 30 minutes earlier', async t => {
    const { phone } = await startSignedInPhone(t);
    await phone.restartApp(() => {
      phone.device.clock.errorMs = -30 * MINUTE_MS;
    });
    await waitForNextReminder(phone, '02-08 08:20');
  });

  test('the notification toggle cancels and restores them', async t => {
    const { phone } = await startSignedInPhone(t);
    const { dispatch } = phone.services.store;
    dispatch(preferencesChanged({ areNotificationsEnabled: false }));
    await waitUntil(() => phone.device.notifications.scheduled.size === 0);
    dispatch(preferencesChanged({ areNotificationsEnabled: true }));
    await waitForNextReminder(phone, '02-08 08:50');
  });

  test('sign-out clears scheduled and displayed reminders', async t => {
    const { phone } = await startSignedInPhone(t);
    const { scheduled, displayed } = phone.device.notifications;
    await enterSite(phone);
    assert.ok(scheduled.size > 0 && displayed.size > 0);
    await phone.services.auth.signOut();
    await waitUntil(() => scheduled.size + displayed.size === 0);
  });
});

describe('a timesheet with days to mend', () => {
  const FEBRUARY_ID = 'reminder/timesheet/2027-02';

  function waitForTimesheetReminder({ device }: TestPhone) {
    return waitUntil(() => device.notifications.scheduled.get(FEBRUARY_ID));
  }

  test('it reminds three days before the period ends', async t => {
    const { phone } = await startSignedInPhone(t);
    const { triggerAt } = await waitForTimesheetReminder(phone);
    assert.ok(Math.abs(triggerAt - parseTime('02-25 10:00')) < MINUTE_MS);
  });

  test('it reminds only once, also across a restart', async t => {
    const { phone } = await startSignedInPhone(t);
    await waitForTimesheetReminder(phone);
    setTime(phone, '02-25 20:00');
    await phone.restartApp();
    await phone.device.background.runPeriodicTask();
    assert.equal(phone.device.notifications.scheduled.has(FEBRUARY_ID), false);
  });
});
