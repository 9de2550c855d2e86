import {
  leaveTypePatchSchema,
  newLeaveTypeSchema,
  type LeaveType,
} from '@muster/domain/leave/balance-schemas';
import type { Command } from 'commander';
import {
  createLeaveType,
  updateLeaveType,
} from '../../features/leave/type-service';
import {
  addFieldOptions,
  assertHasOptions,
  parseBoolean,
  parseFieldOptions,
  type FieldOptions,
} from '../field-options';
import { formatExamples, formatTable } from '../format';
import { listAllLeaveTypes, resolveLeaveType } from '../resolve-names';
import type { Runtime } from '../runtime';

const TYPE_OPTIONS: FieldOptions = {
  name: ['--name <name>', "the leave type's name"],
  allow_hourly: [
    '--hourly <yes|no>',
    'whether it can be taken by the hour',
    parseBoolean,
  ],
};

function formatLeaveTypes(leaveTypes: LeaveType[]): string {
  const rows = leaveTypes.map(({ name, allow_hourly }) => ({
    Name: name,
    Hourly: allow_hourly,
  }));
  return formatTable(rows, 'No leave types.');
}

export function addLeaveTypeCommands(program: Command, runtime: Runtime): void {
  const group = program.command('leave-type').description('leave types');

  addFieldOptions(group.command('add'), TYPE_OPTIONS, ['name'])
    .description('add a leave type')
    .addHelpText(
      'after',
      formatExamples('leave-type add --name Casual --hourly yes'),
    )
    .action(async (_options, command: Command) => {
      const fields = parseFieldOptions(
        command,
        TYPE_OPTIONS,
        newLeaveTypeSchema,
      );
      const { context, actor } = await runtime.openCompany();
      const leaveType = await createLeaveType(context, actor, fields);
      runtime.printResult(leaveType, formatLeaveTypes([leaveType]));
    });

  addFieldOptions(group.command('set <leave-type>'), TYPE_OPTIONS)
    .description('change a leave type')
    .addHelpText('after', formatExamples('leave-type set Casual --hourly no'))
    .action(async (name: string, _options, command: Command) => {
      assertHasOptions(command);
      const patch = parseFieldOptions(
        command,
        TYPE_OPTIONS,
        leaveTypePatchSchema,
      );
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
