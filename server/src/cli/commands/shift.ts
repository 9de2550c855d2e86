import {
  MAX_RANGE_DAYS,
  dateRangeSchema,
  dateSchema,
  type DateRange,
} from '@muster/domain/api/fields';
import { getLastNotifiedDate } from '@muster/domain/schedule/plan-changes';
import { getWeekday } from '@muster/domain/time/calendar';
import { z } from 'zod';
import { getToday } from '../../core/context';
import { parseInput } from '../../core/parse-input';
import {
  listEmployeeRoster,
  rosterEmployee,
} from '../../features/schedule/roster-service';
import { deleteShift } from '../../features/schedule/shift-service';
import type { AdminCommand } from '../admin-command';
import { formatTable } from '../format';
import { listAllSites, resolveEmployee } from '../resolve-names';
import type { CompanySession, Runtime } from '../runtime';
import { parseShiftText } from '../shift-text';

function parseDate(date: string): string {
  return parseInput(z.object({ date: dateSchema }), { date }).date;
}

export function addShiftCommands(
  program: AdminCommand,
  runtime: Runtime,
): void {
  const group = program
    .command('shift')
    .description("single dates of an employee's roster")
    .addExamples(
      'shift set E001 2027-02-09 22:00-06:00 --site Depot',
      'shift set E001 2027-02-13 off --to 2027-02-14',
      'shift list E001',
    );

  async function printRoster(
    { context, actor }: CompanySession,
    employeeId: string,
    range: DateRange,
  ) {
    const { items } = await listEmployeeRoster(context, actor, employeeId, {
      ...range,
      limit: MAX_RANGE_DAYS,
    });
    const rows = items.map(day => ({
      Date: `${day.date} ${getWeekday(day.date)}`,
      Plan:
        day.kind === 'work' ? `${day.start_time}-${day.end_time}` : day.kind,
      Site: day.kind === 'work' ? day.site_name : '',
      Holiday: day.holiday_name,
      Leave: day.leave
        .map(leave => `${leave.leave_type_name} (${leave.status})`)
        .join(', '),
    }));
    runtime.printResult(items, formatTable(rows, 'No dates.'));
  }

  group
    .command('set <employee> <date>')
    .description("set a date's shift, over any pattern or holiday")
    .argument('<shift>', 'times such as 22:00-06:00, work or off')
    .option('--site <name>', 'where it is worked; by default the home site')
    .option('--to <date>', 'set every date up to this one')
    .action(
      async (
        reference: string,
        date: string,
        text: string,
        { site, to = date }: { site?: string; to?: string },
      ) => {
        const range = parseInput(dateRangeSchema, {
          from: parseDate(date),
          to,
        });
        const session = await runtime.openCompany();
        const { id } = await resolveEmployee(session, reference);
        const terms = parseShiftText(
          site ? `${text}@${site}` : text,
          await listAllSites(session),
        );
        await rosterEmployee(session.context, session.actor, id, range, terms);
        await printRoster(session, id, range);
      },
    );

  group
    .command('remove <employee> <date>')
    .description('let a date follow the pattern or usual week again')
    .action(async (reference: string, date: string) => {
      const session = await runtime.openCompany();
      const { id } = await resolveEmployee(session, reference);
      await deleteShift(session.context, session.actor, id, parseDate(date));
      await printRoster(session, id, { from: date, to: date });
    });

  group
    .command('list <employee>')
    .description('show the plan of each date, as the employee sees it')
    .option('--from <date>', 'first date (default: today)')
    .option('--to <date>', 'last date (default: 14 days later)')
    .action(async (reference: string, options: Partial<DateRange>) => {
      const session = await runtime.openCompany();
      const { id } = await resolveEmployee(session, reference);
      const from = parseDate(
        options.from ?? getToday(session.context, session.actor),
      );
      const to = options.to ?? getLastNotifiedDate(from);
      await printRoster(session, id, parseInput(dateRangeSchema, { from, to }));
    });
}
