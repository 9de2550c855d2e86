import { toComparisonKey } from '../sheet/synonyms';

// en-GB adds "Sept".
const LOCALES = ['en-US', 'en-GB', 'es', 'hi', 'bn'];

/** Maps each name of `dates` to the position of its date, from 1. */
function indexNames(part: 'month' | 'weekday', dates: Date[]) {
  const numbersByKey = new Map<string, number>();
  for (const locale of LOCALES) {
    for (const length of ['long', 'short']) {
      const { format } = new Intl.DateTimeFormat(locale, { [part]: length });
      const keys = dates.map(format).map(toComparisonKey);
      keys.forEach((key, index) => numbersByKey.set(key, index + 1));
    }
  }
  return numbersByKey;
}

const MONTHS = [...Array(12).keys()].map(month => new Date(2000, month, 15));
const WEEK = [...Array(7).keys()].map(day => new Date(2000, 0, day + 1));
const MONTH_NUMBERS = indexNames('month', MONTHS);
const WEEKDAY_NUMBERS = indexNames('weekday', WEEK);

/** 1 for January. */
export function findMonthNumber(word: string): number | undefined {
  return MONTH_NUMBERS.get(toComparisonKey(word));
}

export function isWeekdayName(word: string): boolean {
  const key = toComparisonKey(word);
  return WEEKDAY_NUMBERS.has(key) || /^(tues|weds|thurs?)$/.test(key);
}

/** Also true for initials, such as "M" and "Th". */
export function isWeekdayHeading(text: string): boolean {
  return isWeekdayName(text) || /^(mo?|t[uh]?|we?|fr?|s[au]?)$/i.test(text);
}
