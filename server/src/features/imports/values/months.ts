import { getMonth, getMonthRange } from '@muster/domain/time/calendar';
import { CellError, getText, quoteCell, type Cell } from '../sheet/cells';
import { findMonthNumber } from './calendar-names';
import {
  buildDate,
  createDateParser,
  expandYear,
  splitDateText,
  type DateOptions,
} from './dates';

/** An earlier year in a title dates a law or the company. */
const TITLE_YEAR = /^20[2-9]\d$/;

/** As in "Dec'26". Without the apostrophe, 26 could be a day. */
const ELIDED_YEAR = /['’](\d\d)\b/g;

/** As in "paid in January 2027", which dates the document and not its contents. */
const DOCUMENT_DATE =
  /\b(paid|payable|payment|printed|generated|(issued|updated|revised) on|dated|date(?= ?:))\b(?! for).*/i;

/** As in "March 2026-27", where the month could lie in either year. */
const FISCAL_YEAR = /\b\d{4} ?[-–/] ?(\d\d){1,2}\b/g;

/** Reads "2026-12", "202612", "12/2026" or "Dec-26". */
export function findMonth(text: string, today: string): string | undefined {
  const tokens = splitDateText(text.replace(/^(\d{4})(\d\d)$/, '$1-$2'));
  const [first = '', second = ''] = tokens;
  // In "11/12", either number could be the year.
  const lastYear = findMonthNumber(first) ? expandYear(second, today) : second;
  const date = buildDate(first, second, '1') ?? buildDate(lastYear, first, '1');
  return date && tokens.length === 2 ? getMonth(date) : undefined;
}

/** Reads what `findMonth` does, or the month's first or last date. */
export function createMonthParser(texts: string[], options: DateOptions) {
  const parseDate = createDateParser(texts, options);
  return (cell: Cell): string => {
    const text = getText(cell);
    const date = splitDateText(text).length === 3 && parseDate(text);
    const month = date ? getMonth(date) : findMonth(text, options.today);
    const { from, to } = month ? getMonthRange(month) : {};
    // A spreadsheet saves a typed "Dec-26" as 26 December of the current year.
    if (!month || (date && date !== from && date !== to)) {
      throw new CellError(
        `${quoteCell(cell)} is not a whole month. Write it like 2026-12 or Dec 2026.`,
      );
    }
    return month;
  };
}

/** Leaves out a full date, usually the day of printing, and a span such as "Feb-Mar 2027". */
function listNamedMonths(tokens: string[]): string[] {
  return tokens.flatMap((token, index) => {
    const year = tokens[index + 1] ?? '';
    const previousToken = tokens[index - 1] ?? '';
    const standsAlone =
      !/^\d\d?$/.test(previousToken) && !findMonthNumber(previousToken);
    const firstDate =
      findMonthNumber(token) && standsAlone && buildDate(year, token, '1');
    return firstDate ? [getMonth(firstDate)] : [];
  });
}

/** The one month and the one year that a title names, as in "Register for December 2026". */
export function findTitlePeriod(texts: string[]) {
  const tokenLists = texts
    .map(text => text.replace(ELIDED_YEAR, ' 20$1'))
    .map(text => text.replace(FISCAL_YEAR, '').replace(DOCUMENT_DATE, ''))
    .map(splitDateText);
  const years = tokenLists.flat().filter(token => TITLE_YEAR.test(token));
  const getOnlyValue = (values: string[]) =>
    new Set(values).size === 1 ? values[0] : undefined;
  const month = getOnlyValue(tokenLists.flatMap(listNamedMonths));
  return { month, year: getOnlyValue(years) };
}
