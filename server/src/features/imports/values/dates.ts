import { dateSchema } from '@muster/domain/api/fields';
import { normalizeDigits } from '@muster/domain/text/digits';
import { countDaysBetween, getYear } from '@muster/domain/time/calendar';
import { CellError, getText, quoteCell, type Cell } from '../sheet/cells';
import { findMonthNumber, isWeekdayName } from './calendar-names';
import { createNotationParser, type Readings } from './notation';

const MAX_YEARS_AHEAD = 10;
const HALF_YEAR_DAYS = 183;

// With a UTC offset only midnight is dropped: at any other time, the date
// depends on the time zone that was meant.
const TIME_SUFFIX =
  /[T ](00:00(:00(\.0+)?)?(Z|[+-]\d\d:?\d\d)|\d\d?:\d\d(:\d\d(\.\d+)?)?( ?[ap]m)?)$/i;

/** As in "Jan-26-27" and "Jan 26 '27". */
const CLEAR_SHORT_YEAR = /([-/.])\d+\1\d\d|['’]\d\d/;

const NUMERIC_DATE = /(?<!\d)(\d{4}|\d\d?)([-/.])\d\d?\2(\d{4}|\d\d)(?!\d)/;

export interface DateOptions {
  today: string;
  date_order?: string;
}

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

function readDateText(text: string, today: string, titleYear = ''): Readings {
  const [first, second, third = titleYear, ...extraTokens] =
    splitDateText(text);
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

/** True if `text` holds a day or a month, even one that cannot be read. */
export function containsDate(text: string): boolean {
  const hasDateShape = /\p{L}|^(19|20)\d\d[01]\d[0-3]\d$/u.test(text);
  return NUMERIC_DATE.test(text) || (hasDateShape && resemblesDate(text));
}

/** `texts` share one date order. Those without a year lie in `titleYear`. */
export function createDateParser(
  texts: string[],
  { today, date_order }: DateOptions,
  titleYear?: string,
) {
  const parseText = createNotationParser(texts, {
    descriptions: {
      dmy: 'dates, which have the day first',
      mdy: 'dates, which have the month first',
    },
    readText: text => readDateText(text, today, titleYear),
    statedNotation: date_order,
    resolveAmbiguity(_text, reason) {
      throw new CellError(`${reason} No other date shows the date order.`, {
        option: 'date_order',
        choices: ['dmy', 'mdy'],
      });
    },
  });
  let previousDate: string | undefined;

  return (cell: Cell): string => {
    const text = getText(cell);
    const date = parseText(text);
    if (!date) {
      throw new CellError(
        /^\d{5}$/.test(text)
          ? `${quoteCell(cell)} is a number, not a date. Give the column a date format and save the file again.`
          : `There is no such date as ${quoteCell(cell)}. Write one day with its month and year, like 2027-01-26 or 26 Jan 2027.`,
      );
    }
    const daysBack = titleYear
      ? countDaysBetween(date, previousDate ?? date)
      : 0;
    previousDate = date;
    if (daysBack > HALF_YEAR_DAYS && splitDateText(text).length < 3) {
      throw new CellError('The dates run into another year. Add their years.');
    }
    return date;
  };
}
