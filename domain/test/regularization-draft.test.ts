import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import type { PunchType } from '../src/punches/schemas';
import {
  isUnusuallyLong,
  previewApproval,
} from '../src/regularizations/approval-preview';
import {
  listDraftRows,
  toUnchangedEdit,
  updateEdits,
} from '../src/regularizations/draft';
import { suggestEdits } from '../src/regularizations/suggestions';
import { resolveTimeOfDay } from '../src/regularizations/time-of-day';
import {
  buildInputs,
  buildLeave,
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

const DATE = '2027-02-08';
const NOW = '02-10 12:00';
const NIGHT_SHIFTS = [buildShift(DATE, '22:00', '06:00')];

describe('suggestEdits', () => {
  function assertSuggests(
    scenario: Scenario,
    expected: [PunchType, string | null][],
    now = NOW,
  ) {
    const edits = suggestEdits(DATE, buildInputs(scenario), parseTime(now));
    assert.deepEqual(
      edits.map(edit => [edit.punch_type, edit.proposed_time]),
      expected.map(([type, time]) => [type, time && toInstant(time)]),
    );
  }

  test('suggests both ends of the shift for an empty day', () => {
    assertSuggests({}, [
      ['in', '02-08 09:00'],
      ['out', '02-08 17:00'],
    ]);
  });

  test('suggests only the in while the shift is running', () => {
    assertSuggests({}, [['in', '02-08 09:00']], '02-08 11:00');
  });

  test('suggests nothing to someone who is still on their shift', () => {
    assertSuggests(
      { punches: [buildPunch('in', '02-08 10:30')] },
      [],
      '02-08 11:00',
    );
  });

  test('suggests nothing for a complete day', () => {
    assertSuggests({ punches: buildPair('02-08 09:00', '02-08 09:02') }, []);
  });

  test('suggests the in for an unpaired out', () => {
    const punches = [buildPunch('out', '02-08 17:05')];
    assertSuggests({ punches }, [['in', '02-08 09:00']]);
  });

  test('suggests the out between two consecutive ins', () => {
    const punches = [
      buildPunch('in', '02-08 09:00'),
      ...buildPair('02-08 13:45', '02-08 17:00'),
    ];
    assertSuggests({ punches }, [['out', null]]);
  });

  test('suggests an out at the start of second-half leave', () => {
    const scenario = {
      punches: [buildPunch('in', '02-08 09:00')],
      approved_leave: [
        buildLeave(DATE, { unit: 'half', half: 'second', hours: 4 }),
      ],
    };
    assertSuggests(scenario, [['out', '02-08 13:00']]);
  });

  test('suggests an out at the end of two adjoining shifts', () => {
    const scenario = {
      punches: [buildPunch('in', '02-08 22:00')],
      shifts: [...NIGHT_SHIFTS, buildShift('2027-02-09', '06:00', '14:00')],
    };
    assertSuggests(scenario, [['out', '02-09 14:00']]);
  });

  test('turns a lone evening in into the out of a missed morning', () => {
    const punches = [buildPunch('in', '02-08 17:05')];
    assertSuggests({ punches }, [
      ['in', '02-08 09:00'],
      ['out', '02-08 17:05'],
    ]);
  });

  test('suggests no time for a second interval that began after the shift', () => {
    const punches = [
      ...buildPair('02-08 09:00', '02-08 17:00'),
      buildPunch('in', '02-08 18:00'),
    ];
    assertSuggests({ punches }, [['out', null]]);
  });
});

describe('resolveTimeOfDay', () => {
  const night = { shifts: NIGHT_SHIFTS };
  const fullDay = { punches: buildPair('02-08 09:00', '02-08 17:00') };
  const longDuty = {
    shifts: [buildShift(DATE, '08:00', '08:00')],
    punches: [buildPunch('in', '02-08 07:55')],
  };
  const weekOffNight: Scenario = {
    shifts: [{ ...buildShift(DATE, null, null), kind: 'week_off' }],
    punches: buildPair('02-08 22:00', '02-09 02:00'),
  };
  const cases: [string, Scenario, PunchType, string][] = [
    ['the in of a night shift', night, 'in', '02-08 22:00'],
    ['the out of a night shift', night, 'out', '02-09 06:00'],
    ['a night shift’s in after midnight', night, 'in', '02-09 00:30'],
    [
      'an early in for a midnight shift',
      { shifts: [buildShift(DATE, '00:00', '08:00')] },
      'in',
      '02-07 23:50',
    ],
    ['the start of a break', fullDay, 'out', '02-08 13:00'],
    ['the end of a break', fullDay, 'in', '02-08 13:45'],
    ['the out of a 24-hour shift', longDuty, 'out', '02-09 08:00'],
    ['a break in a 24-hour shift', longDuty, 'out', '02-08 13:00'],
    [
      'the end of a break after midnight on a week-off',
      weekOffNight,
      'in',
      '02-09 02:30',
    ],
  ];

  for (const [name, scenario, type, expected] of cases) {
    test(`puts ${name} at ${expected}`, () => {
      const inputs = buildInputs(scenario);
      const punch = { date: DATE, type, time: expected.slice(6) };
      assert.equal(
        resolveTimeOfDay(punch, inputs.punches.map(toUnchangedEdit), inputs),
        parseTime(expected),
      );
    });
  }
});

describe('a draft', () => {
  const day = computeDay(DATE, {
    punches: buildPair('02-08 09:00', '02-08 09:02:40'),
  });
  const [, outRow] = listDraftRows(day, []);
  const edits = updateEdits([], outRow, {
    proposed_time: toInstant('02-08 17:00'),
  });

  test('marks only the edited punch as changed', () => {
    assert.deepEqual(
      listDraftRows(day, edits).map(row => row.change),
      ['none', 'changed'],
    );
  });

  test('drops an edit that returns to the punch’s own minute', () => {
    assert.deepEqual(
      updateEdits(edits, outRow, { proposed_time: toInstant('02-08 09:02') }),
      [],
    );
  });
});

describe('previewApproval', () => {
  test('shows the late minutes of a proposed in', () => {
    const inputs = buildInputs({ punches: [buildPunch('out', '02-08 17:00')] });
    const proposals = [buildProposal('in', '02-08 09:40')];
    const day = previewApproval(DATE, proposals, inputs, parseTime(NOW));
    assert.deepEqual([day?.worked_minutes, day?.late_minutes], [440, 30]);
  });

  test('leaves out a replaced punch', () => {
    const punches = buildPair('02-08 09:00', '02-08 09:02');
    const proposals = [buildReplacement(punches[1], '02-08 17:00', DATE)];
    const day = previewApproval(
      DATE,
      proposals,
      buildInputs({ punches }),
      parseTime(NOW),
    );
    assert.equal(day?.worked_minutes, 480);
  });
});

test('a day is unusually long from 4 hours over its shift', () => {
  const isLongUntil = (outTime: string) =>
    isUnusuallyLong(
      computeDay(DATE, { punches: buildPair('02-08 09:00', outTime) }),
    );
  assert.deepEqual(
    [isLongUntil('02-08 21:00'), isLongUntil('02-08 21:01')],
    [false, true],
  );
});
