import { groupBy } from '../collections/group-by';
import type { Regularization } from './schemas';

/** The regularizations that were sent together. They share status, notes and decisions. */
export type RegularizationRequest = [Regularization, ...Regularization[]];

function getTimeMs({ proposed_time, replaced_punch }: Regularization): number {
  return Date.parse(proposed_time ?? replaced_punch?.taken_at ?? '');
}

/** Keeps the order of `items` between requests, and sorts each request by time. */
export function groupRequests(
  items: readonly Regularization[],
): RegularizationRequest[] {
  return [...groupBy(items, item => item.request_id).values()].map(request =>
    request.sort((a, b) => getTimeMs(a) - getTimeMs(b)),
  );
}
