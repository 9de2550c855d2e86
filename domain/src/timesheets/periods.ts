import { z } from 'zod';
import { dateSchema, monthSchema } from '../api/fields';
import { addDays, addMonths, getMonth } from '../time/calendar';

export const payPeriodSchema = z.object({
  /** The month in which the period ends. */
  month: monthSchema,
  from: dateSchema,
  to: dateSchema,
});

export type PayPeriod = z.infer<typeof payPeriodSchema>;

export interface PayCalendar {
  startDay: number;
  /** Consecutive, oldest first. */
  closedPeriods: PayPeriod[];
}

/**
 * Two periods share each boundary and a closed period fixes both of its own, so
 * a new start day leaves no date out and none in two periods.
 */
function getFirstDate(
  { startDay, closedPeriods }: PayCalendar,
  month: string,
): string {
  const previousMonth = addMonths(month, -1);
  const closed = closedPeriods.find(
    period => period.month === month || period.month === previousMonth,
  );
  if (closed) {
    return closed.month === month ? closed.from : addDays(closed.to, 1);
  }
  return startDay === 1
    ? `${month}-01`
    : addDays(`${previousMonth}-01`, startDay - 1);
}

export function getPayPeriod(calendar: PayCalendar, month: string): PayPeriod {
  return {
    month,
    from: getFirstDate(calendar, month),
    to: addDays(getFirstDate(calendar, addMonths(month, 1)), -1),
  };
}

export function getPayPeriodOn(calendar: PayCalendar, date: string): PayPeriod {
  const period = getPayPeriod(calendar, getMonth(date));
  return date <= period.to
    ? period
    : getPayPeriod(calendar, addMonths(period.month, 1));
}

/** The period of `today` and the one before it, oldest first, by the start day alone. */
export function listRecentMonths(
  startDay: number,
  today: string,
): [string, string] {
  const { month } = getPayPeriodOn({ startDay, closedPeriods: [] }, today);
  return [addMonths(month, -1), month];
}
