import type { AdminCommand } from '../admin-command';
import { CommandError } from '../command-error';
import { collectPages } from '../../core/db/iterate-pages';
import { listInvitations } from '../../features/invitations/queries';
import {
  sendInvitations,
  type InvitationReport,
} from '../../features/invitations/service';
import { resolveEmployeeIds } from '../resolve-names';
import type { CompanySession, Runtime } from '../runtime';

export function assertInvitationsSent({ failed }: InvitationReport): void {
  if (failed.length > 0) {
    const lines = failed.map(({ email, reason }) => `\n  ${email}: ${reason}`);
    throw new CommandError(`These invitations failed:${lines.join('')}`);
  }
}

function listUninvited({ context, actor }: CompanySession) {
  return collectPages(page =>
    listInvitations(context, actor, {
      ...page,
      status: 'uninvited',
    }),
  );
}

export function addInviteCommand(group: AdminCommand, runtime: Runtime): void {
  group
    .command('invite [employees...]')
    .description('mail employees how to sign in')
    .option('--new', 'everyone who is neither invited nor signed in yet')
    .option(
      '--message <text>',
      'a paragraph to add, such as where to get the app',
    )
    .addExamples(
      'employee invite E001 E002',
      'employee invite --new --message "Get the app at https://example.com/muster"',
    )
    .action(
      async (
        references: string[],
        options: { new?: boolean; message?: string },
      ) => {
        const session = await runtime.openCompany();
        const ids = await resolveEmployeeIds(session, references, options, () =>
          listUninvited(session),
        );
        const { context, actor } = session;
        const report = await sendInvitations(context, actor, ids, {
          message: options.message,
          onProgress: sentCount =>
            runtime.printProgress(`Sent ${sentCount} of ${ids.length}…`),
        });
        runtime.printResult(
          report,
          `Invitations sent: ${report.sent.length} of ${ids.length}.`,
        );
        assertInvitationsSent(report);
      },
    );
}
