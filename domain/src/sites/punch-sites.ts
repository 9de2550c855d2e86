import type { PunchType } from '../punches/schemas';
import { getDeadlineMs } from '../punches/work-interval';
import { containsInstant, type Interval } from '../schedule/interval';
import type { DayPlan } from '../schedule/schemas';
import {
  getArrivalWindow,
  getShiftInterval,
  type ShiftTimes,
} from '../schedule/shift-interval';
import {
  MAX_BREAK_MS,
  getCalendarDate,
  getPlanTimeZone,
  type Schedule,
} from '../schedule/work-date';
import { DAY_MS, countDaysBetween } from '../time/calendar';
import { listAssignedSiteIds } from './assignments';
import {
  getDistanceMeters,
  isInsideSite,
  type Coordinates,
  type SiteArea,
} from './distance';
import type { Assignment, AssignmentHistory, WorkSite } from './schemas';

/** An offline phone knows the plans of this many days, and may not hear of a change. */
export const MAX_UNTOLD_DAYS = 14;

/** No shift's window reaches further from its date. */
const MAX_SHIFT_REACH_DAYS = 2;

export interface ReplacedPlan
  extends ShiftTimes, Pick<DayPlan, 'site_id' | 'is_site_rostered'> {
  changed_at: string;
}

/** All that decides at which site an employee's punch is. */
export interface SiteSources extends Schedule {
  employment: AssignmentHistory;
  sites: WorkSite[];
  /** What the plans were before their recent changes. Only the server knows them. */
  replacedPlans?: ReplacedPlan[];
}

interface PunchMoment {
  type: PunchType;
  atMs: number;
}

export interface SiteMatch {
  /** The site that holds the position, or else the one where the employee is expected. */
  site: WorkSite;
  isInside: boolean;
}

/** The versions that applied at any instant of `period`. */
function listVersionsIn<Version>(
  earlier: (Version & { ended_at: string })[],
  current: Version,
  { startMs, endMs }: Interval,
): Version[] {
  const getIndexAt = (epochMs: number) =>
    earlier.filter(version => Date.parse(version.ended_at) <= epochMs).length;
  return [...earlier, current].slice(
    getIndexAt(startMs),
    getIndexAt(endMs) + 1,
  );
}

/** One entry for each area that one of `siteIds` had during `period`. */
function listSiteVersions(
  sites: WorkSite[],
  siteIds: string[],
  period: Interval,
): WorkSite[] {
  const sitesById = new Map(sites.map(site => [site.id, site]));
  return siteIds
    .flatMap(id => sitesById.get(id) ?? [])
    .flatMap(site =>
      listVersionsIn<SiteArea>(site.earlier_areas, site, period).map(area => ({
        ...site,
        ...area,
      })),
    );
}

/**
 * The sites named by the shifts that the punch can belong to. The shift whose
 * start or end is nearest comes first, and the calendar date's own comes last.
 */
function listShiftSiteIds(
  sources: SiteSources,
  { type, atMs }: PunchMoment,
  sinceMs: number,
): string[] {
  const date = getCalendarDate(sources, atMs);
  const replacedPlans = (sources.replacedPlans ?? []).filter(
    plan => Date.parse(plan.changed_at) > sinceMs,
  );
  const plans = [...replacedPlans, ...sources.plans].filter(
    plan =>
      plan.is_site_rostered &&
      Math.abs(countDaysBetween(plan.date, date)) <= MAX_SHIFT_REACH_DAYS,
  );
  const nearShifts = plans.flatMap(plan => {
    const shift = getShiftInterval(plan, getPlanTimeZone(sources, plan.date));
    if (!shift) {
      return [];
    }
    const endMs =
      type === 'in'
        ? shift.endMs + MAX_BREAK_MS
        : getDeadlineMs(shift.startMs, [{ ...shift, date: plan.date }]);
    const distanceMs = Math.abs(
      atMs - (type === 'in' ? shift.startMs : shift.endMs),
    );
    return containsInstant({ ...getArrivalWindow(shift), endMs }, atMs)
      ? { plan, distanceMs }
      : [];
  });
  return [
    ...nearShifts
      .sort((a, b) => a.distanceMs - b.distanceMs)
      .map(({ plan }) => plan),
    ...plans.filter(plan => plan.date === date),
  ].flatMap(plan => plan.site_id ?? []);
}

/** The sites that applied to the punch at any instant from `sinceMs` to its own. */
function listCandidateSites(
  sources: SiteSources,
  moment: PunchMoment,
  sinceMs: number,
) {
  const { employment, sites } = sources;
  const period = { startMs: sinceMs, endMs: moment.atMs };
  const assignments = listVersionsIn<Assignment>(
    employment.earlier_assignments,
    employment,
    period,
  );
  return {
    shiftSites: listSiteVersions(
      sites,
      listShiftSiteIds(sources, moment, sinceMs),
      period,
    ),
    assignedSites: listSiteVersions(
      sites,
      assignments.flatMap(listAssignedSiteIds),
      period,
    ),
  };
}

/** The shift's site, else the home site, else the first of the other sites. */
export function findExpectedSite(
  sources: SiteSources,
  moment: PunchMoment,
): WorkSite | undefined {
  const { shiftSites, assignedSites } = listCandidateSites(
    sources,
    moment,
    moment.atMs,
  );
  return shiftSites[0] ?? assignedSites[0];
}

function findToldSite(
  sources: SiteSources,
  moment: PunchMoment,
  position: Coordinates,
  toldSiteId: string,
): WorkSite | undefined {
  const { shiftSites, assignedSites } = listCandidateSites(
    sources,
    moment,
    moment.atMs - MAX_UNTOLD_DAYS * DAY_MS,
  );
  return [...shiftSites, ...assignedSites].find(
    site => site.id === toldSiteId && isInsideSite(position, site),
  );
}

/**
 * The shift's site if it holds `position`, else the nearest that does. Null for
 * an employee without any site. `toldSiteId` is the site that the phone showed,
 * which counts if it was the employee's lately.
 */
export function matchSite(
  sources: SiteSources,
  moment: PunchMoment,
  position: Coordinates,
  toldSiteId?: string | null,
): SiteMatch | null {
  const { shiftSites, assignedSites } = listCandidateSites(
    sources,
    moment,
    moment.atMs,
  );
  const holdsPosition = (site: WorkSite) => isInsideSite(position, site);
  const [nearestSite] = assignedSites
    .filter(holdsPosition)
    .sort(
      (a, b) => getDistanceMeters(position, a) - getDistanceMeters(position, b),
    );
  const holdingSite =
    shiftSites.find(holdsPosition) ??
    nearestSite ??
    (toldSiteId
      ? findToldSite(sources, moment, position, toldSiteId)
      : undefined);
  const site = holdingSite ?? shiftSites[0] ?? assignedSites[0];
  return site ? { site, isInside: site === holdingSite } : null;
}
