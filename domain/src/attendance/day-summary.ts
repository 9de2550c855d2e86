import { sumBy } from '../collections/sum-by';
import { isStretchOpen, type Stretch } from '../punches/pairing';
import { countMinutesBetween, type Interval } from '../schedule/interval';
import { listLeaveOn } from '../schedule/leave-interval';
import type { DayPlan } from '../schedule/schemas';
import { toIsoInstant } from '../time/calendar';
import type { DayRecords } from './day-records';
import { getExpectedWork } from './expected-work';
import { getEarlyBreakdown, getLateBreakdown } from './punctuality';
import type {
  AttendanceInputs,
  DayStatus,
  DayStretch,
  DaySummary,
} from './schemas';

function getStretchState(stretch: Stretch, nowMs: number): DayStretch['state'] {
  if (stretch.out) {
    return 'closed';
  }
  return isStretchOpen(stretch, nowMs) ? 'open' : 'overdue';
}

function summarizeStretch(stretch: Stretch, nowMs: number): DayStretch {
  const state = getStretchState(stretch, nowMs);
  const isPending =
    stretch.in.source === 'pending' || stretch.out?.source === 'pending';
  const elapsedMinutes = countMinutesBetween(
    stretch.in.atMs,
    stretch.out?.atMs ?? nowMs,
  );
  return {
    in_at: toIsoInstant(stretch.in.atMs),
    out_at: stretch.out && toIsoInstant(stretch.out.atMs),
    state,
    is_pending: isPending,
    minutes: isPending || state === 'overdue' ? 0 : Math.max(0, elapsedMinutes),
  };
}

function sumMinutes(
  stretches: DayStretch[],
  state: DayStretch['state'],
): number {
  return sumBy(stretches, stretch =>
    stretch.state === state ? stretch.minutes : 0,
  );
}

function getAttendedStatus(stretches: DayStretch[]): DayStatus {
  if (stretches.some(stretch => stretch.state === 'open')) {
    return 'working';
  }
  const isComplete = stretches.every(
    stretch => stretch.state === 'closed' && !stretch.is_pending,
  );
  return isComplete ? 'present' : 'missing_punch';
}

function getUnattendedStatus(
  plan: DayPlan,
  expected: Interval | null,
  isEmployed: boolean,
  nowMs: number,
): DayStatus {
  if (plan.kind !== 'work') {
    return plan.kind;
  }
  if (!expected) {
    return 'on_leave';
  }
  return isEmployed && nowMs >= expected.endMs ? 'absent' : 'none';
}

export function summarizeDay(
  plan: DayPlan,
  records: DayRecords,
  inputs: AttendanceInputs,
  nowMs: number,
): DaySummary {
  const { date } = plan;
  const isEmployed =
    date >= inputs.joined_on &&
    (inputs.left_on === null || date <= inputs.left_on);
  const expected = getExpectedWork(plan, inputs);
  const firstIn = records.stretches[0]?.in ?? null;
  const lastOut = records.stretches[records.stretches.length - 1]?.out ?? null;
  const late = getLateBreakdown(expected, firstIn, plan.late_grace_min);
  const early = getEarlyBreakdown(expected, lastOut, nowMs);
  const stretches = records.stretches.map(stretch =>
    summarizeStretch(stretch, nowMs),
  );
  return {
    date,
    status:
      stretches.length > 0
        ? getAttendedStatus(stretches)
        : getUnattendedStatus(plan, expected, isEmployed, nowMs),
    is_employed: isEmployed,
    plan,
    worked_minutes: sumMinutes(stretches, 'closed'),
    open_minutes: sumMinutes(stretches, 'open'),
    expected_minutes: isEmployed && expected ? expected.minutes : 0,
    late_minutes: late?.minutes ?? 0,
    early_minutes: early?.minutes ?? 0,
    late_breakdown: late,
    early_breakdown: early,
    stretches,
    punches: records.punches,
    extra_punches: records.extraPunches,
    pending_regularizations: records.proposals,
    leave: listLeaveOn(inputs.approved_leave, plan),
  };
}
