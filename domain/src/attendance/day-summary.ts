import { sumBy } from '../collections/sum-by';
import { isOpenAt, type WorkInterval } from '../punches/work-interval';
import { countMinutesBetween, type Interval } from '../schedule/interval';
import { listLeaveOn } from '../schedule/leave-interval';
import type { DayPlan } from '../schedule/schemas';
import { settlePlan } from '../schedule/unpublished';
import { toIsoInstant } from '../time/calendar';
import type { DayRecords } from './day-records';
import { getExpectedWork } from './expected-work';
import { getEarlyBreakdown, getLateBreakdown } from './punctuality';
import type {
  AttendanceInputs,
  DayStatus,
  DayInterval,
  DaySummary,
} from './schemas';

function getIntervalState(
  interval: WorkInterval,
  nowMs: number,
): DayInterval['state'] {
  if (interval.out) {
    return 'closed';
  }
  return isOpenAt(interval, nowMs) ? 'open' : 'overdue';
}

function summarizeInterval(interval: WorkInterval, nowMs: number): DayInterval {
  const state = getIntervalState(interval, nowMs);
  const { isPending } = interval;
  const elapsedMinutes = countMinutesBetween(
    interval.in.atMs,
    interval.out?.atMs ?? nowMs,
  );
  return {
    in_at: toIsoInstant(interval.in.atMs),
    out_at: interval.out && toIsoInstant(interval.out.atMs),
    state,
    is_pending: isPending,
    minutes: isPending || state === 'overdue' ? 0 : Math.max(0, elapsedMinutes),
  };
}

function sumMinutes(
  intervals: DayInterval[],
  state: DayInterval['state'],
): number {
  return sumBy(intervals, interval =>
    interval.state === state ? interval.minutes : 0,
  );
}

function getAttendedStatus(intervals: DayInterval[]): DayStatus {
  if (intervals.some(interval => interval.state === 'open')) {
    return 'working';
  }
  const isComplete = intervals.every(
    interval => interval.state === 'closed' && !interval.is_pending,
  );
  return isComplete ? 'present' : 'missing_punch';
}

function getUnattendedStatus(
  plan: DayPlan,
  expected: Interval | null,
  hasLeave: boolean,
  nowMs: number,
): DayStatus {
  if (plan.kind === 'unpublished') {
    return hasLeave ? 'on_leave' : 'none';
  }
  if (plan.kind !== 'work') {
    return plan.kind;
  }
  if (!expected) {
    return 'on_leave';
  }
  return plan.is_attendance_required && nowMs >= expected.endMs
    ? 'absent'
    : 'none';
}

export function summarizeDay(
  scheduledPlan: DayPlan,
  records: DayRecords,
  inputs: AttendanceInputs,
  nowMs: number,
): DaySummary {
  const plan = settlePlan(scheduledPlan, inputs.approved_leave, nowMs);
  const leave = listLeaveOn(inputs.approved_leave, plan);
  const expected = getExpectedWork(plan, inputs);
  const firstIn = records.intervals[0]?.in ?? null;
  const lastOut = records.intervals.at(-1)?.out ?? null;
  const late = getLateBreakdown(expected, firstIn, plan.late_grace_min);
  const early = getEarlyBreakdown(expected, lastOut, nowMs);
  const intervals = records.intervals.map(interval =>
    summarizeInterval(interval, nowMs),
  );
  return {
    date: plan.date,
    status:
      intervals.length > 0
        ? getAttendedStatus(intervals)
        : getUnattendedStatus(plan, expected, leave.length > 0, nowMs),
    is_employed: plan.is_employed,
    plan,
    worked_minutes: sumMinutes(intervals, 'closed'),
    open_minutes: sumMinutes(intervals, 'open'),
    expected_minutes: plan.is_employed && expected ? expected.minutes : 0,
    late_minutes: late?.minutes ?? 0,
    early_minutes: early?.minutes ?? 0,
    late_breakdown: late,
    early_breakdown: early,
    stretches: intervals,
    punches: records.punches,
    extra_punches: records.unpairedPunches,
    voided_punches: records.voidedPunches,
    pending_regularizations: records.proposals,
    leave,
  };
}
