import { getRangeBounds } from '@muster/domain/attendance/input-bounds';
import type { AttendanceInputs } from '@muster/domain/attendance/schemas';
import type { Profile } from '@muster/domain/employees/schemas';
import { buildDayPlans } from '@muster/domain/schedule/day-plans';
import type { WorkSite } from '@muster/domain/sites/schemas';
import { addDays } from '@muster/domain/time/calendar';

/** The current work date can be this far from today. */
const MARGIN_DAYS = 2;

function addHomeSite(sites: WorkSite[], { site }: Profile): WorkSite[] {
  return !site || sites.some(({ id }) => id === site.id)
    ? sites
    : [...sites, { ...site, earlier_areas: [] }];
}

/**
 * Makes `inputs` cover the dates around `today`. A date that they lack, because
 * the cache is missing or old, gets the company's usual week from `profile`.
 */
export function addFallbackPlans(
  inputs: AttendanceInputs | undefined,
  profile: Profile,
  today: string,
): AttendanceInputs {
  const { company, joined_on, left_on } = profile;
  const range = {
    from: addDays(today, -MARGIN_DAYS),
    to: addDays(today, MARGIN_DAYS),
  };
  const knownPlans = inputs?.plans ?? [];
  const knownDates = new Set(knownPlans.map(plan => plan.date));
  const sites = addHomeSite(inputs?.sites ?? [], profile);
  const policies = [{ ...company, effective_on: today }];
  const fallbackPlans = buildDayPlans(
    {
      company,
      employment: profile,
      policies,
      holidays: [],
      shifts: [],
      patterns: [],
      sites,
    },
    getRangeBounds({ from: today, to: today }),
  ).filter(plan => !knownDates.has(plan.date));

  return {
    from: inputs && inputs.from < range.from ? inputs.from : range.from,
    to: inputs && inputs.to > range.to ? inputs.to : range.to,
    timezone: company.timezone,
    joined_on,
    left_on,
    plans: [...knownPlans, ...fallbackPlans].sort((a, b) =>
      a.date < b.date ? -1 : 1,
    ),
    sites,
    punches: inputs?.punches ?? [],
    voided_punches: inputs?.voided_punches ?? [],
    discarded_punches: inputs?.discarded_punches ?? [],
    pending_regularizations: inputs?.pending_regularizations ?? [],
    approved_leave: inputs?.approved_leave ?? [],
  };
}
