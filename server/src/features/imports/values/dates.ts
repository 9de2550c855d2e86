import { dateSchema } from '@muster/domain/api/fields';
import { normalizeDigits } from '@muster/domain/text/digits';
import { getYear } from '@muster/domain/time/calendar';
import type { DateOrder } from '@muster/domain/imports/schemas';
import { findMonthNumber, isWeekdayName } from './calendar-names';

const MAX_YEARS_AHEAD = 10;

// With a UTC offset only midnight is dropped: at any other time, the date
// depends on the time zone that was meant.
const TIME_SUFFIX =
  /[T ](00:00(:00(\.0+)?)?(Z|[+-]\d\d:?\d\d)|\d\d?:\d\d(:\d\d(\.\d+)?)?( ?[ap]m)?)$/i;

/** As in "Jan-26-27" and "Jan 26 '27". */
const CLEAR_SHORT_YEAR = /([-/.])\d+\1\d\d|['’]\d\d/;

/** The date that a text means in each order. Undefined where it means none. */
export type DateReadings = Partial<Record<DateOrder, string>>;

/** "Tue, 26th of Jan 27" gives "26", "Jan" and "27". */
export function splitDateText(text: string): string[] {
  const tokens: string[] =
    normalizeDigits(text)
      .replace(TIME_SUFFIX, '')
      .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3')
      .replace(/(\d)(st|nd|rd|th)\b|\b(of|del?)\b/gi, '$1')
      .match(/\d+|[\p{L}\p{M}]+/gu) ?? [];
  // "mar" is both March and the Spanish Tuesday.
  return tokens.filter(
    token => findMonthNumber(token) || !isWeekdayName(token),
  );
}

/** A two-digit year lies in the hundred years that end ten years after `today`. */
export function expandYear(year: string, today: string): string {
  if (!/^\d\d$/.test(year)) {
    return year;
  }
  const latestYear = getYear(today) + MAX_YEARS_AHEAD;
  return String(latestYear - ((latestYear - Number(year)) % 100));
}

/** `month` is a number or a name. Returns undefined when there is no such date. */
export function buildDate(
  year: string,
  month: string,
  day: string,
): string | undefined {
  const monthDigits = String(findMonthNumber(month) ?? month);
  const date = `${year}-${monthDigits.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return dateSchema.safeParse(date).data;
}

export function readDateText(text: string, today: string): DateReadings {
  const [first, second, third, ...extraTokens] = splitDateText(text);
  if (!first || !second || !third || extraTokens.length > 0) {
    return {};
  }
  if (/^\d{4}$/.test(first)) {
    const date = buildDate(first, second, third);
    return { dmy: date, mdy: date };
  }
  // "Oct 28-29" and "Oct 28, 29" can be two days.
  if (
    findMonthNumber(first) &&
    third.length < 4 &&
    !CLEAR_SHORT_YEAR.test(text)
  ) {
    return {};
  }
  const year = expandYear(third, today);
  const dmy = buildDate(year, second, first);
  const mdy = buildDate(year, first, second);
  const hasMonthName = findMonthNumber(first) ?? findMonthNumber(second);
  return hasMonthName ? { dmy: dmy ?? mdy, mdy: dmy ?? mdy } : { dmy, mdy };
}

/** Also true for an incomplete or impossible date, such as "12 Feb". */
export function resemblesDate(text: string): boolean {
  const tokens = splitDateText(text);
  const isNumber = (token: string) => /^\d/.test(token);
  return (
    tokens.some(isNumber) &&
    tokens.every(token => isNumber(token) || findMonthNumber(token))
  );
}
