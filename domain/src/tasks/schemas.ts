import { z } from 'zod';
import {
  createTextSchema,
  dateSchema,
  idSchema,
  instantSchema,
} from '../api/fields';
import { messageSchema } from '../messages/schemas';

export const COMPLETE_PROGRESS_PCT = 100;
export const MAX_TIME_LOG_MINUTES = 720;

export const taskStatusSchema = z.enum([
  'todo',
  'in_progress',
  'blocked',
  'done',
]);

export type TaskStatus = z.infer<typeof taskStatusSchema>;

export const taskStateSchema = z.object({
  status: taskStatusSchema,
  progress_pct: z.number().int().min(0).max(COMPLETE_PROGRESS_PCT),
});

export type TaskState = z.infer<typeof taskStateSchema>;

export const taskStatePatchSchema = taskStateSchema.partial().extend({
  /** The patch is refused with `stale_draft` unless the task has this version. */
  previous: z.object({ version: z.number().int() }).optional(),
});

export type TaskStatePatch = z.infer<typeof taskStatePatchSchema>;

export const taskSchema = taskStateSchema
  .extend({
    id: idSchema,
    employee_id: idSchema,
    title: z.string(),
    description: z.string(),
    due_date: dateSchema.nullable(),
    /** What reopening a done task restores. */
    progress_before_done_pct: z.number().int().nullable(),
    /** The sum of all of the task's time logs. */
    logged_minutes: z.number().int(),
    /** The employee has not opened the task since an admin assigned, reopened, rewrote or commented on it. */
    unread: z.boolean(),
    /** Increments with every patch. */
    version: z.number().int(),
    created_at: instantSchema,
  })
  .meta({ id: 'Task' });

export type Task = z.infer<typeof taskSchema>;

export const newTaskSchema = taskStateSchema.partial().extend({
  employee_id: idSchema,
  title: createTextSchema(200),
  description: createTextSchema(10_000, 0).optional(),
  due_date: dateSchema.nullish(),
});

export type NewTask = z.infer<typeof newTaskSchema>;

export const taskPatchSchema = newTaskSchema
  .omit({ employee_id: true })
  .partial();

export type TaskPatch = z.infer<typeof taskPatchSchema>;

export const newTimeLogSchema = z.object({
  id: idSchema.optional(),
  minutes: z.number().int().min(1).max(MAX_TIME_LOG_MINUTES),
  note: createTextSchema(1000, 0).nullish(),
});

export type NewTimeLog = z.infer<typeof newTimeLogSchema>;

export const timeLogSchema = z
  .object({
    id: idSchema,
    task_id: idSchema,
    minutes: z.number().int(),
    note: z.string().nullable(),
    logged_at: instantSchema,
  })
  .meta({ id: 'TaskTimeLog' });

export type TimeLog = z.infer<typeof timeLogSchema>;

export const taskCommentSchema = messageSchema
  .extend({
    task_id: idSchema,
    /** Null for an admin's comment. */
    author_id: idSchema.nullable(),
  })
  .meta({ id: 'TaskComment' });

export type TaskComment = z.infer<typeof taskCommentSchema>;

/** Each list is its newest page, oldest first; its cursor leads to older items. */
export const taskDetailSchema = taskSchema
  .extend({
    time_logs: z.array(timeLogSchema),
    time_logs_next_cursor: z.string().nullable(),
    comments: z.array(taskCommentSchema),
    comments_next_cursor: z.string().nullable(),
  })
  .meta({ id: 'TaskDetail' });

export type TaskDetail = z.infer<typeof taskDetailSchema>;
