import { activationCodeTermsSchema } from '@muster/domain/sessions/admin-endpoints';
import type { Session } from '@muster/domain/sessions/schemas';
import { collectPages } from '../../core/db/iterate-pages';
import { formatInstant } from '../../core/format-instant';
import {
  issueActivationCodes,
  listEmployeesToActivate,
} from '../../features/auth/activation-service';
import {
  listSessions,
  revokeSession,
} from '../../features/auth/session-lifecycle';
import type { AdminCommand, FieldOptions } from '../admin-command';
import { parseNumber } from '../option-parsers';
import { formatShortId, formatTable } from '../format';
import {
  loadEmployeeLabels,
  resolveEmployee,
  resolveEmployeeIds,
} from '../resolve-names';
import type { CompanySession, Runtime } from '../runtime';
import { selectByName } from '../select-by-name';

const TERMS_OPTIONS: FieldOptions = {
  valid_days: ['--valid-days <days>', '7 by default', parseNumber],
  max_uses: ['--max-uses <count>', '1 by default', parseNumber],
};

function getPhoneName({ device_name }: Session): string {
  return device_name ?? 'unnamed phone';
}

async function listPhones(session: CompanySession, reference: string) {
  const { id } = await resolveEmployee(session, reference);
  return collectPages(page =>
    listSessions(session.context, session.actor, id, page),
  );
}

export function addAccessCommands(group: AdminCommand, runtime: Runtime): void {
  group
    .command('activation-code [employees...]')
    .description('issue codes that sign in without e-mail; each is shown once')
    .addFields(TERMS_OPTIONS)
    .option(
      '--new',
      'everyone who has no e-mail address, valid code or sign-in',
    )
    .addExamples(
      'employee activation-code G017',
      'employee activation-code --new --valid-days 30',
    )
    .action(async function (references: string[], options: { new?: boolean }) {
      const terms = this.parseFields(activationCodeTermsSchema);
      const session = await runtime.openCompany();
      const { context, actor } = session;
      const ids = await resolveEmployeeIds(session, references, options, () =>
        listEmployeesToActivate(context, actor),
      );
      const codes = await issueActivationCodes(context, actor, ids, terms);
      const labels = await loadEmployeeLabels(session, codes);
      const rows = codes.map(code => ({
        Employee: labels.get(code.employee_id),
        'Activation code': code.code,
        Uses: code.max_uses,
        Expires: formatInstant(code.expires_at, actor.zoneHistory),
      }));
      runtime.printResult(codes, formatTable(rows, 'Nobody needs a code.'));
    });

  group
    .command('sessions <employee>')
    .description('list the phones on which an employee is signed in')
    .action(async (reference: string) => {
      const session = await runtime.openCompany();
      const phones = await listPhones(session, reference);
      const rows = phones.map(phone => ({
        Id: formatShortId(phone.id),
        Phone: getPhoneName(phone),
        'Signed in': formatInstant(phone.created_at, session.actor.zoneHistory),
        'Last used': formatInstant(
          phone.last_used_at,
          session.actor.zoneHistory,
        ),
      }));
      runtime.printResult(phones, formatTable(rows, 'No phone is signed in.'));
    });

  group
    .command('sign-out <employee> <phone>')
    .description('sign out one phone, named as "employee sessions" lists it')
    .action(async (reference: string, phoneReference: string) => {
      const session = await runtime.openCompany();
      const phones = await listPhones(session, reference);
      const { id, name } = selectByName(
        phones.map(phone => ({ id: phone.id, name: getPhoneName(phone) })),
        phoneReference,
        'signed-in phone',
      );
      await revokeSession(session.context, session.actor, id);
      runtime.printResult({ id }, `Signed out "${name}".`);
    });
}
