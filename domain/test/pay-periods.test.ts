import assert from 'node:assert/strict';
import { it } from 'node:test';
import { getPayPeriod, getPayPeriodOn } from '../src/timesheets/periods';

const CLOSED_FEBRUARY = {
  month: '2027-02',
  from: '2027-01-26',
  to: '2027-02-25',
};

it('puts the start day in the period of the next month', () => {
  assert.deepEqual(
    getPayPeriodOn({ startDay: 26, closedPeriods: [] }, '2027-01-26'),
    CLOSED_FEBRUARY,
  );
});

it('starts the period after a closed one where that one ended', () => {
  assert.deepEqual(
    getPayPeriod({ startDay: 1, closedPeriods: [CLOSED_FEBRUARY] }, '2027-03'),
    {
      month: '2027-03',
      from: '2027-02-26',
      to: '2027-03-31',
    },
  );
});

it('ends the period before a closed one where that one starts', () => {
  assert.deepEqual(
    getPayPeriod({ startDay: 1, closedPeriods: [CLOSED_FEBRUARY] }, '2027-01'),
    {
      month: '2027-01',
      from: '2027-01-01',
      to: '2027-01-25',
    },
  );
});
