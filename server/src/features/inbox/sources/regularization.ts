import type { ZoneHistory } from '@muster/domain/company/zone-history';
import { groupRequests } from '@muster/domain/regularizations/requests';
import {
  regularizationStatusSchema,
  type Regularization,
} from '@muster/domain/regularizations/schemas';
import { mapPage } from '../../../core/db/pagination';
import {
  listRegularizations,
  listRequestItems,
} from '../../regularizations/queries';
import { buildSummary, type InboxSource } from '../source';
import { describePunch } from './punch';

function describeChange(
  item: Regularization,
  zoneHistory: ZoneHistory,
): string {
  const { punch_type: type, proposed_time: taken_at, replaced_punch } = item;
  const proposed = describePunch({ type, taken_at }, zoneHistory);
  if (!replaced_punch) {
    return proposed;
  }
  const replaced = describePunch(replaced_punch, zoneHistory);
  return taken_at ? `${proposed} instead of ${replaced}` : `remove ${replaced}`;
}

/** One phrase for each regularization of a request, in time order. */
export function describeChanges(
  items: Regularization[],
  zoneHistory: ZoneHistory,
): string[] {
  return groupRequests(items)
    .flat()
    .map(item => describeChange(item, zoneHistory));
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
    return mapPage(page, first => {
      const request = items.filter(
        item => item.request_id === first.request_id,
      );
      const summary = describeChanges(request, actor.zoneHistory).join('; ');
      return buildSummary(first, first.created_at, summary);
    });
  },
};
