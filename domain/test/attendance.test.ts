import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { toLocalTime } from '../src/time/zone';
import {
  POLICY,
  TIME_ZONE,
  buildLeave,
  buildPair,
  buildProposal,
  buildPunch,
  buildPunchAt,
  buildShift,
  computeDay,
  parseTime,
  toInstant,
} from './support/attendance';

const MONDAY = '2027-02-08';
const TUESDAY = '2027-02-09';
const SATURDAY = '2027-02-13';

describe('late minutes', () => {
  it('truncates a punch to the minute: 09:10:59 is not late', () => {
    const punches = [buildPunch('in', '02-08 09:10:59')];
    assert.equal(computeDay(MONDAY, { punches }).late_minutes, 0);
  });

  it('counts 09:11:00 as 1 minute late', () => {
    const punches = [buildPunch('in', '02-08 09:11:00')];
    assert.equal(computeDay(MONDAY, { punches }).late_minutes, 1);
  });

  it('gives the parts of the sum', () => {
    const punches = [buildPunch('in', '02-08 09:25')];
    assert.deepEqual(computeDay(MONDAY, { punches }).late_breakdown, {
      expected_at: toInstant('02-08 09:00'),
      first_in_at: toInstant('02-08 09:25'),
      grace_minutes: 10,
      minutes: 15,
    });
  });

  it("reads a punch from a phone on Dubai time in the company's zone", () => {
    const takenAtMs = Date.parse('2027-02-08T07:55:00+04:00');
    const punches = [buildPunchAt('in', takenAtMs)];
    assert.equal(toLocalTime(takenAtMs, TIME_ZONE), '09:25');
    assert.equal(computeDay(MONDAY, { punches }).late_minutes, 15);
  });

  it('counts a regularized "in" like any other', () => {
    const punches = [
      buildPunch('in', '02-08 09:40', { source: 'regularized' }),
    ];
    assert.equal(computeDay(MONDAY, { punches }).late_minutes, 30);
  });

  it('keeps the grace of the day after the policy changes', () => {
    const day = computeDay('2027-02-10', {
      punches: [buildPunch('in', '02-10 09:25')],
      policies: [
        POLICY,
        { ...POLICY, effective_on: '2027-03-01', late_grace_min: 30 },
      ],
    });
    assert.equal(day.late_minutes, 15);
  });

  it('does not measure from a later "in" while the first is pending', () => {
    const day = computeDay(MONDAY, {
      pending_regularizations: [buildProposal('in', '02-08 09:40')],
      punches: [
        buildPunch('out', '02-08 13:00'),
        buildPunch('in', '02-08 13:45'),
      ],
    });
    assert.equal(day.late_minutes, 0);
  });
});

describe('worked and early minutes', () => {
  const morning = buildPair('02-08 09:00', '02-08 13:00');

  it('sums the pairs and measures from the last "out"', () => {
    const punches = [...morning, ...buildPair('02-08 13:45', '02-08 16:30')];
    const day = computeDay(MONDAY, { punches });
    assert.deepEqual([day.worked_minutes, day.early_minutes], [405, 30]);
  });

  it('is not early while the last "in" has no "out"', () => {
    const punches = [...morning, buildPunch('in', '02-08 13:45')];
    assert.equal(
      computeDay(MONDAY, { punches }, '02-08 14:00').early_minutes,
      0,
    );
  });

  it('reports the open interval apart from worked minutes', () => {
    const punches = [...morning, buildPunch('in', '02-08 13:45')];
    const day = computeDay(MONDAY, { punches }, '02-08 14:00');
    assert.deepEqual(
      [day.status, day.worked_minutes, day.open_minutes],
      ['working', 240, 15],
    );
  });

  it('marks early minutes as time left until the shift ends', () => {
    const day = computeDay(MONDAY, { punches: morning }, '02-08 13:10');
    assert.equal(day.early_minutes, 240);
    assert.equal(day.early_breakdown?.has_shift_ended, false);
  });

  it('counts hours on a day off, never late or early', () => {
    const punches = buildPair('02-13 11:00', '02-13 14:00');
    const day = computeDay(SATURDAY, { punches });
    assert.deepEqual(
      [day.status, day.worked_minutes, day.late_minutes, day.early_minutes],
      ['present', 180, 0, 0],
    );
  });
});

describe('night shifts and time zones', () => {
  const nightScenario = {
    shifts: [
      buildShift(MONDAY, '22:00', '06:00'),
      buildShift(TUESDAY, '14:00', '22:00'),
    ],
    punches: buildPair('02-08 22:20', '02-09 06:10'),
  };

  it('gives a night shift to the date on which it starts', () => {
    const day = computeDay(MONDAY, nightScenario);
    assert.deepEqual(
      [day.worked_minutes, day.late_minutes, day.early_minutes],
      [470, 10, 0],
    );
  });

  it('leaves the morning "out" off the next date', () => {
    assert.deepEqual(computeDay(TUESDAY, nightScenario).punches, []);
  });

  it('gives an "in" at 05:00 to its local date, not its UTC date', () => {
    const punches = [buildPunch('in', '02-10 05:00')];
    assert.deepEqual(computeDay('2027-02-10', { punches }).punches, punches);
  });

  const daylightSavingCases = [
    { start: '03-27', end: '03-28', expectedMinutes: 420 },
    { start: '10-30', end: '10-31', expectedMinutes: 540 },
  ];
  for (const { start, end, expectedMinutes } of daylightSavingCases) {
    it(`counts ${expectedMinutes} minutes for the Berlin night of ${start}`, () => {
      const timezone = 'Europe/Berlin';
      const day = computeDay(`2027-${start}`, {
        timezone,
        shifts: [buildShift(`2027-${start}`, '22:00', '06:00')],
        punches: [
          buildPunchAt('in', parseTime(`${start} 22:00`, timezone)),
          buildPunchAt('out', parseTime(`${end} 06:00`, timezone)),
        ],
      });
      assert.deepEqual(
        [day.worked_minutes, day.early_minutes],
        [expectedMinutes, 0],
      );
    });
  }
});

describe('approved leave', () => {
  const firstHalf = buildLeave(MONDAY, { unit: 'half', half: 'first' });
  const secondHalf = buildLeave(MONDAY, { unit: 'half', half: 'second' });

  function buildHourOfLeave(startTime: string) {
    return buildLeave(MONDAY, {
      unit: 'hourly',
      start_time: startTime,
      hours: 1,
    });
  }

  it('moves the start for the first half', () => {
    const punches = [buildPunch('in', '02-08 13:05')];
    const day = computeDay(MONDAY, { punches, approved_leave: [firstHalf] });
    assert.equal(day.late_minutes, 0);
  });

  it('moves the end for the second half', () => {
    const punches = buildPair('02-08 09:00', '02-08 12:50');
    const day = computeDay(MONDAY, { punches, approved_leave: [secondHalf] });
    assert.equal(day.early_minutes, 10);
  });

  it('moves the start across adjacent requests', () => {
    const day = computeDay(MONDAY, {
      punches: [buildPunch('in', '02-08 14:15')],
      approved_leave: [buildHourOfLeave('13:00'), firstHalf],
    });
    assert.equal(day.late_minutes, 5);
  });

  it('moves neither end for leave in the middle of the shift', () => {
    const day = computeDay(MONDAY, {
      punches: buildPair('02-08 09:25', '02-08 16:30'),
      approved_leave: [buildHourOfLeave('11:00')],
    });
    assert.deepEqual(
      [day.late_minutes, day.early_minutes, day.expected_minutes],
      [15, 30, 420],
    );
  });

  it('makes a day on_leave when two halves cover it', () => {
    const day = computeDay(MONDAY, { approved_leave: [firstHalf, secondHalf] });
    assert.equal(day.status, 'on_leave');
  });

  it('leaves a day absent when the other half is not worked', () => {
    assert.equal(
      computeDay(MONDAY, { approved_leave: [firstHalf] }).status,
      'absent',
    );
  });

  it('skips a week-off inside the request', () => {
    const leave = buildLeave(MONDAY, { end_date: '2027-02-15' });
    assert.equal(
      computeDay(SATURDAY, { approved_leave: [leave] }).status,
      'week_off',
    );
  });
});
