import { taskEndpoints } from '@muster/domain/tasks/endpoints';
import type { NewTimeLog } from '@muster/domain/tasks/schemas';
import { useApiMutation } from '../api/useApiMutation';
import { useClientId } from '../api/useClientId';

/** Every attempt carries one id, so that corrected minutes are not added to the first. */
export function useLogTime(taskId: string) {
  const { clientId, renewClientId } = useClientId();
  const { mutateAsync } = useApiMutation(taskEndpoints.createTimeLog, {
    changes: ['task'],
  });

  return async function logTime(values: NewTimeLog) {
    const timeLog = await mutateAsync({
      params: { id: taskId },
      body: { ...values, id: clientId },
    });
    renewClientId();
    const isEarlierAttempt =
      timeLog.minutes !== values.minutes ||
      timeLog.note !== (values.note || null);
    return { isEarlierAttempt };
  };
}
