import type { z } from 'zod';
import { defineEndpoint } from '../api/endpoint';
import { idParamsSchema } from '../api/fields';
import { createPageSchema, pageQuerySchema } from '../api/pagination';
import { newMessageSchema } from '../messages/schemas';
import {
  newTimeLogSchema,
  taskCommentSchema,
  taskDetailSchema,
  taskSchema,
  taskStatePatchSchema,
  taskStatusSchema,
  timeLogSchema,
} from './schemas';

const listQuerySchema = pageQuerySchema.extend({
  status: taskStatusSchema.optional(),
});

export type TaskListQuery = z.output<typeof listQuerySchema>;

export const taskEndpoints = {
  listTasks: defineEndpoint({
    method: 'GET',
    path: '/tasks',
    summary: "List the employee's tasks by due date, with done tasks last",
    access: 'employee',
    reads: ['task'],
    query: listQuerySchema,
    response: createPageSchema(taskSchema),
  }),
  getTask: defineEndpoint({
    method: 'GET',
    path: '/tasks/:id',
    summary: 'Get a task with its newest time logs and comments',
    access: 'employee',
    reads: ['task'],
    params: idParamsSchema,
    response: taskDetailSchema,
  }),
  updateTask: defineEndpoint({
    method: 'PATCH',
    path: '/tasks/:id',
    summary: "Change a task's status or progress",
    access: 'approved_employee',
    changes: ['task'],
    params: idParamsSchema,
    body: taskStatePatchSchema,
    response: taskDetailSchema,
  }),
  markRead: defineEndpoint({
    method: 'POST',
    path: '/tasks/:id/read',
    summary: 'Mark a task and its comments as read',
    access: 'employee',
    changes: ['task'],
    params: idParamsSchema,
    response: taskSchema,
  }),
  listTimeLogs: defineEndpoint({
    method: 'GET',
    path: '/tasks/:id/time-logs',
    summary: "List a task's time logs, newest first",
    access: 'employee',
    reads: ['task'],
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(timeLogSchema),
  }),
  createTimeLog: defineEndpoint({
    method: 'POST',
    path: '/tasks/:id/time-logs',
    summary: 'Log time on a task',
    access: 'approved_employee',
    changes: ['task'],
    embeddedIn: 'time_logs',
    params: idParamsSchema,
    body: newTimeLogSchema,
    response: timeLogSchema,
    status: 201,
  }),
  listComments: defineEndpoint({
    method: 'GET',
    path: '/tasks/:id/comments',
    summary: "List a task's comments, newest first",
    access: 'employee',
    reads: ['task'],
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(taskCommentSchema),
  }),
  createComment: defineEndpoint({
    method: 'POST',
    path: '/tasks/:id/comments',
    summary: 'Comment on a task',
    access: 'approved_employee',
    changes: ['task'],
    embeddedIn: 'comments',
    params: idParamsSchema,
    body: newMessageSchema,
    response: taskCommentSchema,
    status: 201,
  }),
};
