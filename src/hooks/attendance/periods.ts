import type { DateRange } from '@muster/domain/api/fields';
import {
  getMonth,
  getMonthRange,
  getWeekRange,
} from '@muster/domain/time/calendar';

export const PERIOD_UNITS = ['day', 'week', 'month'] as const;

export type PeriodUnit = (typeof PERIOD_UNITS)[number];

export function getPeriodRange(unit: PeriodUnit, date: string): DateRange {
  switch (unit) {
    case 'day':
      return { from: date, to: date };
    case 'week':
      return getWeekRange(date);
    case 'month':
      return getMonthRange(getMonth(date));
  }
}

/** The month of `date` in whole weeks, which contains every period of `date`. */
export function getCalendarRange(date: string): DateRange {
  const { from, to } = getPeriodRange('month', date);
  return { from: getWeekRange(from).from, to: getWeekRange(to).to };
}
