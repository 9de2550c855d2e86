import {
  holidayPatchSchema,
  newHolidaySchema,
  type Holiday,
} from '@muster/domain/schedule/schemas';
import { collectPages } from '../../core/db/iterate-pages';
import { parseInput } from '../../core/parse-input';
import { listHolidays } from '../../features/schedule/holiday-queries';
import {
  createHoliday,
  deleteHoliday,
  updateHoliday,
} from '../../features/schedule/holiday-service';
import type { AdminCommand } from '../admin-command';
import { CommandError } from '../command-error';
import { formatShortId, formatTable } from '../format';
import { listAllSites } from '../resolve-names';
import type { CompanySession, Runtime } from '../runtime';
import { formatCandidates, selectByName } from '../select-by-name';
import {
  createSiteListOption,
  formatSiteNames,
  resolveSiteIds,
} from '../site-options';

interface HolidayOptions {
  site?: string[];
  name?: string;
  keep?: boolean;
}

function listAllHolidays({ context, actor }: CompanySession) {
  return collectPages(page => listHolidays(context.db, actor.companyId, page));
}

/** `reference` is a name or an id, which only a date with several holidays needs. */
async function resolveHoliday(
  session: CompanySession,
  date: string,
  reference: string | undefined,
): Promise<Holiday> {
  const holidays = (await listAllHolidays(session)).filter(
    holiday => holiday.date === date,
  );
  const [holiday] = holidays;
  if (!holiday) {
    throw new CommandError(
      `No holiday has the date "${date}". See "holiday list".`,
    );
  }
  if (reference === undefined && holidays.length > 1) {
    throw new CommandError(
      `${date} has several holidays. Add the name or id of one:${formatCandidates(holidays)}`,
    );
  }
  return reference === undefined
    ? holiday
    : selectByName(holidays, reference, 'holiday');
}

async function formatHolidays(
  session: CompanySession,
  holidays: Holiday[],
): Promise<string> {
  const sites = await listAllSites(session);
  const rows = holidays.map(({ id, date, name, site_ids }) => ({
    Date: date,
    Name: name,
    Sites: formatSiteNames(sites, site_ids) || 'all',
    Id: formatShortId(id),
  }));
  return formatTable(rows, 'No holidays.');
}

export function addHolidayCommands(
  program: AdminCommand,
  runtime: Runtime,
): void {
  const group = program
    .command('holiday')
    .description('holidays of the company, or of some sites')
    .addExamples(
      'holiday add 2027-01-26 "Republic Day"',
      'holiday add 2027-06-24 "Town Fair" --site Depot',
      'holiday remove 2027-01-26',
    );

  group
    .command('add <date> <name>')
    .description("add a holiday, or rename the company's one on that date")
    .addOption(createSiteListOption('--site', 'only at this site'))
    .option('--keep', 'add it beside a holiday on that date, and rename none')
    .action(
      async (date: string, name: string, { site, keep }: HolidayOptions) => {
        const session = await runtime.openCompany();
        const fields = parseInput(newHolidaySchema, {
          date,
          name,
          site_ids: await resolveSiteIds(session, keep ? (site ?? []) : site),
        });
        const holiday = await createHoliday(
          session.context,
          session.actor,
          fields,
        );
        runtime.printResult(holiday, await formatHolidays(session, [holiday]));
      },
    );

  group
    .command('set <date> [holiday]')
    .description("change a holiday's name or sites")
    .option('--name <name>', 'its new name')
    .addOption(
      createSiteListOption('--site', 'only at this site, or "" for all'),
    )
    .action(async function (
      date: string,
      reference: string | undefined,
      { name, site }: HolidayOptions,
    ) {
      this.assertHasOptions();
      const session = await runtime.openCompany();
      const { id } = await resolveHoliday(session, date, reference);
      const patch = parseInput(holidayPatchSchema, {
        name,
        site_ids: await resolveSiteIds(session, site),
      });
      const holiday = await updateHoliday(
        session.context,
        session.actor,
        id,
        patch,
      );
      runtime.printResult(holiday, await formatHolidays(session, [holiday]));
    });

  group
    .command('remove <date> [holiday]')
    .description('remove a holiday, and recount the leave on that date')
    .action(async (date: string, reference: string | undefined) => {
      const session = await runtime.openCompany();
      const holiday = await resolveHoliday(session, date, reference);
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
      const session = await runtime.openCompany();
      const holidays = await listAllHolidays(session);
      runtime.printResult(holidays, await formatHolidays(session, holidays));
    });
}
