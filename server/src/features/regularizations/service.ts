import { randomUUID } from 'node:crypto';
import type { PunchHistory } from '@muster/domain/punches/history';
import { endsOpenInterval } from '@muster/domain/punches/punch-state';
import { checkRegularizationFit } from '@muster/domain/regularizations/fit';
import { checkReversal } from '@muster/domain/regularizations/reversal';
import type {
  NewRegularization,
  Regularization,
  RegularizationDecision,
} from '@muster/domain/regularizations/schemas';
import { REGULARIZATION_TRANSITIONS } from '@muster/domain/regularizations/status';
import type { Actor, AdminActor, EmployeeActor } from '../../core/auth/actors';
import type { Context } from '../../core/context';
import type { Database } from '../../core/db/query';
import { assertNoViolation, requireRecord } from '../../core/errors';
import { createRecordOnce } from '../../core/writes/create-once';
import {
  decideRequest,
  type RequestKind,
} from '../../core/writes/decide-request';
import type { Write } from '../../core/writes/run-write';
import { listStoredPunches } from '../punches/queries';
import { applyDecision } from './apply-decision';
import {
  findRegularizations,
  insertRegularizations,
  listRequestItems,
  loadRequestHistory,
} from './queries';

export async function getRegularization(
  db: Database,
  actor: Actor,
  id: string,
): Promise<Regularization> {
  const [regularization] = await findRegularizations(db, actor, [id]);
  return requireRecord(regularization, 'regularization');
}

function resolveDefaults(
  item: NewRegularization & { id: string },
  history: PunchHistory,
) {
  const replaced = history.punches.find(
    punch => punch.id === item.replaces_punch_id,
  );
  // Without either type, the fit check refuses the unknown replaces_punch_id.
  const { punch_type = replaced?.type ?? 'in', replaces_punch_id = null } =
    item;
  return { ...item, punch_type, replaces_punch_id };
}

/** Stores all of `newItems` as one request, or none. */
export async function createRegularizations(
  context: Context,
  actor: EmployeeActor,
  newItems: NewRegularization[],
): Promise<{ items: Regularization[] }> {
  const { employeeId } = actor;
  const identifiedItems = newItems.map(({ id = randomUUID(), ...fields }) => ({
    id,
    ...fields,
  }));
  const ids = identifiedItems.map(item => item.id);

  const items = await createRecordOnce(context, actor, {
    id: ids[0],
    async findRecord(db, firstId) {
      const [first] = await findRegularizations(db, actor, [firstId]);
      return first && listRequestItems(db, actor, first.request_id);
    },
    async createRecord(write) {
      const history = await loadRequestHistory(write.db, employeeId, newItems);
      const proposals = identifiedItems.map(item =>
        resolveDefaults(item, history),
      );
      const nowMs = write.now.getTime();
      assertNoViolation(checkRegularizationFit(proposals, history, nowMs));
      await insertRegularizations(write, employeeId, proposals, {
        endsDuty: endsOpenInterval(proposals, history, nowMs),
      });
      for (const id of ids) {
        write.publishChange('regularization', { id, employee_id: employeeId });
      }
      return findRegularizations(write.db, actor, ids);
    },
  });
  return { items };
}

export async function createRegularization(
  context: Context,
  actor: EmployeeActor,
  newItem: NewRegularization,
): Promise<Regularization> {
  const { items } = await createRegularizations(context, actor, [newItem]);
  return requireRecord(items[0], 'regularization');
}

async function assertApprovable(
  { db, now }: Write,
  { employee_id }: Regularization,
  items: Regularization[],
): Promise<void> {
  const history = await loadRequestHistory(db, employee_id, items);
  assertNoViolation(checkRegularizationFit(items, history, now.getTime()));
}

async function assertReversible(
  { db, actor }: Write,
  { employee_id, created_at }: Regularization,
  items: Regularization[],
): Promise<void> {
  const voidedIds = items.flatMap(item => item.replaces_punch_id ?? []);
  const approval = {
    created_at,
    addedPunchIds: items.flatMap(item => item.punch_id ?? []),
    voidedPunches: await listStoredPunches(db, actor.companyId, voidedIds),
  };
  const history = await loadRequestHistory(db, employee_id, items);
  assertNoViolation(checkReversal(approval, history));
}

const REGULARIZATION_KIND: RequestKind<Regularization> = {
  entity: 'regularization',
  transitions: REGULARIZATION_TRANSITIONS,
  allowsRepeat: true,
  getRequest: getRegularization,
  async saveDecision(write, request, decision) {
    const items = await listRequestItems(
      write.db,
      write.actor,
      request.request_id,
    );
    if (decision.status === 'approved') {
      await assertApprovable(write, request, items);
    } else if (request.status === 'approved') {
      await assertReversible(write, request, items);
    }
    await applyDecision(write, request.employee_id, items, decision);
    for (const item of items.filter(({ id }) => id !== request.id)) {
      write.publishChange('regularization', item);
    }
  },
};

/** Decides every regularization that was sent with `id`. */
export function decideRegularization(
  context: Context,
  actor: AdminActor,
  id: string,
  decision: RegularizationDecision,
): Promise<Regularization> {
  return decideRequest(context, actor, REGULARIZATION_KIND, id, decision);
}

export function withdrawRegularization(
  context: Context,
  actor: EmployeeActor,
  id: string,
): Promise<Regularization> {
  return decideRequest(context, actor, REGULARIZATION_KIND, id, {
    status: 'withdrawn',
  });
}
