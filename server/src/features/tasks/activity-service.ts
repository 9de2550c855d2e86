import { randomUUID } from 'node:crypto';
import type { NewMessage } from '@muster/domain/messages/schemas';
import type {
  NewTimeLog,
  TaskComment,
  TimeLog,
} from '@muster/domain/tasks/schemas';
import type { AdminActor, EmployeeActor } from '../../core/auth/actors';
import type { Context } from '../../core/context';
import { createRecordOnce } from '../../core/writes/create-once';
import { runWrite } from '../../core/writes/run-write';
import { commentTable, timeLogTable } from './activity-queries';
import { getLockedTask, saveTask } from './queries';
import { notifyAssignee, recordTaskChange } from './service';

export function createTimeLog(
  context: Context,
  actor: EmployeeActor,
  taskId: string,
  { id: clientId, minutes, note }: NewTimeLog,
): Promise<TimeLog> {
  return createRecordOnce(context, actor, {
    id: clientId,
    findRecord: (db, id) => timeLogTable.findRow(db, actor, taskId, id),
    async createRecord(write, id) {
      const task = await getLockedTask(write, taskId);
      await saveTask(write.db, {
        ...task,
        logged_minutes: task.logged_minutes + minutes,
      });
      recordTaskChange(write, task, 'log_time');
      return timeLogTable.insertRow(write.db, {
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
    findRecord: (db, id) => commentTable.findRow(db, actor, taskId, id),
    async createRecord(write, id) {
      const task = await getLockedTask(write, taskId);
      recordTaskChange(write, task, 'comment');
      return commentTable.insertRow(write.db, {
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
    notifyAssignee(write, task, 'commented');
    return commentTable.insertRow(write.db, {
      id: randomUUID(),
      task_id: taskId,
      author_role: 'admin',
      author_id: null,
      body,
      created_at: write.now.toISOString(),
    });
  });
}
