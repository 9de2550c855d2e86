import { leaveAdminEndpoints } from '@muster/domain/leave/admin-endpoints';
import type { AdminLeaveBalance } from '@muster/domain/leave/balance-schemas';
import type { Command } from 'commander';
import { collectPages } from '../../core/db/iterate-pages';
import {
  listCompanyBalances,
  putLeaveBalance,
} from '../../features/leave/balance-service';
import {
  addFieldOptions,
  parseFieldOptions,
  parseNumber,
  type FieldOptions,
} from '../field-options';
import { formatExamples, formatTable } from '../format';
import { resolveEmployee, resolveLeaveType } from '../resolve-names';
import type { Runtime } from '../runtime';

const BALANCE_OPTIONS: FieldOptions = {
  year: ['--year <year>', 'calendar year', parseNumber],
  entitled_hours: [
    '--hours <hours>',
    'entitlement; a day is 8 hours',
    parseNumber,
  ],
  prior_used_hours: [
    '--used-before <hours>',
    'leave taken outside Muster',
    parseNumber,
  ],
};

function formatBalances(balances: AdminLeaveBalance[]): string {
  const rows = balances.map(balance => ({
    Year: balance.year,
    Type: balance.name,
    Entitled: `${balance.entitled_hours} h`,
    Used: `${balance.used_hours} h`,
    Pending: `${balance.pending_hours} h`,
    Remaining: `${balance.remaining_hours} h`,
  }));
  return formatTable(rows, 'No balances.');
}

export function addLeaveBalanceCommands(
  program: Command,
  runtime: Runtime,
): void {
  const group = program
    .command('leave-balance')
    .description("one employee's leave balances");

  addFieldOptions(
    group.command('set <employee> <leave-type>'),
    BALANCE_OPTIONS,
    ['year', 'entitled_hours'],
  )
    .description("set a year's entitlement")
    .addHelpText(
      'after',
      formatExamples('leave-balance set E001 Casual --year 2027 --hours 96'),
    )
    .action(
      async (
        employee: string,
        leaveType: string,
        _options,
        command: Command,
      ) => {
        const session = await runtime.openCompany();
        const input = parseFieldOptions(
          command,
          BALANCE_OPTIONS,
          leaveAdminEndpoints.putBalance.body,
          {
            employee_id: (await resolveEmployee(session, employee)).id,
            leave_type_id: (await resolveLeaveType(session, leaveType)).id,
          },
        );
        const balance = await putLeaveBalance(
          session.context,
          session.actor,
          input,
        );
        runtime.printResult(balance, formatBalances([balance]));
      },
    );

  group
    .command('list <employee>')
    .description('list the balances of every year')
    .action(async (employee: string) => {
      const session = await runtime.openCompany();
      const { id } = await resolveEmployee(session, employee);
      const balances = await collectPages(page =>
        listCompanyBalances(session.context.db, session.actor.companyId, {
          ...page,
          employee_id: id,
        }),
      );
      runtime.printResult(balances, formatBalances(balances));
    });
}
