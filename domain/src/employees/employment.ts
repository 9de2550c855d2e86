import type { Employee } from './schemas';

/** `joined_on` and `left_on` are the latest period. */
export type Employment = Pick<
  Employee,
  'joined_on' | 'left_on' | 'earlier_periods'
>;

/** Whether `date` lies in one of the person's employment periods. */
export function isEmployedOn(employment: Employment, date: string): boolean {
  return [employment, ...employment.earlier_periods].some(
    ({ joined_on, left_on }) => joined_on <= date && date <= (left_on ?? date),
  );
}
