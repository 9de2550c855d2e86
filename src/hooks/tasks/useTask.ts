import { taskEndpoints } from '@muster/domain/tasks/endpoints';
import { combineEmbeddedList } from '../api/embedded-list';
import { useApiQuery } from '../api/useApiQuery';
import { usePagedQuery } from '../api/usePagedQuery';
import { useThreadReadMark } from '../api/useReadMark';
import { useTasks } from './useTasks';

/** Reads a task with its comments and time logs, and marks it as read. */
export function useTask(id: string) {
  const params = { id };
  const taskQuery = useApiQuery(taskEndpoints.getTask, { params });
  const task = taskQuery.data;
  const commentPages = usePagedQuery(
    taskEndpoints.listComments,
    { params, query: {} },
    { enabled: Boolean(task?.comments_next_cursor) },
  );
  const timeLogPages = usePagedQuery(
    taskEndpoints.listTimeLogs,
    { params, query: {} },
    { enabled: Boolean(task?.time_logs_next_cursor) },
  );
  const listedTask = useTasks().data?.find(item => item.id === id);
  useThreadReadMark(
    { entity: 'task', id, version: task?.version },
    task?.unread ? task.comments : undefined,
  );

  return {
    task,
    /** The list's copy until the task loads, so that it opens at once, and offline. */
    overview: task ?? listedTask,
    comments: combineEmbeddedList(taskQuery, task?.comments, commentPages),
    timeLogs: combineEmbeddedList(taskQuery, task?.time_logs, timeLogPages),
  };
}
