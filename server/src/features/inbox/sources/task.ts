import {
  taskStatusSchema,
  type TaskStatus,
} from '@muster/domain/tasks/schemas';
import { mapPage } from '../../../core/db/pagination';
import { listTasks } from '../../tasks/queries';
import { buildSummary, type InboxSource } from '../source';

export const taskSource: InboxSource<TaskStatus> = {
  name: 'task',
  tables: ['tasks'],
  statuses: taskStatusSchema.options,
  waitingStatuses: ['blocked'],

  async listPage(context, actor, query) {
    const page = await listTasks(context.db, actor, query);
    return mapPage(page, task =>
      buildSummary(task, task.created_at, task.title),
    );
  },
};
