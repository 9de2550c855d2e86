import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import type { PunchType } from '../src/punches/schemas';
import type { Coordinates } from '../src/sites/distance';
import { matchSite, type SiteSources } from '../src/sites/punch-sites';
import type { WorkSite } from '../src/sites/schemas';
import { buildShift, parseTime } from './support/attendance';
import { ANNEX, DEPOT, MALL, OFFICE, buildSiteSources } from './support/sites';

function buildShiftAt(
  site: WorkSite,
  date = '2027-02-08',
  start = '09:00',
  end = '17:00',
) {
  return { ...buildShift(date, start, end), site_id: site.id };
}

/** Such as "inside Depot". */
function describePunch(
  sources: SiteSources,
  position: Coordinates,
  time = '02-08 09:00',
  type: PunchType = 'in',
) {
  const match = matchSite(sources, { type, atMs: parseTime(time) }, position);
  return match && `${match.isInside ? 'inside' : 'outside'} ${match.site.name}`;
}

describe('the site of a punch', () => {
  const atDepotOnMonday = buildSiteSources(
    {},
    { shifts: [buildShiftAt(DEPOT)] },
  );

  it("is the site of today's shift", () => {
    assert.equal(describePunch(atDepotOnMonday, DEPOT), 'inside Depot');
  });

  it('is the home site, also on a day that is rostered elsewhere', () => {
    assert.equal(describePunch(atDepotOnMonday, OFFICE), 'inside Head Office');
  });

  it("is one of the employee's other sites", () => {
    const sources = buildSiteSources({ other_site_ids: [DEPOT.id, MALL.id] });
    assert.equal(describePunch(sources, MALL), 'inside Mall');
  });

  it("is the shift's site where a nearer one also fits", () => {
    const sources = buildSiteSources({}, { shifts: [buildShiftAt(ANNEX)] });
    assert.equal(describePunch(sources, OFFICE), 'inside Annex');
  });

  it('is the nearest that fits when the shift names none', () => {
    const sources = buildSiteSources({ other_site_ids: [ANNEX.id] });
    assert.equal(describePunch(sources, ANNEX), 'inside Annex');
  });

  it("is measured from the shift's site when outside all", () => {
    assert.equal(describePunch(atDepotOnMonday, MALL), 'outside Depot');
  });

  it("is not the site of yesterday's shift", () => {
    assert.equal(
      describePunch(atDepotOnMonday, DEPOT, '02-09 09:00'),
      'outside Head Office',
    );
  });

  it("is the shift's site for an arrival before the shift's window", () => {
    assert.equal(
      describePunch(atDepotOnMonday, DEPOT, '02-08 04:00'),
      'inside Depot',
    );
  });

  it("is a night shift's site for an out long after its end", () => {
    const shifts = [buildShiftAt(DEPOT, '2027-02-08', '22:00', '06:00')];
    const sources = buildSiteSources({}, { shifts });
    assert.equal(
      describePunch(sources, DEPOT, '02-09 11:00', 'out'),
      'inside Depot',
    );
  });

  it('follows the punch type where shifts at two sites adjoin', () => {
    const shifts = [
      buildShiftAt(DEPOT, '2027-02-08', '22:00', '06:00'),
      buildShiftAt(MALL, '2027-02-09', '06:00', '14:00'),
    ];
    const sources = buildSiteSources({ site_id: null }, { shifts });
    assert.equal(
      describePunch(sources, OFFICE, '02-09 06:00', 'out'),
      'outside Depot',
    );
    assert.equal(
      describePunch(sources, OFFICE, '02-09 06:00', 'in'),
      'outside Mall',
    );
  });

  it('is unknown for an employee without any site', () => {
    assert.equal(
      describePunch(buildSiteSources({ site_id: null }), OFFICE),
      null,
    );
  });
});
