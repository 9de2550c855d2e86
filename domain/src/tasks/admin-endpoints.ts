import type { z } from 'zod';
import { defineEndpoint } from '../api/endpoint';
import { adminListQuerySchema, createPageSchema } from '../api/pagination';
import { newAdminMessageSchema } from '../messages/schemas';
import { taskEndpoints } from './endpoints';
import {
  newTaskSchema,
  taskPatchSchema,
  taskSchema,
  taskStatusSchema,
} from './schemas';

const listQuerySchema = adminListQuerySchema.extend({
  status: taskStatusSchema.optional(),
});

export type TaskAdminListQuery = z.output<typeof listQuerySchema>;

export const taskAdminEndpoints = {
  listTasks: defineEndpoint({
    method: 'GET',
    path: '/admin/tasks',
    summary: 'List tasks, newest first; from and to filter by due date',
    access: 'admin',
    query: listQuerySchema,
    response: createPageSchema(taskSchema),
  }),
  createTask: defineEndpoint({
    method: 'POST',
    path: '/admin/tasks',
    summary: 'Assign a task to an employee',
    access: 'admin',
    body: newTaskSchema,
    response: taskSchema,
    status: 201,
  }),
  getTask: defineEndpoint({
    ...taskEndpoints.getTask,
    path: '/admin/tasks/:id',
    access: 'admin',
  }),
  updateTask: defineEndpoint({
    ...taskEndpoints.updateTask,
    path: '/admin/tasks/:id',
    summary: 'Change a task',
    access: 'admin',
    body: taskPatchSchema,
  }),
  listTimeLogs: defineEndpoint({
    ...taskEndpoints.listTimeLogs,
    path: '/admin/tasks/:id/time-logs',
    access: 'admin',
  }),
  listComments: defineEndpoint({
    ...taskEndpoints.listComments,
    path: '/admin/tasks/:id/comments',
    access: 'admin',
  }),
  createComment: defineEndpoint({
    ...taskEndpoints.createComment,
    path: '/admin/tasks/:id/comments',
    access: 'admin',
    body: newAdminMessageSchema,
  }),
};
