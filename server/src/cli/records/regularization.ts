import {
  regularizationDecisionSchema,
  type Regularization,
} from '@muster/domain/regularizations/schemas';
import { parseInput } from '../../core/parse-input';
import {
  decideRegularization,
  getRegularization,
} from '../../features/regularizations/service';
import { loadDayFields } from './day-fields';
import {
  regularizationSource,
  describeProposal,
} from '../../features/inbox/sources/regularization';
import type { RecordKind } from './record-kind';

export const regularizationKind: RecordKind<Regularization['status']> = {
  ...regularizationSource,
  decisionStatuses: ['approved', 'rejected'],

  async getDetail(session, id) {
    const request = await getRegularization(
      session.context.db,
      session.actor,
      id,
    );
    return {
      record: request,
      fields: {
        Status: request.status,
        Proposed: describeProposal(request, session.actor.timeZone),
        Reason: request.reason,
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
