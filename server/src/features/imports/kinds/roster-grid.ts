import { MAX_ROW_COUNT } from '@muster/domain/imports/limits';
import { CellError, findMergedRange, getText, tryParse } from '../sheet/cells';
import type { Column } from '../sheet/header';
import { StopReadingError } from '../sheet/issue-log';
import type { Row } from '../sheet/row';
import type { Table } from '../sheet/table';
import { isWeekdayHeading } from '../values/calendar-names';
import {
  createDateParser,
  resemblesDate,
  splitDateText,
} from '../values/dates';
import { findTitlePeriod } from '../values/months';
import type { ShiftParsers } from '../values/shifts';

/** The date, whole or partial, that heads a column. It may stand above a weekday or "In". */
export function findDateText(column: Column) {
  const { answer, heading, group, field, isPerDate } = column;
  const isBelow = isWeekdayHeading(heading) || (isPerDate && field === 'start');
  const text = isBelow && answer !== 'ignore' ? group : (answer ?? heading);
  return resemblesDate(text) ? text : undefined;
}

/** A day number lies in the month that the heading above it, or else the title, names. */
function readColumnDates(table: Table, columns: Column[]) {
  const { title, context } = table;
  const headings = columns.map(column => {
    const text = findDateText(column) ?? '';
    const [day, ...rest] = splitDateText(text);
    const month = findTitlePeriod([column.group]).month ?? title.month;
    const fullText = month && rest.length === 0 ? `${month}-${day}` : text;
    return { column, fullText, isPartial: rest.length < 2 };
  });
  const texts = headings.map(heading => heading.fullText);
  const parseDate = createDateParser(texts, context, title.year);
  const columnsByDate = new Map<string, Column>();

  for (const { column, fullText, isPartial } of headings) {
    const addDate = () => {
      const date = parseDate(fullText);
      if (columnsByDate.has(date)) {
        throw new CellError(`An earlier column also has the date ${date}.`);
      }
      if (isPartial && [...columnsByDate.keys()].some(other => other > date)) {
        throw new CellError(
          'The days run into another month. Write each heading as a date, like 2027-01-26.',
        );
      }
      columnsByDate.set(date, column);
    };
    tryParse(addDate, ({ message, question }) => {
      // A reused sheet keeps empty columns for the days that a short month lacks.
      if (table.listValues(column).length > 0) {
        const address = { row: table.header.row.number, column: column.name };
        table.log.addError(message, address, question);
      }
    });
  }
  return [...columnsByDate];
}

/** Returns a function that reads a row with one cell for each date. */
export function createGridReader(table: Table, { parsePlan }: ShiftParsers) {
  const { columns } = table.header;
  const dateColumns = columns.filter(findDateText);
  table.markAsRead(dateColumns);
  const dates = readColumnDates(table, dateColumns);
  if (table.rows.length * dates.length > MAX_ROW_COUNT) {
    table.log.addError(`The grid has over ${MAX_ROW_COUNT} cells. Split it.`);
    throw new StopReadingError();
  }

  return (row: Row) =>
    dates.map(([date, column]) => {
      const range = findMergedRange(row.source, column.index);
      const source = range ? columns[range.firstIndex] : column;
      const next = columns[column.index + 1];
      const isPaired = next?.isPerDate && next.field === 'end';
      const cells = isPaired ? [source, next] : [source];
      const texts = cells.flatMap(key => row.readCell(key, getText) ?? []);
      const text = [...new Set(texts)].join('-');
      const plan = text ? row.requireCell(source, () => parsePlan(text)) : null;
      return { column, date, plan, isBlank: !text };
    });
}
