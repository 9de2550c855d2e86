import { newAdminMessageSchema } from '@muster/domain/messages/schemas';
import { parseInput } from '../../core/parse-input';
import type { AdminCommand } from '../admin-command';
import { CommandError, getErrorMessage } from '../command-error';
import { formatShortId } from '../format';
import { claimKind } from '../records/claim';
import { RECORD_KINDS } from '../records/kinds';
import type { Decision } from '../records/record-kind';
import { resolveRecord, type RecordReference } from '../records/resolve-record';
import { loadEmployeeLabels } from '../resolve-names';
import type { CompanySession, Runtime } from '../runtime';

const DECISION_COMMANDS: [name: string, status: string, description: string][] =
  [
    [
      'approve',
      'approved',
      'approve profiles, leave, regularizations, claims or advances',
    ],
    [
      'reject',
      'rejected',
      'reject profiles, leave, regularizations, claims or advances',
    ],
    ['reimburse', 'reimbursed', 'mark approved claims as paid'],
    ['disburse', 'disbursed', 'mark approved advances as paid out'],
    ['repay', 'repaid', 'mark disbursed advances as fully repaid'],
    ['resolve', 'resolved', "resolve tickets; an employee's reply reopens one"],
    ['close', 'closed', 'close tickets for good'],
  ];

interface DecisionOptions {
  note?: string;
  amount?: string;
}

async function describeRecord(
  session: CompanySession,
  reference: RecordReference,
): Promise<string> {
  const labels = await loadEmployeeLabels(session, [reference]);
  return `${reference.kind.name} ${formatShortId(reference.id)} of ${labels.get(reference.employee_id)}`;
}

/** Each record is its own transaction, so a refusal does not undo or block the others. */
async function decideRecords(
  runtime: Runtime,
  idPrefixes: string[],
  decision: Decision,
): Promise<void> {
  const hasAmount = decision.approved_amount !== undefined;
  if (hasAmount && idPrefixes.length > 1) {
    throw new CommandError('--amount applies to one claim at a time.');
  }
  const session = await runtime.openCompany();
  const kinds = hasAmount
    ? [claimKind]
    : RECORD_KINDS.filter(kind =>
        kind.decisionStatuses?.includes(decision.status),
      );
  const records: unknown[] = [];
  const lines: string[] = [];
  const failures: string[] = [];

  for (const idPrefix of idPrefixes) {
    try {
      const reference = await resolveRecord(session, idPrefix, kinds);
      const description = await describeRecord(session, reference);
      records.push(
        await reference.kind.saveDecision?.(session, reference.id, decision),
      );
      lines.push(`The ${description} is ${decision.status}.`);
    } catch (error) {
      failures.push(`${idPrefix}: ${getErrorMessage(error)}`);
    }
  }

  if (records.length > 0) {
    runtime.printResult(records, lines.join('\n'));
  }
  if (failures.length > 0) {
    throw new CommandError(failures.join('\n'));
  }
}

export function addDecisionCommands(
  program: AdminCommand,
  runtime: Runtime,
): void {
  for (const [name, status, description] of DECISION_COMMANDS) {
    const command = program
      .command(`${name} <ids...>`)
      .description(description)
      .option('--note <text>', 'a note that the employee sees')
      .addExamples(`${name} 3f2a9c1e 77b0d2aa --note "As discussed"`)
      .action((idPrefixes: string[], { note, amount }: DecisionOptions) =>
        decideRecords(runtime, idPrefixes, {
          status,
          reviewer_note: note,
          approved_amount: amount,
        }),
      );
    if (status === 'approved') {
      command.option('--amount <amount>', 'approve only this much of a claim');
    }
  }

  program
    .command('reply <id> <message>')
    .description('reply to a ticket, or comment on a task')
    .addExamples('reply 3f2a9c1e "The payslip is corrected."')
    .action(async (idPrefix: string, text: string) => {
      const { body } = parseInput(newAdminMessageSchema, { body: text });
      const session = await runtime.openCompany();
      const kinds = RECORD_KINDS.filter(kind => kind.saveReply);
      const reference = await resolveRecord(session, idPrefix, kinds);
      const description = await describeRecord(session, reference);
      const message = await reference.kind.saveReply?.(
        session,
        reference.id,
        body,
      );
      runtime.printResult(message, `Replied to the ${description}.`);
    });
}
