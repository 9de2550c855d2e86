import type { DateOrder } from '@muster/domain/imports/schemas';
import { CellError, getText, quoteCell, type Cell } from '../sheet/cells';
import type { CellParser } from '../sheet/table';
import { readDateText, type DateReadings } from './dates';

/** What a spreadsheet shows for a date cell that lost its format. */
const SERIAL_NUMBER = /^\d{5}$/;

const ORDER_NAMES = { dmy: 'day first', mdy: 'month first' };

export interface DateOptions {
  today: string;
  /** Overrides what the file's own dates show. */
  dateOrder?: DateOrder;
}

/** The order of most dates that exist in one order only, such as 23/11/2026. */
function inferDateOrder(readings: DateReadings[]): DateOrder | undefined {
  const dayFirstCount = readings.filter(({ dmy, mdy }) => dmy && !mdy).length;
  const monthFirstCount = readings.filter(({ dmy, mdy }) => mdy && !dmy).length;
  if (dayFirstCount + monthFirstCount === 0) {
    return undefined;
  }
  return dayFirstCount >= monthFirstCount ? 'dmy' : 'mdy';
}

/** Returns the parser for `cells`, which share one date order. */
export function createDateParser(
  cells: Cell[],
  { today, dateOrder }: DateOptions,
): CellParser<string> {
  const readingsByText = new Map(
    [...new Set(cells.map(getText))].map(text => [
      text,
      readDateText(text, today),
    ]),
  );
  const order = dateOrder ?? inferDateOrder([...readingsByText.values()]);
  let isAmbiguityReported = false;

  return cell => {
    const readings = readingsByText.get(getText(cell)) ?? {};
    const { dmy, mdy } = readings;
    if (SERIAL_NUMBER.test(getText(cell))) {
      throw new CellError(
        `${quoteCell(cell)} is a number, not a date. Give the column a date format and save the file again.`,
      );
    }
    if (!dmy && !mdy) {
      throw new CellError(
        `There is no such date as ${quoteCell(cell)}. Write one day with its month and year, like 2027-01-26 or 26 Jan 2027.`,
      );
    }
    if (dmy === mdy) {
      return dmy;
    }
    if (order && !readings[order]) {
      throw new CellError(
        `There is no such date as ${quoteCell(cell)} with the ${ORDER_NAMES[order]}, which is the order of these dates.`,
      );
    }
    // One error stands for the whole column, since one option resolves it.
    if (!order && !isAmbiguityReported) {
      isAmbiguityReported = true;
      throw new CellError(
        `${quoteCell(cell)} could be ${dmy} or ${mdy}. Set the date order (date_order) to dmy for day first, or to mdy for month first.`,
      );
    }
    return order && readings[order];
  };
}
