import {
  newHolidaySchema,
  type Holiday,
} from '@muster/domain/schedule/schemas';
import type { Command } from 'commander';
import { collectPages } from '../../core/db/iterate-pages';
import { parseInput } from '../../core/parse-input';
import { listHolidays } from '../../features/schedule/holiday-queries';
import {
  createHoliday,
  deleteHoliday,
} from '../../features/schedule/holiday-service';
import { CommandError } from '../command-error';
import { formatExamples, formatTable } from '../format';
import type { CompanySession, Runtime } from '../runtime';

function listAllHolidays({ context, actor }: CompanySession) {
  return collectPages(page => listHolidays(context.db, actor.companyId, page));
}

function formatHolidays(holidays: Holiday[]): string {
  const rows = holidays.map(({ date, name }) => ({ Date: date, Name: name }));
  return formatTable(rows, 'No holidays.');
}

export function addHolidayCommands(program: Command, runtime: Runtime): void {
  const group = program
    .command('holiday')
    .description('company holidays')
    .addHelpText(
      'after',
      formatExamples(
        'holiday add 2027-01-26 "Republic Day"',
        'holiday remove 2027-01-26',
      ),
    );

  group
    .command('add <date> <name>')
    .description('add a holiday, or rename the one on that date')
    .action(async (date: string, name: string) => {
      const fields = parseInput(newHolidaySchema, { date, name });
      const { context, actor } = await runtime.openCompany();
      const holiday = await createHoliday(context, actor, fields);
      runtime.printResult(holiday, formatHolidays([holiday]));
    });

  group
    .command('remove <date>')
    .description('remove a holiday, and recount the leave on that date')
    .action(async (date: string) => {
      const session = await runtime.openCompany();
      const holidays = await listAllHolidays(session);
      const holiday = holidays.find(candidate => candidate.date === date);
      if (!holiday) {
        throw new CommandError(
          `No holiday has the date "${date}". See "holiday list".`,
        );
      }
      await deleteHoliday(session.context, session.actor, holiday.id);
      runtime.printResult(
        holiday,
        `Removed ${holiday.name} on ${holiday.date}.`,
      );
    });

  group
    .command('list')
    .description('list the holidays')
    .action(async () => {
      const holidays = await listAllHolidays(await runtime.openCompany());
      runtime.printResult(holidays, formatHolidays(holidays));
    });
}
