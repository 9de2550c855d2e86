import { newTaskSchema } from '@muster/domain/tasks/schemas';
import type { Command } from 'commander';
import { createTask } from '../../features/tasks/service';
import {
  addFieldOptions,
  parseFieldOptions,
  type FieldOptions,
} from '../field-options';
import { formatExamples, formatShortId } from '../format';
import { formatEmployeeLabel, resolveEmployee } from '../resolve-names';
import type { Runtime } from '../runtime';

const TASK_OPTIONS: FieldOptions = {
  title: ['--title <text>', 'what is to be done'],
  description: ['--description <text>', 'details'],
  due_date: ['--due <date>', 'due date, as YYYY-MM-DD'],
};

export function addTaskCommands(program: Command, runtime: Runtime): void {
  addFieldOptions(program.command('assign <employee>'), TASK_OPTIONS, ['title'])
    .description('assign a task')
    .addHelpText(
      'after',
      formatExamples('assign E001 --title "Stock count" --due 2027-02-12'),
    )
    .action(async (reference: string, _options, command: Command) => {
      const session = await runtime.openCompany();
      const employee = await resolveEmployee(session, reference);
      const fields = parseFieldOptions(command, TASK_OPTIONS, newTaskSchema, {
        employee_id: employee.id,
      });
      const task = await createTask(session.context, session.actor, fields);
      runtime.printResult(
        task,
        `Assigned the task ${formatShortId(task.id)} to ${formatEmployeeLabel(employee)}.`,
      );
    });
}
