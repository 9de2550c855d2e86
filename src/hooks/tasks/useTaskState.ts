import { taskEndpoints } from '@muster/domain/tasks/endpoints';
import type { Task, TaskStatePatch } from '@muster/domain/tasks/schemas';
import { applyTaskStatePatch } from '@muster/domain/tasks/task-state';
import { useMutationState } from '@tanstack/react-query';
import { sendTaskPatch } from '../../services/writes/send-task-patch';
import { buildWriteKey } from '../../services/writes/send-write';
import { useServices } from '../app/useServices';

/** A task's status and progress, with the patches that are still being sent. */
export function useTaskState(task: Task) {
  const services = useServices();
  const params = { id: task.id };
  const pendingPatches = useMutationState({
    filters: {
      mutationKey: buildWriteKey(taskEndpoints.updateTask, { params }),
      status: 'pending',
    },
    select: ({ state }) => (state.variables as { body: TaskStatePatch }).body,
  });

  return {
    state: pendingPatches.reduce(applyTaskStatePatch, task),
    updateState: (body: TaskStatePatch) => sendTaskPatch(services, task, body),
  };
}
