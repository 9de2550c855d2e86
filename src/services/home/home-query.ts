import { homeEndpoints, type Home } from '@muster/domain/home/endpoints';
import type { QueryDependencies } from '../queries/query-client';
import type { Services } from '../types';

const HOME_DEPENDENCIES: QueryDependencies = [
  'announcement',
  'company',
  'employee',
  'holiday',
  'leave_balance',
  'leave_request',
  'leave_type',
  'notification',
  'punch',
  'regularization',
  'shift',
  'site',
  'task',
  'ticket',
];

/** Options for `useQuery` or, outside React, for a `QueryObserver`. */
export function buildHomeQuery({ queries, profile }: Services) {
  const options = queries.buildOptions(
    homeEndpoints.getHome,
    {},
    HOME_DEPENDENCIES,
  );
  return {
    ...options,
    async queryFn({ signal }: { signal: AbortSignal }): Promise<Home> {
      const home = await options.queryFn();
      // A cancelled fetch can resolve after its successor, or after sign-out.
      if (!signal.aborted) {
        profile.setProfile(home.profile);
      }
      return home;
    },
  };
}
