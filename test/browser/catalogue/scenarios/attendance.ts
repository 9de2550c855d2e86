import type { DaySummary } from '@muster/domain/attendance/schemas';
import { requireSuccess } from '../../../../server/test/support/test-client';
import {
  EMPTY,
  ERROR,
  FILLED,
  LOADING,
  pressButton,
  selectOption,
  submitInvalidForm,
  type Catalogue,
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
const selectIncompleteDay = selectDay(day => day.status === 'missing_punch');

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
  ],
  Regularize: [
    {
      name: 'prefilled',
      user: 'night',
      getParams: selectIncompleteDay,
      steps: { errors: submitInvalidForm() },
    },
  ],
  Regularizations: [FILLED, EMPTY],
  Roster: [FILLED, { name: 'nightShift', user: 'night' }],
  Holidays: [FILLED, EMPTY],
} satisfies Partial<Catalogue>;
