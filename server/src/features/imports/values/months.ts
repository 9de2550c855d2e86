import { getMonth, getMonthRange } from '@muster/domain/time/calendar';
import {
  CellError,
  getText,
  quoteCell,
  type Cell,
  type Row,
} from '../sheet/cells';
import type { CellParser } from '../sheet/table';
import { findMonthNumber } from './calendar-names';
import { createDateParser, type DateOptions } from './date-order';
import { buildDate, expandYear, splitDateText } from './dates';

const FOUR_DIGIT_YEAR = /^\d{4}$/;

/** As in "Dec'26". Without the apostrophe, 26 could be a day. */
const ELIDED_YEAR = /['’](\d\d)\b/g;

/** As in "paid in January 2027", which is not the month of the work. */
const PAYMENT_CLAUSE =
  /\b(paid|payable|payment|printed|generated)\b(?! for).*/i;

/** As in "March 2026-27", where the month could lie in either year. */
const FISCAL_YEAR = /\b\d{4}[-–/](\d\d){1,2}\b/g;

function readYearAndMonth(tokens: string[], today: string): string | undefined {
  const [first, second, ...extraTokens] = tokens;
  if (!first || !second || extraTokens.length > 0) {
    return undefined;
  }
  if (FOUR_DIGIT_YEAR.test(first)) {
    return buildDate(first, second, '1');
  }
  // In "11/12", either number could be the year.
  const isYearLast = FOUR_DIGIT_YEAR.test(second) || findMonthNumber(first);
  return isYearLast
    ? buildDate(expandYear(second, today), first, '1')
    : undefined;
}

/** Reads "2026-12", "202612", "12/2026", "Dec-26" or the month's first or last date. */
export function createMonthParser(
  cells: Cell[],
  options: DateOptions,
): CellParser<string> {
  const parseDate = createDateParser(cells, options);
  return cell => {
    const tokens = splitDateText(
      getText(cell).replace(/^(\d{4})(\d\d)$/, '$1-$2'),
    );
    if (tokens.length === 3) {
      const date = parseDate(cell);
      // A spreadsheet saves a typed "Dec-26" as 26 December of the current year.
      if (
        date &&
        !Object.values(getMonthRange(getMonth(date))).includes(date)
      ) {
        throw new CellError(
          `${quoteCell(cell)} is a day within a month, and a payslip is for a whole month. Write it like 2026-12 or Dec 2026.`,
        );
      }
      return date && getMonth(date);
    }
    const firstDate = readYearAndMonth(tokens, options.today);
    if (!firstDate) {
      throw new CellError(
        `${quoteCell(cell)} is not a month. Write it like 2026-12 or Dec 2026.`,
      );
    }
    return getMonth(firstDate);
  };
}

/** Leaves out a full date, usually the day of printing, and a span such as "Feb-Mar 2027". */
function listNamedMonths(text: string): string[] {
  const tokens = splitDateText(
    text
      .replace(ELIDED_YEAR, ' 20$1')
      .replace(FISCAL_YEAR, '')
      .replace(PAYMENT_CLAUSE, ''),
  );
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

/** The one month that a title names, as in "Salary register for December 2026". */
export function findTitleMonth(titleRows: Row[]): string | undefined {
  const months = titleRows.flatMap(row =>
    row.cells.map(getText).flatMap(listNamedMonths),
  );
  return new Set(months).size === 1 ? months[0] : undefined;
}
