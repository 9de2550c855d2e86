import type { DateRange } from '../api/fields';
import { groupBy } from '../collections/group-by';
import type { Company, Policy, PolicyVersion } from '../company/schemas';
import { getTimeZoneOn, type ZoneHistory } from '../company/zone-history';
import { isEmployedOn, type Employment } from '../employees/employment';
import { getAssignmentOn } from '../sites/assignments';
import type { AssignmentHistory, WorkSite } from '../sites/schemas';
import { listDates } from '../time/calendar';
import { isHolidayAtSite } from './holidays';
import { findPatternShift, type PatternPeriod } from './patterns';
import { getPolicyOn } from './policy';
import type { DayPlan, Holiday, Shift } from './schemas';
import { isUsualWeekOff } from './week-offs';

export type RosteredShift = Omit<Shift, 'id' | 'employee_id'>;

type ScheduledHoliday = Omit<Holiday, 'company_id'>;

/** All that determines one employee's plans. */
export interface ScheduleSources {
  company: ZoneHistory & Pick<Company, 'attendance_starts_on'>;
  employment: Employment & AssignmentHistory;
  /** Oldest first. */
  policies: PolicyVersion[];
  holidays: ScheduledHoliday[];
  shifts: RosteredShift[];
  /** Latest first. */
  patterns: PatternPeriod[];
  /** Those that `employment`, `shifts` and `patterns` name. */
  sites: WorkSite[];
}

function getUsualKind(
  date: string,
  policy: Policy,
  isRosteredOnly: boolean,
): DayPlan['kind'] {
  if (isRosteredOnly) {
    return 'unpublished';
  }
  return isUsualWeekOff(policy.week_offs, date) ? 'week_off' : 'work';
}

function getHolidayName(
  holidays: ScheduledHoliday[],
  siteId: string | null,
): string | null {
  const names = holidays
    .filter(holiday => isHolidayAtSite(holiday, siteId))
    .map(holiday => holiday.name);
  return names.length > 0 ? [...new Set(names)].sort().join(', ') : null;
}

function buildDayPlan(
  date: string,
  { company, employment, policies, patterns, sites }: ScheduleSources,
  shiftRow: RosteredShift | undefined,
  holidays: ScheduledHoliday[],
): DayPlan {
  const policy = getPolicyOn(policies, date);
  const assignment = getAssignmentOn(employment, date);
  const isEmployed = isEmployedOn(employment, date);
  const shift = shiftRow ?? findPatternShift(patterns, date);
  const siteId = shift?.site_id ?? assignment.site_id;
  const holidayName = getHolidayName(holidays, siteId);
  const kind =
    holidayName !== null && !shift?.works_on_holiday
      ? 'holiday'
      : (shift?.kind ?? getUsualKind(date, policy, assignment.rostered_only));
  const isWork = kind === 'work';
  return {
    date,
    kind,
    start_time: isWork ? (shift?.start_time ?? policy.shift_start) : null,
    end_time: isWork ? (shift?.end_time ?? policy.shift_end) : null,
    site_id: siteId,
    site_name: sites.find(site => site.id === siteId)?.name ?? null,
    is_site_rostered: Boolean(shift?.site_id),
    holiday_name: holidayName,
    late_grace_min: policy.late_grace_min,
    attendance_mode: policy.attendance_mode,
    timezone: getTimeZoneOn(company, date),
    is_employed: isEmployed,
    is_attendance_required: isEmployed && date >= company.attendance_starts_on,
  };
}

/** One plan for each of `dates`, in their order. */
export function buildDayPlansOn(
  sources: ScheduleSources,
  dates: string[],
): DayPlan[] {
  const shiftsByDate = new Map(
    sources.shifts.map(shift => [shift.date, shift]),
  );
  const holidaysByDate = groupBy(sources.holidays, holiday => holiday.date);
  return dates.map(date =>
    buildDayPlan(
      date,
      sources,
      shiftsByDate.get(date),
      holidaysByDate.get(date) ?? [],
    ),
  );
}

/** One plan for each date of `range`, in order. */
export function buildDayPlans(
  sources: ScheduleSources,
  range: DateRange,
): DayPlan[] {
  return buildDayPlansOn(sources, listDates(range.from, range.to));
}

/** Those of `sources.holidays` that apply at the employee's site on their date. */
export function listEmployeeHolidays(
  sources: ScheduleSources,
): ScheduledHoliday[] {
  const dates = sources.holidays.map(holiday => holiday.date);
  const plans = buildDayPlansOn(sources, dates);
  return sources.holidays.filter((holiday, index) =>
    isHolidayAtSite(holiday, plans[index]?.site_id ?? null),
  );
}
