import type { Violation } from '../api/errors';
import { hasLeft, type Employment } from './employment';
import type { Employee, EmployeePatch } from './schemas';

type EmploymentState = Employment & Pick<Employee, 'active'>;

/** A new employee's, before their own fields are applied. */
export function buildEmployment(today: string): EmploymentState {
  return { joined_on: today, left_on: null, earlier_periods: [], active: true };
}

/** The first day of the period that `patch` starts after `leftOn`, if it starts one. */
function findRejoiningDate(
  previous: EmploymentState,
  leftOn: string,
  patch: EmployeePatch,
  today: string,
): string | undefined {
  if (patch.joined_on && patch.joined_on > leftOn) {
    return patch.joined_on;
  }
  if (!patch.active || patch.left_on !== undefined || !hasLeft(leftOn, today)) {
    return undefined;
  }
  const isNewDate = patch.joined_on && patch.joined_on !== previous.joined_on;
  return isNewDate ? patch.joined_on : today;
}

function revisePeriods(
  previous: EmploymentState,
  patch: EmployeePatch,
  today: string,
): Employment {
  const { joined_on, left_on, earlier_periods } = previous;
  const canStartPeriod =
    left_on !== null && joined_on <= today && !patch.earlier_periods;
  const rejoinedOn =
    canStartPeriod && findRejoiningDate(previous, left_on, patch, today);
  if (canStartPeriod && rejoinedOn) {
    return {
      joined_on: rejoinedOn,
      left_on: patch.left_on ?? null,
      earlier_periods: [...earlier_periods, { joined_on, left_on }],
    };
  }
  const keptLeftOn = patch.active && !previous.active ? null : left_on;
  return {
    joined_on: patch.joined_on ?? joined_on,
    left_on: patch.left_on === undefined ? keptLeftOn : patch.left_on,
    earlier_periods: patch.earlier_periods ?? earlier_periods,
  };
}

/**
 * The employment after an admin's `patch`. Reactivating after a past `left_on`
 * starts a new period, whereas `left_on: null` undoes the departure.
 */
export function reviseEmployment(
  previous: EmploymentState,
  patch: EmployeePatch,
  today: string,
): EmploymentState {
  const employment = revisePeriods(previous, patch, today);
  const active = patch.active ?? (previous.active || patch.left_on === null);
  if (active || employment.left_on) {
    return { ...employment, active };
  }
  // Without `left_on`, a deactivated employee would be absent on every later day.
  const lastDay = previous.active ? today : (previous.left_on ?? today);
  const { joined_on } = employment;
  return {
    ...employment,
    active,
    left_on: lastDay > joined_on ? lastDay : joined_on,
  };
}

export function checkEmployment(employment: Employment): Violation | null {
  let previousLeftOn = '';
  for (const period of [...employment.earlier_periods, employment]) {
    const { joined_on, left_on } = period;
    const isLatest = period === employment;
    if (left_on !== null && left_on < joined_on) {
      return {
        code: 'left_before_joined',
        message: `The leaving date, ${left_on}, is before the joining date, ${joined_on}.`,
        field: isLatest ? 'left_on' : 'earlier_periods',
      };
    }
    if (joined_on <= previousLeftOn) {
      return {
        code: 'employment_overlap',
        message: `The joining date, ${joined_on}, is not after the previous leaving date, ${previousLeftOn}.`,
        field: isLatest ? 'joined_on' : 'earlier_periods',
      };
    }
    previousLeftOn = left_on ?? '';
  }
  return null;
}
