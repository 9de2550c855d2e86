import type { NewShift } from '@muster/domain/schedule/schemas';
import { MAX_ROW_COUNT } from '@muster/domain/imports/limits';
import { getText, type Column, type Row } from '../sheet/cells';
import { addError } from '../sheet/issue-log';
import { fillMergedColumns } from '../sheet/merged-cells';
import type { Table } from '../sheet/table';
import { isWeekdayName } from '../values/calendar-names';
import { createDateParser } from '../values/date-order';
import { resemblesDate, splitDateText } from '../values/dates';
import { findTitleMonth } from '../values/months';
import { createShiftParsers } from '../values/shifts';
import type { ImportContext, SheetForm } from './definition';
import {
  createEmployeeIdReader,
  listReferenceColumns,
} from './employee-reference';
import { REFERENCE_FIELDS, type RosterField } from './headings';
import { createHolidayWorkMarker } from './holiday-work';
import { createSiteReader } from './roster-site';

const WEEKDAY_INITIALS = /^(mo?|t[uh]?|we?|fr?|s[au]?)$/i;

export function listDateColumns(table: Table<RosterField>): Column[] {
  return table.allColumns.filter(column => resemblesDate(column.heading));
}

/** Returns undefined for a heading that says more than a day of the month. */
function findDayNumber({ heading }: Column): number | undefined {
  const tokens = splitDateText(heading);
  return tokens.length === 1 ? Number(tokens[0]) : undefined;
}

/** In a pay cycle's "26, 27, …, 1, 2", the title names only one of two months. */
function checkDayOrder(
  { headerRow, log }: Table<RosterField>,
  columns: Column[],
): void {
  let previousDay = 0;
  for (const column of columns) {
    const day = findDayNumber(column) ?? previousDay;
    if (day < previousDay) {
      addError(
        log,
        { row: headerRow, column },
        'The days run into another month. Write each heading as a date, like 2027-01-26.',
      );
    }
    previousDay = day;
  }
}

/** A heading is a date, or a day of the month that the title names. */
function readColumnDates(
  table: Table<RosterField>,
  dateColumns: Column[],
  context: ImportContext,
) {
  const { headerRow, log } = table;
  const titleMonth = findTitleMonth(table.titleRows);
  const getDateText = (column: Column) => {
    const day = findDayNumber(column);
    return titleMonth && day ? `${titleMonth}-${day}` : column.heading;
  };
  // A reused sheet keeps empty columns for the days that a short month lacks.
  const columns = dateColumns.filter(column =>
    table.listCells(column).some(Boolean),
  );
  table.markAsRead(dateColumns);
  checkDayOrder(table, columns);
  const parseDate = createDateParser(dateColumns.map(getDateText), context);
  const seenDates = new Set<string | undefined>();

  return columns.map(column => {
    const date = table.readCell(headerRow, column, () =>
      parseDate(getDateText(column)),
    );
    if (date && seenDates.has(date)) {
      addError(
        log,
        { row: headerRow, column },
        `An earlier column also has the date ${date}.`,
      );
    }
    seenDates.add(date);
    return { column, date };
  });
}

/** The "Mon, Tue, …" tier under the dates. Merged headings extend into it. */
function isWeekdayRow(row: Row, headerRow: Row): boolean {
  return row.cells.every(
    (cell, index) =>
      !cell ||
      cell === headerRow.cells[index] ||
      isWeekdayName(getText(cell)) ||
      WEEKDAY_INITIALS.test(getText(cell)),
  );
}

function readShifts(
  table: Table<RosterField>,
  context: ImportContext,
): NewShift[] {
  const dateColumns = listDateColumns(table);
  fillMergedColumns(
    table.rows,
    table.mergedRanges,
    dateColumns.map(column => column.index),
  );
  const columnDates = readColumnDates(table, dateColumns, context);
  const rows = table.rows.filter(row => !isWeekdayRow(row, table.headerRow));
  if (rows.length * columnDates.length > MAX_ROW_COUNT) {
    addError(
      table.log,
      {},
      `The grid has over ${MAX_ROW_COUNT} cells. Split it into several files.`,
    );
    return [];
  }
  const [employeeColumn] = listReferenceColumns(table);
  const readEmployeeId = createEmployeeIdReader(table, context.employees);
  const { parsePlan } = createShiftParsers(context.namedShifts);
  const readSite = createSiteReader(table, context.sites);
  const markHolidayWork = createHolidayWorkMarker(context, table.log);

  return rows.flatMap(row => {
    const employee_id = readEmployeeId(row);
    const site = readSite(row);
    if (employee_id) {
      table.checkUnique(
        row,
        employeeColumn,
        'employee',
        employee_id,
        site.site_id ?? '',
      );
    }
    return columnDates.flatMap(({ column, date }) => {
      const plan = table.readCell(row, column, parsePlan);
      if (!employee_id || !date || !plan) {
        return [];
      }
      // A reliever has a row for each site, and a date belongs in only one.
      if (table.columns.site) {
        table.checkUnique(row, column, 'employee and date', employee_id);
      }
      return markHolidayWork(
        { employee_id, date, ...plan, ...site },
        { row, column },
      );
    });
  });
}

/** One row for each employee and site, and one column for each date. */
export const rosterGridForm: SheetForm<RosterField, NewShift> = {
  requiredFields: [REFERENCE_FIELDS],
  readRecords: readShifts,
};
