import { taskAdminEndpoints } from '@muster/domain/tasks/admin-endpoints';
import { defineRoute } from '../../core/http/route';
import { commentTable, timeLogTable } from './activity-queries';
import { createAdminComment } from './activity-service';
import { listTasks } from './queries';
import { createTask, getTaskDetail, updateTask } from './service';

export const taskAdminRoutes = [
  defineRoute(taskAdminEndpoints.listTasks, ({ context, actor, query }) =>
    listTasks(context.db, actor, query),
  ),
  defineRoute(taskAdminEndpoints.createTask, ({ context, actor, body }) =>
    createTask(context, actor, body),
  ),
  defineRoute(taskAdminEndpoints.getTask, ({ context, actor, params }) =>
    getTaskDetail(context.db, actor, params.id),
  ),
  defineRoute(
    taskAdminEndpoints.updateTask,
    ({ context, actor, params, body }) =>
      updateTask(context, actor, params.id, body),
  ),
  defineRoute(
    taskAdminEndpoints.listTimeLogs,
    ({ context, actor, params, query }) =>
      timeLogTable.getPage(context.db, actor, params.id, query),
  ),
  defineRoute(
    taskAdminEndpoints.listComments,
    ({ context, actor, params, query }) =>
      commentTable.getPage(context.db, actor, params.id, query),
  ),
  defineRoute(
    taskAdminEndpoints.createComment,
    ({ context, actor, params, body: comment }) =>
      createAdminComment(context, actor, params.id, comment.body),
  ),
];
