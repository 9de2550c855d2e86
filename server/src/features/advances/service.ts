import type { AdvanceListQuery } from '@muster/domain/advances/admin-endpoints';
import {
  ALREADY_PENDING_VIOLATION,
  checkAdvanceAmount,
  NO_PAYSLIP_VIOLATION,
} from '@muster/domain/advances/limits';
import type {
  Advance,
  AdvanceDecision,
  NewAdvance,
} from '@muster/domain/advances/schemas';
import { ADVANCE_TRANSITIONS } from '@muster/domain/advances/status';
import type { Page } from '@muster/domain/api/pagination';
import {
  normalizeAmount,
  splitIntoInstalments,
} from '@muster/domain/money/arithmetic';
import type { Actor, AdminActor, EmployeeActor } from '../../core/auth/actors';
import type { Context } from '../../core/context';
import type { Database } from '../../core/db/query';
import {
  assertNoViolation,
  createConflictError,
  createRuleError,
  requireRecord,
} from '../../core/errors';
import { createRecordOnce } from '../../core/writes/create-once';
import {
  decideRequest,
  type RequestKind,
} from '../../core/writes/decide-request';
import type { Write } from '../../core/writes/run-write';
import {
  findAdvanceRow,
  getEligibility,
  insertAdvance,
  listAdvanceRows,
  updateAdvanceStatus,
  type AdvanceRow,
} from './queries';

function addInstalments(row: AdvanceRow): Advance {
  const { amount, months, currency } = row;
  return {
    ...row,
    instalments: splitIntoInstalments(amount, months, currency),
  };
}

export async function listAdvances(
  { db }: Context,
  actor: Actor,
  query: AdvanceListQuery,
): Promise<Page<Advance>> {
  const page = await listAdvanceRows(db, actor, query);
  return { ...page, items: page.items.map(addInstalments) };
}

export async function getAdvance(
  db: Database,
  actor: Actor,
  id: string,
): Promise<Advance> {
  const row = await findAdvanceRow(db, actor, id);
  return addInstalments(requireRecord(row, 'advance'));
}

async function storeAdvance(
  write: Write,
  actor: EmployeeActor,
  request: Required<NewAdvance>,
): Promise<AdvanceRow> {
  const { cap, pending_advance_id } = await getEligibility(write.db, actor);
  if (!cap) {
    throw createRuleError(NO_PAYSLIP_VIOLATION);
  }
  if (pending_advance_id) {
    throw createConflictError(ALREADY_PENDING_VIOLATION);
  }
  assertNoViolation(checkAdvanceAmount(request.amount, cap));

  const { currency } = cap;
  const amount = normalizeAmount(request.amount, currency);
  write.publishChange({
    entity: 'advance',
    id: request.id,
    employeeId: actor.employeeId,
  });
  return insertAdvance(
    write.db,
    actor,
    { ...request, amount, currency },
    write.now,
  );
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
  return addInstalments(row);
}

const ADVANCE_KIND: RequestKind<Advance> = {
  entity: 'advance',
  transitions: ADVANCE_TRANSITIONS,
  getRequest: getAdvance,
  saveDecision: ({ db, now }, { id }, decision) =>
    updateAdvanceStatus(db, id, decision, now),
};

export function decideAdvance(
  context: Context,
  actor: AdminActor,
  id: string,
  decision: AdvanceDecision,
): Promise<Advance> {
  return decideRequest(context, actor, ADVANCE_KIND, id, decision);
}
