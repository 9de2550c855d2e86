import type { DaySummary } from '../attendance/schemas';
import { getShiftInterval } from '../schedule/shift-interval';
import { toLocalDate } from '../time/zone';
import { computeDayPay, getDutyMinutes, getLeaveDays } from './day-pay';
import {
  hasAnyFigure,
  subtractFigures,
  sumFigures,
  type Figures,
} from './figures';
import type { PayRules } from './pay-rules';
import type {
  Adjustment,
  Timesheet,
  TimesheetDay,
  TimesheetException,
} from './schemas';

const MAX_MINUTES_OVER_DUTY = 4 * 60;

/** A date whose hours a pending leave request would charge, or a cancellation refund. */
export interface PendingLeave {
  date: string;
  kind: 'pending_leave' | 'pending_cancellation';
}

interface TimesheetInputs {
  days: DaySummary[];
  rules: PayRules;
  pendingLeave: PendingLeave[];
}

/** Until then, a day is neither paid nor unpaid. */
function isDecided({ date, plan, status }: DaySummary, nowMs: number): boolean {
  const shift = getShiftInterval(plan, plan.timezone);
  const isOver = shift
    ? nowMs >= shift.endMs
    : date <= toLocalDate(nowMs, plan.timezone);
  return isOver && status !== 'working';
}

function toTimesheetDay(
  day: DaySummary,
  rules: PayRules,
  nowMs: number,
): TimesheetDay {
  const { date, status, expected_minutes } = day;
  const timesheetDay = {
    date,
    status,
    expected_minutes,
    ...computeDayPay(day, rules),
    unpaid_leave_days: getLeaveDays(day, rules).unpaid,
  };
  return day.plan.is_attendance_required && isDecided(day, nowMs)
    ? timesheetDay
    : { ...timesheetDay, paid_days: 0, unpaid_days: 0, unpaid_leave_days: 0 };
}

function listExceptions(
  day: DaySummary,
  pendingLeave: PendingLeave[],
  nowMs: number,
): TimesheetException[] {
  const { date, plan } = day;
  const kinds = new Set<TimesheetException['kind']>();
  if (day.pending_regularizations.length > 0) {
    kinds.add('pending_regularization');
  } else if (day.status === 'missing_punch') {
    kinds.add('missing_punch');
  }
  if (day.worked_minutes > getDutyMinutes(plan) + MAX_MINUTES_OVER_DUTY) {
    kinds.add('long_day');
  }
  // A night shift can still be running when its period has ended.
  if (
    plan.is_attendance_required &&
    !isDecided(day, nowMs) &&
    date < toLocalDate(nowMs, plan.timezone)
  ) {
    kinds.add('unfinished_day');
  }
  for (const request of pendingLeave) {
    if (request.date === date) {
      kinds.add(request.kind);
    }
  }
  return [...kinds].map(kind => ({ date, kind }));
}

/** The one source of paid days and overtime, for the app, the API and the exports. */
export function computeTimesheet(
  { days, rules, pendingLeave }: TimesheetInputs,
  nowMs: number,
): Pick<Timesheet, 'days' | 'totals' | 'exceptions'> {
  const timesheetDays = days.map(day => toTimesheetDay(day, rules, nowMs));
  return {
    days: timesheetDays,
    totals: sumFigures(timesheetDays),
    exceptions: days.flatMap(day => listExceptions(day, pendingLeave, nowMs)),
  };
}

/**
 * What `freshDays` of the closed period `month` differ by from `storedEntries`:
 * its stored days, and the adjustments that later periods were closed with.
 */
export function computeAdjustments(
  month: string,
  freshDays: TimesheetDay[],
  storedEntries: (Figures & { date: string })[],
): Adjustment[] {
  return freshDays
    .map(({ date, ...fresh }) => {
      const stored = sumFigures(
        storedEntries.filter(entry => entry.date === date),
      );
      return { date, month, ...subtractFigures(fresh, stored) };
    })
    .filter(hasAnyFigure);
}
