import type { DateRange } from '../api/fields';
import type { Policy, PolicyVersion } from '../company/schemas';
import { getWeekday, listDates } from '../time/calendar';
import { getPolicyOn } from './policy';
import type { DayPlan, NewHoliday, Shift } from './schemas';

export type RosteredShift = Omit<Shift, 'id' | 'employee_id'>;

export interface ScheduleSources {
  /** Oldest first. */
  policies: PolicyVersion[];
  holidays: NewHoliday[];
  /** One employee's shift rows. */
  shifts: RosteredShift[];
}

function buildDayPlan(
  date: string,
  policy: Policy,
  shift: RosteredShift | undefined,
  holiday: NewHoliday | undefined,
): DayPlan {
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
  };
}

/** One plan for each date of `range`, in order. */
export function buildDayPlans(
  { policies, holidays, shifts }: ScheduleSources,
  range: DateRange,
): DayPlan[] {
  const shiftsByDate = new Map(shifts.map(shift => [shift.date, shift]));
  const holidaysByDate = new Map(
    holidays.map(holiday => [holiday.date, holiday]),
  );
  return listDates(range.from, range.to).map(date =>
    buildDayPlan(
      date,
      getPolicyOn(policies, date),
      shiftsByDate.get(date),
      holidaysByDate.get(date),
    ),
  );
}
