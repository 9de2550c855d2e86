import { dateSchema, timeSchema } from '@muster/domain/api/fields';
import {
  newAdminPunchSchema,
  type AdminPunch,
} from '@muster/domain/punches/schemas';
import { toIsoInstant } from '@muster/domain/time/calendar';
import { toEpochMs } from '@muster/domain/time/zone';
import { Option, type Command } from 'commander';
import { createPunch } from '../../features/regularizations/correction-service';
import { CommandError } from '../command-error';
import {
  addFieldOptions,
  parseFieldOptions,
  type FieldOptions,
} from '../field-options';
import { formatExamples } from '../format';
import { describePunch } from '../../features/inbox/sources/punch';
import { punchKind } from '../records/punch';
import { findPunch } from '../../features/punches/review-queries';
import { resolveRecord } from '../records/resolve-record';
import { resolveEmployee } from '../resolve-names';
import type { CompanySession, Runtime } from '../runtime';

const PUNCH_OPTIONS: FieldOptions = {
  type: ['--type <in|out>', 'the type of punch'],
  reason: ['--reason <text>', 'why it is added'],
};

interface PunchOptions {
  refused?: string;
  employee?: string;
  at?: string;
}

function parseLocalInstant(text: string, timeZone: string): string {
  const [, date = '', time = ''] = /^(\S+)[ T](\S+)$/.exec(text.trim()) ?? [];
  if (
    !dateSchema.safeParse(date).success ||
    !timeSchema.safeParse(time).success
  ) {
    throw new CommandError(`--at: Expected "YYYY-MM-DD HH:MM", not "${text}".`);
  }
  return toIsoInstant(toEpochMs(date, time, timeZone));
}

async function resolveRefusedPunch(
  session: CompanySession,
  idPrefix: string,
): Promise<AdminPunch> {
  const { id } = await resolveRecord(session, idPrefix, [punchKind]);
  const punch = await findPunch(
    session.context.db,
    session.actor.companyId,
    id,
  );
  if (!punch?.rejection_code) {
    throw new CommandError(
      `The punch ${idPrefix} was not refused, so it counts already.`,
    );
  }
  return punch;
}

/** A refused punch supplies whatever the options leave out. */
async function resolvePunchFields(
  session: CompanySession,
  { refused, employee, at }: PunchOptions,
) {
  const original = refused
    ? await resolveRefusedPunch(session, refused)
    : undefined;
  const employeeId = employee
    ? (await resolveEmployee(session, employee)).id
    : original?.employee_id;
  const takenAt = at
    ? parseLocalInstant(at, session.actor.timeZone)
    : original?.taken_at;
  if (!employeeId) {
    throw new CommandError('Pass either --refused or --employee.');
  }
  if (!takenAt) {
    throw new CommandError('Pass the time with --at.');
  }
  return { employee_id: employeeId, taken_at: takenAt, type: original?.type };
}

export function addPunchCommands(program: Command, runtime: Runtime): void {
  const group = program
    .command('punch')
    .description('corrections of attendance');

  addFieldOptions(group.command('add'), PUNCH_OPTIONS, ['reason'])
    .description('add a missing punch, or one in place of a refused punch')
    .addOption(
      new Option(
        '--refused <id>',
        'take the employee, type and time from this punch',
      ).conflicts('employee'),
    )
    .option('--employee <employee>', 'code or e-mail address')
    .option('--at <time>', `"YYYY-MM-DD HH:MM" in the company's time zone`)
    .addHelpText(
      'after',
      formatExamples(
        'punch add --refused 3f2a9c1e --reason "No GPS in the basement"',
        'punch add --employee E001 --type out --at "2027-02-08 17:30" --reason "Flat battery"',
      ),
    )
    .action(async (options: PunchOptions, command: Command) => {
      const session = await runtime.openCompany();
      const resolvedFields = await resolvePunchFields(session, options);
      const fields = parseFieldOptions(
        command,
        PUNCH_OPTIONS,
        newAdminPunchSchema,
        resolvedFields,
      );
      const punch = await createPunch(session.context, session.actor, fields);
      runtime.printResult(
        punch,
        `Added the punch ${describePunch(punch, session.actor.timeZone)}.`,
      );
    });
}
