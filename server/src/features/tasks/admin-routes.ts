import { taskAdminEndpoints } from '@muster/domain/tasks/admin-endpoints';
import { defineRoutes } from '../../core/http/route';
import { commentTable, timeLogTable } from './activity-queries';
import { createAdminComment } from './activity-service';
import { listTasks } from './queries';
import { createTask, getTaskDetail, updateTask } from './service';

export const taskAdminRoutes = defineRoutes(taskAdminEndpoints, {
  listTasks: ({ context, actor, query }) => listTasks(context.db, actor, query),
  createTask: ({ context, actor, body }) => createTask(context, actor, body),
  getTask: ({ context, actor, params }) =>
    getTaskDetail(context.db, actor, params.id),
  updateTask: ({ context, actor, params, body }) =>
    updateTask(context, actor, params.id, body),
  listTimeLogs: ({ context, actor, params, query }) =>
    timeLogTable.getPage(context.db, actor, params.id, query),
  listComments: ({ context, actor, params, query }) =>
    commentTable.getPage(context.db, actor, params.id, query),
  createComment: ({ context, actor, params, body: comment }) =>
    createAdminComment(context, actor, params.id, comment.body),
});
