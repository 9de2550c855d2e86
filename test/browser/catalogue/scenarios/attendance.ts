import type { DaySummary } from '@muster/domain/attendance/schemas';
import { requireSuccess } from '../../../../server/test/support/test-client';
import {
  EMPTY,
  ERROR,
  FILLED,
  LOADING,
  openPicker,
  pressButton,
  selectOption,
  submitInvalidForm,
  type Catalogue,
  type Step,
} from '../scenario';
import type { Driver } from '../driver';
import { createEmployeeClient } from '../users';

/** Returns the `getParams` for the user's latest day that satisfies `isMatch`. */
function selectDay(isMatch: (day: DaySummary) => boolean) {
  return async ({ server, user }: Driver) => {
    const client = await createEmployeeClient(server, user.id);
    const { days } = await requireSuccess(
      client.get('/attendance?from=2027-01-12&to=2027-02-10'),
    );
    return { date: days.findLast(isMatch).date };
  };
}

const selectLateDay = selectDay(day => day.late_minutes > 0);
const selectCorrectedDay = selectDay(day => day.voided_punches.length > 0);
const selectPendingDay = selectDay(
  day => day.pending_regularizations.length > 0,
);
const selectIncompleteDay = selectDay(day => day.status === 'missing_punch');

function pickOutTime(time: string): Step {
  return async driver => {
    await openPicker('regularizations:form.times.out')(driver);
    await driver.phone.pickDateTime(time);
  };
}

const pressLastOut: Step = ({ phone, translate }) =>
  phone
    .getButton(new RegExp(`^${translate('attendance:punch.types.out')} `))
    .last()
    .click();

export const ATTENDANCE_SCENARIOS = {
  Attendance: [
    {
      name: 'week',
      steps: {
        day: selectOption('attendance:period.units.day'),
        month: selectOption('attendance:period.units.month'),
        previousMonth: pressButton('attendance:period.previous.month'),
      },
    },
    { name: 'nightShift', user: 'night' },
    EMPTY,
    LOADING,
    ERROR,
  ],
  DayDetail: [
    { name: 'late', getParams: selectLateDay },
    { name: 'missingPunch', user: 'night', getParams: selectIncompleteDay },
    { name: 'corrected', getParams: selectCorrectedDay },
    {
      name: 'voided',
      user: 'withLateChanges',
      getParams: () => ({ date: '2027-01-25' }),
    },
    {
      name: 'shortDay',
      user: 'withLateChanges',
      getParams: () => ({ date: '2027-02-01' }),
    },
    {
      name: 'leaverMissingPunch',
      user: 'leaverWithUnpaidDays',
      getParams: () => ({ date: '2027-02-04' }),
    },
    {
      name: 'leaverAbsent',
      user: 'leaverWithUnpaidDays',
      getParams: () => ({ date: '2027-02-05' }),
    },
    {
      name: 'leavePending',
      user: 'shortOfLeave',
      getParams: () => ({ date: '2027-02-04' }),
    },
    {
      name: 'retypedPunch',
      user: 'rehired',
      getParams: () => ({ date: '2027-02-09' }),
    },
    {
      name: 'unpairedAndUnverified',
      user: 'shortOfLeave',
      getParams: () => ({ date: '2027-02-02' }),
    },
    {
      name: 'pending',
      getParams: selectPendingDay,
      steps: { withdrawDialog: pressButton('regularizations:withdraw.action') },
    },
  ],
  Regularize: [
    {
      name: 'prefilled',
      user: 'night',
      getParams: selectIncompleteDay,
      steps: { errors: submitInvalidForm() },
    },
    {
      name: 'completeDay',
      getParams: selectLateDay,
      steps: {
        editing: pressLastOut,
        outOfOrder: pickOutTime('12:00'),
        async changed(driver) {
          await pickOutTime('18:00')(driver);
          await pressLastOut(driver);
        },
        async longDayDialog(driver) {
          await driver
            .getField('regularizations:form.reason')
            .fill('Stock count');
          await pressLastOut(driver);
          await pickOutTime('03:00')(driver);
          await driver.getButton('common:actions.submit').click();
          await driver.getButton('regularizations:longDay.confirm').waitFor();
        },
      },
    },
    {
      name: 'removed',
      getParams: selectLateDay,
      async waitForContent(driver) {
        await pressLastOut(driver);
        await driver.getButton('regularizations:form.remove').click();
      },
    },
    { name: 'alreadySent', getParams: selectPendingDay },
    {
      name: 'afterRejection',
      user: 'withLateChanges',
      getParams: () => ({ date: '2027-02-01' }),
    },
  ],
  Regularizations: [FILLED, EMPTY],
  Roster: [
    FILLED,
    { name: 'nightShift', user: 'night' },
    { name: 'changedDays', user: 'reliever' },
    { name: 'unpublished', user: 'withoutRoster' },
  ],
  Holidays: [FILLED, EMPTY],
} satisfies Partial<Catalogue>;
