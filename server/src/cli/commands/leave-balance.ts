import { leaveAdminEndpoints } from '@muster/domain/leave/admin-endpoints';
import {
  newLeaveAdjustmentSchema,
  type AdminLeaveBalance,
} from '@muster/domain/leave/balance-schemas';
import type { LeaveEntry } from '@muster/domain/leave/ledger-schemas';
import type { Command } from 'commander';
import { collectPages } from '../../core/db/iterate-pages';
import { createLeaveAdjustment } from '../../features/leave/adjustment-service';
import { putLeaveBalance } from '../../features/leave/balance-service';
import {
  listCompanyBalances,
  listLeaveEntries,
} from '../../features/leave/ledger-service';
import {
  addFieldOptions,
  parseFieldOptions,
  parseNumber,
  type FieldOptions,
} from '../field-options';
import { formatExamples, formatTable } from '../format';
import { resolveEmployee, resolveLeaveAccount } from '../resolve-names';
import type { Runtime } from '../runtime';

const YEAR_OPTIONS: FieldOptions = {
  year: ['--year <year>', 'calendar year', parseNumber],
};

const BALANCE_OPTIONS: FieldOptions = {
  ...YEAR_OPTIONS,
  entitled_hours: [
    '--hours <hours|policy>',
    "entitlement, where a day is 8 hours; policy returns to the type's accrual",
    text => (text === 'policy' ? '' : parseNumber(text)),
  ],
  prior_used_hours: [
    '--used-before <hours>',
    'leave taken outside Muster',
    parseNumber,
  ],
};

const ADJUSTMENT_OPTIONS: FieldOptions = {
  date: ['--date <YYYY-MM-DD>', 'the date from which it counts'],
  hours: ['--hours <hours>', 'hours to add; negative to take', parseNumber],
  reason: ['--reason <text>', 'the reason, which the employee sees'],
};

function formatBalances(balances: AdminLeaveBalance[]): string {
  const rows = balances.map(balance => ({
    Year: balance.year,
    Type: balance.name,
    Entitled: `${balance.entitled_hours} h`,
    Used: `${balance.used_hours} h`,
    Pending: `${balance.pending_hours} h`,
    Remaining: balance.limited ? `${balance.remaining_hours} h` : 'no limit',
  }));
  return formatTable(rows, 'No balances.');
}

function formatEntries(entries: LeaveEntry[]): string {
  const rows = entries.map(entry => ({
    Date: entry.date,
    Until: entry.end_date,
    Kind: entry.kind,
    Hours: entry.hours,
    Reason: entry.reason,
  }));
  return formatTable(rows, 'No entries.');
}

function addWriteCommands(group: Command, runtime: Runtime): void {
  addFieldOptions(
    group.command('set <employee> <leave-type>'),
    BALANCE_OPTIONS,
    ['year', 'entitled_hours'],
  )
    .description(
      "set a year's entitlement, in place of its accrual and carry-forward",
    )
    .addHelpText(
      'after',
      formatExamples('leave-balance set E001 Casual --year 2027 --hours 96'),
    )
    .action(async (employee: string, type: string, _options, command) => {
      const session = await runtime.openCompany();
      const input = parseFieldOptions(
        command,
        BALANCE_OPTIONS,
        leaveAdminEndpoints.putBalance.body,
        await resolveLeaveAccount(session, employee, type),
      );
      const { context, actor } = session;
      const balance = await putLeaveBalance(context, actor, input);
      runtime.printResult(balance, formatBalances([balance]));
    });

  addFieldOptions(
    group.command('adjust <employee> <leave-type>'),
    ADJUSTMENT_OPTIONS,
    Object.keys(ADJUSTMENT_OPTIONS),
  )
    .description('add or take hours, as for compensatory time or encashment')
    .addHelpText(
      'after',
      formatExamples(
        'leave-balance adjust E001 Earned --date 2027-02-07 --hours 8 --reason "Worked on Sunday"',
      ),
    )
    .action(async (employee: string, type: string, _options, command) => {
      const session = await runtime.openCompany();
      const input = parseFieldOptions(
        command,
        ADJUSTMENT_OPTIONS,
        newLeaveAdjustmentSchema,
        await resolveLeaveAccount(session, employee, type),
      );
      const { context, actor } = session;
      const adjustment = await createLeaveAdjustment(context, actor, input);
      runtime.printResult(
        adjustment,
        `Adjusted by ${adjustment.hours} h on ${adjustment.date}.`,
      );
    });
}

function addReadCommands(group: Command, runtime: Runtime): void {
  addFieldOptions(group.command('list <employee>'), YEAR_OPTIONS)
    .description("list this year's balances, and those set for other years")
    .action(async (employee: string, _options, command) => {
      const session = await runtime.openCompany();
      const query = parseFieldOptions(
        command,
        YEAR_OPTIONS,
        leaveAdminEndpoints.listBalances.query,
        { employee_id: (await resolveEmployee(session, employee)).id },
      );
      const balances = await collectPages(page =>
        listCompanyBalances(session.context, session.actor, {
          ...query,
          ...page,
        }),
      );
      runtime.printResult(balances, formatBalances(balances));
    });

  addFieldOptions(
    group.command('statement <employee> <leave-type>'),
    YEAR_OPTIONS,
  )
    .description('list the credits and charges that add up to a balance')
    .action(async (employee: string, type: string, _options, command) => {
      const session = await runtime.openCompany();
      const query = parseFieldOptions(
        command,
        YEAR_OPTIONS,
        leaveAdminEndpoints.listEntries.query,
        await resolveLeaveAccount(session, employee, type),
      );
      const { context, actor } = session;
      const entries = await collectPages(page =>
        listLeaveEntries(context, actor, query.employee_id, {
          ...query,
          ...page,
        }),
      );
      runtime.printResult(entries, formatEntries(entries));
    });
}

export function addLeaveBalanceCommands(
  program: Command,
  runtime: Runtime,
): void {
  const group = program
    .command('leave-balance')
    .description("one employee's leave balances");
  addWriteCommands(group, runtime);
  addReadCommands(group, runtime);
}
