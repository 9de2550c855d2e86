import {
  regularizationDecisionSchema,
  regularizationStatusSchema,
  type Regularization,
} from '@muster/domain/regularizations/schemas';
import { parseInput } from '../../core/parse-input';
import { listRegularizations } from '../../features/regularizations/queries';
import {
  decideRegularization,
  getRegularization,
} from '../../features/regularizations/service';
import { formatInstant } from '../format';
import { loadDayFields } from './day-fields';
import { buildSummary, summarizePage, type RecordKind } from './record-kind';

function describeProposal(request: Regularization, timeZone: string): string {
  return `${request.punch_type} at ${formatInstant(request.proposed_time, timeZone)}`;
}

export const regularizationKind: RecordKind<Regularization['status']> = {
  name: 'regularization',
  tables: ['regularizations'],
  statuses: regularizationStatusSchema.options,
  waitingStatuses: ['pending'],
  decisionStatuses: ['approved', 'rejected'],

  async listPage({ context, actor }, query) {
    const page = await listRegularizations(context.db, actor, query);
    return summarizePage(page, request =>
      buildSummary(
        request,
        request.created_at,
        describeProposal(request, actor.timeZone),
      ),
    );
  },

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
