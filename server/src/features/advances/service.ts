import {
  ALREADY_PENDING_VIOLATION,
  checkAdvanceAmount,
  NO_PAYSLIP_VIOLATION,
} from '@muster/domain/advances/limits';
import {
  computeRepayment,
  isOpenAdvance,
} from '@muster/domain/advances/repayment';
import type {
  Advance,
  AdvanceEligibility,
  NewAdvance,
} from '@muster/domain/advances/schemas';
import type { Page, StatusListQuery } from '@muster/domain/api/pagination';
import { normalizeAmount } from '@muster/domain/money/arithmetic';
import type { Actor, EmployeeActor } from '../../core/auth/actors';
import type { Context } from '../../core/context';
import { mapPage } from '../../core/db/pagination';
import type { Database } from '../../core/db/query';
import {
  assertNoViolation,
  createConflictError,
  createRuleError,
  requireRecord,
} from '../../core/errors';
import { createRecordOnce } from '../../core/writes/create-once';
import type { Write } from '../../core/writes/run-write';
import {
  findAdvanceRow,
  getAdvanceLimits,
  insertAdvance,
  listAdvanceRows,
  listUnrepaidAdvanceRows,
  type AdvanceRow,
} from './queries';

function addRepayment({ payslip_months, ...advance }: AdvanceRow): Advance {
  return { ...advance, ...computeRepayment(advance, payslip_months) };
}

export async function listAdvances(
  { db }: Context,
  actor: Actor,
  query: StatusListQuery,
): Promise<Page<Advance>> {
  return mapPage(await listAdvanceRows(db, actor, query), addRepayment);
}

export async function getAdvance(
  db: Database,
  actor: Actor,
  id: string,
): Promise<Advance> {
  const row = await findAdvanceRow(db, actor, id);
  return addRepayment(requireRecord(row, 'advance'));
}

export async function listOpenAdvances(
  db: Database,
  employeeIds: string[],
): Promise<Advance[]> {
  const rows = await listUnrepaidAdvanceRows(db, employeeIds);
  return rows.map(addRepayment).filter(isOpenAdvance);
}

export async function getEligibility(
  db: Database,
  actor: EmployeeActor,
): Promise<AdvanceEligibility> {
  return {
    ...(await getAdvanceLimits(db, actor)),
    open_advances: await listOpenAdvances(db, [actor.employeeId]),
  };
}

async function storeAdvance(
  write: Write,
  actor: EmployeeActor,
  request: Required<NewAdvance>,
): Promise<AdvanceRow> {
  const { cap, pending_advance_id } = await getAdvanceLimits(write.db, actor);
  if (!cap) {
    throw createRuleError(NO_PAYSLIP_VIOLATION);
  }
  if (pending_advance_id) {
    throw createConflictError(ALREADY_PENDING_VIOLATION);
  }
  assertNoViolation(checkAdvanceAmount(request.amount, cap));

  const { currency } = cap;
  const amount = normalizeAmount(request.amount, currency);
  const advance = await insertAdvance(
    write.db,
    actor,
    { ...request, amount, currency },
    write.now,
  );
  write.publishChange('advance', advance);
  return advance;
}

export async function createAdvance(
  context: Context,
  actor: EmployeeActor,
  request: NewAdvance,
): Promise<Advance> {
  const row = await createRecordOnce(context, actor, {
    id: request.id,
    findRecord: (db, id) => findAdvanceRow(db, actor, id),
    createRecord: (write, id) => storeAdvance(write, actor, { ...request, id }),
  });
  return addRepayment(row);
}
