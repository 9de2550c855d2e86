import type { Violation } from '../api/errors';
import { sumBy } from '../collections/sum-by';
import { containsInstant } from '../schedule/interval';
import {
  coversDate,
  getLeaveInterval,
  listLeaveOn,
  type LeavePeriod,
} from '../schedule/leave-interval';
import type { DayPlan } from '../schedule/schemas';
import { getShiftInterval } from '../schedule/shift-interval';
import { buildAccount } from './account';
import {
  FULL_DAY_HOURS,
  countLeave,
  getDailyHours,
  isChargedOn,
  listChargedLeave,
  type LeaveCount,
} from './count';
import type { LeaveEntry, LeaveLedger } from './ledger-schemas';
import { doesLeaveOverlap } from './overlap';
import {
  checkBalances,
  projectBalances,
  type ProjectedBalance,
} from './spending';
import { toLeavePeriod } from './terms';
import type { LeaveType } from './type-schemas';

export interface LeaveAssessmentInputs {
  type: LeaveType;
  /** Starts no later than the year of `start_date`, and omits this request. */
  ledger: LeaveLedger;
  /** Exactly the dates from `start_date` to `end_date`. */
  plans: DayPlan[];
  /** Those of the dates that the employee has worked in full. */
  workedDates: string[];
}

export interface LeaveAssessment {
  count: LeaveCount;
  /** Empty for an unlimited type. */
  projectedBalances: ProjectedBalance[];
  /** The first rule that refuses the request, or null. */
  violation: Violation | null;
}

/** False for a date whose shift is not published yet. */
function isOutsideShift(leave: LeavePeriod, plan: DayPlan): boolean {
  const shift = getShiftInterval(plan, plan.timezone);
  const interval = getLeaveInterval(leave, plan, plan.timezone);
  return (
    shift !== null &&
    interval !== null &&
    !(
      containsInstant(shift, interval.startMs) &&
      containsInstant(shift, interval.endMs)
    )
  );
}

function checkDates(
  leave: LeavePeriod,
  { plans, workedDates }: LeaveAssessmentInputs,
): Violation | null {
  const unemployedPlan = plans.find(
    plan => !plan.is_employed && coversDate(leave, plan.date),
  );
  if (unemployedPlan) {
    return {
      code: 'leave_outside_employment',
      message: `${unemployedPlan.date} lies outside the employment.`,
      field: 'end_date',
    };
  }
  if (plans.every(plan => listLeaveOn([leave], plan).length === 0)) {
    return {
      code: 'leave_no_work_days',
      message: 'The request counts 0 hours: it covers only days off.',
      field: 'end_date',
    };
  }
  const workedDate = workedDates.find(date => coversDate(leave, date));
  if (workedDate && leave.unit === 'full') {
    return {
      code: 'leave_day_worked',
      message: `${workedDate} was worked in full.`,
      field: 'end_date',
    };
  }
  return null;
}

function checkHourlyLeave(
  leave: LeavePeriod,
  { type, plans }: LeaveAssessmentInputs,
): Violation | null {
  if (leave.unit !== 'hourly') {
    return null;
  }
  if (!type.allow_hourly) {
    return {
      code: 'leave_hourly_not_allowed',
      message: 'The leave type does not allow hourly leave.',
      field: 'unit',
    };
  }
  if (plans.some(plan => isOutsideShift(leave, plan))) {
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
  { ledger, plans }: LeaveAssessmentInputs,
): Violation | null {
  const otherLeave = ledger.requests.map(toLeavePeriod);
  if (otherLeave.some(other => doesLeaveOverlap(leave, other, plans))) {
    return {
      code: 'leave_overlap',
      message: 'The request overlaps a pending or approved request.',
      field: 'end_date',
    };
  }
  const getHoursOn = (plan: DayPlan) =>
    sumBy(
      [
        ...listChargedLeave([leave], plan),
        ...listChargedLeave(otherLeave, plan),
      ],
      getDailyHours,
    );
  if (plans.some(plan => getHoursOn(plan) > FULL_DAY_HOURS)) {
    return {
      code: 'leave_daily_limit',
      message: `The requests of one date must not exceed ${FULL_DAY_HOURS} hours.`,
      field: 'end_date',
    };
  }
  return null;
}

function projectLeave(
  leave: LeavePeriod,
  { type, ledger, plans }: LeaveAssessmentInputs,
): ProjectedBalance[] {
  const hours = -getDailyHours(leave);
  const charges = plans
    .filter(plan => isChargedOn(leave, plan))
    .map(({ date }): LeaveEntry => ({ date, kind: 'leave', hours }));
  return type.limited
    ? projectBalances(buildAccount(ledger, type), charges)
    : [];
}

/** The form previews this result; the server decides by it. */
export function assessLeave(
  leave: LeavePeriod,
  inputs: LeaveAssessmentInputs,
): LeaveAssessment {
  const projectedBalances = projectLeave(leave, inputs);
  const violation =
    checkDates(leave, inputs) ??
    checkHourlyLeave(leave, inputs) ??
    checkOtherLeave(leave, inputs) ??
    checkBalances(projectedBalances, 'end_date');
  const count = countLeave(leave, inputs.plans);
  return { count, projectedBalances, violation };
}
