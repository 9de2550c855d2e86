import { Command, CommanderError } from 'commander';
import { addCompanyCommands } from './commands/company';
import { formatExamples } from './format';
import { createRuntime, type Host } from './runtime';
import { sanitizeText } from './terminal-text';

const COMMAND_GROUPS = [addCompanyCommands];

function createProgram({ stdout, stderr }: Host): Command {
  return new Command('admin')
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
    .addHelpText(
      'after',
      formatExamples('company create --help', 'inbox', 'approve 3f2a9c1e'),
    );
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
    runtime.printMessage(
      `error: ${error instanceof Error ? error.message : error}`,
    );
    return 1;
  } finally {
    await runtime.close();
  }
}
