import { groupBy } from '@muster/domain/collections/group-by';
import { isHolidayAtSite } from '@muster/domain/schedule/holidays';
import type { NewShift } from '@muster/domain/schedule/schemas';
import type { Sheet } from '../sheet/cells';
import type { Address } from '../sheet/issue-log';
import { askAboutUnreadColumns } from '../sheet/questions';
import type { Table } from '../sheet/table';
import { createNameParser } from '../values/choices';
import { containsDate } from '../values/dates';
import { createShiftParsers } from '../values/shifts';
import { createSiteRule } from '../values/sites';
import { containsTime } from '../values/times';
import { createEmployeeReader } from './employee-reference';
import type { RosterField } from './headings';
import { createGridReader, findDateText } from './roster-grid';
import { extractLegend } from './roster-legend';
import { createListReader } from './roster-list';

/** As in "1600". Other minutes would be an identifier's more often than a shift's. */
const COMPACT_QUARTER_HOUR = /^([01]\d|2[0-3])(00|15|30|45)$/;

const PLAN_FIELDS: RosterField[] = ['start', 'end', 'shift', 'kind'];

type BlankDay = Pick<NewShift, 'employee_id' | 'date'> & { address: Address };

/** Returns the week-offs that a grid's blank cells stand for, if they do. */
function resolveBlanks(table: Table, shifts: NewShift[], blanks: BlankDay[]) {
  // A reliever has a row for each site, and a date is filled in only one.
  const shiftsByEmployee = groupBy(shifts, shift => shift.employee_id);
  const openDays = new Map<string, BlankDay>();
  for (const day of blanks) {
    const { employee_id, date } = day;
    if (!shiftsByEmployee.get(employee_id)?.some(item => item.date === date)) {
      openDays.set(employee_id + date, day);
    }
  }
  const { log, context } = table;
  const days = [...openDays.values()];
  if (context.blank === 'week_off') {
    const kind = context.blank;
    return days.map(({ employee_id, date }) => ({ employee_id, date, kind }));
  }
  const address = context.blank ? undefined : days[0]?.address;
  if (address && shifts.some(shift => shift.kind === 'week_off')) {
    log.addNotice(`Blank cells keep the stored plan: ${days.length}.`, address);
  } else if (address) {
    log.addError(
      `The grid has no week-off, and is blank on ${days[0]?.date}. A blank could keep the stored plan, or be a week-off.`,
      address,
      { option: 'blank', choices: ['keep', 'week_off'] },
    );
  }
  return [];
}

/** Reads a list with a row for each employee and date, or a grid with a column for each date. */
export function readRoster(table: Table<RosterField>, sheets: Sheet[]) {
  const { sites, holidays } = table.context;
  const { readEmployee, hasEmployee } = createEmployeeReader(table);
  const parsers = createShiftParsers(extractLegend(table, sheets, hasEmployee));
  const isGrid = !table.columns.date && table.header.columns.some(findDateText);
  const createDayReader = isGrid ? createGridReader : createListReader;
  const readDays = createDayReader(table, parsers);
  const parseSite = createNameParser('site', sites);
  const holidaysByDate = groupBy(holidays, holiday => holiday.date);
  const shifts: NewShift[] = [];
  const blanks: BlankDay[] = [];

  for (const row of table.rows) {
    const employee = readEmployee(row);
    // A blank cell means the home site. Without the column, a shift keeps its stored site.
    const site_id =
      table.columns.site && (row.readCell('site', parseSite) ?? null);
    const days = readDays(row);
    if (!employee) {
      continue;
    }
    const employee_id = employee.id;
    for (const { column, date, plan, isBlank } of days) {
      if (isBlank) {
        blanks.push({ employee_id, date, address: row.getAddress() });
      }
      if (!plan) {
        continue;
      }
      row.checkUnique(column, 'employee and date', date, employee_id);
      const shift: NewShift = { employee_id, date, site_id, ...plan };
      const holiday = holidaysByDate
        .get(date)
        ?.find(item => isHolidayAtSite(item, site_id ?? employee.site_id));
      if (holiday && plan.kind === 'work') {
        shift.works_on_holiday = true;
        const message = `The employee works on a holiday: ${holiday.name}, ${date}.`;
        row.addNotice(column, message);
      }
      shifts.push(shift);
    }
  }

  askAboutUnreadColumns(table, [
    {
      description: 'further dates, although a shift has only one',
      isMatch: containsDate,
      rows: isGrid ? [] : table.rows,
    },
    {
      description: 'further times or shifts',
      isMatch: text =>
        containsTime(text) ||
        COMPACT_QUARTER_HOUR.test(text) ||
        parsers.findKind(text),
      fields: isGrid || table.columns.start ? undefined : PLAN_FIELDS,
    },
    createSiteRule(sites),
  ]);
  return shifts.concat(resolveBlanks(table, shifts, blanks));
}
