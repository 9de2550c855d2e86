import { DAY_MS, addDays } from '@muster/domain/time/calendar';
import { toLocalDate } from '@muster/domain/time/zone';
import { authenticateAdmin } from '../../server/src/core/auth/authenticate';
import {
  createCompany,
  updateCompany,
} from '../../server/src/features/company/service';
import type { Context } from '../../server/src/core/context';
import { createSite } from '../../server/src/features/sites/service';
import { createAdjustableClock } from '../adjustable-clock';
import { seedAdvances } from './advances';
import { seedAnnouncements } from './announcements';
import { HISTORY_DAYS, seedAttendance } from './attendance';
import type { Seeder } from './demo-seed';
import { createDemoEmployees, TENURE_DAYS } from './employees';
import { seedExpenses } from './expenses';
import { seedLeave } from './leave';
import { DEMO_TIME_ZONE } from './logins';
import { seedNotifications } from './notifications';
import { seedPayslips } from './payslips';
import { seedReliever } from './reliever';
import { seedHolidays, seedNightShifts } from './schedule';
import { DEPOT, HEAD_OFFICE } from './sites';
import { seedTasks } from './tasks';
import { seedTickets } from './tickets';
import { seedTimesheets } from './timesheets';
import { seedTracking } from './tracking';

export const DEMO_COMPANY_NAME = 'Demo Company';

/** In dependency order: attendance, for example, follows the roster and leave. */
const SEEDERS: Seeder[] = [
  seedNightShifts,
  seedReliever,
  seedLeave,
  seedAttendance,
  seedTimesheets,
  seedPayslips,
  seedExpenses,
  seedAdvances,
  seedTracking,
  seedTasks,
  seedAnnouncements,
  seedTickets,
  seedNotifications,
];

/** Creates the demo company, with history up to the time of `serverContext`. */
export async function seedDemoCompany(serverContext: Context) {
  const now = serverContext.clock.now();
  const today = toLocalDate(now, DEMO_TIME_ZONE);
  const clock = createAdjustableClock();
  const context = { ...serverContext, clock };

  clock.setTime(now - TENURE_DAYS * DAY_MS);
  const { id, admin_key: adminKey } = await createCompany(context, 'demo', {
    name: DEMO_COMPANY_NAME,
    timezone: DEMO_TIME_ZONE,
    currency: 'INR',
    attendance_mode: 'selfie_location',
    attendance_starts_on: addDays(today, -HISTORY_DAYS),
  });
  const admin = await authenticateAdmin(context, adminKey);
  await updateCompany(context, admin, {
    shift_end: '18:00',
    fiscal_year_start_month: 4,
  });
  const sites = {
    headOffice: await createSite(context, admin, HEAD_OFFICE),
    depot: await createSite(context, admin, DEPOT),
  };
  const seed = { context, clock, now, today, admin, sites };
  await seedHolidays(seed);
  const employees = await createDemoEmployees(seed);

  for (const runSeeder of SEEDERS) {
    clock.setTime(now);
    await runSeeder({ ...seed, employees });
  }
  return { id, adminKey, employees, sites };
}
