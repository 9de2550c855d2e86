import { taskEndpoints } from '@muster/domain/tasks/endpoints';
import type { Task, TaskState } from '@muster/domain/tasks/schemas';
import { applyTaskStatePatch } from '@muster/domain/tasks/task-state';
import { Mutex } from 'async-mutex';
import { useState } from 'react';
import { useOnlineMutation } from '../api/useOnlineMutation';
import { useServices } from '../app/useServices';

/** A task's status and progress. A change shows at once, and reverts if it fails. */
export function useTaskState(task: Task) {
  const { http, queries } = useServices();
  const [requestMutex] = useState(() => new Mutex());
  const params = { id: task.id };

  // Concurrent requests from rapid taps could reach the server out of order.
  const sendState = (body: TaskState) =>
    requestMutex.runExclusive(() =>
      http.request(taskEndpoints.updateTask, { params, body }),
    );

  const mutation = useOnlineMutation(sendState, {
    changes: ['task'],
    onSuccess: savedTask =>
      queries.setData(taskEndpoints.getTask, { params }, savedTask),
  });
  const state: TaskState = mutation.isPending ? mutation.variables : task;

  return {
    state,
    updateState: (patch: Partial<TaskState>) =>
      mutation.mutateAsync(applyTaskStatePatch(state, patch)),
  };
}
