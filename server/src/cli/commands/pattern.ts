import {
  newShiftPatternSchema,
  patternStartSchema,
  type ShiftPattern,
} from '@muster/domain/schedule/pattern-schemas';
import { z } from 'zod';
import { collectPages } from '../../core/db/iterate-pages';
import { parseInput } from '../../core/parse-input';
import { listEmployees } from '../../features/employees/service';
import { namedShiftsSchema } from '../../features/imports/values/named-shifts';
import { listPatterns } from '../../features/schedule/pattern-queries';
import {
  assignPattern,
  createPattern,
  deletePattern,
  listEmployeePatterns,
} from '../../features/schedule/pattern-service';
import type { AdminCommand, FieldOptions } from '../admin-command';
import { CommandError } from '../command-error';
import { formatTable } from '../format';
import { listAllSites, resolveEmployee, resolveSite } from '../resolve-names';
import type { CompanySession, Runtime } from '../runtime';
import { selectByName } from '../select-by-name';
import { formatShiftText, parseShiftText } from '../shift-text';

const LEGEND_OPTIONS: FieldOptions = {
  shifts: [
    '--shifts <definitions>',
    'names for shifts, such as M=06:00-14:00,N=22:00-06:00',
  ],
};

const START_OPTIONS: FieldOptions = {
  starts_on: ['--from <date>', 'the first date, as YYYY-MM-DD'],
};

const legendSchema = z.object({ shifts: namedShiftsSchema.optional() });

function listAllPatterns({ context, actor }: CompanySession) {
  return collectPages(page => listPatterns(context.db, actor.companyId, page));
}

async function resolvePattern(session: CompanySession, name: string) {
  return selectByName(await listAllPatterns(session), name, 'pattern');
}

/** Expands "6xM" to six times "M". */
function expandRepeat(text: string): string[] {
  const [, count = 1, day = text] = /^([1-9]\d?)x(.+)$/i.exec(text) ?? [];
  return Array<string>(Number(count)).fill(day);
}

async function formatPatterns(
  session: CompanySession,
  patterns: ShiftPattern[],
): Promise<string> {
  const sites = await listAllSites(session);
  const rows = patterns.flatMap(({ name, days, works_on_holidays }) =>
    days.map((day, index) => ({
      Pattern: index === 0 ? name : '',
      'Works on holidays': index === 0 ? works_on_holidays : '',
      Day: index + 1,
      Shift: formatShiftText(day, sites),
    })),
  );
  return formatTable(rows, 'No patterns.');
}

async function resolveCrew(
  session: CompanySession,
  references: string[],
  siteName: string | undefined,
): Promise<string[]> {
  const employeeIds = new Set<string>();
  for (const reference of references) {
    employeeIds.add((await resolveEmployee(session, reference)).id);
  }
  if (siteName !== undefined) {
    const { id } = await resolveSite(session, siteName);
    const employees = await collectPages(page =>
      listEmployees(session.context, session.actor, {
        ...page,
        site_id: id,
        active: true,
      }),
    );
    employees.forEach(employee => employeeIds.add(employee.id));
  }
  if (employeeIds.size === 0) {
    throw new CommandError(
      'Name the employees, or a --site that is the home site of some.',
    );
  }
  return [...employeeIds];
}

function addCrewOptions(command: AdminCommand): AdminCommand {
  return command
    .addFields(START_OPTIONS, ['starts_on'])
    .option('--site <name>', 'everyone whose home site this is');
}

export function addPatternCommands(
  program: AdminCommand,
  runtime: Runtime,
): void {
  const group = program
    .command('pattern')
    .description('cycles of shifts that repeat')
    .addExamples(
      'pattern add Rotation M M N N off off --shifts M=06:00-14:00,N=22:00-06:00',
      'pattern add Relief 3x08:00-20:00@Depot "3x08:00-20:00@Head Office" off',
      'pattern assign Rotation E001 E002 --from 2027-02-08',
    );

  async function saveCrewPattern(
    patternName: string | null,
    references: string[],
    command: AdminCommand,
  ) {
    const session = await runtime.openCompany();
    const pattern =
      patternName === null ? null : await resolvePattern(session, patternName);
    const start = command.parseFields(patternStartSchema, {
      pattern_id: pattern?.id ?? null,
    });
    const employeeIds = await resolveCrew(
      session,
      references,
      command.opts<{ site?: string }>().site,
    );
    await assignPattern(session.context, session.actor, employeeIds, start);
    const crew =
      employeeIds.length === 1
        ? '1 employee follows'
        : `${employeeIds.length} employees follow`;
    runtime.printResult(
      employeeIds.map(employee_id => ({ employee_id, ...start })),
      `From ${start.starts_on}, ${crew} ${pattern?.name ?? 'no pattern'}.`,
    );
  }

  group
    .command('add <name>')
    .description('add a cycle of 1 to 84 days')
    .addFields(LEGEND_OPTIONS)
    .argument(
      '<days...>',
      'times, a name, work or off; "6x" before a day repeats it, and "@Site" after it names its site',
    )
    .option('--works-on-holidays', 'a holiday is no day off')
    .action(async function (
      name: string,
      dayTexts: string[],
      options: { worksOnHolidays?: boolean },
    ) {
      const { shifts } = this.parseFields(legendSchema);
      const session = await runtime.openCompany();
      const sites = await listAllSites(session);
      const fields = parseInput(newShiftPatternSchema, {
        name,
        days: dayTexts
          .flatMap(expandRepeat)
          .map(text => parseShiftText(text, sites, shifts)),
        works_on_holidays: options.worksOnHolidays,
      });
      const pattern = await createPattern(
        session.context,
        session.actor,
        fields,
      );
      runtime.printResult(pattern, await formatPatterns(session, [pattern]));
    });

  addCrewOptions(group.command('assign <pattern> [employees...]'))
    .description("start a pattern; the date is its cycle's first day")
    .action(function (name: string, references: string[]) {
      return saveCrewPattern(name, references, this);
    });

  addCrewOptions(group.command('end [employees...]'))
    .description('follow no pattern from a date on')
    .action(function (references: string[]) {
      return saveCrewPattern(null, references, this);
    });

  group
    .command('history <employee>')
    .description("list an employee's patterns")
    .action(async (reference: string) => {
      const session = await runtime.openCompany();
      const { id } = await resolveEmployee(session, reference);
      const patterns = await listAllPatterns(session);
      const starts = await collectPages(page =>
        listEmployeePatterns(session.context, session.actor, id, page),
      );
      const rows = starts.map(({ starts_on, pattern_id }) => ({
        From: starts_on,
        Pattern:
          patterns.find(pattern => pattern.id === pattern_id)?.name ?? 'none',
      }));
      runtime.printResult(starts, formatTable(rows, 'No patterns.'));
    });

  group
    .command('remove <pattern>')
    .description("remove a pattern that is in no employee's roster")
    .action(async (name: string) => {
      const session = await runtime.openCompany();
      const pattern = await resolvePattern(session, name);
      await deletePattern(session.context, session.actor, pattern.id);
      runtime.printResult(pattern, `Removed ${pattern.name}.`);
    });

  group
    .command('list')
    .description('list the patterns')
    .action(async () => {
      const session = await runtime.openCompany();
      const patterns = await listAllPatterns(session);
      runtime.printResult(patterns, await formatPatterns(session, patterns));
    });
}
