import { taskEndpoints } from '@muster/domain/tasks/endpoints';
import { defineRoute } from '../../core/http/route';
import { commentTable, timeLogTable } from './activity-queries';
import { createEmployeeComment, createTimeLog } from './activity-service';
import { listTasks } from './queries';
import { getTaskDetail, markTaskRead, updateTask } from './service';

export const taskRoutes = [
  defineRoute(taskEndpoints.listTasks, ({ context, actor, query }) =>
    listTasks(context.db, actor, query),
  ),
  defineRoute(taskEndpoints.getTask, ({ context, actor, params }) =>
    getTaskDetail(context.db, actor, params.id),
  ),
  defineRoute(taskEndpoints.updateTask, ({ context, actor, params, body }) =>
    updateTask(context, actor, params.id, body),
  ),
  defineRoute(taskEndpoints.markRead, ({ context, actor, params }) =>
    markTaskRead(context, actor, params.id),
  ),
  defineRoute(taskEndpoints.listTimeLogs, ({ context, actor, params, query }) =>
    timeLogTable.getPage(context.db, actor, params.id, query),
  ),
  defineRoute(taskEndpoints.createTimeLog, ({ context, actor, params, body }) =>
    createTimeLog(context, actor, params.id, body),
  ),
  defineRoute(taskEndpoints.listComments, ({ context, actor, params, query }) =>
    commentTable.getPage(context.db, actor, params.id, query),
  ),
  defineRoute(taskEndpoints.createComment, ({ context, actor, params, body }) =>
    createEmployeeComment(context, actor, params.id, body),
  ),
];
