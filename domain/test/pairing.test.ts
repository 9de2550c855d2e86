import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { getPunchState, listDutyIntervals } from '../src/punches/punch-state';
import {
  buildInputs,
  buildPair,
  buildProposal,
  buildPunch,
  buildReplacement,
  buildShift,
  computeDay,
  parseTime,
  toInstant,
  type Scenario,
} from './support/attendance';

const MONDAY = '2027-02-08';
const TUESDAY = '2027-02-09';

describe('pairing', () => {
  const morningIn = buildPunch('in', '02-08 09:00');

  function buildRegularizedOut(time: string, date: string | null) {
    return buildPunch('out', time, {
      source: 'regularized',
      regularized_date: date,
    });
  }

  it('counts the earlier of two "in"s, whichever arrived first', () => {
    const laterIn = buildPunch('in', '02-08 09:05');
    const out = buildPunch('out', '02-08 17:00');
    const offlineIn = { ...morningIn, synced_at: toInstant('02-08 18:00') };
    const day = computeDay(MONDAY, { punches: [laterIn, out, offlineIn] });
    assert.deepEqual(day.punches, [offlineIn, out]);
    assert.deepEqual(day.extra_punches, [laterIn]);
  });

  it('counts a real "out" that precedes an approved one', () => {
    const punches = [
      morningIn,
      buildRegularizedOut('02-08 17:00', MONDAY),
      buildPunch('out', '02-08 16:00'),
    ];
    assert.equal(computeDay(MONDAY, { punches }).worked_minutes, 420);
  });

  it('pairs an "out" and the next "in" at the same instant', () => {
    const punches = [
      ...buildPair('02-08 13:00', '02-08 17:00'),
      ...buildPair('02-08 09:00', '02-08 13:00'),
    ];
    assert.equal(computeDay(MONDAY, { punches }).worked_minutes, 480);
  });

  it('does not let a real "out" close an interval of over 20 hours', () => {
    const punches = [morningIn, buildPunch('out', '02-09 05:01')];
    assert.equal(computeDay(MONDAY, { punches }).status, 'missing_punch');
  });

  it('lets a regularized "out" close an interval of over 20 hours', () => {
    const punches = [
      morningIn,
      buildPunch('out', '02-09 10:55'),
      buildRegularizedOut('02-09 11:00', MONDAY),
    ];
    assert.equal(computeDay(MONDAY, { punches }).worked_minutes, 26 * 60);
  });

  it('does not pair Monday\'s "in" with an "out" regularized for Tuesday evening', () => {
    const punches = [
      morningIn,
      buildRegularizedOut('02-09 17:00', '2027-02-09'),
    ];
    assert.equal(computeDay(MONDAY, { punches }).worked_minutes, 0);
  });

  it('closes no interval of over 48 hours', () => {
    const punches = [morningIn, buildRegularizedOut('02-10 09:01', null)];
    assert.equal(computeDay(MONDAY, { punches }).worked_minutes, 0);
  });
});

describe('a forgotten "out"', () => {
  const punches = [
    buildPunch('in', '02-08 14:00'),
    ...buildPair('02-09 08:55', '02-09 17:00'),
  ];

  it("leaves the next day's figures alone", () => {
    assert.equal(computeDay(TUESDAY, { punches }).worked_minutes, 485);
  });

  it('is flagged as soon as the next shift starts', () => {
    const day = computeDay(
      MONDAY,
      { punches: punches.slice(0, 2) },
      '02-09 08:55',
    );
    assert.equal(day.status, 'missing_punch');
  });

  it('on a week-off does not swallow the next shift', () => {
    const sunday = [
      buildPunch('in', '02-07 20:00'),
      ...buildPair('02-08 09:00', '02-08 17:00'),
    ];
    assert.equal(computeDay(MONDAY, { punches: sunday }).worked_minutes, 480);
  });

  it('requested for Monday never ends an interval of Tuesday', () => {
    const pending_regularizations = [
      buildProposal('out', '02-09 10:00', MONDAY),
    ];
    assert.equal(
      computeDay(TUESDAY, { punches, pending_regularizations }).worked_minutes,
      485,
    );
  });

  it('does not let a second "in" count within one work date', () => {
    const sameDate = [
      buildPunch('in', '02-08 09:00'),
      buildPunch('in', '02-08 18:00'),
    ];
    assert.deepEqual(computeDay(MONDAY, { punches: sameDate }).extra_punches, [
      sameDate[1],
    ]);
  });
});

describe('a long duty', () => {
  const longShift = [buildShift(MONDAY, '08:00', '08:00')];
  const adjoiningShifts = [
    buildShift(MONDAY, '22:00', '06:00'),
    buildShift(TUESDAY, '06:00', '14:00'),
  ];

  function listFigures(scenario: Scenario, dates = [MONDAY, TUESDAY]) {
    return dates
      .map(date => computeDay(date, scenario))
      .map(day => [day.worked_minutes, day.late_minutes, day.early_minutes]);
  }

  it('counts a rostered 24 hours in full', () => {
    const punches = buildPair('02-08 08:00', '02-09 08:00');
    assert.equal(
      computeDay(MONDAY, { shifts: longShift, punches }).worked_minutes,
      1440,
    );
  });

  it('is flagged 4 hours after its end', () => {
    const scenario = {
      shifts: longShift,
      punches: [buildPunch('in', '02-08 08:00')],
    };
    assert.equal(computeDay(MONDAY, scenario, '02-09 11:59').status, 'working');
    assert.equal(
      computeDay(MONDAY, scenario, '02-09 12:00').status,
      'missing_punch',
    );
  });

  it('is split where two shifts adjoin', () => {
    const punches = buildPair('02-08 22:00', '02-09 14:00');
    assert.deepEqual(listFigures({ shifts: adjoiningShifts, punches }), [
      [480, 0, 0],
      [480, 0, 0],
    ]);
  });

  it('is split over three adjoining 24-hour shifts', () => {
    const dates = [MONDAY, TUESDAY, '2027-02-10'];
    const scenario = {
      shifts: dates.map(date => buildShift(date, '08:00', '08:00')),
      punches: buildPair('02-08 08:00', '02-11 08:00'),
    };
    assert.deepEqual(
      listFigures(scenario, dates),
      dates.map(() => [1440, 0, 0]),
    );
  });

  it('keeps a break in the first of two adjoining shifts on its date', () => {
    const punches = [
      ...buildPair('02-08 22:00', '02-09 02:00'),
      ...buildPair('02-09 02:30', '02-09 14:00'),
    ];
    assert.deepEqual(listFigures({ shifts: adjoiningShifts, punches }), [
      [450, 0, 0],
      [480, 0, 0],
    ]);
  });

  it('counts nothing on either date while its "out" is pending', () => {
    const scenario = {
      shifts: adjoiningShifts,
      punches: [buildPunch('in', '02-08 22:00')],
      pending_regularizations: [buildProposal('out', '02-09 14:00', MONDAY)],
    };
    assert.deepEqual(listFigures(scenario), [
      [0, 0, 0],
      [0, 0, 0],
    ]);
  });
});

describe('a break after midnight on a week-off', () => {
  const shifts: Scenario['shifts'] = [
    { ...buildShift('2027-02-10', null, null), kind: 'week_off' },
    buildShift('2027-02-11', '22:00', '06:00'),
  ];
  const firstHalf = buildPair('02-10 22:00', '02-11 02:00');
  const punches = [
    ...firstHalf,
    ...buildPair('02-11 02:30', '02-11 06:00'),
    ...buildPair('02-11 23:00', '02-12 06:00'),
  ];

  it('continues the work date', () => {
    assert.equal(
      computeDay('2027-02-10', { shifts, punches }).worked_minutes,
      450,
    );
  });

  it("leaves the next date's hours and lateness alone", () => {
    const day = computeDay('2027-02-11', { shifts, punches });
    assert.deepEqual([day.worked_minutes, day.late_minutes], [420, 50]);
  });

  it('ends the work date when it lasts over 4 hours', () => {
    const longBreak = [
      ...firstHalf,
      ...buildPair('02-11 06:01', '02-11 08:00'),
    ];
    assert.equal(
      computeDay('2027-02-10', { shifts, punches: longBreak }).worked_minutes,
      240,
    );
  });

  it('ends the work date 20 hours after its first "in"', () => {
    const longDay = [
      ...buildPair('02-10 06:00', '02-11 01:00'),
      ...buildPair('02-11 02:01', '02-11 04:00'),
    ];
    assert.equal(
      computeDay('2027-02-10', { shifts, punches: longDay }).worked_minutes,
      19 * 60,
    );
  });
});

describe('a pending request', () => {
  const accident = buildPair('02-08 09:00', '02-08 09:02');

  it('leaves a fully paired day its figures', () => {
    const day = computeDay(MONDAY, {
      punches: buildPair('02-08 09:00', '02-08 17:00'),
      pending_regularizations: [
        buildProposal('out', '02-08 13:00'),
        buildProposal('in', '02-08 13:30'),
      ],
    });
    assert.equal(day.worked_minutes, 480);
  });

  it('gains no minutes by removing a punch', () => {
    const day = computeDay(MONDAY, {
      punches: [...accident, buildPunch('out', '02-08 17:00')],
      pending_regularizations: [buildReplacement(accident[1], null, MONDAY)],
    });
    assert.equal(day.worked_minutes, 0);
  });

  it('to remove an accidental "out" offers Out again', () => {
    const inputs = buildInputs({
      punches: accident,
      pending_regularizations: [buildReplacement(accident[1], null, MONDAY)],
    });
    assert.equal(
      getPunchState(inputs, parseTime('02-08 09:05')).nextType,
      'out',
    );
  });
});

describe('a rejected "I left at 19:00", sent at 20:30', () => {
  const morningIn = buildPunch('in', '02-08 09:00');
  const departure = {
    type: 'out',
    taken_at: toInstant('02-08 19:00'),
    reported_at: toInstant('02-08 20:30'),
  } as const;
  const scenario = { punches: [morningIn], discarded_punches: [departure] };

  it('does not flip the button back', () => {
    assert.equal(
      getPunchState(buildInputs(scenario), parseTime('02-08 20:41')).nextType,
      'in',
    );
  });

  it('leaves a missing punch', () => {
    assert.equal(
      computeDay(MONDAY, scenario, '02-08 20:41').status,
      'missing_punch',
    );
  });

  it('ends the duty at 19:00', () => {
    const [duty] = listDutyIntervals(buildInputs(scenario));
    assert.equal(duty.endMs, parseTime('02-08 19:00'));
  });

  it('lets a later "in" start a new interval', () => {
    const punches = [morningIn, ...buildPair('02-08 21:00', '02-08 23:00')];
    assert.equal(
      computeDay(MONDAY, { ...scenario, punches }).worked_minutes,
      120,
    );
  });

  it('still lets a real "out" from another phone count', () => {
    const punches = [morningIn, buildPunch('out', '02-08 19:30')];
    assert.equal(
      computeDay(MONDAY, { ...scenario, punches }).worked_minutes,
      630,
    );
  });

  it('leaves the employee punched in if it was half of a break', () => {
    const arrival = {
      ...departure,
      type: 'in',
      taken_at: toInstant('02-08 19:30'),
    } as const;
    const inputs = buildInputs({
      ...scenario,
      discarded_punches: [departure, arrival],
    });
    assert.equal(
      getPunchState(inputs, parseTime('02-08 20:41')).nextType,
      'out',
    );
  });
});

describe('an "in" that an admin added', () => {
  const adminIn = buildPunch('in', '02-08 09:00', { source: 'regularized' });
  const getState = (scenario: Scenario) =>
    getPunchState(buildInputs(scenario), parseTime('02-08 12:00'));

  it('offers Out without starting the duty', () => {
    const { nextType, onDutySinceMs } = getState({ punches: [adminIn] });
    assert.deepEqual([nextType, onDutySinceMs], ['out', null]);
  });

  it("keeps the duty that the employee's own replaced punch started", () => {
    const ownIn = {
      type: 'in',
      taken_at: toInstant('02-08 11:30'),
      reported_at: toInstant('02-08 11:45'),
    } as const;
    const state = getState({ punches: [adminIn], discarded_punches: [ownIn] });
    assert.equal(state.onDutySinceMs, parseTime('02-08 11:30'));
  });
});

describe('the punch state', () => {
  const punchedIn = buildInputs({ punches: [buildPunch('in', '02-08 09:00')] });

  it('offers "in" without any punch', () => {
    assert.equal(getPunchState(buildInputs({}), 0).nextType, 'in');
  });

  it('offers "out" until the interval is 20 hours old', () => {
    assert.deepEqual(getPunchState(punchedIn, parseTime('02-09 04:59')), {
      nextType: 'out',
      openSinceMs: parseTime('02-08 09:00'),
      onDutySinceMs: parseTime('02-08 09:00'),
      overdueInMs: null,
    });
  });

  it('flags the interval and offers "in" from then on', () => {
    assert.deepEqual(getPunchState(punchedIn, parseTime('02-09 05:00')), {
      nextType: 'in',
      openSinceMs: null,
      onDutySinceMs: null,
      overdueInMs: parseTime('02-08 09:00'),
    });
  });

  it('offers "out" after a pending "in"', () => {
    const inputs = buildInputs({
      pending_regularizations: [buildProposal('in', '02-08 09:00')],
    });
    assert.equal(
      getPunchState(inputs, parseTime('02-08 17:00')).nextType,
      'out',
    );
  });
});

describe('duty intervals', () => {
  it('leaves out breaks and ends an open interval at its 20-hour flag', () => {
    const punches = [
      ...buildPair('02-08 09:00', '02-08 13:00'),
      buildPunch('in', '02-08 14:00'),
    ];
    assert.deepEqual(listDutyIntervals(buildInputs({ punches })), [
      {
        date: MONDAY,
        startMs: parseTime('02-08 09:00'),
        endMs: parseTime('02-08 13:00'),
      },
      {
        date: MONDAY,
        startMs: parseTime('02-08 14:00'),
        endMs: parseTime('02-09 10:00'),
      },
    ]);
  });
});
