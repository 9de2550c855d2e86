import type { Violation } from '../api/errors';
import { getYear } from '../time/calendar';

const MIN_AGE_YEARS = 14;
const MAX_AGE_YEARS = 100;

export const BIRTH_DATE_VIOLATION: Violation = {
  code: 'implausible_birth_date',
  message: `date_of_birth must give an age of ${MIN_AGE_YEARS} to ${MAX_AGE_YEARS} years.`,
};

export function isPlausibleBirthDate(
  birthDate: string,
  today: string,
): boolean {
  const isBeforeBirthday = today.slice(5) < birthDate.slice(5);
  const ageYears =
    getYear(today) - getYear(birthDate) - (isBeforeBirthday ? 1 : 0);
  return ageYears >= MIN_AGE_YEARS && ageYears <= MAX_AGE_YEARS;
}
