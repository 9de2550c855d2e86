import { taskEndpoints } from '@muster/domain/tasks/endpoints';
import type { TaskStatus } from '@muster/domain/tasks/schemas';
import { useEffect } from 'react';
import { usePagedQuery } from '../api/usePagedQuery';

/** Every `status` filters the one cached list, so the filters agree, also offline. */
export function useTasks(status?: TaskStatus) {
  const query = usePagedQuery(taskEndpoints.listTasks, { query: {} });
  const { data: tasks, hasNextPage, fetchNextPage } = query;
  // Done tasks come last, so a filter needs the pages up to the first of them.
  const lacksPages =
    status !== undefined && hasNextPage && tasks?.at(-1)?.status !== 'done';
  const shouldFetch = lacksPages && !query.isFetching && !query.isError;

  useEffect(() => {
    if (shouldFetch) {
      void fetchNextPage();
    }
  }, [shouldFetch, tasks, fetchNextPage]);

  if (!status) {
    return query;
  }
  const matches = tasks?.filter(task => task.status === status);
  return {
    ...query,
    data: lacksPages && !matches?.length ? undefined : matches,
    hasNextPage: status === 'done' ? hasNextPage : lacksPages,
  };
}
