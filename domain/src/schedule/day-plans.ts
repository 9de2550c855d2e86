import type { DateRange } from '../api/fields';
import type { Company, PolicyVersion } from '../company/schemas';
import { getTimeZoneOn, type ZoneHistory } from '../company/zone-history';
import { isEmployedOn, type Employment } from '../employees/employment';
import { getWeekday, listDates } from '../time/calendar';
import { getPolicyOn } from './policy';
import type { DayPlan, NewHoliday, Shift } from './schemas';

export type RosteredShift = Omit<Shift, 'id' | 'employee_id'>;

export interface ScheduleSources {
  company: ZoneHistory & Pick<Company, 'attendance_starts_on'>;
  employment: Employment;
  /** Oldest first. */
  policies: PolicyVersion[];
  holidays: NewHoliday[];
  /** One employee's shift rows. */
  shifts: RosteredShift[];
}

function buildDayPlan(
  date: string,
  { company, employment, policies }: ScheduleSources,
  shift: RosteredShift | undefined,
  holiday: NewHoliday | undefined,
): DayPlan {
  const policy = getPolicyOn(policies, date);
  const isEmployed = isEmployedOn(employment, date);
  const usualKind = policy.week_offs.includes(getWeekday(date))
    ? 'week_off'
    : 'work';
  const isHolidayOff = holiday !== undefined && !shift?.works_on_holiday;
  const kind = isHolidayOff ? 'holiday' : (shift?.kind ?? usualKind);
  const isWork = kind === 'work';
  return {
    date,
    kind,
    start_time: isWork ? (shift?.start_time ?? policy.shift_start) : null,
    end_time: isWork ? (shift?.end_time ?? policy.shift_end) : null,
    holiday_name: holiday?.name ?? null,
    late_grace_min: policy.late_grace_min,
    attendance_mode: policy.attendance_mode,
    timezone: getTimeZoneOn(company, date),
    is_employed: isEmployed,
    is_attendance_required: isEmployed && date >= company.attendance_starts_on,
  };
}

/** One plan for each date of `range`, in order. */
export function buildDayPlans(
  sources: ScheduleSources,
  range: DateRange,
): DayPlan[] {
  const { holidays, shifts } = sources;
  const shiftsByDate = new Map(shifts.map(shift => [shift.date, shift]));
  const holidaysByDate = new Map(
    holidays.map(holiday => [holiday.date, holiday]),
  );
  return listDates(range.from, range.to).map(date =>
    buildDayPlan(
      date,
      sources,
      shiftsByDate.get(date),
      holidaysByDate.get(date),
    ),
  );
}
