import { randomUUID } from 'node:crypto';
import type { PageQuery } from '@muster/domain/api/pagination';
import type { NewMessage } from '@muster/domain/messages/schemas';
import type {
  NewTimeLog,
  TaskComment,
  TimeLog,
} from '@muster/domain/tasks/schemas';
import type { Actor, AdminActor, EmployeeActor } from '../../core/auth/actors';
import type { Context } from '../../core/context';
import type { Database } from '../../core/db/query';
import { createRecordOnce } from '../../core/writes/create-once';
import { runWrite } from '../../core/writes/run-write';
import {
  findComment,
  findTimeLog,
  insertComment,
  insertTimeLog,
  listComments,
  listTimeLogs,
} from './activity-queries';
import { getLockedTask, getTask, saveTask } from './queries';
import { recordTaskChange } from './service';

export async function getTimeLogPage(
  db: Database,
  actor: Actor,
  taskId: string,
  query: PageQuery,
) {
  await getTask(db, actor, taskId);
  return listTimeLogs(db, taskId, query);
}

export async function getCommentPage(
  db: Database,
  actor: Actor,
  taskId: string,
  query: PageQuery,
) {
  await getTask(db, actor, taskId);
  return listComments(db, taskId, query);
}

export function createTimeLog(
  context: Context,
  actor: EmployeeActor,
  taskId: string,
  { id: clientId, minutes, note }: NewTimeLog,
): Promise<TimeLog> {
  return createRecordOnce(context, actor, {
    id: clientId,
    findRecord: (db, id) => findTimeLog(db, actor, taskId, id),
    async createRecord(write, id) {
      const task = await getLockedTask(write, taskId);
      await saveTask(write.db, {
        ...task,
        logged_minutes: task.logged_minutes + minutes,
      });
      recordTaskChange(write, task, 'log_time');
      return insertTimeLog(write.db, {
        id,
        task_id: taskId,
        minutes,
        note: note || null,
        logged_at: write.now.toISOString(),
      });
    },
  });
}

export function createEmployeeComment(
  context: Context,
  actor: EmployeeActor,
  taskId: string,
  { id: clientId, body }: NewMessage,
): Promise<TaskComment> {
  return createRecordOnce(context, actor, {
    id: clientId,
    findRecord: (db, id) => findComment(db, actor, taskId, id),
    async createRecord(write, id) {
      const task = await getLockedTask(write, taskId);
      recordTaskChange(write, task, 'comment');
      return insertComment(write.db, {
        id,
        task_id: taskId,
        author_role: 'employee',
        author_id: actor.employeeId,
        body,
        created_at: write.now.toISOString(),
      });
    },
  });
}

export function createAdminComment(
  context: Context,
  actor: AdminActor,
  taskId: string,
  body: string,
): Promise<TaskComment> {
  return runWrite(context, actor, async write => {
    const task = await getLockedTask(write, taskId);
    await saveTask(write.db, { ...task, unread: true });
    recordTaskChange(write, task, 'comment', { body });
    write.notifyEmployee({
      employeeId: task.employee_id,
      entity: 'task',
      recordId: taskId,
      event: 'commented',
    });
    return insertComment(write.db, {
      id: randomUUID(),
      task_id: taskId,
      author_role: 'admin',
      author_id: null,
      body,
      created_at: write.now.toISOString(),
    });
  });
}
