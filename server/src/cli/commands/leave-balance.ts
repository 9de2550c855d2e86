import { leaveAdminEndpoints } from '@muster/domain/leave/admin-endpoints';
import {
  newLeaveAdjustmentSchema,
  type AdminLeaveBalance,
} from '@muster/domain/leave/balance-schemas';
import type { LeaveEntry } from '@muster/domain/leave/ledger-schemas';
import { collectPages } from '../../core/db/iterate-pages';
import { createLeaveAdjustment } from '../../features/leave/adjustment-service';
import { putLeaveBalance } from '../../features/leave/balance-service';
import {
  listCompanyBalances,
  listLeaveEntries,
} from '../../features/leave/ledger-service';
import type { AdminCommand, FieldOptions } from '../admin-command';
import { parseNumber } from '../option-parsers';
import { formatTable } from '../format';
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

function addWriteCommands(group: AdminCommand, runtime: Runtime): void {
  group
    .command('set <employee> <leave-type>')
    .description(
      "set a year's entitlement, in place of its accrual and carry-forward",
    )
    .addFields(BALANCE_OPTIONS, ['year', 'entitled_hours'])
    .addExamples('leave-balance set E001 Casual --year 2027 --hours 96')
    .action(async function (employee: string, type: string) {
      const session = await runtime.openCompany();
      const input = this.parseFields(
        leaveAdminEndpoints.putBalance.body,
        await resolveLeaveAccount(session, employee, type),
      );
      const { context, actor } = session;
      const balance = await putLeaveBalance(context, actor, input);
      runtime.printResult(balance, formatBalances([balance]));
    });

  group
    .command('adjust <employee> <leave-type>')
    .description('add or take hours, as for compensatory time or encashment')
    .addFields(ADJUSTMENT_OPTIONS, Object.keys(ADJUSTMENT_OPTIONS))
    .addExamples(
      'leave-balance adjust E001 Earned --date 2027-02-07 --hours 8 --reason "Worked on Sunday"',
    )
    .action(async function (employee: string, type: string) {
      const session = await runtime.openCompany();
      const input = this.parseFields(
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

function addReadCommands(group: AdminCommand, runtime: Runtime): void {
  group
    .command('list <employee>')
    .description("list this year's balances, and those set for other years")
    .addFields(YEAR_OPTIONS)
    .action(async function (employee: string) {
      const session = await runtime.openCompany();
      const query = this.parseFields(leaveAdminEndpoints.listBalances.query, {
        employee_id: (await resolveEmployee(session, employee)).id,
      });
      const balances = await collectPages(page =>
        listCompanyBalances(session.context, session.actor, {
          ...query,
          ...page,
        }),
      );
      runtime.printResult(balances, formatBalances(balances));
    });

  group
    .command('statement <employee> <leave-type>')
    .description('list the credits and charges that add up to a balance')
    .addFields(YEAR_OPTIONS)
    .action(async function (employee: string, type: string) {
      const session = await runtime.openCompany();
      const query = this.parseFields(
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
  program: AdminCommand,
  runtime: Runtime,
): void {
  const group = program
    .command('leave-balance')
    .description("one employee's leave balances");
  addWriteCommands(group, runtime);
  addReadCommands(group, runtime);
}
