import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { computeAttendance } from '../src/attendance/compute';
import { listSiteDuties } from '../src/exports/site-duties';
import type { Punch, PunchType } from '../src/punches/schemas';
import type { WorkSite } from '../src/sites/schemas';
import {
  buildInputs,
  buildPunch,
  buildShift,
  parseTime,
  type Scenario,
} from './support/attendance';
import { DEPOT, MALL, OFFICE, buildSiteScenario } from './support/sites';

const DEPOT_SHIFT = {
  ...buildShift('2027-02-08', '09:00', '17:00'),
  site_id: DEPOT.id,
};

function buildPunchAt(site: WorkSite, type: PunchType, time: string): Punch {
  return { ...buildPunch(type, time), site_id: site.id, site_name: site.name };
}

function computeDuties(scenario: Scenario) {
  const inputs = buildInputs({ ...buildSiteScenario(), ...scenario });
  return listSiteDuties(
    computeAttendance(inputs, parseTime('03-01 12:00')).days,
  );
}

function describeDuties(scenario: Scenario): string[] {
  return computeDuties(scenario).map(
    duties =>
      `${duties.siteName}: ${duties.dutyCount}, ${duties.workedMinutes} min`,
  );
}

describe('duties by site', () => {
  it('count where the punches were, whatever the roster said', () => {
    const punches = [
      buildPunchAt(OFFICE, 'in', '02-08 09:00'),
      buildPunchAt(OFFICE, 'out', '02-08 17:00'),
    ];
    assert.deepEqual(describeDuties({ shifts: [DEPOT_SHIFT], punches }), [
      'Head Office: 1, 480 min',
    ]);
  });

  it("count at the shift's site when only one punch was there", () => {
    const punches = [
      buildPunchAt(OFFICE, 'in', '02-08 09:00'),
      buildPunchAt(DEPOT, 'out', '02-08 17:00'),
    ];
    assert.deepEqual(describeDuties({ shifts: [DEPOT_SHIFT], punches }), [
      'Depot: 1, 480 min',
    ]);
  });

  it("are unverified at the shift's site when no punch has a site", () => {
    const punches = [
      buildPunch('in', '02-08 09:00'),
      buildPunch('out', '02-08 17:00'),
    ];
    const [duties] = computeDuties({ shifts: [DEPOT_SHIFT], punches });
    assert.deepEqual(
      [duties?.siteName, duties?.dutyCount, duties?.unverifiedCount],
      ['Depot', 1, 1],
    );
  });

  it('count a date at two sites once, and split its minutes', () => {
    const punches = [
      buildPunchAt(OFFICE, 'in', '02-08 09:00'),
      buildPunchAt(OFFICE, 'out', '02-08 11:00'),
      buildPunchAt(MALL, 'in', '02-08 12:00'),
      buildPunchAt(MALL, 'out', '02-08 17:00'),
    ];
    assert.deepEqual(describeDuties({ punches }), [
      'Mall: 1, 300 min',
      'Head Office: 0, 120 min',
    ]);
  });

  it('count adjoining shifts as one duty each', () => {
    const shifts = [
      { ...buildShift('2027-02-08', '22:00', '06:00'), site_id: DEPOT.id },
      { ...buildShift('2027-02-09', '06:00', '14:00'), site_id: MALL.id },
    ];
    const punches = [
      buildPunchAt(DEPOT, 'in', '02-08 22:00'),
      buildPunchAt(MALL, 'out', '02-09 14:00'),
    ];
    assert.deepEqual(describeDuties({ shifts, punches }), [
      'Depot: 1, 480 min',
      'Mall: 1, 480 min',
    ]);
  });

  it('report a missing punch, and do not count it', () => {
    const [duties] = computeDuties({
      punches: [buildPunchAt(DEPOT, 'in', '02-08 09:00')],
    });
    assert.deepEqual([duties?.dutyCount, duties?.missingPunchCount], [0, 1]);
  });
});
