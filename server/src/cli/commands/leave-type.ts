import {
  leaveTypePatchSchema,
  newLeaveTypeSchema,
  type LeaveType,
} from '@muster/domain/leave/type-schemas';
import {
  createLeaveType,
  updateLeaveType,
} from '../../features/leave/type-service';
import type { AdminCommand, FieldOptions } from '../admin-command';
import { parseBoolean, parseNumber } from '../option-parsers';
import { formatTable } from '../format';
import { listAllLeaveTypes, resolveLeaveType } from '../resolve-names';
import type { Runtime } from '../runtime';

const TYPE_OPTIONS: FieldOptions = {
  name: ['--name <name>', "the leave type's name"],
  allow_hourly: [
    '--hourly <yes|no>',
    'whether it can be taken by the hour',
    parseBoolean,
  ],
  paid: ['--paid <yes|no>', 'whether its days are paid', parseBoolean],
  limited: ['--limited <yes|no>', 'whether it needs a balance', parseBoolean],
  accrual: ['--accrual <none|yearly|monthly>', 'when its hours are credited'],
  hours_per_year: [
    '--hours-per-year <hours>',
    'what a full year earns; a day is 8 hours',
    parseNumber,
  ],
  carry_forward_max_hours: [
    '--carry-forward <hours>',
    'the most that opens the next year',
    parseNumber,
  ],
  accrual_starts_on: [
    '--accrual-starts <YYYY-MM-DD>',
    'nothing is earned before it; by default 1 January of this year',
  ],
};

const PATCH_OPTIONS: FieldOptions = {
  ...TYPE_OPTIONS,
  effective_on: [
    '--effective <YYYY-MM-DD>',
    'when a new policy or --paid starts; by default tomorrow',
  ],
};

function formatLeaveTypes(leaveTypes: LeaveType[]): string {
  const rows = leaveTypes.map(type => ({
    Name: type.name,
    Hourly: type.allow_hourly,
    Paid: type.paid,
    Limited: type.limited,
    Accrual:
      type.accrual === 'none'
        ? 'none'
        : `${type.hours_per_year} h a year, ${type.accrual}, from ${type.accrual_starts_on}`,
    'Carry-forward': `${type.carry_forward_max_hours} h`,
  }));
  return formatTable(rows, 'No leave types.');
}

export function addLeaveTypeCommands(
  program: AdminCommand,
  runtime: Runtime,
): void {
  const group = program.command('leave-type').description('leave types');

  group
    .command('add')
    .description('add a leave type')
    .addFields(TYPE_OPTIONS, ['name'])
    .addExamples(
      'leave-type add --name Casual --hourly yes --accrual yearly --hours-per-year 64',
      'leave-type add --name Earned --accrual monthly --hours-per-year 144 --carry-forward 48',
      'leave-type add --name Unpaid --paid no --limited no',
    )
    .action(async function () {
      const fields = this.parseFields(newLeaveTypeSchema);
      const { context, actor } = await runtime.openCompany();
      const leaveType = await createLeaveType(context, actor, fields);
      runtime.printResult(leaveType, formatLeaveTypes([leaveType]));
    });

  group
    .command('set <leave-type>')
    .description('change a leave type')
    .addFields(PATCH_OPTIONS)
    .addExamples('leave-type set Casual --hourly no')
    .action(async function (name: string) {
      this.assertHasOptions();
      const patch = this.parseFields(leaveTypePatchSchema);
      const session = await runtime.openCompany();
      const { id } = await resolveLeaveType(session, name);
      const leaveType = await updateLeaveType(
        session.context,
        session.actor,
        id,
        patch,
      );
      runtime.printResult(leaveType, formatLeaveTypes([leaveType]));
    });

  group
    .command('list')
    .description('list the leave types')
    .action(async () => {
      const leaveTypes = await listAllLeaveTypes(await runtime.openCompany());
      runtime.printResult(leaveTypes, formatLeaveTypes(leaveTypes));
    });
}
