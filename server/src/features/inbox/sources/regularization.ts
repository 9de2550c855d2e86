import { groupRequests } from '@muster/domain/regularizations/requests';
import {
  regularizationStatusSchema,
  type Regularization,
} from '@muster/domain/regularizations/schemas';
import {
  listRegularizations,
  listRequestItems,
} from '../../regularizations/queries';
import { buildSummary, summarizePage, type InboxSource } from '../source';
import { describePunch } from './punch';

function describeChange(item: Regularization, timeZone: string): string {
  const { punch_type: type, proposed_time: taken_at, replaced_punch } = item;
  const proposed = describePunch({ type, taken_at }, timeZone);
  if (!replaced_punch) {
    return proposed;
  }
  const replaced = describePunch(replaced_punch, timeZone);
  return taken_at ? `${proposed} instead of ${replaced}` : `remove ${replaced}`;
}

/** One phrase for each regularization of a request, in time order. */
export function describeChanges(
  items: Regularization[],
  timeZone: string,
): string[] {
  return groupRequests(items)
    .flat()
    .map(item => describeChange(item, timeZone));
}

export const regularizationSource: InboxSource<Regularization['status']> = {
  name: 'regularization',
  tables: ['regularizations'],
  statuses: regularizationStatusSchema.options,
  waitingStatuses: ['pending'],

  async listPage({ db }, actor, query) {
    const page = await listRegularizations(db, actor, query, {
      onePerRequest: true,
    });
    const requestIds = page.items.map(first => first.request_id);
    const items = await listRequestItems(db, actor, ...requestIds);
    return summarizePage(page, first => {
      const request = items.filter(
        item => item.request_id === first.request_id,
      );
      const summary = describeChanges(request, actor.timeZone).join('; ');
      return buildSummary(first, first.created_at, summary);
    });
  },
};
