import type { DayPlan } from '../schedule/schemas';
import { getShiftInterval } from '../schedule/shift-interval';
import { listAssignedSiteIds } from '../sites/assignments';
import type { SiteSources } from '../sites/punch-sites';
import type { Assignment, WorkSite } from '../sites/schemas';

/** iOS monitors no more regions for one app. */
const MAX_WATCHED_SITES = 20;

/** Passing the home site on the way to a shift elsewhere is no arrival. */
export function listArrivalSiteIds(
  plan: DayPlan,
  assignment: Assignment,
): string[] {
  return plan.is_site_rostered && plan.site_id
    ? [plan.site_id]
    : listAssignedSiteIds(assignment);
}

/**
 * The sites of the coming shifts, soonest first, and then the employee's own.
 * Those are watched between shifts too, in case the app stays closed for long.
 */
export function listWatchedSites(
  { plans, sites, employment }: SiteSources,
  nowMs: number,
): WorkSite[] {
  const comingPlans = plans.filter(plan => {
    const shift = getShiftInterval(plan, plan.timezone);
    return plan.is_employed && shift !== null && shift.endMs > nowMs;
  });
  const siteIds = new Set([
    ...comingPlans.map(plan => plan.site_id),
    ...listAssignedSiteIds(employment),
  ]);
  return [...siteIds]
    .flatMap(id => sites.find(site => site.id === id) ?? [])
    .slice(0, MAX_WATCHED_SITES);
}
