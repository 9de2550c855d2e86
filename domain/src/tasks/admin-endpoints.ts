import { defineAdminEndpoint, toAdminEndpoint } from '../api/endpoint';
import { createPageSchema, createStatusQuerySchema } from '../api/pagination';
import { newAdminMessageSchema } from '../messages/schemas';
import { taskEndpoints } from './endpoints';
import {
  newTaskSchema,
  taskPatchSchema,
  taskSchema,
  taskStatusSchema,
} from './schemas';

export const taskAdminEndpoints = {
  listTasks: defineAdminEndpoint({
    method: 'GET',
    path: '/admin/tasks',
    summary: 'List tasks, newest first; from and to filter by due date',
    query: createStatusQuerySchema(taskStatusSchema),
    response: createPageSchema(taskSchema),
  }),
  createTask: defineAdminEndpoint({
    method: 'POST',
    path: '/admin/tasks',
    summary: 'Assign a task to an employee',
    body: newTaskSchema,
    response: taskSchema,
    status: 201,
  }),
  getTask: toAdminEndpoint(taskEndpoints.getTask),
  updateTask: toAdminEndpoint({
    ...taskEndpoints.updateTask,
    summary: 'Change a task',
    body: taskPatchSchema,
  }),
  listTimeLogs: toAdminEndpoint(taskEndpoints.listTimeLogs),
  listComments: toAdminEndpoint(taskEndpoints.listComments),
  createComment: toAdminEndpoint({
    ...taskEndpoints.createComment,
    body: newAdminMessageSchema,
  }),
};
