import { dateSchema, timeSchema } from '@muster/domain/api/fields';
import { getTimeZoneOn } from '@muster/domain/company/zone-history';
import {
  correctionReasonSchema,
  newAdminPunchSchema,
  type AdminPunch,
} from '@muster/domain/punches/schemas';
import { toIsoInstant } from '@muster/domain/time/calendar';
import { toEpochMs } from '@muster/domain/time/zone';
import { Option } from 'commander';
import {
  createPunch,
  voidPunch,
} from '../../features/regularizations/correction-service';
import type { AdminCommand, FieldOptions } from '../admin-command';
import { CommandError } from '../command-error';
import { describePunch } from '../../features/inbox/sources/punch';
import { resolvePunch } from '../records/punch';
import { resolveEmployee } from '../resolve-names';
import type { CompanySession, Runtime } from '../runtime';
import { addPunchReviewCommands } from './punch-review';

const AT_OPTION = [
  '--at <time>',
  `"YYYY-MM-DD HH:MM" in the company's time zone`,
] as const;

const REASON_OPTIONS: FieldOptions = {
  reason: ['--reason <text>', 'why; the employee sees it'],
};

const PUNCH_OPTIONS: FieldOptions = {
  type: ['--type <in|out>', 'the type of punch'],
  ...REASON_OPTIONS,
};

interface PunchOptions {
  refused?: string;
  employee?: string;
  at?: string;
}

function parseLocalInstant(text: string, { actor }: CompanySession): string {
  const [, date = '', time = ''] = /^(\S+)[ T](\S+)$/.exec(text.trim()) ?? [];
  if (
    !dateSchema.safeParse(date).success ||
    !timeSchema.safeParse(time).success
  ) {
    throw new CommandError(`--at: Expected "YYYY-MM-DD HH:MM", not "${text}".`);
  }
  const timeZone = getTimeZoneOn(actor.zoneHistory, date);
  return toIsoInstant(toEpochMs(date, time, timeZone));
}

async function resolveRefusedPunch(
  session: CompanySession,
  idPrefix: string,
): Promise<AdminPunch> {
  const punch = await resolvePunch(session, idPrefix);
  if (!punch.rejection_code) {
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
  const takenAt = at ? parseLocalInstant(at, session) : original?.taken_at;
  if (!employeeId) {
    throw new CommandError('Pass either --refused or --employee.');
  }
  if (!takenAt) {
    throw new CommandError('Pass the time with --at.');
  }
  return { employee_id: employeeId, taken_at: takenAt, type: original?.type };
}

export function addPunchCommands(
  program: AdminCommand,
  runtime: Runtime,
): void {
  const group = program
    .command('punch')
    .description('corrections of attendance');

  group
    .command('add')
    .description('add a missing punch, or one in place of a refused punch')
    .addFields(PUNCH_OPTIONS, ['reason'])
    .addOption(
      new Option(
        '--refused <id>',
        'take the employee, type and time from this punch',
      ).conflicts('employee'),
    )
    .option('--employee <employee>', 'code or e-mail address')
    .option(...AT_OPTION)
    .addExamples(
      'punch add --refused 3f2a9c1e --reason "No GPS in the basement"',
      'punch add --employee E001 --type out --at "2027-02-08 17:30" --reason "Flat battery"',
    )
    .action(async function (options: PunchOptions) {
      const session = await runtime.openCompany();
      const resolvedFields = await resolvePunchFields(session, options);
      const fields = this.parseFields(newAdminPunchSchema, resolvedFields);
      const punch = await createPunch(session.context, session.actor, fields);
      runtime.printResult(
        punch,
        `Added the punch ${describePunch(punch, session.actor.zoneHistory)}.`,
      );
    });

  group
    .command('replace <id>')
    .description('void a punch, and add one with another time or type')
    .addFields(PUNCH_OPTIONS, ['reason'])
    .option(...AT_OPTION)
    .addExamples(
      'punch replace 3f2a9c1e --at "2027-02-08 17:00" --reason "Tapped Out by mistake"',
    )
    .action(async function (idPrefix: string, { at }: PunchOptions) {
      const session = await runtime.openCompany();
      const { zoneHistory } = session.actor;
      const original = await resolvePunch(session, idPrefix);
      const fields = this.parseFields(newAdminPunchSchema, {
        employee_id: original.employee_id,
        replaces_punch_id: original.id,
        type: original.type,
        taken_at: at ? parseLocalInstant(at, session) : original.taken_at,
      });
      const punch = await createPunch(session.context, session.actor, fields);
      runtime.printResult(
        punch,
        `Replaced the punch ${describePunch(original, zoneHistory)} with ${describePunch(punch, zoneHistory)}.`,
      );
    });

  group
    .command('void <id>')
    .description('void a punch; it is kept, and no longer counts')
    .addFields(REASON_OPTIONS, ['reason'])
    .addExamples('punch void 3f2a9c1e --reason "Punched for a colleague"')
    .action(async function (idPrefix: string) {
      const details = this.parseFields(correctionReasonSchema);
      const session = await runtime.openCompany();
      const { id } = await resolvePunch(session, idPrefix);
      const punch = await voidPunch(
        session.context,
        session.actor,
        id,
        details,
      );
      runtime.printResult(
        punch,
        `Voided the punch ${describePunch(punch, session.actor.zoneHistory)}.`,
      );
    });

  addPunchReviewCommands(group, runtime);
}
