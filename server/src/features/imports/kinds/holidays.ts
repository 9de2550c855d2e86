import { newHolidaySchema } from '@muster/domain/schedule/schemas';
import type { NewHoliday } from '@muster/domain/schedule/schemas';
import {
  addDays,
  countDaysBetween,
  listDates,
} from '@muster/domain/time/calendar';
import { CellError, getText, quoteCell, type Cell } from '../sheet/cells';
import { askAboutUnreadColumns, requireFields } from '../sheet/questions';
import type { Row } from '../sheet/row';
import type { Table } from '../sheet/table';
import { containsDate, createDateParser } from '../values/dates';
import { createSiteListParser, createSiteRule } from '../values/sites';
import { validateValue } from '../values/text';
import { containsTime } from '../values/times';
import { IDENTIFIER_HEADING, type HolidayField } from './headings';

const MAX_DAY_COUNT = 99;
const DATE_FIELDS: HolidayField[] = ['date', 'end_date', 'observed_date'];

const PARTIAL_HOLIDAY =
  /\b(half.?day|(first|second|1st|2nd) half|optional|restricted|floating|floater|medio día)\b|^(half|rh|am|pm|morning|afternoon)$|^(observance|0[.,]5|½)/i;

function parseName(cell: Cell): string {
  if (PARTIAL_HOLIDAY.test(getText(cell))) {
    throw new CellError(
      `${quoteCell(cell)} is not a whole day off for everyone. Remove the row, or rename it.`,
    );
  }
  return validateValue(newHolidaySchema.shape.name, getText(cell));
}

function parseDayCount(cell: Cell): number {
  if (!/^0?[1-9]\d?( days?)?$/i.test(getText(cell))) {
    throw new CellError(`${quoteCell(cell)} is not a whole number of days.`);
  }
  return parseInt(getText(cell), 10);
}

/** Returns a function that reads the dates that a row gives off. */
function createDateListReader(table: Table<HolidayField>) {
  const texts = DATE_FIELDS.flatMap(field => table.listValues(field));
  const parseDate = createDateParser(texts, table.context, table.title.year);

  return (row: Row<HolidayField>): string[] => {
    const date = row.requireCell('date', parseDate);
    const first = row.readCell('observed_date', parseDate) ?? date;
    const dayCount = row.readCell('day_count', parseDayCount) ?? 1;
    const end = row.readCell('end_date', parseDate);
    const length = first && end ? countDaysBetween(first, end) + 1 : dayCount;
    if (length < 1 || length > MAX_DAY_COUNT) {
      row.addError('end_date', `A holiday lasts 1 to ${MAX_DAY_COUNT} days.`);
      return [];
    }
    return first ? listDates(first, addDays(first, length - 1)) : [];
  };
}

function checkUnreadColumns(table: Table<HolidayField>): void {
  const siteRule = createSiteRule(table.context.sites);
  askAboutUnreadColumns(table, [
    { description: 'dates', isMatch: containsDate, fields: DATE_FIELDS },
    {
      description:
        'limits that a holiday cannot have, so remove those rows unless they are whole days off for everyone',
      isMatch: text => PARTIAL_HOLIDAY.test(text) || containsTime(text),
    },
    {
      description: 'what may be numbers of days',
      isMatch: (text, { heading }) =>
        /^([2-9]|1\d)( days)?$/i.test(text) &&
        !IDENTIFIER_HEADING.test(heading),
      fields: table.columns.end_date ? [] : ['day_count'],
    },
    siteRule,
    {
      description: 'marks for one site, which belong in a column named sites',
      isMatch: (_text, column) => siteRule.isMatch(column.heading, column),
    },
  ]);
}

export function readHolidays(table: Table<HolidayField>): NewHoliday[] {
  requireFields(table, 'date', 'name');
  const { context, title } = table;
  const readDates = createDateListReader(table);
  const parseSites = createSiteListParser(context.sites, []);
  const companyHolidays = context.holidays.filter(item => !item.site_ids[0]);
  const companyDates = new Set(companyHolidays.map(holiday => holiday.date));

  const holidays = table.rows.flatMap(row => {
    const dates = readDates(row);
    const name = row.requireCell('name', parseName) ?? '';
    const site_ids = row.readCell('site', parseSites) ?? [];
    return dates.map(date => {
      row.checkUnique('date', 'holiday', date, name.toLowerCase(), ...site_ids);
      if (site_ids.length > 0 && companyDates.has(date)) {
        row.addNotice(
          'site',
          'The date is already a holiday at every site, and stays one until that holiday is removed.',
        );
      }
      return table.columns.site ? { date, name, site_ids } : { date, name };
    });
  });
  // A spreadsheet gives a typed "26 Jan" the year in which it was typed.
  const years = holidays.map(holiday => holiday.date.slice(0, 4));
  if (title.year && years[0] && !years.includes(title.year)) {
    table.log.addError(
      `The title says ${title.year}, but the dates are in ${years[0]}. Correct one of them.`,
    );
  }
  checkUnreadColumns(table);
  return holidays;
}
