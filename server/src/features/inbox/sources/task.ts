import {
  taskStatusSchema,
  type TaskStatus,
} from '@muster/domain/tasks/schemas';
import { listTasks } from '../../tasks/queries';
import { buildSummary, summarizePage, type InboxSource } from '../source';

export const taskSource: InboxSource<TaskStatus> = {
  name: 'task',
  tables: ['tasks'],
  statuses: taskStatusSchema.options,
  waitingStatuses: ['blocked'],

  async listPage(context, actor, query) {
    const page = await listTasks(context.db, actor, query);
    return summarizePage(page, task =>
      buildSummary(task, task.created_at, task.title),
    );
  },
};
