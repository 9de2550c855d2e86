import {
  regularizationDecisionSchema,
  type Regularization,
} from '@muster/domain/regularizations/schemas';
import { parseInput } from '../../core/parse-input';
import {
  decideRegularization,
  getRegularization,
} from '../../features/regularizations/service';
import { listRequestItems } from '../../features/regularizations/queries';
import { loadDayFields } from './day-fields';
import {
  regularizationSource,
  describeChanges,
} from '../../features/inbox/sources/regularization';
import type { RecordKind } from './record-kind';

export const regularizationKind: RecordKind<Regularization['status']> = {
  ...regularizationSource,
  decisionStatuses: ['approved', 'rejected'],

  async getDetail(session, id) {
    const { context, actor } = session;
    const request = await getRegularization(context.db, actor, id);
    const items = await listRequestItems(context.db, actor, request.request_id);
    return {
      record: request,
      fields: {
        Status: request.status,
        Proposed: describeChanges(items, actor.zoneHistory).join('\n'),
        Reason: request.reason,
        'Made by': request.created_by,
        ...(await loadDayFields(session, request.employee_id, request.date)),
        Note: request.reviewer_note,
      },
    };
  },

  saveDecision: ({ context, actor }, id, decision) =>
    decideRegularization(
      context,
      actor,
      id,
      parseInput(regularizationDecisionSchema, decision),
    ),
};
