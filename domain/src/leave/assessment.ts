import type { Violation } from '../api/errors';
import { sumBy } from '../collections/sum-by';
import { containsInstant } from '../schedule/interval';
import {
  getLeaveInterval,
  listLeaveOn,
  type LeavePeriod,
} from '../schedule/leave-interval';
import type { DayPlan } from '../schedule/schemas';
import { getShiftInterval } from '../schedule/shift-interval';
import {
  findOverdrawnBalance,
  projectBalances,
  type ProjectedBalance,
  type YearBalance,
} from './balance';
import {
  FULL_DAY_HOURS,
  countLeave,
  getDailyHours,
  type LeaveCount,
} from './count';
import { doesLeaveOverlap } from './overlap';

export interface LeaveAssessmentInputs {
  timeZone: string;
  allowsHourly: boolean;
  /** Exactly the dates from `start_date` to `end_date`. */
  plans: DayPlan[];
  /** The employee's other pending and approved requests. */
  otherLeave: LeavePeriod[];
  /** The requested type's balances, for the years of the request. */
  balances: YearBalance[];
}

export interface LeaveAssessment {
  count: LeaveCount;
  projectedBalances: ProjectedBalance[];
  /** The first rule that refuses the request, or null. */
  violation: Violation | null;
}

function isInsideShift(
  leave: LeavePeriod,
  plan: DayPlan,
  timeZone: string,
): boolean {
  const shift = getShiftInterval(plan, timeZone);
  const interval = getLeaveInterval(leave, plan, timeZone);
  return (
    shift !== null &&
    interval !== null &&
    containsInstant(shift, interval.startMs) &&
    containsInstant(shift, interval.endMs)
  );
}

function checkWorkDays({ plans }: LeaveAssessmentInputs): Violation | null {
  if (plans.some(plan => plan.kind === 'work')) {
    return null;
  }
  return {
    code: 'leave_no_work_days',
    message: 'The request counts 0 hours: it covers only days off.',
    field: 'end_date',
  };
}

function checkHourlyLeave(
  leave: LeavePeriod,
  { allowsHourly, plans, timeZone }: LeaveAssessmentInputs,
): Violation | null {
  if (leave.unit !== 'hourly') {
    return null;
  }
  if (!allowsHourly) {
    return {
      code: 'leave_hourly_not_allowed',
      message: 'The leave type does not allow hourly leave.',
      field: 'unit',
    };
  }
  if (!plans.every(plan => isInsideShift(leave, plan, timeZone))) {
    return {
      code: 'leave_outside_shift',
      message: 'Hourly leave must start and end inside the shift.',
      field: 'start_time',
    };
  }
  return null;
}

function checkOtherLeave(
  leave: LeavePeriod,
  { otherLeave, plans, timeZone }: LeaveAssessmentInputs,
): Violation | null {
  if (
    otherLeave.some(other => doesLeaveOverlap(leave, other, plans, timeZone))
  ) {
    return {
      code: 'leave_overlap',
      message: 'The request overlaps a pending or approved request.',
      field: 'end_date',
    };
  }
  const getHoursOn = (plan: DayPlan) =>
    sumBy(listLeaveOn([leave, ...otherLeave], plan), getDailyHours);
  if (plans.some(plan => getHoursOn(plan) > FULL_DAY_HOURS)) {
    return {
      code: 'leave_daily_limit',
      message: `The requests of one date must not exceed ${FULL_DAY_HOURS} hours.`,
      field: 'end_date',
    };
  }
  return null;
}

function checkBalances(balances: ProjectedBalance[]): Violation | null {
  const overdrawn = findOverdrawnBalance(balances);
  if (!overdrawn) {
    return null;
  }
  const { year, hours, availableHours } = overdrawn;
  return {
    code: 'leave_balance_exceeded',
    message: `The request exceeds the ${year} balance: it counts ${hours} hours, and ${availableHours} remain.`,
    field: 'end_date',
  };
}

/** The form previews this result; the server decides by it. */
export function assessLeave(
  leave: LeavePeriod,
  inputs: LeaveAssessmentInputs,
): LeaveAssessment {
  const count = countLeave(leave, inputs.plans, inputs.timeZone);
  const projectedBalances = projectBalances(count.charges, inputs.balances);
  const violation =
    checkWorkDays(inputs) ??
    checkHourlyLeave(leave, inputs) ??
    checkOtherLeave(leave, inputs) ??
    checkBalances(projectedBalances);
  return { count, projectedBalances, violation };
}
