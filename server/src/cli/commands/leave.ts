import {
  adminLeaveRequestSchema,
  newLeaveCancellationSchema,
} from '@muster/domain/leave/schemas';
import type { Command } from 'commander';
import { describeLeave } from '../../features/inbox/sources/leave';
import { describeCancellation } from '../../features/inbox/sources/leave-cancellation';
import { createLeaveCancellation } from '../../features/leave/cancellation-service';
import {
  createLeaveRequest,
  getLeaveRequest,
} from '../../features/leave/request-service';
import { CommandError } from '../command-error';
import {
  addFieldOptions,
  parseFieldOptions,
  parseNumber,
  parseTimeOfDay,
  type FieldOptions,
} from '../field-options';
import { formatExamples, formatShortId } from '../format';
import { leaveKind } from '../records/leave';
import { resolveRecord } from '../records/resolve-record';
import { resolveLeaveAccount } from '../resolve-names';
import type { Runtime } from '../runtime';

const REQUEST_OPTIONS: FieldOptions = {
  start_date: ['--from <YYYY-MM-DD>', 'the first date'],
  end_date: ['--to <YYYY-MM-DD>', 'the last date; by default the first'],
  half: ['--half <first|second>', 'for a half day'],
  start_time: ['--at <HH:MM>', 'the start of hourly leave', parseTimeOfDay],
  hours: ['--hours <1-4>', 'the length of hourly leave', parseNumber],
  reason: ['--reason <text>', 'the reason, which the employee sees'],
};

const CANCELLATION_OPTIONS: FieldOptions = {
  start_date: ['--from <YYYY-MM-DD>', "by default the leave's first date"],
  end_date: ['--to <YYYY-MM-DD>', "by default the leave's last date"],
  reason: ['--reason <text>', 'the reason, which the employee sees'],
};

function getUnit({ half, at, hours }: Record<string, unknown>): string {
  const isHourly = at !== undefined || hours !== undefined;
  if (half === undefined) {
    return isHourly ? 'hourly' : 'full';
  }
  if (isHourly) {
    throw new CommandError('--half cannot be combined with --at or --hours.');
  }
  return 'half';
}

export function addLeaveCommands(program: Command, runtime: Runtime): void {
  const group = program.command('leave').description('enter or cancel leave');

  addFieldOptions(
    group.command('add <employee> <leave-type>'),
    REQUEST_OPTIONS,
    ['start_date', 'reason'],
  )
    .description('enter leave for an employee, approved at once')
    .addHelpText(
      'after',
      formatExamples(
        'leave add E001 Sick --from 2027-02-08 --to 2027-02-09 --reason "Phoned in"',
      ),
    )
    .action(async (employee: string, type: string, options, command) => {
      const session = await runtime.openCompany();
      const input = parseFieldOptions(
        command,
        REQUEST_OPTIONS,
        adminLeaveRequestSchema,
        {
          ...(await resolveLeaveAccount(session, employee, type)),
          unit: getUnit(options),
          end_date: options.from,
        },
      );
      const actor = { ...session.actor, employeeId: input.employee_id };
      const request = await createLeaveRequest(session.context, actor, input);
      runtime.printResult(
        request,
        `Entered leave ${formatShortId(request.id)}: ${describeLeave(request)}.`,
      );
    });

  addFieldOptions(group.command('cancel <id>'), CANCELLATION_OPTIONS, [
    'reason',
  ])
    .description('cancel all or some dates of approved leave')
    .addHelpText(
      'after',
      formatExamples(
        'leave cancel 3f2a9c1e --from 2027-03-11 --reason "Back early"',
      ),
    )
    .action(async (idPrefix: string, _options, command) => {
      const session = await runtime.openCompany();
      const { context, actor } = session;
      const { id } = await resolveRecord(session, idPrefix, [leaveKind]);
      const { start_date, end_date } = await getLeaveRequest(
        context.db,
        actor,
        id,
      );
      const input = parseFieldOptions(
        command,
        CANCELLATION_OPTIONS,
        newLeaveCancellationSchema,
        { start_date, end_date },
      );
      const cancellation = await createLeaveCancellation(
        context,
        actor,
        id,
        input,
      );
      runtime.printResult(
        cancellation,
        `Cancelled ${describeCancellation(cancellation)}.`,
      );
    });
}
