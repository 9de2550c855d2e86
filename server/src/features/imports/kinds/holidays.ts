import {
  newHolidaySchema,
  type NewHoliday,
} from '@muster/domain/schedule/schemas';
import { addNotice } from '../sheet/issue-log';
import type { Table } from '../sheet/table';
import { createDateParser } from '../values/date-order';
import { createSiteListParser } from '../values/sites';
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
  const parseSites = createSiteListParser(context.sites);
  const companyWideDates = new Set(
    context.holidays
      .filter(holiday => holiday.site_ids.length === 0)
      .map(holiday => holiday.date),
  );

  return table.rows.flatMap(row => {
    const date = table.readRequiredCell(row, columns.date, parseDate);
    const name = table.readRequiredCell(row, columns.name, parseName);
    const siteIds = table.readCell(row, columns.site, parseSites) ?? [];
    const key = [date, name?.toLowerCase(), ...siteIds].join();
    if (
      !date ||
      !name ||
      !table.checkUnique(row, columns.date, 'holiday', key)
    ) {
      return [];
    }
    if (siteIds.length > 0 && companyWideDates.has(date)) {
      addNotice(
        table.log,
        { row, column: columns.site },
        `${date} is already a holiday at every site, and stays one until that holiday is removed.`,
      );
    }
    return columns.site ? { date, name, site_ids: siteIds } : { date, name };
  });
}

export const holidayImport: ImportDefinition<HolidayField, NewHoliday> = {
  headings: HOLIDAY_HEADINGS,
  selectForm: () => ({
    requiredFields: [['date'], ['name']],
    readRecords: readHolidays,
  }),
};
