import { hasLeft } from '@muster/domain/employees/employment';
import pLimit from 'p-limit';
import { getCompany } from '../company/queries';
import type { Mail } from '../../core/mail/mailer';
import { runWrite } from '../../core/writes/run-write';
import type { AdminActor } from '../../core/auth/actors';
import { type Context, getToday } from '../../core/context';
import {
  createNotFoundError,
  createRuleError,
  createBusyError,
} from '../../core/errors';
import {
  listEmployeesByIds,
  type EmployeeIdentity,
} from '../employees/identity-queries';
import { INVITE_ACTION } from './queries';

const MAX_SMTP_CONNECTIONS = 3;

interface InvitationOptions {
  message?: string;
  onProgress?(sentCount: number): void;
}

export interface InvitationReport {
  sent: string[];
  failed: { email: string; reason: string }[];
}

interface Invitee {
  id: string;
  email: string;
}

/** Throws a 422 for someone who cannot be invited. */
function toInvitee(
  { id, code, email, active, left_on }: EmployeeIdentity,
  today: string,
): Invitee {
  const createError = (cause: string) =>
    createRuleError({
      code: 'not_invitable',
      message: `No invitation was sent: ${email ?? code} ${cause}.`,
    });
  if (!active) {
    throw createError('is deactivated');
  }
  if (hasLeft(left_on, today)) {
    throw createError(`left on ${left_on}`);
  }
  if (!email) {
    throw createError('has no e-mail address, and needs an activation code');
  }
  return { id, email };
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
  context: Context,
  actor: AdminActor,
  ids: string[],
  { message, onProgress }: InvitationOptions = {},
): Promise<InvitationReport> {
  const employees = await listEmployeesByIds(context.db, actor.companyId, ids);
  if (employees.length < new Set(ids).size) {
    throw createNotFoundError('employee');
  }
  const today = getToday(context, actor);
  const invitees = employees.map(employee => toInvitee(employee, today));
  await context.mailer.verifyConnection().catch((error: Error) => {
    throw createBusyError(
      `No invitation was sent: SMTP_URL failed with "${error.message}".`,
    );
  });
  const company = await getCompany(context.db, actor.companyId);
  const report: InvitationReport = { sent: [], failed: [] };

  async function inviteEmployee({ id, email }: Invitee) {
    try {
      await context.mailer.sendMail(
        composeInvitation(company.name, email, message),
      );
      await runWrite(context, actor, async write =>
        write.recordAudit('employee', { id, employee_id: id }, INVITE_ACTION),
      );
      report.sent.push(email);
    } catch (error) {
      report.failed.push({ email, reason: (error as Error).message });
    }
    onProgress?.(report.sent.length);
  }

  const runLimited = pLimit(MAX_SMTP_CONNECTIONS);
  await Promise.all(
    invitees.map(invitee => runLimited(inviteEmployee, invitee)),
  );
  return report;
}
