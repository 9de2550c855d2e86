import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import {
  computeAttendance,
  mergeLocalPunches,
} from '../src/attendance/compute';
import {
  getCurrentWorkDate,
  getLateOutPrompt,
} from '../src/attendance/current-shift';
import {
  buildHoliday,
  buildInputs,
  buildLeave,
  buildPair,
  buildProposal,
  buildPunch,
  buildShift,
  computeDay,
  parseTime,
  type Scenario,
} from './support/attendance';

const MONDAY = '2027-02-08';
const TUESDAY = '2027-02-09';
const DOUBLE_DUTY = {
  shifts: [
    buildShift(MONDAY, '22:00', '06:00'),
    buildShift(TUESDAY, '06:00', '14:00'),
  ],
  punches: [buildPunch('in', '02-08 22:00')],
};

describe('status without punches', () => {
  it('is absent only once the shift has ended', () => {
    assert.equal(computeDay(MONDAY, {}, '02-08 16:59').status, 'none');
    assert.equal(computeDay(MONDAY, {}, '02-08 17:00').status, 'absent');
  });

  it('is not absent before joined_on', () => {
    assert.equal(computeDay(MONDAY, { joined_on: TUESDAY }).status, 'none');
  });

  it('is not absent after left_on', () => {
    assert.equal(computeDay(MONDAY, { left_on: MONDAY }).status, 'absent');
    assert.equal(computeDay(TUESDAY, { left_on: MONDAY }).status, 'none');
  });

  it('is holiday on a company holiday', () => {
    const holidays = [buildHoliday(MONDAY)];
    assert.equal(computeDay(MONDAY, { holidays }).status, 'holiday');
  });
});

describe('incomplete days', () => {
  it('counts 0 minutes for an interval that is open for 20 hours', () => {
    const punches = [buildPunch('in', '02-08 09:00')];
    const day = computeDay(MONDAY, { punches }, '02-09 08:55');
    assert.deepEqual(
      [day.status, day.worked_minutes, day.open_minutes],
      ['missing_punch', 0, 0],
    );
  });

  it('counts 0 minutes for an interval with a pending end', () => {
    const proposal = buildProposal('in', '02-08 09:00');
    const day = computeDay(MONDAY, {
      pending_regularizations: [proposal],
      punches: [buildPunch('out', '02-08 17:00')],
    });
    assert.deepEqual(
      [day.status, day.worked_minutes, day.pending_regularizations],
      ['missing_punch', 0, [proposal]],
    );
  });
});

describe('totals', () => {
  const week = { from: MONDAY, to: '2027-02-14' };
  const nowMs = parseTime('02-15 08:00');

  it('sums a week', () => {
    const inputs = buildInputs({
      ...week,
      punches: [
        ...buildPair('02-08 09:25', '02-08 17:00'),
        ...buildPair('02-09 09:15', '02-09 16:30'),
        buildPunch('in', '02-10 09:00'),
      ],
      approved_leave: [buildLeave('2027-02-11')],
    });
    assert.deepEqual(computeAttendance(inputs, nowMs).totals, {
      worked_minutes: 890,
      late_minutes: 20,
      early_minutes: 30,
      late_days: 2,
      early_days: 1,
      present_days: 2,
      missing_punch_days: 1,
      absent_days: 1,
      leave_days: 1,
      week_off_days: 2,
      holiday_days: 0,
    });
  });

  it('counts no week-off after left_on', () => {
    const inputs = buildInputs({ ...week, left_on: TUESDAY });
    assert.equal(computeAttendance(inputs, nowMs).totals.week_off_days, 0);
  });
});

describe("the phone's own punches", () => {
  it('adds those that the server does not have yet, once', () => {
    const storedIn = buildPunch('in', '02-08 09:00');
    const localOut = buildPunch('out', '02-08 17:00', { synced_at: null });
    const merged = mergeLocalPunches(buildInputs({ punches: [storedIn] }), [
      { ...storedIn, synced_at: null },
      localOut,
    ]);
    assert.deepEqual(merged.punches, [storedIn, localOut]);
  });
});

describe('the current shift', () => {
  const punchedIn = buildInputs({ punches: [buildPunch('in', '02-08 09:00')] });

  it('stays on the date of the open interval after midnight', () => {
    assert.equal(
      getCurrentWorkDate(punchedIn, parseTime('02-09 01:00')),
      MONDAY,
    );
  });

  it('is the day just finished after a punch out past midnight', () => {
    const inputs = buildInputs({
      punches: buildPair('02-08 09:00', '02-09 00:30'),
    });
    assert.equal(getCurrentWorkDate(inputs, parseTime('02-09 00:31')), MONDAY);
  });

  it('moves to the second of two adjoining shifts', () => {
    assert.equal(
      getCurrentWorkDate(buildInputs(DOUBLE_DUTY), parseTime('02-09 07:00')),
      TUESDAY,
    );
  });

  it('does not mark the second shift absent while its duty is still open', () => {
    assert.equal(
      computeDay(TUESDAY, DOUBLE_DUTY, '02-09 14:30').status,
      'working',
    );
  });
});

describe('the question "Forgot to punch out?"', () => {
  function getPrompt(inTime: string, now: string, scenario: Scenario = {}) {
    const inputs = buildInputs({
      ...scenario,
      punches: [buildPunch('in', inTime)],
    });
    return getLateOutPrompt(inputs, parseTime(now));
  }

  it("is asked from 2 hours after the shift's end", () => {
    assert.equal(getPrompt('02-08 09:00', '02-08 18:59'), null);
    assert.deepEqual(getPrompt('02-08 09:00', '02-08 19:00'), {
      date: MONDAY,
      inAtMs: parseTime('02-08 09:00'),
      dutyEndMs: parseTime('02-08 17:00'),
      canStartShift: false,
      isLikelyForgotten: true,
    });
  });

  it("is not asked after an evening's work that began past the shift's end", () => {
    assert.equal(getPrompt('02-08 18:00', '02-08 20:00'), null);
  });

  it('offers to start the next shift after an "in" at 17:05', () => {
    assert.equal(getPrompt('02-08 17:05', '02-09 08:55')?.canStartShift, true);
  });

  it('is asked after 12 hours on a day without a shift', () => {
    assert.equal(getPrompt('02-13 08:00', '02-13 19:59'), null);
    assert.equal(getPrompt('02-13 08:00', '02-13 20:00')?.date, '2027-02-13');
  });

  it('waits for the end of two adjoining shifts', () => {
    assert.equal(getPrompt('02-08 22:00', '02-09 14:00', DOUBLE_DUTY), null);
    assert.equal(
      getPrompt('02-08 22:00', '02-09 16:00', DOUBLE_DUTY)?.dutyEndMs,
      parseTime('02-09 14:00'),
    );
  });
});
