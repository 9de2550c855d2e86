import { addDays } from '../time/calendar';
import { containsDate } from '../time/date-range';
import type { Timesheet, TimesheetDay } from './schemas';

const REVIEW_LEAD_DAYS = 3;

/** The one thing that mends a day, or why there is nothing to do. */
type Remedy =
  | 'regularize'
  | 'fix_or_take_leave'
  | 'pending_regularization'
  | 'pending_leave'
  | 'pending_upload'
  | 'unpaid_leave';

export interface CostlyDay extends TimesheetDay {
  remedy: Remedy;
}

function findRemedy(day: TimesheetDay, { exceptions }: Timesheet): Remedy {
  const pendingKind = (
    ['pending_regularization', 'pending_leave'] as const
  ).find(kind =>
    exceptions.some(
      exception => exception.date === day.date && exception.kind === kind,
    ),
  );
  if (pendingKind) {
    return pendingKind;
  }
  if (day.status === 'missing_punch') {
    return 'regularize';
  }
  return day.unpaid_days > day.unpaid_leave_days
    ? 'fix_or_take_leave'
    : 'unpaid_leave';
}

/**
 * A missing punch is listed even on a paid day, since it loses that interval's time.
 * `queuedDates` are the work dates of punches that the server has yet to receive.
 */
export function listCostlyDays(
  timesheet: Timesheet,
  queuedDates: string[],
): CostlyDay[] {
  return timesheet.days
    .filter(day => day.unpaid_days > 0 || day.status === 'missing_punch')
    .map(day => ({
      ...day,
      remedy: queuedDates.includes(day.date)
        ? 'pending_upload'
        : findRemedy(day, timesheet),
    }));
}

export function needsAttention({ remedy }: CostlyDay): boolean {
  return remedy === 'regularize' || remedy === 'fix_or_take_leave';
}

/** The days that the employee can still mend before the period closes. */
export function countDaysToMend(
  timesheet: Timesheet,
  queuedDates: string[],
): number {
  return timesheet.status === 'open'
    ? listCostlyDays(timesheet, queuedDates).filter(needsAttention).length
    : 0;
}

/** The first date that the figures leave out for a reason that needs no correction. */
export function findUncountedDay(timesheet: Timesheet, queuedDates: string[]) {
  const date = queuedDates.find(queued => containsDate(timesheet, queued));
  return date
    ? { date, kind: 'pending_upload' as const }
    : timesheet.exceptions.find(({ kind }) => kind === 'unfinished_day');
}

/** The date from which the app asks the employee to look at those days. */
export function getReviewStart(timesheet: Timesheet): string {
  return addDays(timesheet.to, -REVIEW_LEAD_DAYS);
}
