import type { TaskComment, TimeLog } from '@muster/domain/tasks/schemas';
import { defineChildTable } from '../../core/db/child-table';

export const timeLogTable = defineChildTable<TimeLog>(
  'task_time_logs',
  'task',
  ['id', 'task_id', 'minutes', 'note', 'logged_at'],
);

export const commentTable = defineChildTable<TaskComment>(
  'task_comments',
  'task',
  ['id', 'task_id', 'author_role', 'author_id', 'body', 'created_at'],
);
