import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import { assessLeave } from '../src/leave/assessment';
import type { LeaveLedger } from '../src/leave/ledger-schemas';
import { newLeaveRequestSchema } from '../src/leave/schemas';
import { toDateRange } from '../src/leave/terms';
import { buildDayPlans, type ScheduleSources } from '../src/schedule/day-plans';
import type { LeavePeriod } from '../src/schedule/leave-interval';
import { SOURCES, buildShift } from './support/attendance';
import {
  LEAVE_TYPE,
  buildAllowance,
  buildFullDays,
  buildLedger,
  buildLedgerRequest,
} from './support/leave';

const MONDAY = '2027-03-08';
const REPUBLIC_DAY = {
  id: randomUUID(),
  date: '2027-01-26',
  name: 'Republic Day',
  site_ids: [],
};

interface Scenario extends Partial<ScheduleSources> {
  allowsHourly?: boolean;
  allowances?: LeaveLedger['allowances'];
  otherLeave?: LeavePeriod[];
  workedDates?: string[];
}

function buildHalfDay(half: 'first' | 'second', date = MONDAY): LeavePeriod {
  return { ...buildFullDays(date), unit: 'half', half };
}

function buildHours(startTime: string, hours: number): LeavePeriod {
  return {
    ...buildFullDays(MONDAY),
    unit: 'hourly',
    start_time: startTime,
    hours,
  };
}

function assessScenario(leave: LeavePeriod, scenario: Scenario = {}) {
  const {
    allowsHourly = true,
    allowances = [buildAllowance(2027, 64)],
    otherLeave = [],
    workedDates = [],
    ...sources
  } = scenario;
  return assessLeave(leave, {
    type: { ...LEAVE_TYPE, allow_hourly: allowsHourly },
    ledger: buildLedger({
      allowances,
      requests: otherLeave.map(buildLedgerRequest),
    }),
    plans: buildDayPlans({ ...SOURCES, ...sources }, toDateRange(leave)),
    workedDates,
  });
}

function getViolationCode(leave: LeavePeriod, scenario?: Scenario) {
  return assessScenario(leave, scenario).violation?.code;
}

describe('counting', () => {
  test('full days skip holidays and week-offs', () => {
    const { count } = assessScenario(
      buildFullDays('2027-01-23', '2027-01-27'),
      { holidays: [REPUBLIC_DAY] },
    );
    assert.deepEqual(count, {
      hours: 16,
      charges: [{ year: 2027, hours: 16 }],
      counted_dates: ['2027-01-25', '2027-01-27'],
      start_time_date: null,
    });
  });

  test('a half day on a holiday is refused', () => {
    const leave = buildHalfDay('first', REPUBLIC_DAY.date);
    assert.equal(
      getViolationCode(leave, { holidays: [REPUBLIC_DAY] }),
      'leave_no_work_days',
    );
  });

  test('a holiday that the employee is rostered to work is charged', () => {
    const shift = buildShift(REPUBLIC_DAY.date, '09:00', '17:00');
    const { count } = assessScenario(buildFullDays(REPUBLIC_DAY.date), {
      holidays: [REPUBLIC_DAY],
      shifts: [{ ...shift, works_on_holiday: true }],
    });
    assert.equal(count.hours, 8);
  });

  test('a 12-hour shift is charged 8 hours', () => {
    const shifts = [buildShift(MONDAY, '08:00', '20:00')];
    const { count } = assessScenario(buildFullDays(MONDAY), { shifts });
    assert.equal(count.hours, 8);
  });
});

describe('hourly leave', () => {
  test('needs a type that allows it', () => {
    assert.equal(
      getViolationCode(buildHours('10:00', 1), { allowsHourly: false }),
      'leave_hourly_not_allowed',
    );
  });

  test('may end exactly when the shift ends', () => {
    assert.equal(getViolationCode(buildHours('15:00', 2)), undefined);
  });

  for (const startTime of ['08:59', '15:01', '20:00']) {
    test(`2 hours from ${startTime} lie outside the shift`, () => {
      assert.equal(
        getViolationCode(buildHours(startTime, 2)),
        'leave_outside_shift',
      );
    });
  }

  test('may start after midnight in a night shift', () => {
    const shifts = [buildShift(MONDAY, '22:00', '06:00')];
    assert.equal(
      getViolationCode(buildHours('04:00', 2), { shifts }),
      undefined,
    );
  });

  test('after midnight starts on the next date', () => {
    const shifts = [buildShift(MONDAY, '22:00', '06:00')];
    const { count } = assessScenario(buildHours('04:00', 2), { shifts });
    assert.equal(count.start_time_date, '2027-03-09');
  });
});

describe('a date worked in full', () => {
  const workedDates = [MONDAY];

  test('refuses a full day', () => {
    assert.equal(
      getViolationCode(buildFullDays(MONDAY), { workedDates }),
      'leave_day_worked',
    );
  });

  test('takes hourly leave for the part that was missed', () => {
    assert.equal(
      getViolationCode(buildHours('16:00', 1), { workedDates }),
      undefined,
    );
  });
});

describe('other requests', () => {
  const otherLeave = [buildHalfDay('first')];

  test('hours that start when the first half ends do not overlap it', () => {
    assert.equal(
      getViolationCode(buildHours('13:00', 1), { otherLeave }),
      undefined,
    );
  });

  test('hours that start inside the first half overlap it', () => {
    assert.equal(
      getViolationCode(buildHours('12:59', 1), { otherLeave }),
      'leave_overlap',
    );
  });

  test('full days overlap a half day among them', () => {
    const leave = buildFullDays('2027-03-05', '2027-03-09');
    assert.equal(getViolationCode(leave, { otherLeave }), 'leave_overlap');
  });

  test('a date is never charged over 8 hours', () => {
    const code = getViolationCode(buildHours('19:00', 1), {
      shifts: [buildShift(MONDAY, '08:00', '20:00')],
      otherLeave: [buildHalfDay('first'), buildHours('14:00', 4)],
    });
    assert.equal(code, 'leave_daily_limit');
  });
});

describe('the balance', () => {
  test('may be used to the last hour', () => {
    const allowances = [buildAllowance(2027, 8)];
    assert.equal(
      getViolationCode(buildFullDays(MONDAY), { allowances }),
      undefined,
    );
  });

  test("of one year does not cover the next year's dates", () => {
    assert.equal(
      getViolationCode(buildFullDays('2027-12-30', '2028-01-04')),
      'leave_balance_exceeded',
    );
  });

  test('of an overdrawn year does not matter when no date is charged to it', () => {
    const allowances = [buildAllowance(2027, 8), buildAllowance(2028, 0, 8)];
    assert.equal(
      getViolationCode(buildFullDays('2027-12-31', '2028-01-02'), {
        allowances,
      }),
      undefined,
    );
  });
});

describe('the request schema', () => {
  const cases: [description: string, leave: LeavePeriod, field: string][] = [
    [
      'an end before the start',
      buildFullDays(MONDAY, '2027-03-07'),
      'end_date',
    ],
    ['367 days', buildFullDays('2027-01-01', '2028-01-02'), 'end_date'],
    [
      'a half day over two dates',
      { ...buildHalfDay('first'), end_date: '2027-03-09' },
      'end_date',
    ],
    [
      'a half day without its half',
      { ...buildHalfDay('first'), half: null },
      'half',
    ],
    [
      'hours without a start time',
      { ...buildHours('10:00', 1), start_time: null },
      'start_time',
    ],
    ['0 hours', buildHours('10:00', 0), 'hours'],
    ['1.5 hours', buildHours('10:00', 1.5), 'hours'],
    ['5 hours', buildHours('10:00', 5), 'hours'],
  ];

  for (const [description, leave, field] of cases) {
    test(`refuses ${description}`, () => {
      const { error } = newLeaveRequestSchema.safeParse({
        ...leave,
        leave_type_id: randomUUID(),
        reason: 'Appointment',
      });
      assert.deepEqual(
        error?.issues.map(issue => issue.path),
        [[field]],
      );
    });
  }
});
