import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { previewApproval } from '../src/regularizations/approval-preview';
import {
  resolveProposedPunches,
  suggestMissingPunches,
} from '../src/regularizations/draft';
import {
  buildInputs,
  buildLeave,
  buildPair,
  buildProposal,
  buildPunch,
  buildShift,
  computeDay,
  parseTime,
  toInstant,
  type Scenario,
} from './support/attendance';

const DATE = '2027-02-08';
const NOW = '02-10 12:00';
const NIGHT_SHIFTS = [buildShift(DATE, '22:00', '06:00')];

function getSuggestion(scenario: Scenario, now = NOW) {
  const day = computeDay(DATE, scenario, now);
  return suggestMissingPunches(day, buildInputs(scenario), parseTime(now));
}

function resolveTimes(
  missing: 'in' | 'out' | 'both',
  times: { in?: string; out?: string },
  scenario: Scenario,
): string[] {
  const draft = { date: DATE, missing, times: { in: '', out: '', ...times } };
  return resolveProposedPunches(draft, buildInputs(scenario)).map(
    punch => punch.proposed_time,
  );
}

describe('suggestMissingPunches', () => {
  test('suggests both ends of the shift for an empty day', () => {
    assert.deepEqual(getSuggestion({}), {
      missing: 'both',
      times: { in: '09:00', out: '17:00' },
    });
  });

  test('suggests only the in while the shift is running', () => {
    assert.deepEqual(getSuggestion({}, '02-08 11:00'), {
      missing: 'in',
      times: { in: '09:00', out: '' },
    });
  });

  test('suggests the in for an unpaired out', () => {
    const punches = [buildPunch('out', '02-08 17:05')];
    assert.equal(getSuggestion({ punches }).missing, 'in');
  });

  test('suggests the out between two consecutive ins', () => {
    const punches = [
      buildPunch('in', '02-08 09:00'),
      ...buildPair('02-08 13:45', '02-08 17:00'),
    ];
    assert.equal(getSuggestion({ punches }).missing, 'out');
  });

  test('suggests an out at the start of second-half leave', () => {
    const { missing, times } = getSuggestion({
      punches: [buildPunch('in', '02-08 09:00')],
      approved_leave: [
        buildLeave(DATE, { unit: 'half', half: 'second', hours: 4 }),
      ],
    });
    assert.deepEqual([missing, times.out], ['out', '13:00']);
  });

  test('suggests no time for a stretch that began after the shift', () => {
    const punches = [buildPunch('in', '02-08 18:00')];
    assert.equal(getSuggestion({ punches }).times.out, '');
  });
});

describe('resolveProposedPunches', () => {
  test('puts the out of a night shift on the next date', () => {
    const times = { in: '22:00', out: '06:00' };
    assert.deepEqual(resolveTimes('both', times, { shifts: NIGHT_SHIFTS }), [
      toInstant('02-08 22:00'),
      toInstant('02-09 06:00'),
    ]);
  });

  test('puts a night shift’s in after midnight on the next date', () => {
    const times = { in: '00:30', out: '06:00' };
    assert.deepEqual(resolveTimes('both', times, { shifts: NIGHT_SHIFTS }), [
      toInstant('02-09 00:30'),
      toInstant('02-09 06:00'),
    ]);
  });

  test('puts an early in for a midnight shift on the previous date', () => {
    const shifts = [buildShift(DATE, '00:00', '08:00')];
    assert.deepEqual(resolveTimes('in', { in: '23:50' }, { shifts }), [
      toInstant('02-07 23:50'),
    ]);
  });

  test('keeps an unrecorded break inside its day', () => {
    const punches = buildPair('02-08 09:00', '02-08 17:00');
    const times = { out: '13:00', in: '13:45' };
    assert.deepEqual(resolveTimes('both', times, { punches }), [
      toInstant('02-08 13:45'),
      toInstant('02-08 13:00'),
    ]);
  });

  test('returns nothing while a time is empty', () => {
    assert.deepEqual(resolveTimes('both', { in: '09:00' }, {}), []);
  });
});

describe('previewApproval', () => {
  test('shows the late minutes of a proposed in', () => {
    const inputs = buildInputs({ punches: [buildPunch('out', '02-08 17:00')] });
    const proposals = [buildProposal('in', '02-08 09:40')];
    const day = previewApproval(DATE, proposals, inputs, parseTime(NOW));
    assert.deepEqual([day?.worked_minutes, day?.late_minutes], [440, 30]);
  });

  test('counts a proposal that the server has already stored', () => {
    const proposals = [buildProposal('out', '02-08 17:00')];
    const inputs = buildInputs({
      punches: [buildPunch('in', '02-08 09:00')],
      pending_regularizations: proposals,
    });
    const day = previewApproval(DATE, proposals, inputs, parseTime(NOW));
    assert.equal(day?.worked_minutes, 480);
  });
});
