import {
  regularizationStatusSchema,
  type Regularization,
} from '@muster/domain/regularizations/schemas';
import { listRegularizations } from '../../regularizations/queries';
import { formatInstant } from '../../../core/format-instant';
import { buildSummary, summarizePage, type InboxSource } from '../source';

export function describeProposal(
  request: Regularization,
  timeZone: string,
): string {
  return `${request.punch_type} at ${formatInstant(request.proposed_time, timeZone)}`;
}

export const regularizationSource: InboxSource<Regularization['status']> = {
  name: 'regularization',
  tables: ['regularizations'],
  statuses: regularizationStatusSchema.options,
  waitingStatuses: ['pending'],

  async listPage(context, actor, query) {
    const page = await listRegularizations(context.db, actor, query);
    return summarizePage(page, request =>
      buildSummary(
        request,
        request.created_at,
        describeProposal(request, actor.timeZone),
      ),
    );
  },
};
