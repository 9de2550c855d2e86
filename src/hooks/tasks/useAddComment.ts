import type { NewMessage } from '@muster/domain/messages/schemas';
import { taskEndpoints } from '@muster/domain/tasks/endpoints';
import type { TaskDetail } from '@muster/domain/tasks/schemas';
import { mergeRecords } from '../../utils/merge-records';
import { useApiMutation } from '../api/useApiMutation';
import { useIdempotentCreate } from '../api/useIdempotentCreate';
import { useServices } from '../app/useServices';

export function useAddComment(id: string, task: TaskDetail | undefined) {
  const { queries } = useServices();
  const params = { id };
  const { mutateAsync } = useApiMutation(taskEndpoints.createComment, {
    changes: ['task'],
    // The comment shows as the composer clears, before the task is refetched.
    onSuccess(comment) {
      if (task) {
        const comments = mergeRecords(task.comments, [comment]);
        queries.setData(
          taskEndpoints.getTask,
          { params },
          { ...task, comments },
        );
      }
    },
  });
  return useIdempotentCreate((body: NewMessage) =>
    mutateAsync({ params, body }),
  );
}
