import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { checkRegularizationFit } from '../src/regularizations/fit';
import type { ProposedPunch } from '../src/regularizations/schemas';
import {
  buildInputs,
  buildPair,
  buildProposal,
  buildPunch,
  buildReplacement,
  buildShift,
  parseTime,
  type Scenario,
} from './support/attendance';

const ORDER = 'regularization_order';
const MONDAY = '2027-02-08';
const TUESDAY = '2027-02-09';
const NOW_MS = parseTime('02-10 12:00');
const NIGHT = { shifts: [buildShift(MONDAY, '22:00', '06:00')] };

function getViolationCode(proposals: ProposedPunch[], scenario: Scenario = {}) {
  return checkRegularizationFit(proposals, buildInputs(scenario), NOW_MS)?.code;
}

describe('the fit of a regularization', () => {
  const forgottenOut = { punches: [buildPunch('in', '02-08 09:00')] };
  const fullDay = { punches: buildPair('02-08 09:25', '02-08 17:00') };
  const eveningOut = buildProposal('out', '02-08 17:00');

  it('accepts the "out" of an open interval', () => {
    assert.equal(getViolationCode([eveningOut], forgottenOut), undefined);
  });

  it('accepts an "in" that makes an unpaired "out" count', () => {
    const punches = [buildPunch('out', '02-08 17:00')];
    const proposal = buildProposal('in', '02-08 09:00');
    assert.equal(getViolationCode([proposal], { punches }), undefined);
  });

  it('refuses a time in the future', () => {
    const proposal = buildProposal('in', '02-10 12:01');
    assert.equal(getViolationCode([proposal]), 'regularization_in_future');
  });

  it('refuses a time that is days from its date', () => {
    const proposal = buildProposal('in', '02-08 09:00', '2027-02-06');
    assert.equal(getViolationCode([proposal]), 'regularization_date_mismatch');
  });

  it('refuses an "out" without an "in"', () => {
    assert.equal(getViolationCode([eveningOut]), ORDER);
  });

  it('refuses an "in" that would displace a real one', () => {
    const proposal = buildProposal('in', '02-08 09:00');
    assert.equal(getViolationCode([proposal], fullDay), ORDER);
  });

  it('refuses a second "out" while the first is pending', () => {
    const scenario = { ...forgottenOut, pending_regularizations: [eveningOut] };
    const proposal = buildProposal('out', '02-08 17:00');
    assert.equal(getViolationCode([proposal], scenario), ORDER);
  });

  it('does not count a pending proposal against itself', () => {
    const scenario = { ...forgottenOut, pending_regularizations: [eveningOut] };
    assert.equal(getViolationCode([eveningOut], scenario), undefined);
  });

  it('refuses Tuesday\'s "out" when only Monday has an "in"', () => {
    const proposal = buildProposal('out', '02-09 17:00');
    assert.equal(getViolationCode([proposal], forgottenOut), ORDER);
  });

  it('accepts a break whose halves would not fit alone', () => {
    const breakOut = buildProposal('out', '02-08 13:00');
    const breakIn = buildProposal('in', '02-08 13:30');
    assert.equal(getViolationCode([breakOut], fullDay), ORDER);
    assert.equal(getViolationCode([breakOut, breakIn], fullDay), undefined);
  });

  it('names the punch in the way', () => {
    const inputs = buildInputs({
      punches: buildPair('02-08 09:00', '02-08 09:02'),
    });
    assert.equal(
      checkRegularizationFit([eveningOut], inputs, NOW_MS)?.message,
      '"in" and "out" must alternate, but the requested "out" at 2027-02-08 17:00 would follow the "out" at 2027-02-08 09:02.',
    );
  });

  it('refuses a date before the employment', () => {
    const proposal = buildProposal('in', '02-08 09:00');
    assert.equal(
      getViolationCode([proposal], { joined_on: TUESDAY }),
      'outside_employment',
    );
  });

  it('accepts the "out" of a last night shift on the day after leaving', () => {
    const scenario = {
      ...NIGHT,
      left_on: MONDAY,
      punches: [buildPunch('in', '02-08 22:00')],
    };
    assert.equal(
      getViolationCode([buildProposal('out', '02-09 06:00')], scenario),
      undefined,
    );
  });

  it('refuses to alter a complete date from a request for another', () => {
    const scenario = {
      ...NIGHT,
      punches: buildPair('02-08 22:00', '02-09 06:00'),
    };
    const proposals = [
      buildProposal('out', '02-09 03:00'),
      buildProposal('in', '02-09 03:30'),
    ];
    assert.equal(
      getViolationCode(proposals, scenario),
      'regularization_date_mismatch',
    );
  });

  it('accepts the "out" of two adjoining shifts for the first date', () => {
    const scenario = {
      shifts: [...NIGHT.shifts, buildShift(TUESDAY, '06:00', '14:00')],
      punches: [buildPunch('in', '02-08 22:00')],
    };
    assert.equal(
      getViolationCode([buildProposal('out', '02-09 14:00', MONDAY)], scenario),
      undefined,
    );
  });
});

describe('the fit of a replacement', () => {
  const punches = buildPair('02-08 11:30', '02-08 17:00');
  const [lateIn, out] = punches;
  const earlierIn = buildReplacement(lateIn, '02-08 09:00', MONDAY);

  it('accepts an earlier "in"', () => {
    assert.equal(getViolationCode([earlierIn], { punches }), undefined);
  });

  it('accepts the removal of a whole interval', () => {
    const removals = punches.map(punch =>
      buildReplacement(punch, null, MONDAY),
    );
    assert.equal(getViolationCode(removals, { punches }), undefined);
  });

  it('refuses a removal that leaves an "out" unpaired', () => {
    assert.equal(
      getViolationCode([buildReplacement(lateIn, null, MONDAY)], { punches }),
      ORDER,
    );
  });

  it('refuses an unknown punch', () => {
    assert.equal(
      getViolationCode([earlierIn]),
      'regularization_punch_not_found',
    );
  });

  it('refuses a punch that another request already changes', () => {
    const scenario = { punches, pending_regularizations: [earlierIn] };
    const proposal = buildReplacement(lateIn, '02-08 09:30', MONDAY);
    assert.equal(
      getViolationCode([proposal], scenario),
      'regularization_punch_pending',
    );
  });

  it('refuses the time that the punch already has', () => {
    const proposal = buildReplacement(out, '02-08 17:00', MONDAY);
    assert.equal(
      getViolationCode([proposal], { punches }),
      'regularization_no_change',
    );
  });

  it('refuses a punch of another date', () => {
    const proposal = buildReplacement(out, null, TUESDAY);
    assert.equal(
      getViolationCode([proposal], { punches }),
      'regularization_date_mismatch',
    );
  });
});
