import { requireSuccess } from '../../../../server/test/support/test-client';
import {
  ERROR,
  FILLED,
  LOADING,
  goOffline,
  pressButton,
  type Catalogue,
} from '../scenario';
import { createEmployeeClient } from '../users';

export const TIMESHEET_SCENARIOS = {
  Timesheet: [
    {
      ...FILLED,
      steps: {
        closed: pressButton('timesheets:previous'),
        offline: goOffline,
      },
    },
    {
      name: 'confirmed',
      user: 'night',
      async getParams({ server, user }) {
        const client = await createEmployeeClient(server, user.id);
        const { month } = await requireSuccess(
          client.post('/timesheets/2027-01/confirm'),
        );
        return { month };
      },
    },
    {
      name: 'adjusted',
      user: 'withLateChanges',
      steps: { closedWithRequests: pressButton('timesheets:previous') },
    },
    {
      name: 'leaver',
      user: 'leaverWithUnpaidDays',
      steps: { leaverClosed: pressButton('timesheets:previous') },
    },
    { name: 'paidInFull', user: 'leaver' },
    { name: 'readyToConfirm', user: 'absentLastMonth' },
    {
      name: 'shiftRunning',
      user: 'onDutyAtPeriodEnd',
      getParams: () => ({ month: '2027-02' }),
      steps: {
        async punchQueued(driver) {
          const { getButton, phone, waitForText } = driver;
          await goOffline(driver);
          await getButton('common:actions.back').click();
          await getButton('navigation:punchAction.out').click();
          await getButton('punch:actions.confirm.out').click();
          await waitForText('home:shift.phases.punched_out');
          await phone.page.evaluate(() =>
            window.appControls.openRoute('Timesheet', { month: '2027-02' }),
          );
        },
      },
    },
    { name: 'empty', getParams: () => ({ month: '2027-03' }) },
    LOADING,
    ERROR,
  ],
} satisfies Partial<Catalogue>;
