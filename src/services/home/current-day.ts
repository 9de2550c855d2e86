import { computeAttendance } from '@muster/domain/attendance/compute';
import { getCurrentWorkDate } from '@muster/domain/attendance/current-shift';
import { getExpectedWork } from '@muster/domain/attendance/expected-work';
import type {
  AttendanceInputs,
  DaySummary,
} from '@muster/domain/attendance/schemas';
import type { Profile } from '@muster/domain/employees/schemas';
import type { Interval } from '@muster/domain/schedule/interval';
import { addFallbackPlans } from './fallback-plans';

export type DayPhase =
  | 'before_shift'
  | 'shift_started'
  | 'punched_in'
  | 'on_break'
  | 'punched_out'
  | 'missing_punch'
  | 'absent'
  | 'on_leave'
  | 'week_off'
  | 'holiday'
  | 'unpublished';

export interface CurrentDay {
  summary: DaySummary;
  phase: DayPhase;
  /** The shift less approved leave at its ends; null when no work is expected. */
  shift: Interval | null;
  /** The next shift to start, if the known plans hold one. */
  nextShift: (Interval & { siteName: string | null }) | undefined;
}

function getDayPhase(
  { status, plan, stretches, early_breakdown: early }: DaySummary,
  shift: Interval | null,
  nowMs: number,
): DayPhase {
  switch (status) {
    case 'working':
      return 'punched_in';
    case 'none':
      if (plan.kind === 'unpublished') {
        return 'unpublished';
      }
      return shift && nowMs < shift.startMs ? 'before_shift' : 'shift_started';
    case 'present':
    case 'missing_punch':
      if (stretches.some(interval => interval.state === 'overdue')) {
        return 'missing_punch';
      }
      return early && !early.has_shift_ended ? 'on_break' : 'punched_out';
    default:
      return status;
  }
}

/** The work day in progress, which after midnight can still be yesterday's. */
export function getCurrentDay(
  inputs: AttendanceInputs,
  profile: Profile,
  nowMs: number,
): CurrentDay {
  const date = getCurrentWorkDate(inputs, nowMs);
  const [summary] = computeAttendance(
    { ...addFallbackPlans(inputs, profile, date), from: date, to: date },
    nowMs,
  ).days;
  if (!summary) {
    throw new RangeError(`inputs has no plan for date ${date}.`);
  }

  const shift = getExpectedWork(summary.plan, inputs);
  const nextShift = inputs.plans
    .flatMap(plan => {
      const work = getExpectedWork(plan, inputs);
      return work ? { ...work, siteName: plan.site_name } : [];
    })
    .find(candidate => candidate.startMs > nowMs);
  return {
    summary,
    phase: getDayPhase(summary, shift, nowMs),
    shift,
    nextShift,
  };
}
