import { taskEndpoints } from '@muster/domain/tasks/endpoints';
import type { TaskStatus } from '@muster/domain/tasks/schemas';
import { usePagedQuery } from '../api/usePagedQuery';

export function useTasks(status: TaskStatus | undefined) {
  return usePagedQuery(
    taskEndpoints.listTasks,
    { query: { status } },
    { dependsOn: ['task'] },
  );
}
