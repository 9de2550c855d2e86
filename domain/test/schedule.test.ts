import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { buildDayPlans, type ScheduleSources } from '../src/schedule/day-plans';
import { getLeaveInterval } from '../src/schedule/leave-interval';
import { getPolicyOn } from '../src/schedule/policy';
import { getShiftInterval } from '../src/schedule/shift-interval';
import { isUsualWeekOff } from '../src/schedule/week-offs';
import { buildWorkCalendar, getWorkDate } from '../src/schedule/work-date';
import {
  buildHoliday,
  POLICY,
  SOURCES,
  TIME_ZONE,
  buildLeave,
  buildShift,
  parseTime,
} from './support/attendance';

const MONDAY = '2027-02-08';
const TUESDAY = '2027-02-09';
const DAY_SHIFT = buildShift(MONDAY, '09:00', '17:00');
const NIGHT_SHIFT = buildShift(MONDAY, '22:00', '06:00');

function getPlan(date: string, sources: Partial<ScheduleSources> = {}) {
  const [plan] = buildDayPlans(
    { ...SOURCES, ...sources },
    { from: date, to: date },
  );
  assert.ok(plan);
  return [plan.kind, plan.start_time, plan.end_time];
}

function parseInterval(start: string, end: string) {
  return { startMs: parseTime(start), endMs: parseTime(end) };
}

describe('week-offs by month', () => {
  function listDaysOff(month: string, days: string[]): string[] {
    return days.filter(day =>
      isUsualWeekOff(['sun', 'sat2', 'sat4'], `${month}-${day}`),
    );
  }

  it('takes the second and fourth Saturday', () => {
    assert.deepEqual(listDaysOff('2027-02', ['06', '13', '20', '27']), [
      '13',
      '27',
    ]);
  });

  it('counts the 7th as a first Saturday, and the 29th as a fifth', () => {
    assert.deepEqual(listDaysOff('2027-08', ['07', '14']), ['14']);
    assert.deepEqual(listDaysOff('2027-05', ['22', '29']), ['22']);
  });
});

describe('policy versions', () => {
  const march = { ...POLICY, effective_on: '2027-03-01', late_grace_min: 30 };

  it('applies a change from its own date', () => {
    assert.equal(getPolicyOn([POLICY, march], '2027-02-28'), POLICY);
    assert.equal(getPolicyOn([POLICY, march], '2027-03-01'), march);
  });

  it('applies the earliest version to all dates before it', () => {
    assert.equal(getPolicyOn([POLICY, march], '1999-01-01'), POLICY);
  });
});

describe('day plans', () => {
  const holidays = [buildHoliday(MONDAY)];

  it('follows the usual week without a shift row', () => {
    assert.deepEqual(getPlan(MONDAY), ['work', '09:00', '17:00']);
    assert.deepEqual(getPlan('2027-02-13'), ['week_off', null, null]);
  });

  it('prefers a shift row to the usual week', () => {
    const shifts = [buildShift('2027-02-13', '10:00', '14:00')];
    assert.deepEqual(getPlan('2027-02-13', { shifts }), [
      'work',
      '10:00',
      '14:00',
    ]);
  });

  it('gives a work shift without times the usual ones', () => {
    const shifts = [buildShift('2027-02-13', null, null)];
    assert.deepEqual(getPlan('2027-02-13', { shifts }), [
      'work',
      '09:00',
      '17:00',
    ]);
  });

  it('lets a holiday override a shift row', () => {
    const shifts = [NIGHT_SHIFT];
    assert.deepEqual(getPlan(MONDAY, { holidays, shifts }), [
      'holiday',
      null,
      null,
    ]);
  });

  it('keeps a shift row marked works_on_holiday', () => {
    const shifts = [{ ...NIGHT_SHIFT, works_on_holiday: true }];
    assert.deepEqual(getPlan(MONDAY, { holidays, shifts }), [
      'work',
      '22:00',
      '06:00',
    ]);
  });
});

describe('shift intervals', () => {
  it('ends a night shift on the next date', () => {
    assert.deepEqual(
      getShiftInterval(NIGHT_SHIFT, TIME_ZONE),
      parseInterval('02-08 22:00', '02-09 06:00'),
    );
  });

  it('reads equal start and end times as 24 hours', () => {
    assert.deepEqual(
      getShiftInterval(buildShift(MONDAY, '08:00', '08:00'), TIME_ZONE),
      parseInterval('02-08 08:00', '02-09 08:00'),
    );
  });
});

describe('the work date of an "in"', () => {
  const cases = [
    {
      name: 'is the running night shift after midnight',
      shifts: [NIGHT_SHIFT],
      time: '02-09 01:00',
      expected: MONDAY,
    },
    {
      name: "is the next date's shift from 4 hours before its start",
      shifts: [buildShift(TUESDAY, '01:00', '09:00')],
      time: '02-08 21:00',
      expected: TUESDAY,
    },
    {
      name: 'is the calendar date before that window',
      shifts: [buildShift(TUESDAY, '01:00', '09:00')],
      time: '02-08 20:59',
      expected: MONDAY,
    },
    {
      name: 'is the nearest start where two windows overlap',
      shifts: [NIGHT_SHIFT, buildShift(TUESDAY, '07:00', '15:00')],
      time: '02-09 05:30',
      expected: TUESDAY,
    },
    {
      name: 'is a shift that ended up to 4 hours before',
      shifts: [NIGHT_SHIFT],
      time: '02-09 10:00:59',
      expected: MONDAY,
    },
    {
      name: 'is the calendar date after those 4 hours',
      shifts: [NIGHT_SHIFT],
      time: '02-09 10:01',
      expected: TUESDAY,
    },
    {
      name: 'prefers an open window to a shift that has ended',
      shifts: [NIGHT_SHIFT, buildShift(TUESDAY, '11:00', '19:00')],
      time: '02-09 07:00',
      expected: TUESDAY,
    },
  ];

  for (const { name, shifts, time, expected } of cases) {
    it(name, () => {
      const plans = shifts.map(shift => ({ ...shift, timezone: TIME_ZONE }));
      const calendar = buildWorkCalendar({ plans, timezone: TIME_ZONE });
      assert.equal(getWorkDate(calendar, parseTime(time)), expected);
    });
  }
});

describe('leave intervals', () => {
  it("splits a half day at the shift's midpoint", () => {
    const leave = buildLeave(MONDAY, { unit: 'half', half: 'second' });
    assert.deepEqual(
      getLeaveInterval(leave, NIGHT_SHIFT, TIME_ZONE),
      parseInterval('02-09 02:00', '02-09 06:00'),
    );
  });

  it('places hourly leave after midnight on the next date', () => {
    const leave = buildLeave(MONDAY, {
      unit: 'hourly',
      start_time: '04:00',
      hours: 2,
    });
    assert.deepEqual(
      getLeaveInterval(leave, NIGHT_SHIFT, TIME_ZONE),
      parseInterval('02-09 04:00', '02-09 06:00'),
    );
  });

  it('does not clip hourly leave that starts before the shift', () => {
    const leave = buildLeave(MONDAY, {
      unit: 'hourly',
      start_time: '08:00',
      hours: 2,
    });
    assert.deepEqual(
      getLeaveInterval(leave, DAY_SHIFT, TIME_ZONE),
      parseInterval('02-08 08:00', '02-08 10:00'),
    );
  });

  it('covers nothing on a date outside the request', () => {
    assert.equal(
      getLeaveInterval(buildLeave(TUESDAY), DAY_SHIFT, TIME_ZONE),
      null,
    );
  });
});
