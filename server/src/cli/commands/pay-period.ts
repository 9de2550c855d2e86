import {
  monthParamsSchema,
  type PeriodState,
  type Timesheet,
} from '@muster/domain/timesheets/schemas';
import { timesheetAdminEndpoints } from '@muster/domain/timesheets/admin-endpoints';
import { sumFigures } from '@muster/domain/timesheets/figures';
import { collectPages } from '../../core/db/iterate-pages';
import { ServiceError } from '../../core/errors';
import { parseInput } from '../../core/parse-input';
import {
  closePayPeriod,
  listPayPeriods,
  reopenPayPeriod,
} from '../../features/timesheets/period-service';
import { listTimesheets } from '../../features/timesheets/service';
import type { AdminCommand } from '../admin-command';
import { CommandError } from '../command-error';
import { formatTable } from '../format';
import { loadEmployeeLabels, resolveEmployeeFilter } from '../resolve-names';
import type { Runtime } from '../runtime';

function parseMonth(month: string): string {
  return parseInput(monthParamsSchema, { month }).month;
}

function formatPeriods(periods: PeriodState[]): string {
  const rows = periods.map(({ month, from, to, status }) => ({
    Period: month,
    From: from,
    To: to,
    Status: status,
  }));
  return formatTable(rows, 'No pay periods.');
}

function describeFigures({
  totals,
  adjustments,
  exceptions,
  confirmed_at,
}: Timesheet) {
  const adjusted = sumFigures(adjustments);
  return {
    Paid: totals.paid_days,
    Unpaid: totals.unpaid_days,
    Overtime: `${totals.overtime_minutes} min`,
    'Days off worked': totals.days_off_worked,
    Adjustments:
      adjustments.length > 0
        ? `${adjusted.paid_days} paid, ${adjusted.overtime_minutes} min overtime`
        : '',
    Exceptions: exceptions.length,
    Confirmed: confirmed_at !== null,
  };
}

async function loadTimesheets(
  runtime: Runtime,
  month: string,
  employee?: string,
) {
  const session = await runtime.openCompany();
  const employee_id = await resolveEmployeeFilter(session, employee);
  let readCount = 0;
  const timesheets = await collectPages(async query => {
    const page = await listTimesheets(session.context, session.actor, {
      ...query,
      month: parseMonth(month),
      employee_id,
    });
    readCount += page.items.length;
    runtime.printProgress(`Read ${readCount} timesheets…`);
    return page;
  });
  return { timesheets, labels: await loadEmployeeLabels(session, timesheets) };
}

export function addPayPeriodCommands(
  program: AdminCommand,
  runtime: Runtime,
): void {
  const group = program
    .command('period')
    .description('pay periods, each named after the month in which it ends')
    .addExamples('period exceptions 2027-02', 'period close 2027-02');

  group
    .command('list')
    .description('list the periods, with their dates and status')
    .action(async () => {
      const { context, actor } = await runtime.openCompany();
      const { items } = await listPayPeriods(context, actor);
      runtime.printResult(items, formatPeriods(items));
    });

  group
    .command('timesheets <month>')
    .description("list everyone's figures, and who has confirmed them")
    .option('--employee <employee>', 'code or e-mail address')
    .action(async (month: string, { employee }: { employee?: string }) => {
      const { timesheets, labels } = await loadTimesheets(
        runtime,
        month,
        employee,
      );
      const rows = timesheets.map(timesheet => ({
        Employee: labels.get(timesheet.employee_id),
        ...describeFigures(timesheet),
      }));
      runtime.printResult(timesheets, formatTable(rows, 'No timesheets.'));
    });

  group
    .command('exceptions <month>')
    .description('list what stands in the way of closing')
    .action(async (month: string) => {
      const { timesheets, labels } = await loadTimesheets(runtime, month);
      const items = timesheets.flatMap(({ employee_id, exceptions }) =>
        exceptions.map(exception => ({ employee_id, ...exception })),
      );
      const rows = items.map(({ employee_id, date, kind }) => ({
        Employee: labels.get(employee_id),
        Date: date,
        Exception: kind,
      }));
      runtime.printResult(items, formatTable(rows, 'No exceptions.'));
    });

  group
    .command('close <month>')
    .description('store every timesheet; later changes become adjustments')
    .option('--accept-exceptions', 'close with the figures as they stand')
    .action(async (month: string, options: { acceptExceptions?: boolean }) => {
      const { context, actor } = await runtime.openCompany();
      const period = await closePayPeriod(context, actor, parseMonth(month), {
        accept_exceptions: options.acceptExceptions,
        onProgress: (count, totalCount) =>
          runtime.printProgress(
            `Computed ${count} of ${totalCount} timesheets…`,
          ),
      }).catch(error => {
        throw error instanceof ServiceError &&
          error.code === 'period_has_exceptions'
          ? new CommandError(
              `${error.message}\n"period exceptions ${month}" lists them, and --accept-exceptions closes in spite of them.`,
            )
          : error;
      });
      runtime.printResult(period, formatPeriods([period]));
    });

  group
    .command('reopen <month>')
    .description('reopen the latest closed period')
    .requiredOption('--reason <text>', 'why, for the audit log')
    .action(async (month: string, options: object) => {
      const { reason } = parseInput(
        timesheetAdminEndpoints.reopenPayPeriod.body,
        options,
      );
      const { context, actor } = await runtime.openCompany();
      const period = await reopenPayPeriod(
        context,
        actor,
        parseMonth(month),
        reason,
      );
      runtime.printResult(period, formatPeriods([period]));
    });
}
