import type { NewHoliday, NewShift } from '@muster/domain/schedule/schemas';
import {
  DAY_MS,
  addDays,
  getWeekday,
  getYear,
  listDates,
  type Weekday,
} from '@muster/domain/time/calendar';
import { saveHolidays } from '../../server/src/features/schedule/holiday-service';
import { putShifts } from '../../server/src/features/schedule/shift-service';
import { runWrite } from '../../server/src/core/writes/run-write';
import type { DemoSeed, Seeder } from './demo-seed';

/** Only holidays that fall on the same date every year. */
const HOLIDAY_NAMES = {
  '01-01': 'New Year’s Day',
  '01-26': 'Republic Day',
  '04-14': 'Ambedkar Jayanti',
  '05-01': 'May Day',
  '08-15': 'Independence Day',
  '10-02': 'Gandhi Jayanti',
  '11-01': 'Kannada Rajyotsava',
  '12-25': 'Christmas Day',
};

const NIGHT_WEEK_OFFS: Weekday[] = ['sun', 'mon'];
const NIGHT_ROSTER_DAYS_EACH_WAY = 70;

function buildHolidays(year: number): NewHoliday[] {
  return Object.entries(HOLIDAY_NAMES).map(([monthAndDay, name]) => ({
    date: `${year}-${monthAndDay}`,
    name,
  }));
}

function buildNightShift(employeeId: string, date: string): NewShift {
  const key = { employee_id: employeeId, date };
  return NIGHT_WEEK_OFFS.includes(getWeekday(date))
    ? { ...key, kind: 'week_off' }
    : { ...key, kind: 'work', start_time: '22:00', end_time: '06:00' };
}

/** Runs before there is anyone to notify. */
export async function seedHolidays({
  context,
  admin,
  today,
  sites,
}: Omit<DemoSeed, 'employees'>): Promise<void> {
  const thisYear = getYear(today);
  const holidays = [thisYear - 1, thisYear, thisYear + 1].flatMap(year => [
    ...buildHolidays(year),
    {
      date: `${year}-09-17`,
      name: 'Vishwakarma Jayanti',
      site_ids: [sites.depot.id],
    },
  ]);
  await runWrite(context, admin, write => saveHolidays(write, holidays));
}

export const seedNightShifts: Seeder = async seed => {
  const { context, clock, now, today, admin, employees } = seed;
  const nightShifts = listDates(
    addDays(today, -NIGHT_ROSTER_DAYS_EACH_WAY),
    addDays(today, NIGHT_ROSTER_DAYS_EACH_WAY),
  ).map(date => buildNightShift(employees.night.employeeId, date));

  // Published well ahead, so that no day is marked as changed.
  clock.setTime(now - 2 * NIGHT_ROSTER_DAYS_EACH_WAY * DAY_MS);
  await putShifts(context, admin, nightShifts);
};
