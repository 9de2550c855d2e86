import pLimit from 'p-limit';
import { getCompany } from '../features/company/queries';
import type { Mail } from '../core/mail/mailer';
import { runWrite } from '../core/writes/run-write';
import { CommandError, getErrorMessage } from './command-error';
import { INVITE_ACTION, type EmployeeIdentity } from './queries';
import type { CompanySession } from './runtime';

const MAX_SMTP_CONNECTIONS = 3;

interface InvitationOptions {
  message?: string;
  onProgress?(sentCount: number): void;
}

interface InvitationReport {
  sent: string[];
  failed: { email: string; reason: string }[];
}

function composeInvitation(
  companyName: string,
  email: string,
  message?: string,
): Mail {
  const paragraphs = [
    `${companyName} uses Muster for attendance, leave and pay, and your account is ready.`,
    message,
    `Open the Muster app on your phone and enter ${email}. We will send a sign-in code to this address. You don't need a password.`,
  ];
  return {
    to: email,
    subject: `${companyName} has invited you to Muster`,
    text: paragraphs.filter(Boolean).join('\n\n'),
  };
}

/** Audits each mail once it is sent, so that a repeated `invite --new` sends only the rest. */
export async function sendInvitations(
  { context, actor }: CompanySession,
  employees: EmployeeIdentity[],
  { message, onProgress }: InvitationOptions = {},
): Promise<InvitationReport> {
  const leaver = employees.find(employee => !employee.active);
  if (leaver) {
    throw new CommandError(
      `No invitation was sent: ${leaver.email} is deactivated.`,
    );
  }
  await context.mailer.verifyConnection().catch(error => {
    throw new CommandError(
      `No invitation was sent: SMTP_URL failed with "${getErrorMessage(error)}".`,
    );
  });
  const company = await getCompany(context.db, actor.companyId);
  const report: InvitationReport = { sent: [], failed: [] };

  async function inviteEmployee({ id, email }: EmployeeIdentity) {
    try {
      await context.mailer.sendMail(
        composeInvitation(company.name, email, message),
      );
      await runWrite(context, actor, async write =>
        write.recordAudit({
          entity: 'employee',
          id,
          employeeId: id,
          action: INVITE_ACTION,
        }),
      );
      report.sent.push(email);
    } catch (error) {
      report.failed.push({ email, reason: getErrorMessage(error) });
    }
    onProgress?.(report.sent.length);
  }

  const runLimited = pLimit(MAX_SMTP_CONNECTIONS);
  await Promise.all(
    employees.map(employee => runLimited(inviteEmployee, employee)),
  );
  return report;
}

export function assertInvitationsSent({ failed }: InvitationReport): void {
  if (failed.length > 0) {
    const lines = failed.map(({ email, reason }) => `\n  ${email}: ${reason}`);
    throw new CommandError(`These invitations failed:${lines.join('')}`);
  }
}
