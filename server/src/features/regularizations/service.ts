import { randomUUID } from 'node:crypto';
import { MAX_STRETCH_MS } from '@muster/domain/punches/pairing';
import { checkRegularizationFit } from '@muster/domain/regularizations/fit';
import type {
  NewRegularization,
  ProposedPunch,
  Regularization,
  RegularizationDecision,
} from '@muster/domain/regularizations/schemas';
import { REGULARIZATION_TRANSITIONS } from '@muster/domain/regularizations/status';
import type { Actor, AdminActor, EmployeeActor } from '../../core/auth/actors';
import type { Context } from '../../core/context';
import type { Database } from '../../core/db/query';
import { assertNoViolation, requireRecord } from '../../core/errors';
import { loadPunchHistory } from '../attendance/history-queries';
import { addRegularizedPunch } from '../punches/service';
import { createRecordOnce } from '../../core/writes/create-once';
import {
  decideRequest,
  type RequestKind,
} from '../../core/writes/decide-request';
import type { Write } from '../../core/writes/run-write';
import {
  findRegularizations,
  insertRegularization,
  saveDecision,
} from './queries';

export async function getRegularization(
  db: Database,
  actor: Actor,
  id: string,
): Promise<Regularization> {
  const [regularization] = await findRegularizations(db, actor, [id]);
  return requireRecord(regularization, 'regularization');
}

async function assertFit(
  write: Write,
  employeeId: string,
  proposals: ProposedPunch[],
): Promise<void> {
  const times = proposals.map(proposal => Date.parse(proposal.proposed_time));
  const history = await loadPunchHistory(write.db, employeeId, {
    startMs: Math.min(...times),
    endMs: Math.max(...times) + MAX_STRETCH_MS,
  });
  assertNoViolation(
    checkRegularizationFit(proposals, history, write.now.getTime()),
  );
}

/** Stores all of `newRequests` or none. */
export async function createRegularizations(
  context: Context,
  actor: EmployeeActor,
  newRequests: NewRegularization[],
): Promise<{ items: Regularization[] }> {
  const { employeeId } = actor;
  const requests = newRequests.map(({ id = randomUUID(), ...fields }) => ({
    id,
    ...fields,
  }));
  const ids = requests.map(request => request.id);

  const items = await createRecordOnce(context, actor, {
    id: ids[0],
    async findRecord(db) {
      const stored = await findRegularizations(db, actor, ids);
      return stored.length === ids.length ? stored : undefined;
    },
    async createRecord(write) {
      await assertFit(write, employeeId, requests);
      for (const request of requests) {
        await insertRegularization(write.db, actor, request, write.now);
        write.publishChange({
          entity: 'regularization',
          id: request.id,
          employeeId,
        });
      }
      return findRegularizations(write.db, actor, ids);
    },
  });
  return { items };
}

export async function createRegularization(
  context: Context,
  actor: EmployeeActor,
  request: NewRegularization,
): Promise<Regularization> {
  const { items } = await createRegularizations(context, actor, [request]);
  return requireRecord(items[0], 'regularization');
}

async function addApprovedPunch(
  write: Write,
  request: Regularization,
): Promise<string> {
  await assertFit(write, request.employee_id, [request]);
  const punch = await addRegularizedPunch(write, {
    employee_id: request.employee_id,
    type: request.punch_type,
    taken_at: request.proposed_time,
    reason: request.reason,
    regularized_date: request.date,
  });
  return punch.id;
}

const REGULARIZATION_KIND: RequestKind<Regularization> = {
  entity: 'regularization',
  transitions: REGULARIZATION_TRANSITIONS,
  getRequest: getRegularization,
  async saveDecision(write, request, decision) {
    const isApproval = decision.status === 'approved';
    const punchId = isApproval ? await addApprovedPunch(write, request) : null;
    await saveDecision(write.db, request.id, decision, punchId, write.now);
  },
};

export function decideRegularization(
  context: Context,
  actor: AdminActor,
  id: string,
  decision: RegularizationDecision,
): Promise<Regularization> {
  return decideRequest(context, actor, REGULARIZATION_KIND, id, decision);
}
