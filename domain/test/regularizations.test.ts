import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { checkRegularizationFit } from '../src/regularizations/fit';
import type { ProposedPunch } from '../src/regularizations/schemas';
import {
  buildInputs,
  buildPair,
  buildProposal,
  buildPunch,
  parseTime,
  type Scenario,
} from './support/attendance';

const ORDER = 'regularization_order';

function getViolationCode(proposals: ProposedPunch[], scenario: Scenario = {}) {
  const nowMs = parseTime('02-10 12:00');
  return checkRegularizationFit(proposals, buildInputs(scenario), nowMs)?.code;
}

describe('the fit of a regularization', () => {
  const forgottenOut = { punches: [buildPunch('in', '02-08 09:00')] };
  const fullDay = { punches: buildPair('02-08 09:25', '02-08 17:00') };
  const eveningOut = buildProposal('out', '02-08 17:00');

  it('accepts the "out" of an open stretch', () => {
    assert.equal(getViolationCode([eveningOut], forgottenOut), undefined);
  });

  it('accepts an "in" that makes an extra "out" count', () => {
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

  it('accepts a pair whose "in" would not fit alone', () => {
    const nextMorning = { punches: buildPair('02-09 09:00', '02-09 17:00') };
    const proposedIn = buildProposal('in', '02-08 14:00');
    const proposedOut = buildProposal('out', '02-08 22:00');
    assert.equal(getViolationCode([proposedIn], nextMorning), ORDER);
    assert.equal(
      getViolationCode([proposedIn, proposedOut], nextMorning),
      undefined,
    );
  });
});
