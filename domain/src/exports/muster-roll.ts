import type { DayStatus, DaySummary } from '../attendance/schemas';
import { sumBy } from '../collections/sum-by';
import { FULL_DAY_HOURS, countLeave } from '../leave/count';

const STATUS_MARKS: Record<DayStatus, string> = {
  present: 'P',
  working: 'P',
  missing_punch: 'MP',
  absent: 'A',
  on_leave: 'L',
  week_off: 'WO',
  holiday: 'H',
  none: '',
};

/** What payroll needs beyond `AttendanceTotals`, which counts whole days. */
export interface MusterRollEntry {
  /** One for each day. */
  marks: string[];
  /** Part-day leave moves its share of a day from these three to `leaveDays`. */
  presentDays: number;
  missingPunchDays: number;
  absentDays: number;
  leaveDays: number;
  /** The hours that the balances are charged, by the name of the leave type. */
  leaveHoursByType: Map<string, number>;
  /** Week-offs and holidays with a punch. */
  workedDaysOff: number;
  flaggedPunchCount: number;
  pendingRegularizationCount: number;
}

function listLeaveCharges(day: DaySummary) {
  const requests = day.is_employed ? day.leave : [];
  return requests.map(leave => ({
    typeName: leave.leave_type_name,
    hours: countLeave(leave, [day.plan]).hours,
  }));
}

function getLeaveHours(day: DaySummary): number {
  return sumBy(listLeaveCharges(day), charge => charge.hours);
}

/** From 0 to 1. Leave that covers a short shift is still the whole day. */
function getLeaveShare(day: DaySummary): number {
  return day.is_employed && day.status === 'on_leave'
    ? 1
    : Math.min(1, getLeaveHours(day) / FULL_DAY_HOURS);
}

function isWorkedDayOff(day: DaySummary): boolean {
  return day.plan.kind !== 'work' && day.stretches.length > 0;
}

function getDayMark(day: DaySummary): string {
  if (!day.is_employed && day.stretches.length === 0) {
    return '';
  }
  const marks = [STATUS_MARKS[day.status]];
  const leaveHours = getLeaveHours(day);
  if (leaveHours > 0 && day.status !== 'on_leave') {
    marks.push(`${STATUS_MARKS.on_leave}${leaveHours}`);
  }
  if (day.plan.kind !== 'work' && day.status !== day.plan.kind) {
    marks.push(STATUS_MARKS[day.plan.kind]);
  }
  return marks.filter(Boolean).join('+');
}

export function buildMusterRollEntry(days: DaySummary[]): MusterRollEntry {
  const sumDays = (...statuses: DayStatus[]) =>
    sumBy(days, day =>
      statuses.includes(day.status) ? 1 - getLeaveShare(day) : 0,
    );

  const leaveHoursByType = new Map<string, number>();
  for (const { typeName, hours } of days.flatMap(day =>
    listLeaveCharges(day),
  )) {
    leaveHoursByType.set(
      typeName,
      (leaveHoursByType.get(typeName) ?? 0) + hours,
    );
  }

  const punches = days.flatMap(day => day.punches);
  return {
    marks: days.map(day => getDayMark(day)),
    presentDays: sumDays('present', 'working'),
    missingPunchDays: sumDays('missing_punch'),
    absentDays: sumDays('absent'),
    leaveDays: sumBy(days, day => getLeaveShare(day)),
    leaveHoursByType,
    workedDaysOff: days.filter(isWorkedDayOff).length,
    flaggedPunchCount: punches.filter(punch => punch.flags.length > 0).length,
    pendingRegularizationCount: sumBy(
      days,
      day => day.pending_regularizations.length,
    ),
  };
}
