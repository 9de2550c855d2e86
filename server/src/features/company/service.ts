import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import {
  DEFAULT_EXPENSE_CATEGORIES,
  DEFAULT_MAX_OFFLINE_DAYS,
  DEFAULT_TICKET_CATEGORIES,
  DEFAULT_WORK_WEEK,
} from '@muster/domain/company/defaults';
import {
  policySchema,
  type Company,
  type CompanyPatch,
  type NewCompany,
} from '@muster/domain/company/schemas';
import {
  changeTimeZone,
  getTimeZoneAt,
} from '@muster/domain/company/zone-history';
import { toLocalDate } from '@muster/domain/time/zone';
import {
  DEFAULT_PAY_RULES,
  checkPayRules,
  payRulesSchema,
} from '@muster/domain/timesheets/pay-rules';
import { issueAdminKey } from '../admin-keys/service';
import type { AdminActor } from '../../core/auth/actors';
import type { Context } from '../../core/context';
import { assertNoViolation } from '../../core/errors';
import { changePlans, lockPlans } from '../plan-changes/change-plans';
import { loadCompanyScope } from '../plan-changes/scopes';
import { applyPatch } from '../../core/writes/apply-patch';
import { runWrite, type Write } from '../../core/writes/run-write';
import {
  appendEarlierMode,
  getCompany,
  hasPunches,
  listPunchingStaff,
  lockCompany,
  replaceLatestPolicy,
  upsertCompany,
} from './queries';

const FIRST_ADMIN_KEY_NAME = 'dashboard';

/** An admin who holds no key, such as the command line's user. */
export function buildOperatorActor(
  { clock }: Context,
  name: string,
  company: Company,
): AdminActor {
  return {
    kind: 'admin',
    name,
    adminKeyId: null,
    companyId: company.id,
    timeZone: getTimeZoneAt(company, clock.now()),
    zoneHistory: company,
  };
}

/** `operatorName` is the actor that the audit log shows. */
export function createCompany(
  context: Context,
  operatorName: string,
  newCompany: NewCompany,
): Promise<{ id: string; admin_key: string }> {
  const id = randomUUID();
  const company: Company = {
    id,
    earlier_timezones: [],
    attendance_starts_on: toLocalDate(context.clock.now(), newCompany.timezone),
    max_offline_days: DEFAULT_MAX_OFFLINE_DAYS,
    fiscal_year_start_month: 1,
    expense_categories: [...DEFAULT_EXPENSE_CATEGORIES],
    ticket_categories: [...DEFAULT_TICKET_CATEGORIES],
    ...DEFAULT_WORK_WEEK,
    ...DEFAULT_PAY_RULES,
    ...newCompany,
  };
  const actor = buildOperatorActor(context, operatorName, company);

  return runWrite(context, actor, async write => {
    await upsertCompany(write.db, company);
    await replaceLatestPolicy(write.db, id, write.today, company);
    write.recordAudit(
      'company',
      { id, employee_id: null },
      'create',
      newCompany,
    );
    const { admin_key } = await issueAdminKey(write, FIRST_ADMIN_KEY_NAME);
    return { id, admin_key };
  });
}

/** A new zone applies from tomorrow or, while nobody has punched, to all time. */
async function reviseCompany(
  { db, today }: Write,
  previous: Company,
  patch: CompanyPatch,
): Promise<Company> {
  const company = applyPatch(previous, patch);
  const isDatedChange =
    company.timezone !== previous.timezone &&
    (await hasPunches(db, company.id));
  return isDatedChange
    ? { ...company, ...changeTimeZone(previous, company.timezone, today) }
    : company;
}

async function announcePayRules(write: Write): Promise<void> {
  const { companyId } = write.actor;
  for (const { id } of await listPunchingStaff(
    write.db,
    companyId,
    write.today,
  )) {
    write.notifyEmployee(
      'timesheet',
      { id: companyId, employee_id: id },
      'revised',
    );
  }
}

export function updateCompany(
  context: Context,
  actor: AdminActor,
  patch: CompanyPatch,
): Promise<Company> {
  const id = actor.companyId;

  return runWrite(context, actor, async write => {
    await lockPlans(write);
    await lockCompany(write.db, id);
    const previous = await getCompany(write.db, id);
    const company = await reviseCompany(write, previous, patch);
    assertNoViolation(checkPayRules(company));
    await upsertCompany(write.db, company);

    if (
      !isDeepStrictEqual(
        policySchema.parse(company),
        policySchema.parse(previous),
      )
    ) {
      await changePlans(write, await loadCompanyScope(write), () =>
        replaceLatestPolicy(write.db, id, write.today, company),
      );
    }
    if (company.attendance_mode !== previous.attendance_mode) {
      await appendEarlierMode(write.db, previous, write.now);
    }
    if (
      company.attendance_starts_on !== previous.attendance_starts_on ||
      !isDeepStrictEqual(
        payRulesSchema.parse(company),
        payRulesSchema.parse(previous),
      )
    ) {
      await announcePayRules(write);
    }
    write.recordChange('company', { id, employee_id: null }, 'update', patch);
    return company;
  });
}
