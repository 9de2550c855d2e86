import { taskEndpoints } from '@muster/domain/tasks/endpoints';
import { defineRoutes } from '../../core/http/route';
import { commentTable, timeLogTable } from './activity-queries';
import { createEmployeeComment, createTimeLog } from './activity-service';
import { listTasks } from './queries';
import { getTaskDetail, markTaskRead, updateTask } from './service';

export const taskRoutes = defineRoutes(taskEndpoints, {
  listTasks: ({ context, actor, query }) => listTasks(context.db, actor, query),
  getTask: ({ context, actor, params }) =>
    getTaskDetail(context.db, actor, params.id),
  updateTask: ({ context, actor, params, body }) =>
    updateTask(context, actor, params.id, body),
  markRead: ({ context, actor, params, query }) =>
    markTaskRead(context, actor, params.id, query),
  listTimeLogs: ({ context, actor, params, query }) =>
    timeLogTable.getPage(context.db, actor, params.id, query),
  createTimeLog: ({ context, actor, params, body }) =>
    createTimeLog(context, actor, params.id, body),
  listComments: ({ context, actor, params, query }) =>
    commentTable.getPage(context.db, actor, params.id, query),
  createComment: ({ context, actor, params, body }) =>
    createEmployeeComment(context, actor, params.id, body),
});
