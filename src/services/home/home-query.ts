import { homeEndpoints, type Home } from '@muster/domain/home/endpoints';
import type { PunchHistory } from '@muster/domain/punches/history';
import { listPairedEvents, pairPunches } from '@muster/domain/punches/pairing';
import { DAY_MS, truncateToMinute } from '@muster/domain/time/calendar';
import type { OutboxPunch } from '../outbox/outbox-format';
import type { QueryPart } from '../queries/invalidation';
import type { Services } from '../types';

/** Other cached responses, such as a month's history, can still lack the punch. */
const ACKNOWLEDGED_RETENTION_MS = DAY_MS;

function isPastRetention(
  { record, answer }: OutboxPunch,
  now: number,
): boolean {
  return (
    answer?.rejectionCode === null &&
    now - Date.parse(record.taken_at) - answer.correctionMs >
      ACKNOWLEDGED_RETENTION_MS
  );
}

/** A late arrival has made the refused punch count, or it has been regularized. */
function isRefusalResolved(
  { record, answer }: OutboxPunch,
  history: PunchHistory,
): boolean {
  if (!answer?.rejectionCode) {
    return false;
  }
  const minuteMs = truncateToMinute(
    Date.parse(record.taken_at) + answer.correctionMs,
  );
  return listPairedEvents(pairPunches(history)).some(event =>
    event.source === 'app'
      ? event.id === record.id
      : event.type === record.type && event.atMs === minuteMs,
  );
}

/** Options for `useQuery` or, outside React, for a `QueryObserver`. */
export function buildHomeQuery({
  queries,
  offlineStore,
  outbox,
  clock,
}: Services) {
  const options = queries.buildOptions(homeEndpoints.getHome, {});

  async function fetchHome({ signal }: { signal: AbortSignal }): Promise<Home> {
    // The response reflects every punch that was acknowledged before the request.
    const expiredPunches = outbox
      .getPunches()
      .filter(punch => isPastRetention(punch, clock.now()));
    const home = await options.queryFn();
    if (!signal.aborted) {
      offlineStore.updateData(home);
      outbox.removeAnsweredPunches(
        punch =>
          expiredPunches.includes(punch) ||
          isRefusalResolved(punch, home.attendance),
      );
    }
    return home;
  }

  const part: QueryPart = {
    entities: homeEndpoints.getActivity.reads,
    fetchFields: queries.buildOptions(homeEndpoints.getActivity, {}).queryFn,
  };
  return { ...options, meta: { ...options.meta, part }, queryFn: fetchHome };
}
