import {
  adminLeaveRequestSchema,
  newLeaveCancellationSchema,
} from '@muster/domain/leave/schemas';
import { describeLeave } from '../../features/inbox/sources/leave';
import { describeCancellation } from '../../features/inbox/sources/leave-cancellation';
import { createLeaveCancellation } from '../../features/leave/cancellation-service';
import {
  createLeaveRequest,
  getLeaveRequest,
} from '../../features/leave/request-service';
import type { AdminCommand, FieldOptions } from '../admin-command';
import { CommandError } from '../command-error';
import { parseNumber, parseTimeOfDay } from '../option-parsers';
import { formatShortId } from '../format';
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

export function addLeaveCommands(
  program: AdminCommand,
  runtime: Runtime,
): void {
  const group = program.command('leave').description('enter or cancel leave');

  group
    .command('add <employee> <leave-type>')
    .description('enter leave for an employee, approved at once')
    .addFields(REQUEST_OPTIONS, ['start_date', 'reason'])
    .addExamples(
      'leave add E001 Sick --from 2027-02-08 --to 2027-02-09 --reason "Phoned in"',
    )
    .action(async function (employee: string, type: string, options) {
      const session = await runtime.openCompany();
      const input = this.parseFields(adminLeaveRequestSchema, {
        ...(await resolveLeaveAccount(session, employee, type)),
        unit: getUnit(options),
        end_date: options.from,
      });
      const actor = { ...session.actor, employeeId: input.employee_id };
      const request = await createLeaveRequest(session.context, actor, input);
      runtime.printResult(
        request,
        `Entered leave ${formatShortId(request.id)}: ${describeLeave(request)}.`,
      );
    });

  group
    .command('cancel <id>')
    .description('cancel all or some dates of approved leave')
    .addFields(CANCELLATION_OPTIONS, ['reason'])
    .addExamples(
      'leave cancel 3f2a9c1e --from 2027-03-11 --reason "Back early"',
    )
    .action(async function (idPrefix: string) {
      const session = await runtime.openCompany();
      const { context, actor } = session;
      const { id } = await resolveRecord(session, idPrefix, [leaveKind]);
      const { start_date, end_date } = await getLeaveRequest(
        context.db,
        actor,
        id,
      );
      const input = this.parseFields(newLeaveCancellationSchema, {
        start_date,
        end_date,
      });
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
