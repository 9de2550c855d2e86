import { addDays, getYear } from '../time/calendar';
import type { AccrualPolicy, LeaveType, LeaveTypePatch } from './type-schemas';

export function getDefaultTypeFields(today: string) {
  return {
    allow_hourly: false,
    paid: true,
    limited: true,
    accrual: 'none',
    hours_per_year: 0,
    carry_forward_max_hours: 0,
    accrual_starts_on: `${getYear(today)}-01-01`,
    earlier_policies: [],
    earlier_pay: [],
  } satisfies Partial<LeaveType>;
}

export function getAccrualPolicyOn(
  type: LeaveType,
  date: string,
): AccrualPolicy {
  return type.earlier_policies.find(policy => date <= policy.last_date) ?? type;
}

/** Whether a new request that starts on `date` is paid. */
export function isPaidOn(type: LeaveType, date: string): boolean {
  return (type.earlier_pay.find(pay => date <= pay.last_date) ?? type).paid;
}

/** Without `effective_on`, a patch of `paid` applies to every new request. */
export function reviseEarlierPay(
  stored: LeaveType,
  { paid, effective_on }: LeaveTypePatch,
): LeaveType['earlier_pay'] {
  if (paid === undefined) {
    return stored.earlier_pay;
  }
  if (!effective_on) {
    return [];
  }
  const lastDate = addDays(effective_on, -1);
  return [
    ...stored.earlier_pay.filter(pay => pay.last_date < lastDate),
    { paid: isPaidOn(stored, lastDate), last_date: lastDate },
  ];
}

export function getEffectiveDate(patch: LeaveTypePatch, today: string): string {
  return patch.effective_on ?? addDays(today, 1);
}

function arePoliciesEqual(first: AccrualPolicy, second: AccrualPolicy) {
  return (
    first.accrual === second.accrual &&
    first.hours_per_year === second.hours_per_year &&
    first.carry_forward_max_hours === second.carry_forward_max_hours
  );
}

/** The policies of `type`, cut off after `lastDate`. */
function listPoliciesUntil(type: LeaveType, lastDate: string) {
  const { accrual, hours_per_year, carry_forward_max_hours } =
    getAccrualPolicyOn(type, lastDate);
  return [
    ...type.earlier_policies.filter(policy => policy.last_date < lastDate),
    { accrual, hours_per_year, carry_forward_max_hours, last_date: lastDate },
  ];
}

/**
 * The dated fields of a type that changes from `stored` to `revised`. A new
 * policy leaves past credits as they were, but a first one covers earlier time:
 * otherwise a type that starts to accrue in January would be empty for a year.
 */
export function datePolicyChange(
  stored: LeaveType,
  revised: LeaveType,
  patch: LeaveTypePatch,
  today: string,
): Partial<LeaveType> {
  if (!patch.effective_on && arePoliciesEqual(stored, revised)) {
    return {};
  }
  const lastDate = addDays(getEffectiveDate(patch, today), -1);
  const policies = listPoliciesUntil(stored, lastDate);
  const hasAccrued = policies.some(
    policy => policy.accrual !== 'none' && policy.hours_per_year > 0,
  );
  if (hasAccrued || patch.effective_on) {
    // A patch of `paid` alone must not backdate the policy with it.
    const namesPolicy = [
      patch.accrual,
      patch.hours_per_year,
      patch.carry_forward_max_hours,
    ].some(value => value !== undefined);
    return namesPolicy ? { earlier_policies: policies } : {};
  }

  const { accrual, hours_per_year } = revised;
  const hasCarried = policies.some(
    policy => policy.carry_forward_max_hours > 0,
  );
  const yearStart = getDefaultTypeFields(today).accrual_starts_on;
  const keepsStart =
    patch.accrual_starts_on || stored.accrual_starts_on > yearStart;
  return {
    accrual_starts_on: keepsStart ? revised.accrual_starts_on : yearStart,
    earlier_policies: hasCarried
      ? policies.map(policy => ({ ...policy, accrual, hours_per_year }))
      : [],
  };
}
