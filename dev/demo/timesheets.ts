import {
  addMonths,
  getMonth,
  toIsoInstant,
} from '@muster/domain/time/calendar';
import { toEpochMs } from '@muster/domain/time/zone';
import {
  createRegularizations,
  decideRegularization,
} from '../../server/src/features/regularizations/service';
import { closePayPeriod } from '../../server/src/features/timesheets/period-service';
import { getTimesheet } from '../../server/src/features/timesheets/service';
import type { Seeder } from './demo-seed';
import { DEMO_TIME_ZONE } from './logins';

/** Closes last month, then approves a missed day of it, which adjusts this month. */
export const seedTimesheets: Seeder = async ({
  context,
  clock,
  now,
  today,
  admin,
  employees,
}) => {
  const month = addMonths(getMonth(today), -1);
  clock.setTime(
    Math.min(now, toEpochMs(`${getMonth(today)}-01`, '10:00', DEMO_TIME_ZONE)),
  );
  await closePayPeriod(context, admin, month, { accept_exceptions: true });

  const { days } = await getTimesheet(context, employees.office, month);
  const date = days.find(day => day.status === 'absent')?.date;
  if (!date) {
    throw new Error(`The office employee has no absence in ${month}.`);
  }
  const buildItem = (punch_type: 'in' | 'out', time: string) => ({
    date,
    punch_type,
    proposed_time: toIsoInstant(toEpochMs(date, time, DEMO_TIME_ZONE)),
    reason: 'I left my phone at home.',
  });
  const { items } = await createRegularizations(context, employees.office, [
    buildItem('in', '09:00'),
    buildItem('out', '18:00'),
  ]);
  for (const { id } of items) {
    await decideRegularization(context, admin, id, { status: 'approved' });
  }
};
