import type { DayStatus, DaySummary } from '@muster/domain/attendance/schemas';

/** A day's status, refined into the one fact that the employee should notice. */
export type DayOutcome = DayStatus | 'late' | 'early' | 'pending';

/** Early minutes are time left, not a departure, until the shift has ended. */
export function getLeftEarlyMinutes(day: DaySummary): number {
  return day.early_breakdown?.has_shift_ended ? day.early_minutes : 0;
}

/** Includes the open work interval, which `worked_minutes` does not. */
export function getElapsedMinutes(day: DaySummary): number {
  return day.worked_minutes + day.open_minutes;
}

export function getDayOutcome(day: DaySummary): DayOutcome {
  if (day.status === 'missing_punch') {
    const isOverdue = day.stretches.some(({ state }) => state === 'overdue');
    return isOverdue ? 'missing_punch' : 'pending';
  }
  if (day.status !== 'working' && day.pending_regularizations.length > 0) {
    return 'pending';
  }
  if (day.late_minutes > 0) {
    return 'late';
  }
  return getLeftEarlyMinutes(day) > 0 ? 'early' : day.status;
}

/** Part-day leave marks a day that has no outcome yet, since the legend counts it. */
export function getCalendarOutcome(day: DaySummary): DayOutcome {
  const outcome = getDayOutcome(day);
  return outcome === 'none' && day.leave.length > 0 ? 'on_leave' : outcome;
}

export function needsRegularization(day: DaySummary): boolean {
  const outcome = getDayOutcome(day);
  return outcome === 'missing_punch' || outcome === 'absent';
}
