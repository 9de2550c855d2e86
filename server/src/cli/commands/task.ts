import { newTaskSchema } from '@muster/domain/tasks/schemas';
import { createTask } from '../../features/tasks/service';
import type { AdminCommand, FieldOptions } from '../admin-command';
import { formatShortId } from '../format';
import { formatEmployeeLabel, resolveEmployee } from '../resolve-names';
import type { Runtime } from '../runtime';

const TASK_OPTIONS: FieldOptions = {
  title: ['--title <text>', 'what is to be done'],
  description: ['--description <text>', 'details'],
  due_date: ['--due <date>', 'due date, as YYYY-MM-DD'],
};

export function addTaskCommands(program: AdminCommand, runtime: Runtime): void {
  program
    .command('assign <employee>')
    .description('assign a task')
    .addFields(TASK_OPTIONS, ['title'])
    .addExamples('assign E001 --title "Stock count" --due 2027-02-12')
    .action(async function (reference: string) {
      const session = await runtime.openCompany();
      const employee = await resolveEmployee(session, reference);
      const fields = this.parseFields(newTaskSchema, {
        employee_id: employee.id,
      });
      const task = await createTask(session.context, session.actor, fields);
      runtime.printResult(
        task,
        `Assigned the task ${formatShortId(task.id)} to ${formatEmployeeLabel(employee)}.`,
      );
    });
}
