import { taskEndpoints } from '@muster/domain/tasks/endpoints';
import type { NewTimeLog } from '@muster/domain/tasks/schemas';
import { useApiMutation } from '../api/useApiMutation';
import { useIdempotentCreate } from '../api/useIdempotentCreate';

export function useLogTime(taskId: string) {
  const { mutateAsync } = useApiMutation(taskEndpoints.createTimeLog, {
    changes: ['task'],
  });
  return useIdempotentCreate((body: NewTimeLog) =>
    mutateAsync({ params: { id: taskId }, body }),
  );
}
