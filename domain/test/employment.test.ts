import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import {
  changeTimeZone,
  getTimeZoneAt,
  getTimeZoneOn,
} from '../src/company/zone-history';
import {
  checkEmployment,
  reviseEmployment,
} from '../src/employees/revise-employment';
import type { EmployeePatch } from '../src/employees/schemas';
import { parseTime } from './support/attendance';

const TODAY = '2027-02-08';
const FIRST_PERIOD = { joined_on: '2024-03-01', left_on: '2026-06-30' };
const LEAVER = { ...FIRST_PERIOD, earlier_periods: [], active: true };
const DEACTIVATED = { ...LEAVER, active: false };
const EMPLOYED = { ...LEAVER, left_on: null };

function buildRehire(joinedOn: string) {
  return { ...EMPLOYED, joined_on: joinedOn, earlier_periods: [FIRST_PERIOD] };
}

describe('revising an employment', () => {
  type State = Parameters<typeof reviseEmployment>[0];
  const cases: [
    name: string,
    previous: State,
    EmployeePatch,
    expected: State,
  ][] = [
    [
      'reactivating starts a period today',
      DEACTIVATED,
      { active: true },
      buildRehire(TODAY),
    ],
    [
      'reactivating a leaver does the same',
      LEAVER,
      { active: true },
      buildRehire(TODAY),
    ],
    [
      'a later joined_on starts a period',
      LEAVER,
      { joined_on: '2027-02-01' },
      buildRehire('2027-02-01'),
    ],
    [
      'a later joined_on keeps the first period despite left_on: null',
      LEAVER,
      { joined_on: '2027-02-01', left_on: null },
      buildRehire('2027-02-01'),
    ],
    [
      'the stored joined_on is not taken for the day of return',
      DEACTIVATED,
      { active: true, joined_on: FIRST_PERIOD.joined_on },
      buildRehire(TODAY),
    ],
    [
      'left_on: null undoes a departure',
      DEACTIVATED,
      { left_on: null },
      EMPLOYED,
    ],
    [
      'left_on: null starts no period at reactivation',
      DEACTIVATED,
      { active: true, left_on: null },
      EMPLOYED,
    ],
    [
      'reactivating with the stored left_on makes a leaver',
      DEACTIVATED,
      { active: true, left_on: FIRST_PERIOD.left_on },
      LEAVER,
    ],
    [
      'someone who stays deactivated keeps their last day',
      DEACTIVATED,
      { active: false, left_on: null },
      DEACTIVATED,
    ],
    [
      'earlier_periods undoes a mistaken rehire',
      buildRehire(TODAY),
      { ...FIRST_PERIOD, earlier_periods: [] },
      LEAVER,
    ],
    [
      'a period that never began is not kept',
      { ...DEACTIVATED, joined_on: '2027-06-01', left_on: '2027-06-01' },
      { active: true, joined_on: '2027-07-01' },
      { ...EMPLOYED, joined_on: '2027-07-01' },
    ],
    [
      'another field changes no date',
      LEAVER,
      { full_name: 'New Name' },
      LEAVER,
    ],
  ];
  for (const [name, previous, patch, expected] of cases) {
    it(name, () => {
      assert.deepEqual(reviseEmployment(previous, patch, TODAY), expected);
    });
  }

  it('a return on the last day overlaps the first period', () => {
    const patch = { active: true, joined_on: FIRST_PERIOD.left_on };
    assert.equal(
      checkEmployment(reviseEmployment(DEACTIVATED, patch, TODAY))?.code,
      'employment_overlap',
    );
  });
});

describe('changing the time zone', () => {
  const kolkata = { timezone: 'Asia/Kolkata', earlier_timezones: [] };
  const moved = changeTimeZone(kolkata, 'Asia/Dubai', TODAY);

  it('applies from tomorrow', () => {
    assert.equal(getTimeZoneOn(moved, TODAY), 'Asia/Kolkata');
    assert.equal(getTimeZoneOn(moved, '2027-02-09'), 'Asia/Dubai');
  });

  it("takes effect at the earlier zone's midnight", () => {
    assert.equal(
      getTimeZoneAt(moved, parseTime('02-08 23:59')),
      'Asia/Kolkata',
    );
    assert.equal(getTimeZoneAt(moved, parseTime('02-09 00:00')), 'Asia/Dubai');
  });

  it('leaves no trace when it is taken back on the same day', () => {
    assert.deepEqual(changeTimeZone(moved, 'Asia/Kolkata', TODAY), kolkata);
  });
});
