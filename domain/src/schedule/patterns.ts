import { countDaysBetween } from '../time/calendar';
import type { ShiftPattern } from './pattern-schemas';
import type { Shift, ShiftTerms } from './schemas';

/** Lasts until the employee's next period starts. */
export interface PatternPeriod {
  starts_on: string;
  /** Null once the employee's pattern has been ended. */
  pattern: Pick<ShiftPattern, 'days' | 'works_on_holidays'> | null;
}

/** `periods` are ordered latest first. */
export function findPatternShift(
  periods: PatternPeriod[],
  date: string,
): (ShiftTerms & Pick<Shift, 'works_on_holiday'>) | undefined {
  const period = periods.find(({ starts_on }) => starts_on <= date);
  if (!period?.pattern) {
    return undefined;
  }
  const { days, works_on_holidays } = period.pattern;
  const day = days[countDaysBetween(period.starts_on, date) % days.length];
  return (
    day && {
      ...day,
      works_on_holiday: works_on_holidays && day.kind === 'work',
    }
  );
}
