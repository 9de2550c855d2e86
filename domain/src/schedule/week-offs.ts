import { z } from 'zod';
import { WEEKDAYS, getWeekday } from '../time/calendar';

const OCCURRENCES = ['', '1', '2', '3', '4', '5'] as const;

const WEEK_OFFS = WEEKDAYS.flatMap(weekday =>
  OCCURRENCES.map(occurrence => `${weekday}${occurrence}` as const),
);

/** `sat` is every Saturday, and `sat2` the second Saturday of each month. */
export const weekOffsSchema = z
  .array(
    z.enum(
      WEEK_OFFS,
      'Expected a weekday such as sat, or sat2 for the second Saturday of a month.',
    ),
  )
  .max(WEEK_OFFS.length);

export function isUsualWeekOff(weekOffs: string[], date: string): boolean {
  const weekday = getWeekday(date);
  const occurrence = Math.ceil(Number(date.slice(8)) / WEEKDAYS.length);
  return (
    weekOffs.includes(weekday) || weekOffs.includes(`${weekday}${occurrence}`)
  );
}
