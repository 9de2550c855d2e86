import {
  newHolidaySchema,
  type NewHoliday,
} from '@muster/domain/schedule/schemas';
import type { Table } from '../sheet/table';
import { createDateParser } from '../values/date-order';
import { createTextParser } from '../values/text';
import type { ImportContext, ImportDefinition } from './definition';
import { HOLIDAY_HEADINGS, type HolidayField } from './headings';

const parseName = createTextParser(newHolidaySchema.shape.name);

function readHolidays(
  table: Table<HolidayField>,
  context: ImportContext,
): NewHoliday[] {
  const { columns } = table;
  const parseDate = createDateParser(table.listCells(columns.date), context);

  return table.rows.flatMap(row => {
    const date = table.readRequiredCell(row, columns.date, parseDate);
    const name = table.readRequiredCell(row, columns.name, parseName);
    const isUnique = date && table.checkUnique(row, columns.date, 'date', date);
    return isUnique && name ? { date, name } : [];
  });
}

export const holidayImport: ImportDefinition<HolidayField, NewHoliday> = {
  headings: HOLIDAY_HEADINGS,
  selectForm: () => ({
    requiredFields: [['date'], ['name']],
    readRecords: readHolidays,
  }),
};
