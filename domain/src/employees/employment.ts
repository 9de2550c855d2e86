import { addDays } from '../time/calendar';
import type { Employee } from './schemas';

const LEAVER_ACCESS_DAYS = 180;

/** `joined_on` and `left_on` are the latest period. */
export type Employment = Pick<
  Employee,
  'joined_on' | 'left_on' | 'earlier_periods'
>;

export function findEmploymentPeriod(employment: Employment, date: string) {
  return [employment, ...employment.earlier_periods].find(
    ({ joined_on, left_on }) => joined_on <= date && date <= (left_on ?? date),
  );
}

export function isEmployedOn(employment: Employment, date: string): boolean {
  return findEmploymentPeriod(employment, date) !== undefined;
}

/** The dates of the last period that began by `date`, or else of the first. */
export function getPeriodAsOf(employment: Employment, date: string) {
  const periods = [...employment.earlier_periods, employment];
  const { joined_on, left_on } =
    periods.filter(period => period.joined_on <= date).pop() ??
    periods[0] ??
    employment;
  return { joined_on, left_on };
}

export function hasLeft(leftOn: string | null, today: string): boolean {
  return leftOn !== null && leftOn < today;
}

/** The last date on which a leaver can sign in. */
export function getLastAccessDate(leftOn: string): string {
  return addDays(leftOn, LEAVER_ACCESS_DAYS);
}

export function hasAccessEnded(leftOn: string | null, today: string): boolean {
  return leftOn !== null && getLastAccessDate(leftOn) < today;
}
