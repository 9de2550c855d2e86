import { randomUUID } from 'node:crypto';
import type { NewMessage } from '@muster/domain/messages/schemas';
import type {
  NewTimeLog,
  TaskComment,
  TimeLog,
  Task,
} from '@muster/domain/tasks/schemas';
import type { AdminActor, EmployeeActor } from '../../core/auth/actors';
import type { Context } from '../../core/context';
import { createRecordOnce } from '../../core/writes/create-once';
import { runWrite, type Write } from '../../core/writes/run-write';
import { commentTable, timeLogTable } from './activity-queries';
import { getLockedTask, saveTask } from './queries';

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
      write.recordChange('task', task, 'log_time');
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

function insertComment(
  write: Write,
  task: Task,
  { id, body }: Required<NewMessage>,
): Promise<TaskComment> {
  const { db, actor, now } = write;
  write.recordChange('task', task, 'comment', { body });
  return commentTable.insertRow(db, {
    id,
    task_id: task.id,
    author_role: actor.kind,
    author_id: actor.kind === 'employee' ? actor.employeeId : null,
    body,
    created_at: now.toISOString(),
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
      return insertComment(write, task, { id, body });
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
    write.notifyEmployee('task', task, 'commented');
    return insertComment(write, task, { id: randomUUID(), body });
  });
}
