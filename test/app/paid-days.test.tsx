import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { v4 as createUuid } from 'uuid';
import { loadServices } from '../../src/services/services';
import { pressButton } from './support/buttons';
import {
  enterText,
  listOpenScreens,
  openScreen,
  startApp,
  type RunningApp,
} from './support/running-app';
import { setUpServer } from './support/server-process';

const server = setUpServer();

/** It is Monday 8 February, 09:00, and February's pay period ended yesterday. */
async function startAfterPeriodEnd(employment: object) {
  const app = await startApp(server);
  await app.admin.patch('/admin/company', { pay_period_start_day: 8 });
  await app.admin.patch(`/admin/employees/${app.employeeId}`, employment);
  await app.restartApp();
  return app;
}

/** Alternates "in" and "out". Each time is `DDTHH:mm` in February. */
function buildPunches(...times: string[]) {
  return times.map((time, index) => ({
    id: createUuid(),
    type: index % 2 === 0 ? ('in' as const) : ('out' as const),
    taken_at: `2027-02-${time}:00+05:30`,
    lat: 12.9716,
    lng: 77.5946,
    accuracy_m: 8,
  }));
}

function uploadPunches({ device, employee }: RunningApp, punches: object[]) {
  const sent_at = new Date(device.clock.now()).toISOString();
  return employee.post('/punches/batch', { sent_at, punches });
}

describe('a day whose "out" after midnight is still queued', () => {
  async function queuePunchOut() {
    const app = await startAfterPeriodEnd({ joined_on: '2027-02-05' });
    const punches = buildPunches('05T09:00', '06T01:00');
    await uploadPunches(app, punches.slice(0, 1));
    await screen.findByText('1 day will cost you pay');
    app.proxy.injectFault('/punches/batch', 'drop_request');
    const { outbox } = await loadServices(app.device);
    await act(() =>
      Promise.all(punches.slice(1).map(punch => outbox.addPunch(punch))),
    );
    return { app, outbox };
  }

  test('raises no warning about pay', async () => {
    const { app } = await queuePunchOut();
    const { scheduled } = app.device.notifications;

    await waitFor(() =>
      expect(scheduled.has('reminder/timesheet/2027-02')).toBe(false),
    );
    await waitFor(() =>
      expect(
        screen.queryByText('1 day will cost you pay'),
      ).not.toBeOnTheScreen(),
    );
  });

  test('can be confirmed only after the upload', async () => {
    const { app, outbox } = await queuePunchOut();
    await openScreen('Timesheet', { month: '2027-02' });
    await screen.findByText('Waiting to upload');
    expect(screen.queryByText('Confirm timesheet')).toBeNull();

    app.proxy.removeFault('/punches/batch');
    await act(outbox.flush);

    await screen.findByText('3 paid days');
    expect(screen.getByText('Confirm timesheet')).toBeOnTheScreen();
  });
});

test('a period whose last shift is still running cannot be confirmed', async () => {
  const app = await startAfterPeriodEnd({ joined_on: '2027-02-07' });
  const shift = { date: '2027-02-07', start_time: '22:00', end_time: '10:00' };
  await app.admin.put('/admin/shifts', {
    shifts: [{ ...shift, employee_id: app.employeeId, kind: 'work' }],
  });

  await openScreen('Timesheet', { month: '2027-02' });

  await screen.findByText(/^Sun 7 Feb isn’t counted yet/);
  expect(screen.queryByText('Confirm timesheet')).toBeNull();
});

test('the current period leads to the one that awaits confirmation', async () => {
  const app = await startAfterPeriodEnd({ joined_on: '2027-02-06' });
  await openScreen('Timesheet');

  await pressButton('Check and confirm');
  await screen.findByText('2 paid days');
  await pressButton('Confirm timesheet');

  await screen.findByText(/^Confirmed today/);
  expect(
    (await app.employee.get('/timesheets/2027-02')).confirmed_at,
  ).not.toBeNull();
});

test('an absent day shows its pending leave instead of offering it again', async () => {
  const app = await startApp(server);
  await app.admin.post('/admin/leave-types', {
    name: 'Unpaid',
    paid: false,
    limited: false,
  });
  await openScreen('DayDetail', { date: '2027-02-05' });
  await pressButton('Take leave for this day');
  await enterText('Reason', 'Family matter');

  await pressButton('Submit');

  await screen.findByText('Your leave for this day is waiting for approval.');
  expect(screen.queryByText('Take leave for this day')).toBeNull();
});

test('a short day offers the leave that its timesheet row names', async () => {
  const app = await startAfterPeriodEnd({ joined_on: '2027-02-05' });
  await openScreen('Timesheet', { month: '2027-02' });
  await uploadPunches(app, buildPunches('05T09:00', '05T12:00'));

  await userEvent.press(await screen.findByText('3h of 8h · half a day'));

  expect(await screen.findByText('Take leave for this day')).toBeOnTheScreen();
});

describe('an absence in a closed period', () => {
  let app: RunningApp;

  // The file's tests share one company.
  afterEach(() =>
    app.admin.post('/admin/pay-periods/2027-02/reopen', { reason: 'Test' }),
  );

  async function requestCorrection() {
    app = await startAfterPeriodEnd({ joined_on: '2027-02-05' });
    await openScreen('Timesheet', { month: '2027-02' });
    await app.admin.post('/admin/pay-periods/2027-02/close', {
      accept_exceptions: true,
    });
    await screen.findByText('Closed');
    const { items } = await app.employee.post('/regularizations/batch', {
      regularizations: buildPunches('05T09:00', '05T17:00').map(punch => ({
        date: '2027-02-05',
        punch_type: punch.type,
        proposed_time: punch.taken_at,
        reason: 'Flat battery',
      })),
    });
    return items[0].id;
  }

  test('shows a correction that was requested after the closing', async () => {
    await requestCorrection();

    expect(await screen.findByText('Correction pending')).toBeOnTheScreen();
  });

  test('is marked as changed once that correction is approved', async () => {
    const id = await requestCorrection();
    await app.admin.patch(`/admin/regularizations/${id}`, {
      status: 'approved',
    });

    expect(await screen.findByText('Changed later')).toBeOnTheScreen();
  });
});

test('a retry that removes another punch than its lost attempt is reported as not saved', async () => {
  const app = await startApp(server);
  await uploadPunches(
    app,
    buildPunches('04T09:00', '04T12:00', '04T13:00', '04T17:00'),
  );
  await openScreen('Regularize', { date: '2027-02-04' });
  async function removePunch(time: string) {
    await userEvent.press(await screen.findByText(time));
    await pressButton('Remove punch');
  }
  await removePunch('13:00');
  await removePunch('17:00');
  await enterText('Reason', 'I took no break');
  app.disconnectStream();
  app.proxy.injectFault('/regularizations/batch', 'drop_response', 1);
  await pressButton('Submit');
  await screen.findByText(/couldn’t reach the server/);

  await pressButton('Undo');
  await removePunch('12:00');
  await pressButton('Submit');

  await waitFor(() => {
    expect(listOpenScreens()).toEqual(['Tabs']);
    expect(screen.getByText(/your edits weren’t saved/)).toBeOnTheScreen();
  });
});

describe('a leaver', () => {
  test('is sent to HR about an absence', async () => {
    await startAfterPeriodEnd({ left_on: '2027-02-05' });

    await openScreen('DayDetail', { date: '2027-02-05' });

    expect(await screen.findByText(/ask HR to correct it/)).toBeOnTheScreen();
  });

  test('is told that a kept claim cannot be sent', async () => {
    const app = await startAfterPeriodEnd({ left_on: '2027-02-05' });
    const { drafts } = await loadServices(app.device);
    drafts.saveDraft({
      kind: 'claim',
      id: createUuid(),
      isNew: true,
      edits: { amount: '88' },
    });

    await openScreen('PendingUploads');

    await screen.findByText(/can’t be sent after your last day/);
    expect(screen.queryByText('Finish')).toBeNull();
  });
});
