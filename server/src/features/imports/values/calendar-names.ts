import { toComparisonKey } from '../sheet/synonyms';

// en-GB adds "Sept".
const LOCALES = ['en-US', 'en-GB', 'es', 'hi', 'bn'];

function listNameKeys(part: 'month' | 'weekday', epochMs: number): string[] {
  return LOCALES.flatMap(locale =>
    ['long', 'short'].map(length =>
      toComparisonKey(
        new Date(epochMs).toLocaleDateString(locale, {
          [part]: length,
          timeZone: 'UTC',
        }),
      ),
    ),
  );
}

const MONTH_NUMBERS = new Map(
  Array.from({ length: 12 }, (_item, index) =>
    listNameKeys('month', Date.UTC(2000, index)).map(
      key => [key, index + 1] as const,
    ),
  ).flat(),
);

const WEEKDAY_KEYS = new Set([
  ...Array.from({ length: 7 }, (_item, index) =>
    listNameKeys('weekday', Date.UTC(2000, 0, index + 1)),
  ).flat(),
  ...['tues', 'weds', 'thur', 'thurs'],
]);

/** 1 for January. */
export function findMonthNumber(word: string): number | undefined {
  return MONTH_NUMBERS.get(toComparisonKey(word));
}

export function isWeekdayName(word: string): boolean {
  return WEEKDAY_KEYS.has(toComparisonKey(word));
}

/** Also true for initials, such as "M" and "Th". */
export function isWeekdayHeading(text: string): boolean {
  return isWeekdayName(text) || /^(mo?|t[uh]?|we?|fr?|s[au]?)$/i.test(text);
}
