import { getPlanRange } from '@muster/domain/attendance/input-bounds';
import type { AttendanceInputs } from '@muster/domain/attendance/schemas';
import type { Profile } from '@muster/domain/employees/schemas';
import { buildDayPlans } from '@muster/domain/schedule/day-plans';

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
  const range = getPlanRange({ from: today, to: today });
  const knownPlans = inputs?.plans ?? [];
  const knownDates = new Set(knownPlans.map(plan => plan.date));
  const policies = [{ ...company, effective_on: today }];
  const fallbackPlans = buildDayPlans(
    { company, employment: profile, policies, holidays: [], shifts: [] },
    range,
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
    punches: inputs?.punches ?? [],
    pending_regularizations: inputs?.pending_regularizations ?? [],
    approved_leave: inputs?.approved_leave ?? [],
  };
}
