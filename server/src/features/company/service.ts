import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { MAX_DATE } from '@muster/domain/api/fields';
import {
  DEFAULT_EXPENSE_CATEGORIES,
  DEFAULT_TICKET_CATEGORIES,
  DEFAULT_WORK_WEEK,
} from '@muster/domain/company/defaults';
import {
  policySchema,
  type Company,
  type CompanyPatch,
  type NewCompany,
} from '@muster/domain/company/schemas';
import { toLocalDate } from '@muster/domain/time/zone';
import {
  DEFAULT_PAY_RULES,
  checkPayRules,
} from '@muster/domain/timesheets/pay-rules';
import { issueAdminKey } from '../admin-keys/service';
import type { AdminActor } from '../../core/auth/actors';
import type { Context } from '../../core/context';
import { assertNoViolation } from '../../core/errors';
import { recountLeave } from '../leave/recount';
import { applyPatch } from '../../core/writes/apply-patch';
import { runWrite } from '../../core/writes/run-write';
import {
  getCompany,
  lockCompany,
  replaceLatestPolicy,
  upsertCompany,
} from './queries';

const FIRST_ADMIN_KEY_NAME = 'dashboard';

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
    fiscal_year_start_month: 1,
    expense_categories: [...DEFAULT_EXPENSE_CATEGORIES],
    ticket_categories: [...DEFAULT_TICKET_CATEGORIES],
    ...DEFAULT_WORK_WEEK,
    ...DEFAULT_PAY_RULES,
    ...newCompany,
  };
  const actor: AdminActor = {
    kind: 'admin',
    name: operatorName,
    adminKeyId: null,
    companyId: id,
    timeZone: company.timezone,
  };

  return runWrite(context, actor, async write => {
    await upsertCompany(write.db, company);
    await replaceLatestPolicy(write.db, id, write.today, company);
    write.recordAudit({
      entity: 'company',
      id,
      action: 'create',
      details: newCompany,
    });
    const { admin_key } = await issueAdminKey(write, FIRST_ADMIN_KEY_NAME);
    return { id, admin_key };
  });
}

export function updateCompany(
  context: Context,
  actor: AdminActor,
  patch: CompanyPatch,
): Promise<Company> {
  const id = actor.companyId;
  const timeZone = patch.timezone ?? actor.timeZone;

  return runWrite(context, { ...actor, timeZone }, async write => {
    await lockCompany(write.db, id);
    const previous = await getCompany(write.db, id);
    const company = applyPatch(previous, patch);
    assertNoViolation(checkPayRules(company));
    await upsertCompany(write.db, company);

    if (
      !isDeepStrictEqual(
        policySchema.parse(company),
        policySchema.parse(previous),
      )
    ) {
      await replaceLatestPolicy(write.db, id, write.today, company);
      await recountLeave(write, { from: write.today, to: MAX_DATE });
    }
    write.recordChange({
      entity: 'company',
      id,
      employeeId: null,
      action: 'update',
      details: patch,
    });
    return company;
  });
}
