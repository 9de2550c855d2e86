import { taskEndpoints } from '@muster/domain/tasks/endpoints';
import type { Task, TaskStatePatch } from '@muster/domain/tasks/schemas';
import { hasStatus } from '../http/api-error';
import type { BaseServices } from '../types';
import { sendWrite } from './send-write';

const { getTask, updateTask } = taskEndpoints;

/**
 * The server refuses a patch for an outdated version. Only one that is still
 * awaited is sent again, so one that timed out cannot overwrite a later change.
 */
export function sendTaskPatch(
  services: BaseServices,
  task: Task,
  body: TaskStatePatch,
) {
  const { http, queries } = services;
  const params = { id: task.id };
  const { queryKey } = queries.buildOptions(getTask, { params });
  const patchVersion = ({ version }: Task) =>
    http.request(updateTask, {
      params,
      body: { ...body, previous: { version } },
    });

  return sendWrite(services, updateTask, { params, body }, () =>
    patchVersion(queries.client.getQueryData<Task>(queryKey) ?? task).catch(
      error =>
        hasStatus(error, 409)
          ? http.request(getTask, { params }).then(patchVersion)
          : Promise.reject(error),
    ),
  );
}
