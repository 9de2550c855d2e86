import {
  MAX_DATE,
  MAX_RANGE_DAYS,
  type DateRange,
} from '@muster/domain/api/fields';
import { groupBy } from '@muster/domain/collections/group-by';
import { getLastNotifiedDate } from '@muster/domain/schedule/plan-changes';
import type { Shift } from '@muster/domain/schedule/schemas';
import { addDays, listDates } from '@muster/domain/time/calendar';
import { getEnclosingRange } from '@muster/domain/time/date-range';
import type { Write } from '../../core/writes/run-write';
import { listEmployeeIds } from './queries';

/** The plans that a write can change. */
export interface PlanScope {
  /** The dates to compare, in order. */
  datesByEmployee: Map<string, string[]>;
  /** The dates whose leave is recounted. */
  range: DateRange;
}

export function buildShiftScope(
  shifts: Pick<Shift, 'employee_id' | 'date'>[],
): PlanScope {
  const datesByEmployee = new Map<string, string[]>();
  for (const [id, group] of groupBy(shifts, shift => shift.employee_id)) {
    datesByEmployee.set(id, group.map(shift => shift.date).sort());
  }
  return { datesByEmployee, range: getEnclosingRange(shifts) };
}

/** Every date from `from` on. Of the past, at most the last year is compared. */
export function buildScopeFrom(
  { today }: Write,
  from: string,
  employeeIds: string[],
): PlanScope {
  const dates = listDates(
    addDays(today, -MAX_RANGE_DAYS),
    getLastNotifiedDate(today),
  ).filter(date => date >= from);
  return {
    datesByEmployee: new Map(employeeIds.map(id => [id, dates])),
    range: { from, to: MAX_DATE },
  };
}

/** Everyone's dates from today on. */
export async function loadCompanyScope(write: Write): Promise<PlanScope> {
  const employeeIds = await listEmployeeIds(write.db, write.actor.companyId);
  return buildScopeFrom(write, write.today, employeeIds);
}

/** Covers everyone, since a shift can put anyone at a holiday's site. */
export async function loadHolidayScope(
  { db, actor }: Write,
  holidays: { date: string }[],
): Promise<PlanScope> {
  const employeeIds = await listEmployeeIds(db, actor.companyId);
  const dates = [...new Set(holidays.map(holiday => holiday.date))].sort();
  return {
    datesByEmployee: new Map(employeeIds.map(id => [id, dates])),
    range: getEnclosingRange(holidays),
  };
}
