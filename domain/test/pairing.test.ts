import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { getPunchState, listDutyIntervals } from '../src/punches/punch-state';
import {
  buildInputs,
  buildPair,
  buildProposal,
  buildPunch,
  computeDay,
  parseTime,
  toInstant,
} from './support/attendance';

const MONDAY = '2027-02-08';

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

  it('does not let a real "out" close a stretch of over 20 hours', () => {
    const punches = [morningIn, buildPunch('out', '02-09 05:01')];
    assert.equal(computeDay(MONDAY, { punches }).status, 'missing_punch');
  });

  it('lets a regularized "out" close a stretch of over 20 hours', () => {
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

  it('closes no stretch of over 48 hours', () => {
    const punches = [morningIn, buildRegularizedOut('02-10 09:01', null)];
    assert.equal(computeDay(MONDAY, { punches }).worked_minutes, 0);
  });
});

describe('the punch state', () => {
  const punchedIn = buildInputs({ punches: [buildPunch('in', '02-08 09:00')] });

  it('offers "in" without any punch', () => {
    assert.equal(getPunchState(buildInputs({}), 0).nextType, 'in');
  });

  it('offers "out" until the stretch is 20 hours old', () => {
    assert.deepEqual(getPunchState(punchedIn, parseTime('02-09 04:59')), {
      nextType: 'out',
      openSinceMs: parseTime('02-08 09:00'),
      overdueInMs: null,
    });
  });

  it('flags the stretch and offers "in" from then on', () => {
    assert.deepEqual(getPunchState(punchedIn, parseTime('02-09 05:00')), {
      nextType: 'in',
      openSinceMs: null,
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
  it('leaves out breaks and ends an open stretch at its 20-hour flag', () => {
    const punches = [
      ...buildPair('02-08 09:00', '02-08 13:00'),
      buildPunch('in', '02-08 14:00'),
    ];
    assert.deepEqual(listDutyIntervals(buildInputs({ punches })), [
      { startMs: parseTime('02-08 09:00'), endMs: parseTime('02-08 13:00') },
      { startMs: parseTime('02-08 14:00'), endMs: parseTime('02-09 10:00') },
    ]);
  });
});
