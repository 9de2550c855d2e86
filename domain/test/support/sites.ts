import { randomUUID } from 'node:crypto';
import type { SiteSources } from '../../src/sites/punch-sites';
import type { AssignmentHistory, WorkSite } from '../../src/sites/schemas';
import { SOURCES, buildInputs, type Scenario } from './attendance';

function buildSite(name: string, lat: number): WorkSite {
  return {
    id: randomUUID(),
    name,
    lat,
    lng: 77.5946,
    radius_m: 200,
    earlier_areas: [],
  };
}

export const OFFICE = buildSite('Head Office', 12.9716);
/** 111 m from the office, so that each holds the other's centre. */
export const ANNEX = buildSite('Annex', 12.9726);
export const DEPOT = buildSite('Depot', 13.02);
export const MALL = buildSite('Mall', 13.07);

/** An employee of the office, unless `assignment` says otherwise. */
export function buildSiteScenario(assignment: Partial<AssignmentHistory> = {}) {
  return {
    sites: [OFFICE, ANNEX, DEPOT, MALL],
    employment: { ...SOURCES.employment, site_id: OFFICE.id, ...assignment },
  };
}

export function buildSiteSources(
  assignment?: Partial<AssignmentHistory>,
  scenario: Scenario = {},
): SiteSources {
  const { sites, employment } = buildSiteScenario(assignment);
  return { ...buildInputs({ sites, employment, ...scenario }), employment };
}
