import { CommanderError } from 'commander';
import { AdminCommand } from './admin-command';
import { getErrorMessage } from './command-error';
import { addAnnouncementCommands } from './commands/announcement';
import { addAttendanceCommands } from './commands/attendance';
import { addAuditCommands } from './commands/audit';
import { addCompanyCommands } from './commands/company';
import { addDecisionCommands } from './commands/decisions';
import { addEmployeeCommands } from './commands/employee';
import { addExportCommands } from './commands/export';
import { addHolidayCommands } from './commands/holiday';
import { addImportCommands } from './commands/import';
import { addInboxCommands } from './commands/inbox';
import { addKeyCommands } from './commands/key';
import { addLeaveCommands } from './commands/leave';
import { addLeaveBalanceCommands } from './commands/leave-balance';
import { addLeaveTypeCommands } from './commands/leave-type';
import { addPayslipCommands } from './commands/payslip';
import { addPayPeriodCommands } from './commands/pay-period';
import { addPunchCommands } from './commands/punch';
import { addPatternCommands } from './commands/pattern';
import { addShiftCommands } from './commands/shift';
import { addSiteCommands } from './commands/site';
import { addTaskCommands } from './commands/task';
import { createRuntime, type Host } from './runtime';
import { sanitizeText } from './terminal-text';

const COMMAND_GROUPS = [
  addCompanyCommands,
  addKeyCommands,
  addSiteCommands,
  addLeaveTypeCommands,
  addLeaveBalanceCommands,
  addLeaveCommands,
  addHolidayCommands,
  addEmployeeCommands,
  addPatternCommands,
  addShiftCommands,
  addInboxCommands,
  addDecisionCommands,
  addAttendanceCommands,
  addPunchCommands,
  addPayPeriodCommands,
  addTaskCommands,
  addAnnouncementCommands,
  addPayslipCommands,
  addImportCommands,
  addExportCommands,
  addAuditCommands,
];

function createProgram({ stdout, stderr }: Host): AdminCommand {
  return new AdminCommand('admin')
    .description(
      "Muster's command line. It reads the same settings as the server.",
    )
    .option('--company <name>', 'needed only when there are several companies')
    .option('--json', 'print the result as JSON')
    .configureHelp({ showGlobalOptions: true })
    .configureOutput({
      writeOut: text => stdout.write(text),
      writeErr: text => stderr.write(sanitizeText(text)),
    })
    .exitOverride()
    .addExamples('company create --help', 'inbox', 'approve 3f2a9c1e');
}

/** Runs one command, and returns its exit code. */
export async function runCli(args: string[], host: Host): Promise<number> {
  const program = createProgram(host);
  const runtime = createRuntime(host, () => program.opts());
  COMMAND_GROUPS.forEach(addCommands => addCommands(program, runtime));

  try {
    await program.parseAsync(args, { from: 'user' });
    return 0;
  } catch (error) {
    // Commander has already printed its own error, or the help.
    if (error instanceof CommanderError) {
      return error.exitCode;
    }
    runtime.printMessage(`error: ${getErrorMessage(error)}`);
    return 1;
  } finally {
    await runtime.close();
  }
}
