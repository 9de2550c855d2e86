import { monthSchema } from '@muster/domain/api/fields';
import { formatMoney } from '@muster/domain/money/format';
import { retractionSchema } from '@muster/domain/payslips/admin-endpoints';
import type { CheckedPayslip } from '@muster/domain/payslips/schemas';
import { collectPages } from '../../core/db/iterate-pages';
import { parseInput } from '../../core/parse-input';
import { retractPayslip } from '../../features/payslips/publish';
import {
  getPayslipPdf,
  listCheckedPayslips,
} from '../../features/payslips/service';
import { describeMismatches } from '../../features/payslips/timesheet-checks';
import type { AdminCommand } from '../admin-command';
import { CommandError } from '../command-error';
import { formatFields, formatTable } from '../format';
import { writeOutputFile } from '../output-file';
import { loadEmployeeLabels, resolveEmployeeFilter } from '../resolve-names';
import type { CompanySession, Runtime } from '../runtime';

/** Everyone's, unless `employee` names someone. */
async function listMonthPayslips(
  session: CompanySession,
  month: string,
  employee?: string,
) {
  const filters = {
    month: parseInput(monthSchema, month),
    employee_id: await resolveEmployeeFilter(session, employee),
  };
  const { context, actor } = session;
  return collectPages(page =>
    listCheckedPayslips(context, actor, { ...filters, ...page }),
  );
}

function createNoPayslipError(month: string): CommandError {
  return new CommandError(
    `No such payslip is published for ${month}. See "payslip list".`,
  );
}

async function formatPayslips(
  session: CompanySession,
  payslips: CheckedPayslip[],
) {
  const labels = await loadEmployeeLabels(session, payslips);
  const rows = payslips.map(payslip => ({
    Employee: labels.get(payslip.employee_id),
    'Net pay': formatMoney(payslip.net, payslip.currency),
    'Paid days': payslip.paid_days,
    'Overtime hours': payslip.overtime_hours,
    Revision: payslip.revision,
    'Timesheet check':
      payslip.timesheet_check && (describeMismatches(payslip) || 'agrees'),
  }));
  return formatTable(rows, 'No payslips.');
}

export function addPayslipCommands(
  program: AdminCommand,
  runtime: Runtime,
): void {
  const group = program
    .command('payslip')
    .description('published payslips; "import payslips" publishes them')
    .addExamples(
      'payslip list 2027-02',
      'payslip pdf 2027-02 E-007 february.pdf',
      'payslip retract 2027-02 E-007 --reason "Wrong employee"',
    );

  group
    .command('list <month> [employee]')
    .description("list a month's payslips; --json includes their lines")
    .action(async (month: string, employee?: string) => {
      const session = await runtime.openCompany();
      const payslips = await listMonthPayslips(session, month, employee);
      runtime.printResult(payslips, await formatPayslips(session, payslips));
    });

  group
    .command('pdf <month> <employee> <file>')
    .description('write a payslip as a PDF')
    .action(async (month: string, employee: string, file: string) => {
      const session = await runtime.openCompany();
      const [payslip] = await listMonthPayslips(session, month, employee);
      if (!payslip) {
        throw createNoPayslipError(month);
      }
      const path = runtime.resolvePath(file);
      const pdf = await getPayslipPdf(
        session.context,
        session.actor,
        payslip.id,
      );
      await writeOutputFile(path, pdf.content);
      runtime.printResult({ path }, formatFields({ File: path }));
    });

  group
    .command('retract <month> [employee]')
    .description('withdraw a payslip; it remains in the audit log')
    .option('--all', "withdraw everyone's payslip for the month")
    .option('--reason <text>', 'for the audit log')
    .action(
      async (
        month: string,
        employee: string | undefined,
        { all = false, reason }: { all?: boolean; reason?: string },
      ) => {
        const hasEmployee = employee !== undefined;
        if (hasEmployee === all) {
          throw new CommandError('Give either an employee or --all.');
        }
        const retraction = parseInput(retractionSchema, { reason });
        const session = await runtime.openCompany();
        const payslips = await listMonthPayslips(session, month, employee);
        if (payslips.length === 0) {
          throw createNoPayslipError(month);
        }
        for (const [index, { id }] of payslips.entries()) {
          await retractPayslip(session.context, session.actor, id, retraction);
          runtime.printProgress(
            `Retracted ${index + 1} of ${payslips.length} payslips…`,
          );
        }
        runtime.printResult(
          payslips,
          `Retracted:\n${await formatPayslips(session, payslips)}`,
        );
      },
    );
}
