import type { Command } from 'commander';
import { CommandError } from '../command-error';
import { formatExamples } from '../format';
import { assertInvitationsSent, sendInvitations } from '../invitations';
import { listUninvitedEmployees } from '../queries';
import { resolveEmployee } from '../resolve-names';
import type { Runtime } from '../runtime';

export function addInviteCommand(group: Command, runtime: Runtime): void {
  group
    .command('invite [employees...]')
    .description('mail employees how to sign in')
    .option('--new', 'everyone who is neither invited nor signed in yet')
    .option(
      '--message <text>',
      'a paragraph to add, such as where to get the app',
    )
    .addHelpText(
      'after',
      formatExamples(
        'employee invite E001 E002',
        'employee invite --new --message "Get the app at https://example.com/muster"',
      ),
    )
    .action(
      async (
        references: string[],
        options: { new?: boolean; message?: string },
      ) => {
        const hasReferences = references.length > 0;
        if (hasReferences === Boolean(options.new)) {
          throw new CommandError('Either name the employees, or pass --new.');
        }
        const session = await runtime.openCompany();
        const employees = hasReferences
          ? await Promise.all(
              references.map(reference => resolveEmployee(session, reference)),
            )
          : await listUninvitedEmployees(
              session.context.db,
              session.actor.companyId,
            );

        const report = await sendInvitations(session, employees, {
          message: options.message,
          onProgress: sentCount =>
            runtime.printProgress(`Sent ${sentCount} of ${employees.length}…`),
        });
        runtime.printResult(
          report,
          `Invitations sent: ${report.sent.length} of ${employees.length}.`,
        );
        assertInvitationsSent(report);
      },
    );
}
