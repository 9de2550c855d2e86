import type {
  Advance,
  AdvanceDecision,
  AdvanceForReview,
} from '@muster/domain/advances/schemas';
import { ADVANCE_TRANSITIONS } from '@muster/domain/advances/status';
import type { Page, StatusListQuery } from '@muster/domain/api/pagination';
import type { Actor, AdminActor } from '../../core/auth/actors';
import type { Context } from '../../core/context';
import { mapPage } from '../../core/db/pagination';
import type { Database } from '../../core/db/query';
import {
  decideRequest,
  type RequestKind,
} from '../../core/writes/decide-request';
import { updateAdvanceStatus } from './queries';
import { getAdvance, listAdvances, listOpenAdvances } from './service';

function addOtherAdvances(
  advance: Advance,
  openAdvances: Advance[],
): AdvanceForReview {
  const other_open_advances = openAdvances.filter(
    other =>
      other.employee_id === advance.employee_id && other.id !== advance.id,
  );
  return { ...advance, other_open_advances };
}

export async function listAdvancesForReview(
  context: Context,
  actor: AdminActor,
  query: StatusListQuery,
): Promise<Page<AdvanceForReview>> {
  const page = await listAdvances(context, actor, query);
  const openAdvances = await listOpenAdvances(
    context.db,
    page.items.map(advance => advance.employee_id),
  );
  return mapPage(page, advance => addOtherAdvances(advance, openAdvances));
}

export async function getAdvanceForReview(
  db: Database,
  actor: Actor,
  id: string,
): Promise<AdvanceForReview> {
  const advance = await getAdvance(db, actor, id);
  return addOtherAdvances(
    advance,
    await listOpenAdvances(db, [advance.employee_id]),
  );
}

const ADVANCE_KIND: RequestKind<AdvanceForReview> = {
  entity: 'advance',
  transitions: ADVANCE_TRANSITIONS,
  getRequest: getAdvanceForReview,
  saveDecision: (write, { id }, decision) =>
    updateAdvanceStatus(write, id, decision),
};

export function decideAdvance(
  context: Context,
  actor: AdminActor,
  id: string,
  decision: AdvanceDecision,
): Promise<AdvanceForReview> {
  return decideRequest(context, actor, ADVANCE_KIND, id, decision);
}
